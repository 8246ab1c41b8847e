import { sampleSpline } from './curves.ts';
import { getSignedArea, getVertex } from './polygons.ts';
import { MAIN_ROADS, parsePath, type RoadClass } from './town-layout.ts';
import type { Vector } from './vectors.ts';

export interface StreetNode extends Vector {
  /** The street that leads to each adjacent node. */
  edges: Map<StreetNode, Street>;
}

export interface Street {
  name: string;
  roadClass: RoadClass;
  isOneWay: boolean;
  nodes: StreetNode[];
}

export function createStreetNode({ x, y }: Vector): StreetNode {
  return { x, y, edges: new Map() };
}

/** Adds an edge between each pair of consecutive nodes of `street`. */
export function connectNodes(street: Street): void {
  street.nodes.slice(1).forEach((node, index) => {
    const previousNode = getVertex(street.nodes, index);
    previousNode.edges.set(node, street);
    node.edges.set(previousNode, street);
  });
}

export function createMainRoads(): Street[] {
  const nodesByPosition = new Map<string, StreetNode>();
  const getSharedNode = (point: Vector) => {
    const key = `${point.x},${point.y}`;
    const node = nodesByPosition.get(key) ?? createStreetNode(point);
    nodesByPosition.set(key, node);
    return node;
  };
  const streets = MAIN_ROADS.map(({ name, roadClass, path }) => ({
    name,
    roadClass,
    isOneWay: false,
    nodes: sampleSpline(parsePath(path)).map(getSharedNode),
  }));
  streets.forEach(connectNodes);
  return streets;
}

/** Returns the node that the sharpest left turn leads to, arriving at `node` from `previousNode`. */
function getLeftmostNeighbor(
  previousNode: StreetNode,
  node: StreetNode,
): StreetNode {
  const getAngle = ({ x, y }: Vector) => Math.atan2(y - node.y, x - node.x);
  const neighbors = [...node.edges.keys()].sort(
    (first, second) => getAngle(first) - getAngle(second),
  );
  return getVertex(neighbors, neighbors.indexOf(previousNode) - 1);
}

/** Returns the bounded faces of the planar street graph, as counterclockwise rings. */
export function traceFaces(streets: Street[]): StreetNode[][] {
  const unvisitedEdges = new Map(
    streets
      .flatMap(street => street.nodes)
      .map(node => [node, new Set(node.edges.keys())]),
  );
  const faces: StreetNode[][] = [];
  for (const [firstNode, neighbors] of unvisitedEdges) {
    for (const secondNode of neighbors) {
      const face: StreetNode[] = [];
      let [node, nextNode] = [firstNode, secondNode];
      while (unvisitedEdges.get(node)?.delete(nextNode)) {
        face.push(node);
        [node, nextNode] = [nextNode, getLeftmostNeighbor(node, nextNode)];
      }
      faces.push(face);
    }
  }
  return faces.filter(face => getSignedArea(face) > 0);
}
