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
  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon icon={icon} color={foreground} />
      <View aria-live="polite" style={styles.texts}>
        {title ? (
          <Text variant="label" color={foreground} isStrong>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'label'}>{message}</Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={foreground} isStrong>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
});
