import type { Unsubscribe } from '../event-emitter';
import type { NotificationService } from '../notifications/notification-service';

export interface DevicePosition {
  lat: number;
  lon: number;
  accuracyM: number;
  speedKmh: number | null;
  headingDeg: number | null;
  /** The provider's time of measurement. It can come from the satellites' clock, not the device's. */
  measuredAtMs: number;
}

export interface LocationService {
  /** Reports about every 5 s, moving or still. After `onError` the watch may never report again. */
  watchPosition(
    onPosition: (position: DevicePosition) => void,
    onError: () => void,
  ): Unsubscribe;
}

export interface PermissionStatus {
  /** `undetermined` means that a request can still show the system prompt. */
  location: 'undetermined' | 'denied' | 'whileInUse' | 'always';
  isLocationPrecise: boolean;
  isLocationServiceEnabled: boolean;
  areNotificationsEnabled: boolean;
  /** False when the system would hide the persistent sharing notice. */
  canShowSharingNotice: boolean;
  isBatteryOptimized: boolean;
}

export type PermissionName =
  'foregroundLocation' | 'backgroundLocation' | 'notifications';

export type SettingsPage =
  'application' | 'locationServices' | 'notifications' | 'batteryOptimization';

export interface PermissionService {
  getStatus(): Promise<PermissionStatus>;
  /** Resolves once the prompt is answered, or at once when the system shows none. */
  requestPermission(name: PermissionName): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}

export interface BatteryService {
  /** Returns 0 to 100, or null when the level is unknown. */
  getLevelPct(): number | null;
}

export interface AppStateService {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackgroundFetchService {
  /** The system runs `task` at most every 15 minutes, for about 30 s. Called once per process. */
  registerTask(task: () => Promise<void>): void;
}

export interface SharingServices {
  location: LocationService;
  permissions: PermissionService;
  battery: BatteryService;
  appState: AppStateService;
  notifications: NotificationService;
  backgroundFetch: BackgroundFetchService;
}
