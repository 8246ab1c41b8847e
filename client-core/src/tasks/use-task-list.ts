import { useMemo } from 'react';
import { useSharedSelector } from '../store/shared-store';
import { getCurrentTask, type CurrentTask } from './current-task';
import {
  useListTaskPagesInfiniteQuery,
  type TaskListOptions,
} from './task-pages-api';
import { isTaskOpen } from './task-states';
import { useQueuedTaskActions } from './use-queued-task-actions';

export function useTaskList({ filter = 'open', unitId }: TaskListOptions) {
  const query = useListTaskPagesInfiniteQuery({ filter, unitId });
  const recentProgress = useSharedSelector(state => state.tasks.recentProgress);
  const queuedActions = useQueuedTaskActions();
  const pages = query.currentData?.pages;
  const tasks = useMemo(
    () =>
      (pages ?? [])
        .flatMap(page => page.tasks)
        .map(task => getCurrentTask(task, recentProgress, queuedActions))
        .filter(task => filter === 'closed' || isTaskOpen(task)),
    [pages, recentProgress, queuedActions, filter],
  );
  // `data` outlives a change of filter, and the counts do not depend on the filter.
  const firstPage = query.data?.pages[0];
  return {
    tasks,
    openCount: firstPage?.openCount,
    overdueCount: firstPage?.overdueCount,
    query: { ...query, data: query.currentData },
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}

export type TaskListViewModel = ReturnType<typeof useTaskList>;

const hasArrived = (task: CurrentTask) => task.state === 'arrived';

/** The employee's open tasks. The first is the next one: where they have arrived, or else the earliest due. */
export function useAssignedTasks(): TaskListViewModel {
  const { tasks, ...list } = useTaskList({ filter: 'open' });
  const sortedTasks = useMemo(
    () => [
      ...tasks.filter(hasArrived),
      ...tasks.filter(task => !hasArrived(task)),
    ],
    [tasks],
  );
  return { ...list, tasks: sortedTasks };
}
