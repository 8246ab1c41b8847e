import { ApiError } from '../http/api-error.ts';
import type { Task, TaskState } from './task-schemas.ts';

const NEXT_STATES: Record<TaskState, TaskState[]> = {
  sent: ['accepted', 'cancelled'],
  accepted: ['arrived', 'cancelled'],
  arrived: ['done', 'cancelled'],
  done: [],
  cancelled: [],
};

export function assertTransitionActor(
  task: Task,
  state: TaskState,
  userId: string,
): void {
  if (state === 'cancelled' && userId !== task.createdBy) {
    throw new ApiError(
      403,
      'notTaskCreator',
      `Only the creator can cancel task ${task.id}`,
    );
  }
  if (state !== 'cancelled' && userId !== task.assigneeId) {
    throw new ApiError(
      403,
      'notTaskAssignee',
      `Only the assignee can set task ${task.id} to ${state}`,
    );
  }
}

export function assertTransitionOrder(task: Task, state: TaskState): void {
  if (!NEXT_STATES[task.state].includes(state)) {
    throw new ApiError(
      409,
      task.state === 'cancelled' ? 'taskCancelled' : 'invalidTransition',
      `Task ${task.id} cannot change from ${task.state} to ${state}`,
    );
  }
}

/** Clamps `occurredAt`, so that a wrong phone clock cannot reorder the transitions. */
export function getTransitionTime(
  task: Task,
  occurredAt: Date,
  now: Date,
): Date {
  const previousTime = task.transitions.at(-1)?.occurredAt ?? task.createdAt;
  const pastTimeMs = Math.min(occurredAt.getTime(), now.getTime());
  return new Date(Math.max(pastTimeMs, previousTime.getTime()));
}
