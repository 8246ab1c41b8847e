import type { Pool, PoolClient } from 'pg';
import type { AppContext } from '../../app-context.ts';
import { BUILD_ADDRESSES_SQL } from './address-sql.ts';
import type { AddressFormat } from './entity-attributes.ts';
import { BUILD_GEOMETRIES_SQL } from './geometry-sql.ts';
import {
  countImportedRows,
  createImportSchema,
  findMissingExtensions,
  hasDrivableRoad,
  replaceMapSchema,
  tryLockImport,
  withImportTransaction,
  type ImportSummary,
} from './import-repository.ts';
import type { OsmStream } from './osm-entities.ts';
import { readPbfFile } from './pbf-reader.ts';
import { BUILD_ROAD_GRAPH_SQL } from './road-graph-sql.ts';
import { loadEntities } from './staging-repository.ts';
import { BUILD_TILE_FEATURES_SQL } from './tile-feature-sql.ts';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

/** Each `startFraction` is the typical share of an import's time that precedes the step. */
const READ_END_FRACTION = 0.25;
const BUILD_STEPS = [
  {
    name: 'Building geometries',
    startFraction: READ_END_FRACTION,
    sql: BUILD_GEOMETRIES_SQL,
  },
  {
    name: 'Building the road graph',
    startFraction: 0.5,
    sql: BUILD_ROAD_GRAPH_SQL,
  },
  { name: 'Indexing addresses', startFraction: 0.65, sql: BUILD_ADDRESSES_SQL },
  {
    name: 'Indexing tile features',
    startFraction: 0.85,
    sql: BUILD_TILE_FEATURES_SQL,
  },
];

type Context = Pick<AppContext, 'pool' | 'clock'>;

interface ImportOptions extends AddressFormat {
  /** `fraction` is the finished share of the whole import, from 0 to 1. */
  onProgress?: (fraction: number, stepName: string) => void;
}

interface MapSource {
  entities: OsmStream;
  attribution: string;
}

/** True when the map's extensions exist in the database or its user may create them. */
export async function areMapExtensionsAvailable(pool: Pool): Promise<boolean> {
  const missingExtensions = await findMissingExtensions(pool);
  return missingExtensions.length === 0;
}

async function assertMapExtensionsAvailable(pool: Pool): Promise<void> {
  const missingExtensions = await findMissingExtensions(pool);
  if (missingExtensions.length > 0) {
    throw new Error(
      `The map needs the PostgreSQL extensions ${missingExtensions.join(', ')}. Install them on the database server, and have a superuser run CREATE EXTENSION for each in this database.`,
    );
  }
}

async function buildMap(
  client: PoolClient,
  entities: OsmStream,
  options: ImportOptions,
): Promise<void> {
  if (!(await tryLockImport(client))) {
    throw new Error('Another map import is running on this database');
  }
  await createImportSchema(client);
  await loadEntities(client, entities, options);
  if (!(await hasDrivableRoad(client))) {
    throw new Error('The map data contains no roads');
  }
  for (const step of BUILD_STEPS) {
    options.onProgress?.(step.startFraction, step.name);
    await client.query(step.sql);
  }
}

/** Replaces the map in one transaction. The previous map serves until then, and stays after any failure. */
export async function importMap(
  { pool, clock }: Context,
  { entities, attribution }: MapSource,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  await assertMapExtensionsAvailable(pool);
  const summary = await withImportTransaction(pool, async client => {
    await buildMap(client, entities, options);
    const rowCounts = await countImportedRows(client);
    await replaceMapSchema(client, attribution, clock.now());
    return rowCounts;
  });
  options.onProgress?.(1, 'Done');
  return summary;
}

export function importMapFile(
  context: Context,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const entities = readPbfFile(filePath, fraction =>
    options.onProgress?.(fraction * READ_END_FRACTION, 'Reading the file'),
  );
  return importMap(
    context,
    { entities, attribution: OSM_ATTRIBUTION },
    options,
  );
}
