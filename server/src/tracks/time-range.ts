import moment from 'moment-timezone';
import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../clock.ts';
import { ApiError } from '../http/api-error.ts';
import { timestampInputSchema } from '../http/common-schemas.ts';
import type { UnitKey } from '../units/unit-schemas.ts';

const MAX_RANGE_DAYS = 31;

export const timeRangeSchema = z.object({
  from: timestampInputSchema.meta({ description: 'Inclusive.' }),
  to: timestampInputSchema.meta({ description: 'Exclusive.' }),
});

export type TimeRange = z.output<typeof timeRangeSchema>;

export type UnitRange = UnitKey & TimeRange;

export const TIME_RANGE_ERRORS = {
  400: 'The range is reversed (rangeReversed) or over 31 days (rangeTooLong).',
};

/** Throws a 400 for a range that is reversed, or longer than 31 days in `timeZone`. */
export function assertValidRange(
  { from, to }: TimeRange,
  timeZone: string,
): void {
  if (to < from) {
    throw new ApiError(
      400,
      'rangeReversed',
      `Range is reversed: to (${to.toISOString()}) is before from (${from.toISOString()})`,
      { field: 'to' },
    );
  }
  // Across a clock change, 31 calendar days and 31 × 24 hours differ. Both are valid.
  const maxToMs = Math.max(
    moment.tz(from, timeZone).add(MAX_RANGE_DAYS, 'days').valueOf(),
    from.getTime() + MAX_RANGE_DAYS * DAY_MS,
  );
  if (to.getTime() > maxToMs) {
    throw new ApiError(
      400,
      'rangeTooLong',
      `Range from ${from.toISOString()} to ${to.toISOString()} exceeds the limit of ${MAX_RANGE_DAYS} days`,
      { field: 'to' },
    );
  }
}

export function toPeriod(startMs: number, endMs: number) {
  return {
    startedAt: new Date(startMs),
    endedAt: new Date(endMs),
    durationS: Math.round((endMs - startMs) / SECOND_MS),
  };
}
