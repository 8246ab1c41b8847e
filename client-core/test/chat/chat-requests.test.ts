import { RequestError } from '../../src/api/api-failure';
import {
  catchUpThreads,
  fetchConversations,
  sendReadMarks,
} from '../../src/chat/chat-requests';
import { messageReceived } from '../../src/chat/chat-slice';
import { readMarkQueued } from '../../src/chat/outbox-slice';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
} from '../support/chat-factories';
import { createTestStore } from '../support/test-store';

const { signal } = new AbortController();

describe('after a database restore', () => {
  const restoredConversation = buildConversation({
    lastSequence: 10,
    version: 10,
  });

  /** Returns a store that holds message 15 of 20. Only its first request succeeds. */
  function createChatStore(response) {
    const sendRequest = jest
      .fn()
      .mockResolvedValueOnce(response)
      .mockRejectedValue(new Error('Unexpected second request'));
    const store = createTestStore({ httpClient: { sendRequest } });
    store.dispatch(
      messageReceived({
        message: buildMessage({ sequence: 15 }),
        conversation: buildConversation({ lastSequence: 20, version: 20 }),
      }),
    );
    return store;
  }

  it('replaces a stored conversation with the older one in the list', async () => {
    const store = createChatStore([restoredConversation]);

    await store.dispatch(fetchConversations(signal));

    expect(store.getState().chat.conversations).toEqual({
      [CONVERSATION_ID]: restoredConversation,
    });
  });

  it('drops a conversation that the list no longer has', async () => {
    const store = createChatStore([]);

    await store.dispatch(fetchConversations(signal));

    expect(store.getState().chat.conversations).toEqual({});
  });

  it('stops catching up after one request, without the lost messages', async () => {
    const store = createChatStore({
      conversation: restoredConversation,
      messages: [],
      hasMore: false,
    });

    await store.dispatch(catchUpThreads(signal));

    expect(store.getState().chat.threads).toEqual({});
  });
});

it('keeps a message that arrives while an older list is in flight', async () => {
  const store = createTestStore({
    httpClient: { sendRequest: () => Promise.resolve([]) },
  });
  const message = buildMessage();

  const request = store.dispatch(fetchConversations(signal));
  store.dispatch(
    messageReceived({
      message,
      conversation: buildConversation({ lastSequence: 1 }),
    }),
  );
  await request;

  expect(store.getState().chat.threads[CONVERSATION_ID].messages).toEqual([
    message,
  ]);
});

it('sends the read marks that follow a refused one', async () => {
  const emitEvent = jest
    .fn()
    .mockRejectedValueOnce(
      new RequestError({ status: 404, code: 'notFound', message: 'Not found' }),
    )
    .mockResolvedValue(buildConversation());
  const store = createTestStore({ socketClient: { emitEvent } });
  const readMark = { conversationId: CONVERSATION_ID, sequence: 1 };
  store.dispatch(readMarkQueued({ conversationId: 'unknown', sequence: 1 }));
  store.dispatch(readMarkQueued(readMark));

  await store.dispatch(sendReadMarks());

  expect(emitEvent).toHaveBeenLastCalledWith('message:read', readMark);
});
