import { api, type Session } from '@crewlight/client-core/api/generated-api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'signOut' | 'unauthorized' | 'suspended';

/** Holds no secret, because the store is persisted outside secure storage. */
interface SessionState {
  current: Session | null;
  /** Null when the previous session ended with the process. */
  endReason: SessionEndReason | null;
  /** The user of the last session that ended. */
  previousUserId: string | null;
  isRememberEnabled: boolean;
}

const initialState: SessionState = {
  current: null,
  endReason: null,
  previousUserId: null,
  isRememberEnabled: true,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<Session>) {
      state.current = action.payload;
      state.endReason = null;
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason | null>) {
      state.previousUserId = state.current?.user.id ?? state.previousUserId;
      state.current = null;
      state.endReason = action.payload;
    },
    rememberChanged(state, action: PayloadAction<boolean>) {
      state.isRememberEnabled = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      api.endpoints.getSession.matchFulfilled,
      (state, { payload }) => {
        // A response can arrive after its session has ended.
        if (state.current?.user.id === payload.user.id) {
          state.current = payload;
        }
      },
    );
  },
  selectors: {
    selectSession: state => state.current,
    selectSessionEndReason: state => state.endReason,
    selectPreviousUserId: state => state.previousUserId,
    selectIsRememberEnabled: state => state.isRememberEnabled,
  },
});

export const { sessionStarted, sessionEnded, rememberChanged } =
  sessionSlice.actions;
export const {
  selectSession,
  selectSessionEndReason,
  selectPreviousUserId,
  selectIsRememberEnabled,
} = sessionSlice.selectors;
