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
import { createAppStore, type AppStore } from '../redux/store';
import type { AppServices } from './app-services';
import { createAuthenticatedConnection } from './auth/authenticated-connection';
import { runDuringSessions } from './auth/run-during-sessions';
import {
  createSessionService,
  type SessionService,
} from './auth/session-service';
import { createSyncScheduler, type SyncScheduler } from './sync/sync-scheduler';

/** The store, connection and session that every feature's services build on. Needs no React. */
export interface CoreRuntime extends ServerConnection {
  services: AppServices;
  store: AppStore;
  persistor: Persistor;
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

/** Returns an instance whose language follows the preference in `store`. */
function createStoreI18n(store: AppStore, { locale }: AppServices): i18n {
  const deviceLanguage = resolveLanguage(locale.getLanguageTags());
  const instance = createI18n(deviceLanguage);
  store.subscribe(() => {
    const language =
      selectPreferences(store.getState()).language ?? deviceLanguage;
    if (language !== instance.language) {
      void instance.changeLanguage(language);
    }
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
  const store: AppStore = createAppStore(services, connection);
  const persistor = persistStore(store);
  const sessionService: SessionService = createSessionService({
    services,
    store,
    flushStore: () => persistor.flush(),
  });
  const syncScheduler = createSyncScheduler(services);

  runDuringSessions(sessionService, () => [
    store.dispatch(startLiveUpdates()),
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
      // The timer of the throttled write stops in the background.
      void persistor.flush();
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
    await persistor.flush();
  });

  return {
    ...connection,
    services,
    store,
    persistor,
    i18n: createStoreI18n(store, services),
    sessionService,
    syncScheduler,
    ready,
  };
}
