import { isDeepStrictEqual } from 'node:util';
import { kinks } from '@turf/kinks';
import { normalizeLongitude, toRadians } from '../geometry/angles.ts';
import { getDistanceM, METERS_PER_DEGREE } from '../geometry/distance.ts';
import { ApiError } from '../http/api-error.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import type { GeofenceShape } from './geofence-schemas.ts';
import { toPolygon } from './region.ts';

const MIN_POLYGON_AREA_M2 = 100;
/** The diameter of the largest circle. */
const MAX_POLYGON_DIAMETER_M = 20_000;

function createShapeError(code: string, message: string): ApiError {
  return new ApiError(400, code, message, { field: 'shape' });
}

/** The trapezoid formula, on a plane through the polygon. */
function getAreaM2(points: Coordinates[]): number {
  const signedArea = points.reduce((sum, point, index) => {
    const previous = points.at(index - 1) ?? point;
    const width = normalizeLongitude(point.lon - previous.lon);
    return sum + (width * (point.lat + previous.lat)) / 2;
  }, 0);
  const lonScale = Math.cos(toRadians(points[0]?.lat ?? 0));
  return Math.abs(signedArea) * lonScale * METERS_PER_DEGREE ** 2;
}

function getDiameterM(points: Coordinates[]): number {
  return Math.max(
    ...points.flatMap(from => points.map(to => getDistanceM(from, to))),
  );
}

/** Removes a polygon's repeated vertices. Throws a 400 for a polygon that cannot be a geofence. */
export function normalizeShape(shape: GeofenceShape): GeofenceShape {
  if (shape.type === 'circle') {
    return shape;
  }
  const points = shape.points.filter(
    (point, index) =>
      !isDeepStrictEqual(
        point,
        shape.points[(index + 1) % shape.points.length],
      ),
  );
  if (getDiameterM(points) > MAX_POLYGON_DIAMETER_M) {
    throw createShapeError(
      'polygonTooLarge',
      `shape.points must be within ${MAX_POLYGON_DIAMETER_M} m of each other`,
    );
  }
  if (kinks(toPolygon(points)).features.length > 0) {
    throw createShapeError(
      'polygonSelfIntersects',
      'shape.points must form edges that do not intersect',
    );
  }
  if (getAreaM2(points) < MIN_POLYGON_AREA_M2) {
    throw createShapeError(
      'polygonTooSmall',
      `shape.points must enclose at least ${MIN_POLYGON_AREA_M2} m²`,
    );
  }
  return { type: 'polygon', points };
}
