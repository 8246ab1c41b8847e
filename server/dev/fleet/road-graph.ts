import { HOUR_MS } from '../../src/clock.ts';
import type {
  OsmEntity,
  OsmNode,
  OsmWay,
} from '../../src/geo/import/osm-entities.ts';
import { getDistanceM } from '../../src/geometry/distance.ts';

/** Typical speeds in town traffic. The fleet drives on no other `highway` value. */
const SPEEDS_KMH: Partial<Record<string, number>> = {
  trunk: 65,
  primary: 52,
  secondary: 44,
  tertiary: 36,
  unclassified: 36,
  residential: 25,
  living_street: 12,
};

export interface RoadEdge {
  from: OsmNode;
  to: OsmNode;
  durationMs: number;
}

/** The outgoing edges of each road node. */
export type RoadGraph = Map<OsmNode, RoadEdge[]>;

/** The last edge of the quickest route to each reachable node. */
export type RouteTree = Map<OsmNode, RoadEdge>;

/** Returns a function that resolves the node references of a way in `entities`. */
export function createNodeResolver(
  entities: OsmEntity[],
): (way: OsmWay) => OsmNode[] {
  const nodesById = new Map(
    entities
      .filter(entity => entity.type === 'node')
      .map(node => [node.id, node]),
  );
  return way => way.refs.flatMap(nodeId => nodesById.get(nodeId) ?? []);
}

function addEdges(graph: RoadGraph, nodes: OsmNode[], speedKmh: number): void {
  nodes.forEach((from, index) => {
    const to = nodes[index + 1];
    if (to) {
      const durationMs = (getDistanceM(from, to) / 1_000 / speedKmh) * HOUR_MS;
      graph.set(from, [...(graph.get(from) ?? []), { from, to, durationMs }]);
    }
  });
}

/** The graph is in memory, so the fleet also drives on a PostgreSQL without pgRouting. */
export function buildRoadGraph(entities: OsmEntity[]): RoadGraph {
  const resolveNodes = createNodeResolver(entities);
  const graph: RoadGraph = new Map();
  for (const way of entities.filter(entity => entity.type === 'way')) {
    const { highway = '', oneway, junction } = way.tags ?? {};
    const speedKmh = SPEEDS_KMH[highway.replace(/_link$/, '')];
    if (speedKmh && oneway !== '-1') {
      addEdges(graph, resolveNodes(way), speedKmh);
    }
    if (speedKmh && oneway !== 'yes' && junction !== 'roundabout') {
      addEdges(graph, resolveNodes(way).reverse(), speedKmh);
    }
  }
  return graph;
}

/** Queue-based Bellman-Ford. Iterating over a Set also visits the items added meanwhile. */
export function buildRouteTree(graph: RoadGraph, origin: OsmNode): RouteTree {
  const tree: RouteTree = new Map();
  const durationsMs = new Map([[origin, 0]]);
  const getDurationMs = (node: OsmNode) => durationsMs.get(node) ?? Infinity;
  const queue = new Set([origin]);
  for (const node of queue) {
    queue.delete(node);
    for (const edge of graph.get(node) ?? []) {
      const durationMs = getDurationMs(node) + edge.durationMs;
      if (durationMs < getDurationMs(edge.to)) {
        durationsMs.set(edge.to, durationMs);
        tree.set(edge.to, edge);
        queue.add(edge.to);
      }
    }
  }
  return tree;
}

/** Returns the edges from the origin of `tree` to `destination`. */
export function traceRoute(tree: RouteTree, destination: OsmNode): RoadEdge[] {
  const edges: RoadEdge[] = [];
  for (let edge = tree.get(destination); edge; edge = tree.get(edge.from)) {
    edges.push(edge);
  }
  return edges.reverse();
}
