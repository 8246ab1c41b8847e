import { toRadians, unwrapLongitude } from '../../geometry/angles.ts';
import { METERS_PER_DEGREE } from '../../geometry/distance.ts';
import type { Coordinates } from '../../http/common-schemas.ts';
import type { SearchCircle } from './presence-schemas.ts';

interface CircleCrossing {
  /** Positions along the segment, from 0 at its start to 1 at its end. */
  entryFraction: number;
  exitFraction: number;
  minDistanceM: number;
}

/** A planar approximation, for offsets of up to some tens of kilometres. */
function getOffset(origin: Coordinates, { lat, lon }: Coordinates) {
  return {
    eastM:
      (unwrapLongitude(lon, origin.lon) - origin.lon) *
      METERS_PER_DEGREE *
      Math.cos(toRadians(origin.lat)),
    northM: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** Returns the part of the segment `from`–`to` that is inside `circle`, or null when it has none. */
export function findCircleCrossing(
  circle: SearchCircle,
  from: Coordinates,
  to: Coordinates,
): CircleCrossing | null {
  const end = getOffset(from, to);
  const center = getOffset(from, circle);
  const lengthM = Math.hypot(end.eastM, end.northM);
  if (lengthM === 0) {
    return null;
  }
  const alongTrackM =
    (center.eastM * end.eastM + center.northM * end.northM) / lengthM;
  const crossTrackM =
    (center.eastM * end.northM - center.northM * end.eastM) / lengthM;
  const clampToSegment = (distanceM: number) =>
    Math.min(Math.max(distanceM, 0), lengthM);
  const minDistanceM = Math.hypot(
    crossTrackM,
    alongTrackM - clampToSegment(alongTrackM),
  );
  if (minDistanceM > circle.radiusM) {
    return null;
  }
  const halfChordM = Math.sqrt(circle.radiusM ** 2 - crossTrackM ** 2);
  return {
    entryFraction: clampToSegment(alongTrackM - halfChordM) / lengthM,
    exitFraction: clampToSegment(alongTrackM + halfChordM) / lengthM,
    minDistanceM,
  };
}
