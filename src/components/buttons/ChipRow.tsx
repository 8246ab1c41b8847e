import { spacing } from '@crewlight/client-core/theme/tokens';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

/** One line of chips across the screen, which scrolls when they do not fit. */
export function ChipRow(props: Pick<ViewProps, 'role' | 'children'>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
