import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findAddresses } from '../../src/geo/address-service.ts';
import { importMap } from '../../src/geo/import/map-importer.ts';
import { findTravelEstimates } from '../../src/geo/route-service.ts';
import { startMapServer } from './support/map-server.ts';

const server = await startMapServer();

const POINT = { lat: 50.77531, lon: 6.08389 };
const TILE_PATH = `/geo/tiles/${randomUUID()}`;
const ROUTE_PATH = '/geo/route?fromLat=50&fromLon=6&toLat=50.1&toLon=6';

describe('before an import', () => {
  it('describes the map as null', async () => {
    expect(await server.getMap()).toBeNull();
  });

  it.each([
    ['a search', '/geo/geocode?query=Markt'],
    ['a route', ROUTE_PATH],
    ['a tile', `${TILE_PATH}/0/0/0`],
  ])('answers %s with mapNotLoaded', async (_, path) => {
    const { body } = await server.client.get(path).expect(409);

    expect(body.code).toBe('mapNotLoaded');
  });

  it('gives coordinates as the address of a point', async () => {
    expect(await server.getAddress(POINT)).toMatchObject({
      formattedAddress: '50.77531, 6.08389',
      isMapLoaded: false,
    });
  });

  it('accepts pasted coordinates', async () => {
    expect(await server.searchAddress('50.77531, 6.08389')).toMatchObject([
      POINT,
    ]);
  });

  it('finds a null address for each point', async () => {
    const addresses = await findAddresses(server.context, [POINT, POINT]);

    expect(addresses).toEqual([null, null]);
  });

  it('finds a null travel estimate for each origin', async () => {
    const estimates = await findTravelEstimates(server.context, [POINT], POINT);

    expect(estimates).toEqual([null]);
  });
});

describe('without the map extensions', () => {
  it('refuses an import and says what to install', async () => {
    // Where the extensions are installed, a role that cannot create them has the same effect.
    const pool = new pg.Pool({
      connectionString: server.databaseUrl,
      options: server.hasMapExtensions ? '-c role=pg_read_all_data' : undefined,
    });
    onTestFinished(() => pool.end());

    await expect(
      importMap(
        { pool, clock: server.clock },
        { entities: [], attribution: '' },
      ),
    ).rejects.toThrow(/needs the PostgreSQL extensions .*pgrouting/);
  });
});

describe('request validation', () => {
  it.each([
    ['a latitude over 90', '/geo/reverse-geocode?lat=91&lon=6'],
    ['an empty latitude', '/geo/reverse-geocode?lat=&lon=6'],
    ['a route without a destination', '/geo/route?fromLat=50&fromLon=6'],
    ['a blank search', '/geo/geocode?query=%20'],
    ['a search with U+0000', '/geo/geocode?query=a%00b'],
    ['a tile column outside its zoom level', `${TILE_PATH}/1/2/0`],
    ['a zoom level over the maximum', `${TILE_PATH}/17/0/0`],
  ])('rejects %s', async (_, path) => {
    const { body } = await server.client.get(path).expect(400);

    expect(body.code).toBe('invalidInput');
  });

  it('refuses a tile to an anonymous caller', async () => {
    const response = await server.anonymousClient.get(`${TILE_PATH}/0/0/0`);

    expect(response.status).toBe(401);
  });
});
