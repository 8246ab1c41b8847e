import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import {
  createI18n,
  resolveLanguage,
} from '@crewlight/client-core/locales/i18n';
import { socketStateChanged } from '@crewlight/client-core/realtime/connection-slice';
import {
  resyncCache,
  startLiveUpdates,
} from '@crewlight/client-core/realtime/live-updates';
import { selectPreferences } from '@crewlight/client-core/settings/preferences-slice';
import type { ServerConnection } from '@crewlight/client-core/store/server-connection';
import type { i18n } from 'i18next';
import { persistStore, type Persistor } from 'redux-persist';
import { createApiCacheStorage } from '../redux/api-cache-storage';
import { createAppStore, type AppStore } from '../redux/store';
import type { AppServices } from './app-services';
import { createAuthenticatedConnection } from './auth/authenticated-connection';
import { runDuringSessions } from './auth/run-during-sessions';
import {
  createSessionService,
  type SessionService,
} from './auth/session-service';
import { createSyncScheduler, type SyncScheduler } from './sync/sync-scheduler';

/** Limits what a crash loses. The cache is also saved when the app enters the background. */
const API_CACHE_SAVE_INTERVAL_MS = 2 * MINUTE_MS;

/** The store, connection and session that every feature's services build on. Needs no React. */
export interface CoreRuntime extends ServerConnection {
  services: AppServices;
  store: AppStore;
  /** Writes the store, with the API cache, to storage now. */
  flushStore: () => Promise<void>;
  i18n: i18n;
  sessionService: SessionService;
  syncScheduler: SyncScheduler;
  /** Resolves when the store is rehydrated and a remembered session is restored. */
  ready: Promise<void>;
}

function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Returns an instance whose language follows the preference in `store`, or else the device. */
function createStoreI18n(
  store: AppStore,
  { locale, appState }: AppServices,
): i18n {
  let deviceLanguage = resolveLanguage(locale.getLanguageTags());
  const instance = createI18n(deviceLanguage);

  function applyLanguage(): void {
    const language =
      selectPreferences(store.getState()).language ?? deviceLanguage;
    if (language !== instance.language) {
      void instance.changeLanguage(language);
    }
  }

  store.subscribe(applyLanguage);
  // Android keeps the process alive across a change of the system's language.
  appState.onForegroundChange(() => {
    deviceLanguage = resolveLanguage(locale.getLanguageTags());
    applyLanguage();
  });
  return instance;
}

export function createCoreRuntime(services: AppServices): CoreRuntime {
  const connection = createAuthenticatedConnection({
    serverUrl: services.serverUrl,
    getToken: () => sessionService.getToken(),
    ensureToken: () => sessionService.ensureToken(),
    onSessionFailure: failure => sessionService.handleSessionFailure(failure),
    onSocketUnavailable: () =>
      store.dispatch(socketStateChanged('disconnected')),
  });
  const apiCacheStorage = createApiCacheStorage(services.keyValueStorage);
  const store: AppStore = createAppStore(
    services,
    connection,
    apiCacheStorage.loadCache(),
  );
  const persistor = persistStore(store);

  async function flushStore(): Promise<void> {
    apiCacheStorage.saveCache(store.getState().api);
    await persistor.flush();
  }

  function startPeriodicFlush(): () => void {
    const timer = setInterval(
      () => void flushStore(),
      API_CACHE_SAVE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }

  const sessionService: SessionService = createSessionService({
    services,
    store,
    flushStore,
  });
  const syncScheduler = createSyncScheduler(services);

  runDuringSessions(sessionService, () => [
    store.dispatch(startLiveUpdates()),
    startPeriodicFlush(),
    connection.socketClient.onEvent('cache:resync', ({ isPurgeRequired }) => {
      if (isPurgeRequired) {
        apiCacheStorage.purgeCache();
      }
    }),
    syncScheduler.addTask(() => connection.socketClient.connect()),
    services.connectivity.addListener(isOnline => {
      // The socket itself notices a lost network only at its heartbeat timeout.
      // It keeps retrying, because the connectivity report can be wrong.
      if (!isOnline && connection.socketClient.isConnected()) {
        connection.socketClient.disconnect();
        connection.socketClient.connect();
      }
    }),
  ]);

  services.appState.onForegroundChange(isForeground => {
    if (!isForeground) {
      // Timers stop in the background, and the system can end the process there.
      void flushStore();
    } else if (
      connection.socketClient.isConnected() &&
      services.connectivity.isOnline()
    ) {
      // A resync drops the responses that are not on screen, so offline it waits for the reconnect.
      store.dispatch(resyncCache());
    }
  });

  const ready = waitForRehydration(persistor).then(
    sessionService.restoreSession,
  );

  services.backgroundFetch.registerTask(async () => {
    await ready;
    await syncScheduler.runTasks();
    await flushStore();
  });

  return {
    ...connection,
    services,
    store,
    flushStore,
    i18n: createStoreI18n(store, services),
    sessionService,
    syncScheduler,
    ready,
  };
}
