import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { invalidateSnapshots } from '@crewlight/client-core/privacy/logged-snapshots';
import { socketStateChanged } from '@crewlight/client-core/realtime/connection-slice';
import {
  resyncCache,
  startLiveUpdates,
} from '@crewlight/client-core/realtime/live-updates';
import type { ServerConnection } from '@crewlight/client-core/store/server-connection';
import type { i18n } from 'i18next';
import { persistStore } from 'redux-persist';
import { createApiCacheStorage } from '../redux/api-cache-storage';
import { waitForRehydration } from '../redux/persistence';
import { createAppStore, type AppStore } from '../redux/store';
import type { AppServices } from './app-services';
import { createAuthenticatedConnection } from './auth/authenticated-connection';
import { runDuringSessions } from './auth/run-during-sessions';
import {
  createSessionService,
  type SessionService,
} from './auth/session-service';
import { createStoreI18n } from './store-i18n';
import { subscribeToSessionQueries } from './sync/session-queries';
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
  // No resync drops a restored snapshot, so it would outlive a deletion that the phone missed.
  store.dispatch(invalidateSnapshots());

  async function flushStore(): Promise<void> {
    apiCacheStorage.saveCache(store.getState().api);
    await persistor.flush();
  }

  function startPeriodicFlush(): () => void {
    const timer = setInterval(
      () => void flushStore().catch(services.crashReporter.recordError),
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

  runDuringSessions(sessionService, ({ user }) => [
    subscribeToSessionQueries(store, user.role),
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
      flushStore().catch(services.crashReporter.recordError);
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
