import moment from 'moment-timezone';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.ts';

/** How long the live workday has been running when the server starts, at any hour. */
export const LIVE_WORKDAY_OFFSET_MS = 162 * MINUTE_MS;
const LIVE_WORKDAY_DURATION_MS = 11 * HOUR_MS;
const REGULAR_START_TIME = { hour: 7, minute: 45 };
const WEEKDAY_DURATION_MS = 9 * HOUR_MS;
const WEEKEND_DURATION_MS = 4.5 * HOUR_MS;
const FRIDAY = 5;

/** Includes `startMs` and excludes `endMs`. */
export interface Period {
  startMs: number;
  endMs: number;
}

export interface Workday extends Period {
  /** The live workday plays each unit's scenario. The others are regular days in the past. */
  isLive: boolean;
}

export function containsTime(
  { startMs, endMs }: Period,
  timeMs: number,
): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function createLiveWorkday(startMs: number): Workday {
  return { startMs, endMs: startMs + LIVE_WORKDAY_DURATION_MS, isLive: true };
}

/** Returns the regular workdays, in local time, that lie entirely within `period`. */
export function listRegularWorkdays(period: Period): Workday[] {
  const workdays: Workday[] = [];
  const start = moment(period.startMs).startOf('day').set(REGULAR_START_TIME);
  for (; start.valueOf() < period.endMs; start.add(1, 'day')) {
    const startMs = start.valueOf();
    const durationMs =
      start.isoWeekday() > FRIDAY ? WEEKEND_DURATION_MS : WEEKDAY_DURATION_MS;
    workdays.push({ startMs, endMs: startMs + durationMs, isLive: false });
  }
  return workdays.filter(
    ({ startMs, endMs }) => startMs >= period.startMs && endMs <= period.endMs,
  );
}
