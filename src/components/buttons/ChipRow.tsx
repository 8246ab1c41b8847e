import { spacing } from '@crewlight/client-core/theme/tokens';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

interface ChipRowProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'children'
> {
  /** Extends the row through a form's margins to the edges of the screen. */
  isInForm?: boolean;
}

/** One line of chips across the screen, which scrolls when they do not fit. */
export function ChipRow({ isInForm = false, ...viewProps }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInForm && styles.formRow]}
      contentContainerStyle={styles.chips}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  formRow: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  chips: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
