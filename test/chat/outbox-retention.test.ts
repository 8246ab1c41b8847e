import {
  draftChanged,
  messageQueued,
} from '@crewlight/client-core/chat/outbox-slice';
import { waitFor } from '@testing-library/react-native';
import { startChatBackend } from '../support/chat-backend';
import { startPhone } from '../support/test-phone';

const getOutbox = ({ runtime }) => runtime.store.getState().outbox;

/** Signs the employee in, takes the phone offline, and leaves one message and one draft unsent. */
async function startWithUnsentText(signInOptions = {}) {
  const backend = await startChatBackend();
  const phone = await startPhone(backend.api);
  await phone.signIn(backend.employee, signInOptions);
  phone.setOnline(false);
  const { dispatch } = phone.runtime.store;
  const recipientId = backend.manager.id;
  dispatch(messageQueued({ recipientId, text: 'On my way.' }));
  dispatch(draftChanged({ recipientId, text: 'Almost there' }));
  return { ...backend, phone };
}

async function refuseSession(phone, failure) {
  const { sessionService } = phone.runtime;
  sessionService.handleSessionFailure(failure);
  await waitFor(() => expect(sessionService.getSession()).toBeNull());
  phone.setOnline(true);
}

it.each([
  { status: 401, code: 'invalidToken' },
  { status: 403, code: 'companySuspended' },
])('sends a message at its author’s sign-in after $code', async failure => {
  const { employee, phone, socketServer } = await startWithUnsentText();
  await refuseSession(phone, failure);

  await phone.signIn(employee);

  await waitFor(() =>
    expect(socketServer.getReceivedPayloads('message:send')).toMatchObject([
      { text: 'On my way.' },
    ]),
  );
});

it('keeps a draft across a restart with Remember me off', async () => {
  const { employee, manager, phone } = await startWithUnsentText({
    isRememberEnabled: false,
  });
  const restarted = await phone.restart();
  restarted.setOnline(true);

  await restarted.signIn(employee);

  expect(getOutbox(restarted).drafts).toEqual({ [manager.id]: 'Almost there' });
});

it('clears the outbox when another user signs in', async () => {
  const { manager, phone } = await startWithUnsentText();
  await refuseSession(phone, { status: 401, code: 'invalidToken' });

  await phone.signIn(manager);

  expect(getOutbox(phone)).toEqual({ messages: [], readMarks: [], drafts: {} });
});

it('clears the outbox at sign-out', async () => {
  const { phone } = await startWithUnsentText();

  await phone.runtime.sessionService.signOut();

  expect(getOutbox(phone)).toEqual({ messages: [], readMarks: [], drafts: {} });
});
