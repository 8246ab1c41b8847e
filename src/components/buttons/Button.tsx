import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  type ColorName,
} from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../../themes/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Spinner } from '../feedback/Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  outline: 'accentText',
  tonal: 'accentText',
  neutral: 'textPrimary',
  inverse: 'background',
  danger: 'background',
  text: 'accentText',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'disabled' | 'onPress'
> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={touchableProps.accessibilityLabel ?? label}
      {...touchableProps}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          size={isLarge ? 20 : 16}
          color={color}
          strokeWidth={2}
        />
      )}
      <Text
        variant={isLarge ? 'body' : 'label'}
        color={color}
        align="center"
        isStrong
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_TARGET_SIZE, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1.5, borderColor: colors.accentText },
  tonal: { backgroundColor: colors.accentSubtle },
  neutral: { backgroundColor: colors.border },
  inverse: { backgroundColor: colors.textPrimary },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: spacing.md },
  disabled: { opacity: 0.7, borderWidth: 0, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
