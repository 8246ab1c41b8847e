import { api } from '@crewlight/client-core/api/generated-api';
import { draftChanged } from '@crewlight/client-core/chat/outbox-slice';
import { configureStore } from '@reduxjs/toolkit';
import { rootReducer } from '../src/store/root-reducer';
import {
  handleSessionFailure,
  signIn,
  signOut,
} from '../src/store/session-thunks';

const DRAFTS = { jonas: 'Call me' };

const sendRequest = jest.fn();
let store;

const fetchSession = () =>
  store.dispatch(
    api.endpoints.getSession.initiate(undefined, { forceRefetch: true }),
  );

// Marta is signed in and has a draft.
beforeEach(async () => {
  store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient: { sendRequest } } },
      }).concat(api.middleware),
  });
  sendRequest.mockResolvedValue({ user: { id: 'marta' } });
  await fetchSession();
  store.dispatch(draftChanged({ recipientId: 'jonas', text: 'Call me' }));
});

// Stops the cache's timers.
afterEach(() => {
  store.dispatch(api.util.resetApiState());
});

it.each([
  ['keeps the drafts when the cookie holds the same user', 'marta', DRAFTS],
  [
    'drops the drafts when another tab has signed a different user in',
    'ines',
    {},
  ],
])('%s', async (_description, nextUserId, expectedDrafts) => {
  sendRequest.mockResolvedValue({ user: { id: nextUserId } });

  await fetchSession();

  expect(store.getState().outbox.drafts).toEqual(expectedDrafts);
});

it.each([
  ['keeps the drafts when their author signs in', 'marta', DRAFTS],
  ['drops the drafts when another user signs in', 'ines', {}],
])('%s after a 401', async (_description, nextUserId, expectedDrafts) => {
  store.dispatch(handleSessionFailure({ status: 401, code: 'invalidToken' }));
  sendRequest.mockResolvedValue({ user: { id: nextUserId } });

  await store.dispatch(signIn({ login: nextUserId }));

  expect(store.getState().outbox.drafts).toEqual(expectedDrafts);
});

it('drops the drafts at sign-out', async () => {
  await store.dispatch(signOut());

  expect(store.getState().outbox.drafts).toEqual({});
});
