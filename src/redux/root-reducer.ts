import { preferencesSlice } from '@crewlight/client-core/settings/preferences-slice';
import { sharedReducers } from '@crewlight/client-core/store/shared-reducers';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import type { AppServices } from '../services/app-services';
import { createPersistedApiReducer, createStorageConfig } from './persistence';
import { sessionEnded, sessionSlice } from './session-slice';

function combineAppReducers(services: AppServices) {
  return combineReducers({
    ...sharedReducers,
    api: createPersistedApiReducer(services),
    [preferencesSlice.reducerPath]: preferencesSlice.reducer,
    [sessionSlice.reducerPath]: sessionSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof combineAppReducers>>;

/**
 * Returns the slices that `sessionEnded` does not reset. `taskActions` is an
 * upload queue, keyed by user. `api` is cleared by its own reset action.
 */
function getRetainedState({
  api,
  preferences,
  session,
  taskActions,
}: RootState): Partial<RootState> {
  return { api, preferences, session, taskActions };
}

export function createRootReducer(services: AppServices) {
  const combinedReducer = combineAppReducers(services);
  const reducer: Reducer<RootState> = (state, action) =>
    combinedReducer(
      state && sessionEnded.match(action) ? getRetainedState(state) : state,
      action,
    );

  // These writes are not throttled, because the slices include unsent messages and task actions.
  return persistReducer<RootState>(
    {
      ...createStorageConfig('root', services),
      blacklist: ['api', 'connection'] satisfies (keyof RootState)[],
      stateReconciler: autoMergeLevel2,
    },
    reducer,
  );
}
