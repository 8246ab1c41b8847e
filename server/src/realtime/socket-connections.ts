import type { Server, Socket } from 'socket.io';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { readSessionCookie } from '../auth/session-cookie.ts';
import { ApiError, type ErrorBody } from '../http/api-error.ts';
import { toApiError } from '../http/error-handler.ts';
import { parseInput } from '../http/parse-input.ts';
import {
  createTlsGuard,
  type TransportPolicy,
} from '../http/transport-policy.ts';
import { getCallerRooms } from './rooms.ts';
import type { ClientEvent } from './socket-event.ts';

interface Failure {
  status: number;
  error: ErrorBody;
}

type Acknowledge = (reply: { result: unknown } | Failure) => void;

function toFailure({ logger }: AppContext, error: unknown): Failure {
  const { status, body } = toApiError(error, logger);
  return { status, error: body };
}

function authenticateSocket(
  { authenticator }: AppContext,
  socket: Socket,
): Promise<Caller> {
  const token: unknown = socket.handshake.auth.token;
  return authenticator.authenticateUser(
    typeof token === 'string' ? token : readSessionCookie(socket.request),
  );
}

async function handleClientEvent(
  context: AppContext,
  socket: Socket,
  event: ClientEvent,
  input: unknown,
) {
  try {
    const caller = await authenticateSocket(context, socket);
    const payload = parseInput(event.payload, input);
    return { result: await event.handler({ context, caller, payload }) };
  } catch (error) {
    return toFailure(context, error);
  }
}

/** Handles a socket's events one at a time, so they commit in the order they were sent. */
function registerClientEvents(
  context: AppContext,
  socket: Socket,
  events: ClientEvent[],
): void {
  let queueTail = Promise.resolve();
  for (const event of events) {
    socket.on(event.name, (...eventArguments: unknown[]) => {
      const [input] = eventArguments;
      const callback = eventArguments.at(-1);
      queueTail = queueTail.then(async () => {
        const reply = await handleClientEvent(context, socket, event, input);
        if (typeof callback === 'function') {
          (callback as Acknowledge)(reply);
        }
      });
    });
  }
}

async function isSocketAuthorized(
  context: AppContext,
  socket: Socket,
): Promise<boolean> {
  try {
    const caller = await authenticateSocket(context, socket);
    const allowedRooms = [socket.id, ...getCallerRooms(caller)];
    return [...socket.rooms].every(room => allowedRooms.includes(room));
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

/** Closes this process's sockets whose token or role no longer allows the rooms they joined. */
export async function disconnectUnauthorizedSockets(
  context: AppContext,
  io: Server,
): Promise<void> {
  await Promise.all(
    [...io.sockets.sockets.values()].map(async socket => {
      if (!(await isSocketAuthorized(context, socket))) {
        socket.disconnect(true);
      }
    }),
  );
}

export function acceptSocketConnections(
  context: AppContext,
  io: Server,
  events: ClientEvent[],
  transportPolicy: TransportPolicy,
): void {
  const assertTls = createTlsGuard(transportPolicy);

  async function joinCallerRooms(socket: Socket): Promise<void> {
    assertTls(socket.request);
    const caller = await authenticateSocket(context, socket);
    await socket.join(getCallerRooms(caller));
  }

  io.use((socket, next) => {
    joinCallerRooms(socket).then(
      () => next(),
      (error: unknown) => {
        const data = toFailure(context, error);
        next(Object.assign(new Error(data.error.message), { data }));
      },
    );
  });
  io.on('connection', socket => registerClientEvents(context, socket, events));
}
