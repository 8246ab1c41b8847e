import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { PbfReader } from 'pbf';
import { getTileIndex } from '../../../benchmarks/support/tile-index.ts';
import {
  areMapExtensionsAvailable,
  importMap,
} from '../../../src/geo/import/map-importer.ts';
import { createCompany } from '../../support/account-factories.ts';
import { startTestServer } from '../../support/test-server.ts';

/** Starts a test server and returns an employee's requests to its geo routes. */
export async function startMapServer(appOptions = {}) {
  const server = await startTestServer(appOptions);
  const { employee: client } = await createCompany(server);

  const getMap = async () =>
    (await client.get('/geo/map').expect(200)).body.map;

  async function getTilePath(point, zoom) {
    const { version } = await getMap();
    const { x, y } = getTileIndex(point, zoom);
    return `/geo/tiles/${version}/${zoom}/${x}/${y}`;
  }

  /** Returns one layer of the tile that contains `point`, as GeoJSON. */
  async function getTileFeatures(layerName, point, zoom = 15) {
    const { body } = await client
      .get(await getTilePath(point, zoom))
      .responseType('blob')
      .expect(200);
    const layer = new VectorTile(new PbfReader(body)).layers[layerName];
    const { x, y } = getTileIndex(point, zoom);
    return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
      layer.feature(index).toGeoJSON(x, y, zoom),
    );
  }

  return {
    ...server,
    client,
    hasMapExtensions: await areMapExtensionsAvailable(server.context.pool),
    getMap,
    getTilePath,
    getTileFeatures,
    importMap: ({ entities }) =>
      importMap(server.context, { entities, attribution: 'Test data' }),
    async isCoveredByLayer(layerName, point) {
      const features = await getTileFeatures(layerName, point);
      return features.some(feature =>
        booleanPointInPolygon([point.lon, point.lat], feature),
      );
    },
    getAddress: async point =>
      (await client.get('/geo/reverse-geocode', point).expect(200)).body,
    searchAddress: async query =>
      (await client.get('/geo/geocode', { query }).expect(200)).body,
    requestRoute: (from, to) =>
      client.get('/geo/route', {
        fromLat: from.lat,
        fromLon: from.lon,
        toLat: to.lat,
        toLon: to.lon,
      }),
  };
}
