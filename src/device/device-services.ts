import { Platform } from 'react-native';
import type { AppServices } from '../services/app-services';
import { appState } from './app-state';
import { createBackgroundFetchService } from './background-fetch';
import { battery } from './battery';
import { getServerUrl, GOOGLE_MAPS_API_KEY } from './build-config';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crash-reporter';
import { AndroidDateTimePicker } from './date-time-picker/AndroidDateTimePicker';
import { IosDateTimePicker } from './date-time-picker/IosDateTimePicker';
import { externalApps } from './external-apps';
import { openKeyValueStorage } from './key-value-storage';
import { locale } from './locale';
import { createLocationService } from './location';
import { createNativeMapServices } from './map/native-map-services';
import { createNotificationService } from './notifications/notification-service';
import { createPermissionService } from './permissions';
import { secureStorage } from './secure-storage';
import { splashScreen } from './splash-screen';

export async function createDeviceServices(): Promise<AppServices> {
  const crashReporter = createCrashReporter();
  // These two register Android headless tasks, so they precede the first await.
  const notifications = createNotificationService();
  const backgroundFetch = createBackgroundFetchService(crashReporter);

  const serverUrl = getServerUrl();
  const keyValueStorage = await openKeyValueStorage();

  return {
    serverUrl,
    appState,
    backgroundFetch,
    battery,
    connectivity: createConnectivity(serverUrl),
    crashReporter,
    externalApps,
    keyValueStorage,
    locale,
    location: createLocationService(),
    map: createNativeMapServices(GOOGLE_MAPS_API_KEY),
    notifications,
    permissions: createPermissionService(keyValueStorage),
    secureStorage,
    splashScreen,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
