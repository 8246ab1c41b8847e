import type { OsmEntity, OsmTags } from '../../src/geo/import/osm-entities.ts';
import { offsetCoordinates } from '../offset-coordinates.ts';
import { createSeededRandom, type SeededRandom } from '../seeded-random.ts';
import { generateBuildings } from './buildings.ts';
import { generateOutline } from './curves.ts';
import { containsPoint, getMeanPoint, getVertex } from './polygons.ts';
import { getRiverOutline, isNearRiver, riverCenterLine } from './river.ts';
import {
  DISTRICTS,
  RIVER_NAME,
  TOWN_CENTER,
  TOWN_NAME,
} from './town-layout.ts';
import { generateTownPlan, type Block } from './town-plan.ts';
import { getDistance, type Vector } from './vectors.ts';
import { findZoning } from './zoning-rules.ts';

const FOREST_PROBABILITY = 0.4;
const MIN_PARK_RADIUS_FOR_POND_M = 120;

const LAND_USE_TAGS: Record<Block['landUse'], OsmTags> = {
  oldTown: { landuse: 'residential' },
  urban: { landuse: 'residential' },
  suburban: { landuse: 'residential' },
  industrial: { landuse: 'industrial' },
  park: { leisure: 'park' },
  meadow: { landuse: 'meadow' },
  farmland: { landuse: 'farmland' },
};

class OsmEntityWriter {
  readonly entities: OsmEntity[] = [];
  private readonly nodeIds = new Map<Vector, number>();

  /** Returns the node's id. Ways that contain the same `point` object share its node. */
  addNode(point: Vector, tags?: OsmTags): number {
    const existingId = this.nodeIds.get(point);
    if (existingId) {
      return existingId;
    }
    const id = this.entities.length + 1;
    const { lat, lon } = offsetCoordinates(TOWN_CENTER, {
      eastM: point.x,
      northM: point.y,
    });
    this.entities.push({ type: 'node', id, lat, lon, tags });
    this.nodeIds.set(point, id);
    return id;
  }

  addWay(points: Vector[], tags: OsmTags): void {
    const refs = points.map(point => this.addNode(point));
    this.entities.push({
      type: 'way',
      id: this.entities.length + 1,
      refs,
      tags,
    });
  }

  addArea(ring: Vector[], tags: OsmTags): void {
    this.addWay([...ring, getVertex(ring, 0)], tags);
  }
}

/** Returns the largest circle around the block's mean point that touches no street. */
function getInnerCircle({ ring }: Block): { center: Vector; radiusM: number } {
  const center = getMeanPoint(ring);
  const distancesM = ring.map(node => getDistance(node, center));
  return {
    center,
    radiusM: containsPoint(ring, center) ? Math.min(...distancesM) : 0,
  };
}

function generatePonds(blocks: Block[], random: SeededRandom): Vector[][] {
  return blocks
    .filter(
      ({ ring, landUse }) => landUse === 'park' && !ring.some(isNearRiver),
    )
    .map(getInnerCircle)
    .filter(({ radiusM }) => radiusM > MIN_PARK_RADIUS_FOR_POND_M)
    .map(({ center, radiusM }) =>
      generateOutline(center, 0.75 * radiusM, random),
    );
}

/** A forest extends across the lanes around its block, and often merges with the next one. */
function generateForests(blocks: Block[], random: SeededRandom): Vector[][] {
  return blocks
    .filter(
      ({ landUse }) =>
        landUse === 'farmland' && random.nextBoolean(FOREST_PROBABILITY),
    )
    .map(getInnerCircle)
    .filter(({ radiusM }) => radiusM > 0)
    .map(({ center, radiusM }) =>
      generateOutline(center, random.nextFloat(1, 3) * radiusM, random),
    )
    .filter(outline => !outline.some(findZoning));
}

/** Returns the fictional town as OpenStreetMap entities. Every call returns the same town. */
export function generateTown(): OsmEntity[] {
  const random = createSeededRandom(TOWN_NAME);
  const { streets, blocks } = generateTownPlan(random);
  const writer = new OsmEntityWriter();

  writer.addNode({ x: 0, y: 120 }, { place: 'town', name: TOWN_NAME });
  for (const district of DISTRICTS) {
    writer.addNode(district, { place: 'suburb', name: district.name });
  }
  for (const { nodes, name, roadClass, isOneWay } of streets) {
    writer.addWay(nodes, {
      highway: roadClass,
      name,
      oneway: isOneWay ? 'yes' : 'no',
    });
  }
  for (const { ring, landUse } of blocks) {
    writer.addArea(ring, LAND_USE_TAGS[landUse]);
  }
  for (const outline of generateForests(blocks, random)) {
    writer.addArea(outline, { landuse: 'forest' });
  }
  writer.addArea(getRiverOutline(), { natural: 'water', water: 'river' });
  writer.addWay(riverCenterLine, { waterway: 'river', name: RIVER_NAME });
  for (const pond of generatePonds(blocks, random)) {
    writer.addArea(pond, { natural: 'water', water: 'pond' });
  }
  for (const { footprint, streetName, houseNumber } of generateBuildings(
    blocks,
    random,
  )) {
    writer.addArea(footprint, {
      building: 'yes',
      'addr:street': streetName,
      'addr:housenumber': String(houseNumber),
      'addr:city': TOWN_NAME,
    });
  }
  return writer.entities;
}
