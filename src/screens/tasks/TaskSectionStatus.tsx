import type { TaskListViewModel } from '@crewlight/client-core/tasks/use-task-list';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconCircle } from '../../components/display/IconCircle';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { LoadFailureNotice } from '../../components/feedback/LoadFailureNotice';
import { TextCardSkeleton } from '../../components/feedback/TextCardSkeleton';

interface TaskSectionStatusProps {
  list: TaskListViewModel;
  emptyDescription?: string;
}

/** Ends an embedded list of open tasks with its loading, error, empty or "Show more" state. */
export function TaskSectionStatus({
  list: { tasks, query, loadMore },
  emptyDescription,
}: TaskSectionStatusProps) {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return query.error ? (
      <LoadFailureNotice title={t('tasks.loadFailed')} query={query} />
    ) : (
      <TextCardSkeleton height={74} lineCount={1} />
    );
  }
  if (query.hasNextPage) {
    return (
      <Button
        label={t('common.showMore')}
        variant="text"
        size="small"
        isLoading={query.isFetchingNextPage}
        onPress={loadMore}
      />
    );
  }
  return tasks.length > 0 ? null : (
    <RowGroup>
      <Row
        title={t('tasks.noOpenTasks')}
        subtitle={emptyDescription}
        leading={<IconCircle icon={ClipboardCheck} size={40} />}
      />
    </RowGroup>
  );
}
