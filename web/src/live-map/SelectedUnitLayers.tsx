import type { Unit } from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { useRoadRoute } from '@crewlight/client-core/geo/use-road-route';
import { useTodayTrack } from '@crewlight/client-core/history/use-today-track';
import { getCirclePoints } from '@crewlight/client-core/map/shapes';
import { STATUS_COLORS } from '@crewlight/client-core/units/unit-status';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { useMemo } from 'react';
import { MapArea } from '../map/MapArea';
import { MapLines } from '../map/MapLines';
import { PinMarker } from '../map/PinMarker';
import { UnitTaskMarkers } from '../tasks/UnitTaskMarkers';
import { useMapSelection } from './use-map-selection';
import { useSelectionCamera } from './use-selection-camera';

/** Draws the unit's way since its last stop. */
function CurrentLeg({ unit: { id, position } }: { unit: Unit }) {
  const lastPeriod = useTodayTrack(id).data?.periods.at(-1);
  const paths = useMemo(
    () =>
      lastPeriod?.type === 'leg' && position
        ? [[...lastPeriod.points, position]]
        : [],
    [lastPeriod, position],
  );
  return <MapLines paths={paths} />;
}

function RoadRoute({
  origin,
  destination,
}: Record<'origin' | 'destination', Point>) {
  const { route } = useRoadRoute(origin, destination);
  const paths = useMemo(() => (route ? [route.points] : []), [route]);
  return (
    <>
      <MapLines paths={paths} colorName="statusStopped" />
      <PinMarker point={destination} />
    </>
  );
}

export function SelectedUnitLayers() {
  const { unitId, destination } = useMapSelection();
  const unit = useUnit(unitId);
  useSelectionCamera(unit, destination);
  if (!unit?.lastFix) {
    return null;
  }
  const { lastFix, status } = unit;
  return (
    <>
      {lastFix.isDrawn && (
        <MapArea
          outline={getCirclePoints(lastFix, lastFix.accuracyM)}
          colorName={STATUS_COLORS[status]}
        />
      )}
      {status === 'moving' && <CurrentLeg unit={unit} />}
      <UnitTaskMarkers unitId={unit.id} />
      {destination && <RoadRoute origin={lastFix} destination={destination} />}
    </>
  );
}
