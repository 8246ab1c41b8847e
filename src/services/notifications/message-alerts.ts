import type { Message } from '@crewlight/client-core/api/generated-api';
import { fetchMessagePage } from '@crewlight/client-core/chat/chat-requests';
import { messagesAlerted } from '@crewlight/client-core/chat/chat-slice';
import { isConversationUpdate } from '@crewlight/client-core/chat/chat-sync';
import {
  selectConversations,
  type ConversationView,
} from '@crewlight/client-core/chat/conversation-selectors';
import { readMarkQueued } from '@crewlight/client-core/chat/outbox-slice';
import type { SharedThunk } from '@crewlight/client-core/store/shared-store';
import {
  startSyncWorker,
  type SyncWorker,
} from '@crewlight/client-core/store/sync-worker';
import { isAnyOf } from '@reduxjs/toolkit';
import type { CoreRuntime } from '../core-runtime';
import { createStoredValue } from '../stored-value';
import { createMessageAlerts } from './alert-content';

function readReceivedMessages(
  { id, lastSequence, peer }: ConversationView,
  afterSequence: number,
  signal: AbortSignal,
): SharedThunk<Promise<Message[]>> {
  return async (dispatch, getState) => {
    const thread = getState().chat.threads[id];
    const isCached =
      thread &&
      thread.firstSequence <= afterSequence + 1 &&
      thread.lastSequence >= lastSequence;
    const { messages } = isCached
      ? thread
      : await dispatch(fetchMessagePage(id, {}, signal));
    return messages.filter(
      ({ sequence, senderId }) =>
        senderId === peer.userId &&
        sequence > afterSequence &&
        sequence <= lastSequence,
    );
  };
}

/** Alerts once for each unread message, task and cancellation, and removes the alerts once they are read. */
export function startMessageAlerts(
  { store, services, i18n }: CoreRuntime,
  userId: string,
): SyncWorker {
  const { notifications, keyValueStorage, crashReporter } = services;
  // Stored, because the system keeps an alert after its process has ended.
  const conversationIdsByAlertId = createStoredValue<Record<string, string>>(
    keyValueStorage,
    'messageAlerts',
    {},
  );

  function showAlerts(
    conversation: ConversationView,
    signal: AbortSignal,
  ): SharedThunk<Promise<void>> {
    return async (dispatch, getState) => {
      const { id, peer, readSequence, lastSequence } = conversation;
      const { alertedSequences, visiblePeerId } = getState().chat;
      const afterSequence = Math.max(alertedSequences[id] ?? 0, readSequence);
      if (lastSequence <= afterSequence || peer.userId === visiblePeerId) {
        return;
      }
      const messages = await dispatch(
        readReceivedMessages(conversation, afterSequence, signal),
      );
      for (const alert of createMessageAlerts(i18n.t, conversation, messages)) {
        conversationIdsByAlertId.write({
          ...conversationIdsByAlertId.read(),
          [alert.id]: id,
        });
        await notifications.showAlert(alert);
      }
      dispatch(messagesAlerted({ conversationId: id, sequence: lastSequence }));
    };
  }

  async function cancelAlertsExcept(
    conversations: ConversationView[],
  ): Promise<void> {
    const keptIds = new Set(conversations.map(({ id }) => id));
    const entries = Object.entries(conversationIdsByAlertId.read());
    conversationIdsByAlertId.write(
      Object.fromEntries(entries.filter(([, id]) => keptIds.has(id))),
    );
    for (const [alertId, conversationId] of entries) {
      if (!keptIds.has(conversationId)) {
        await notifications.cancelAlert(alertId);
      }
    }
  }

  function updateAlerts(signal: AbortSignal): SharedThunk<Promise<void>> {
    return async (dispatch, getState) => {
      const unreadConversations = selectConversations(
        getState(),
        userId,
      ).filter(({ unreadCount }) => unreadCount > 0);
      await cancelAlertsExcept(unreadConversations);
      for (const conversation of unreadConversations) {
        await dispatch(showAlerts(conversation, signal));
      }
    };
  }

  const worker = store.dispatch(
    startSyncWorker(
      isAnyOf(isConversationUpdate, readMarkQueued),
      updateAlerts,
    ),
  );
  return {
    run: worker.run,
    stop() {
      worker.stop();
      cancelAlertsExcept([]).catch(crashReporter.recordError);
    },
  };
}
