import {
  themeColors,
  type ColorScheme,
  type ThemeColors,
} from '@crewlight/client-core/theme/tokens';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: themeColors.dark },
  light: { colorScheme: 'light', colors: themeColors.light },
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (colors: ThemeColors, colorScheme: ColorScheme) => Styles) {
  const styleSheets = {
    dark: StyleSheet.create(getStyles(themeColors.dark, 'dark')),
    light: StyleSheet.create(getStyles(themeColors.light, 'light')),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
