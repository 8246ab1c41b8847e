import type { Geofence } from '@crewlight/client-core/api/generated-api';
import { SEMIBOLD_FONT } from '@crewlight/client-core/geo/map-label-layers';
import {
  getLabelPoint,
  getOutline,
} from '@crewlight/client-core/geofences/geofence-geometry';
import { useGeofences } from '@crewlight/client-core/geofences/use-geofences';
import { MIN_GEOFENCE_LABEL_ZOOM } from '@crewlight/client-core/geofences/visible-geofences';
import { toRingPositions } from '@crewlight/client-core/map/shapes';
import { mapColors, themeColors } from '@crewlight/client-core/theme/tokens';
import type { ExpressionSpecification } from 'maplibre-gl';
import { memo, useMemo } from 'react';
import { Layer, Source } from 'react-map-gl/maplibre';
import { useColorScheme } from '../theme/use-color-scheme';

export const FILL_LAYER_ID = 'geofence-fills';
export const LABEL_LAYER_ID = 'geofence-labels';

interface GeofenceLayerProps {
  selectedId?: string;
  /** The geofence whose draft the editor draws instead. */
  hiddenId?: string;
  minLabelZoom?: number;
}

function toFeatures({ id, name, shape }: Geofence) {
  const { lat, lon } = getLabelPoint(shape);
  return [
    {
      type: 'Polygon' as const,
      coordinates: [toRingPositions(getOutline(shape))],
    },
    { type: 'Point' as const, coordinates: [lon, lat] },
  ].map(geometry => ({
    type: 'Feature' as const,
    properties: { id, name },
    geometry,
  }));
}

/** Draws the company's geofences with their names. */
export const GeofenceLayer = memo(function GeofenceLayer({
  selectedId = '',
  hiddenId,
  minLabelZoom = MIN_GEOFENCE_LABEL_ZOOM,
}: GeofenceLayerProps) {
  const colorScheme = useColorScheme();
  const color = themeColors[colorScheme].geofence;
  const geofences = useGeofences();
  const collection = useMemo(
    () => ({
      type: 'FeatureCollection' as const,
      features: geofences
        .filter(({ id }) => id !== hiddenId)
        .flatMap(toFeatures),
    }),
    [geofences, hiddenId],
  );
  const isSelected: ExpressionSpecification = ['==', ['get', 'id'], selectedId];

  return (
    <Source id="geofences" type="geojson" data={collection}>
      <Layer
        id={FILL_LAYER_ID}
        type="fill"
        paint={{
          'fill-color': color,
          'fill-opacity': ['case', isSelected, 0.22, 0.1],
        }}
      />
      <Layer
        id="geofence-outlines"
        type="line"
        layout={{ 'line-join': 'round' }}
        paint={{
          'line-color': color,
          'line-opacity': ['case', isSelected, 1, 0.6],
          'line-width': ['case', isSelected, 2.5, 1.25],
        }}
      />
      <Layer
        id={LABEL_LAYER_ID}
        type="symbol"
        minzoom={minLabelZoom}
        filter={['==', ['geometry-type'], 'Point']}
        layout={{
          'text-field': ['get', 'name'],
          'text-font': SEMIBOLD_FONT,
          'text-size': 12,
          'text-anchor': 'bottom',
          'text-offset': [0, -0.3],
          'text-max-width': 14,
        }}
        paint={{
          'text-color': color,
          'text-halo-color': mapColors[colorScheme].land,
          'text-halo-width': 1.5,
        }}
      />
    </Source>
  );
});
