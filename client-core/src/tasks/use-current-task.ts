import { useMemo } from 'react';
import { useGetTaskQuery, type Task } from '../api/generated-api';
import { useSharedSelector } from '../store/shared-store';
import { getCurrentTask, type CurrentTask } from './current-task';
import { isTaskOpen } from './task-states';
import { useQueuedTaskActions } from './use-queued-task-actions';

/** Keeps a copy of a task, such as the one in a message, current. */
export function useCurrentTask(task: Task): CurrentTask {
  const recentProgress = useSharedSelector(state => state.tasks.recentProgress);
  const queuedActions = useQueuedTaskActions();
  const currentTask = useMemo(
    () => getCurrentTask(task, recentProgress, queuedActions),
    [task, recentProgress, queuedActions],
  );
  // Covers missed events: every resync repeats this query, and its result enters recentProgress.
  useGetTaskQuery(task.id, { skip: !isTaskOpen(currentTask) });
  return currentTask;
}
