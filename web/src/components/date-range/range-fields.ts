import {
  getLastTimeMs,
  type HistoryRange,
} from '@crewlight/client-core/history/history-range';
import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';
const START_OF_DAY = '00:00';
/** A time input cannot show 24:00, so this value stands for it. */
const END_OF_DAY = '23:59';

/** A range as the calendar and time inputs hold it, in the company's time zone. */
interface RangeFields {
  firstDate: string;
  /** Null until the second day is picked. */
  lastDate: string | null;
  startTime: string;
  endTime: string;
}

export function toDateField(time: string | number, timeZone: string): string {
  return moment.tz(time, timeZone).format(DATE_FORMAT);
}

export function toRangeFields(
  range: HistoryRange,
  timeZone: string,
): RangeFields {
  const endTime = moment.tz(range.to, timeZone).format(TIME_FORMAT);
  return {
    firstDate: toDateField(range.from, timeZone),
    lastDate: toDateField(getLastTimeMs(range), timeZone),
    startTime: moment.tz(range.from, timeZone).format(TIME_FORMAT),
    endTime: endTime === START_OF_DAY ? END_OF_DAY : endTime,
  };
}

/** An empty time means the start or the end of its day. */
export function fromRangeFields(
  { firstDate, lastDate, startTime, endTime }: RangeFields,
  timeZone: string,
): HistoryRange {
  const start = moment.tz(
    `${firstDate} ${startTime || START_OF_DAY}`,
    timeZone,
  );
  const end = moment.tz(
    `${lastDate ?? firstDate} ${endTime || END_OF_DAY}`,
    timeZone,
  );
  if (end.format(TIME_FORMAT) === END_OF_DAY) {
    end.add(1, 'minute');
  }
  return { from: start.toISOString(), to: end.toISOString() };
}
