import type { TaskListViewModel } from '@crewlight/client-core/tasks/use-task-list';
import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function LoadMoreTasksButton({
  list: { query, loadMore },
}: {
  list: TaskListViewModel;
}) {
  const { t } = useTranslation();
  return (
    query.hasNextPage && (
      <Button
        variant="default"
        size="xs"
        flex="none"
        loading={query.isFetchingNextPage}
        onClick={loadMore}
      >
        {t(query.isError ? 'common.retry' : 'common.showMore')}
      </Button>
    )
  );
}
