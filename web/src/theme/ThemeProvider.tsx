import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { PropsWithChildren } from 'react';
import { resolveCssVariables } from './css-variables';
import { mantineTheme } from './mantine-theme';
import { useColorScheme } from './use-color-scheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const colorScheme = useColorScheme();
  return (
    <MantineProvider
      theme={mantineTheme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme={colorScheme}
    >
      <Notifications position="bottom-center" limit={3} />
      {children}
    </MantineProvider>
  );
}
