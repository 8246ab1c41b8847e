import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from '../theme/tokens';
import { MAJOR_ROAD_CLASSES, selectFeatures } from './map-layer-source';

const MINOR_ROAD_CLASSES = ['minor', 'service'];

/** Line widths in pixels, by zoom level and road class. */
const ROAD_WIDTHS = [
  { zoom: 6, motorway: 0.6, primary: 0.4, tertiary: 0, minor: 0 },
  { zoom: 11, motorway: 2.4, primary: 1.8, tertiary: 1, minor: 0.3 },
  { zoom: 13, motorway: 5, primary: 4.5, tertiary: 3, minor: 1.4 },
  { zoom: 16, motorway: 14, primary: 13, tertiary: 10, minor: 7 },
  { zoom: 20, motorway: 130, primary: 120, tertiary: 100, minor: 80 },
];

function createRoadWidth(casingWidth: number): ExpressionSpecification {
  const stops = ROAD_WIDTHS.flatMap(
    ({ zoom, ...widths }): [number, ExpressionSpecification] => {
      const addCasing = (width: number) => width + Math.min(width, casingWidth);
      return [
        zoom,
        [
          'match',
          ['get', 'class'],
          'motorway',
          addCasing(widths.motorway),
          'primary',
          addCasing(widths.primary),
          'secondary',
          addCasing((widths.primary + widths.tertiary) / 2),
          'tertiary',
          addCasing(widths.tertiary),
          'service',
          addCasing(widths.minor / 2),
          addCasing(widths.minor),
        ],
      ];
    },
  );
  return ['interpolate', ['exponential', 1.6], ['zoom'], ...stops];
}

function createRoadLayer(
  id: string,
  classes: string[],
  color: string,
  casingWidth = 0,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...selectFeatures('roads', classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': createRoadWidth(casingWidth) },
  };
}

function createTerrainLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'parks',
      type: 'fill',
      ...selectFeatures('land_use', ['park']),
      paint: { 'fill-color': colors.park },
    },
    {
      id: 'industrial-areas',
      type: 'fill',
      ...selectFeatures('land_use', ['industrial']),
      paint: { 'fill-color': colors.building, 'fill-opacity': 0.35 },
    },
    {
      id: 'waterways',
      type: 'line',
      ...selectFeatures('waterways'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.water,
        'line-width': [
          'interpolate',
          ['exponential', 1.4],
          ['zoom'],
          9,
          0.8,
          18,
          ['match', ['get', 'class'], 'river', 16, 5],
        ],
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectFeatures('water'),
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'piers',
      type: 'fill',
      ...selectFeatures('land_use', ['pier']),
      paint: { 'fill-color': colors.land },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...selectFeatures('buildings'),
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          15.5,
          colors.building,
          17,
          colors.land,
        ],
      },
    },
  ];
}

function createTransportLayers(colors: MapColors): LayerSpecification[] {
  const thinLineWidth: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    ['zoom'],
    12,
    0.6,
    18,
    1.6,
  ];
  return [
    {
      id: 'tunnels',
      type: 'line',
      ...selectFeatures('tunnels'),
      paint: {
        'line-color': colors.minorRoad,
        'line-opacity': 0.5,
        'line-width': createRoadWidth(0),
      },
    },
    {
      id: 'paths',
      type: 'line',
      ...selectFeatures('roads', ['path']),
      paint: { 'line-color': colors.minorRoad, 'line-width': thinLineWidth },
    },
    {
      id: 'railways',
      type: 'line',
      ...selectFeatures('railways'),
      paint: {
        'line-color': colors.label,
        'line-opacity': 0.22,
        'line-dasharray': [4, 3],
        'line-width': thinLineWidth,
      },
    },
    createRoadLayer(
      'road-casings',
      [...MINOR_ROAD_CLASSES, ...MAJOR_ROAD_CLASSES],
      colors.roadCasing,
      1.6,
    ),
    createRoadLayer('minor-roads', MINOR_ROAD_CLASSES, colors.minorRoad),
    createRoadLayer('major-roads', MAJOR_ROAD_CLASSES, colors.majorRoad),
  ];
}

/** Returns the fill and line layers, bottom first. */
export function createShapeLayers(colors: MapColors): LayerSpecification[] {
  return [...createTerrainLayers(colors), ...createTransportLayers(colors)];
}
