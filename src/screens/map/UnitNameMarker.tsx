import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { applyOpacity } from '../../components/map/color-opacity';
import { MapMarker } from '../../components/map/MapShapes';
import { createThemedStyles } from '../../themes/theme';

const LABEL_HEIGHT = 22;
/** From the unit's position to the top of its label. */
const LABEL_OFFSET = 26;

/** A marker of its own, so that the name does not widen the unit's touch target. */
export const UnitNameMarker = memo(function UnitNameMarker({
  unitId,
  isSelected,
}: {
  unitId: string;
  isSelected: boolean;
}) {
  const styles = useStyles();
  const unit = useUnit(unitId);
  if (!unit?.position) {
    return null;
  }
  return (
    <MapMarker
      point={unit.position}
      appearanceKey={`${unit.name}:${isSelected}`}
      accessibilityLabel={unit.name}
    >
      <View style={styles.marker}>
        <View style={[styles.label, isSelected && styles.selected]}>
          <Text
            variant="caption"
            color={isSelected ? 'onAccent' : 'textPrimary'}
            isStrong
            numberOfLines={1}
            allowFontScaling={false}
          >
            {unit.name}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

const useStyles = createThemedStyles(colors => ({
  marker: { paddingTop: 2 * LABEL_OFFSET + LABEL_HEIGHT },
  label: {
    maxWidth: 120,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.background, 0.85),
  },
  selected: { backgroundColor: colors.accent },
}));
