import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getFloatingStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { ToastContext, type ToastControls } from './toast-context';

const TOAST_DURATION_MS = 3_000;
const ERROR_TOAST_DURATION_MS = 6_000;

interface Toast {
  message: string;
  isError: boolean;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: message => setToast({ message, isError: false }),
      showErrorToast: message => setToast({ message, isError: true }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
        {toast && (
          <Animated.View
            role="status"
            entering={FadeInUp}
            exiting={FadeOut}
            style={styles.toast}
          >
            <Icon
              icon={toast.isError ? CircleAlert : CircleCheck}
              color={toast.isError ? 'danger' : 'accentText'}
            />
            <Text variant="label" isStrong style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    ...getFloatingStyle(colors, colorScheme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
  message: { flexShrink: 1 },
}));
