import { ScreenVisibilityContext } from '@crewlight/client-core/hooks/screen-visibility';
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useServices } from '../hooks/use-runtime';

export function ScreenVisibilityProvider({
  children,
}: {
  children: ReactNode;
}) {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    onChange => appState.onForegroundChange(onChange),
    () => appState.isForeground(),
  );
  return (
    <ScreenVisibilityContext value={isFocused && isForeground}>
      {children}
    </ScreenVisibilityContext>
  );
}
