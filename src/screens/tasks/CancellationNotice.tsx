import { useGetTaskQuery } from '@crewlight/client-core/api/generated-api';
import { useSharedDispatch } from '@crewlight/client-core/store/shared-store';
import { cancellationDismissed } from '@crewlight/client-core/tasks/task-slice';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';

/** Stays on My Day until the employee dismisses it, because the task itself disappears. */
export function CancellationNotice({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const dispatch = useSharedDispatch();
  const { data: task, isError } = useGetTaskQuery(taskId);
  return (
    <Notice
      icon={Ban}
      tone="danger"
      message={
        task && !isError
          ? t('tasks.cancellation.notice', {
              name: task.creatorName,
              title: task.title,
            })
          : t('tasks.cancellation.genericNotice')
      }
      action={{
        label: t('tasks.cancellation.dismiss'),
        onPress: () => dispatch(cancellationDismissed(taskId)),
      }}
    />
  );
}
