import type { Point } from '../geo/points';
import { unwrapLon } from './camera';

const METERS_PER_LAT_DEGREE = 111_320;
const CIRCLE_POINT_COUNT = 64;

/** Returns points on the outline of a circle that is small compared to the earth. */
export function getCirclePoints(center: Point, radiusM: number): Point[] {
  const latRadius = radiusM / METERS_PER_LAT_DEGREE;
  const lonRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
  return Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
    return {
      lat: center.lat + latRadius * Math.sin(angle),
      lon: center.lon + lonRadius * Math.cos(angle),
    };
  });
}

/** Returns GeoJSON positions that take the short way across the antimeridian. */
export function toLinePositions(points: readonly Point[]): [number, number][] {
  let previousLon = points[0]?.lon ?? 0;
  return points.map(({ lat, lon }) => {
    previousLon = unwrapLon(lon, previousLon);
    return [previousLon, lat];
  });
}

/** Returns the closed GeoJSON ring through `points`. */
export function toRingPositions(points: readonly Point[]): [number, number][] {
  return toLinePositions([...points, ...points.slice(0, 1)]);
}
