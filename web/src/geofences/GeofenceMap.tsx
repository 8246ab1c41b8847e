import type { Geofence } from '@crewlight/client-core/api/generated-api';
import { useEffect } from 'react';
import { useMap } from 'react-map-gl/maplibre';
import { BaseMap } from '../map/BaseMap';
import { useUrlCamera } from '../map/use-url-camera';
import { FILL_LAYER_ID, GeofenceLayer, LABEL_LAYER_ID } from './GeofenceLayer';
import { ShapeCameraTarget } from './ShapeCameraTarget';
import { useGeofenceParams } from './use-geofence-params';
import { useOverviewBounds } from './use-overview-bounds';

const CLICKABLE_LAYER_IDS = [FILL_LAYER_ID, LABEL_LAYER_ID];

function GeofenceClickHandler() {
  const { current: map } = useMap();
  const { selectGeofence } = useGeofenceParams();
  useEffect(() => {
    if (!map) {
      return;
    }
    const { style } = map.getCanvasContainer();
    const subscriptions = [
      map.on('click', CLICKABLE_LAYER_IDS, ({ features }) =>
        selectGeofence(String(features?.[0]?.properties.id)),
      ),
      map.on('mousemove', CLICKABLE_LAYER_IDS, () =>
        style.setProperty('cursor', 'pointer'),
      ),
      map.on('mouseleave', CLICKABLE_LAYER_IDS, () =>
        style.removeProperty('cursor'),
      ),
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.unsubscribe());
      style.removeProperty('cursor');
    };
  }, [map, selectGeofence]);
  return null;
}

export function GeofenceMap({
  selectedGeofence,
}: {
  selectedGeofence: Geofence | undefined;
}) {
  const cameraProps = useUrlCamera();
  const getOverviewBounds = useOverviewBounds();
  return (
    <BaseMap {...cameraProps} getContentBounds={getOverviewBounds}>
      <GeofenceLayer selectedId={selectedGeofence?.id} minLabelZoom={0} />
      <GeofenceClickHandler />
      {selectedGeofence && <ShapeCameraTarget shape={selectedGeofence.shape} />}
    </BaseMap>
  );
}
