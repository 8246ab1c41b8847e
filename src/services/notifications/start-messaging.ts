import { startChatSync } from '@crewlight/client-core/chat/chat-sync';
import { startTaskSync } from '@crewlight/client-core/tasks/task-sync';
import { runDuringSessions } from '../auth/run-during-sessions';
import type { CoreRuntime } from '../core-runtime';
import { startMessageAlerts } from './message-alerts';

/** Runs chat, task uploads and their alerts during every session, also without a mounted screen. */
export function startMessaging(runtime: CoreRuntime): void {
  const { store, sessionService, syncScheduler } = runtime;
  runDuringSessions(sessionService, ({ user }) => {
    const chatSync = store.dispatch(startChatSync());
    const taskSync = store.dispatch(startTaskSync(user.id));
    const messageAlerts = startMessageAlerts(runtime, user.id);

    // A suspended app's socket can look connected, so this does not rely on it.
    async function checkMissedMessages(): Promise<void> {
      await chatSync.run();
      await messageAlerts.run();
    }

    return [
      chatSync.stop,
      taskSync.stop,
      messageAlerts.stop,
      syncScheduler.addTask(taskSync.run),
      syncScheduler.addTask(checkMissedMessages),
    ];
  });
}
