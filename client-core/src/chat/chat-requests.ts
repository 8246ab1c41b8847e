import { toApiFailure } from '../api/api-failure';
import type { Conversation, MessagePage } from '../api/generated-api';
import type { SharedThunk } from '../store/shared-store';
import { isPermanentFailure } from '../store/sync-worker';
import {
  conversationListFailed,
  conversationReceived,
  conversationsListed,
  messagePageReceived,
  messageReceived,
} from './chat-slice';
import {
  messageRefused,
  readMarkSent,
  type OutboxMessage,
} from './outbox-slice';
import { createPageThread, type PageBounds } from './thread';

type Request<Result = void> = SharedThunk<Promise<Result>>;

export function fetchConversations(signal: AbortSignal): Request {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      const conversations = await httpClient.sendRequest<Conversation[]>({
        url: '/conversations',
        signal,
      });
      dispatch(conversationsListed({ conversations, timeMs: Date.now() }));
    } catch (error) {
      if (!signal.aborted) {
        dispatch(conversationListFailed(toApiFailure(error)));
      }
      throw error;
    }
  };
}

export function fetchMessagePage(
  conversationId: string,
  bounds: PageBounds,
  signal: AbortSignal,
): Request<MessagePage> {
  return async (dispatch, _getState, { httpClient }) => {
    const page = await httpClient.sendRequest<MessagePage>({
      url: `/conversations/${conversationId}/messages`,
      params: { ...bounds },
      signal,
    });
    dispatch(
      messagePageReceived({
        conversation: page.conversation,
        thread: createPageThread(page, bounds),
      }),
    );
    return page;
  };
}

/** Fetches the missing messages of every thread that ends before its conversation does. */
export function catchUpThreads(signal: AbortSignal): Request {
  return async (dispatch, getState) => {
    function findStaleThread() {
      const { threads, conversations } = getState().chat;
      return Object.entries(threads).find(
        ([id, thread]) =>
          thread.lastSequence < (conversations[id]?.lastSequence ?? 0),
      );
    }
    for (let entry = findStaleThread(); entry; entry = findStaleThread()) {
      const [id, { lastSequence }] = entry;
      await dispatch(
        fetchMessagePage(id, { afterSequence: lastSequence }, signal),
      );
    }
  };
}

function sendMessage({ id, recipientId, text }: OutboxMessage): Request {
  return async (dispatch, _getState, { socketClient }) => {
    try {
      const delivery = await socketClient.emitEvent('message:send', {
        id,
        recipientId,
        text,
      });
      dispatch(messageReceived(delivery));
    } catch (error) {
      const failure = toApiFailure(error);
      if (!isPermanentFailure(failure)) {
        throw error;
      }
      dispatch(messageRefused({ id, failure }));
    }
  };
}

/** Waits for each acknowledgement before the next message, so that a retry cannot reorder them. */
export function sendQueuedMessages(): Request {
  return async (dispatch, getState) => {
    const findNext = () =>
      getState().outbox.messages.find(({ failure }) => !failure);
    for (let message = findNext(); message; message = findNext()) {
      await dispatch(sendMessage(message));
    }
  };
}

export function sendReadMarks(): Request {
  return async (dispatch, getState, { socketClient }) => {
    for (const readMark of getState().outbox.readMarks) {
      const conversation = await socketClient.emitEvent(
        'message:read',
        readMark,
      );
      dispatch(conversationReceived(conversation));
      dispatch(readMarkSent(readMark));
    }
  };
}
