import type { AppServices } from './app-services';
import { createCoreRuntime } from './core-runtime';
import { startSharingEngine } from './sharing/start-sharing';
import { startMessaging } from './sync/start-messaging';

/** Creates everything that runs without React. The entry point calls it once per process. */
export function createAppRuntime(services: AppServices) {
  const core = createCoreRuntime(services);
  startMessaging(core);
  return { ...core, sharing: startSharingEngine(core) };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
