import moment from 'moment-timezone';
import type { TimeRange } from '../tracks/time-range.ts';

/** Returns the calendar day in `timeZone` that contains `time`. It can last 23 or 25 hours. */
export function getDay(time: Date, timeZone: string): TimeRange {
  const start = moment.tz(time, timeZone).startOf('day');
  // Where a clock change skips midnight, a day starts at 01:00 and the next one does not.
  const end = start.clone().add(1, 'day').startOf('day');
  return { from: start.toDate(), to: end.toDate() };
}

/** Returns the whole days that `range` touches. An empty range touches the day of its start. */
export function listDays(
  { from, to }: TimeRange,
  timeZone: string,
): TimeRange[] {
  let day = getDay(from, timeZone);
  const days = [day];
  while (day.to < to) {
    day = getDay(day.to, timeZone);
    days.push(day);
  }
  return days;
}
