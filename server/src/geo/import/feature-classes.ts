import { hasTag, type OsmTags } from './osm-entities.ts';

/** The tile layer and `class` property of a feature, and the first zoom level that includes it. */
interface FeatureClass {
  layer: string;
  class: string;
  minZoom: number;
}

const ROAD_CLASSES = [
  { class: 'motorway', minZoom: 5, values: ['motorway', 'trunk'] },
  { class: 'primary', minZoom: 7, values: ['primary'] },
  { class: 'secondary', minZoom: 9, values: ['secondary'] },
  {
    class: 'tertiary',
    minZoom: 10,
    values: [
      'tertiary',
      'motorway_link',
      'trunk_link',
      'primary_link',
      'secondary_link',
      'tertiary_link',
    ],
  },
  {
    class: 'minor',
    minZoom: 11,
    values: ['unclassified', 'residential', 'living_street', 'road'],
  },
  { class: 'service', minZoom: 13, values: ['service', 'pedestrian'] },
  {
    class: 'path',
    minZoom: 15,
    values: ['track', 'path', 'footway', 'cycleway', 'steps'],
  },
];

/** `radiusM` is a typical extent. Of two settlements, an address belongs to the one that is fewer radii away. */
const SETTLEMENT_CLASSES = [
  { class: 'city', minZoom: 3, radiusM: 10_000, values: ['city'] },
  { class: 'town', minZoom: 8, radiusM: 4_000, values: ['town'] },
  { class: 'village', minZoom: 11, radiusM: 1_500, values: ['village'] },
  { class: 'hamlet', minZoom: 13, radiusM: 500, values: ['hamlet'] },
  { class: 'suburb', minZoom: 12, values: ['suburb', 'borough'] },
  { class: 'neighbourhood', minZoom: 13, values: ['quarter', 'neighbourhood'] },
];

const PARK_TAGS = Object.entries({
  leisure: ['park', 'garden', 'pitch', 'playground', 'golf_course'],
  natural: ['wood', 'scrub', 'grassland', 'heath'],
  landuse: [
    'allotments',
    'cemetery',
    'forest',
    'grass',
    'meadow',
    'orchard',
    'recreation_ground',
    'village_green',
    'vineyard',
  ],
});

const WATER_TAGS = Object.entries({
  natural: ['water'],
  waterway: ['riverbank', 'dock'],
  landuse: ['reservoir', 'basin'],
});

function getRoadClass(tags: OsmTags): FeatureClass | undefined {
  const road = ROAD_CLASSES.find(({ values }) =>
    hasTag(tags, 'highway', values),
  );
  if (!road || hasTag(tags, 'footway', ['sidewalk', 'crossing'])) {
    return undefined;
  }
  const layer = tags.tunnel === 'yes' ? 'tunnels' : 'roads';
  return { layer, class: road.class, minZoom: road.minZoom };
}

/** Classifies a way that is drawn as a line. */
export function getLineClass(tags: OsmTags): FeatureClass | undefined {
  if (tags.highway) {
    return tags.area === 'yes' ? undefined : getRoadClass(tags);
  }
  if (tags.tunnel && tags.tunnel !== 'no') {
    return undefined;
  }
  if (hasTag(tags, 'waterway', ['river', 'canal'])) {
    return { layer: 'waterways', class: 'river', minZoom: 9 };
  }
  if (tags.waterway === 'stream') {
    return { layer: 'waterways', class: 'stream', minZoom: 13 };
  }
  if (hasTag(tags, 'railway', ['rail', 'light_rail', 'narrow_gauge'])) {
    return {
      layer: 'railways',
      class: 'rail',
      minZoom: tags.service ? 15 : 11,
    };
  }
  return undefined;
}

/** Classifies a closed way or a multipolygon. The import raises `minZoom` for small areas. */
export function getAreaClass(tags: OsmTags): FeatureClass | undefined {
  if (tags.location === 'underground') {
    return undefined;
  }
  if (tags.building && tags.building !== 'no') {
    return { layer: 'buildings', class: 'building', minZoom: 13 };
  }
  if (WATER_TAGS.some(([key, values]) => hasTag(tags, key, values))) {
    return { layer: 'water', class: 'inland', minZoom: 5 };
  }
  if (PARK_TAGS.some(([key, values]) => hasTag(tags, key, values))) {
    return { layer: 'land_use', class: 'park', minZoom: 7 };
  }
  if (hasTag(tags, 'landuse', ['industrial', 'commercial', 'railway'])) {
    return { layer: 'land_use', class: 'industrial', minZoom: 10 };
  }
  if (hasTag(tags, 'man_made', ['pier', 'breakwater'])) {
    return { layer: 'land_use', class: 'pier', minZoom: 12 };
  }
  return undefined;
}

export function getSettlementClass(tags: OsmTags) {
  const settlement = SETTLEMENT_CLASSES.find(({ values }) =>
    hasTag(tags, 'place', values),
  );
  return (
    settlement && {
      class: settlement.class,
      minZoom: settlement.minZoom,
      radiusM: settlement.radiusM,
    }
  );
}
