import type { AppServices } from './app-services';
import { createCoreRuntime } from './core-runtime';
import { startMessaging } from './notifications/start-messaging';
import { startSharingEngine } from './sharing/start-sharing';

/** Creates everything that runs without React. The entry point calls it once per process. */
export function createAppRuntime(services: AppServices) {
  const core = createCoreRuntime(services);
  startMessaging(core);
  return { ...core, sharing: startSharingEngine(core) };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
