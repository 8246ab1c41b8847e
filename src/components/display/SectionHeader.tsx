import { spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" isStrong style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
