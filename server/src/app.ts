import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './app-context.ts';
import { createAuthenticator } from './auth/authenticator.ts';
import { waitForBackgroundTasks } from './background-tasks.ts';
import { SECOND_MS } from './clock.ts';
import { createExpressApp, type HttpOptions } from './http/express-app.ts';
import { createHttpServer, type TlsFiles } from './http/http-server.ts';
import { startJobRunner, type JobRunner } from './jobs/job-runner.ts';
import { serverModules } from './modules.ts';
import { createEventPublisher } from './realtime/event-publisher.ts';
import { acceptSocketConnections } from './realtime/socket-connections.ts';
import { createSocketServer } from './realtime/socket-server.ts';
import { createSocketSupervisorJobs } from './realtime/socket-supervisor.ts';
import { subscribeToUnitChanges } from './units/unit-updates.ts';

/** The clients' request timeout: none of them waits longer for a response. */
const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;

interface AppOptions
  extends
    Pick<AppContext, 'database' | 'pool' | 'gateway' | 'clock' | 'logger'>,
    HttpOptions {
  gatewayToken: string;
  tls?: TlsFiles;
}

interface App {
  context: AppContext;
  /** Resolves to the base URL. Port 0 selects a free port. */
  listen(port: number, host: string): Promise<string>;
  startJobs(): Promise<void>;
  /** Waits for running requests and jobs, and publishes their events. The caller then closes the pool. */
  close(): Promise<void>;
}

export function createApp(options: AppOptions): App {
  const { database, pool, gateway, clock, logger, tls } = options;
  const socketServer = createSocketServer({ pool, logger });
  const context: AppContext = {
    database,
    pool,
    gateway,
    clock,
    logger,
    authenticator: createAuthenticator(options),
    publisher: createEventPublisher(socketServer.io),
  };

  const routes = serverModules.flatMap(module => module.routes ?? []);
  const events = serverModules.flatMap(module => module.clientEvents ?? []);
  const jobs = [
    ...serverModules.flatMap(module => module.jobs ?? []),
    ...createSocketSupervisorJobs(socketServer),
  ];

  const expressApp = createExpressApp(context, routes, options);
  const httpServer = createHttpServer(expressApp, tls);
  socketServer.io.attach(httpServer.server);
  acceptSocketConnections(
    context,
    socketServer.io,
    events,
    options.transportPolicy,
  );
  subscribeToUnitChanges(context);

  let jobRunner: JobRunner | undefined;
  return {
    context,
    async listen(port, host) {
      await once(httpServer.server.listen(port, host), 'listening');
      const address = httpServer.server.address() as AddressInfo;
      return `${tls ? 'https' : 'http'}://${host}:${address.port}`;
    },
    async startJobs() {
      jobRunner = await startJobRunner(context, jobs);
    },
    async close() {
      await Promise.all([
        httpServer.drainConnections(DRAIN_TIMEOUT_MS),
        jobRunner?.stop(),
      ]);
      await waitForBackgroundTasks(context);
      await socketServer.close();
    },
  };
}
