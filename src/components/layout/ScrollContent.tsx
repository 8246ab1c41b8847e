import { spacing } from '@crewlight/client-core/theme/tokens';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { useBottomInset } from './use-bottom-inset';
import { useFocusedInputScroll } from './use-focused-input-scroll';

interface ScrollContentProps extends Omit<ScrollViewProps, 'onScroll'> {
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** A screen's scrolling body, with the standard margins. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps) {
  const bottomInset = useBottomInset();
  const focusedInputProps = useFocusedInputScroll();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...scrollProps}
      {...focusedInputProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
