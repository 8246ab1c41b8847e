import { z } from 'zod';
import type { AppContext } from '../../app-context.ts';
import type { SheetColumn } from '../../spreadsheets/spreadsheet-writer.ts';
import {
  trackSummarySchema,
  type TrackSummary,
} from '../../tracks/track-schemas.ts';
import { sumBy } from '../../collections.ts';
import type { ReportDefinition, ReportScope } from '../report-definition.ts';
import {
  createReportSchema,
  reportRowSchema,
  type ExportQuery,
} from '../report-schemas.ts';
import {
  createHoursColumn,
  DATE_COLUMN,
  roundToHundredths,
} from '../report-sheets.ts';
import { getDailyTotals } from './daily-totals-cache.ts';

const DISTANCE_UNITS = {
  kilometers: { header: 'Distance (km)', lengthM: 1_000 },
  miles: { header: 'Distance (miles)', lengthM: 1_609.344 },
};

const rowSchema = reportRowSchema
  .extend(trackSummarySchema.shape)
  .meta({ id: 'MileageRow' });

const totalsSchema = z
  .object({ dayCount: z.int(), ...trackSummarySchema.shape })
  .meta({ id: 'MileageTotals' });

type MileageRow = z.output<typeof rowSchema>;
type MileageTotals = z.output<typeof totalsSchema>;

async function listRows(
  context: AppContext,
  scope: ReportScope,
): Promise<MileageRow[]> {
  const dailyTotals = await getDailyTotals(context, scope);
  return dailyTotals.flatMap(({ unit, days }) =>
    days
      .filter(day => day.hasTrack)
      .map(({ startedAt, distanceM, movingTimeS, stopCount }) => ({
        unit,
        dayStart: startedAt,
        distanceM,
        movingTimeS,
        stopCount,
      })),
  );
}

function sumRows(rows: MileageRow[]): MileageTotals {
  return {
    dayCount: rows.length,
    distanceM: sumBy(rows, row => row.distanceM),
    movingTimeS: sumBy(rows, row => row.movingTimeS),
    stopCount: sumBy(rows, row => row.stopCount),
  };
}

function getSummaryColumns({
  distanceUnit,
}: ExportQuery): SheetColumn<TrackSummary>[] {
  const { header, lengthM } = DISTANCE_UNITS[distanceUnit];
  return [
    {
      header,
      type: 'decimal',
      getValue: row => roundToHundredths(row.distanceM / lengthM),
    },
    createHoursColumn('Hours moving', row => row.movingTimeS),
    { header: 'Stops', type: 'integer', getValue: row => row.stopCount },
  ];
}

export const mileageReport: ReportDefinition<MileageRow, MileageTotals> = {
  name: 'mileage',
  operationName: 'MileageReport',
  summary: 'distance, moving time and stops per unit and day',
  schema: createReportSchema(rowSchema, totalsSchema).meta({
    id: 'MileageReport',
  }),
  listRows,
  sumRows,
  getRowColumns: query => [DATE_COLUMN, ...getSummaryColumns(query)],
  getTotalsColumns: query => [
    {
      header: 'Days tracked',
      type: 'integer',
      getValue: totals => totals.dayCount,
    },
    ...getSummaryColumns(query),
  ],
};
