import { api } from '@crewlight/client-core/api/generated-api';
import { preferencesChanged } from '@crewlight/client-core/settings/preferences-slice';
import { createServerConnection } from '@crewlight/client-core/store/server-connection';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { loadPreferences, savePreferences } from './preferences-storage';
import { rootReducer, type ConsoleState } from './root-reducer';
import { handleSessionFailure } from './session-thunks';

export function createConsoleStore() {
  const connection = createServerConnection({
    serverUrl: window.location.origin,
    getToken: () => null,
    onSessionFailure: failure => {
      store.dispatch(handleSessionFailure(failure));
    },
  });

  const listener = createListenerMiddleware<ConsoleState>();
  listener.startListening({
    actionCreator: preferencesChanged,
    effect: (_action, listenerApi) =>
      savePreferences(listenerApi.getState().preferences),
  });

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { preferences: loadPreferences() },
    devTools: import.meta.env.MODE !== 'production',
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: connection },
        // Both checks traverse every cached unit on each live update.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listener.middleware)
        .concat(api.middleware),
  });
  return store;
}
