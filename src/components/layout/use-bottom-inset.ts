import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the tab bar and its raised button cover. Null outside the tabs. */
export const TabBarInsetContext = createContext<number | null>(null);

/** Returns the bottom padding that keeps content clear of the tab bar or the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(TabBarInsetContext) ?? bottom;
}
