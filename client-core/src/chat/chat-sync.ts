import { isAnyOf } from '@reduxjs/toolkit';
import { resyncRequested } from '../realtime/connection-slice';
import type { SharedThunk } from '../store/shared-store';
import { startSyncWorker, type SyncWorker } from '../store/sync-worker';
import {
  catchUpThreads,
  fetchConversations,
  sendQueuedMessages,
  sendReadMarks,
} from './chat-requests';
import {
  conversationListRequested,
  conversationReceived,
  conversationsListed,
  messagePageReceived,
  messageReceived,
  visiblePeerChanged,
} from './chat-slice';
import { messageQueued, readMarkQueued } from './outbox-slice';

/** Matches every action that can store a newer copy of a conversation. */
export const isConversationUpdate = isAnyOf(
  conversationsListed,
  conversationReceived,
  messageReceived,
  messagePageReceived,
);

/**
 * Keeps conversations and threads current and sends the outbox. Dispatch it
 * before startLiveUpdates. `run` reads the conversations without the socket.
 */
export function startChatSync(): SharedThunk<SyncWorker> {
  return (dispatch, _getState, { socketClient }) => {
    const listWorker = dispatch(
      startSyncWorker(
        isAnyOf(resyncRequested, conversationListRequested),
        fetchConversations,
      ),
    );
    const workers = [
      listWorker,
      dispatch(startSyncWorker(isConversationUpdate, catchUpThreads)),
      dispatch(
        startSyncWorker(
          isAnyOf(resyncRequested, messageQueued),
          sendQueuedMessages,
        ),
      ),
      dispatch(
        startSyncWorker(
          isAnyOf(resyncRequested, readMarkQueued),
          sendReadMarks,
        ),
      ),
    ];
    const unsubscribers = [
      socketClient.onEvent('message:new', delivery => {
        dispatch(messageReceived(delivery));
      }),
      socketClient.onEvent('message:read', conversation => {
        dispatch(conversationReceived(conversation));
      }),
      socketClient.onEvent('resource:change', ({ tags }) => {
        // Conversations contain their members' names and states.
        if (tags.includes('Users') || tags.includes('Conversations')) {
          dispatch(conversationListRequested());
        }
      }),
    ];
    // A persisted store can hold the value of an earlier process.
    dispatch(visiblePeerChanged(null));
    dispatch(conversationListRequested());
    return {
      run: listWorker.run,
      stop() {
        unsubscribers.forEach(unsubscribe => unsubscribe());
        workers.forEach(worker => worker.stop());
      },
    };
  };
}
