import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from '../theme/tokens';
import { MAJOR_ROAD_CLASSES, selectFeatures } from './map-layer-source';

const REGULAR_FONT = ['Noto Sans'];
/** MapLibre takes the weight from the first name; the browser then falls back to the second. */
export const SEMIBOLD_FONT = ['Noto Sans SemiBold', 'Noto Sans'];

type LabelLayer = Omit<SymbolLayerSpecification, 'type' | 'paint'>;

const STREET_NAME_LAYOUT: LabelLayer['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': ['interpolate', ['linear'], ['zoom'], 13, 150, 17, 400],
  'text-max-angle': 30,
  'text-padding': 4,
  'text-size': ['interpolate', ['linear'], ['zoom'], 13, 11, 18, 13],
};

/** Where labels collide, the later layer wins. */
const LABEL_LAYERS: LabelLayer[] = [
  {
    id: 'house-numbers',
    ...selectFeatures('house_numbers'),
    minzoom: 17,
    layout: { 'text-size': 10, 'text-padding': 4 },
  },
  {
    id: 'minor-road-names',
    ...selectFeatures('roads', ['minor', 'service']),
    minzoom: 14,
    layout: STREET_NAME_LAYOUT,
  },
  {
    id: 'river-names',
    ...selectFeatures('waterways', ['river']),
    minzoom: 13,
    layout: { ...STREET_NAME_LAYOUT, 'text-letter-spacing': 0.15 },
  },
  {
    id: 'major-road-names',
    ...selectFeatures('roads', MAJOR_ROAD_CLASSES),
    minzoom: 12,
    layout: STREET_NAME_LAYOUT,
  },
  {
    id: 'district-names',
    ...selectFeatures('settlements', ['suburb', 'neighbourhood']),
    maxzoom: 16,
    layout: {
      'text-font': SEMIBOLD_FONT,
      'text-size': 10,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-max-width': 16,
      'text-padding': 16,
    },
  },
  {
    id: 'village-names',
    ...selectFeatures('settlements', ['village', 'hamlet']),
    maxzoom: 16,
    layout: { 'text-size': 12, 'text-padding': 12 },
  },
  {
    id: 'town-names',
    ...selectFeatures('settlements', ['city', 'town']),
    maxzoom: 15,
    layout: {
      'text-font': SEMIBOLD_FONT,
      'text-size': ['match', ['get', 'class'], 'city', 15, 13],
      'text-padding': 12,
      'symbol-sort-key': ['match', ['get', 'class'], 'city', 0, 1],
    },
  },
];

export function createLabelLayers(
  colors: MapColors,
): SymbolLayerSpecification[] {
  return LABEL_LAYERS.map(layer => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': REGULAR_FONT,
      ...layer.layout,
    },
    paint: {
      'text-color': colors.label,
      'text-halo-color': colors.land,
      'text-halo-width': 1.2,
    },
  }));
}
