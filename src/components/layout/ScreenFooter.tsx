import { spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { Divider } from '../display/Divider';
import { useBottomInset } from './use-bottom-inset';

interface ScreenFooterProps extends ViewProps {
  /** Separates the footer from the content that scrolls behind it. */
  hasDivider?: boolean;
}

/** Pins a screen's main action above the home bar, or above the keyboard while it is open. */
export function ScreenFooter({
  hasDivider = true,
  style,
  ...viewProps
}: ScreenFooterProps) {
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isKeyboardVisible
    ? spacing.md
    : Math.max(bottomInset + spacing.xs, spacing.lg);
  return (
    <>
      {hasDivider && <Divider />}
      <View {...viewProps} style={[styles.footer, { paddingBottom }, style]} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
