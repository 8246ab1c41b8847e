import { PassThrough } from 'node:stream';
import { beforeEach, describe, expect, it } from 'vitest';
import { runOperatorCommand } from '../support/operator-command.ts';
import { startMapServer } from './support/map-server.ts';
import {
  createMinimalMap,
  createOsmBuilder,
  toCoordinates,
} from './support/osm-builder.ts';
import { encodePbf, writeTemporaryFile } from './support/pbf-writer.ts';

const server = await startMapServer();
const newMap = createMinimalMap('New Street');

async function getStreetName() {
  return (await server.getAddress(toCoordinates([100, 0]))).name;
}

async function runImportCommand(content, ...options) {
  const filePath = await writeTemporaryFile(content);
  return runOperatorCommand(server.databaseUrl, [
    'import-map',
    filePath,
    ...options,
  ]);
}

/** Starts an import that waits for its entities, and returns a function that completes it. */
async function startPendingImport() {
  const entities = new PassThrough({ objectMode: true });
  const completion = server.importMap({ entities });
  newMap.entities.forEach(entity => entities.write(entity));
  await expect.poll(() => entities.readableLength).toBe(0);
  return () => {
    entities.end();
    return completion;
  };
}

describe.skipIf(!server.hasMapExtensions)('importMap', () => {
  beforeEach(() => server.importMap(createMinimalMap('Old Street')));

  it('replaces the map of a running server', async () => {
    await server.importMap(newMap);

    expect(await getStreetName()).toBe('New Street');
  });

  it('serves the old map until the import completes', async () => {
    const completeImport = await startPendingImport();

    const streetName = await getStreetName();
    await completeImport();

    expect(streetName).toBe('Old Street');
  });

  it('answers every route request while the map is replaced', async () => {
    let isImporting = true;
    const statuses = new Set();
    const requestLoops = Array.from({ length: 4 }, async () => {
      while (isImporting) {
        const response = await server.requestRoute(
          toCoordinates([50, 0]),
          toCoordinates([300, 0]),
        );
        statuses.add(response.status);
      }
    });

    await server.importMap(newMap).finally(() => (isImporting = false));
    await Promise.all(requestLoops);

    expect([...statuses]).toEqual([200]);
  });

  it('refuses a second import while one is running', async () => {
    const completeImport = await startPendingImport();

    await expect(server.importMap(newMap)).rejects.toThrow(
      'Another map import is running',
    );
    await completeImport();
  });

  it('keeps the old map when the source fails midway', async () => {
    function* generateEntities() {
      yield* newMap.entities;
      throw new Error('read failed');
    }

    await expect(
      server.importMap({ entities: generateEntities() }),
    ).rejects.toThrow('read failed');

    expect(await getStreetName()).toBe('Old Street');
  });

  it('refuses data without roads', async () => {
    const osm = createOsmBuilder();
    osm.addHouse('Mill Lane', '1', [0, 0]);

    await expect(server.importMap(osm)).rejects.toThrow('contains no roads');
  });

  it('refuses data that repeats an id', async () => {
    const entities = [...newMap.entities, ...newMap.entities];

    await expect(server.importMap({ entities })).rejects.toThrow(
      'repeats a node id',
    );
  });

  it('accepts ways before their nodes', async () => {
    await server.importMap({ entities: newMap.entities.toReversed() });

    expect(await getStreetName()).toBe('New Street');
  });

  it('keeps quotes, backslashes and tabs in a name', async () => {
    const name = `"O'Neill"\t\\N \\u0000 Way`;

    await server.importMap(createMinimalMap(name));

    expect(await getStreetName()).toBe(name);
  });

  it('drops U+0000 from a name', async () => {
    await server.importMap(createMinimalMap('Mill\0 Lane'));

    expect(await getStreetName()).toBe('Mill Lane');
  });

  it('limits the map to the declared bounds', async () => {
    const osm = createMinimalMap();
    osm.addBounds([0, -50], [200, 50]);

    await server.importMap(osm);

    const { bounds } = await server.getMap();
    expect(bounds.east).toBeCloseTo(toCoordinates([200, 0]).lon, 6);
  });
});

describe.skipIf(!server.hasMapExtensions)('operator import-map', () => {
  const osm = createMinimalMap();
  osm.addHouse('Mill Lane', '5', [100, 10]);
  const content = encodePbf(osm.entities);

  it('prints what it imported', async () => {
    const { stdout } = await runImportCommand(content);

    expect(JSON.parse(stdout)).toEqual({
      roadSegmentCount: 1,
      addressCount: 1,
      buildingCount: 0,
    });
  });

  it('tells connected clients to reload the map', async () => {
    const socket = await server.client.connectSocket();

    await runImportCommand(content);

    await expect
      .poll(() => socket.getEvents('resource:change'))
      .toEqual([{ tags: ['Geo'] }]);
  });

  it('writes the number before the street with --house-number-first', async () => {
    await runImportCommand(content, '--house-number-first');

    const address = await server.getAddress(toCoordinates([100, 10]));
    expect(address.formattedAddress).toBe('5 Mill Lane');
  });

  it('exits with status 1 and the reason for a truncated file', async () => {
    await expect(
      runImportCommand(content.subarray(0, -10)),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/map\.osm\.pbf: the file is truncated\n$/),
    });
  });
});
