import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Authenticator } from './auth/authenticator.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/connection.ts';
import type { Gateway } from './gateway/gateway.ts';
import type { EventPublisher } from './realtime/event-publisher.ts';

/** The dependencies of routes, socket events and jobs. Services pick the ones they use. */
export interface AppContext {
  database: Database;
  /** The pool under `database`, for cursors, COPY and prepared statements. */
  pool: Pool;
  clock: Clock;
  logger: Logger;
  gateway: Gateway;
  authenticator: Authenticator;
  publisher: EventPublisher;
}

/**
 * Returns a getter for an object that exists once per app and is created on
 * first use, such as a batch loader or a cache.
 */
export function defineSingleton<Instance extends object>(
  createInstance: (context: AppContext) => Instance,
): (context: AppContext) => Instance {
  const instances = new WeakMap<AppContext, Instance>();
  return context => {
    let instance = instances.get(context);
    if (!instance) {
      instance = createInstance(context);
      instances.set(context, instance);
    }
    return instance;
  };
}
