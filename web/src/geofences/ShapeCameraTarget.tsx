import type { GeofenceShape } from '@crewlight/client-core/api/generated-api';
import { getOutline } from '@crewlight/client-core/geofences/geofence-geometry';
import { getBounds } from '@crewlight/client-core/map/camera';
import { useEffect } from 'react';
import { useMap } from 'react-map-gl/maplibre';
import { fitBounds } from '../map/map-camera';

/** Fits the camera to `shape` whenever that is a new object. */
export function ShapeCameraTarget({ shape }: { shape: GeofenceShape }) {
  const { current: map } = useMap();
  useEffect(() => {
    const bounds = getBounds(getOutline(shape));
    if (map && bounds) {
      // The detail panel opens in the same render, before the map has observed its new width.
      map.resize();
      fitBounds(map, bounds);
    }
  }, [map, shape]);
  return null;
}
