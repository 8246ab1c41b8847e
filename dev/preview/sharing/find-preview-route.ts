import { api } from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { decodeRoute } from '@crewlight/client-core/geo/use-road-route';
import {
  getBoundsCenter,
  isInsideBounds,
} from '@crewlight/client-core/map/camera';
import type { AppStore } from '../../../src/redux/store';

const DESTINATION_SPREAD_DEG = 0.03;
const QUERY_OPTIONS = { subscribe: false };

function addRandomOffset(coordinateDeg: number): number {
  return coordinateDeg + (Math.random() - 0.5) * DESTINATION_SPREAD_DEG;
}

/** Returns a road route to a random point near the map's center, or null when the server has none. */
export async function findPreviewRoute(
  { dispatch }: AppStore,
  position: Point,
): Promise<Point[] | null> {
  const { data: status } = await dispatch(
    api.endpoints.getMapStatus.initiate(undefined, QUERY_OPTIONS),
  );
  const bounds = status?.map?.bounds;
  if (!bounds) {
    return null;
  }
  const center = getBoundsCenter(bounds);
  const origin = isInsideBounds(position, bounds) ? position : center;
  const query = {
    fromLat: origin.lat,
    fromLon: origin.lon,
    toLat: addRandomOffset(center.lat),
    toLon: addRandomOffset(center.lon),
  };
  const { data: route } = await dispatch(
    api.endpoints.getRoadRoute.initiate(query, QUERY_OPTIONS),
  );
  return route ? decodeRoute(route).points : null;
}
