import type { SeededRandom } from '../seeded-random.ts';
import { sampleCurve, VERTEX_SPACING_M } from './curves.ts';
import { containsPoint, getInwardNormal, getVertex } from './polygons.ts';
import { isNearRiver } from './river.ts';
import type { StreetNode } from './street-network.ts';
import {
  getDirection,
  getDistance,
  getDotProduct,
  isNearAny,
  type Vector,
} from './vectors.ts';

const MIN_STREET_SPACING_M = 58;
/** Cosine of the largest angle between a new street's chord and the normal at either end. */
const MIN_ALIGNMENT = 0.7;
/** The search is quadratic in the endpoint count, so a long ring is sampled. */
const MAX_ENDPOINT_COUNT = 50;
const MISALIGNMENT_PENALTY = 2.5;
/** Favours crossroads over staggered T-junctions. */
const CROSSROADS_COST_FACTOR = 0.72;
/** The vertices on each side of a junction where no other junction is added. */
const JUNCTION_CLEARANCE_OFFSETS = [-2, -1, 1, 2];

interface SplitEndpoint {
  index: number;
  node: StreetNode;
  normal: Vector;
  costFactor: number;
}

interface BlockSplit {
  start: SplitEndpoint;
  end: SplitEndpoint;
  innerPoints: Vector[];
}

function isJunction(node: StreetNode): boolean {
  return node.edges.size > 2;
}

function canAddJunction(ring: StreetNode[], index: number): boolean {
  const node = getVertex(ring, index);
  const isCorner =
    node.edges.get(getVertex(ring, index - 1)) !==
    node.edges.get(getVertex(ring, index + 1));
  const isNearJunction = JUNCTION_CLEARANCE_OFFSETS.some(offset =>
    isJunction(getVertex(ring, index + offset)),
  );
  return !isCorner && !isNearJunction && !isNearRiver(node);
}

/** Lower for a short street that halves the ring and meets it at right angles. */
function getSplitCost(
  ring: StreetNode[],
  start: SplitEndpoint,
  end: SplitEndpoint,
): number {
  const direction = getDirection(start.node, end.node);
  const alignment = Math.min(
    getDotProduct(direction, start.normal),
    -getDotProduct(direction, end.normal),
  );
  if (alignment < MIN_ALIGNMENT) {
    return Infinity;
  }
  const edgeCount = end.index - start.index;
  const shorterArcM =
    Math.min(edgeCount, ring.length - edgeCount) * VERTEX_SPACING_M;
  return (
    (Math.sqrt(getDistance(start.node, end.node)) / shorterArcM) *
    (1 + MISALIGNMENT_PENALTY * (1 - alignment)) *
    start.costFactor *
    end.costFactor
  );
}

function isValidSplit(
  ring: StreetNode[],
  { start, end, innerPoints }: BlockSplit,
): boolean {
  return (
    !innerPoints.some(isNearRiver) &&
    innerPoints.every(point => {
      const endpointDistanceM = Math.min(
        getDistance(point, start.node),
        getDistance(point, end.node),
      );
      const clearanceM = Math.min(
        MIN_STREET_SPACING_M,
        0.8 * endpointDistanceM,
      );
      return !isNearAny(point, ring, clearanceM) && containsPoint(ring, point);
    })
  );
}

/** Returns the cheapest street that divides `ring` in two, or undefined if none fits. */
export function findBlockSplit(
  ring: StreetNode[],
  random: SeededRandom,
): BlockSplit | undefined {
  const stride = Math.ceil(ring.length / MAX_ENDPOINT_COUNT);
  const endpoints = [...ring.entries()]
    .filter(
      ([index, node]) =>
        (index % stride === 0 || isJunction(node)) &&
        canAddJunction(ring, index),
    )
    .map(([index, node]) => ({
      index,
      node,
      normal: getInwardNormal(ring, index),
      costFactor:
        random.nextFloat(1, 1.35) *
        (isJunction(node) ? CROSSROADS_COST_FACTOR : 1),
    }));
  const candidates = endpoints
    .flatMap((start, index) =>
      endpoints
        .slice(index + 1)
        .map(end => ({ start, end, cost: getSplitCost(ring, start, end) })),
    )
    .filter(({ cost }) => Number.isFinite(cost))
    .sort((first, second) => first.cost - second.cost);

  for (const { start, end } of candidates) {
    const innerPoints = sampleCurve(
      { point: start.node, tangent: start.normal },
      { point: end.node, tangent: { x: -end.normal.x, y: -end.normal.y } },
    );
    const split = { start, end, innerPoints };
    if (isValidSplit(ring, split)) {
      return split;
    }
  }
  return undefined;
}
