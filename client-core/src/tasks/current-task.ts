import type { Task } from '../api/generated-api';
import type { TaskAction } from './task-action-slice';
import type { TaskProgress } from './task-slice';
import { getNextTaskState } from './task-states';

export interface CurrentTask extends Task {
  /** True when `state` comes from an action that is still queued. */
  isUploadPending: boolean;
}

function applyAction(
  task: CurrentTask,
  { taskId, ...transition }: TaskAction,
): CurrentTask {
  if (taskId !== task.id || transition.state !== getNextTaskState(task.state)) {
    return task;
  }
  return {
    ...task,
    state: transition.state,
    transitions: [...task.transitions, transition],
    isUploadPending: true,
  };
}

/** Returns `task` with its newest known progress and its queued actions applied. */
export function getCurrentTask(
  task: Task,
  recentProgress: TaskProgress[],
  queuedActions: TaskAction[],
): CurrentTask {
  const newerProgress = recentProgress.find(
    ({ id, version }) => id === task.id && version > task.version,
  );
  return queuedActions.reduce(applyAction, {
    ...task,
    ...newerProgress,
    isUploadPending: false,
  });
}
