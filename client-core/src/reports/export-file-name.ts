import moment from 'moment-timezone';
import { getLastTimeMs, type HistoryRange } from '../history/history-range';

/** Returns a name such as `Timesheet 2027-01-04 2027-01-10`. The browser replaces characters that a file name cannot have. */
export function getExportBaseName(
  title: string,
  range: HistoryRange,
  timeZone: string,
): string {
  const dates = [range.from, getLastTimeMs(range)].map(time =>
    moment.tz(time, timeZone).format('YYYY-MM-DD'),
  );
  return [title, ...new Set(dates)].join(' ');
}
