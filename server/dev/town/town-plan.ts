import type { SeededRandom } from '../seeded-random.ts';
import { findBlockSplit } from './block-split.ts';
import { VERTEX_SPACING_M } from './curves.ts';
import {
  containsPoint,
  getInwardNormal,
  getMeanPoint,
  getSignedArea,
  getVertex,
  sliceRing,
} from './polygons.ts';
import { isNearRiver } from './river.ts';
import {
  createStreetNameGenerator,
  type StreetNameGenerator,
} from './street-names.ts';
import {
  connectNodes,
  createMainRoads,
  createStreetNode,
  traceFaces,
  type Street,
  type StreetNode,
} from './street-network.ts';
import type { Zoning } from './town-layout.ts';
import { isNearAny, translatePoint } from './vectors.ts';
import { findZoning, ZONING_RULES } from './zoning-rules.ts';

const MAX_RURAL_BLOCK_AREA_M2 = 700_000;
const MEADOW_PROBABILITY = 0.12;
const MAX_PARK_AREA_M2 = 150_000;
const PARK_PROBABILITY = 0.035;
const DEAD_END_NODE_COUNT = 4;
const DEAD_END_CLEARANCE_M = 68;

export interface Block {
  /** The surrounding streets, counterclockwise. */
  ring: StreetNode[];
  /** `ring` with both sides of the block's dead end spliced in. */
  frontageRing?: StreetNode[];
  landUse: Zoning | 'park' | 'meadow' | 'farmland';
}

interface TownPlan {
  streets: Street[];
  blocks: Block[];
}

interface PlanBuilder extends TownPlan {
  random: SeededRandom;
  generateName: StreetNameGenerator;
}

/** Appends `nodes` to a residential street that ends at their first node. Returns false if there is none. */
function extendStreet(nodes: StreetNode[]): boolean {
  const junction = getVertex(nodes, 0);
  const street = [...junction.edges.values()].find(
    candidate =>
      candidate.roadClass === 'residential' &&
      (candidate.nodes[0] === junction || candidate.nodes.at(-1) === junction),
  );
  if (!street) {
    return false;
  }
  if (street.nodes[0] === junction) {
    street.nodes.unshift(...nodes.slice(1).reverse());
  } else {
    street.nodes.push(...nodes.slice(1));
  }
  connectNodes(street);
  return true;
}

function addStreet({ streets }: PlanBuilder, street: Street): void {
  connectNodes(street);
  streets.push(street);
}

/** Both ends are on the existing network, so even a one-way street keeps it strongly connected. */
function addThroughStreet(
  builder: PlanBuilder,
  nodes: StreetNode[],
  zoning: Zoning | undefined,
): void {
  if (extendStreet(nodes) || extendStreet(nodes.toReversed())) {
    return;
  }
  addStreet(builder, {
    name: builder.generateName('throughStreet'),
    roadClass: zoning ? 'residential' : 'unclassified',
    isOneWay: builder.random.nextBoolean(
      zoning ? ZONING_RULES[zoning].oneWayProbability : 0,
    ),
    nodes,
  });
}

/** Adds a dead end at a random vertex, if it fits there, and returns the resulting ring. */
function addDeadEnd(builder: PlanBuilder, ring: StreetNode[]): StreetNode[] {
  const junction = builder.random.pickItem(ring);
  const index = ring.indexOf(junction);
  const normal = getInwardNormal(ring, index);
  const nodes = Array.from({ length: DEAD_END_NODE_COUNT }, (_, nodeIndex) =>
    createStreetNode(
      translatePoint(junction, normal, (nodeIndex + 1) * VERTEX_SPACING_M),
    ),
  );
  const lastNode = getVertex(nodes, -1);
  if (
    isNearAny(lastNode, ring, DEAD_END_CLEARANCE_M) ||
    !containsPoint(ring, lastNode)
  ) {
    return ring;
  }
  addStreet(builder, {
    name: builder.generateName('deadEnd'),
    roadClass: 'living_street',
    isOneWay: false,
    nodes: [junction, ...nodes],
  });
  return ring.toSpliced(
    index,
    0,
    junction,
    ...nodes,
    ...nodes.toReversed().slice(1),
  );
}

function addBlock(
  builder: PlanBuilder,
  ring: StreetNode[],
  zoning: Zoning | undefined,
): void {
  const { blocks, random } = builder;
  if (ring.some(isNearRiver)) {
    blocks.push({ ring, landUse: zoning ? 'park' : 'meadow' });
  } else if (zoning) {
    blocks.push({
      ring,
      frontageRing: addDeadEnd(builder, ring),
      landUse: zoning,
    });
  } else {
    blocks.push({
      ring,
      landUse: random.nextBoolean(MEADOW_PROBABILITY) ? 'meadow' : 'farmland',
    });
  }
}

function subdivideBlock(builder: PlanBuilder, ring: StreetNode[]): void {
  const { random } = builder;
  const areaM2 = getSignedArea(ring);
  const zoning = findZoning(getMeanPoint(ring));
  if (areaM2 < MAX_PARK_AREA_M2 && random.nextBoolean(PARK_PROBABILITY)) {
    builder.blocks.push({ ring, landUse: 'park' });
    return;
  }
  const maxAreaM2 = zoning
    ? random.nextFloat(...ZONING_RULES[zoning].blockAreaM2)
    : MAX_RURAL_BLOCK_AREA_M2;
  const split = areaM2 > maxAreaM2 ? findBlockSplit(ring, random) : undefined;
  if (!split) {
    addBlock(builder, ring, zoning);
    return;
  }
  const { start, end, innerPoints } = split;
  const nodes = [start.node, ...innerPoints.map(createStreetNode), end.node];
  const leftRing = [...nodes, ...sliceRing(ring, end.index, start.index)];
  const rightRing = [
    ...nodes.toReversed(),
    ...sliceRing(ring, start.index, end.index),
  ];
  addThroughStreet(builder, nodes, zoning);
  subdivideBlock(builder, leftRing);
  subdivideBlock(builder, rightRing);
}

/** Splits the areas between the main roads recursively, with one street per split. */
export function generateTownPlan(random: SeededRandom): TownPlan {
  const streets = createMainRoads();
  const blocks: Block[] = [];
  const generateName = createStreetNameGenerator(random);
  for (const face of traceFaces(streets)) {
    subdivideBlock({ streets, blocks, random, generateName }, face);
  }
  return { streets, blocks };
}
