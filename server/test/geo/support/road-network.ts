import { createOsmBuilder, toCoordinates } from './osm-builder.ts';

export const ROAD = { highway: 'residential' };
export const WEST_POINT = toCoordinates([-100, 0]);
export const EAST_POINT = toCoordinates([500, 0]);
export const DIRECT_DISTANCE_M = 600;
export const DETOUR_DISTANCE_M = 1_200;

/**
 * Builds a direct road with `directRoadTags`, and a detour around it.
 *
 *              ┌── detour ──┐
 *   ─westRoad──┴─directRoad─┴──eastRoad─
 */
export function createRoadNetwork(directRoadTags = {}) {
  const osm = createOsmBuilder();
  return {
    ...osm,
    westRoad: osm.addWay(ROAD, [-200, 0], [0, 0]),
    westJunction: osm.addNode([0, 0]),
    directRoad: osm.addWay(
      { ...ROAD, ...directRoadTags },
      [0, 0],
      [200, 0],
      [400, 0],
    ),
    detour: osm.addWay(ROAD, [0, 0], [0, 300], [400, 300], [400, 0]),
    eastRoad: osm.addWay(ROAD, [400, 0], [600, 0]),
  };
}

/** Rounds to 50 m: fixtures are laid out on a sphere, and routes are measured on the ellipsoid. */
export const roundDistanceM = distanceM => Math.round(distanceM / 50) * 50;

export async function getRouteDistanceM(
  server,
  from = WEST_POINT,
  to = EAST_POINT,
) {
  const { body } = await server.requestRoute(from, to).expect(200);
  return roundDistanceM(body.distanceM);
}
