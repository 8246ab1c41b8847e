import type { AppContext } from '../app-context.ts';
import { ApiError } from '../http/api-error.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import { createMapNotLoadedError } from './geo-errors.ts';
import type { MapBounds, RoadRoute, TravelEstimate } from './geo-schemas.ts';
import { withMap } from './map-repository.ts';
import { searchPaths } from './path-search.ts';
import {
  encodePathLine,
  MAX_SNAP_DISTANCE_M,
  snapToRoads,
  type Path,
} from './route-repository.ts';

type Context = Pick<AppContext, 'database'>;

function isWithinBounds({ lat, lon }: Coordinates, bounds: MapBounds): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}

function toTravelEstimate(path: Path): TravelEstimate {
  return {
    distanceM: Math.round(path.distanceM),
    durationS: Math.round(path.durationS),
  };
}

export async function getRoadRoute(
  { database }: Context,
  from: Coordinates,
  to: Coordinates,
): Promise<RoadRoute> {
  const route = await withMap(database, async (transaction, { bounds }) => {
    if (!isWithinBounds(from, bounds) || !isWithinBounds(to, bounds)) {
      throw new ApiError(
        422,
        'outsideMap',
        'The origin or the destination is outside the imported map',
      );
    }
    const [origin, destination] = await snapToRoads(transaction, [from, to]);
    if (!origin || !destination) {
      throw new ApiError(
        422,
        'noRoadNearby',
        `The map has no road within ${MAX_SNAP_DISTANCE_M} m of the ${origin ? 'destination' : 'origin'}`,
      );
    }
    const [path] = await searchPaths(transaction, [origin], destination);
    if (!path) {
      throw new ApiError(
        422,
        'noRoute',
        'No road leads from the origin to the destination',
      );
    }
    return {
      ...toTravelEstimate(path),
      polyline: await encodePathLine(transaction, path.segments),
    };
  });
  if (!route) {
    throw createMapNotLoadedError();
  }
  return route;
}

/** Returns the distance and time by road from each origin: null wherever getRoadRoute would fail. */
export async function findTravelEstimates(
  { database }: Context,
  origins: readonly Coordinates[],
  destination: Coordinates,
): Promise<(TravelEstimate | null)[]> {
  const estimates = await withMap(database, async (transaction, { bounds }) => {
    const points = [destination, ...origins];
    const positions = await snapToRoads(transaction, points);
    const [destinationPosition, ...originPositions] = points.map(
      (point, index) =>
        isWithinBounds(point, bounds) ? (positions[index] ?? null) : null,
    );
    if (!destinationPosition) {
      return null;
    }
    const paths = await searchPaths(
      transaction,
      originPositions,
      destinationPosition,
    );
    return paths.map(path => path && toTravelEstimate(path));
  });
  return estimates ?? origins.map(() => null);
}
