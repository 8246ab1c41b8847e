import type { Database } from '../database/connection.ts';
import {
  findPaths,
  type Path,
  type PathSegment,
  type RoadPosition,
} from './route-repository.ts';

/** In Web Mercator units. A wider search runs only for the origins that still have no path. */
const SEARCH_RADII = [3_000, 20_000, 100_000];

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

function isForward(segment: PathSegment): boolean {
  return segment.startFraction < segment.endFraction;
}

function hasUTurn({ segments }: Path): boolean {
  return segments.some((segment, index) => {
    const nextSegment = segments[index + 1];
    return (
      nextSegment?.edgeId === segment.edgeId &&
      isForward(nextSegment) !== isForward(segment)
    );
  });
}

/**
 * Yields each origin with its path, if any. pgRouting splits an edge at every
 * origin of a search. For the other origins, that hides the edge's turn
 * restrictions and allows a U-turn, so both cases get a search of their own.
 */
async function* searchWithinRadius(
  database: Database,
  origins: RoadPosition[],
  destination: RoadPosition,
  radius: number,
) {
  const individualOrigins = origins.filter(origin => origin.isRestricted);
  const batchedOrigins = origins.filter(origin => !origin.isRestricted);
  const paths = await findPaths(database, batchedOrigins, destination, radius);
  for (const [index, origin] of batchedOrigins.entries()) {
    const path = paths[index];
    if (path && hasUTurn(path)) {
      individualOrigins.push(origin);
    } else {
      yield { origin, path };
    }
  }
  for (const origin of individualOrigins) {
    const [path] = await findPaths(database, [origin], destination, radius);
    yield { origin, path };
  }
}

/** Returns the quickest path from each origin: null for a null origin and for one without a path. */
export async function searchPaths(
  database: Database,
  origins: (RoadPosition | null)[],
  destination: RoadPosition,
): Promise<(Path | null)[]> {
  const originsByKey = new Map(
    origins
      .filter(origin => origin !== null)
      .map(origin => [getPositionKey(origin), origin]),
  );
  const pathsByKey = new Map([
    [getPositionKey(destination), createEmptyPath(destination)],
  ]);
  const getPath = (origin: RoadPosition) =>
    pathsByKey.get(getPositionKey(origin)) ?? null;

  for (const radius of SEARCH_RADII) {
    const pendingOrigins = [...originsByKey.values()].filter(
      origin => !getPath(origin),
    );
    const results = searchWithinRadius(
      database,
      pendingOrigins,
      destination,
      radius,
    );
    for await (const { origin, path } of results) {
      if (path) {
        pathsByKey.set(getPositionKey(origin), path);
      }
    }
  }
  return origins.map(origin => origin && getPath(origin));
}
