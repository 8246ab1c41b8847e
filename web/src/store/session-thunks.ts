import type { ApiFailure } from '@crewlight/client-core/api/api-failure';
import {
  api,
  type ConsoleCredentials,
} from '@crewlight/client-core/api/generated-api';
import { outboxCleared } from '@crewlight/client-core/chat/outbox-slice';
import type { ConsoleThunk } from './root-reducer';
import {
  sessionEnded,
  sessionStarted,
  type SessionState,
} from './session-slice';

function endSession(sessionState: SessionState): ConsoleThunk<void> {
  return dispatch => {
    dispatch(sessionEnded(sessionState));
    dispatch(api.util.resetApiState());
  };
}

export function handleSessionFailure(failure: ApiFailure): ConsoleThunk<void> {
  return (dispatch, getState) => {
    if (getState().session.status !== 'open') {
      return;
    }
    // A first visit also gets a 401, which needs no explanation.
    const { data: session } = api.endpoints.getSession.select()(getState());
    const isFirstVisit = !session && failure.status === 401;
    dispatch(
      endSession({
        status: 'refused',
        failure: isFirstVisit ? null : failure,
        previousUserId: session?.user.id,
      }),
    );
  };
}

/** Rejects with an ApiFailure. */
export function signIn(
  credentials: ConsoleCredentials,
): ConsoleThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = await dispatch(
      api.endpoints.signInToConsole.initiate(credentials),
    ).unwrap();
    if (session.user.id !== getState().session.previousUserId) {
      dispatch(outboxCleared());
    }
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getSession', arg: undefined, value: session },
      ]),
    );
    dispatch(sessionStarted());
  };
}

/** Rejects with an ApiFailure and keeps the session, because only the server can clear the cookie. */
export function signOut(): ConsoleThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.signOut.initiate()).unwrap();
    dispatch(endSession({ status: 'signedOut', failure: null }));
  };
}
