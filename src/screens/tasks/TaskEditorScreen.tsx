import { useTaskForm } from '@crewlight/client-core/tasks/use-task-form';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useToast } from '../../components/overlays/toast-context';
import type { StackScreenProps } from '../../navigation/navigators';
import { AssigneeField } from './AssigneeField';
import { DueTimeField } from './DueTimeField';
import { TargetField } from './TargetField';

export function TaskEditorScreen({
  navigation,
  route,
}: StackScreenProps<'TaskEditor'>) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const taskForm = useTaskForm(route.params ?? {}, task => {
    showToast(t('tasks.editor.sent', { name: task.assigneeName }));
    navigation.goBack();
  });
  const { form, rules } = taskForm;

  async function handleSubmit() {
    await taskForm.submit();
    // These fields take no focus, so their errors can be scrolled out of view.
    const error =
      form.getFieldState('dueAt').error ?? form.getFieldState('unitId').error;
    if (error?.message && !form.getFieldState('title').invalid) {
      showErrorToast(error.message);
    }
  }

  return (
    <FormScreen
      title={t('tasks.newTask')}
      control={form.control}
      submitLabel={t('tasks.editor.send')}
      submitIcon={SendHorizontal}
      onSubmit={handleSubmit}
    >
      <FormTextField
        control={form.control}
        name="title"
        rules={rules.title}
        label={t('tasks.editor.titleLabel')}
        placeholder={t('tasks.editor.titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('targetAddress')}
      />
      <TargetField taskForm={taskForm} />
      <AssigneeField taskForm={taskForm} />
      <DueTimeField taskForm={taskForm} />
      <FormTextField
        control={form.control}
        name="note"
        rules={rules.note}
        label={t('tasks.editor.noteLabel')}
        placeholder={t('tasks.editor.notePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
