import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface ConnectionState {
  /** `connecting` lasts only until the first attempt succeeds or fails. */
  socketState: 'connecting' | 'connected' | 'disconnected';
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  socketState: 'connecting',
  clockOffsetMs: 0,
};

/** Events may have been missed. State outside the API cache must catch up from the server. */
export const resyncRequested = createAction('connection/resyncRequested');

/** Data was deleted on the server. State outside the API cache must discard what it read. */
export const cachePurged = createAction('connection/cachePurged');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    socketStateChanged(
      state,
      action: PayloadAction<ConnectionState['socketState']>,
    ) {
      state.socketState = action.payload;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
  },
  selectors: {
    selectSocketState: state => state.socketState,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const { socketStateChanged, clockOffsetMeasured } =
  connectionSlice.actions;
export const { selectSocketState, selectClockOffsetMs } =
  connectionSlice.selectors;
