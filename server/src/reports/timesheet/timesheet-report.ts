import { z } from 'zod';
import type { AppContext } from '../../app-context.ts';
import { listShiftsInRanges } from '../../shifts/shift-repository.ts';
import type { SheetColumn } from '../../spreadsheets/spreadsheet-writer.ts';
import { groupBy, sumBy } from '../../collections.ts';
import type { ReportDefinition, ReportScope } from '../report-definition.ts';
import { createReportSchema, reportRowSchema } from '../report-schemas.ts';
import { createHoursColumn, DATE_COLUMN } from '../report-sheets.ts';
import { getWorkday, workdaySchema } from './workday.ts';

const rowSchema = reportRowSchema
  .extend(workdaySchema.shape)
  .meta({ id: 'TimesheetRow' });

const totalsSchema = z
  .object({
    dayCount: z.int(),
    pausedTimeS: z.int(),
    workedTimeS: z.int(),
    automaticEndDayCount: z.int(),
  })
  .meta({ id: 'TimesheetTotals' });

type TimesheetRow = z.output<typeof rowSchema>;
type TimesheetTotals = z.output<typeof totalsSchema>;

const HOURS_COLUMNS: SheetColumn<TimesheetRow | TimesheetTotals>[] = [
  createHoursColumn('Hours paused', row => row.pausedTimeS),
  createHoursColumn('Hours worked', row => row.workedTimeS),
];

async function listRows(
  { database, clock }: AppContext,
  { companyId, units, days, from, to }: ReportScope,
): Promise<TimesheetRow[]> {
  const now = clock.now();
  const shifts = await listShiftsInRanges(
    database,
    units.map(unit => ({ companyId, unitId: unit.id, from, to })),
  );
  const shiftsByUnitId = groupBy(shifts, shift => shift.unitId);
  return units.flatMap(unit =>
    days.flatMap(day => {
      const workday = getWorkday(shiftsByUnitId.get(unit.id) ?? [], day, now);
      return workday ? [{ unit, dayStart: day.from, ...workday }] : [];
    }),
  );
}

function sumRows(rows: TimesheetRow[]): TimesheetTotals {
  return {
    dayCount: rows.length,
    pausedTimeS: sumBy(rows, row => row.pausedTimeS),
    workedTimeS: sumBy(rows, row => row.workedTimeS),
    automaticEndDayCount: rows.filter(row => row.hasAutomaticEnd).length,
  };
}

function getNote({ hasAutomaticEnd, endedAt }: TimesheetRow): string | null {
  if (hasAutomaticEnd) {
    return 'Shift ended automatically: check the hours';
  }
  return endedAt ? null : 'Still on shift';
}

export const timesheetReport: ReportDefinition<TimesheetRow, TimesheetTotals> =
  {
    name: 'timesheet',
    operationName: 'TimesheetReport',
    summary: 'shifts less pauses per employee and day',
    schema: createReportSchema(rowSchema, totalsSchema).meta({
      id: 'TimesheetReport',
    }),
    listRows,
    sumRows,
    getRowColumns: () => [
      DATE_COLUMN,
      { header: 'Start', type: 'dateTime', getValue: row => row.startedAt },
      { header: 'End', type: 'dateTime', getValue: row => row.endedAt },
      ...HOURS_COLUMNS,
      { header: 'Note', type: 'text', width: 40, getValue: getNote },
    ],
    getTotalsColumns: () => [
      {
        header: 'Days worked',
        type: 'integer',
        getValue: totals => totals.dayCount,
      },
      ...HOURS_COLUMNS,
      {
        header: 'Days with an automatic end',
        type: 'integer',
        width: 28,
        getValue: totals => totals.automaticEndDayCount,
      },
    ],
  };
