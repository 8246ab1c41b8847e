import { beforeAll, describe, expect, it } from 'vitest';
import { startMapServer } from './support/map-server.ts';
import {
  createMinimalMap,
  createSquare,
  toCoordinates,
} from './support/osm-builder.ts';

const server = await startMapServer();

const STREET_POINT = toCoordinates([100, 0]);
const COASTLINE = { natural: 'coastline' };

const isWater = position =>
  server.isCoveredByLayer('water', toCoordinates(position));

async function getFeatureProperties(layerName, zoom = 16) {
  const features = await server.getTileFeatures(layerName, STREET_POINT, zoom);
  return features.map(feature => feature.properties);
}

describe.skipIf(!server.hasMapExtensions)('tile content', () => {
  beforeAll(async () => {
    const osm = createMinimalMap();
    osm.addWay({ building: 'house' }, ...createSquare([95, 2], 10));
    osm.addWay({ leisure: 'park' }, ...createSquare([50, -102], 100));
    osm.addHouse('Mill Lane', '5', [100, 3]);
    osm.addNode([101, 1], { place: 'town', name: 'Lindau' });
    osm.addRelation(
      { type: 'multipolygon', natural: 'water' },
      {
        outer: [
          osm.addWay({}, [0, 200], [300, 200], [300, 500]),
          osm.addWay({}, [0, 200], [0, 500], [300, 500]),
        ],
        inner: osm.addWay({}, ...createSquare([100, 300], 100)),
      },
    );
    await server.importMap(osm);
  });

  it.each([
    ['roads', { class: 'minor', name: 'Mill Lane' }],
    ['buildings', { class: 'building' }],
    ['land_use', { class: 'park' }],
    ['settlements', { class: 'town', name: 'Lindau' }],
    ['house_numbers', { class: 'house', name: '5' }],
  ])('has the layer %s', async (layerName, expectedProperties) => {
    expect(await getFeatureProperties(layerName)).toEqual([expectedProperties]);
  });

  it('omits minor roads at a low zoom level', async () => {
    expect(await getFeatureProperties('roads', 9)).toEqual([]);
  });

  it('joins the ways of a multipolygon', async () => {
    expect(await isWater([50, 250])).toBe(true);
  });

  it('leaves the inner ring of a multipolygon empty', async () => {
    expect(await isWater([150, 350])).toBe(false);
  });

  it('is empty outside the map', async () => {
    expect(
      await server.getTileFeatures('roads', { lat: -30, lon: -60 }),
    ).toEqual([]);
  });
});

describe.skipIf(!server.hasMapExtensions)('the sea', () => {
  it('lies to the right of the coastline', async () => {
    const osm = createMinimalMap();
    osm.addWay(COASTLINE, [-2_000, -900], [0, -100]);
    osm.addWay(COASTLINE, [0, -100], [2_000, -100]);
    osm.addBounds([-500, -500], [500, 200]);

    await server.importMap(osm);

    expect(await isWater([200, -400])).toBe(true);
    expect(await isWater([200, -50])).toBe(false);
  });

  it('is closed off where the coastline ends inside the map', async () => {
    const osm = createMinimalMap();
    osm.addWay(COASTLINE, [400, 100], [0, 100]);

    await server.importMap(osm);

    expect(await isWater([200, 200])).toBe(true);
    expect(await isWater([200, 50])).toBe(false);
  });

  it('surrounds an island', async () => {
    const osm = createMinimalMap();
    osm.addWay(COASTLINE, ...createSquare([-100, -300], 600));

    await server.importMap(osm);

    expect(await isWater([200, 400])).toBe(true);
    expect(await isWater([200, 50])).toBe(false);
  });
});

describe.skipIf(!server.hasMapExtensions)(
  'tile caching after a second import',
  () => {
    let oldTilePath;

    beforeAll(async () => {
      await server.importMap(createMinimalMap('Old Street'));
      oldTilePath = await server.getTilePath(STREET_POINT, 16);
      await server.client.get(oldTilePath).expect(200);
      await server.importMap(createMinimalMap('New Street'));
    });

    it('lets only the browser cache a tile, for a year', async () => {
      const response = await server.client.get(
        await server.getTilePath(STREET_POINT, 16),
      );

      expect(response.headers['cache-control']).toBe(
        'private, max-age=31536000, immutable',
      );
    });

    it('uses a new tile URL', async () => {
      expect(await server.getTilePath(STREET_POINT, 16)).not.toBe(oldTilePath);
    });

    it("does not reuse the server's cached tile", async () => {
      expect(await getFeatureProperties('roads')).toMatchObject([
        { name: 'New Street' },
      ]);
    });

    it('answers an old tile URL without allowing caching', async () => {
      const response = await server.client.get(oldTilePath).expect(200);

      expect(response.headers['cache-control']).toBe('no-store');
    });

    it('sends an uncompressed tile to a client without gzip', async () => {
      const { body, headers } = await server.client
        .get(oldTilePath)
        .set('Accept-Encoding', 'identity')
        .responseType('blob');

      expect(headers['content-encoding']).toBeUndefined();
      expect(body.toString()).toContain('New Street');
    });
  },
);
