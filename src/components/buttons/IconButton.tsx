import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  type ColorName,
} from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { getFloatingStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers only. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'floating' | 'accent';
  color?: ColorName;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'textPrimary',
  isIconFilled,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={variant === 'plain' ? 22 : 20}
        color={color}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  button: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  filled: { backgroundColor: colors.surfaceRaised },
  floating: getFloatingStyle(colors, colorScheme),
  accent: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
