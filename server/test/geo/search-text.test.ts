import { describe, expect, it } from 'vitest';
import { getEditDistance } from '../../src/geo/search-text.ts';

describe('getEditDistance with a maxDistance of 2', () => {
  it.each([
    ['market', 0],
    ['markt', 1],
    ['markets', 1],
    ['marlet', 1],
    ['makret', 1],
    ['amrkt', 2],
    ['amrky', Infinity],
    ['', Infinity],
  ])('returns for "%s" and "market" %d', (source, expectedDistance) => {
    expect(getEditDistance(source, 'market', 2)).toBe(expectedDistance);
  });
});
