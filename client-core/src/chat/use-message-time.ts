import { useFormatters } from '../format/formatters';

/** Returns `16:34` for today, otherwise `Yesterday` or `12 Jan`. */
export function useMessageTime(time: string | null): string | null {
  const { formatTime, getRelativeDayName, formatShortDate, isSameDay } =
    useFormatters();
  if (time === null) {
    return null;
  }
  return isSameDay(time, Date.now())
    ? formatTime(time)
    : (getRelativeDayName(time) ?? formatShortDate(time));
}
