import type { PostgresAdapter } from '@socket.io/postgres-adapter';
import type { Server } from 'socket.io';
import type { z } from 'zod';
import type { ResourceTag } from '../http/resource-tags.ts';
import { resourceChangeEvent } from './realtime-events.ts';
import type { ServerEvent } from './socket-event.ts';

export interface UnitChange {
  companyId: string;
  unitIds: string[];
}

/** Passes between server processes only. */
const UNIT_CHANGES_EVENT_NAME = 'unit-changes';

/** Reaches the sockets of every server process. Call it after the transaction commits. */
export interface EventPublisher {
  /** With `isLocal`, reaches this process's sockets only. */
  publish<Payload extends z.ZodType>(
    event: ServerEvent<Payload>,
    rooms: string[],
    payload: z.output<Payload>,
    options?: { isLocal: boolean },
  ): void;
  hasLocalSocket(room: string): boolean;
  /** Calls the `onUnitChanges` listeners of the other processes. */
  relayUnitChanges(changes: UnitChange[]): void;
  onUnitChanges(listener: (changes: UnitChange[]) => void): void;
  /** Makes the clients in `rooms` refetch the routes that carry `tags`. */
  invalidateTags(rooms: string[], tags: ResourceTag[]): void;
  /** Closes the sockets in `room`. Their clients authenticate again to reconnect. */
  disconnectRoom(room: string): Promise<void>;
}

export function createEventPublisher(socketServer: Server): EventPublisher {
  const publish: EventPublisher['publish'] = (
    event,
    rooms,
    payload,
    options,
  ) => {
    // Socket.IO treats an empty room list as "every socket".
    if (rooms.length > 0) {
      const emitter = options?.isLocal ? socketServer.local : socketServer;
      emitter.to(rooms).emit(event.name, payload);
    }
  };
  return {
    publish,
    hasLocalSocket: room => socketServer.sockets.adapter.rooms.has(room),
    relayUnitChanges: changes =>
      socketServer.serverSideEmit(UNIT_CHANGES_EVENT_NAME, changes),
    onUnitChanges: listener =>
      socketServer.on(UNIT_CHANGES_EVENT_NAME, listener),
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
