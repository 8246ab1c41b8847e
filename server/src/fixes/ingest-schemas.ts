import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';

export const MAX_RECORD_COUNT = 5_000;

const rejectionCodeSchema = z
  .enum([
    'invalidRecord',
    'invalidCoordinates',
    'invalidAccuracy',
    'invalidTime',
    'timeInFuture',
    'timeTooOld',
    'unknownUnit',
    'unitRemoved',
    'companySuspended',
    'consentMissing',
    'sharingOff',
    'dataDeleted',
  ])
  .meta({ id: 'RejectionCode' });

export const ingestResultSchema = z
  .object({
    acceptedCount: z.int(),
    duplicateCount: z.int(),
    rejected: z.array(z.object({ index: z.int(), code: rejectionCodeSchema })),
  })
  .meta({
    id: 'IngestResult',
    description: 'Each record is accepted, a duplicate or rejected.',
  });

export type RejectionCode = z.output<typeof rejectionCodeSchema>;
export type IngestResult = z.output<typeof ingestResultSchema>;

export const INGEST_ERRORS = { 413: 'More than 5,000 records or 2 MB.' };

const REJECTION_CODES_BY_FIELD = new Map<unknown, RejectionCode>([
  ['lat', 'invalidCoordinates'],
  ['lon', 'invalidCoordinates'],
  ['accuracyM', 'invalidAccuracy'],
  ['radiusM', 'invalidAccuracy'],
  ['recordedAt', 'invalidTime'],
  ['ts', 'invalidTime'],
  ['deviceId', 'unknownUnit'],
  ['phoneNumber', 'unknownUnit'],
]);

/** Compiled, because it runs for every record. `meta` would return an uncompiled copy. */
export function createRecordSchema<Shape extends z.ZodRawShape>(
  id: string,
  shape: Shape,
) {
  const recordSchema = z.compile(z.object(shape), { strict: true });
  z.globalRegistry.add(recordSchema, { id });
  return recordSchema;
}

/** Parses an invalid record to its rejection code, so that it does not fail its batch. */
export function catchInvalidRecord<Output>(recordSchema: z.ZodType<Output>) {
  return recordSchema
    .transform((record): Output | RejectionCode => record)
    .catch(
      ({ issues }) =>
        REJECTION_CODES_BY_FIELD.get(issues[0]?.path?.[0]) ?? 'invalidRecord',
    );
}

/** Throws a 413 for an oversized array before `batchSchema` parses any record. */
export function limitRecordCount<Schema extends z.ZodType>(
  batchSchema: Schema,
) {
  return z.preprocess(input => {
    if (Array.isArray(input) && input.length > MAX_RECORD_COUNT) {
      throw new ApiError(
        413,
        'payloadTooLarge',
        `Request has ${input.length} records, which exceeds the limit of ${MAX_RECORD_COUNT}`,
      );
    }
    return input;
  }, batchSchema);
}
