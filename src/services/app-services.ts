import type { ComponentType } from 'react';
import type { MapServices } from '../components/map/map-services';
import type { Unsubscribe } from './event-emitter';
import type { SharingServices } from './sharing/sharing-services';

/** Encrypted storage for secrets: the Keychain or the Keystore. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Synchronous storage. A value is durable when `setItem` returns. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface Connectivity {
  isOnline: () => boolean;
  addListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface CrashReporter {
  recordError: (error: unknown) => void;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  usesMetricSystem(): boolean;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export interface ExternalApps {
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareText(text: string): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

/** The picker is open while it is mounted, and calls exactly one of its callbacks. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** IANA name of the zone in which the picker displays `value`. */
  timeZone: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. The entry point provides it. */
export interface AppServices extends SharingServices {
  /** The server's origin, such as `https://crewlight.example`. */
  serverUrl: string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  locale: DeviceLocale;
  splashScreen: SplashScreen;
  externalApps: ExternalApps;
  map: MapServices;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
