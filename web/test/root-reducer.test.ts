import { api } from '@crewlight/client-core/api/generated-api';
import { draftChanged } from '@crewlight/client-core/chat/outbox-slice';
import { configureStore } from '@reduxjs/toolkit';
import { rootReducer } from '../src/store/root-reducer';

it.each([
  [
    'keeps the drafts when the cookie holds the same user',
    'marta',
    { jonas: 'Call me' },
  ],
  [
    'drops the drafts when another tab has signed a different user in',
    'ines',
    {},
  ],
])('%s', async (_description, nextUserId, expectedDrafts) => {
  const sendRequest = jest
    .fn()
    .mockResolvedValueOnce({ user: { id: 'marta' } })
    .mockResolvedValueOnce({ user: { id: nextUserId } });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient: { sendRequest } } },
      }).concat(api.middleware),
  });
  const sessionQuery = store.dispatch(api.endpoints.getSession.initiate());
  await sessionQuery;
  store.dispatch(draftChanged({ recipientId: 'jonas', text: 'Call me' }));

  await sessionQuery.refetch();

  expect(store.getState().outbox.drafts).toEqual(expectedDrafts);
  // Stops the cache's timers.
  store.dispatch(api.util.resetApiState());
});
