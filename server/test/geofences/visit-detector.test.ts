import { describe, expect, it } from 'vitest';
import { offsetCoordinates } from '../../dev/offset-coordinates.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { GeofenceIndex } from '../../src/geofences/geofence-index.ts';
import { VisitDetector } from '../../src/geofences/visits/visit-detector.ts';
import { UNBOUNDED_PERIOD } from '../../src/shifts/sharing-periods.ts';
import {
  buildCircle,
  buildPolygon,
  buildSquare,
} from '../support/geofence-factories.ts';
import { getPointNorth } from '../support/tracking-factories.ts';

/** `points` are one minute apart. Returns `[arrivalMinute, lastSeenMinute, state]` per visit. */
function detectVisits(shapes, points) {
  const index = new GeofenceIndex(
    shapes.map((shape, shapeIndex) => ({
      geofenceId: String(shapeIndex),
      shape,
      validFrom: new Date(0),
      validTo: null,
    })),
  );
  const detector = new VisitDetector(index, [UNBOUNDED_PERIOD]);
  points.forEach((point, minute) =>
    detector.addFix({ accuracyM: 10, timeMs: minute * MINUTE_MS, ...point }),
  );
  return detector
    .finishDetection(new Date())
    .map(visit => [
      visit.arrivedMs / MINUTE_MS,
      visit.lastSeenMs / MINUTE_MS,
      visit.state,
    ]);
}

describe.each([buildCircle(), buildSquare()])(
  'a $type whose edge is 100 m north',
  shape => {
    const detectAlongMeridian = distancesM =>
      detectVisits([shape], distancesM.map(getPointNorth));

    it('has a visit from the first to the last fix inside', () => {
      expect(detectAlongMeridian([900, 50, 0, 50, 900, 900])).toEqual([
        [1, 3, 'left'],
      ]);
    });

    it('has one visit while fixes jitter across the edge', () => {
      expect(
        detectAlongMeridian([95, 110, 125, 130, 90, 120, 135, 115, 98]),
      ).toEqual([[0, 8, 'open']]);
    });

    it('has one visit despite a single distant fix', () => {
      expect(detectAlongMeridian([0, 0, 5_000, 0, 0])).toEqual([
        [0, 4, 'open'],
      ]);
    });

    it('has two visits around an absence of two minutes', () => {
      expect(detectAlongMeridian([0, 0, 150, 150, 0, 0])).toEqual([
        [0, 1, 'left'],
        [4, 5, 'open'],
      ]);
    });

    it('has no visit from a unit that passes through', () => {
      expect(detectAlongMeridian([-700, 0, 700, 1_400])).toEqual([]);
    });

    it('has no visit from a unit that parks just outside', () => {
      expect(detectAlongMeridian([110, 105, 115, 110])).toEqual([]);
    });

    it("widens the exit margin by a fix's accuracy", () => {
      const points = [0, 250, 250, 250].map(northM => ({
        ...getPointNorth(northM),
        accuracyM: 200,
      }));

      expect(detectVisits([shape], points)).toEqual([[0, 3, 'open']]);
    });

    it('ignores approximate fixes', () => {
      const point = { ...getPointNorth(0), accuracyM: 800 };

      expect(detectVisits([shape], [point, point, point])).toEqual([]);
    });
  },
);

describe('VisitDetector', () => {
  it('finds no visit in the concavity of a polygon', () => {
    const concavePolygon = buildPolygon([
      [-300, 300],
      [0, -100],
      [300, 300],
      [0, -300],
    ]);

    expect(
      detectVisits([concavePolygon], [100, 100].map(getPointNorth)),
    ).toEqual([]);
  });

  it('finds a visit to each of two overlapping geofences', () => {
    const points = [300, 0, 0].map(getPointNorth);

    expect(detectVisits([buildCircle(500), buildCircle(100)], points)).toEqual([
      [0, 2, 'open'],
      [1, 2, 'open'],
    ]);
  });

  const center = { lat: -16.8, lon: 179.9999 };
  it.each([buildCircle(100, center), buildSquare(center)])(
    'enters a $type across the antimeridian',
    shape => {
      const point = offsetCoordinates(center, { eastM: 60 });

      expect(detectVisits([shape], [point, point])).toEqual([[0, 1, 'open']]);
    },
  );
});
