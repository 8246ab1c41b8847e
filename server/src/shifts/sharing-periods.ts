import { sumBy } from '../collections.ts';
import type { Unit } from '../units/unit-schemas.ts';
import { getEndTime } from './shift-rules.ts';
import type { Shift } from './shift-schemas.ts';

/** A part of a shift between pauses. Both ends are inclusive. */
export interface SharingPeriod {
  shiftId: string | null;
  startMs: number;
  endMs: number;
}

/** Trackers and basic phones have no shifts. */
export const UNBOUNDED_PERIOD: SharingPeriod = {
  shiftId: null,
  startMs: -Infinity,
  endMs: Infinity,
};

/** The last period of an open, unpaused shift extends to the shift's expiry. */
export function getSharingPeriods(shift: Shift): SharingPeriod[] {
  const periods: SharingPeriod[] = [];
  let startMs = shift.startedAt.getTime();
  for (const pause of shift.pauses) {
    periods.push({
      shiftId: shift.id,
      startMs,
      endMs: pause.startedAt.getTime(),
    });
    startMs = Math.max(startMs, pause.endedAt?.getTime() ?? Infinity);
  }
  periods.push({
    shiftId: shift.id,
    startMs,
    endMs: getEndTime(shift).getTime(),
  });
  return periods.filter(period => period.startMs < period.endMs);
}

export function getUnitSharingPeriods(
  source: Unit['source'],
  unitShifts: Shift[],
): SharingPeriod[] {
  return source === 'app'
    ? unitShifts.flatMap(getSharingPeriods)
    : [UNBOUNDED_PERIOD];
}

export function isInPeriod(period: SharingPeriod, timeMs: number): boolean {
  return period.startMs <= timeMs && timeMs <= period.endMs;
}

export function findSharingPeriod(
  periods: SharingPeriod[],
  timeMs: number,
): SharingPeriod | undefined {
  return periods.find(period => isInPeriod(period, timeMs));
}

/** Returns the shift's duration up to `now`, less its pauses. */
export function getSharingTimeMs(shift: Shift, now: Date): number {
  return sumBy(getSharingPeriods(shift), ({ startMs, endMs }) =>
    Math.max(Math.min(endMs, now.getTime()) - startMs, 0),
  );
}
