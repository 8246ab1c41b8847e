import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { defineMomentLocales } from './moment-locales';

defineMomentLocales();

/** An ISO 8601 string or epoch milliseconds. */
export type Time = string | number;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Formats times in `timeZone`, the company's, whatever the device's zone is.
 * Text from a `formatInline` function goes inside a sentence; the function of
 * the same name without `Inline` capitalizes it.
 */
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

  /** Returns the number of calendar days from `nowMs` to `time`. */
  function getDayOffset(time: Time, nowMs: number): number {
    const startOfToday = toMoment(nowMs).startOf('day');
    return Math.round(
      toMoment(time).startOf('day').diff(startOfToday, 'days', true),
    );
  }

  function isSameDay(first: Time, second: Time): boolean {
    return toMoment(first).isSame(second, 'day');
  }

  /** `Today`, `Yesterday`, `Tomorrow`, or null for any other day. */
  function getRelativeDayName(time: Time, nowMs = Date.now()): string | null {
    switch (getDayOffset(time, nowMs)) {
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

  /** `today` or `Tue, 12 Jan` */
  function formatInlineDay(time: Time, nowMs = Date.now()): string {
    const date = toMoment(time);
    const pattern = date.isSame(nowMs, 'year')
      ? patterns.weekdayDate
      : patterns.shortDateWithYear;
    return (
      getRelativeDayName(time, nowMs)?.toLowerCase() ?? date.format(pattern)
    );
  }

  /** `yesterday, 16:34` */
  function formatInlineDayAndTime(time: Time, nowMs = Date.now()): string {
    return t('format.dayAndTime', {
      day: formatInlineDay(time, nowMs),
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

  /** `16:34` today, otherwise `yesterday, 16:34` */
  function formatInlineTimestamp(time: Time, nowMs = Date.now()): string {
    return isSameDay(time, nowMs)
      ? formatTime(time)
      : formatInlineDayAndTime(time, nowMs);
  }

  /** `since 16:34`. Spanish and Russian change the preposition or its article with the day. */
  function formatSince(startTime: Time, nowMs = Date.now()): string {
    const time = formatTime(startTime);
    switch (getDayOffset(startTime, nowMs)) {
      case 0:
        return t('format.since.today', { time });
      case -1:
        return t('format.since.yesterday', { time });
      default:
        return t('format.since.date', {
          date: formatShortDate(startTime, nowMs),
          time,
        });
    }
  }

  /** `just now`, `4 min ago`, `2 h ago` or `3 days ago` */
  function formatInlineAge(time: Time, nowMs: number): string {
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
    isSameDay,
    formatTime,
    formatShortDate,
    formatLongDate,
    getRelativeDayName,
    formatDateAndTime,
    formatSince,
    formatInlineDay,
    formatInlineDayAndTime,
    formatInlineTimestamp,
    formatInlineAge,
    formatDay: (time: Time, nowMs?: number) =>
      capitalizeText(formatInlineDay(time, nowMs)),
    formatDayAndTime: (time: Time, nowMs?: number) =>
      capitalizeText(formatInlineDayAndTime(time, nowMs)),
    formatTimestamp: (time: Time, nowMs?: number) =>
      capitalizeText(formatInlineTimestamp(time, nowMs)),
    formatAge: (time: Time, nowMs: number) =>
      capitalizeText(formatInlineAge(time, nowMs)),
  };
}
