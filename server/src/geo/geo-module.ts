import { ALL_ROLES } from '../auth/caller.ts';
import { pointQuerySchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { geocode, reverseGeocode } from './address-service.ts';
import {
  geocodeQuerySchema,
  geocodeResultSchema,
  mapStatusSchema,
  reverseGeocodeResultSchema,
  roadRouteSchema,
  routeQuerySchema,
  tileParamsSchema,
} from './geo-schemas.ts';
import { findMapInfo } from './map-repository.ts';
import { getRoadRoute } from './route-service.ts';
import { getTile } from './tile-service.ts';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
const TILE_CACHE_CONTROL = 'private, max-age=31536000, immutable';
const MAP_NOT_LOADED = 'No map is loaded (mapNotLoaded).';

export const geoModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'getMapStatus',
      method: 'get',
      path: '/geo/map',
      summary: 'Describe the loaded map',
      tags: ['Geo'],
      access: ALL_ROLES,
      response: { status: 200, schema: mapStatusSchema },
      handler: async ({ context }) => ({
        map: await findMapInfo(context.database),
      }),
    }),
    defineRoute({
      operationId: 'getTile',
      method: 'get',
      path: '/geo/tiles/:version/:z/:x/:y',
      summary: 'Get a vector tile of the base map',
      tags: ['Geo'],
      access: ALL_ROLES,
      params: tileParamsSchema,
      response: { status: 200, contentTypes: [TILE_CONTENT_TYPE] },
      errors: { 409: MAP_NOT_LOADED },
      async handler({ context, params, request, response }) {
        const tile = await getTile(context, params);
        if (tile.version === params.version) {
          response.set('Cache-Control', TILE_CACHE_CONTROL);
        }
        response.type(TILE_CONTENT_TYPE).vary('Accept-Encoding');
        if (request.acceptsEncodings('gzip')) {
          response.set('Content-Encoding', 'gzip').send(tile.gzipData);
        } else {
          response.send(tile.data);
        }
      },
    }),
    defineRoute({
      operationId: 'reverseGeocode',
      method: 'get',
      path: '/geo/reverse-geocode',
      summary: 'Get the address of a point, else its street, else coordinates',
      tags: ['Geo'],
      access: ALL_ROLES,
      query: pointQuerySchema,
      response: { status: 200, schema: reverseGeocodeResultSchema },
      handler: ({ context, query }) => reverseGeocode(context, query),
    }),
    defineRoute({
      operationId: 'geocode',
      method: 'get',
      path: '/geo/geocode',
      summary: 'Search for an address, landmark or coordinates, best first',
      tags: ['Geo'],
      access: ALL_ROLES,
      query: geocodeQuerySchema,
      response: { status: 200, schema: geocodeResultSchema.array() },
      errors: { 409: MAP_NOT_LOADED },
      handler: ({ context, query }) => geocode(context, query.query),
    }),
    defineRoute({
      operationId: 'getRoadRoute',
      method: 'get',
      path: '/geo/route',
      summary: 'Get the quickest route by car between two points',
      tags: ['Geo'],
      access: ALL_ROLES,
      query: routeQuerySchema,
      response: { status: 200, schema: roadRouteSchema },
      errors: {
        409: MAP_NOT_LOADED,
        422: 'A point is outside the map (outsideMap) or far from any road (noRoadNearby), or no road joins the points (noRoute).',
      },
      handler: ({ context, query }) =>
        getRoadRoute(
          context,
          { lat: query.fromLat, lon: query.fromLon },
          { lat: query.toLat, lon: query.toLon },
        ),
    }),
  ],
};
