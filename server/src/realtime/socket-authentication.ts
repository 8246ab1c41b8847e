import type { Server, Socket } from 'socket.io';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { readSessionCookie } from '../auth/session-cookie.ts';
import { ApiError } from '../http/api-error.ts';
import { getCallerRooms } from './rooms.ts';

export function authenticateSocket(
  { authenticator }: AppContext,
  socket: Socket,
): Promise<Caller> {
  const token: unknown = socket.handshake.auth.token;
  return authenticator.authenticateUser(
    typeof token === 'string' ? token : readSessionCookie(socket.request),
  );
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
