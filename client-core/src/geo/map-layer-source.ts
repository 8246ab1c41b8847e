import type { FilterSpecification } from '@maplibre/maplibre-gl-style-spec';

export const SOURCE_ID = 'base-map';

export const MAJOR_ROAD_CLASSES = [
  'motorway',
  'primary',
  'secondary',
  'tertiary',
];

/** Returns the properties that bind a style layer to a tile layer, or to some of its classes. */
export function selectFeatures(tileLayer: string, classes?: string[]) {
  const filter: FilterSpecification = classes
    ? ['in', ['get', 'class'], ['literal', classes]]
    : true;
  return { source: SOURCE_ID, 'source-layer': tileLayer, filter };
}
