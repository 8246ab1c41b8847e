import {
  getSpeedAxisMaxKmh,
  getSpeedPath,
  getTimeTicks,
} from '../src/history/playback/chart-geometry';

const buildTrack = (start, end) => ({
  startMs: Date.parse(start),
  endMs: Date.parse(end),
});

it("puts ticks on the full hours of the company's time zone", () => {
  const track = buildTrack('2026-01-12T08:10+05:30', '2026-01-12T10:42+05:30');

  const ticks = getTimeTicks(track, 3, 'Asia/Kolkata');

  expect(ticks.map(tick => tick.timeMs)).toEqual([
    Date.parse('2026-01-12T09:00+05:30'),
    Date.parse('2026-01-12T10:00+05:30'),
  ]);
});

it('keeps daily ticks at midnight across a clock change', () => {
  const track = buildTrack('2026-10-23T12:00Z', '2026-10-26T12:00Z');

  const ticks = getTimeTicks(track, 4, 'Europe/Berlin');

  expect(ticks.map(tick => tick.isMidnight)).toEqual([true, true, true]);
});

it('draws each speed of a leg in the middle of its interval', () => {
  const leg = { type: 'leg', startMs: 0, endMs: 400, speedsKmh: [20, 40] };
  const track = { startMs: 0, endMs: 1_000, periods: [leg] };

  expect(getSpeedPath(track, 40)).toBe(
    'M0.000 100.0L10.000 50.0L30.000 0.0L40.000 100.0',
  );
});

it.each([
  ['kilometers', 60],
  ['miles', 64.37],
])(
  'rounds a peak of 50 km/h up to a step of 20 %s per hour',
  (distanceUnit, expectedKmh) => {
    const track = { periods: [{ type: 'leg', speedsKmh: [30, 50] }] };

    expect(getSpeedAxisMaxKmh(track, distanceUnit)).toBeCloseTo(expectedKmh);
  },
);
