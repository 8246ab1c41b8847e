import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '../../src/api/generated-api';
import { sharedReducers } from '../../src/store/shared-reducers';

/** Returns a store of the shared reducers. `connection` needs only the members that the test reaches. */
export function createTestStore(connection) {
  return configureStore({
    reducer: sharedReducers,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: connection },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
}
