import type { Task } from '../api/generated-api';
import { formatTarget, getTargetPoint } from './task-target';
import type { TaskFormValues } from './use-task-form';

/** Returns the editor's values for a copy of `task`. It has no assignee, and no due time that has passed. */
export function getTaskCopyValues(task: Task, nowMs: number): TaskFormValues {
  const { title, note, dueAt } = task;
  return {
    title,
    note: note ?? '',
    targetAddress: formatTarget(task) ?? '',
    targetPoint: getTargetPoint(task),
    dueAt: dueAt && Date.parse(dueAt) > nowMs ? dueAt : null,
    unitId: null,
  };
}
