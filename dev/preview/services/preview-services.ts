import type {
  AppServices,
  KeyValueStorage,
} from '../../../src/services/app-services';
import { createFakeSecureStorage } from '../../fakes/fake-storage';
import { previewMapServices } from '../map/preview-map-services';
import { previewOptions } from '../preview-options';
import { createPreviewSharingServices } from '../sharing/preview-sharing-services';
import { previewNetwork } from './preview-network';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

/** Survives a page reload, which stands in for killing and reopening the app. */
function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `phone-${previewOptions.device}:${namespace}:`;
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
  };
}

export function createPreviewServices() {
  return {
    ...createPreviewSharingServices(createBrowserStorage('system')),
    serverUrl: location.origin,
    secureStorage: createFakeSecureStorage(createBrowserStorage('secure')),
    keyValueStorage: createBrowserStorage('app'),
    connectivity: previewNetwork,
    crashReporter: { recordError: error => reportError(error) },
    locale: {
      getLanguageTags: () => [...navigator.languages],
      usesMetricSystem: () => true,
    },
    splashScreen: { hide: () => Promise.resolve() },
    externalApps: {
      shareText: text => Promise.resolve(alert(text)),
      openUrl: url => Promise.resolve(void open(url)),
    },
    map: previewMapServices,
    DateTimePicker: PreviewDateTimePicker,
  } satisfies AppServices;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
