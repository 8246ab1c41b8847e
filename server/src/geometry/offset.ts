import type { Coordinates } from '../http/common-schemas.ts';
import { normalizeLongitude, toRadians } from './angles.ts';
import { METERS_PER_DEGREE } from './distance.ts';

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
