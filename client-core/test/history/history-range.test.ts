import {
  canStepForward,
  findRangePreset,
  findRangeProblem,
  getDaysRange,
  getPresetRange,
  stepRange,
} from '../../src/history/history-range';

const TIME_ZONE = 'Europe/Berlin';
/** Already 1 November in Berlin. Clocks there went back on 25 October. */
const NOW_MS = Date.parse('2026-10-31T23:30:00Z');

const getDayRange = (date, timeZone = TIME_ZONE) =>
  getDaysRange(date, date, timeZone);

it("starts today at midnight in the company's time zone", () => {
  expect(getPresetRange('today', NOW_MS, TIME_ZONE)).toEqual({
    from: '2026-10-31T23:00:00.000Z',
    to: '2026-11-01T23:00:00.000Z',
  });
});

it('steps onto all 25 hours of the day of a clock change', () => {
  expect(stepRange(getDayRange('2026-10-26'), -1, TIME_ZONE)).toEqual({
    from: '2026-10-24T22:00:00.000Z',
    to: '2026-10-25T23:00:00.000Z',
  });
});

it('steps by whole days from a day that has no midnight', () => {
  const timeZone = 'America/Santiago';

  expect(stepRange(getDayRange('2026-09-06', timeZone), 1, timeZone)).toEqual(
    getDayRange('2026-09-07', timeZone),
  );
});

it('steps a week back by seven days', () => {
  expect(
    stepRange(getPresetRange('week', NOW_MS, TIME_ZONE), -1, TIME_ZONE),
  ).toEqual(getDaysRange('2026-10-19', '2026-10-25', TIME_ZONE));
});

it('keeps the hours of a partial day when it steps', () => {
  const range = {
    from: '2026-10-28T07:00:00.000Z',
    to: '2026-10-28T11:00:00.000Z',
  };

  expect(stepRange(range, 1, TIME_ZONE)).toEqual({
    from: '2026-10-29T07:00:00.000Z',
    to: '2026-10-29T11:00:00.000Z',
  });
});

it.each([
  ['today', false],
  ['yesterday', true],
])('can step forward from %s: %p', (preset, expected) => {
  expect(
    canStepForward(
      getPresetRange(preset, NOW_MS, TIME_ZONE),
      NOW_MS,
      TIME_ZONE,
    ),
  ).toBe(expected);
});

it('recognizes a chosen day as a preset', () => {
  expect(findRangePreset(getDayRange('2026-10-31'), NOW_MS, TIME_ZONE)).toBe(
    'yesterday',
  );
});

it.each([
  [null, '31 days across a clock change', '2026-10-01', '2026-10-31'],
  ['tooLong', '32 days', '2026-09-30', '2026-10-31'],
  ['reversed', 'an end before the start', '2026-10-20', '2026-10-10'],
  ['future', 'tomorrow', '2026-11-02', '2026-11-02'],
])(
  'returns the problem %p for %s',
  (expectedProblem, _description, firstDate, lastDate) => {
    expect(
      findRangeProblem(
        getDaysRange(firstDate, lastDate, TIME_ZONE),
        NOW_MS,
        TIME_ZONE,
      ),
    ).toBe(expectedProblem);
  },
);
