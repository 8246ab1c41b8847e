import type { ServerModule } from '../server-module.ts';
import { resourceChangeEvent, resyncEvent } from './realtime-events.ts';

export const realtimeModule: ServerModule = {
  serverEvents: [resourceChangeEvent, resyncEvent],
};
