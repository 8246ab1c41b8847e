import polylineCodec from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM, isWithinDistance } from '../../src/geometry/distance.ts';
import { getMedian } from '../../src/geometry/median.ts';
import { SimplifiedLine } from '../../src/geometry/simplified-line.ts';

describe('getDistanceM', () => {
  it('measures Paris to London as 344 km', () => {
    const distanceM = getDistanceM(
      { lat: 48.8566, lon: 2.3522 },
      { lat: 51.5074, lon: -0.1278 },
    );

    expect(Math.round(distanceM / 1_000)).toBe(344);
  });

  it('measures antipodes as half the circumference', () => {
    const distanceM = getDistanceM({ lat: 8, lon: 0 }, { lat: -8, lon: 180 });

    expect(Math.round(distanceM / 1_000)).toBe(20_015);
  });
});

describe('isWithinDistance', () => {
  it('agrees with getDistanceM', () => {
    const points = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(
        points,
        points,
        fc.constantFrom(-1, 1),
        (from, to, marginM) => {
          const limitM = getDistanceM(from, to) + marginM;

          expect(isWithinDistance(from, to, limitM)).toBe(marginM > 0);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('getMedian', () => {
  it('equals the middle of the sorted values', () => {
    const valueArrays = fc.array(fc.integer({ min: 0, max: 20 }), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });

    fc.assert(
      fc.property(valueArrays, values => {
        const sortedValues = values.toSorted((first, second) => first - second);
        const middleIndex = (values.length - 1) / 2;
        expect(getMedian(values)).toBe(
          (sortedValues[Math.floor(middleIndex)] +
            sortedValues[Math.ceil(middleIndex)]) /
            2,
        );
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe('SimplifiedLine', () => {
  function simplifyPoints(points) {
    const [start, ...remainingPoints] = points.map(([lat, lon]) => ({
      lat,
      lon,
    }));
    const line = new SimplifiedLine(start, 3);
    remainingPoints.forEach(point => line.addPoint(point));
    return polylineCodec.decode(line.encodePolyline());
  }

  it('keeps a corner and drops a point within the tolerance', () => {
    const points = [
      [50, 6],
      [50.005, 6.00002],
      [50.01, 6],
      [50.01, 6.01],
    ];

    expect(simplifyPoints(points)).toEqual([points[0], points[2], points[3]]);
  });

  it('keeps every corner once in a line of several chunks', () => {
    const points = Array.from({ length: 1_200 }, (_, index) => [
      index / 100,
      index % 2,
    ]);

    expect(simplifyPoints(points)).toEqual(points);
  });

  it('continues past 180° across the antimeridian', () => {
    const points = simplifyPoints([
      [-17, 179.99],
      [-17, -179.99],
    ]);

    expect(points.at(-1)).toEqual([-17, 180.01]);
  });
});
