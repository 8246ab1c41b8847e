import type { Task } from '@crewlight/client-core/api/generated-api';
import { useTaskCancellation } from '@crewlight/client-core/tasks/use-task-actions';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface CancelTaskDialogProps {
  task: Task;
  onClose: () => void;
}

export function CancelTaskDialog({ task, onClose }: CancelTaskDialogProps) {
  const { t } = useTranslation();
  const { cancelTask } = useTaskCancellation(task);
  return (
    <ConfirmDialog
      title={t('tasks.cancellation.title')}
      description={t('tasks.cancellation.description', {
        name: task.assigneeName,
        title: task.title,
      })}
      confirmLabel={t('tasks.cancellation.confirm')}
      cancelLabel={t('tasks.cancellation.keep')}
      isDestructive
      onConfirm={cancelTask}
      onClose={onClose}
    />
  );
}
