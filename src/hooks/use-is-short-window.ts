import { useWindowDimensions } from 'react-native';

/** Below this height, My Day's main action would start under the tab bar. */
const MIN_REGULAR_HEIGHT = 820;

/** Large text counts as a shorter window. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
