import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../../hooks/use-preferences';
import { ThemeContext, themes } from '../../themes/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}
