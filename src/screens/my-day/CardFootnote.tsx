import { spacing, type ColorName } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';

interface CardFootnoteProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  text: string;
  detail?: string | null;
}

export function CardFootnote({
  icon,
  iconColor = 'textSecondary',
  text,
  detail,
}: CardFootnoteProps) {
  return (
    <View accessible style={styles.row}>
      <Icon icon={icon} size={16} color={iconColor} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
