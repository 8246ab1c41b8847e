import { defineSingleton, type AppContext } from './app-context.ts';

const getRunningTasks = defineSingleton(() => new Set<Promise<void>>());

/** Makes a graceful shutdown wait for work that no HTTP request waits for. */
export function trackBackgroundTask(
  context: AppContext,
  task: Promise<void>,
): void {
  const runningTasks = getRunningTasks(context);
  const trackedTask = task
    .catch((error: unknown) =>
      context.logger.error({ err: error }, 'background task failed'),
    )
    .finally(() => runningTasks.delete(trackedTask));
  runningTasks.add(trackedTask);
}

/** Also waits for the tasks that the running ones start. */
export async function waitForBackgroundTasks(
  context: AppContext,
): Promise<void> {
  const runningTasks = getRunningTasks(context);
  while (runningTasks.size > 0) {
    await Promise.all(runningTasks);
  }
}
