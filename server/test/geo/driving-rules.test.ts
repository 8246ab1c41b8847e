import { describe, expect, it } from 'vitest';
import { getDrivingRules } from '../../src/geo/import/car-profile.ts';
import { findTravelEstimates } from '../../src/geo/route-service.ts';
import { startMapServer } from './support/map-server.ts';
import {
  createOsmBuilder,
  createSquare,
  toCoordinates,
} from './support/osm-builder.ts';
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

/** Imports the road network with one relation. `selectMembers` picks its members from the network. */
async function importRestriction(tags, selectMembers = selectStraightOn) {
  const network = createRoadNetwork();
  network.addRelation({ type: 'restriction', ...tags }, selectMembers(network));
  await server.importMap(network);
}

function selectStraightOn({ westRoad, westJunction, directRoad }) {
  return { from: westRoad, via: westJunction, to: directRoad };
}

function selectThroughRoute({ westRoad, directRoad, eastRoad }) {
  return { from: westRoad, via: directRoad, to: eastRoad };
}

describe('getDrivingRules', () => {
  it.each([
    ['50', 30],
    ['20 mph', 19.3],
    ['DE:urban', 24],
    ['0', 24],
  ])(
    'turns maxspeed=%s on a residential road into %d km/h',
    (maxspeed, expectedKmh) => {
      expect(getDrivingRules({ ...ROAD, maxspeed }).speedKmh).toBeCloseTo(
        expectedKmh,
        1,
      );
    },
  );
});

describe.skipIf(!server.hasMapExtensions)('one-way roads', () => {
  it.each([
    [{ oneway: 'yes' }, [DIRECT_DISTANCE_M, DETOUR_DISTANCE_M]],
    [{ oneway: '-1' }, [DETOUR_DISTANCE_M, DIRECT_DISTANCE_M]],
    [{ highway: 'motorway' }, [DIRECT_DISTANCE_M, DETOUR_DISTANCE_M]],
  ])(
    'uses a road with %o in one direction',
    async (tags, expectedDistancesM) => {
      await server.importMap(createRoadNetwork(tags));

      expect([
        await getRouteDistanceM(server, WEST_POINT, EAST_POINT),
        await getRouteDistanceM(server, EAST_POINT, WEST_POINT),
      ]).toEqual(expectedDistancesM);
    },
  );

  it('follows the direction of a roundabout with one exit', async () => {
    const osm = createOsmBuilder();
    osm.addWay(ROAD, [-200, 0], [0, 0]);
    osm.addWay(
      { ...ROAD, junction: 'roundabout' },
      ...createSquare([0, 0], 100),
    );
    await server.importMap(osm);

    expect(
      await getRouteDistanceM(server, toCoordinates([50, 0]), WEST_POINT),
    ).toBe(450);
  });
});

describe.skipIf(!server.hasMapExtensions)('access', () => {
  it.each([
    { highway: 'footway' },
    { access: 'private' },
    { access: 'yes', motor_vehicle: 'no' },
    { access: 'destination' },
  ])('keeps through traffic off a road with %o', async tags => {
    await server.importMap(createRoadNetwork(tags));

    expect(await getRouteDistanceM(server)).toBe(DETOUR_DISTANCE_M);
  });

  it('lets motorcar=yes override access=no', async () => {
    await server.importMap(
      createRoadNetwork({ access: 'no', motorcar: 'yes' }),
    );

    expect(await getRouteDistanceM(server)).toBe(DIRECT_DISTANCE_M);
  });

  it('reaches a point on a road with access=destination', async () => {
    await server.importMap(createRoadNetwork({ access: 'destination' }));

    expect(
      await getRouteDistanceM(server, WEST_POINT, toCoordinates([150, 0])),
    ).toBe(250);
  });

  it.each([
    [{ barrier: 'bollard' }, DETOUR_DISTANCE_M],
    [{ barrier: 'gate', access: 'private' }, DETOUR_DISTANCE_M],
    [{ barrier: 'gate' }, DIRECT_DISTANCE_M],
  ])(
    'with %o on the direct road, drives %d m',
    async (tags, expectedDistanceM) => {
      const network = createRoadNetwork();
      network.addNode([200, 0], tags);
      await server.importMap(network);

      expect(await getRouteDistanceM(server)).toBe(expectedDistanceM);
    },
  );
});

describe.skipIf(!server.hasMapExtensions)('turn restrictions', () => {
  const NO_STRAIGHT_ON = { restriction: 'no_straight_on' };
  const DETOUR_POINT = toCoordinates([0, 100]);

  it('avoids a forbidden turn', async () => {
    await importRestriction(NO_STRAIGHT_ON);

    expect(await getRouteDistanceM(server)).toBe(DETOUR_DISTANCE_M);
  });

  it('allows the opposite direction of a forbidden turn', async () => {
    await importRestriction(NO_STRAIGHT_ON);

    expect(await getRouteDistanceM(server, EAST_POINT, WEST_POINT)).toBe(
      DIRECT_DISTANCE_M,
    );
  });

  it('avoids a forbidden turn into a road that holds another origin', async () => {
    await importRestriction(NO_STRAIGHT_ON);

    const [estimate] = await findTravelEstimates(
      server.context,
      [WEST_POINT, toCoordinates([100, 0])],
      EAST_POINT,
    );

    expect(roundDistanceM(estimate.distanceM)).toBe(DETOUR_DISTANCE_M);
  });

  it('takes a mandatory turn', async () => {
    await importRestriction({ restriction: 'only_left_turn' }, network => ({
      ...selectStraightOn(network),
      to: network.detour,
    }));

    expect(await getRouteDistanceM(server)).toBe(DETOUR_DISTANCE_M);
  });

  it('applies a restriction with a via way only to traffic from its from way', async () => {
    await importRestriction(NO_STRAIGHT_ON, selectThroughRoute);

    const estimates = await findTravelEstimates(
      server.context,
      [WEST_POINT, DETOUR_POINT],
      EAST_POINT,
    );

    expect(estimates.map(({ distanceM }) => roundDistanceM(distanceM))).toEqual(
      [DETOUR_DISTANCE_M, DIRECT_DISTANCE_M],
    );
  });

  it.each([
    { ...NO_STRAIGHT_ON, except: 'psv;motorcar' },
    { 'restriction:hgv': 'no_straight_on' },
  ])('ignores %o, which does not apply to cars', async tags => {
    await importRestriction(tags);

    expect(await getRouteDistanceM(server)).toBe(DIRECT_DISTANCE_M);
  });

  it('ignores a mandatory turn into a way that the extract omits', async () => {
    await importRestriction({ restriction: 'only_right_turn' }, network => ({
      ...selectStraightOn(network),
      to: { type: 'way', id: 999 },
    }));

    expect(await getRouteDistanceM(server)).toBe(DIRECT_DISTANCE_M);
  });

  it('answers noRoute when every path takes a forbidden turn', async () => {
    await importRestriction({ restriction: 'no_exit' }, network => ({
      ...selectStraightOn(network),
      to: [network.directRoad, network.detour],
    }));

    const { body } = await server
      .requestRoute(WEST_POINT, EAST_POINT)
      .expect(422);

    expect(body.code).toBe('noRoute');
  });
});
