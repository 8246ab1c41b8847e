import type { Point } from '@crewlight/client-core/geo/points';
import { getBounds } from '@crewlight/client-core/map/camera';
import { getUnitPoints } from '@crewlight/client-core/map/unit-clusters';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { useFilteredUnitsReader } from '@crewlight/client-core/units/use-units';
import { useLocalStorage } from '@mantine/hooks';
import { memo } from 'react';
import { GeofenceLayer } from '../geofences/GeofenceLayer';
import { BaseMap } from '../map/BaseMap';
import { formatPointParam } from '../map/point-params';
import { useUrlCamera } from '../map/use-url-camera';
import { TeamCamera } from '../teams/TeamCamera';
import { MapStatusBar } from './MapStatusBar';
import { PointHint } from './PointHint';
import { PointPopover } from './PointPopover';
import { SelectedUnitLayers } from './SelectedUnitLayers';
import { UnitMarkers } from './UnitMarkers';
import { UnitTable } from './UnitTable';
import { useMapSelection } from './use-map-selection';

export const LiveMap = memo(function LiveMap({
  filter,
}: {
  filter: UnitFilter;
}) {
  const cameraProps = useUrlCamera();
  const readUnits = useFilteredUnitsReader();
  const { unitId, point, isRouting, selectPoint, setDestination } =
    useMapSelection();
  const [isHintDismissed, setIsHintDismissed] = useLocalStorage({
    key: 'crewlight.pointHintDismissed',
    defaultValue: false,
    getInitialValueInEffect: false,
  });

  function handleContextMenu(nextPoint: Point) {
    setIsHintDismissed(true);
    selectPoint(nextPoint);
  }

  const pointerProps = isRouting
    ? { onClick: setDestination, cursor: 'crosshair' as const }
    : { onContextMenu: handleContextMenu };

  return (
    <BaseMap
      {...cameraProps}
      {...pointerProps}
      getContentBounds={() => getBounds(getUnitPoints(readUnits(filter)))}
      renderFallback={retry => <UnitTable filter={filter} onRetry={retry} />}
    >
      <GeofenceLayer />
      <SelectedUnitLayers />
      <UnitMarkers filter={filter} />
      <TeamCamera filter={filter} />
      {point && (
        <PointPopover
          key={formatPointParam(point)}
          point={point}
          filter={filter}
        />
      )}
      <MapStatusBar filter={filter} />
      {!isHintDismissed && !point && !unitId && <PointHint />}
    </BaseMap>
  );
});
