import { api, type Session } from '@crewlight/client-core/api/generated-api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'signOut' | 'unauthorized' | 'suspended';

/** Holds no secret, because the store is persisted outside secure storage. */
interface SessionState {
  current: Session | null;
  /** Null when the previous session ended with the process. */
  endReason: SessionEndReason | null;
  isRememberEnabled: boolean;
}

const initialState: SessionState = {
  current: null,
  endReason: null,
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
    selectIsRememberEnabled: state => state.isRememberEnabled,
  },
});

export const { sessionStarted, sessionEnded, rememberChanged } =
  sessionSlice.actions;
export const {
  selectSession,
  selectSessionEndReason,
  selectIsRememberEnabled,
} = sessionSlice.selectors;
