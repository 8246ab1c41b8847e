// Hermes lacks crypto.getRandomValues, Intl.PluralRules and a complete URL.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import 'react-native-url-polyfill/auto';

import { createElement, use } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/device/device-services';
import { createAppRuntime } from './src/services/app-runtime';

// The runtime lives outside React: on Android, the foreground service and the
// headless tasks run with no component mounted.
const runtimePromise = createDeviceServices().then(createAppRuntime);

/** Suspends, behind the splash screen, until the encrypted storage is open. */
function Root() {
  return createElement(App, { runtime: use(runtimePromise) });
}

AppRegistry.registerComponent(appName, () => Root);
