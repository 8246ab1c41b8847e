import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import type { User } from '@crewlight/client-core/api/generated-api';
import express, { type Request } from 'express';
import { listOperations, type Operation } from './api-contract';
import { StandInError, type Handlers, type OperationId } from './handler';
import { createAdminHandlers } from './handlers/admin-handlers';
import { createAlertHandlers } from './handlers/alert-handlers';
import {
  assertCompanyActive,
  createAuthHandlers,
} from './handlers/auth-handlers';
import { createChatHandlers } from './handlers/chat-handlers';
import { createFleetHandlers } from './handlers/fleet-handlers';
import { createSharingHandlers } from './handlers/sharing-handlers';
import { createTeamHandlers } from './handlers/team-handlers';
import { createStandInData, type StandInData } from './stand-in-data';

type UntypedHandler = (input: unknown, getCaller: () => User) => unknown;

function authenticateRequest(data: StandInData, request: Request): User {
  const token = request.get('authorization')?.replace('Bearer ', '');
  const user = data.usersByToken.get(token ?? '');
  if (!user) {
    throw new StandInError(401, 'invalidToken');
  }
  assertCompanyActive(data);
  return user;
}

/**
 * Starts an in-memory API on a free loopback port. Its routes come from
 * openapi.json, and it validates each body against that file. It stores and
 * returns rows; the product's rules exist only in the real server.
 */
export async function startApiStandIn() {
  const data = createStandInData();
  const handlers: Handlers = {
    ...createAuthHandlers(data),
    ...createAdminHandlers(data),
    ...createFleetHandlers(data),
    ...createChatHandlers(data),
    ...createSharingHandlers(data),
    ...createAlertHandlers(data),
    ...createTeamHandlers(data),
  };
  const requests: { operationId: OperationId; input: unknown }[] = [];
  const contractViolations: string[] = [];
  const sockets = new Set<Socket>();
  let isReachable = true;

  function recordViolation(subject: string, violation: string | null): void {
    if (violation) {
      contractViolations.push(`${subject}: ${violation}`);
    }
  }

  async function runOperation(
    operation: Operation,
    request: Request,
  ): Promise<unknown> {
    const input = operation.readInput(request);
    requests.push({ operationId: operation.id, input });
    if (!operation.isPublic) {
      authenticateRequest(data, request);
    }
    const handler = handlers[operation.id] as UntypedHandler | undefined;
    if (!handler) {
      throw new StandInError(501, 'notImplemented');
    }
    recordViolation(
      `${operation.id} request`,
      operation.validateRequest(request.body),
    );
    const body = await handler(input, () => authenticateRequest(data, request));
    recordViolation(
      `${operation.id} response`,
      operation.validateResponse(body),
    );
    return body;
  }

  const app = express().use(express.json({ limit: '2mb' }));
  for (const operation of listOperations()) {
    app[operation.method](operation.path, async (request, response) => {
      try {
        response
          .status(operation.successStatus)
          .json(await runOperation(operation, request));
      } catch (error) {
        if (!(error instanceof StandInError)) {
          throw error;
        }
        response.status(error.status).json(error.body);
      }
    });
  }

  const httpServer = app.listen(0, '127.0.0.1');
  // A long render blocks this event loop, and the idle timeout would then close a connection as the client reuses it.
  httpServer.keepAliveTimeout = 0;
  httpServer.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!isReachable) {
      socket.destroy();
    }
  });
  await once(httpServer, 'listening');

  /** While unreachable, the server drops every connection, WebSockets included. */
  function setReachable(value: boolean): void {
    isReachable = value;
    if (!isReachable) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    httpServer,
    data,
    /** A test assigns an entry to add or replace a route's behavior. */
    handlers,
    contractViolations,
    setReachable,
    /** Returns the input of each request to `operationId`, oldest first. */
    getRequestInputs: (operationId: OperationId) =>
      requests
        .filter(request => request.operationId === operationId)
        .map(request => request.input),
    async close(): Promise<void> {
      setReachable(false);
      await new Promise(resolve => httpServer.close(resolve));
    },
  };
}

export type ApiStandIn = Awaited<ReturnType<typeof startApiStandIn>>;
