import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../services/app-services';
import { redactError } from './redact-error';

const consoleReporter: CrashReporter = { recordError: console.error };

async function loadCrashlyticsReporter(): Promise<CrashReporter> {
  const { getCrashlytics, recordError } =
    await import('@react-native-firebase/crashlytics');
  // getCrashlytics installs a global handler that uploads error.message as it is.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return { recordError: error => recordError(crashlytics, redactError(error)) };
}

export function createCrashReporter(): CrashReporter {
  // react-native.config.js links Firebase only when its configuration file exists.
  if (__DEV__ || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return consoleReporter;
  }
  const loadedReporter = loadCrashlyticsReporter();
  return {
    recordError: error =>
      void loadedReporter.then(reporter => reporter.recordError(error)),
  };
}
