import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response: a Date in code, ISO 8601 in JSON. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

/** A time in a request: ISO 8601 with an offset in JSON, a Date in code. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(
    value => value >= '1970' && value < '3000',
    'year must be between 1970 and 2999',
  )
  .transform(value => new Date(value));

/** PostgreSQL's arithmetic raises an underflow error for an angle such as 5e-324. */
function roundNearZero(angleDeg: number): number {
  return Math.abs(angleDeg) < Number.EPSILON ? 0 : angleDeg;
}

export const latitudeSchema = z
  .number()
  .min(-90)
  .max(90)
  .overwrite(roundNearZero);
export const longitudeSchema = z
  .number()
  .min(-180)
  .max(180)
  .overwrite(roundNearZero);

export const coordinatesSchema = z
  .object({ lat: latitudeSchema, lon: longitudeSchema })
  .meta({ id: 'Coordinates' });

export type Coordinates = z.output<typeof coordinatesSchema>;

/** Trimmed user text. PostgreSQL cannot store U+0000 or an unpaired surrogate. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      value => !/[\0\p{Surrogate}]/u.test(value),
      'must not contain U+0000 or an unpaired surrogate',
    );
}

export const nameSchema = createTextSchema(1, 80);
