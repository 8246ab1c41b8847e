import { sql, type Insertable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection.ts';
import type { Tasks } from '../database/generated-tables.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { IS_TASK_OPEN } from './task-list-repository.ts';
import type { Task, TaskTransition } from './task-schemas.ts';

/** Returns the tasks in the order of `taskIds`. */
export async function listTasksByIds(
  database: Database,
  companyId: string,
  taskIds: string[],
): Promise<Task[]> {
  if (taskIds.length === 0) {
    return [];
  }
  const rows = await database
    .selectFrom('tasks')
    .innerJoin('units', 'units.id', 'tasks.unitId')
    .innerJoin('users as assignee', 'assignee.id', 'tasks.assigneeId')
    .innerJoin('users as creator', 'creator.id', 'tasks.createdBy')
    .select(builder => [
      'tasks.id',
      'tasks.unitId',
      builder
        .case()
        .when('units.kind', '=', 'vehicle')
        .then(builder.ref('units.name'))
        .end()
        .as('vehicleName'),
      'tasks.assigneeId',
      'assignee.displayName as assigneeName',
      'tasks.createdBy',
      'creator.displayName as creatorName',
      'tasks.conversationId',
      'tasks.title',
      'tasks.note',
      'tasks.targetLat',
      'tasks.targetLon',
      'tasks.targetAddress',
      'tasks.dueAt',
      'tasks.state',
      'tasks.version',
      'tasks.createdAt',
      'tasks.updatedAt',
      jsonArrayFrom(
        builder
          .selectFrom('taskTransitions as transition')
          .select(['transition.state', 'userId', 'occurredAt'])
          .where('transition.companyId', '=', companyId)
          .whereRef('transition.taskId', '=', 'tasks.id')
          .orderBy('transition.state'),
      ).as('transitions'),
    ])
    .where('tasks.companyId', '=', companyId)
    .where('units.companyId', '=', companyId)
    .where('assignee.companyId', '=', companyId)
    .where('creator.companyId', '=', companyId)
    .where('tasks.id', '=', sql<string>`ANY(${taskIds})`)
    .orderBy(sql`array_position(${taskIds}::uuid[], tasks.id)`)
    .execute();
  return rows.map(row => ({
    ...row,
    transitions: row.transitions.map(transition => ({
      ...transition,
      occurredAt: new Date(transition.occurredAt),
    })),
  }));
}

export async function findTask(
  database: Database,
  companyId: string,
  taskId: string,
): Promise<Task | undefined> {
  const [task] = await listTasksByIds(database, companyId, [taskId]);
  return task;
}

export async function getTask(
  database: Database,
  companyId: string,
  taskId: string,
): Promise<Task> {
  const task = await findTask(database, companyId, taskId);
  if (!task) {
    throw createNotFoundError('Task', taskId);
  }
  return task;
}

export async function lockTask(
  transaction: Database,
  companyId: string,
  taskId: string,
): Promise<void> {
  await transaction
    .selectFrom('tasks')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', taskId)
    .forUpdate()
    .execute();
}

export async function insertTask(
  database: Database,
  companyId: string,
  task: Omit<Insertable<Tasks>, 'companyId'>,
): Promise<void> {
  await database
    .insertInto('tasks')
    .values({ companyId, ...task })
    .execute();
}

export async function insertTransition(
  database: Database,
  companyId: string,
  taskId: string,
  transition: TaskTransition,
): Promise<void> {
  await database
    .insertInto('taskTransitions')
    .values({ companyId, taskId, ...transition })
    .execute();
}

export async function updateTaskState(
  database: Database,
  companyId: string,
  taskId: string,
  changes: Pick<Task, 'state' | 'updatedAt'>,
): Promise<void> {
  await database
    .updateTable('tasks')
    .set({ ...changes, version: sql`version + 1` })
    .where('companyId', '=', companyId)
    .where('id', '=', taskId)
    .execute();
}

/** Cancels the open tasks that nobody can close: the assignee is deactivated, and the creator is no longer an active manager. */
export async function cancelOrphanedTasks(
  transaction: Database,
  companyId: string,
  { userId, occurredAt }: Omit<TaskTransition, 'state'>,
): Promise<void> {
  await sql`
    WITH cancelled_tasks AS (
      UPDATE tasks SET state = 'cancelled', updated_at = ${occurredAt}, version = tasks.version + 1
      FROM users AS assignee, users AS creator
      WHERE tasks.company_id = ${companyId} AND ${IS_TASK_OPEN}
        AND assignee.company_id = ${companyId} AND assignee.id = tasks.assignee_id
        AND creator.company_id = ${companyId} AND creator.id = tasks.created_by
        AND assignee.deactivated_at IS NOT NULL
        AND (creator.deactivated_at IS NOT NULL OR creator.role = 'employee')
      RETURNING tasks.id
    )
    INSERT INTO task_transitions (company_id, task_id, state, user_id, occurred_at)
    SELECT ${companyId}, id, 'cancelled', ${userId}, ${occurredAt} FROM cancelled_tasks
  `.execute(transaction);
}

/** Also deletes the tasks' transitions and cards. */
export async function deleteAssignedTasks(
  database: Database,
  companyId: string,
  assigneeId: string,
): Promise<void> {
  await database
    .deleteFrom('tasks')
    .where('companyId', '=', companyId)
    .where('assigneeId', '=', assigneeId)
    .execute();
}
