import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

/** An ISO 8601 string or epoch milliseconds. */
export type Time = string | number;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats times in `timeZone`, the company's, whatever the device's zone is. */
export function createTimeFormatters(
  t: TFunction,
  language: string,
  timeZone: string,
) {
  const patterns = t('format.pattern', { returnObjects: true });
  const toMoment = (time: Time) => moment.tz(time, timeZone).locale(language);

  /** `09:54` */
  function formatTime(time: Time): string {
    return toMoment(time).format(patterns.time);
  }

  /** `12 Jan`, with the year when it is not the current one. */
  function formatShortDate(time: Time, nowMs = Date.now()): string {
    const date = toMoment(time);
    return date.format(
      date.isSame(nowMs, 'year')
        ? patterns.shortDate
        : patterns.shortDateWithYear,
    );
  }

  /** `Tuesday, 12 January` */
  function formatLongDate(time: Time): string {
    return capitalizeText(toMoment(time).format(patterns.longDate));
  }

  /** `Today`, `Yesterday`, `Tomorrow`, or null for any other day. */
  function getRelativeDayName(time: Time, nowMs = Date.now()): string | null {
    const dayOffset = toMoment(time)
      .startOf('day')
      .diff(toMoment(nowMs).startOf('day'), 'days', true);
    switch (Math.round(dayOffset)) {
      case -1:
        return t('format.yesterday');
      case 0:
        return t('format.today');
      case 1:
        return t('format.tomorrow');
      default:
        return null;
    }
  }

  /** `Today` or `Tue, 12 Jan` */
  function formatDay(time: Time, nowMs = Date.now()): string {
    const date = toMoment(time);
    const pattern = date.isSame(nowMs, 'year')
      ? patterns.weekdayDate
      : patterns.shortDateWithYear;
    return (
      getRelativeDayName(time, nowMs) ?? capitalizeText(date.format(pattern))
    );
  }

  /** `Yesterday, 16:34` */
  function formatDayAndTime(time: Time, nowMs = Date.now()): string {
    return t('format.dayAndTime', {
      day: formatDay(time, nowMs),
      time: formatTime(time),
    });
  }

  /** `12 Jan, 16:34` */
  function formatDateAndTime(time: Time, nowMs = Date.now()): string {
    return t('format.dayAndTime', {
      day: formatShortDate(time, nowMs),
      time: formatTime(time),
    });
  }

  /** `16:34` today, otherwise `Yesterday, 16:34` */
  function formatTimestamp(time: Time, nowMs = Date.now()): string {
    return toMoment(time).isSame(nowMs, 'day')
      ? formatTime(time)
      : formatDayAndTime(time, nowMs);
  }

  /** `Just now`, `4 min ago`, `2 h ago` or `3 days ago` */
  function formatAge(time: Time, nowMs: number): string {
    const ageMs = nowMs - new Date(time).getTime();
    if (ageMs < MINUTE_MS) {
      return t('format.justNow');
    }
    return t('format.age', { duration: formatLargestUnit(ageMs) });
  }

  function formatLargestUnit(durationMs: number): string {
    if (durationMs < HOUR_MS) {
      return `${Math.floor(durationMs / MINUTE_MS)} ${t('format.unit.minute')}`;
    }
    if (durationMs < DAY_MS) {
      return `${Math.floor(durationMs / HOUR_MS)} ${t('format.unit.hour')}`;
    }
    return t('format.days', { count: Math.floor(durationMs / DAY_MS) });
  }

  return {
    formatTime,
    formatShortDate,
    formatLongDate,
    getRelativeDayName,
    formatDay,
    formatDayAndTime,
    formatDateAndTime,
    formatTimestamp,
    formatAge,
  };
}
