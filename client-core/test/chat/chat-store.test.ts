import { combineReducers } from '@reduxjs/toolkit';
import {
  conversationReceived,
  messagePageReceived,
  messageReceived,
  visiblePeerChanged,
} from '../../src/chat/chat-slice';
import { selectUnreadTotal } from '../../src/chat/conversation-selectors';
import {
  messageQueued,
  readMarkQueued,
  readMarkSent,
} from '../../src/chat/outbox-slice';
import { createMessageThread } from '../../src/chat/thread';
import { cachePurged } from '../../src/realtime/connection-slice';
import { sharedReducers } from '../../src/store/shared-reducers';
import {
  buildConversation,
  buildMember,
  buildMessage,
  CONVERSATION_ID,
  OWN_ID,
  PEER_ID,
} from '../support/chat-factories';

const reducer = combineReducers(sharedReducers);

const reduceActions = (...actions) => actions.reduce(reducer, undefined);

const receiveMessage = (messageOverrides = {}) =>
  messageReceived({
    message: buildMessage(messageOverrides),
    conversation: buildConversation({ lastSequence: 1 }),
  });

const receiveUnreadCount = (unreadCount, version) =>
  conversationReceived(
    buildConversation({
      lastSequence: 5,
      version,
      members: [buildMember({ userId: OWN_ID, unreadCount }), buildMember()],
    }),
  );

const receiveDeletion = () =>
  conversationReceived(buildConversation({ version: 2, purgeCount: 1 }));

describe('the unread total', () => {
  it('ignores an event that arrives after a newer one', () => {
    const state = reduceActions(
      receiveUnreadCount(3, 8),
      receiveUnreadCount(2, 7),
    );

    expect(selectUnreadTotal(state, OWN_ID)).toBe(3);
  });

  it('excludes messages whose read mark is still queued', () => {
    const state = reduceActions(
      receiveUnreadCount(3, 8),
      readMarkQueued({ conversationId: CONVERSATION_ID, sequence: 5 }),
    );

    expect(selectUnreadTotal(state, OWN_ID)).toBe(0);
  });
});

describe('deleted messages', () => {
  it('leave the store when the server purges the caches', () => {
    const state = reduceActions(
      receiveMessage({ text: 'Private' }),
      cachePurged(),
    );

    expect(JSON.stringify(state)).not.toContain('Private');
  });

  it('leave the store of a client that missed the purge event', () => {
    const state = reduceActions(receiveMessage(), receiveDeletion());

    expect(state.chat.threads).toEqual({});
  });

  it('do not return with a late event', () => {
    const state = reduceActions(receiveDeletion(), receiveMessage());

    expect(state.chat.threads).toEqual({});
  });
});

describe('the outbox', () => {
  it('drops a message when its event arrives before the acknowledgement', () => {
    const queueAction = messageQueued({ recipientId: PEER_ID, text: 'Hello' });

    const state = reduceActions(
      queueAction,
      receiveMessage({ id: queueAction.payload.id }),
    );

    expect(state.outbox.messages).toEqual([]);
  });

  it('drops a message that catching up has returned', () => {
    const queueAction = messageQueued({ recipientId: PEER_ID, text: 'Hello' });
    const thread = createMessageThread(
      buildMessage({ id: queueAction.payload.id }),
    );

    const state = reduceActions(
      queueAction,
      messagePageReceived({ conversation: buildConversation(), thread }),
    );

    expect(state.outbox.messages).toEqual([]);
  });

  it('keeps a read mark that advanced while the previous one was being sent', () => {
    const state = reduceActions(
      readMarkQueued({ conversationId: CONVERSATION_ID, sequence: 5 }),
      readMarkSent({ conversationId: CONVERSATION_ID, sequence: 4 }),
    );

    expect(state.outbox.readMarks).toMatchObject([{ sequence: 5 }]);
  });
});

it('keeps the visible conversation across a purge, so that it raises no alert', () => {
  const state = reduceActions(visiblePeerChanged(PEER_ID), cachePurged());

  expect(state.chat.visiblePeerId).toBe(PEER_ID);
});
