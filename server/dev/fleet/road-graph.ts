import { HOUR_MS } from '../../src/clock.ts';
import { getDrivingRules } from '../../src/geo/import/car-profile.ts';
import type {
  OsmEntity,
  OsmNode,
  OsmWay,
} from '../../src/geo/import/osm-entities.ts';
import { getDistanceM } from '../../src/geometry/distance.ts';
import type { Coordinates } from '../../src/http/common-schemas.ts';

export interface RoadNode extends Coordinates {
  /** The node's index in its graph. */
  index: number;
  outgoingEdges: RoadEdge[];
}

export interface RoadEdge {
  from: RoadNode;
  to: RoadNode;
  durationMs: number;
}

/** By node index, the last edge of the quickest route to that node. Undefined for the origin and for unreachable nodes. */
export type RouteTree = (RoadEdge | undefined)[];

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

function addEdges(nodes: RoadNode[], speedKmh: number): void {
  nodes.forEach((from, index) => {
    const to = nodes[index + 1];
    if (to) {
      const durationMs = (getDistanceM(from, to) / 1_000 / speedKmh) * HOUR_MS;
      from.outgoingEdges.push({ from, to, durationMs });
    }
  });
}

/** The graph is in memory, so the fleet also drives on a PostgreSQL without pgRouting. */
export function buildRoadGraph(entities: OsmEntity[]): RoadNode[] {
  const resolveNodes = createNodeResolver(entities);
  const nodesById = new Map<number, RoadNode>();
  const getRoadNode = ({ id, lat, lon }: OsmNode) => {
    const node = nodesById.get(id) ?? {
      lat,
      lon,
      index: nodesById.size,
      outgoingEdges: [],
    };
    nodesById.set(id, node);
    return node;
  };
  for (const way of entities.filter(entity => entity.type === 'way')) {
    const rules = getDrivingRules(way.tags ?? {});
    if (rules?.allowsForward) {
      addEdges(resolveNodes(way).map(getRoadNode), rules.speedKmh);
    }
    if (rules?.allowsBackward) {
      addEdges(resolveNodes(way).map(getRoadNode).reverse(), rules.speedKmh);
    }
  }
  return [...nodesById.values()];
}

/** Queue-based Bellman-Ford. The loop also visits the nodes that it appends to `queue`. */
export function buildRouteTree(graph: RoadNode[], origin: RoadNode): RouteTree {
  const tree: RouteTree = graph.map(() => undefined);
  const durationsMs = graph.map(node => (node === origin ? 0 : Infinity));
  const isQueued = graph.map(node => node === origin);
  const getDurationMs = ({ index }: RoadNode) => durationsMs[index] ?? Infinity;
  const queue = [origin];
  for (const node of queue) {
    isQueued[node.index] = false;
    for (const edge of node.outgoingEdges) {
      const { index } = edge.to;
      const durationMs = getDurationMs(node) + edge.durationMs;
      if (durationMs >= getDurationMs(edge.to)) {
        continue;
      }
      durationsMs[index] = durationMs;
      tree[index] = edge;
      if (!isQueued[index]) {
        isQueued[index] = true;
        queue.push(edge.to);
      }
    }
  }
  return tree;
}

/** Returns the edges from the origin of `tree` to `destination`. */
export function traceRoute(tree: RouteTree, destination: RoadNode): RoadEdge[] {
  const edges: RoadEdge[] = [];
  for (let edge = tree[destination.index]; edge; edge = tree[edge.from.index]) {
    edges.push(edge);
  }
  return edges.reverse();
}
