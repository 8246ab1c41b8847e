import { useListGeofencesQuery } from '@crewlight/client-core/api/generated-api';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { BaseMap } from '../map/BaseMap';
import { MapSkeleton } from '../map/MapSkeleton';
import { GeofenceEditor } from './editor/GeofenceEditor';
import { GeofenceDetailPanel } from './GeofenceDetailPanel';
import { GeofenceListPanel } from './GeofenceListPanel';
import { GeofenceMap } from './GeofenceMap';
import { useGeofenceParams } from './use-geofence-params';

export function GeofencesPage() {
  const { data: geofences, error } = useListGeofencesQuery();
  const unitQuery = useUnitCountQuery();
  const isLoadingUnits = unitQuery.data === undefined && !unitQuery.error;
  const { selectedId, isEditing } = useGeofenceParams();
  const selectedGeofence = geofences?.find(({ id }) => id === selectedId);
  // The first camera fits the geofences or the units, so the map waits for both.
  const isLoaded = geofences !== undefined && !isLoadingUnits;

  if (isEditing && isLoaded) {
    return <GeofenceEditor key={selectedId} geofence={selectedGeofence} />;
  }
  return (
    <>
      <GeofenceListPanel />
      {selectedGeofence && (
        <GeofenceDetailPanel key={selectedId} geofence={selectedGeofence} />
      )}
      {!isLoaded && (error ? <BaseMap /> : <MapSkeleton />)}
      {isLoaded && <GeofenceMap selectedGeofence={selectedGeofence} />}
    </>
  );
}
