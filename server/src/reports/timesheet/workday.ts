import { z } from 'zod';
import { SECOND_MS } from '../../clock.ts';
import { timestampSchema } from '../../http/common-schemas.ts';
import { getSharingPeriods } from '../../shifts/sharing-periods.ts';
import { getEndTime, getExpiryTime } from '../../shifts/shift-rules.ts';
import type { Shift } from '../../shifts/shift-schemas.ts';
import type { TimeRange } from '../../tracks/time-range.ts';

export const workdaySchema = z.object({
  startedAt: timestampSchema,
  endedAt: timestampSchema
    .nullable()
    .meta({ description: 'Null while a shift is running.' }),
  pausedTimeS: z.int(),
  workedTimeS: z.int(),
  hasAutomaticEnd: z.boolean().meta({
    description:
      'True when the day has a part of a shift that the employee did not end.',
  }),
});

type Workday = z.output<typeof workdaySchema>;

interface Interval {
  startMs: number;
  endMs: number;
}

function getShiftInterval(shift: Shift): Interval {
  return {
    startMs: shift.startedAt.getTime(),
    endMs: getEndTime(shift).getTime(),
  };
}

/** Returns the length of the union of `intervals` inside `bounds`, so that an overlap counts once. */
function getCoveredTimeMs(intervals: Interval[], bounds: Interval): number {
  let coveredTimeMs = 0;
  let cursorMs = bounds.startMs;
  for (const interval of intervals.toSorted(
    (first, second) => first.startMs - second.startMs,
  )) {
    const startMs = Math.max(interval.startMs, cursorMs);
    const endMs = Math.min(interval.endMs, bounds.endMs);
    if (endMs > startMs) {
      coveredTimeMs += endMs - startMs;
      cursorMs = endMs;
    }
  }
  return coveredTimeMs;
}

/** An expired shift stays open until the next run of the job that ends it. */
function isEndedAutomatically(shift: Shift, now: Date): boolean {
  return shift.endedAt
    ? shift.isEndedAutomatically
    : getExpiryTime(shift.startedAt) <= now;
}

/** Sums the parts of one unit's shifts that lie in `day` and before `now`. Returns null when there is none. */
export function getWorkday(
  unitShifts: Shift[],
  day: TimeRange,
  now: Date,
): Workday | null {
  const bounds = {
    startMs: day.from.getTime(),
    endMs: Math.min(day.to.getTime(), now.getTime()),
  };
  const shifts = unitShifts.filter(
    shift => getCoveredTimeMs([getShiftInterval(shift)], bounds) > 0,
  );
  if (shifts.length === 0) {
    return null;
  }
  const intervals = shifts.map(getShiftInterval);
  const startMs = Math.max(
    bounds.startMs,
    Math.min(...intervals.map(interval => interval.startMs)),
  );
  const endMs = Math.min(
    day.to.getTime(),
    Math.max(...intervals.map(interval => interval.endMs)),
  );
  const shiftTimeMs = getCoveredTimeMs(intervals, bounds);
  const workedTimeMs = getCoveredTimeMs(
    shifts.flatMap(getSharingPeriods),
    bounds,
  );
  return {
    startedAt: new Date(startMs),
    endedAt: endMs > now.getTime() ? null : new Date(endMs),
    pausedTimeS: Math.round((shiftTimeMs - workedTimeMs) / SECOND_MS),
    workedTimeS: Math.round(workedTimeMs / SECOND_MS),
    hasAutomaticEnd: shifts.some(shift => isEndedAutomatically(shift, now)),
  };
}
