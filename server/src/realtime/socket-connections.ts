import type { Server, Socket } from 'socket.io';
import type { AppContext } from '../app-context.ts';
import { limitRequestRate } from '../auth/rate-limits.ts';
import { ApiError } from '../http/api-error.ts';
import {
  createTlsGuard,
  type TransportPolicy,
} from '../http/transport-policy.ts';
import { getMetrics } from '../metrics/metrics.ts';
import { registerClientEvents, toFailure } from './client-events.ts';
import { getCallerRooms, getUserRoom } from './rooms.ts';
import { authenticateSocket } from './socket-authentication.ts';
import type { ClientEvent } from './socket-event.ts';

export const MAX_SOCKETS_PER_USER = 128;

function assertSocketCountBelowLimit(io: Server, userId: string): void {
  const socketCount =
    io.sockets.adapter.rooms.get(getUserRoom(userId))?.size ?? 0;
  if (socketCount >= MAX_SOCKETS_PER_USER) {
    throw new ApiError(
      429,
      'tooManyRequests',
      `More than ${MAX_SOCKETS_PER_USER} sockets for one user`,
    );
  }
}

export function acceptSocketConnections(
  context: AppContext,
  io: Server,
  events: ClientEvent[],
  transportPolicy: TransportPolicy,
): void {
  const assertTls = createTlsGuard(transportPolicy);
  const { connectedSockets } = getMetrics(context);

  async function joinCallerRooms(socket: Socket): Promise<void> {
    assertTls(socket.request);
    const caller = await authenticateSocket(context, socket);
    await limitRequestRate(context, caller);
    assertSocketCountBelowLimit(io, caller.userId);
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
  io.on('connection', socket => {
    connectedSockets.inc();
    socket.once('disconnect', () => connectedSockets.dec());
    registerClientEvents(context, socket, events);
  });
}
