import { api } from '@crewlight/client-core/api/generated-api';
import {
  preferencesChanged,
  preferencesSlice,
} from '@crewlight/client-core/settings/preferences-slice';
import {
  createServerConnection,
  type ServerConnection,
} from '@crewlight/client-core/store/server-connection';
import { sharedReducers } from '@crewlight/client-core/store/shared-reducers';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { loadPreferences, savePreferences } from './preferences-storage';
import { sessionEnded, sessionSlice } from './session-slice';
import { handleSessionFailure } from './session-thunks';

const combinedReducer = combineReducers({
  ...sharedReducers,
  [preferencesSlice.reducerPath]: preferencesSlice.reducer,
  [sessionSlice.reducerPath]: sessionSlice.reducer,
});

export type ConsoleState = ReturnType<typeof combinedReducer>;
export type ConsoleDispatch = ThunkDispatch<
  ConsoleState,
  ServerConnection,
  UnknownAction
>;
export type ConsoleThunk<Result> = ThunkAction<
  Result,
  ConsoleState,
  ServerConnection,
  UnknownAction
>;

/** Only the preferences outlive a session. */
function rootReducer(
  state: Partial<ConsoleState> | undefined,
  action: UnknownAction,
): ConsoleState {
  return combinedReducer(
    sessionEnded.match(action) ? { preferences: state?.preferences } : state,
    action,
  );
}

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
    devTools: import.meta.env.DEV,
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
