import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { toneColors, type Tone } from '../../themes/surfaces';
import { useTheme } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const ICON_SIZE = 20;

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner that explains a state, with an optional action. */
export function Notice({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  const backgroundColor =
    colors[tone === 'neutral' ? 'surfaceRaised' : background];
  const actionButton = action && (
    <Touchable onPress={() => action.onPress()} style={styles.action}>
      <Text
        variant="label"
        color={foreground}
        isStrong
        style={styles.actionLabel}
      >
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor }, style]}
    >
      <View style={styles.header}>
        <Icon icon={icon} size={ICON_SIZE} color={foreground} />
        <Text
          variant="label"
          color={title ? foreground : 'textPrimary'}
          isStrong={Boolean(title)}
          style={styles.headline}
        >
          {title ?? message}
        </Text>
        {actionButton}
      </View>
      {title ? (
        <View style={styles.message}>
          <Text variant="caption">{message}</Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headline: { flex: 1, paddingVertical: spacing.md },
  // Runs under the action, whose touch target sets the header's height.
  message: {
    marginTop: -10,
    marginLeft: ICON_SIZE + spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
  action: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
