import {
  createEventEmitter,
  type Unsubscribe,
} from '../../../src/services/event-emitter';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
  SettingsPage,
} from '../../../src/services/sharing/sharing-services';

export const GRANTED_PERMISSIONS: PermissionStatus = {
  location: 'always',
  isLocationPrecise: true,
  isLocationServiceEnabled: true,
  areNotificationsEnabled: true,
  canShowSharingNotice: true,
  isBatteryOptimized: false,
};

const STATUS_AFTER_GRANT: Record<PermissionName, Partial<PermissionStatus>> = {
  foregroundLocation: { location: 'whileInUse' },
  backgroundLocation: { location: 'always' },
  notifications: { areNotificationsEnabled: true, canShowSharingNotice: true },
};

export interface FakePermissions extends PermissionService {
  requestedNames: PermissionName[];
  openedPages: SettingsPage[];
  getCurrentStatus: () => PermissionStatus;
  /** Acts as a change in the system settings. */
  setStatus(changes: Partial<PermissionStatus>): void;
  /** Acts as a fresh install whose prompts grant only `grantedNames`. */
  resetPrompts(grantedNames: PermissionName[]): void;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Starts with every permission granted. */
export function createFakePermissions(): FakePermissions {
  const changes = createEventEmitter();
  const requestedNames: PermissionName[] = [];
  const openedPages: SettingsPage[] = [];
  let grantableNames = new Set<PermissionName>();
  let status = GRANTED_PERMISSIONS;

  function setStatus(statusChanges: Partial<PermissionStatus>): void {
    status = { ...status, ...statusChanges };
    changes.emit();
  }

  return {
    requestedNames,
    openedPages,
    setStatus,
    subscribe: changes.subscribe,
    getCurrentStatus: () => status,
    getStatus: () => Promise.resolve(status),
    resetPrompts(grantedNames) {
      grantableNames = new Set(grantedNames);
      setStatus({
        location: 'undetermined',
        areNotificationsEnabled: false,
        canShowSharingNotice: false,
      });
    },
    requestPermission(name) {
      requestedNames.push(name);
      if (grantableNames.delete(name)) {
        setStatus(STATUS_AFTER_GRANT[name]);
      } else if (
        name === 'foregroundLocation' &&
        status.location === 'undetermined'
      ) {
        setStatus({ location: 'denied' });
      }
      return Promise.resolve();
    },
    openSettings(page) {
      openedPages.push(page);
      return Promise.resolve();
    },
  };
}
