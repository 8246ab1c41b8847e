import { addMilliseconds, HOUR_MS } from '../clock.ts';
import type { Pause, Shift } from './shift-schemas.ts';

const MAX_SHIFT_DURATION_MS = 16 * HOUR_MS;

export type ShiftEnd = Pick<Shift, 'endedAt' | 'isEndedAutomatically'>;

export function getExpiryTime(startedAt: Date): Date {
  return addMilliseconds(startedAt, MAX_SHIFT_DURATION_MS);
}

/** A shift that started before the returned time has ended by `time`. */
export function getExpiryCutoff(time: Date): Date {
  return addMilliseconds(time, -MAX_SHIFT_DURATION_MS);
}

/** Ends a shift at `time`, clamped between its start and its expiry. */
export function getAutomaticEnd(startedAt: Date, time: Date): ShiftEnd {
  const durationMs = time.getTime() - startedAt.getTime();
  return {
    endedAt: addMilliseconds(
      startedAt,
      Math.min(Math.max(durationMs, 0), MAX_SHIFT_DURATION_MS),
    ),
    isEndedAutomatically: true,
  };
}

/** Applies the end that the phone reported. It replaces only a later automatic end. */
export function mergeShiftEnd(
  { startedAt, endedAt, isEndedAutomatically }: ShiftEnd & { startedAt: Date },
  reportedEnd: Date | null | undefined,
): ShiftEnd {
  if (
    !reportedEnd ||
    (endedAt && !(isEndedAutomatically && reportedEnd <= endedAt))
  ) {
    return { endedAt, isEndedAutomatically };
  }
  return reportedEnd < getExpiryTime(startedAt)
    ? { endedAt: reportedEnd, isEndedAutomatically: false }
    : getAutomaticEnd(startedAt, reportedEnd);
}

/** Limits the reported pauses to a shift that ended at `shiftEnd`. */
export function clipPauses(pauses: Pause[], shiftEnd: Date | null): Pause[] {
  if (!shiftEnd) {
    return pauses;
  }
  return pauses
    .filter(({ startedAt }) => startedAt < shiftEnd)
    .map(({ startedAt, endedAt }) => ({
      startedAt,
      endedAt: endedAt && endedAt < shiftEnd ? endedAt : shiftEnd,
    }));
}
