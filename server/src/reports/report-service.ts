import type { AppContext } from '../app-context.ts';
import { recordLocationViews } from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import { getTeam } from '../teams/team-repository.ts';
import { assertValidRange } from '../tracks/time-range.ts';
import { getAccessibleUnit } from '../units/unit-service.ts';
import { groupBy } from '../collections.ts';
import { listDays } from './company-days.ts';
import type {
  Report,
  ReportDefinition,
  ReportScope,
} from './report-definition.ts';
import { assertReportSize } from './report-limits.ts';
import type { ReportQuery, ReportRow } from './report-schemas.ts';
import { listReportUnits } from './report-unit-repository.ts';

async function getReportScope(
  context: AppContext,
  caller: Caller,
  query: ReportQuery,
): Promise<ReportScope> {
  const { database } = context;
  const { companyId, timeZone } = caller;
  assertValidRange(query, timeZone);
  // An unknown id is a 404 instead of an empty report.
  if (query.unitId) {
    await getAccessibleUnit(context, caller, query.unitId);
  }
  if (query.teamId) {
    await getTeam(database, companyId, query.teamId);
  }
  const days = listDays(query, timeZone);
  const { from } = days[0] ?? query;
  const { to } = days.at(-1) ?? query;
  const units = await listReportUnits(database, companyId, { ...query, from });
  assertReportSize(units.length * days.length);
  return { companyId, timeZone, units, days, from, to };
}

/** Records `action` in the view log of each unit that has a row. */
export async function buildReport<Row extends ReportRow, Totals>(
  context: AppContext,
  caller: Caller,
  { listRows, sumRows }: ReportDefinition<Row, Totals>,
  query: ReportQuery,
  action: 'reportViewed' | 'reportExported',
): Promise<Report<Row, Totals>> {
  const scope = await getReportScope(context, caller, query);
  const rows = await listRows(context, scope);
  assertReportSize(rows.length);
  const rowsByUnitId = groupBy(rows, row => row.unit.id);
  const rowsByDay = groupBy(rows, row => row.dayStart.getTime());
  await recordLocationViews(context, caller, action, [...rowsByUnitId.keys()]);
  return {
    rows,
    unitTotals: scope.units.flatMap(unit => {
      const unitRows = rowsByUnitId.get(unit.id);
      return unitRows ? [{ unit, totals: sumRows(unitRows) }] : [];
    }),
    dayTotals: scope.days.map(({ from }) => ({
      dayStart: from,
      totals: sumRows(rowsByDay.get(from.getTime()) ?? []),
    })),
    totals: sumRows(rows),
  };
}
