import type {
  Shift,
  SummarizedShift,
} from '@crewlight/client-core/api/generated-api';
import {
  getDaysRange,
  type HistoryRange,
} from '@crewlight/client-core/history/history-range';

export interface ShiftDay {
  /** The day on which the shifts started, and the next one when a shift passes midnight. */
  range: HistoryRange;
  /** Oldest first. */
  shifts: SummarizedShift[];
  sharingTimeS: number;
  distanceM: number;
  stopCount: number;
}

interface SharingPeriod {
  startMs: number;
  endMs: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Groups `shifts` by the day of their start. Input and result are newest first. */
export function groupShiftsByDay(
  shifts: SummarizedShift[],
  timeZone: string,
  nowMs: number,
): ShiftDay[] {
  const shiftsByDayStart = new Map<string, SummarizedShift[]>();
  for (const shift of shifts) {
    const { from } = getDaysRange(shift.startedAt, shift.startedAt, timeZone);
    shiftsByDayStart.set(from, [shift, ...(shiftsByDayStart.get(from) ?? [])]);
  }
  return Array.from(shiftsByDayStart, ([dayStart, dayShifts]) => ({
    range: getDaysRange(dayStart, dayShifts.at(-1)?.endedAt ?? nowMs, timeZone),
    shifts: dayShifts,
    sharingTimeS: sumValues(dayShifts.map(shift => shift.sharingTimeS)),
    distanceM: sumValues(dayShifts.map(shift => shift.summary.distanceM)),
    stopCount: sumValues(dayShifts.map(shift => shift.summary.stopCount)),
  }));
}

/** Returns the parts of `shift` between its pauses. */
export function getSharingPeriods(
  shift: Shift,
  nowMs: number,
): SharingPeriod[] {
  const shiftEndMs = shift.endedAt ? Date.parse(shift.endedAt) : nowMs;
  const periods: SharingPeriod[] = [];
  let startMs = Date.parse(shift.startedAt);
  for (const pause of shift.pauses) {
    periods.push({ startMs, endMs: Date.parse(pause.startedAt) });
    startMs = pause.endedAt ? Date.parse(pause.endedAt) : shiftEndMs;
  }
  periods.push({ startMs, endMs: shiftEndMs });
  return periods.filter(period => period.endMs > period.startMs);
}
