import BackgroundFetch from 'react-native-background-fetch';
import type { CrashReporter } from '../services/app-services';
import type { BackgroundFetchService } from '../services/sharing/sharing-services';

type BackgroundTask = () => Promise<void>;

const FETCH_CONFIG = {
  // In minutes; neither system allows less.
  minimumFetchInterval: 15,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

/** Must run while the bundle loads, because Android can start the app as a headless task. */
export function createBackgroundFetchService(
  crashReporter: CrashReporter,
): BackgroundFetchService {
  let resolveTask: (task: BackgroundTask) => void;
  const registeredTask = new Promise<BackgroundTask>(resolve => {
    resolveTask = resolve;
  });

  async function runTask(taskId: string): Promise<void> {
    const task = await registeredTask;
    await task().catch(crashReporter.recordError);
    BackgroundFetch.finish(taskId);
  }

  async function reportConfigureFailure(error: unknown): Promise<void> {
    // configure also rejects when the user has turned Background App Refresh off.
    const status = await BackgroundFetch.status();
    if (status === BackgroundFetch.STATUS_AVAILABLE) {
      crashReporter.recordError(error);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId);
    }
  });

  BackgroundFetch.configure(
    FETCH_CONFIG,
    taskId => void runTask(taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch(reportConfigureFailure);

  return { registerTask: task => resolveTask(task) };
}
