import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { AppContext } from '../src/app-context.ts';
import {
  areMapExtensionsAvailable,
  importMap,
  importMapFile,
} from '../src/geo/import/map-importer.ts';
import type { OsmEntity } from '../src/geo/import/osm-entities.ts';
import { readPbfFile } from '../src/geo/import/pbf-reader.ts';
import { openDemoState } from './demo-state.ts';
import { generateTown } from './town/generate-town.ts';

const CHECKSUM_KEY = 'mapChecksum';
const MISSING_EXTENSIONS_MESSAGE = [
  'Running without base map, addresses and routes: they need PostGIS and pgRouting.',
  'Install both on the PostgreSQL server (Debian: postgresql-15-postgis-3 and',
  'postgresql-15-pgrouting; Homebrew: postgis and pgrouting), and restart with a',
  'superuser in DATABASE_URL.',
].join('\n');

type ImportContext = Pick<AppContext, 'pool' | 'clock'>;

interface DemoMap {
  entities: OsmEntity[];
  checksum: string;
  runImport(context: ImportContext): Promise<unknown>;
}

function getChecksum(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export function createTownMap(): DemoMap {
  const entities = generateTown();
  return {
    entities,
    checksum: getChecksum(JSON.stringify(entities)),
    runImport: context =>
      importMap(context, { entities, attribution: 'Fictional town' }),
  };
}

/** Holds the whole extract in memory for the fleet's road graph, which suits a city but not a country. */
export async function readExtractMap(filePath: string): Promise<DemoMap> {
  const entities: OsmEntity[] = [];
  for await (const item of readPbfFile(filePath)) {
    if (item.type !== 'bounds') {
      entities.push(item);
    }
  }
  return {
    entities,
    checksum: getChecksum(await readFile(filePath)),
    runImport: context => importMapFile(context, filePath),
  };
}

export async function importMapIfChanged(
  context: ImportContext,
  map: DemoMap,
): Promise<void> {
  const state = await openDemoState(context.pool);
  const importedChecksum = await state.readValue<string>(CHECKSUM_KEY);
  if (importedChecksum === map.checksum) {
    return;
  }
  if (!(await areMapExtensionsAvailable(context.pool))) {
    console.warn(MISSING_EXTENSIONS_MESSAGE);
    return;
  }
  if (importedChecksum) {
    console.warn(
      'The map has changed. For history and tasks that match it, set DATABASE_URL to a new database.',
    );
  }
  console.log('Importing the map…');
  await map.runImport(context);
  await state.writeValue(CHECKSUM_KEY, map.checksum);
}
