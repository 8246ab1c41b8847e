import { getGeofenceBounds } from '@crewlight/client-core/geofences/geofence-geometry';
import { useGeofences } from '@crewlight/client-core/geofences/use-geofences';
import { getBounds, type MapBounds } from '@crewlight/client-core/map/camera';
import { getUnitPoints } from '@crewlight/client-core/map/unit-clusters';
import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import { useFilteredUnitsReader } from '@crewlight/client-core/units/use-units';

/** Returns BaseMap's `getContentBounds`: all geofences or, before the first one exists, all units. */
export function useOverviewBounds(): () => MapBounds | null {
  const geofences = useGeofences();
  const readUnits = useFilteredUnitsReader();
  return () =>
    getGeofenceBounds(geofences) ??
    getBounds(getUnitPoints(readUnits(EMPTY_UNIT_FILTER)));
}
