import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Row } from '../display/Row';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Takes the icon's position; usually an Avatar. */
  leading?: ReactNode;
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

/** One radio button of a single-choice list. */
export function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
    >
      <Row
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.leading}
        trailing={
          <View style={[styles.radio, isSelected && styles.selected]}>
            {isSelected && (
              <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />
            )}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  radio: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.statusOffline,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
