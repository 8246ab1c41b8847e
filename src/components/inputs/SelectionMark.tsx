import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { Icon } from '../display/Icon';

interface SelectionMarkProps {
  /** The role of the row that contains the mark. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[role], isSelected && styles.selected]}>
      {isSelected && (
        <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.statusOffline,
  },
  radio: { borderRadius: radii.full },
  checkbox: { borderRadius: 7 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
