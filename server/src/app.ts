import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './app-context.ts';
import { createAuthenticator } from './auth/authenticator.ts';
import { createExpressApp, type HttpOptions } from './http/express-app.ts';
import { startJobRunner, type JobRunner } from './jobs/job-runner.ts';
import { serverModules } from './modules.ts';
import { createEventPublisher } from './realtime/event-publisher.ts';
import { acceptSocketConnections } from './realtime/socket-connections.ts';
import { createSocketServer } from './realtime/socket-server.ts';
import { createSocketSupervisorJobs } from './realtime/socket-supervisor.ts';

export interface AppOptions
  extends
    Pick<AppContext, 'database' | 'pool' | 'gateway' | 'clock' | 'logger'>,
    HttpOptions {
  gatewayToken: string;
  tls?: { cert: Buffer; key: Buffer };
}

export interface App {
  context: AppContext;
  /** Resolves to the base URL. Port 0 selects a free port. */
  listen(port: number, host: string): Promise<string>;
  startJobs(): Promise<void>;
  /** Waits for running requests and jobs. The caller then closes the pool. */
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
  const httpServer = tls
    ? https.createServer(tls, expressApp)
    : http.createServer(expressApp);
  socketServer.io.attach(httpServer);
  acceptSocketConnections(
    context,
    socketServer.io,
    events,
    options.transportPolicy,
  );

  let jobRunner: JobRunner | undefined;
  return {
    context,
    async listen(port, host) {
      await once(httpServer.listen(port, host), 'listening');
      const address = httpServer.address() as AddressInfo;
      return `${tls ? 'https' : 'http'}://${host}:${address.port}`;
    },
    async startJobs() {
      jobRunner = await startJobRunner(context, jobs);
    },
    async close() {
      await jobRunner?.stop();
      await socketServer.close();
    },
  };
}
