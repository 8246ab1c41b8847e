import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response: a Date in code, ISO 8601 in JSON. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

const ISO_TIME_PATTERN =
  /^(.{10}T\d\d:\d\d)(:[\d.]+)?(?:Z|([-+ ])(\d\d):?(\d\d)?)$/;

/**
 * zod accepts only RFC 3339. ISO 8601 also allows `10:00Z`, `+0100` and `+01`,
 * and an unescaped `+` in a query string arrives as a space.
 */
function toRfc3339(time: string): string {
  // The clients' own form is valid already, and is parsed for every fix.
  const isUtcWithSeconds = time.endsWith('Z') && time[16] === ':';
  const match = !isUtcWithSeconds && ISO_TIME_PATTERN.exec(time);
  if (!match) {
    return time;
  }
  const [
    ,
    dateAndMinute,
    seconds = ':00',
    sign,
    offsetHours = '00',
    offsetMinutes = '00',
  ] = match;
  return `${dateAndMinute}${seconds}${sign === '-' ? '-' : '+'}${offsetHours}:${offsetMinutes}`;
}

/** A time in a request: ISO 8601 with an offset in JSON, a Date in code. */
export const timestampInputSchema = z
  .string()
  .overwrite(toRfc3339)
  .check(z.iso.datetime({ offset: true }))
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

/** Unlike z.coerce, rejects an empty parameter instead of reading it as 0. */
export function createNumericParameter(schema: z.ZodNumber) {
  return z
    .string()
    .transform(text => (text.trim() ? Number(text) : NaN))
    .pipe(schema)
    .meta({ type: 'number' });
}

export const latitudeParameter = createNumericParameter(latitudeSchema);
export const longitudeParameter = createNumericParameter(longitudeSchema);

export const pointQuerySchema = z.object({
  lat: latitudeParameter,
  lon: longitudeParameter,
});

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
