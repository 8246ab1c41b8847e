import type { OsmEntity, OsmTags } from '../../src/geo/import/osm-entities.ts';
import { offsetCoordinates } from '../../src/geometry/offset.ts';
import { createSeededRandom, type SeededRandom } from '../seeded-random.ts';
import { generateBuildings } from './buildings.ts';
import { generateOutline } from './curves.ts';
import { containsPoint, getMeanPoint, getVertex } from './polygons.ts';
import { getRiverOutline, isNearRiver, riverCenterLine } from './river.ts';
import {
  DISTRICTS,
  FORESTS,
  RIVER_NAME,
  TOWN_CENTER,
  TOWN_NAME,
} from './town-layout.ts';
import { generateTownPlan, type Block } from './town-plan.ts';
import { getDistance, type Vector } from './vectors.ts';

const MIN_POND_RADIUS_M = 105;

const LAND_USE_TAGS: Record<Block['landUse'], OsmTags> = {
  oldTown: { landuse: 'residential' },
  urban: { landuse: 'residential' },
  suburban: { landuse: 'residential' },
  industrial: { landuse: 'industrial' },
  park: { leisure: 'park' },
  forest: { landuse: 'forest' },
  meadow: { landuse: 'meadow' },
  farmland: { landuse: 'farmland' },
};

class OsmEntityWriter {
  readonly entities: OsmEntity[] = [];
  readonly #nodeIds = new Map<Vector, number>();

  /** Returns the node's id. Ways that contain the same `point` object share its node. */
  addNode(point: Vector, tags?: OsmTags): number {
    const existingId = this.#nodeIds.get(point);
    if (existingId) {
      return existingId;
    }
    const id = this.entities.length + 1;
    const { lat, lon } = offsetCoordinates(TOWN_CENTER, {
      eastM: point.x,
      northM: point.y,
    });
    this.entities.push({ type: 'node', id, lat, lon, tags });
    this.#nodeIds.set(point, id);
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

function generatePonds(blocks: Block[], random: SeededRandom): Vector[][] {
  return blocks
    .filter(
      ({ ring, landUse }) => landUse === 'park' && !ring.some(isNearRiver),
    )
    .flatMap(({ ring }) => {
      const center = getMeanPoint(ring);
      const radiusM =
        0.75 * Math.min(...ring.map(node => getDistance(node, center)));
      const hasRoom =
        radiusM > MIN_POND_RADIUS_M && containsPoint(ring, center);
      return hasRoom ? [generateOutline(center, radiusM, random)] : [];
    });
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
  for (const forest of FORESTS) {
    writer.addArea(
      generateOutline(forest, forest.radiusM, random),
      LAND_USE_TAGS.forest,
    );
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
