import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  formatCursorLabel,
  type PlaybackCursor,
} from '@crewlight/client-core/history/playback-cursor';
import type { TimelineRow } from '@crewlight/client-core/history/timeline-rows';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteIcon from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { StatusBadge } from '../../components/units/StatusBadge';
import { createThemedStyles } from '../../themes/theme';
import { TimelineRail } from './TimelineRail';
import { EndpointSymbol, StopSymbol } from './TrackSymbols';

const ROW_ICONS: Partial<Record<TimelineRow['type'], LucideIcon>> = {
  leg: RouteIcon,
  gap: MapPinOff,
  break: CirclePause,
};

interface TimelineItemProps {
  row: TimelineRow;
  isFirst: boolean;
  isLast: boolean;
  /** Null unless playback is in this row. */
  cursor: PlaybackCursor | null;
  onPress: (row: TimelineRow) => void;
}

type RowProps = Pick<TimelineItemProps, 'row' | 'cursor'>;

function RowSymbol({ row, cursor }: RowProps) {
  if (row.stopNumber !== undefined) {
    return <StopSymbol stopNumber={row.stopNumber} />;
  }
  if (row.type === 'start' || row.type === 'end') {
    return <EndpointSymbol type={row.type} />;
  }
  return row.type === 'leg' && cursor ? (
    <StatusBadge status="moving" headingDeg={180} size={22} />
  ) : null;
}

/** A stop, or the first or last position. */
function LocationText({ row }: Pick<RowProps, 'row'>) {
  const styles = useStyles();
  return (
    <View style={styles.texts}>
      <View style={styles.title}>
        <Text variant="label" isStrong>
          {row.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {row.subtitle}
        </Text>
      </View>
      <Text variant="label">{row.detail}</Text>
    </View>
  );
}

/** A leg, a gap or a break. */
function TransitionText({
  row,
  cursor,
  icon,
}: RowProps & { icon: LucideIcon }) {
  const formatters = useFormatters();
  const styles = useStyles();
  const legCursor = row.type === 'leg' ? cursor : null;
  const secondaryColor = legCursor ? 'accentText' : 'textSecondary';
  const color = row.type === 'gap' ? 'warning' : secondaryColor;
  return (
    <View style={styles.texts}>
      <Icon icon={icon} size={15} color={color} />
      <Text
        variant="caption"
        color={color}
        isStrong={cursor !== null}
        style={styles.title}
      >
        {row.title}
      </Text>
      <Text variant="caption" color={secondaryColor} isStrong={cursor !== null}>
        {legCursor ? formatCursorLabel(legCursor, formatters) : row.detail}
      </Text>
    </View>
  );
}

export const TimelineItem = memo(function TimelineItem({
  row,
  isFirst,
  isLast,
  cursor,
  onPress,
}: TimelineItemProps) {
  const styles = useStyles();
  const icon = ROW_ICONS[row.type];
  return (
    <>
      {row.dayLabel ? (
        <Text role="heading" variant="label" isStrong style={styles.day}>
          {row.dayLabel}
        </Text>
      ) : null}
      <Touchable
        onPress={() => onPress(row)}
        style={[styles.row, cursor && styles.activeRow]}
      >
        <View style={styles.rail}>
          <TimelineRail
            isInterrupted={row.type === 'gap' || row.type === 'break'}
            isFirst={isFirst}
            isLast={isLast}
          />
          <View>
            <RowSymbol row={row} cursor={cursor} />
          </View>
        </View>
        {icon ? (
          <TransitionText row={row} cursor={cursor} icon={icon} />
        ) : (
          <LocationText row={row} />
        )}
      </Touchable>
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  day: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    marginHorizontal: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
  },
  activeRow: { backgroundColor: colors.accentSubtle },
  rail: { width: 44, alignItems: 'center', justifyContent: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
}));
