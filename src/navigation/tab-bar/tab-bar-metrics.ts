import { spacing } from '@crewlight/client-core/theme/tokens';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_HEIGHT = 60;
export const CENTER_BUTTON_SIZE = 60;
/** How far the center button rises above the bar. */
export const CENTER_BUTTON_OVERHANG = 22;

export function useTabBarHeight(): number {
  return TAB_HEIGHT + Math.max(useSafeAreaInsets().bottom, spacing.sm);
}
