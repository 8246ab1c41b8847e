import { spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { useBottomInset } from './use-bottom-inset';

/** Pins a screen's main action above the home bar, or above the keyboard while it is open. */
export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isKeyboardVisible
    ? spacing.md
    : Math.max(bottomInset + spacing.xs, spacing.lg);
  return (
    <View {...viewProps} style={[styles.footer, { paddingBottom }, style]} />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
