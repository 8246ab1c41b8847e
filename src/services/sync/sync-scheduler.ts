import { RequestError } from '@crewlight/client-core/api/api-failure';
import { serializeTask } from '@crewlight/client-core/store/serialize-task';
import type { AppServices } from '../app-services';

type SyncTask = () => Promise<void> | void;

/**
 * Runs network work on events, because timers stop in the background: on
 * reconnect, in the foreground, after each fix and from background fetch.
 */
export interface SyncScheduler {
  /** Returns the function that removes `task`. */
  addTask(task: SyncTask): () => void;
  /** Resolves when every task has finished. Never rejects. */
  runTasks(): Promise<void>;
}

export function createSyncScheduler({
  appState,
  connectivity,
  crashReporter,
}: Pick<
  AppServices,
  'appState' | 'connectivity' | 'crashReporter'
>): SyncScheduler {
  const tasks = new Set<() => Promise<void>>();

  function reportUnexpectedError(error: unknown): void {
    // The next run repeats a failed request.
    if (!(error instanceof RequestError)) {
      crashReporter.recordError(error);
    }
  }

  async function runTasks(): Promise<void> {
    await Promise.all(
      [...tasks].map(runTask => runTask().catch(reportUnexpectedError)),
    );
  }

  function runTasksIf(condition: boolean): void {
    if (condition) {
      void runTasks();
    }
  }

  connectivity.addListener(runTasksIf);
  appState.onForegroundChange(runTasksIf);

  return {
    runTasks,
    addTask(task) {
      const runTask = serializeTask(async () => task());
      tasks.add(runTask);
      return () => void tasks.delete(runTask);
    },
  };
}
