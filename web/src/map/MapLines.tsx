import type { Point } from '@crewlight/client-core/geo/points';
import { toLinePositions } from '@crewlight/client-core/map/shapes';
import {
  themeColors,
  type ColorName,
} from '@crewlight/client-core/theme/tokens';
import { useId, useMemo } from 'react';
import { Layer, Source } from 'react-map-gl/maplibre';
import { useColorScheme } from '../theme/use-color-scheme';

interface MapLinesProps {
  /** Memoize it: each new array is sent to MapLibre's worker. */
  paths: readonly (readonly Point[])[];
  colorName?: ColorName;
  opacity?: number;
  isDashed?: boolean;
}

export function MapLines({
  paths,
  colorName = 'accentText',
  opacity = 1,
  isDashed = false,
}: MapLinesProps) {
  const id = useId();
  const colors = themeColors[useColorScheme()];
  const geometry = useMemo(
    () => ({
      type: 'MultiLineString' as const,
      coordinates: paths.map(toLinePositions),
    }),
    [paths],
  );
  return (
    <Source id={id} type="geojson" data={geometry}>
      <Layer
        id={id}
        type="line"
        layout={{ 'line-cap': 'round', 'line-join': 'round' }}
        paint={{
          'line-color': colors[colorName],
          'line-opacity': opacity,
          'line-width': isDashed ? 3 : 4,
          ...(isDashed && { 'line-dasharray': [1, 2.5] }),
        }}
      />
    </Source>
  );
}
