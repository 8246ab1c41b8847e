import type { MapViewport } from '@crewlight/client-core/map/camera';
import { useEffect, useState } from 'react';
import { useMap } from 'react-map-gl/maplibre';
import { getViewport } from './map-camera';

/** Returns what the enclosing map shows, and re-renders when a move or a resize ends. */
export function useViewport(): MapViewport | null {
  const { current: map } = useMap();
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  useEffect(() => {
    if (!map) {
      return;
    }
    const updateViewport = () => setViewport(getViewport(map));
    updateViewport();
    const subscription = map.on('moveend', updateViewport);
    return () => subscription.unsubscribe();
  }, [map]);

  return viewport;
}
