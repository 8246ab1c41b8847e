import { useFormatters } from '@crewlight/client-core/format/formatters';
import type { Point } from '@crewlight/client-core/geo/points';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { applyOpacity } from '../../components/map/color-opacity';
import { MapMarker } from '../../components/map/MapShapes';
import { createThemedStyles } from '../../themes/theme';

interface ClusterMarkerProps extends Point {
  unitCount: number;
  isSelected: boolean;
  onPress: (point: Point) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  lat,
  lon,
  unitCount,
  isSelected,
  onPress,
}: ClusterMarkerProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const styles = useStyles();
  return (
    <MapMarker
      point={{ lat, lon }}
      appearanceKey={`${unitCount}:${isSelected}`}
      accessibilityLabel={t('units.count', { count: unitCount })}
      zIndex={2}
      onPress={() => onPress({ lat, lon })}
    >
      <View style={[styles.halo, isSelected && styles.selectedHalo]}>
        <View style={styles.disc}>
          <Text
            variant="label"
            color="background"
            isStrong
            allowFontScaling={false}
          >
            {formatInteger(unitCount)}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

const useStyles = createThemedStyles(colors => ({
  halo: {
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.textPrimary, 0.18),
  },
  selectedHalo: {
    padding: 11,
    borderWidth: 1,
    borderColor: applyOpacity(colors.textPrimary, 0.5),
  },
  disc: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
}));
