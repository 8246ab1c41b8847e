import { formatCoordinates } from '@crewlight/client-core/format/text';
import {
  useTaskForm,
  type TaskFormValues,
} from '@crewlight/client-core/tasks/use-task-form';
import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/form/FormDialog';
import { TextareaField } from '../../components/form/TextareaField';
import { TextField } from '../../components/form/TextField';
import { showSuccessToast } from '../../components/toasts';
import { AssigneeField } from './AssigneeField';
import { DueTimeField } from './DueTimeField';
import { TargetField } from './TargetField';
import classes from './TaskEditor.module.css';

interface TaskEditorDialogProps {
  initialValues: Partial<TaskFormValues>;
  onClose: () => void;
}

export function TaskEditorDialog({
  initialValues,
  onClose,
}: TaskEditorDialogProps) {
  const { t } = useTranslation();
  const { targetPoint } = initialValues;
  const targetAddress =
    initialValues.targetAddress ||
    (targetPoint ? formatCoordinates(targetPoint) : '');
  const taskForm = useTaskForm({ ...initialValues, targetAddress }, task => {
    showSuccessToast(t('tasks.editor.sent', { name: task.assigneeName }));
    onClose();
  });
  const { form, rules, submit } = taskForm;
  return (
    <FormDialog
      title={t('tasks.newTask')}
      width={960}
      control={form.control}
      submitLabel={t('tasks.editor.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      <div className={classes.layout}>
        <Stack gap="lg">
          <TextField
            control={form.control}
            name="title"
            rules={rules.title}
            label={t('tasks.editor.titleLabel')}
            placeholder={t('tasks.editor.titlePlaceholder')}
            autoComplete="off"
            data-autofocus
          />
          <TextareaField
            control={form.control}
            name="note"
            rules={rules.note}
            label={t('tasks.editor.noteLabel')}
            placeholder={t('tasks.editor.notePlaceholder')}
            minRows={2}
            maxRows={5}
          />
          <DueTimeField taskForm={taskForm} />
        </Stack>
        <TargetField taskForm={taskForm} />
        <AssigneeField taskForm={taskForm} />
      </div>
    </FormDialog>
  );
}
