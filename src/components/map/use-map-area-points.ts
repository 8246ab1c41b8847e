import { useGetMapStatusQuery } from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { getBoundsCenter } from '@crewlight/client-core/map/camera';
import { getCirclePoints } from '@crewlight/client-core/map/shapes';

const TOWN_RADIUS_M = 2_000;

/** Returns points around the center of the server's map, or none without a map. */
export function useMapAreaPoints(): Point[] {
  const bounds = useGetMapStatusQuery().data?.map?.bounds;
  if (!bounds) {
    return [];
  }
  const center = getBoundsCenter(bounds);
  return getCirclePoints(center, TOWN_RADIUS_M);
}
