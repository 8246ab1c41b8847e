import {
  getCirclePoints,
  toLinePositions,
  toRingPositions,
} from '@crewlight/client-core/map/shapes';
import { useMemo } from 'react';
import { Layer, Marker, Source } from 'react-map-gl/maplibre';
import type {
  MapCircleProps,
  MapLineProps,
  MapMarkerProps,
  MapPolygonProps,
} from '../../../src/components/map/map-services';

export function PreviewMarker({
  point,
  accessibilityLabel,
  zIndex = 0,
  onPress,
  children,
}: MapMarkerProps) {
  return (
    <Marker
      latitude={point.lat}
      longitude={point.lon}
      style={{ zIndex, pointerEvents: onPress ? 'auto' : 'none' }}
      onClick={event => {
        event.originalEvent.stopPropagation();
        onPress?.();
      }}
    >
      <div
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        data-testid="map-marker"
        style={{ display: 'flex', cursor: 'pointer' }}
      >
        {children}
      </div>
    </Marker>
  );
}

export function PreviewLine({ points, color, width, isDashed }: MapLineProps) {
  const geometry = useMemo(
    () => ({
      type: 'LineString' as const,
      coordinates: toLinePositions(points),
    }),
    [points],
  );
  return (
    <Source type="geojson" data={geometry}>
      <Layer
        type="line"
        layout={{
          'line-join': 'round',
          'line-cap': isDashed ? 'butt' : 'round',
        }}
        paint={{
          'line-color': color,
          'line-width': width,
          ...(isDashed && { 'line-dasharray': [2, 2] }),
        }}
      />
    </Source>
  );
}

export function PreviewPolygon({
  points,
  strokeColor,
  fillColor,
}: MapPolygonProps) {
  return (
    <Source
      type="geojson"
      data={{ type: 'Polygon', coordinates: [toRingPositions(points)] }}
    >
      <Layer type="fill" paint={{ 'fill-color': fillColor }} />
      <Layer type="line" paint={{ 'line-color': strokeColor }} />
    </Source>
  );
}

export function PreviewCircle({ center, radiusM, ...colors }: MapCircleProps) {
  return (
    <PreviewPolygon {...colors} points={getCirclePoints(center, radiusM)} />
  );
}
