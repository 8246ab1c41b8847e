import { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import { createAdapterPool } from './adapter-pool.ts';

export const MAX_PACKET_SIZE_BYTES = 64 * 1024;
/** NOTIFY rejects payloads of 8,000 bytes or more. */
const MAX_NOTIFY_PAYLOAD_BYTES = 7_900;
/** Closes a connection that has not authenticated by then. */
const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS;
/** Another process counts as stopped after this time without a heartbeat. */
const HEARTBEAT_TIMEOUT_MS = 5 * SECOND_MS;

export interface SocketServer {
  io: Server;
  /** Calls `listener` when events to or from another process may have been lost. */
  onEventLoss(listener: () => void): void;
  close(): Promise<void>;
}

/** Creates a Socket.IO server whose broadcasts reach the other processes through PostgreSQL. */
export function createSocketServer(
  context: Pick<AppContext, 'pool' | 'logger'>,
): SocketServer {
  const emitter = new EventEmitter<{ listening: []; eventLoss: [] }>();
  const adapterPool = createAdapterPool(context, {
    onListening: () => emitter.emit('listening'),
    onQueryFailure: () => emitter.emit('eventLoss'),
  });
  // Every LISTEN after the first follows a lost connection.
  emitter.once('listening', () => {
    emitter.on('listening', () => emitter.emit('eventLoss'));
  });
  const io = new Server({
    // Without HTTP long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_SIZE_BYTES,
    connectTimeout: CONNECT_TIMEOUT_MS,
    adapter: createAdapter(adapterPool.pool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      heartbeatInterval: HEARTBEAT_INTERVAL_MS,
      heartbeatTimeout: HEARTBEAT_TIMEOUT_MS,
      errorHandler(error) {
        context.logger.warn({ err: error }, 'socket adapter error');
        emitter.emit('eventLoss');
      },
    }),
  });
  return {
    io,
    onEventLoss: listener => emitter.on('eventLoss', listener),
    async close() {
      await io.close();
      await adapterPool.close();
    },
  };
}
