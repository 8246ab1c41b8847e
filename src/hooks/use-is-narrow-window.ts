import { useWindowDimensions } from 'react-native';

/** Below this width, a row's text has too little room between its icon and its controls. */
const MIN_REGULAR_WIDTH = 330;

/** Large text counts as a narrower window. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
