import { isPermanentFailure, toApiFailure } from '../api/api-failure';
import type { Conversation, MessagePage } from '../api/generated-api';
import { cachePurged } from '../realtime/connection-slice';
import type { SharedThunk } from '../store/shared-store';
import {
  conversationListFailed,
  conversationListRequested,
  conversationReceived,
  conversationsListed,
  messagePageReceived,
  messageReceived,
} from './chat-slice';
import {
  messageRefused,
  readMarkSent,
  type OutboxMessage,
  type ReadMark,
} from './outbox-slice';
import { createPageThread, type PageBounds } from './thread';

type RequestThunk<Result = void> = SharedThunk<Promise<Result>>;

/**
 * Versions only increase, so a response that is older than the copy stored
 * before its request comes from a database that was restored from a backup.
 */
function isRolledBack(
  storedConversation: Conversation,
  response: Conversation[],
): boolean {
  return !response.some(
    ({ id, version }) =>
      id === storedConversation.id && version >= storedConversation.version,
  );
}

export function fetchConversations(signal: AbortSignal): RequestThunk {
  return async (dispatch, getState, { httpClient }) => {
    const storedConversations = Object.values(getState().chat.conversations);
    try {
      const conversations = await httpClient.sendRequest<Conversation[]>({
        url: '/conversations',
        signal,
      });
      if (
        storedConversations.some(stored => isRolledBack(stored, conversations))
      ) {
        dispatch(cachePurged());
      }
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
): RequestThunk<MessagePage> {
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
export function catchUpThreads(signal: AbortSignal): RequestThunk {
  return async (dispatch, getState) => {
    function findStaleConversation() {
      const { threads, conversations } = getState().chat;
      return Object.values(conversations).find(
        ({ id, lastSequence }) =>
          (threads[id]?.lastSequence ?? Infinity) < lastSequence,
      );
    }

    for (
      let stale = findStaleConversation();
      stale;
      stale = findStaleConversation()
    ) {
      const afterSequence = getState().chat.threads[stale.id]?.lastSequence;
      const page = await dispatch(
        fetchMessagePage(stale.id, { afterSequence }, signal),
      );
      if (isRolledBack(stale, [page.conversation])) {
        dispatch(cachePurged());
        dispatch(conversationListRequested());
      }
    }
  };
}

function sendMessage({ id, recipientId, text }: OutboxMessage): RequestThunk {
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
export function sendQueuedMessages(): RequestThunk {
  return async (dispatch, getState) => {
    const findNextMessage = () =>
      getState().outbox.messages.find(({ failure }) => !failure);
    for (
      let message = findNextMessage();
      message;
      message = findNextMessage()
    ) {
      await dispatch(sendMessage(message));
    }
  };
}

function sendReadMark(readMark: ReadMark): RequestThunk {
  return async (dispatch, _getState, { socketClient }) => {
    try {
      const conversation = await socketClient.emitEvent(
        'message:read',
        readMark,
      );
      dispatch(conversationReceived(conversation));
    } catch (error) {
      // A refused mark is dropped, because it would block the marks after it.
      if (!isPermanentFailure(toApiFailure(error))) {
        throw error;
      }
    }
    dispatch(readMarkSent(readMark));
  };
}

export function sendReadMarks(): RequestThunk {
  return async (dispatch, getState) => {
    for (const readMark of getState().outbox.readMarks) {
      await dispatch(sendReadMark(readMark));
    }
  };
}
