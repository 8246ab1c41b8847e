import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { SheetLayer } from '../components/overlays/SheetLayer';
import { useTheme } from '../themes/theme';

/** The themed navigation container, and the layer above all screens in which sheets open. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetLayer>{children}</SheetLayer>
    </NavigationContainer>
  );
}
