import { z } from 'zod';
import type { AppContext } from '../../app-context.ts';
import { idSchema, timestampSchema } from '../../http/common-schemas.ts';
import { toPeriod } from '../../tracks/time-range.ts';
import { groupBy, sumBy } from '../../collections.ts';
import { getDay } from '../company-days.ts';
import type { ReportDefinition, ReportScope } from '../report-definition.ts';
import {
  createReportSchema,
  reportRowSchema,
  type ReportUnit,
} from '../report-schemas.ts';
import { createHoursColumn } from '../report-sheets.ts';
import { listVisitsInRange } from './visit-report-repository.ts';

const rowSchema = reportRowSchema
  .extend({
    id: idSchema,
    geofenceId: idSchema,
    geofenceName: z.string(),
    arrivedAt: timestampSchema,
    departedAt: timestampSchema.nullable(),
    durationS: z
      .int()
      .meta({ description: 'The part of the visit that is inside the range.' }),
  })
  .meta({ id: 'VisitReportRow' });

const totalsSchema = z
  .object({ visitCount: z.int(), geofenceCount: z.int(), durationS: z.int() })
  .meta({ id: 'VisitTotals' });

type VisitRow = z.output<typeof rowSchema>;
type VisitTotals = z.output<typeof totalsSchema>;
type StoredVisit = Awaited<ReturnType<typeof listVisitsInRange>>[number];

function toRow(
  visit: StoredVisit,
  unit: ReportUnit,
  { from, to, timeZone }: ReportScope,
): VisitRow {
  const { id, geofenceId, geofenceName, arrivedAt, lastSeenAt } = visit;
  // Clipped, so that the time on site of consecutive ranges adds up.
  const { startedAt, durationS } = toPeriod(
    Math.max(arrivedAt.getTime(), from.getTime()),
    Math.min(lastSeenAt.getTime(), to.getTime()),
  );
  return {
    unit,
    dayStart: getDay(startedAt, timeZone).from,
    id,
    geofenceId,
    geofenceName,
    arrivedAt,
    // An archived unit sends no fix that could end its visit.
    departedAt: unit.isArchived ? lastSeenAt : visit.departedAt,
    durationS,
  };
}

async function listRows(
  { database }: AppContext,
  scope: ReportScope,
): Promise<VisitRow[]> {
  const { companyId, units } = scope;
  const unitIds = units.map(unit => unit.id);
  const visits = await listVisitsInRange(database, companyId, unitIds, scope);
  const visitsByUnitId = groupBy(visits, visit => visit.unitId);
  return units.flatMap(unit =>
    (visitsByUnitId.get(unit.id) ?? []).map(visit => toRow(visit, unit, scope)),
  );
}

function sumRows(rows: VisitRow[]): VisitTotals {
  return {
    visitCount: rows.length,
    geofenceCount: new Set(rows.map(row => row.geofenceId)).size,
    durationS: sumBy(rows, row => row.durationS),
  };
}

export const visitReport: ReportDefinition<VisitRow, VisitTotals> = {
  name: 'visits',
  operationName: 'VisitReport',
  summary: 'the visits to geofences',
  schema: createReportSchema(rowSchema, totalsSchema).meta({
    id: 'VisitReport',
  }),
  listRows,
  sumRows,
  getRowColumns: () => [
    {
      header: 'Site',
      type: 'text',
      width: 32,
      getValue: row => row.geofenceName,
    },
    { header: 'Arrived', type: 'dateTime', getValue: row => row.arrivedAt },
    { header: 'Left', type: 'dateTime', getValue: row => row.departedAt },
    createHoursColumn('Hours on site', row => row.durationS),
  ],
  getTotalsColumns: () => [
    {
      header: 'Visits',
      type: 'integer',
      getValue: totals => totals.visitCount,
    },
    {
      header: 'Sites visited',
      type: 'integer',
      getValue: totals => totals.geofenceCount,
    },
    createHoursColumn('Hours on site', totals => totals.durationS),
  ],
};
