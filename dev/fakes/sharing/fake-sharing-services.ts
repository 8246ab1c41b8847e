import { createEventEmitter } from '../../../src/services/event-emitter';
import type {
  AppStateService,
  BackgroundFetchService,
  BatteryService,
  SharingServices,
} from '../../../src/services/sharing/sharing-services';
import { createFakeLocation, type FakeLocation } from './fake-location';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fake-notifications';
import {
  createFakePermissions,
  type FakePermissions,
} from './fake-permissions';

interface FakeBattery extends BatteryService {
  setLevelPct(levelPct: number | null): void;
}

interface FakeAppState extends AppStateService {
  setForeground(isForeground: boolean): void;
}

interface FakeBackgroundFetch extends BackgroundFetchService {
  runTask(): Promise<void>;
}

export interface FakeSharingServices extends SharingServices {
  location: FakeLocation;
  permissions: FakePermissions;
  battery: FakeBattery;
  appState: FakeAppState;
  notifications: FakeNotifications;
  backgroundFetch: FakeBackgroundFetch;
}

function createFakeBattery(): FakeBattery {
  let currentLevelPct: number | null = 82;
  return {
    getLevelPct: () => currentLevelPct,
    setLevelPct(levelPct) {
      currentLevelPct = levelPct;
    },
  };
}

function createFakeAppState(): FakeAppState {
  const changes = createEventEmitter<boolean>();
  let isCurrentlyForeground = true;
  return {
    isForeground: () => isCurrentlyForeground,
    onForegroundChange: changes.subscribe,
    setForeground(isForeground) {
      isCurrentlyForeground = isForeground;
      changes.emit(isForeground);
    },
  };
}

function createFakeBackgroundFetch(): FakeBackgroundFetch {
  let registeredTask = () => Promise.resolve();
  return {
    registerTask(task) {
      registeredTask = task;
    },
    runTask: () => registeredTask(),
  };
}

export function createFakeSharingServices(): FakeSharingServices {
  return {
    location: createFakeLocation(),
    permissions: createFakePermissions(),
    battery: createFakeBattery(),
    appState: createFakeAppState(),
    notifications: createFakeNotifications(),
    backgroundFetch: createFakeBackgroundFetch(),
  };
}
