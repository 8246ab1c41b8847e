import { spacing, type ColorName } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';

interface TaskFactProps {
  icon: LucideIcon;
  /** Nothing is rendered without it. */
  text: string | null | undefined | false;
  /** Colors the icon and the text. */
  color?: ColorName;
}

export function TaskFact({ icon, text, color }: TaskFactProps) {
  if (!text) {
    return null;
  }
  return (
    <View style={styles.fact}>
      <View style={styles.icon}>
        <Icon icon={icon} size={16} color={color ?? 'textSecondary'} />
      </View>
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
