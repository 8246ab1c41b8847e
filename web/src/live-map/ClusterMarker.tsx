import type { Point } from '@crewlight/client-core/geo/points';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MapLabel } from '../map/MapLabel';
import { MapMarker } from '../map/MapMarker';
import classes from './UnitMarkers.module.css';

interface ClusterMarkerProps extends Point {
  unitCount: number;
  /** Set when the selected unit is in this cluster. */
  selectedUnitId: string | undefined;
  onSelect: (point: Point) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  lat,
  lon,
  unitCount,
  selectedUnitId,
  onSelect,
}: ClusterMarkerProps) {
  const { t } = useTranslation();
  const selectedUnit = useUnit(selectedUnitId);
  // A cluster moves with every update of its units, but its count rarely changes.
  const label = useMemo(
    () => t('map.unitsHere', { count: unitCount }),
    [t, unitCount],
  );
  return (
    <MapMarker point={{ lat, lon }} zIndex={selectedUnit ? 2 : 0}>
      <button
        type="button"
        className={classes.cluster}
        aria-label={label}
        aria-haspopup="dialog"
        data-selected={selectedUnit !== undefined}
        onClick={() => onSelect({ lat, lon })}
      >
        {unitCount}
      </button>
      {selectedUnit && (
        <MapLabel tone="accent">
          {selectedUnit.name} +{unitCount - 1}
        </MapLabel>
      )}
    </MapMarker>
  );
});
