import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreferences } from '../../hooks/use-preferences';
import { ThemeContext, themes } from '../../themes/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
