import type {
  ColorName,
  ColorScheme,
  ThemeColors,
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
