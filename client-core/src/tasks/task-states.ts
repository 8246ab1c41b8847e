import type { Task, TaskState } from '../api/generated-api';

/** The states that the assignee sets. */
export type TaskActionState = 'accepted' | 'arrived' | 'done';

const STEP_STATES = ['sent', 'accepted', 'arrived', 'done'] as const;

const NEXT_STATES: Record<TaskState, TaskActionState | null> = {
  sent: 'accepted',
  accepted: 'arrived',
  arrived: 'done',
  done: null,
  cancelled: null,
};

export interface TaskStep {
  state: TaskState;
  /** Null for a step that is not reached. */
  occurredAt: string | null;
}

export function getNextTaskState(state: TaskState): TaskActionState | null {
  return NEXT_STATES[state];
}

export function isTaskOpen({ state }: Pick<Task, 'state'>): boolean {
  return getNextTaskState(state) !== null;
}

export function isTaskOverdue(task: Task, nowMs: number): boolean {
  return (
    isTaskOpen(task) && task.dueAt !== null && Date.parse(task.dueAt) < nowMs
  );
}

/** Returns the four steps. A cancelled task has the steps that it reached, then the cancellation. */
export function getTaskSteps(task: Task): TaskStep[] {
  if (task.state === 'cancelled') {
    return task.transitions;
  }
  return STEP_STATES.map(
    state =>
      task.transitions.find(transition => transition.state === state) ?? {
        state,
        occurredAt: null,
      },
  );
}
