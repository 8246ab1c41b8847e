import moment from 'moment-timezone';
import { useFormatters } from '../format/formatters';
import { useSession } from '../session/session-context';

/** Returns `16:34` for today, otherwise `Yesterday` or `12 Jan`. */
export function useMessageTime(time: string | null): string | null {
  const { company } = useSession();
  const { formatTime, getRelativeDayName, formatShortDate } = useFormatters();
  if (time === null) {
    return null;
  }
  return moment.tz(time, company.timeZone).isSame(Date.now(), 'day')
    ? formatTime(time)
    : (getRelativeDayName(time) ?? formatShortDate(time));
}
