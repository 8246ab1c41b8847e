import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Coordinates } from '../http/common-schemas.ts';
import { MAX_TILE_ZOOM, type MapInfo } from './geo-schemas.ts';

/** The key of an advisory lock that readers share, and that an import holds while it replaces the schema. */
export const MAP_LOCK_NAME = 'map_schema';

/** Keeps the current map until `transaction` ends. Returns null before an import, and so without PostGIS. */
async function lockMap(transaction: Database): Promise<MapInfo | null> {
  const { rows: schemas } = await sql`
    SELECT pg_advisory_xact_lock_shared(hashtext(${MAP_LOCK_NAME}))
    FROM pg_namespace WHERE nspname = 'map'
  `.execute(transaction);
  if (schemas.length === 0) {
    return null;
  }
  const { rows } = await sql<Omit<MapInfo, 'maxZoom'>>`
    SELECT version, bounds, attribution, imported_at FROM map.metadata
  `.execute(transaction);
  return rows[0] ? { ...rows[0], maxZoom: MAX_TILE_ZOOM } : null;
}

export function findMapInfo(database: Database): Promise<MapInfo | null> {
  return database.transaction().execute(lockMap);
}

/** Runs `callback` on one version of the map, or returns null when none is loaded. */
export function withMap<Result>(
  database: Database,
  callback: (transaction: Database, map: MapInfo) => Promise<Result>,
): Promise<Result | null> {
  return database.transaction().execute(async transaction => {
    const map = await lockMap(transaction);
    if (!map) {
      return null;
    }
    // The high cost estimates of PostGIS functions enable both features, whose startup outlasts these queries.
    await sql`
      SET LOCAL jit = off; SET LOCAL max_parallel_workers_per_gather = 0
    `.execute(transaction);
    return callback(transaction, map);
  });
}

/**
 * A subquery with a row per point: its `index` in `points`, its `geom` in Web
 * Mercator like every map table, and that projection's local `units_per_meter`.
 */
export function selectPoints(points: readonly Coordinates[]) {
  return sql`(
    SELECT
      ordinality::int - 1 AS index,
      map.project_point(lon, lat) AS geom,
      map.get_units_per_meter(lat) AS units_per_meter
    FROM unnest(
      ${points.map(point => point.lon)}::float8[],
      ${points.map(point => point.lat)}::float8[]
    ) WITH ORDINALITY AS input (lon, lat)
  )`;
}
