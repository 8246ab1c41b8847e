export type Unsubscribe = () => void;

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

/** The screen that a press on an alert opens. */
export type AlertTarget =
  | { type: 'conversation'; userId: string }
  | { type: 'task'; taskId: string }
  | { type: 'myDay' };

export interface AlertContent {
  /** A second alert with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The translated name of the alert channel in the Android settings. */
  channelName: string;
  target: AlertTarget;
}

export interface SharingNoticeContent {
  title: string;
  body: string;
  stopLabel: string;
  channelName: string;
}

export interface NotificationService {
  showAlert(alert: AlertContent): Promise<void>;
  /** The system shows the alert at `timeMs`, also when the app is not running. */
  scheduleAlert(alert: AlertContent, timeMs: number): Promise<void>;
  /** Removes a shown or scheduled alert. */
  cancelAlert(id: string): Promise<void>;
  /** A press that had no listener, such as the one that launched the app, goes to the next listener. */
  onAlertPress(listener: (target: AlertTarget) => void): Unsubscribe;
  /** Keeps the app running in the background. Rejects when the system refuses. */
  showSharingNotice(notice: SharingNoticeContent): Promise<void>;
  hideSharingNotice(): Promise<void>;
  onSharingNoticeStop(listener: () => void): Unsubscribe;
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
