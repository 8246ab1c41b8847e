import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startMapServer } from './support/map-server.ts';
import {
  createRoadNetwork,
  DIRECT_DISTANCE_M,
  getRouteDistanceM,
  ROAD,
} from './support/road-network.ts';

const server = await startMapServer();

/** A grid of 16 positions makes ways repeat nodes, cross themselves and overlap each other. */
const positionArbitrary = fc.tuple(
  fc.constantFrom(0, 100, 200, 300),
  fc.constantFrom(1_000, 1_100, 1_200, 1_300),
);
const wayArbitrary = fc.record({
  tags: fc.constantFrom(
    ROAD,
    { natural: 'coastline' },
    { building: 'yes', 'addr:street': 'Mill Lane', 'addr:housenumber': '1' },
    {},
  ),
  positions: fc.array(positionArbitrary, { maxLength: 6 }),
  isClosed: fc.boolean(),
});

describe.skipIf(!server.hasMapExtensions)('importMap', () => {
  it('imports the valid part of data with malformed ways and relations', async () => {
    const network = createRoadNetwork();
    const addWay = ({ tags, positions, isClosed }) =>
      network.addWay(
        tags,
        ...positions,
        ...positions.slice(0, isClosed ? 1 : 0),
      );
    const wayGroups = fc.sample(
      fc.tuple(wayArbitrary, wayArbitrary, wayArbitrary),
      { seed: 1, numRuns: 200 },
    );
    for (const wayGroup of wayGroups) {
      const [first, second, third] = wayGroup.map(addWay);
      network.addRelation(
        { type: 'multipolygon', natural: 'water' },
        { outer: [first, second], inner: third },
      );
      network.addRelation(
        { type: 'restriction', restriction: 'only_left_turn' },
        { from: first, via: second, to: third },
      );
    }
    network.removeNode([100, 1_100]);
    // Unconnected, the smaller of the two road networks would be dropped.
    network.addWay(ROAD, [0, 300], [0, 1_000]);

    await server.importMap(network);

    expect(await getRouteDistanceM(server)).toBe(DIRECT_DISTANCE_M);
  });
});
