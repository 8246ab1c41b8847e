import type { Point } from '@crewlight/client-core/geo/points';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import {
  STATUS_COLORS,
  UNIT_STATUSES,
  type StatusCounts,
} from '@crewlight/client-core/units/unit-status';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/display/Text';
import { applyOpacity } from '../../components/map/color-opacity';
import { MapMarker } from '../../components/map/MapShapes';
import { createThemedStyles, useTheme } from '../../themes/theme';

const SIZE = 48;
const DISC_RADIUS = 18;
const RING_WIDTH = 3.5;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };

/** Returns one arc per status that has units, clockwise from the top. */
function getArcs(counts: StatusCounts, unitCount: number) {
  const arcs = [];
  let startDeg = -90;
  for (const status of UNIT_STATUSES) {
    const share = counts[status] / unitCount;
    arcs.push({ status, startDeg, length: share * RING_LENGTH });
    startDeg += share * 360;
  }
  return arcs.filter(({ length }) => length > 0);
}

/** A disc inside a ring that is divided among the statuses of its units. */
function StatusRing({
  counts,
  unitCount,
}: {
  counts: StatusCounts;
  unitCount: number;
}) {
  const { colors } = useTheme();
  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle {...CENTER} r={RING_RADIUS} fill={colors.background} />
      <Circle {...CENTER} r={DISC_RADIUS} fill={colors.textPrimary} />
      {getArcs(counts, unitCount).map(({ status, startDeg, length }) => (
        <Circle
          key={status}
          {...CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={colors[STATUS_COLORS[status]]}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[length, RING_LENGTH]}
          transform={`rotate(${startDeg} ${CENTER.cx} ${CENTER.cy})`}
        />
      ))}
    </Svg>
  );
}

/** Every prop but `onPress` is a primitive, so that an unchanged cluster does not render again. */
interface ClusterMarkerProps extends Point, StatusCounts {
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
  ...counts
}: ClusterMarkerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MapMarker
      point={{ lat, lon }}
      appearanceKey={JSON.stringify([counts, isSelected])}
      accessibilityLabel={t('units.count', { count: unitCount })}
      zIndex={2}
      onPress={() => onPress({ lat, lon })}
    >
      <View style={[styles.marker, isSelected && styles.selected]}>
        <StatusRing counts={counts} unitCount={unitCount} />
        <Text
          variant={unitCount < 1_000 ? 'label' : 'caption'}
          color="background"
          isStrong
          allowFontScaling={false}
          style={styles.count}
        >
          {unitCount}
        </Text>
      </View>
    </MapMarker>
  );
});

const useStyles = createThemedStyles(colors => ({
  marker: { alignItems: 'center', justifyContent: 'center' },
  selected: {
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: applyOpacity(colors.textPrimary, 0.5),
    backgroundColor: applyOpacity(colors.textPrimary, 0.18),
  },
  count: { position: 'absolute' },
}));
