import type { PostgresAdapter } from '@socket.io/postgres-adapter';
import type { Server } from 'socket.io';
import type { z } from 'zod';
import type { ResourceTag } from '../http/resource-tags.ts';
import { resourceChangeEvent } from './realtime-events.ts';
import type { ServerEvent } from './socket-event.ts';

/** Reaches the sockets of every server process. Call it after the transaction commits. */
export interface EventPublisher {
  publish<Payload extends z.ZodType>(
    event: ServerEvent<Payload>,
    rooms: string[],
    payload: z.output<Payload>,
  ): void;
  /** Makes the clients in `rooms` refetch the routes that carry `tags`. */
  invalidateTags(rooms: string[], tags: ResourceTag[]): void;
  /** Closes the sockets in `room`. Their clients authenticate again to reconnect. */
  disconnectRoom(room: string): Promise<void>;
}

export function createEventPublisher(socketServer: Server): EventPublisher {
  const publish: EventPublisher['publish'] = (event, rooms, payload) => {
    // Socket.IO treats an empty room list as "every socket".
    if (rooms.length > 0) {
      socketServer.to(rooms).emit(event.name, payload);
    }
  };
  return {
    publish,
    invalidateTags: (rooms, tags) =>
      publish(resourceChangeEvent, rooms, { tags }),
    // Unlike the server's method, the adapter's resolves once the other processes are notified.
    disconnectRoom: room =>
      (socketServer.sockets.adapter as PostgresAdapter).disconnectSockets(
        { rooms: new Set([room]), except: new Set() },
        true,
      ),
  };
}
