import { useChangeTaskStateMutation, type Task } from '../api/generated-api';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { selectClockOffsetMs } from '../realtime/connection-slice';
import { useSession } from '../session/session-context';
import { useSharedDispatch, useSharedSelector } from '../store/shared-store';
import { taskActionQueued } from './task-action-slice';
import { getNextTaskState, isTaskOpen } from './task-states';

/** A step cannot be undone, so a double tap must not take two. */
const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns the assignee's next step, or null for another user or a closed task. */
export function useNextTaskAction(task: Task) {
  const dispatch = useSharedDispatch();
  const { user } = useSession();
  const clockOffsetMs = useSharedSelector(selectClockOffsetMs);
  const stepKey = `${task.id}:${task.state}`;
  const debouncedStepKey = useDebouncedValue(stepKey, DOUBLE_TAP_INTERVAL_MS);
  const state = getNextTaskState(task.state);
  if (!state || task.assigneeId !== user.id) {
    return null;
  }
  return {
    state,
    isDisabled: stepKey !== debouncedStepKey,
    advanceTask: () => {
      const occurredAt = new Date(Date.now() + clockOffsetMs).toISOString();
      dispatch(
        taskActionQueued({
          taskId: task.id,
          userId: user.id,
          state,
          occurredAt,
        }),
      );
    },
  };
}

export function useTaskCancellation(task: Task) {
  const { user } = useSession();
  const [changeTaskState] = useChangeTaskStateMutation();
  return {
    canCancel: task.createdBy === user.id && isTaskOpen(task),
    /** Rejects with an ApiFailure. */
    cancelTask: () =>
      changeTaskState({
        id: task.id,
        taskChanges: { state: 'cancelled' },
      }).unwrap(),
  };
}
