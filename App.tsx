import { useEffect, useState } from 'react';
import { AppProviders } from './src/components/providers/AppProviders';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppRuntime } from './src/services/app-runtime';

export function App({ runtime }: { runtime: AppRuntime }) {
  const { splashScreen, crashReporter } = runtime.services;
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void runtime.ready
      .catch(crashReporter.recordError)
      .then(() => setIsReady(true));
  }, [runtime, crashReporter]);

  useEffect(() => {
    if (isReady) {
      splashScreen.hide().catch(crashReporter.recordError);
    }
  }, [isReady, splashScreen, crashReporter]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      <NavigationRoot>
        <RootNavigator />
      </NavigationRoot>
    </AppProviders>
  );
}
