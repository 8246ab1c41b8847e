import { preferencesSlice } from '@crewlight/client-core/settings/preferences-slice';
import { sharedReducers } from '@crewlight/client-core/store/shared-reducers';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { sessionEnded, sessionSlice } from './session-slice';

const combinedReducer = combineReducers({
  ...sharedReducers,
  [preferencesSlice.reducerPath]: preferencesSlice.reducer,
  [sessionSlice.reducerPath]: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/**
 * Returns the slices that outlive a session. All others hold company data.
 * `taskActions` is an upload queue, keyed by user.
 */
function getRetainedState({
  preferences,
  session,
  taskActions,
}: RootState): Partial<RootState> {
  return { preferences, session, taskActions };
}

export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(
    state && sessionEnded.match(action) ? getRetainedState(state) : state,
    action,
  );
