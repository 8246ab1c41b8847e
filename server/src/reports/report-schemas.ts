import { z } from 'zod';
import { positionSourceSchema } from '../fixes/fix-schemas.ts';
import { idSchema, timestampSchema } from '../http/common-schemas.ts';
import { spreadsheetFormatSchema } from '../spreadsheets/spreadsheet-writer.ts';
import { timeRangeSchema } from '../tracks/time-range.ts';
import { unitKindSchema } from '../units/unit-schemas.ts';

export const reportQuerySchema = timeRangeSchema.extend({
  unitId: idSchema.optional(),
  teamId: idSchema.optional(),
});

export const exportQuerySchema = reportQuerySchema.extend({
  format: spreadsheetFormatSchema,
  view: z.enum(['rows', 'unitTotals']).default('rows'),
  distanceUnit: z.enum(['kilometers', 'miles']).default('kilometers'),
});

export const reportUnitSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: unitKindSchema,
    source: positionSourceSchema,
    teamName: z.string().nullable(),
    isArchived: z.boolean(),
  })
  .meta({ id: 'ReportUnit' });

const dayStartSchema = timestampSchema.meta({
  description: "The start of a day in the company's time zone.",
});

export const reportRowSchema = z.object({
  unit: reportUnitSchema,
  dayStart: dayStartSchema,
});

export function createReportSchema<
  Row extends z.ZodType,
  Totals extends z.ZodType,
>(rowSchema: Row, totalsSchema: Totals) {
  return z.object({
    rows: z.array(rowSchema),
    unitTotals: z.array(
      z.object({ unit: reportUnitSchema, totals: totalsSchema }),
    ),
    dayTotals: z.array(
      z.object({ dayStart: dayStartSchema, totals: totalsSchema }),
    ),
    totals: totalsSchema,
  });
}

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type ExportQuery = z.output<typeof exportQuerySchema>;
export type ReportUnit = z.output<typeof reportUnitSchema>;
export type ReportRow = z.output<typeof reportRowSchema>;
