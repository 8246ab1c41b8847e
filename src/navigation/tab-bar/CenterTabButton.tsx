import { radii } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { Spinner } from '../../components/feedback/Spinner';
import { createThemedStyles, useTheme } from '../../themes/theme';
import {
  CENTER_BUTTON_OVERHANG,
  CENTER_BUTTON_SIZE,
  TAB_HEIGHT,
} from './tab-bar-metrics';
import { TabLabel } from './TabLabel';

interface CenterTabButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'accent' | 'inverse';
  isIconFilled?: boolean;
  isLoading?: boolean;
}

/** The raised, double-ringed main action in the tab bar's notch. */
export function CenterTabButton({
  icon,
  label,
  onPress,
  variant = 'accent',
  isIconFilled = false,
  isLoading = false,
}: CenterTabButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fill = variant === 'accent' ? colors.accent : colors.textPrimary;
  const iconColor = variant === 'accent' ? 'onAccent' : 'background';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isLoading}
      hasRipple={false}
      style={styles.button}
    >
      <View style={[styles.ring, { borderColor: fill }]}>
        <View style={[styles.disc, { backgroundColor: fill }]}>
          {isLoading ? (
            <Spinner color={iconColor} />
          ) : (
            <Icon
              icon={icon}
              size={isIconFilled ? 20 : 28}
              color={iconColor}
              strokeWidth={2.2}
              isFilled={isIconFilled}
            />
          )}
        </View>
      </View>
      <TabLabel isStrong>{label}</TabLabel>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    height: CENTER_BUTTON_OVERHANG + TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  ring: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    backgroundColor: colors.background,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
