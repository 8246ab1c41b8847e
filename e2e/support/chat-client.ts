import { startChatSync } from '@crewlight/client-core/chat/chat-sync';
import { messageQueued } from '@crewlight/client-core/chat/outbox-slice';
import { startLiveUpdates } from '@crewlight/client-core/realtime/live-updates';
import { createServerConnection } from '@crewlight/client-core/store/server-connection';
import { createTestStore } from '../../client-core/test/support/test-store';

/** Runs the store, socket client and chat sync of the phone and the console, without views. */
export function startChatClient(serverUrl, { token }) {
  const connection = createServerConnection({
    serverUrl,
    getToken: () => token,
    onSessionFailure: failure => {
      throw new Error(`The server ended the session: ${failure.code}`);
    },
  });
  const store = createTestStore(connection);
  const chatSync = store.dispatch(startChatSync());
  const stopLiveUpdates = store.dispatch(startLiveUpdates());

  const getTexts = () =>
    Object.values(store.getState().chat.threads).flatMap(thread =>
      thread.messages.map(message => message.text),
    );

  return {
    getTexts,
    getOutboxSize: () => store.getState().outbox.messages.length,
    sendText: (recipient, text) =>
      store.dispatch(messageQueued({ recipientId: recipient.user.id, text })),
    isConnected: () => connection.socketClient.isConnected(),
    disconnect: () => connection.socketClient.disconnect(),
    connect: () => connection.socketClient.connect(),

    /** Reacts to the store rather than polling, so that a fault strikes while messages are in flight. */
    waitForMessageCount: messageCount =>
      new Promise<void>(resolve => {
        function checkMessageCount() {
          if (getTexts().length >= messageCount) {
            unsubscribe();
            resolve();
          }
        }
        const unsubscribe = store.subscribe(checkMessageCount);
        checkMessageCount();
      }),

    stop() {
      chatSync.stop();
      stopLiveUpdates();
    },
  };
}
