import { spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet } from 'react-native';
import { Text } from '../display/Text';

export function FieldLabel({ label }: { label: string }) {
  return (
    <Text variant="label" color="textSecondary" isStrong style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs },
});
