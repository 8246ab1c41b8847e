import { z } from 'zod';
import type { AppContext } from '../../app-context.ts';
import { MINUTE_MS, SECOND_MS } from '../../clock.ts';
import { idSchema, timestampSchema } from '../../http/common-schemas.ts';
import { toPeriod } from '../../tracks/time-range.ts';
import { groupBy, sumBy } from '../../collections.ts';
import { getDay } from '../company-days.ts';
import type { ReportDefinition, ReportScope } from '../report-definition.ts';
import { createReportSchema, reportRowSchema } from '../report-schemas.ts';
import { listTasksInRange } from './task-report-repository.ts';

const outcomeSchema = z
  .enum(['onTime', 'late', 'done', 'overdue', 'open', 'cancelled'])
  .meta({
    id: 'TaskOutcome',
    description: '`done` is a finished task that had no due time.',
  });

const rowSchema = reportRowSchema
  .extend({
    id: idSchema,
    title: z.string(),
    outcome: outcomeSchema,
    createdAt: timestampSchema,
    dueAt: timestampSchema.nullable(),
    arrivedAt: timestampSchema.nullable(),
    doneAt: timestampSchema.nullable(),
    timeToArriveS: z
      .int()
      .nullable()
      .meta({ description: 'From createdAt to arrivedAt.' }),
  })
  .meta({ id: 'TaskReportRow' });

const totalsSchema = z
  .object({
    taskCount: z.int(),
    doneCount: z.int(),
    onTimeCount: z.int(),
    lateCount: z.int().meta({ description: 'Late and overdue tasks.' }),
    averageTimeToArriveS: z.int().nullable(),
  })
  .meta({ id: 'TaskTotals' });

type TaskOutcome = z.output<typeof outcomeSchema>;
type TaskRow = z.output<typeof rowSchema>;
type TaskTotals = z.output<typeof totalsSchema>;
type StoredTask = Awaited<ReturnType<typeof listTasksInRange>>[number];

const OUTCOME_LABELS: Record<TaskOutcome, string> = {
  onTime: 'Done on time',
  late: 'Done late',
  done: 'Done',
  overdue: 'Overdue',
  open: 'Open',
  cancelled: 'Cancelled',
};

function getOutcome(
  { state, dueAt, doneAt }: StoredTask,
  now: Date,
): TaskOutcome {
  if (state === 'cancelled') {
    return 'cancelled';
  }
  if (!doneAt) {
    return dueAt && dueAt < now ? 'overdue' : 'open';
  }
  if (!dueAt) {
    return 'done';
  }
  return doneAt <= dueAt ? 'onTime' : 'late';
}

function getTimeToArriveS({ createdAt, arrivedAt }: StoredTask): number | null {
  return (
    arrivedAt && toPeriod(createdAt.getTime(), arrivedAt.getTime()).durationS
  );
}

async function listRows(
  { database, clock }: AppContext,
  scope: ReportScope,
): Promise<TaskRow[]> {
  const { companyId, timeZone, units } = scope;
  const now = clock.now();
  const unitIds = units.map(unit => unit.id);
  const tasks = await listTasksInRange(database, companyId, unitIds, scope);
  const tasksByUnitId = groupBy(tasks, task => task.unitId);
  return units.flatMap(unit =>
    (tasksByUnitId.get(unit.id) ?? []).map(task => ({
      unit,
      dayStart: getDay(task.createdAt, timeZone).from,
      id: task.id,
      title: task.title,
      outcome: getOutcome(task, now),
      createdAt: task.createdAt,
      dueAt: task.dueAt,
      arrivedAt: task.arrivedAt,
      doneAt: task.doneAt,
      timeToArriveS: getTimeToArriveS(task),
    })),
  );
}

function sumRows(rows: TaskRow[]): TaskTotals {
  const countOutcomes = (...outcomes: TaskOutcome[]) =>
    rows.filter(row => outcomes.includes(row.outcome)).length;
  const arrivalCount = rows.filter(row => row.timeToArriveS !== null).length;
  const totalTimeToArriveS = sumBy(rows, row => row.timeToArriveS ?? 0);
  return {
    taskCount: rows.length,
    doneCount: countOutcomes('onTime', 'late', 'done'),
    onTimeCount: countOutcomes('onTime'),
    lateCount: countOutcomes('late', 'overdue'),
    averageTimeToArriveS:
      arrivalCount > 0 ? Math.round(totalTimeToArriveS / arrivalCount) : null,
  };
}

function toMinutes(durationS: number | null): number | null {
  return durationS === null
    ? null
    : Math.round((durationS * SECOND_MS) / MINUTE_MS);
}

export const taskReport: ReportDefinition<TaskRow, TaskTotals> = {
  name: 'tasks',
  operationName: 'TaskReport',
  summary: 'the tasks sent, with punctuality and time to arrive',
  schema: createReportSchema(rowSchema, totalsSchema).meta({
    id: 'TaskReport',
  }),
  listRows,
  sumRows,
  getRowColumns: () => [
    { header: 'Task', type: 'text', width: 40, getValue: row => row.title },
    {
      header: 'Result',
      type: 'text',
      getValue: row => OUTCOME_LABELS[row.outcome],
    },
    { header: 'Sent', type: 'dateTime', getValue: row => row.createdAt },
    { header: 'Due', type: 'dateTime', getValue: row => row.dueAt },
    { header: 'Arrived', type: 'dateTime', getValue: row => row.arrivedAt },
    { header: 'Done', type: 'dateTime', getValue: row => row.doneAt },
    {
      header: 'Minutes to arrive',
      type: 'integer',
      getValue: row => toMinutes(row.timeToArriveS),
    },
  ],
  getTotalsColumns: () => [
    {
      header: 'Tasks sent',
      type: 'integer',
      getValue: totals => totals.taskCount,
    },
    { header: 'Done', type: 'integer', getValue: totals => totals.doneCount },
    {
      header: 'Done on time',
      type: 'integer',
      getValue: totals => totals.onTimeCount,
    },
    {
      header: 'Late or overdue',
      type: 'integer',
      getValue: totals => totals.lateCount,
    },
    {
      header: 'Average minutes to arrive',
      type: 'integer',
      width: 26,
      getValue: totals => toMinutes(totals.averageTimeToArriveS),
    },
  ],
};
