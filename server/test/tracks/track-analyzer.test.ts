import { describe, expect, it } from 'vitest';
import { UNBOUNDED_PERIOD } from '../../src/shifts/sharing-periods.ts';
import { TrackAnalyzer } from '../../src/tracks/analysis/track-analyzer.ts';
import { getPointNorth } from '../support/tracking-factories.ts';

const buildFix = (timeS, northM, overrides = {}) => ({
  timeMs: timeS * 1_000,
  ...getPointNorth(northM),
  accuracyM: 10,
  speedKmh: null,
  ...overrides,
});

/** One fix per minute, at each distance north of the origin. */
const buildMinuteFixes = distancesM =>
  distancesM.map((northM, index) => buildFix(index * 60, northM));

const repeatValue = (value, count) => Array(count).fill(value);

function analyzeFixes(fixes, periods = [UNBOUNDED_PERIOD]) {
  const stops = [];
  const segmentTypes = [];
  const analyzer = new TrackAnalyzer(periods, {
    addStop: stop => stops.push(stop),
    addSegment: segment => segmentTypes.push(segment.type),
  });
  fixes.forEach(fix => analyzer.addFix(fix));
  return { ...analyzer.finishAnalysis().summary, stops, segmentTypes };
}

describe('drawn fixes', () => {
  it('omits a fix with accuracy over 500 m', () => {
    const fixes = [
      buildFix(0, 0),
      buildFix(60, 3_000, { accuracyM: 501 }),
      buildFix(120, 1_000, { accuracyM: 500 }),
    ];

    expect(analyzeFixes(fixes).distanceM).toBe(1_000);
  });

  it('joins the neighbours of a single outlier', () => {
    const result = analyzeFixes(buildMinuteFixes([0, 50_000, 1_000]));

    expect(result).toMatchObject({ distanceM: 1_000, movingTimeS: 120 });
  });

  it('keeps a valid fix between two outliers', () => {
    const fixes = buildMinuteFixes([0, 50_000, 1_000, 50_000, 0]);

    expect(analyzeFixes(fixes).distanceM).toBe(2_000);
  });
});

describe('stops', () => {
  it.each([
    [1, 300, 99],
    [0, 299, 99],
    [0, 300, 101],
  ])('finds %i in %i s within %i m', (expectedCount, durationS, distanceM) => {
    const fixes = [buildFix(0, 0), buildFix(durationS, distanceM)];

    expect(analyzeFixes(fixes).stopCount).toBe(expectedCount);
  });

  it('measures from the first fix, so a slow walk is not a stop', () => {
    const fixes = buildMinuteFixes([0, 30, 60, 90, 120, 150, 180, 210]);

    expect(analyzeFixes(fixes).stopCount).toBe(0);
  });

  it('retries from the second fix of a short sequence', () => {
    const fixes = buildMinuteFixes([0, 90, 150, 150, 150, 150, 150]);

    expect(analyzeFixes(fixes).stops).toMatchObject([
      { startMs: 60_000, endMs: 360_000 },
    ]);
  });

  it('places a stop at the median of its fixes', () => {
    const { stops } = analyzeFixes(
      buildMinuteFixes([0, 90, 10, 12, 11, 95, 5]),
    );

    expect(stops).toMatchObject([getPointNorth(11)]);
  });

  it('merges two stops that one stray fix separates', () => {
    const fixes = buildMinuteFixes([
      ...repeatValue(0, 6),
      300,
      ...repeatValue(20, 6),
    ]);

    expect(analyzeFixes(fixes)).toMatchObject({
      distanceM: 0,
      stops: [{ startMs: 0, endMs: 720_000 }],
    });
  });

  it('does not merge stops that two fixes separate', () => {
    const fixes = buildMinuteFixes([
      ...repeatValue(0, 6),
      300,
      300,
      ...repeatValue(0, 6),
    ]);

    expect(analyzeFixes(fixes)).toMatchObject({ stopCount: 2, distanceM: 600 });
  });

  it('does not merge stops over 100 m apart', () => {
    const fixes = buildMinuteFixes([
      ...repeatValue(0, 6),
      ...repeatValue(110, 6),
    ]);

    expect(analyzeFixes(fixes)).toMatchObject({ stopCount: 2, distanceM: 110 });
  });

  it('merges a day of stray fixes into one stop', () => {
    const distancesM = repeatValue([...repeatValue(0, 9), 300], 144).flat();

    const result = analyzeFixes(buildMinuteFixes(distancesM.slice(0, -1)));

    expect(result).toMatchObject({ stopCount: 1, distanceM: 0 });
  });
});

describe('distance and moving time', () => {
  it('are zero without fixes', () => {
    expect(analyzeFixes([])).toMatchObject({
      distanceM: 0,
      movingTimeS: 0,
      stopCount: 0,
    });
  });

  it('give 1 stop and 1.0 km for 60 noisy fixes at one spot and a 1 km drive', () => {
    const stationaryFixes = Array.from({ length: 60 }, (_, index) =>
      buildFix(index * 6, index % 2 ? 5 : -5),
    );
    const movingFixes = [1, 2, 3, 4, 5].map(step =>
      buildFix(354 + step * 20, step * 200),
    );

    const result = analyzeFixes([...stationaryFixes, ...movingFixes]);

    expect(result).toMatchObject({
      stopCount: 1,
      distanceM: 1_000,
      movingTimeS: 100,
    });
  });

  it('are zero for a phone that is parked for 8 hours', () => {
    const fixes = buildMinuteFixes(repeatValue([-15, 15], 240).flat());

    expect(analyzeFixes(fixes)).toMatchObject({ distanceM: 0, movingTimeS: 0 });
  });

  it('skip a segment over 250 km/h', () => {
    const fixes = buildMinuteFixes([0, 500, 50_000, 50_500]);

    expect(analyzeFixes(fixes)).toMatchObject({
      distanceM: 1_000,
      movingTimeS: 120,
    });
  });

  it('count the distance of a gap but not its time', () => {
    const fixes = [
      buildFix(0, 0),
      buildFix(600, 2_000),
      buildFix(1_201, 5_000),
    ];

    expect(analyzeFixes(fixes)).toMatchObject({
      distanceM: 5_000,
      movingTimeS: 600,
      segmentTypes: ['movement', 'gap'],
    });
  });

  it('count a drive that no stop follows', () => {
    const fixes = buildMinuteFixes([...repeatValue(0, 6), 500]);

    expect(analyzeFixes(fixes)).toMatchObject({
      distanceM: 500,
      movingTimeS: 60,
    });
  });
});

describe('sharing periods', () => {
  const buildPeriods = secondShiftId => [
    { shiftId: 'first', startMs: 0, endMs: 180_000 },
    { shiftId: secondShiftId, startMs: 300_000, endMs: 480_000 },
  ];

  it.each([
    ['paused', 'first'],
    ['offShift', 'second'],
  ])(
    'count nothing across a break of type %s',
    (expectedType, secondShiftId) => {
      const fixes = [buildFix(180, 0), buildFix(300, 1_000)];

      expect(analyzeFixes(fixes, buildPeriods(secondShiftId))).toMatchObject({
        distanceM: 0,
        movingTimeS: 0,
        segmentTypes: [expectedType],
      });
    },
  );

  it('keep a stop from spanning a pause', () => {
    const fixes = buildMinuteFixes(repeatValue(0, 9));

    expect(analyzeFixes(fixes, buildPeriods('first')).stopCount).toBe(0);
  });

  it('exclude a stored fix that a later upload put inside a pause', () => {
    const fixes = [buildFix(180, 0), buildFix(240, 1_000)];

    expect(analyzeFixes(fixes, buildPeriods('first')).segmentTypes).toEqual([]);
  });
});

describe('the antimeridian', () => {
  it('is crossed the short way', () => {
    const fixes = [
      buildFix(0, 0, { lat: 0, lon: 179.995 }),
      buildFix(60, 0, { lat: 0, lon: -179.995 }),
    ];

    expect(analyzeFixes(fixes).distanceM).toBe(1_112);
  });

  it('does not move a stop that lies on both sides', () => {
    const fixes = [
      buildFix(0, 0, { lon: 179.9999 }),
      buildFix(300, 0, { lon: -179.9997 }),
    ];

    expect(analyzeFixes(fixes).stops[0].lon).toBeCloseTo(-179.9999, 6);
  });
});
