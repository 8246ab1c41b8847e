import { sumBy } from '../../src/collections.ts';
import type { OsmEntity } from '../../src/geo/import/osm-entities.ts';
import { getDistanceM } from '../../src/geometry/distance.ts';
import type { Coordinates } from '../../src/http/common-schemas.ts';
import { createSeededRandom } from '../seeded-random.ts';
import {
  buildRoadGraph,
  buildRouteTree,
  createNodeResolver,
  type RoadNode,
  type RouteTree,
} from './road-graph.ts';

const SITE_COUNT = 48;
/** Keeps drives short in a large extract. */
const SERVICE_RADIUS_M = 2_600;

interface Address extends Coordinates {
  formattedAddress: string;
}

/** An address that the fleet visits. */
export interface Site extends Address {
  roadNode: RoadNode;
  routeTree: RouteTree;
}

export interface ServiceArea {
  depot: Site;
  customerSites: Site[];
}

function getMeanCoordinates(points: Coordinates[]): Coordinates {
  return {
    lat: sumBy(points, point => point.lat) / points.length,
    lon: sumBy(points, point => point.lon) / points.length,
  };
}

function findNearest<Point extends Coordinates>(
  points: Point[],
  target: Coordinates,
): Point {
  let nearestPoint: Point | undefined;
  let minDistanceM = Infinity;
  for (const point of points) {
    const distanceM = getDistanceM(point, target);
    if (distanceM < minDistanceM) {
      nearestPoint = point;
      minDistanceM = distanceM;
    }
  }
  if (!nearestPoint) {
    throw new Error(
      'The demo needs a map with roads and with addr:street and addr:housenumber tags',
    );
  }
  return nearestPoint;
}

function listAddresses(entities: OsmEntity[]): Address[] {
  const resolveNodes = createNodeResolver(entities);
  return entities.flatMap(entity => {
    const {
      'addr:street': street,
      'addr:housenumber': houseNumber,
      'addr:city': city,
    } = entity.tags ?? {};
    if (!street || !houseNumber || entity.type === 'relation') {
      return [];
    }
    const nodes =
      entity.type === 'way' ? resolveNodes(entity).slice(1) : [entity];
    const formattedAddress = [`${street} ${houseNumber}`, city]
      .filter(Boolean)
      .join(', ');
    return nodes.length > 0
      ? { ...getMeanCoordinates(nodes), formattedAddress }
      : [];
  });
}

function hasRoute(from: Site, to: Site): boolean {
  return from.routeTree[to.roadNode.index] !== undefined;
}

/** Picks a depot and customers around the map's centre, all reachable from each other. */
export function createServiceArea(entities: OsmEntity[]): ServiceArea {
  const random = createSeededRandom('service area');
  const allAddresses = listAddresses(entities);
  const center = findNearest(allAddresses, getMeanCoordinates(allAddresses));
  const addresses = allAddresses.filter(
    address => getDistanceM(address, center) < SERVICE_RADIUS_M,
  );
  const graph = buildRoadGraph(entities);
  const sites = Array.from({ length: SITE_COUNT }, () => {
    const address = random.pickItem(addresses);
    const roadNode = findNearest(graph, address);
    return { ...address, roadNode, routeTree: buildRouteTree(graph, roadNode) };
  });
  return sites
    .map(depot => ({
      depot,
      customerSites: sites.filter(
        site => hasRoute(depot, site) && hasRoute(site, depot),
      ),
    }))
    .reduce((largestArea, area) =>
      area.customerSites.length > largestArea.customerSites.length
        ? area
        : largestArea,
    );
}
