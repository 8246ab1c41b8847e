import type { Point } from '@crewlight/client-core/geo/points';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapMarker } from '../map/MapShapes';
import { roundHeading } from './StatusBadge';
import { UnitAvatar } from './UnitAvatar';

interface UnitMarkerProps {
  unitId: string;
  onPress?: (point: Point) => void;
}

/** Follows one unit in the live cache. Draws nothing for a unit without a position. */
export const UnitMarker = memo(function UnitMarker({
  unitId,
  onPress,
}: UnitMarkerProps) {
  const { t } = useTranslation();
  const unit = useUnit(unitId);
  if (!unit?.position) {
    return null;
  }
  const { name, status, position } = unit;
  return (
    <MapMarker
      point={position}
      appearanceKey={`${name}:${status}:${roundHeading(position.headingDeg)}`}
      accessibilityLabel={t('map.unitMarker', {
        name,
        status: t(`units.status.${status}`),
      })}
      zIndex={1}
      onPress={onPress && (() => onPress(position))}
    >
      <View style={styles.marker}>
        <UnitAvatar unit={unit} size={40} />
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  // Android clips a marker to its bounds, which must include the overlapping badge.
  marker: { padding: spacing.xs },
});
