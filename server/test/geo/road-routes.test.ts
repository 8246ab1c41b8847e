import polylineCodec from '@googlemaps/polyline-codec';
import { beforeAll, describe, expect, it } from 'vitest';
import { findTravelEstimates } from '../../src/geo/route-service.ts';
import { startMapServer } from './support/map-server.ts';
import { createOsmBuilder, toCoordinates } from './support/osm-builder.ts';
import {
  createRoadNetwork,
  DETOUR_DISTANCE_M,
  DIRECT_DISTANCE_M,
  EAST_POINT,
  getRouteDistanceM,
  ROAD,
  roundDistanceM,
  WEST_POINT,
} from './support/road-network.ts';

const server = await startMapServer();

const OUTSIDE_POINT = toCoordinates([-700, 0]);
const ROADLESS_POINT = toCoordinates([0, 2_000]);

async function getEstimatedDistancesM(origins, destination) {
  const estimates = await findTravelEstimates(
    server.context,
    origins,
    destination,
  );
  return estimates.map(
    estimate => estimate && roundDistanceM(estimate.distanceM),
  );
}

describe.skipIf(!server.hasMapExtensions)(
  'with an eastbound direct road',
  () => {
    beforeAll(async () => {
      const network = createRoadNetwork({ oneway: 'yes', maxspeed: '30' });
      network.addNode([0, 2_500]);
      await server.importMap(network);
    });

    describe('GET /geo/route', () => {
      it('draws the line along the roads, from origin to destination', async () => {
        const { body } = await server.requestRoute(EAST_POINT, WEST_POINT);

        const expectedPoints = [
          EAST_POINT,
          toCoordinates([400, 0]),
          toCoordinates([400, 300]),
          toCoordinates([0, 300]),
          toCoordinates([0, 0]),
          WEST_POINT,
        ];
        expect(polylineCodec.decode(body.polyline)).toEqual(
          expectedPoints.map(({ lat, lon }) => [
            expect.closeTo(lat, 4),
            expect.closeTo(lon, 4),
          ]),
        );
      });

      it('takes 60 s for 300 m at 60% of a 30 km/h limit', async () => {
        const { body } = await server.requestRoute(
          toCoordinates([50, 0]),
          toCoordinates([350, 0]),
        );

        expect(body.durationS).toBe(60);
      });

      it('drives around the block to a point behind on a one-way road', async () => {
        const [from, to] = [toCoordinates([300, 0]), toCoordinates([100, 0])];

        expect(await getRouteDistanceM(server, from, to)).toBe(1_200);
      });

      it('starts on the road nearest to the origin', async () => {
        const from = toCoordinates([-100, -80]);

        expect(await getRouteDistanceM(server, from)).toBe(DIRECT_DISTANCE_M);
      });

      it('routes between the dead ends of two roads', async () => {
        const [from, to] = [toCoordinates([-220, 0]), toCoordinates([600, 0])];

        expect(await getRouteDistanceM(server, from, to)).toBe(800);
      });

      it('returns an empty route from a point to itself', async () => {
        const { body } = await server.requestRoute(WEST_POINT, WEST_POINT);

        expect(body).toEqual({
          distanceM: 0,
          durationS: 0,
          polyline: expect.any(String),
        });
      });

      it.each([
        ['outsideMap', OUTSIDE_POINT],
        ['noRoadNearby', ROADLESS_POINT],
      ])(
        'answers %s instead of a straight line',
        async (expectedCode, point) => {
          const { body } = await server
            .requestRoute(WEST_POINT, point)
            .expect(422);

          expect(body.code).toBe(expectedCode);
        },
      );
    });

    describe('findTravelEstimates', () => {
      it('measures towards the destination from each origin', async () => {
        const origins = [
          EAST_POINT,
          toCoordinates([0, 200]),
          toCoordinates([100, 0]),
        ];

        expect(await getEstimatedDistancesM(origins, WEST_POINT)).toEqual([
          DETOUR_DISTANCE_M,
          300,
          1_400,
        ]);
      });

      it('accepts origins that equal each other or the destination', async () => {
        const origins = [WEST_POINT, EAST_POINT, WEST_POINT];

        expect(await getEstimatedDistancesM(origins, EAST_POINT)).toEqual([
          DIRECT_DISTANCE_M,
          0,
          DIRECT_DISTANCE_M,
        ]);
      });

      it('gives null only to the origins that have no route', async () => {
        const origins = [OUTSIDE_POINT, WEST_POINT, ROADLESS_POINT];

        expect(await getEstimatedDistancesM(origins, EAST_POINT)).toEqual([
          null,
          DIRECT_DISTANCE_M,
          null,
        ]);
      });

      it('gives null for a destination outside the map', async () => {
        expect(
          await getEstimatedDistancesM([WEST_POINT], OUTSIDE_POINT),
        ).toEqual([null]);
      });
    });
  },
);

describe.skipIf(!server.hasMapExtensions)('road connectivity', () => {
  it('ignores a nearer road that is not connected to the network', async () => {
    const network = createRoadNetwork();
    network.addWay(ROAD, [-150, -60], [-50, -60]);
    await server.importMap(network);

    const from = toCoordinates([-100, -60]);
    expect(await getRouteDistanceM(server, from)).toBe(DIRECT_DISTANCE_M);
  });

  it('does not drive across nodes that the extract omits', async () => {
    const network = createRoadNetwork();
    network.removeNode([200, 0]);
    await server.importMap(network);

    expect(await getRouteDistanceM(server)).toBe(DETOUR_DISTANCE_M);
  });

  it('widens the search for a detour far from both ends', async () => {
    const osm = createOsmBuilder();
    osm.addWay(ROAD, [0, 0], [0, 4_000]);
    osm.addWay(ROAD, [0, 4_000], [400, 4_000]);
    osm.addWay(ROAD, [400, 4_000], [400, 0]);
    osm.addWay(ROAD, [-200, 0], [0, 0]);
    osm.addWay(ROAD, [400, 0], [600, 0]);
    await server.importMap(osm);

    expect(await getRouteDistanceM(server)).toBe(8_600);
  });

  it('answers noRoute between two separate networks', async () => {
    const osm = createOsmBuilder();
    osm.addWay(ROAD, [-200, 0], [0, 0]);
    osm.addWay(ROAD, [400, 0], [600, 0]);
    await server.importMap(osm);

    const { body } = await server
      .requestRoute(WEST_POINT, EAST_POINT)
      .expect(422);

    expect(body.code).toBe('noRoute');
  });
});
