import { api } from '../api/generated-api';
import { connectionSlice } from '../realtime/connection-slice';

/** The reducers that both the phone's and the console's store include. */
export const sharedReducers = {
  [api.reducerPath]: api.reducer,
  [connectionSlice.reducerPath]: connectionSlice.reducer,
};
