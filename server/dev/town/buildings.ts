import type { SeededRandom } from '../seeded-random.ts';
import { containsPoint, getVertex } from './polygons.ts';
import type { Street, StreetNode } from './street-network.ts';
import type { Block } from './town-plan.ts';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  interpolatePoint,
  isNearAny,
  rotateLeft,
  subtractVectors,
  translatePoint,
  type Vector,
} from './vectors.ts';
import { ZONING_RULES, type ZoningRules } from './zoning-rules.ts';

const STREET_CLEARANCE_M = 7.5;
/** Advance along the street after a footprint did not fit. */
const RETRY_STEP_M = 5;

interface Frontage {
  street: Street;
  /** Fractional index into `street.nodes`. */
  streetPosition: number;
  isOnLeftSide: boolean;
}

interface Lot extends Frontage {
  footprint: Vector[];
}

interface Building {
  footprint: Vector[];
  streetName: string;
  houseNumber: number;
}

/** `position` is a fractional vertex index. */
function getRingPoint(ring: Vector[], position: number): Vector {
  const index = Math.floor(position);
  return interpolatePoint(
    getVertex(ring, index),
    getVertex(ring, index + 1),
    position - index,
  );
}

/** Returns the vertices and edge midpoints of `ring`. */
function densifyRing(ring: Vector[]): Vector[] {
  return ring.flatMap((vertex, index) => [
    vertex,
    getRingPoint(ring, index + 0.5),
  ]);
}

function getFrontage(ring: StreetNode[], position: number): Frontage {
  const index = Math.floor(position);
  const node = getVertex(ring, index);
  const nextNode = getVertex(ring, index + 1);
  const street = node.edges.get(nextNode);
  if (!street) {
    throw new Error(`ring has no street after vertex ${index}`);
  }
  const nodeIndex = street.nodes.indexOf(node);
  const isOnLeftSide = street.nodes[nodeIndex + 1] === nextNode;
  const streetPosition =
    nodeIndex + (position - index) * (isOnLeftSide ? 1 : -1);
  return { street, streetPosition, isOnLeftSide };
}

/** Returns a rectangle to the left of the street segment from `start` to `end`. */
function createFootprint(
  start: Vector,
  end: Vector,
  setbackM: number,
  depthM: number,
): Vector[] {
  const normal = rotateLeft(getDirection(start, end));
  return [
    translatePoint(start, normal, setbackM),
    translatePoint(end, normal, setbackM),
    translatePoint(end, normal, setbackM + depthM),
    translatePoint(start, normal, setbackM + depthM),
  ];
}

/** Separating axis test for one of two convex, counterclockwise rings. */
function hasSeparatingEdge(ring: Vector[], otherRing: Vector[]): boolean {
  return ring.some((vertex, index) => {
    const edge = subtractVectors(getVertex(ring, index + 1), vertex);
    return otherRing.every(
      point => getCrossProduct(edge, subtractVectors(point, vertex)) <= 0,
    );
  });
}

function areDisjoint(first: Vector[], second: Vector[]): boolean {
  return hasSeparatingEdge(first, second) || hasSeparatingEdge(second, first);
}

function generateLots(
  ring: StreetNode[],
  rules: ZoningRules,
  random: SeededRandom,
): Lot[] {
  const streetPoints = densifyRing(ring);
  const lots: Lot[] = [];
  const isVacant = (footprint: Vector[]) =>
    footprint.every(
      corner =>
        !isNearAny(corner, streetPoints, STREET_CLEARANCE_M) &&
        containsPoint(ring, corner),
    ) && lots.every(lot => areDisjoint(lot.footprint, footprint));

  let position = 0;
  while (position < ring.length) {
    const index = Math.floor(position);
    const edgeLengthM = getDistance(
      getVertex(ring, index),
      getVertex(ring, index + 1),
    );
    const endPosition =
      position + random.nextFloat(...rules.buildingWidthM) / edgeLengthM;
    const start = getRingPoint(ring, position);
    const end = getRingPoint(ring, endPosition);
    const footprint = createFootprint(
      start,
      end,
      random.nextFloat(...rules.setbackM),
      random.nextFloat(...rules.buildingDepthM),
    );
    if (
      getDistance(start, end) >= rules.buildingWidthM[0] &&
      isVacant(footprint)
    ) {
      lots.push({
        footprint,
        ...getFrontage(ring, (position + endPosition) / 2),
      });
      position =
        endPosition + random.nextFloat(...rules.buildingGapM) / edgeLengthM;
    } else {
      position += RETRY_STEP_M / edgeLengthM;
    }
  }
  return lots;
}

/** Numbers ascend along each street: odd on its left side, even on its right. */
function assignHouseNumbers(lots: Lot[]): Building[] {
  const lastNumbers = new Map<string, number>();
  return lots
    .toSorted((first, second) => first.streetPosition - second.streetPosition)
    .map(({ footprint, street, isOnLeftSide }) => {
      const sideKey = `${street.name} ${isOnLeftSide}`;
      const houseNumber =
        (lastNumbers.get(sideKey) ?? (isOnLeftSide ? -1 : 0)) + 2;
      lastNumbers.set(sideKey, houseNumber);
      return { footprint, streetName: street.name, houseNumber };
    });
}

export function generateBuildings(
  blocks: Block[],
  random: SeededRandom,
): Building[] {
  const rulesByLandUse: Partial<Record<Block['landUse'], ZoningRules>> =
    ZONING_RULES;
  return assignHouseNumbers(
    blocks.flatMap(({ ring, frontageRing = ring, landUse }) => {
      const rules = rulesByLandUse[landUse];
      return rules ? generateLots(frontageRing, rules, random) : [];
    }),
  );
}
