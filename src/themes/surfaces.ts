import {
  radii,
  type ColorName,
  type ColorScheme,
  type ThemeColors,
} from '@crewlight/client-core/theme/tokens';
import type { ViewStyle } from 'react-native';

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const toneColors: Record<
  Tone,
  { background: ColorName; foreground: ColorName }
> = {
  neutral: { background: 'border', foreground: 'textPrimary' },
  accent: { background: 'accentSubtle', foreground: 'accentText' },
  warning: { background: 'warningSubtle', foreground: 'warning' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
};

/** Returns the fill, border and shadow of a control that floats over the map. */
export function getFloatingStyle(
  colors: ThemeColors,
  colorScheme: ColorScheme,
): ViewStyle {
  const isDark = colorScheme === 'dark';
  return {
    backgroundColor: isDark ? colors.surfaceRaised : colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px rgba(0, 0, 0, ${isDark ? 0.4 : 0.1})`,
  };
}

/** Returns the surface of a sheet, or of a panel that overlaps the bottom of a map. */
export function getPanelStyle(colors: ThemeColors, colorScheme: ColorScheme) {
  return {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor:
      colorScheme === 'dark' ? colors.surface : colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  } satisfies ViewStyle;
}
