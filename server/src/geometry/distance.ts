import { HOUR_MS } from '../clock.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import { toRadians } from './angles.ts';

const EARTH_RADIUS_M = 6_371_008.8;

/** The length of one degree of latitude, or of longitude at the equator. */
export const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** Returns the haversine distance, which takes the short way across the antimeridian. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Equals `getDistanceM(from, to) <= limitM`, but needs no trigonometry for points well inside the limit. */
export function isWithinDistance(
  from: Coordinates,
  to: Coordinates,
  limitM: number,
): boolean {
  // A path along a meridian and then a parallel is never shorter than the direct one.
  const upperBoundM =
    (Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon)) *
    METERS_PER_DEGREE;
  return upperBoundM < limitM || getDistanceM(from, to) <= limitM;
}

export function getSpeedKmh(distanceM: number, durationMs: number): number {
  return distanceM / 1_000 / (durationMs / HOUR_MS);
}

/** Returns the offsets in degrees that cover every point within `marginM` of a point at `lat`. */
export function getDegreeMargins(lat: number, marginM: number) {
  const latMargin = marginM / METERS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + latMargin);
  const lonMargin = Math.min(180, latMargin / Math.cos(toRadians(polewardLat)));
  return { latMargin, lonMargin };
}
