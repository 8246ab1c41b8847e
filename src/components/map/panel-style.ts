import {
  radii,
  type ColorScheme,
  type ThemeColors,
} from '@crewlight/client-core/theme/tokens';
import type { ViewStyle } from 'react-native';

/** Returns the surface of a panel that overlaps the bottom of a map. */
export function getPanelStyle(colors: ThemeColors, colorScheme: ColorScheme) {
  return {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor:
      colorScheme === 'dark' ? colors.surface : colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  } satisfies ViewStyle;
}
