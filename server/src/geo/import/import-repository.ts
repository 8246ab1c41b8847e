import type { Pool, PoolClient } from 'pg';
import { MAP_LOCK_NAME } from '../map-repository.ts';

const MAP_EXTENSIONS = ['postgis', 'pgrouting', 'pg_trgm'];

export interface ImportSummary {
  roadSegmentCount: number;
  addressCount: number;
  buildingCount: number;
}

/** Returns the extensions that the database lacks and its user cannot create. */
export async function findMissingExtensions(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(`
    SELECT name FROM pg_available_extensions
    WHERE installed_version IS NOT NULL
      OR current_setting('is_superuser')::boolean
      -- A trusted extension needs no superuser.
      OR name = 'pg_trgm'
  `);
  return MAP_EXTENSIONS.filter(name => !rows.some(row => row.name === name));
}

/** Uses a pg client, because Kysely's transactions do not support COPY. */
export async function withImportTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // Frees the import lock before the caller can retry. It fails only on a lost connection, which frees the lock too.
    await Promise.allSettled([client.query('ROLLBACK')]);
    throw error;
  } finally {
    // Closing the connection drops its temporary tables.
    client.release(true);
  }
}

/** The lock lasts until the transaction ends. */
export async function tryLockImport(client: PoolClient): Promise<boolean> {
  const { rows } = await client.query(
    "SELECT 1 WHERE pg_try_advisory_xact_lock(hashtext('map_import'))",
  );
  return rows.length > 0;
}

/** Makes `map_import` the schema of every table that the transaction creates without TEMPORARY. */
export async function createImportSchema(client: PoolClient): Promise<void> {
  for (const extension of MAP_EXTENSIONS) {
    await client.query(`CREATE EXTENSION IF NOT EXISTS ${extension}`);
  }
  await client.query(`
    CREATE SCHEMA map_import;
    SELECT set_config('search_path', 'map_import, ' || current_setting('search_path'), true);
    SET LOCAL default_statistics_target = 20;
    SET LOCAL jit = off;
    SET LOCAL statement_timeout = 0;
    SET LOCAL temp_buffers = '128MB';
    SET LOCAL work_mem = '64MB';
  `);
}

export async function hasDrivableRoad(client: PoolClient): Promise<boolean> {
  const { rows } = await client.query(`
    SELECT 1 FROM osm_ways
    WHERE attributes ? 'driving' AND (SELECT count(*) FROM osm_nodes WHERE id = ANY(osm_ways.node_ids)) > 1
    LIMIT 1
  `);
  return rows.length > 0;
}

export async function countImportedRows(
  client: PoolClient,
): Promise<ImportSummary> {
  const countRows = async (source: string) => {
    const { rows } = await client.query<{ count: number }>(
      `SELECT count(*)::int FROM ${source}`,
    );
    return rows[0]?.count ?? 0;
  };
  return {
    roadSegmentCount: await countRows('edges'),
    addressCount: await countRows('houses'),
    buildingCount: await countRows("features WHERE layer = 'buildings'"),
  };
}

export async function replaceMapSchema(
  client: PoolClient,
  attribution: string,
  importedAt: Date,
): Promise<void> {
  await client.query(
    `CREATE TABLE metadata AS
     SELECT gen_random_uuid() AS version, $1::text AS attribution, $2::timestamptz AS imported_at,
       json_build_object(
         'west', ST_XMin(box), 'south', ST_YMin(box), 'east', ST_XMax(box), 'north', ST_YMax(box)
       ) AS bounds
     FROM map_extent`,
    [attribution, importedAt],
  );
  // Table locks are not enough: a reader that resolves a table name during the commit can find neither schema.
  await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [
    MAP_LOCK_NAME,
  ]);
  await client.query(`
    DROP SCHEMA IF EXISTS map CASCADE;
    ALTER SCHEMA map_import RENAME TO map;
  `);
}
