import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { toApiFailure } from '../api/api-failure';
import { useGetTaskQuery, type Task } from '../api/generated-api';
import type { SharedState } from '../store/shared-store';
import { taskPagesApi } from './task-pages-api';

function findCachedTask(state: SharedState, taskId: string): Task | undefined {
  const listedTasks = taskPagesApi.util
    .selectCachedArgsForQuery(state, 'listTaskPages')
    .flatMap(
      options =>
        taskPagesApi.endpoints.listTaskPages.select(options)(state).data
          ?.pages ?? [],
    )
    .flatMap(page => page.tasks);
  const cardTasks = Object.values(state.chat.threads)
    .flatMap(thread => thread.messages)
    .flatMap(message => message.task ?? []);
  return [...listedTasks, ...cardTasks].find(({ id }) => id === taskId);
}

/** Reads a task. Until it loads, and offline, `data` is the copy from a list or a card. */
export function useTaskQuery(taskId: string) {
  const store = useStore<SharedState>();
  const cachedTask = useMemo(
    () => findCachedTask(store.getState(), taskId),
    [store, taskId],
  );
  const query = useGetTaskQuery(taskId);
  const isDeleted = query.isError && toApiFailure(query.error).status === 404;
  return {
    ...query,
    data: isDeleted ? undefined : (query.currentData ?? cachedTask),
  };
}
