import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/format/durations';
import { buildFormatters } from '../support/build-formatters';

const NOW_MS = Date.parse('2027-01-15T12:00:00+01:00');
const TODAY = '2027-01-15T08:05:00+01:00';
const YESTERDAY = '2027-01-14T16:34:00+01:00';
const TOMORROW = '2027-01-16T09:00:00+01:00';
const TUESDAY = '2027-01-12T16:34:00+01:00';
const LAST_YEAR = '2026-05-03T16:34:00+02:00';

it("writes a time in the company's zone", () => {
  expect(buildFormatters().formatTime('2027-01-14T23:30:00Z')).toBe('00:30');
});

it("starts a day at midnight in the company's zone", () => {
  expect(buildFormatters().formatDay('2027-01-14T23:30:00Z', NOW_MS)).toBe(
    'Today',
  );
});

it("leaves Moment's global locale English", () => {
  buildFormatters({ language: 'ru' }).formatLongDate(TODAY);

  expect(moment.locale()).toBe('en');
});

it.each([
  ['en', 'Tuesday, 12 January'],
  ['es', 'Martes, 12 de enero'],
  ['ru', 'Вторник, 12 января'],
])('writes a long date in %s as "%s"', (language, expected) => {
  expect(buildFormatters({ language }).formatLongDate(TUESDAY)).toBe(expected);
});

it.each([
  ['en', '08:05', TODAY],
  ['en', 'Yesterday, 16:34', YESTERDAY],
  ['en', 'Tue, 12 Jan, 16:34', TUESDAY],
  ['en', '3 May 2026, 16:34', LAST_YEAR],
  ['es', 'Mañana, 09:00', TOMORROW],
  ['es', 'Mar, 12 ene, 16:34', TUESDAY],
  ['ru', 'Вт, 12 янв, 16:34', TUESDAY],
  ['ru', '3 мая 2026, 16:34', LAST_YEAR],
])('writes a timestamp in %s as "%s"', (language, expected, time) => {
  const { formatTimestamp } = buildFormatters({ language });

  expect(formatTimestamp(time, NOW_MS)).toBe(expected);
});

it.each([
  ['en', '08:05', TODAY],
  ['en', 'tomorrow, 09:00', TOMORROW],
  ['en', 'Tue, 12 Jan, 16:34', TUESDAY],
  ['es', 'mar, 12 ene, 16:34', TUESDAY],
  ['ru', 'вчера, 16:34', YESTERDAY],
  ['ru', 'вт, 12 янв, 16:34', TUESDAY],
])(
  'writes a timestamp inside a sentence in %s as "%s"',
  (language, expected, time) => {
    const { formatInlineTimestamp } = buildFormatters({ language });

    expect(formatInlineTimestamp(time, NOW_MS)).toBe(expected);
  },
);

it.each([
  ['en', 'since 08:05', TODAY],
  ['en', 'since yesterday, 16:34', YESTERDAY],
  ['es', 'desde las 08:05', TODAY],
  ['es', 'desde ayer a las 16:34', YESTERDAY],
  ['es', 'desde el 12 ene a las 16:34', TUESDAY],
  ['ru', 'со вчерашнего дня, 16:34', YESTERDAY],
  ['ru', 'с 12 янв, 16:34', TUESDAY],
])('writes a start time in %s as "%s"', (language, expected, time) => {
  const { formatSince } = buildFormatters({ language });

  expect(formatSince(time, NOW_MS)).toBe(expected);
});

it.each([
  ['en', 'Just now', MINUTE_MS - 1],
  ['en', '59 min ago', HOUR_MS - 1],
  ['en', '23 h ago', DAY_MS - 1],
  ['en', '1 day ago', DAY_MS],
  ['es', 'Hace 4 min', 4 * MINUTE_MS],
  ['ru', '4 мин назад', 4 * MINUTE_MS],
  ['ru', '3 дня назад', 3 * DAY_MS],
  ['ru', '11 дней назад', 11 * DAY_MS],
  ['ru', '21 день назад', 21 * DAY_MS],
])('writes an age in %s as "%s"', (language, expected, ageMs) => {
  const { formatAge } = buildFormatters({ language });

  expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});

it.each([
  ['en', 'just now', 0],
  ['es', 'hace 4 min', 4 * MINUTE_MS],
])(
  'writes an age inside a sentence in %s as "%s"',
  (language, expected, ageMs) => {
    const { formatInlineAge } = buildFormatters({ language });

    expect(formatInlineAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
  },
);

it('treats a time slightly in the future as just now', () => {
  expect(buildFormatters().formatAge(NOW_MS + MINUTE_MS, NOW_MS)).toBe(
    'Just now',
  );
});

describe('across a clock change', () => {
  const { formatDay } = buildFormatters();

  it('keeps the first minute of a 25-hour day in today until its last', () => {
    const nowMs = Date.parse('2026-10-25T23:59:00+01:00');

    expect(formatDay('2026-10-25T00:00:00+02:00', nowMs)).toBe('Today');
  });

  it('calls a 25-hour day yesterday on the next day', () => {
    const nowMs = Date.parse('2026-10-26T23:59:00+01:00');

    expect(formatDay('2026-10-25T00:00:00+02:00', nowMs)).toBe('Yesterday');
  });

  it('calls a 23-hour day yesterday on the next day', () => {
    const nowMs = Date.parse('2027-03-29T00:00:00+02:00');

    expect(formatDay('2027-03-28T00:00:00+01:00', nowMs)).toBe('Yesterday');
  });
});
