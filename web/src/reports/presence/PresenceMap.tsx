import type { Point } from '@crewlight/client-core/geo/points';
import { useAddress } from '@crewlight/client-core/geo/use-address';
import { getOutline } from '@crewlight/client-core/geofences/geofence-geometry';
import { getBounds } from '@crewlight/client-core/map/camera';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { useMemo } from 'react';
import { GeofenceLayer } from '../../geofences/GeofenceLayer';
import { ShapeCameraTarget } from '../../geofences/ShapeCameraTarget';
import { useOverviewBounds } from '../../geofences/use-overview-bounds';
import { BaseMap } from '../../map/BaseMap';
import { MapArea } from '../../map/MapArea';
import { MapSkeleton } from '../../map/MapSkeleton';
import { PinMarker } from '../../map/PinMarker';

interface PresenceMapProps {
  /** The camera moves whenever this is a new object. */
  center: Point | null;
  radiusM: number;
  onSelect: (point: Point) => void;
}

export function PresenceMap({ center, radiusM, onSelect }: PresenceMapProps) {
  const { data: unitCount, error } = useUnitCountQuery();
  const getOverviewBounds = useOverviewBounds();
  const { addressText } = useAddress(center);
  const circle = useMemo(
    () => center && { type: 'circle' as const, center, radiusM },
    [center, radiusM],
  );

  // Without a circle, the first camera fits the units.
  if (!circle && unitCount === undefined && !error) {
    return <MapSkeleton />;
  }
  return (
    <BaseMap
      cursor="crosshair"
      getContentBounds={
        circle ? () => getBounds(getOutline(circle)) : getOverviewBounds
      }
      onClick={onSelect}
      onContextMenu={onSelect}
    >
      <GeofenceLayer />
      {circle && (
        <>
          <MapArea outline={getOutline(circle)} colorName="accentText" />
          <PinMarker point={circle.center} label={addressText} />
          <ShapeCameraTarget shape={circle} />
        </>
      )}
    </BaseMap>
  );
}
