import type { ColorScheme } from '@crewlight/client-core/theme/tokens';
import { useColorScheme as useSystemColorScheme } from '@mantine/hooks';
import { usePreferences } from '../store/hooks';

export function useColorScheme(): ColorScheme {
  const { theme } = usePreferences();
  const systemColorScheme = useSystemColorScheme('dark', {
    getInitialValueInEffect: false,
  });
  return theme === 'system' ? systemColorScheme : theme;
}
