import { normalizeLongitude, toRadians } from '../src/geometry/angles.ts';
import { METERS_PER_DEGREE } from '../src/geometry/distance.ts';
import type { Coordinates } from '../src/http/common-schemas.ts';

/** A planar approximation, for offsets of up to some tens of kilometres. */
export function offsetCoordinates(
  { lat, lon }: Coordinates,
  { eastM = 0, northM = 0 }: { eastM?: number; northM?: number },
): Coordinates {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lon: normalizeLongitude(
      lon + eastM / (METERS_PER_DEGREE * Math.cos(toRadians(lat))),
    ),
  };
}
