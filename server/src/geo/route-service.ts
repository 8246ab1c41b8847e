import type { AppContext } from '../app-context.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import { createMapNotLoadedError } from './geo-errors.ts';
import type { MapBounds, RoadRoute, TravelEstimate } from './geo-schemas.ts';
import { withMap } from './map-repository.ts';
import {
  encodePathLine,
  findPaths,
  MAX_SNAP_DISTANCE_M,
  snapToRoads,
  type Path,
  type PathSegment,
  type RoadPosition,
} from './route-repository.ts';

/** In Web Mercator units. A wider search runs only for the origins that still have no path. */
const SEARCH_RADII = [3_000, 20_000, 100_000];

type Context = Pick<AppContext, 'database'>;

function isWithinBounds({ lat, lon }: Coordinates, bounds: MapBounds): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}

function getPositionKey({ edgeId, fraction }: RoadPosition): string {
  return `${edgeId}:${fraction}`;
}

function createEmptyPath({ edgeId, fraction }: RoadPosition): Path {
  return {
    distanceM: 0,
    durationS: 0,
    segments: [{ edgeId, startFraction: fraction, endFraction: fraction }],
  };
}

function toTravelEstimate(path: Path): TravelEstimate {
  return {
    distanceM: Math.round(path.distanceM),
    durationS: Math.round(path.durationS),
  };
}

function hasUTurn({ segments }: Path): boolean {
  const isForward = (segment: PathSegment) =>
    segment.startFraction < segment.endFraction;
  return segments.some((segment, index) => {
    const nextSegment = segments[index + 1];
    return (
      nextSegment?.edgeId === segment.edgeId &&
      isForward(nextSegment) !== isForward(segment)
    );
  });
}

/** Returns the paths by the position key of their origin. */
async function searchPaths(
  database: Database,
  origins: RoadPosition[],
  destination: RoadPosition,
): Promise<Map<string, Path>> {
  const originsByKey = new Map(
    origins.map(origin => [getPositionKey(origin), origin]),
  );
  const pathsByKey = new Map([
    [getPositionKey(destination), createEmptyPath(destination)],
  ]);
  for (const radius of SEARCH_RADII) {
    const pendingOrigins = [...originsByKey.values()].filter(
      origin => !pathsByKey.has(getPositionKey(origin)),
    );
    if (pendingOrigins.length === 0) {
      break;
    }
    const paths = await findPaths(
      database,
      pendingOrigins,
      destination,
      radius,
    );
    for (const [index, origin] of pendingOrigins.entries()) {
      let path = paths[index];
      // pgRouting makes every origin a vertex, at which the paths of the others could turn around.
      if (path && hasUTurn(path)) {
        [path] = await findPaths(database, [origin], destination, radius);
      }
      if (path) {
        pathsByKey.set(getPositionKey(origin), path);
      }
    }
  }
  return pathsByKey;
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
    const paths = await searchPaths(transaction, [origin], destination);
    const path = paths.get(getPositionKey(origin));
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
      originPositions.filter(position => position !== null),
      destinationPosition,
    );
    return originPositions.map(position => {
      const path = position && paths.get(getPositionKey(position));
      return path ? toTravelEstimate(path) : null;
    });
  });
  return estimates ?? origins.map(() => null);
}
