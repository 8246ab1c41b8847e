import type { Task } from '@crewlight/client-core/api/generated-api';
import { useTaskCancellation } from '@crewlight/client-core/tasks/use-task-actions';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { ConfirmationSheet } from '../../components/overlays/ConfirmationSheet';

/** Renders nothing unless the user created the task and it is still open. */
export function CancelTaskRow({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { canCancel, cancelTask } = useTaskCancellation(task);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {canCancel && (
        <RowGroup>
          <Row
            title={t('tasks.cancellation.action')}
            icon={Ban}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        </RowGroup>
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('tasks.cancellation.title')}
        description={t('tasks.cancellation.description', {
          name: task.assigneeName,
          title: task.title,
        })}
        confirmLabel={t('tasks.cancellation.confirm')}
        cancelLabel={t('tasks.cancellation.keep')}
        isDestructive
        onConfirm={cancelTask}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
