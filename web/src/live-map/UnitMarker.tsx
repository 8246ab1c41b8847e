import { useUnit } from '@crewlight/client-core/units/use-units';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabelSide } from '../map/label-layout';
import { MapLabel } from '../map/MapLabel';
import { MapMarker } from '../map/MapMarker';
import { UnitAvatar } from '../units/UnitAvatar';
import classes from './UnitMarkers.module.css';

interface UnitMarkerProps {
  unitId: string;
  /** Undefined where the name would cover another marker. */
  labelSide: LabelSide | undefined;
  isSelected: boolean;
  onSelect: (unitId: string) => void;
}

export const UnitMarker = memo(function UnitMarker({
  unitId,
  labelSide,
  isSelected,
  onSelect,
}: UnitMarkerProps) {
  const { t } = useTranslation();
  const unit = useUnit(unitId);
  if (!unit?.position) {
    return null;
  }
  const hasLabel = isSelected || labelSide !== undefined;
  return (
    <MapMarker point={unit.position} zIndex={isSelected ? 2 : 0}>
      {/* Not a tab stop: the unit list offers the same selection. */}
      <button
        type="button"
        tabIndex={-1}
        className={classes.marker}
        title={hasLabel ? undefined : unit.name}
        aria-label={t('map.unitMarker', {
          name: unit.name,
          status: t(`units.status.${unit.status}`),
        })}
        data-selected={isSelected}
        onClick={() => onSelect(unitId)}
      >
        <UnitAvatar unit={unit} />
      </button>
      {hasLabel && (
        <MapLabel side={labelSide} tone={isSelected ? 'accent' : 'neutral'}>
          {unit.name}
        </MapLabel>
      )}
    </MapMarker>
  );
});
