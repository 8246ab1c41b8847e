import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { createThemedStyles } from '../../themes/theme';
import { getBannerVariant, SharingBanner } from './SharingBanner';

function useIsMyDayFocused(): boolean {
  const container = useContext(NavigationContainerRefContext);
  // My Day is the initial route.
  const [isFocused, setIsFocused] = useState(true);
  useEffect(
    () =>
      container?.addListener('state', () =>
        setIsFocused(container.getCurrentRoute()?.name === 'MyDay'),
      ),
    [container],
  );
  return isFocused;
}

/** Places the sharing banner above every screen except My Day, whose card says the same. */
export function SharingLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = getBannerVariant(useSharingSnapshot());
  const hasBanner = !useIsMyDayFocused() && variant !== null;
  const screenInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <View style={styles.layout}>
      {hasBanner && <SharingBanner variant={variant} />}
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layout: { flex: 1, backgroundColor: colors.background },
}));
