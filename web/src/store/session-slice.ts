import type { ApiFailure } from '@crewlight/client-core/api/api-failure';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * Scripts cannot read the HttpOnly cookie, so a session counts as `open` until
 * the server refuses it (`refused`) or the user ends it (`signedOut`).
 */
export interface SessionState {
  status: 'open' | 'refused' | 'signedOut';
  /** The reason that the sign-in page shows. */
  failure: ApiFailure | null;
  /** The user of a `refused` session, who gets its outbox back at their next sign-in. */
  previousUserId?: string;
}

const initialState: SessionState = { status: 'open', failure: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: () => initialState,
    sessionEnded: (_state, action: PayloadAction<SessionState>) =>
      action.payload,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
