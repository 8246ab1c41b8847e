import { buildFormatters } from '../support/build-formatters';

describe('formatDistance', () => {
  it.each([
    [0, '0\u00a0m'],
    [999.4, '999\u00a0m'],
    [999.5, '1.0\u00a0km'],
    [12_340, '12.3\u00a0km'],
    [999_960, '1,000\u00a0km'],
    [1_234_400, '1,234\u00a0km'],
  ])('writes %d m as "%s" in the metric system', (distanceM, expected) => {
    expect(buildFormatters().formatDistance(distanceM)).toBe(expected);
  });

  it.each([
    [100, '328\u00a0ft'],
    [305, '0.2\u00a0mi'],
    [16_093, '10.0\u00a0mi'],
  ])('writes %d m as "%s" when miles are chosen', (distanceM, expected) => {
    const { formatDistance } = buildFormatters({ distanceUnit: 'miles' });

    expect(formatDistance(distanceM)).toBe(expected);
  });

  it.each([
    ['es', '12,3\u00a0km'],
    ['ru', '12,3\u00a0км'],
  ])('uses a decimal comma in %s', (language, expected) => {
    expect(buildFormatters({ language }).formatDistance(12_340)).toBe(expected);
  });
});

describe('formatSpeed', () => {
  it.each([
    ['en', 'kilometers', '100\u00a0km/h'],
    ['en', 'miles', '62\u00a0mph'],
    ['ru', 'kilometers', '100\u00a0км/ч'],
  ])(
    'writes 100 km/h in %s with %s as "%s"',
    (language, distanceUnit, expected) => {
      const { formatSpeed } = buildFormatters({ language, distanceUnit });

      expect(formatSpeed(100)).toBe(expected);
    },
  );
});

describe('formatDuration', () => {
  it.each([
    [-90, '0\u00a0min'],
    [0, '0\u00a0min'],
    [45, '45\u00a0s'],
    [59.6, '1\u00a0min'],
    [3_590, '1\u00a0h'],
    [5_400, '1\u00a0h 30\u00a0min'],
    [90_000, '25\u00a0h'],
  ])('writes %d s as "%s"', (durationS, expected) => {
    expect(buildFormatters().formatDuration(durationS)).toBe(expected);
  });

  it('uses Russian unit names', () => {
    const { formatDuration } = buildFormatters({ language: 'ru' });

    expect(formatDuration(5_400)).toBe('1\u00a0ч 30\u00a0мин');
  });
});
