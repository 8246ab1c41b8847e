import moment from 'moment-timezone';
import type { Time } from '../format/time-formatters';

export const MAX_RANGE_DAY_COUNT = 31;
export const RANGE_PRESETS = ['today', 'yesterday', 'week', 'month'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];
type RangeProblem = 'reversed' | 'tooLong' | 'future';

/** ISO 8601 times. `from` is inclusive and `to` is exclusive. */
export interface HistoryRange {
  from: string;
  to: string;
}

/** Returns the whole days in `timeZone` from the day of `firstTime` to the day of `lastTime`. */
export function getDaysRange(
  firstTime: Time,
  lastTime: Time,
  timeZone: string,
): HistoryRange {
  return {
    from: moment.tz(firstTime, timeZone).startOf('day').toISOString(),
    to: moment.tz(lastTime, timeZone).endOf('day').add(1, 'ms').toISOString(),
  };
}

const PRESET_DAY_OFFSETS: Record<RangePreset, [first: number, last: number]> = {
  today: [0, 0],
  yesterday: [-1, -1],
  week: [-6, 0],
  month: [1 - MAX_RANGE_DAY_COUNT, 0],
};

function addDays(time: Time, dayCount: number, timeZone: string): string {
  return moment.tz(time, timeZone).add(dayCount, 'days').toISOString();
}

export function getPresetRange(
  preset: RangePreset,
  nowMs: number,
  timeZone: string,
): HistoryRange {
  const [firstOffset, lastOffset] = PRESET_DAY_OFFSETS[preset];
  return getDaysRange(
    addDays(nowMs, firstOffset, timeZone),
    addDays(nowMs, lastOffset, timeZone),
    timeZone,
  );
}

function areRangesEqual(first: HistoryRange, second: HistoryRange): boolean {
  return (
    Date.parse(first.from) === Date.parse(second.from) &&
    Date.parse(first.to) === Date.parse(second.to)
  );
}

export function findRangePreset(
  range: HistoryRange,
  nowMs: number,
  timeZone: string,
): RangePreset | null {
  return (
    RANGE_PRESETS.find(preset =>
      areRangesEqual(range, getPresetRange(preset, nowMs, timeZone)),
    ) ?? null
  );
}

/** Returns the last millisecond inside `range`. */
export function getLastTimeMs(range: HistoryRange): number {
  return Date.parse(range.to) - 1;
}

export function isWholeDaysRange(
  range: HistoryRange,
  timeZone: string,
): boolean {
  return areRangesEqual(
    range,
    getDaysRange(range.from, getLastTimeMs(range), timeZone),
  );
}

/** Returns the number of calendar days that `range` touches. */
export function countRangeDays(range: HistoryRange, timeZone: string): number {
  const { from, to } = getDaysRange(range.from, getLastTimeMs(range), timeZone);
  return Math.round(moment(to).diff(from, 'days', true));
}

/** Moves `range` by its own number of calendar days. */
export function stepRange(
  range: HistoryRange,
  direction: -1 | 1,
  timeZone: string,
): HistoryRange {
  const dayOffset = direction * countRangeDays(range, timeZone);
  const from = addDays(range.from, dayOffset, timeZone);
  // Where a clock change skips midnight, a day does not start at 00:00.
  return isWholeDaysRange(range, timeZone)
    ? getDaysRange(
        from,
        addDays(getLastTimeMs(range), dayOffset, timeZone),
        timeZone,
      )
    : { from, to: addDays(range.to, dayOffset, timeZone) };
}

export function canStepForward(
  range: HistoryRange,
  nowMs: number,
  timeZone: string,
): boolean {
  return Date.parse(stepRange(range, 1, timeZone).from) <= nowMs;
}

/** The text of a problem is `history.rangeProblem.<problem>`. */
export function findRangeProblem(
  range: HistoryRange,
  nowMs: number,
  timeZone: string,
): RangeProblem | null {
  if (Date.parse(range.to) <= Date.parse(range.from)) {
    return 'reversed';
  }
  if (Date.parse(range.from) > nowMs) {
    return 'future';
  }
  const latestEnd = addDays(range.from, MAX_RANGE_DAY_COUNT, timeZone);
  return Date.parse(range.to) > Date.parse(latestEnd) ? 'tooLong' : null;
}
