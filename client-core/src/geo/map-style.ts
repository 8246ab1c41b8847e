import type {
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapInfo } from '../api/generated-api';
import { mapColors, type ColorScheme } from '../theme/tokens';
import { createLabelLayers } from './map-label-layers';
import { SOURCE_ID } from './map-layer-source';
import { createShapeLayers } from './map-shape-layers';

interface MapStyleOptions {
  /** Null gives a style with only the land color. */
  map: MapInfo | null;
  colorScheme: ColorScheme;
  /** Absolute and without a trailing slash: MapLibre's worker cannot resolve a relative URL. */
  serverUrl: string;
}

/** The style has no `glyphs`, so MapLibre draws labels with the page's "Noto Sans" web font. */
export function createMapStyle({
  map,
  colorScheme,
  serverUrl,
}: MapStyleOptions): StyleSpecification {
  const colors = mapColors[colorScheme];
  const landLayer: LayerSpecification = {
    id: 'land',
    type: 'background',
    paint: { 'background-color': colors.land },
  };
  if (!map) {
    return { version: 8, sources: {}, layers: [landLayer] };
  }
  const { west, south, east, north } = map.bounds;
  return {
    version: 8,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [`${serverUrl}/geo/tiles/${map.version}/{z}/{x}/{y}`],
        bounds: [west, south, east, north],
        maxzoom: map.maxZoom,
        attribution: map.attribution,
      },
    },
    layers: [
      landLayer,
      ...createShapeLayers(colors),
      ...createLabelLayers(colors),
    ],
  };
}
