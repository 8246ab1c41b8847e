import type { Fix, Unit } from '@crewlight/client-core/api/generated-api';
import type { Point } from '@crewlight/client-core/geo/points';
import { getCirclePoints } from '@crewlight/client-core/map/shapes';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { STATUS_COLORS } from '@crewlight/client-core/units/unit-status';
import { useEffect, type RefObject } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity } from '../../components/map/color-opacity';
import {
  MapCanvas,
  type MapCanvasHandle,
} from '../../components/map/MapCanvas';
import { MapCircle } from '../../components/map/MapShapes';
import { UnitMarker } from '../../components/units/UnitMarker';
import { useTheme } from '../../themes/theme';

/** Returns the points that frame a unit's marker and the accuracy circle of its last fix. */
export function getUnitAreaPoints({ lastFix, position }: Unit): Point[] {
  const circlePoints = lastFix
    ? getCirclePoints(lastFix, lastFix.accuracyM)
    : [];
  return position ? [position, ...circlePoints] : circlePoints;
}

interface UnitMapProps {
  mapRef: RefObject<MapCanvasHandle | null>;
  unit: Unit;
  lastFix: Fix;
}

/** Keeps a unit in view as it moves. */
export function UnitMap({ mapRef, unit, lastFix }: UnitMapProps) {
  const statusColor = useTheme().colors[STATUS_COLORS[unit.status]];
  const { top } = useSafeAreaInsets();
  const { lat, lon } = lastFix;
  useEffect(() => {
    mapRef.current?.revealPoint({ lat, lon });
  }, [mapRef, lat, lon]);

  return (
    <MapCanvas
      ref={mapRef}
      initialPoints={getUnitAreaPoints(unit)}
      insets={{ top: top + spacing.lg, bottom: radii.sheet }}
    >
      <MapCircle
        center={lastFix}
        radiusM={lastFix.accuracyM}
        strokeColor={applyOpacity(statusColor, 0.6)}
        fillColor={applyOpacity(statusColor, 0.18)}
      />
      <UnitMarker unitId={unit.id} />
    </MapCanvas>
  );
}
