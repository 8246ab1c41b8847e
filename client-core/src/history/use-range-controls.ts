import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../format/durations';
import { useFormatters } from '../format/formatters';
import { useServerTimeMs } from '../hooks/use-server-time';
import { useSession } from '../session/session-context';
import {
  canStepForward,
  countRangeDays,
  findRangePreset,
  findRangeProblem,
  getLastTimeMs,
  getPresetRange,
  isWholeDaysRange,
  MAX_RANGE_DAY_COUNT,
  stepRange,
  type HistoryRange,
  type RangePreset,
} from './history-range';

/** Describes `selectedRange`, or `defaultPreset` without one, in the company's time zone. */
export function useRangeControls(
  selectedRange: HistoryRange | null | undefined,
  defaultPreset: RangePreset = 'today',
) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { timeZone } = useSession().company;
  const nowMs = useServerTimeMs(MINUTE_MS);
  const range = selectedRange ?? getPresetRange(defaultPreset, nowMs, timeZone);
  const isSingleDay = countRangeDays(range, timeZone) === 1;

  function formatDate(time: string | number): string {
    return formatters.formatShortDate(time, nowMs);
  }

  function formatLabel(): string {
    if (!isWholeDaysRange(range, timeZone)) {
      return t('history.period', {
        start: formatters.formatDateAndTime(range.from, nowMs),
        end: isSingleDay
          ? formatters.formatTime(range.to)
          : formatters.formatDateAndTime(range.to, nowMs),
      });
    }
    if (!isSingleDay) {
      return t('history.period', {
        // The start shows its year only when the end has another one.
        start: formatters.formatShortDate(range.from, getLastTimeMs(range)),
        end: formatDate(getLastTimeMs(range)),
      });
    }
    const dayName = formatters.getRelativeDayName(range.from, nowMs);
    return dayName
      ? t('history.namedDay', { dayName, date: formatDate(range.from) })
      : formatters.formatDay(range.from, nowMs);
  }

  function getProblemMessage(candidate: HistoryRange): string | null {
    const problem = findRangeProblem(candidate, nowMs, timeZone);
    return (
      problem &&
      t(`history.rangeProblem.${problem}`, { limit: MAX_RANGE_DAY_COUNT })
    );
  }

  return {
    range,
    label: formatLabel(),
    preset: findRangePreset(range, nowMs, timeZone),
    previousRange: stepRange(range, -1, timeZone),
    /** Null when the next range would start in the future. */
    nextRange: canStepForward(range, nowMs, timeZone)
      ? stepRange(range, 1, timeZone)
      : null,
    getPresetRange: (preset: RangePreset) =>
      getPresetRange(preset, nowMs, timeZone),
    getProblemMessage,
  };
}

export type RangeControls = ReturnType<typeof useRangeControls>;
