import { api } from '@crewlight/client-core/api/generated-api';
import { preferencesSlice } from '@crewlight/client-core/settings/preferences-slice';
import type { ServerConnection } from '@crewlight/client-core/store/server-connection';
import { sharedReducers } from '@crewlight/client-core/store/shared-reducers';
import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { sessionEnded, sessionSlice } from './session-slice';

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

const selectSessionQuery = api.endpoints.getSession.select();

/** A browser's tabs share the cookie, so another tab can sign a different user in. */
function isUserChange(
  { api: apiState }: Partial<ConsoleState>,
  action: UnknownAction,
): boolean {
  if (!apiState || !api.endpoints.getSession.matchFulfilled(action)) {
    return false;
  }
  const { data: session } = selectSessionQuery({ api: apiState });
  return session !== undefined && session.user.id !== action.payload.user.id;
}

/** Returns the slices that `action` does not reset. */
function getRetainedState(
  state: Partial<ConsoleState>,
  action: UnknownAction,
): Partial<ConsoleState> {
  const { preferences, connection, outbox } = state;
  if (sessionEnded.match(action)) {
    return action.payload.status === 'refused'
      ? { preferences, outbox }
      : { preferences };
  }
  // The new user's socket invalidates every cached response when it connects.
  return isUserChange(state, action)
    ? { preferences, connection, api: state.api }
    : state;
}

export function rootReducer(
  state: Partial<ConsoleState> | undefined,
  action: UnknownAction,
): ConsoleState {
  return combinedReducer(state && getRetainedState(state, action), action);
}
