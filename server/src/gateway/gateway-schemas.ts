import { z } from 'zod';
import { SECOND_MS } from '../clock.ts';
import {
  accuracySchema,
  createReadingSchema,
  headingReadingSchema,
  speedReadingSchema,
} from '../fixes/fix-schemas.ts';
import {
  catchInvalidRecord,
  createRecordSchema,
  limitRecordCount,
} from '../fixes/ingest-schemas.ts';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
} from '../http/common-schemas.ts';
import { deviceIdSchema, phoneNumberSchema } from '../units/unit-schemas.ts';

/** As seconds this is the year 5138, and as milliseconds 1973, so the unit is never ambiguous. */
const MIN_EPOCH_MS = 1e11;
const MAX_EPOCH_MS = Date.UTC(3000, 0);
const MAX_SATELLITE_COUNT = 200;

const epochTimeSchema = z
  .number()
  .min(0)
  .max(MAX_EPOCH_MS)
  .transform(
    value =>
      new Date(Math.round(value < MIN_EPOCH_MS ? value * SECOND_MS : value)),
  );

/** JSON encoders for 64-bit integers, such as Protocol Buffers', write them as strings. */
const epochTextSchema = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(epochTimeSchema);

const gatewayTimeSchema = z
  .union([timestampInputSchema, epochTimeSchema, epochTextSchema])
  .meta({ description: 'ISO 8601, epoch seconds or epoch milliseconds.' });

const trackerRecordSchema = createRecordSchema('TrackerRecord', {
  deviceId: deviceIdSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedKmh: speedReadingSchema,
  headingDeg: headingReadingSchema,
  satellites: createReadingSchema(MAX_SATELLITE_COUNT),
  ts: gatewayTimeSchema,
});

const networkPositionSchema = createRecordSchema('NetworkPosition', {
  phoneNumber: phoneNumberSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  radiusM: accuracySchema,
  ts: gatewayTimeSchema,
});

/** Parses one record or an array of records to an array. */
function createBatchSchema<Output>(recordSchema: z.ZodType<Output>) {
  const itemSchema = catchInvalidRecord(recordSchema);
  const batchSchema = limitRecordCount(
    z.union([z.array(itemSchema), itemSchema.transform(item => [item])]),
  );
  // A body of another content type is not parsed. A 200 would make the gateway discard its records.
  return z.preprocess((body, context) => {
    if (body === undefined) {
      context.addIssue('must be sent with Content-Type application/json');
    }
    return body;
  }, batchSchema);
}

export const trackerBatchSchema = createBatchSchema(trackerRecordSchema);
export const networkBatchSchema = createBatchSchema(networkPositionSchema);

export const consentReportSchema = z
  .object({
    phoneNumber: phoneNumberSchema,
    companyId: idSchema,
    state: z.enum(['granted', 'withdrawn']),
  })
  .meta({ id: 'ConsentReport' });

export type TrackerRecord = z.output<typeof trackerRecordSchema>;
export type NetworkPosition = z.output<typeof networkPositionSchema>;
export type ConsentReport = z.output<typeof consentReportSchema>;
