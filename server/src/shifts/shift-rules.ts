import { isDeepStrictEqual } from 'node:util';
import { addMilliseconds, HOUR_MS } from '../clock.ts';
import type { Pause, Shift, ShiftInput } from './shift-schemas.ts';

const MAX_SHIFT_DURATION_MS = 16 * HOUR_MS;

export type ShiftEnd = Pick<Shift, 'endedAt' | 'isEndedAutomatically'>;

export function getExpiryTime(startedAt: Date): Date {
  return addMilliseconds(startedAt, MAX_SHIFT_DURATION_MS);
}

/** An open shift lasts until its expiry. */
export function getEndTime({ startedAt, endedAt }: Shift): Date {
  return endedAt ?? getExpiryTime(startedAt);
}

/** A shift that started before the returned time has ended by `time`. */
export function getExpiryCutoff(time: Date): Date {
  return addMilliseconds(time, -MAX_SHIFT_DURATION_MS);
}

function clampEndTime(startedAt: Date, time: Date): Date {
  const durationMs = time.getTime() - startedAt.getTime();
  return addMilliseconds(
    startedAt,
    Math.min(Math.max(durationMs, 0), MAX_SHIFT_DURATION_MS),
  );
}

/** Ends a shift at `time`, clamped between its start and its expiry. */
export function getAutomaticEnd(startedAt: Date, time: Date): ShiftEnd {
  return { endedAt: clampEndTime(startedAt, time), isEndedAutomatically: true };
}

/** Applies the end that the phone reported. It replaces only a later automatic end. */
export function mergeShiftEnd(
  { startedAt, endedAt, isEndedAutomatically }: ShiftEnd & { startedAt: Date },
  reportedEnd: Date | null | undefined,
): ShiftEnd {
  const isApplicable =
    reportedEnd &&
    (!endedAt || (isEndedAutomatically && reportedEnd <= endedAt));
  if (!isApplicable) {
    return { endedAt, isEndedAutomatically };
  }
  return {
    endedAt: clampEndTime(startedAt, reportedEnd),
    isEndedAutomatically: reportedEnd >= getExpiryTime(startedAt),
  };
}

/** A phone repeats its open shift every minute, to learn whether the server ended it. */
export function isRepeatOfOpenShift(shift: Shift, input: ShiftInput): boolean {
  const pauses = input.pauses.map(({ startedAt, endedAt = null }) => ({
    startedAt,
    endedAt,
  }));
  return (
    !shift.endedAt && !input.endedAt && isDeepStrictEqual(pauses, shift.pauses)
  );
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
