import type { Point } from '@crewlight/client-core/geo/points';
import { toRingPositions } from '@crewlight/client-core/map/shapes';
import {
  themeColors,
  type ColorName,
} from '@crewlight/client-core/theme/tokens';
import { useId, useMemo } from 'react';
import { Layer, Source } from 'react-map-gl/maplibre';
import { useColorScheme } from '../theme/use-color-scheme';

interface MapAreaProps {
  outline: readonly Point[];
  colorName: ColorName;
}

export function MapArea({ outline, colorName }: MapAreaProps) {
  const id = useId();
  const color = themeColors[useColorScheme()][colorName];
  const geometry = useMemo(
    () => ({
      type: 'Polygon' as const,
      coordinates: [toRingPositions(outline)],
    }),
    [outline],
  );
  return (
    <Source id={id} type="geojson" data={geometry}>
      <Layer
        id={`${id}-fill`}
        type="fill"
        paint={{ 'fill-color': color, 'fill-opacity': 0.14 }}
      />
      <Layer
        id={`${id}-outline`}
        type="line"
        paint={{ 'line-color': color, 'line-opacity': 0.6 }}
      />
    </Source>
  );
}
