import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { TaskState } from '../../tasks/task-schemas.ts';
import type { TimeRange } from '../../tracks/time-range.ts';
import { MAX_REPORT_SIZE } from '../report-limits.ts';

function selectTransitionTime(state: TaskState) {
  return sql<Date | null>`(
    SELECT occurred_at FROM task_transitions
    WHERE company_id = tasks.company_id AND task_id = tasks.id AND state = ${state}
  )`;
}

/** Returns, oldest first, the tasks created in the range. One beyond MAX_REPORT_SIZE shows an overflow. */
export function listTasksInRange(
  database: Database,
  companyId: string,
  unitIds: string[],
  { from, to }: TimeRange,
) {
  return database
    .selectFrom('tasks')
    .select([
      'id',
      'unitId',
      'title',
      'state',
      'createdAt',
      'dueAt',
      selectTransitionTime('arrived').as('arrivedAt'),
      selectTransitionTime('done').as('doneAt'),
    ])
    .where('companyId', '=', companyId)
    .where('unitId', '=', builder => builder.fn.any(builder.val(unitIds)))
    .where('createdAt', '>=', from)
    .where('createdAt', '<', to)
    .orderBy('createdAt')
    .limit(MAX_REPORT_SIZE + 1)
    .execute();
}
