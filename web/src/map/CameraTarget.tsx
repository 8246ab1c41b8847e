import type { Point } from '@crewlight/client-core/geo/points';
import { useEffect } from 'react';
import { useMap } from 'react-map-gl/maplibre';
import { revealPoint } from './map-camera';

interface CameraTargetProps {
  point: Point;
  minZoom?: number;
}

/** Brings `point` into view whenever its coordinates change. */
export function CameraTarget({
  point: { lat, lon },
  minZoom,
}: CameraTargetProps) {
  const { current: map } = useMap();
  useEffect(() => {
    if (map) {
      revealPoint(map, { lat, lon }, minZoom);
    }
  }, [map, lat, lon, minZoom]);
  return null;
}
