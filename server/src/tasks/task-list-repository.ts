import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { TaskPage, TaskQuery } from './task-schemas.ts';

// These expressions repeat the partial indexes on `tasks`, so that PostgreSQL uses them.
export const IS_TASK_OPEN = sql<boolean>`tasks.state IN ('sent', 'accepted', 'arrived')`;
const IS_TASK_CLOSED = sql<boolean>`tasks.state IN ('done', 'cancelled')`;
const OPEN_SORT_KEY = sql`coalesce(due_at, 'infinity'), created_at, id`;
const CLOSED_SORT_KEY = sql`updated_at, id`;

interface TaskScope {
  assigneeId?: string;
  /** For an employee's unit, includes the tasks that they received as a driver. */
  unitId?: string;
}

interface TaskPageOptions extends TaskScope, Omit<TaskQuery, 'unitId'> {
  now: Date;
  limit: number;
}

function selectTasksInScope(
  database: Database,
  companyId: string,
  { assigneeId, unitId }: TaskScope,
) {
  let query = database.selectFrom('tasks').where('companyId', '=', companyId);
  if (assigneeId) {
    query = query.where('assigneeId', '=', assigneeId);
  }
  if (unitId) {
    const unitUserId = database
      .selectFrom('users')
      .select('id')
      .where('companyId', '=', companyId)
      .where('unitId', '=', unitId);
    query = query.where(builder =>
      builder('unitId', '=', unitId).or('assigneeId', '=', unitUserId),
    );
  }
  return query;
}

/** `cursor` is the id of the last task on the previous page. */
export async function listTaskIds(
  database: Database,
  companyId: string,
  { filter, cursor, now, limit, ...scope }: TaskPageOptions,
): Promise<string[]> {
  const cursorRow = sql`FROM tasks WHERE company_id = ${companyId} AND id = ${cursor}`;
  const tasks = selectTasksInScope(database, companyId, scope)
    .select('id')
    .limit(limit);
  const openTasks = tasks
    .where(IS_TASK_OPEN)
    .$if(cursor !== undefined, query =>
      query.where(
        sql<boolean>`(${OPEN_SORT_KEY}) > (SELECT ${OPEN_SORT_KEY} ${cursorRow})`,
      ),
    )
    .orderBy(OPEN_SORT_KEY);
  const closedTasks = tasks
    .where(IS_TASK_CLOSED)
    .$if(cursor !== undefined, query =>
      query.where(
        sql<boolean>`(${CLOSED_SORT_KEY}) < (SELECT ${CLOSED_SORT_KEY} ${cursorRow})`,
      ),
    )
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc');
  const queries = {
    open: openTasks,
    overdue: openTasks.where('dueAt', '<', now),
    closed: closedTasks,
  };
  const rows = await queries[filter].execute();
  return rows.map(row => row.id);
}

export function countOpenTasks(
  database: Database,
  companyId: string,
  scope: TaskScope,
  now: Date,
): Promise<Pick<TaskPage, 'openCount' | 'overdueCount'>> {
  return selectTasksInScope(database, companyId, scope)
    .select([
      sql<number>`count(*)::int`.as('openCount'),
      sql<number>`count(*) FILTER (WHERE due_at < ${now})::int`.as(
        'overdueCount',
      ),
    ])
    .where(IS_TASK_OPEN)
    .executeTakeFirstOrThrow();
}

/** Omits the assignees without an open task. */
export async function countOpenTasksByAssignee(
  database: Database,
  companyId: string,
  assigneeIds: string[],
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('tasks')
    .select(['assigneeId', sql<number>`count(*)::int`.as('taskCount')])
    .where('companyId', '=', companyId)
    .where('assigneeId', '=', sql<string>`ANY(${assigneeIds})`)
    .where(IS_TASK_OPEN)
    .groupBy('assigneeId')
    .execute();
  return new Map(rows.map(row => [row.assigneeId, row.taskCount]));
}
