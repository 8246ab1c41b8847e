import moment from 'moment-timezone';
import { HOUR_MS, MINUTE_MS } from '../format/durations';

const ROUNDING_STEP_MS = 5 * MINUTE_MS;
const WORKDAY_START_HOUR = 9;
const WORKDAY_END_HOUR = 17;

interface DuePreset {
  /** Translated by `tasks.duePreset`. */
  name: 'inOneHour' | 'inTwoHours' | 'endOfDay' | 'tomorrowMorning';
  dueAt: string;
}

function createPreset(name: DuePreset['name'], timeMs: number): DuePreset {
  return { name, dueAt: new Date(timeMs).toISOString() };
}

/** Returns the quick choices for a due time, earliest first. */
export function getDuePresets(nowMs: number, timeZone: string): DuePreset[] {
  const roundedNowMs = Math.ceil(nowMs / ROUNDING_STEP_MS) * ROUNDING_STEP_MS;
  const inTwoHoursMs = roundedNowMs + 2 * HOUR_MS;
  const today = moment.tz(nowMs, timeZone).startOf('day');
  const endOfDayMs = today.clone().hour(WORKDAY_END_HOUR).valueOf();
  const tomorrowMorningMs = today
    .clone()
    .add(1, 'day')
    .hour(WORKDAY_START_HOUR)
    .valueOf();
  return [
    createPreset('inOneHour', roundedNowMs + HOUR_MS),
    createPreset('inTwoHours', inTwoHoursMs),
    ...(endOfDayMs > inTwoHoursMs
      ? [createPreset('endOfDay', endOfDayMs)]
      : []),
    createPreset('tomorrowMorning', tomorrowMorningMs),
  ];
}
