import { z } from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
  timestampSchema,
} from '../http/common-schemas.ts';
import { timeRangeSchema } from '../tracks/time-range.ts';
import {
  catchInvalidRecord,
  createRecordSchema,
  limitRecordCount,
} from './ingest-schemas.ts';

const MAX_ACCURACY_M = 1_000_000;
const MAX_REPORTED_SPEED_KMH = 1_200;

export const positionSourceSchema = z
  .enum(['app', 'tracker', 'network'])
  .meta({ id: 'PositionSource' });

/** Devices report an unknown reading as −1 or a similar sentinel, which does not invalidate the fix. */
export function createReadingSchema(maxValue: number) {
  return z
    .number()
    .nullish()
    .transform(value =>
      typeof value === 'number' && value >= 0 && value <= maxValue
        ? value
        : null,
    )
    .meta({ description: `Treated as unknown outside 0 to ${maxValue}.` });
}

export const accuracySchema = z.number().min(0).max(MAX_ACCURACY_M);
export const speedReadingSchema = createReadingSchema(MAX_REPORTED_SPEED_KMH);
export const headingReadingSchema = createReadingSchema(360);

const fixInputSchema = createRecordSchema('FixInput', {
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: accuracySchema,
  speedKmh: speedReadingSchema,
  headingDeg: headingReadingSchema,
  batteryPct: createReadingSchema(100),
  recordedAt: timestampInputSchema,
});

export const fixBatchSchema = z
  .object({
    fixes: limitRecordCount(z.array(catchInvalidRecord(fixInputSchema))),
  })
  .meta({ id: 'FixBatch' });

export const fixSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    accuracyM: z.number(),
    speedKmh: z.number().nullable(),
    headingDeg: z.number().nullable(),
    batteryPct: z.int().nullable(),
    recordedAt: timestampSchema,
    receivedAt: timestampSchema,
    source: positionSourceSchema,
    isDrawn: z.boolean().meta({
      description:
        'False for an approximate fix (accuracy over 500 m). In a page of fixes, also false for any other fix that the track omits.',
    }),
  })
  .meta({ id: 'Fix' });

export const fixPageQuerySchema = timeRangeSchema.extend({
  cursor: timestampInputSchema.optional(),
  limit: z.coerce.number().int().min(1).max(5_000).default(1_000),
});

export const fixPageSchema = z
  .object({ fixes: z.array(fixSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'FixPage' });

export type FixInput = z.output<typeof fixInputSchema>;
export type FixBatch = z.output<typeof fixBatchSchema>;
export type Fix = z.output<typeof fixSchema>;
export type FixPageQuery = z.output<typeof fixPageQuerySchema>;
export type FixPage = z.output<typeof fixPageSchema>;
