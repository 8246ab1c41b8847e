import type { AppContext } from '../app-context.ts';
import { isManager, type Caller } from '../auth/caller.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { countOpenTasks, listTaskIds } from './task-list-repository.ts';
import { getTask, listTasksByIds } from './task-repository.ts';
import type { Task, TaskPage, TaskQuery } from './task-schemas.ts';

const PAGE_SIZE = 50;

export async function listTasks(
  { database, clock }: AppContext,
  caller: Caller,
  { unitId, ...query }: TaskQuery,
): Promise<TaskPage> {
  const { companyId } = caller;
  const now = clock.now();
  const scope = {
    unitId,
    assigneeId: isManager(caller) ? undefined : caller.userId,
  };
  const taskIds = await listTaskIds(database, companyId, {
    ...query,
    ...scope,
    now,
    limit: PAGE_SIZE + 1,
  });
  const pageTaskIds = taskIds.slice(0, PAGE_SIZE);
  const hasNextPage = taskIds.length > PAGE_SIZE;
  return {
    tasks: await listTasksByIds(database, companyId, pageTaskIds),
    nextCursor: hasNextPage ? (pageTaskIds.at(-1) ?? null) : null,
    ...(await countOpenTasks(database, companyId, scope, now)),
  };
}

/** An employee gets a 404 for a task that is assigned to someone else. */
export async function getVisibleTask(
  { database }: AppContext,
  caller: Caller,
  taskId: string,
): Promise<Task> {
  const task = await getTask(database, caller.companyId, taskId);
  if (!isManager(caller) && task.assigneeId !== caller.userId) {
    throw createNotFoundError('Task', taskId);
  }
  return task;
}
