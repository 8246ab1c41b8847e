import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { KeyValueStorage } from '../services/app-services';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
  SettingsPage,
} from '../services/sharing/sharing-services';
import {
  areNotificationsEnabled,
  canShowSharingNotice,
} from './notifications/notification-settings';

const IS_ANDROID = Platform.OS === 'android';
const LOCATION_REFUSAL_KEY = 'permissions:isLocationRefused';

const FOREGROUND_LOCATION = IS_ANDROID
  ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
  : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
const BACKGROUND_LOCATION = IS_ANDROID
  ? PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION
  : PERMISSIONS.IOS.LOCATION_ALWAYS;

/** iOS has no public link to a system-wide settings page. */
const SETTINGS_OPENERS: Record<SettingsPage, () => Promise<void>> = {
  application: () => openSettings('application'),
  notifications: () => openSettings('notifications'),
  batteryOptimization: () => notifee.openBatteryOptimizationSettings(),
  locationServices: () =>
    IS_ANDROID
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};

async function isLocationPrecise(): Promise<boolean> {
  if (IS_ANDROID) {
    const result = await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION);
    return result === RESULTS.GRANTED;
  }
  // checkLocationAccuracy rejects without location permission.
  const isGranted = (await check(FOREGROUND_LOCATION)) === RESULTS.GRANTED;
  return isGranted && (await checkLocationAccuracy()) === 'full';
}

export function createPermissionService(
  storage: KeyValueStorage,
): PermissionService {
  async function getLocationPermission(): Promise<
    PermissionStatus['location']
  > {
    const foregroundResult = await check(FOREGROUND_LOCATION);
    if (foregroundResult !== RESULTS.GRANTED) {
      const isRefused = storage.getItem(LOCATION_REFUSAL_KEY) !== null;
      return foregroundResult === RESULTS.DENIED && !isRefused
        ? 'undetermined'
        : 'denied';
    }
    storage.removeItem(LOCATION_REFUSAL_KEY);
    const backgroundResult = await check(BACKGROUND_LOCATION);
    // Before Android 10 the background permission does not exist.
    return backgroundResult === RESULTS.GRANTED ||
      backgroundResult === RESULTS.UNAVAILABLE
      ? 'always'
      : 'whileInUse';
  }

  async function requestForegroundLocation(): Promise<void> {
    // Android ignores a request for the fine permission without the coarse one.
    const permissions: Permission[] = IS_ANDROID
      ? [FOREGROUND_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]
      : [FOREGROUND_LOCATION];
    const results = await requestMultiple(permissions);
    // On Android, check returns DENIED both before the first prompt and after a refusal.
    if (results[FOREGROUND_LOCATION] !== RESULTS.GRANTED) {
      storage.setItem(LOCATION_REFUSAL_KEY, 'true');
    }
  }

  const requesters: Record<PermissionName, () => Promise<unknown>> = {
    foregroundLocation: requestForegroundLocation,
    backgroundLocation: () => request(BACKGROUND_LOCATION),
    notifications: () => notifee.requestPermission(),
  };

  return {
    getStatus: async () => ({
      location: await getLocationPermission(),
      isLocationPrecise: await isLocationPrecise(),
      isLocationServiceEnabled: await isLocationEnabled(),
      areNotificationsEnabled: await areNotificationsEnabled(),
      canShowSharingNotice: await canShowSharingNotice(),
      isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    }),
    async requestPermission(name) {
      await requesters[name]();
    },
    openSettings: page => SETTINGS_OPENERS[page](),
  };
}
