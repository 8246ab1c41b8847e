import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getFloatingStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Takes the icon's position. */
  leading?: ReactNode;
  /** Makes the chip a toggle. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  /** Of a toggle. `radio` is for one of several mutually exclusive chips. */
  role?: 'checkbox' | 'radio';
  /** For a chip that opens a list of options. `isSelected` then only highlights it. */
  hasOptions?: boolean;
  /** Leaves the label to screen readers. */
  isIconOnly?: boolean;
  /** For a chip over the map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  leading,
  isSelected,
  role = 'checkbox',
  hasOptions = false,
  isIconOnly = false,
  isFloating = false,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textPrimary';
  const isToggle = isSelected !== undefined && !hasOptions;
  return (
    <Touchable
      role={isToggle ? role : 'button'}
      aria-label={isIconOnly ? label : undefined}
      aria-checked={isToggle ? isSelected : undefined}
      onPress={() => onPress()}
      hasRipple={false}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isFloating && styles.floating,
          isSelected && styles.selected,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        {icon && <Icon icon={icon} size={16} color={color} />}
        {!isIconOnly && (
          <Text
            variant="caption"
            color={color}
            isStrong
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {hasOptions && <Icon icon={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  touchTarget: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
  leading: { marginLeft: -spacing.xs },
  floating: getFloatingStyle(colors, colorScheme),
  selected: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentSubtle,
  },
}));
