import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useSession } from '@crewlight/client-core/session/session-context';
import {
  radii,
  spacing,
  type ColorName,
} from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/display/Avatar';
import { Badge } from '../../components/display/Badge';
import { Text } from '../../components/display/Text';
import type { SharingState } from '../../services/sharing/sharing-state';
import { getFloatingStyle, type Tone } from '../../themes/surfaces';
import { createThemedStyles, useTheme } from '../../themes/theme';

const STATE_COLORS: Record<SharingState, { tone: Tone; dotColor: ColorName }> =
  {
    offShift: { tone: 'neutral', dotColor: 'statusOffline' },
    paused: { tone: 'warning', dotColor: 'warning' },
    blocked: { tone: 'warning', dotColor: 'warning' },
    sharing: { tone: 'accent', dotColor: 'statusMoving' },
  };

interface MyDayHeaderProps {
  state: SharingState;
  nowMs: number;
}

export function MyDayHeader({ state, nowMs }: MyDayHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatLongDate } = useFormatters();
  const { user } = useSession();
  const { tone, dotColor } = STATE_COLORS[state];

  return (
    <View style={styles.header}>
      <Avatar
        name={user.displayName}
        size={40}
        badge={
          <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
        }
      />
      <View style={styles.texts}>
        <Text role="heading" isStrong numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatLongDate(nowMs)}
        </Text>
      </View>
      <Badge label={t(`sharing.shiftState.${state}`)} tone={tone} />
    </View>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => {
  const floatingStyle = getFloatingStyle(colors, colorScheme);
  return {
    header: {
      ...floatingStyle,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderRadius: radii.full,
    },
    dot: {
      width: 14,
      height: 14,
      margin: 2,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: floatingStyle.backgroundColor,
    },
    texts: { flex: 1 },
  };
});
