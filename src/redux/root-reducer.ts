import { preferencesSlice } from '@crewlight/client-core/settings/preferences-slice';
import { sharedReducers } from '@crewlight/client-core/store/shared-reducers';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import type { AppServices } from '../services/app-services';
import type { ApiCache } from './api-cache-storage';
import { createStorageConfig } from './persistence';
import { sessionEnded, sessionSlice } from './session-slice';

function combineAppReducers(savedApiCache: ApiCache | null) {
  const apiReducer: typeof sharedReducers.api = (state, action) =>
    state
      ? sharedReducers.api(state, action)
      : { ...sharedReducers.api(state, action), ...savedApiCache };
  return combineReducers({
    ...sharedReducers,
    api: apiReducer,
    [preferencesSlice.reducerPath]: preferencesSlice.reducer,
    [sessionSlice.reducerPath]: sessionSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof combineAppReducers>>;

/**
 * Returns the slices that `sessionEnded` does not reset. `taskActions` is an
 * upload queue, keyed by user. `api` and `outbox` have their own reset actions.
 */
function getRetainedState({
  api,
  outbox,
  preferences,
  session,
  taskActions,
}: RootState): Partial<RootState> {
  return { api, outbox, preferences, session, taskActions };
}

export function createRootReducer(
  services: AppServices,
  savedApiCache: ApiCache | null,
) {
  const combinedReducer = combineAppReducers(savedApiCache);
  const reducer: Reducer<RootState> = (state, action) =>
    combinedReducer(
      state && sessionEnded.match(action) ? getRetainedState(state) : state,
      action,
    );

  // These writes are not throttled, because the slices include unsent messages and task actions.
  return persistReducer<RootState>(
    {
      ...createStorageConfig(services),
      blacklist: ['api', 'connection'] satisfies (keyof RootState)[],
      stateReconciler: autoMergeLevel2,
    },
    reducer,
  );
}
