import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RuntimeContext } from '../../hooks/use-runtime';
import type { AppRuntime } from '../../services/app-runtime';
import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { ToastProvider } from '../overlays/ToastProvider';
import { SessionProvider } from './SessionProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={runtime.i18n}>
              <ThemeProvider>
                <ErrorBoundary
                  onError={runtime.services.crashReporter.recordError}
                >
                  <ToastProvider>
                    <SessionProvider>{children}</SessionProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
