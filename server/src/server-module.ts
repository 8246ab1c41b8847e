import type { Route } from './http/route.ts';
import type { Job } from './jobs/job.ts';
import type { ClientEvent, ServerEvent } from './realtime/socket-event.ts';

/** What one domain adds to the server. */
export interface ServerModule {
  routes?: Route[];
  serverEvents?: ServerEvent[];
  clientEvents?: ClientEvent[];
  jobs?: Job[];
}
