import { startChatSync } from '@crewlight/client-core/chat/chat-sync';
import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { taskPagesApi } from '@crewlight/client-core/tasks/task-pages-api';
import { startTaskSync } from '@crewlight/client-core/tasks/task-sync';
import { runDuringSessions } from '../auth/run-during-sessions';
import type { CoreRuntime } from '../core-runtime';
import { startMessageAlerts } from '../notifications/message-alerts';

/** A suspended app's socket can still look connected, so checks continue at this interval. */
const CONNECTED_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps an employee's open tasks cached for offline use, also while no screen is mounted. */
function subscribeToOpenTasks({ store }: CoreRuntime) {
  return store.dispatch(
    taskPagesApi.endpoints.listTaskPages.initiate({ filter: 'open' }),
  );
}

/** Runs chat, task uploads and their alerts during every session. */
export function startMessaging(runtime: CoreRuntime): void {
  const { store, sessionService, socketClient, syncScheduler } = runtime;
  runDuringSessions(sessionService, ({ user }) => {
    const chatSync = store.dispatch(startChatSync());
    const taskSync = store.dispatch(startTaskSync(user.id));
    const messageAlerts = startMessageAlerts(runtime, user.id);
    const openTasks =
      user.role === 'employee' ? subscribeToOpenTasks(runtime) : null;
    let nextCheckTimeMs = 0;

    async function checkMissedMessages(): Promise<void> {
      if (socketClient.isConnected() && Date.now() < nextCheckTimeMs) {
        return;
      }
      nextCheckTimeMs = Date.now() + CONNECTED_CHECK_INTERVAL_MS;
      await Promise.all([chatSync.run(), openTasks?.refetch()]);
      await messageAlerts.run();
    }

    return [
      chatSync.stop,
      taskSync.stop,
      messageAlerts.stop,
      () => openTasks?.unsubscribe(),
      syncScheduler.addTask(taskSync.run),
      syncScheduler.addTask(checkMissedMessages),
    ];
  });
}
