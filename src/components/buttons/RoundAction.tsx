import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface RoundActionProps {
  icon: LucideIcon;
  label: string;
  /** Tells apart equal labels in a list, as in "History of Van 04". */
  accessibilityLabel?: string;
  onPress: () => void;
  size?: 'large' | 'small';
  isPrimary?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round icon button with its label underneath. */
export function RoundAction({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
  size = 'large',
  isPrimary = false,
  isDisabled = false,
  style,
}: RoundActionProps) {
  const styles = useStyles();
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      hasRipple={false}
      style={[styles.action, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, styles[size], isPrimary && styles.primary]}>
        <Icon icon={icon} color={isPrimary ? 'onAccent' : 'textPrimary'} />
      </View>
      <Text
        variant="caption"
        color={isLarge ? 'textPrimary' : 'textSecondary'}
        isStrong={isLarge}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  action: { alignItems: 'center', gap: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  large: { width: 52, height: 52 },
  small: { width: MIN_TOUCH_TARGET_SIZE, height: MIN_TOUCH_TARGET_SIZE },
  primary: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
