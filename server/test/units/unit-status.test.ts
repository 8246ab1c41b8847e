import { describe, expect, it } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../../src/clock.ts';
import { getUnitStatus } from '../../src/units/unit-status.ts';

const NOW = new Date('2027-01-12T10:00:00Z');

describe('getUnitStatus', () => {
  it('returns noFix without a fix', () => {
    expect(getUnitStatus(null, NOW)).toBe('noFix');
  });

  it.each([
    ['moving', 0, 5],
    ['stopped', 0, 4.9],
    ['stopped', 0, null],
    ['moving', 10, 50],
    ['offline', 11, 50],
  ])(
    'returns %s for a fix %i minutes old at %s km/h',
    (expectedStatus, ageMinutes, speedKmh) => {
      const recordedAt = addMilliseconds(NOW, -ageMinutes * MINUTE_MS);

      expect(getUnitStatus({ recordedAt, speedKmh }, NOW)).toBe(expectedStatus);
    },
  );
});
