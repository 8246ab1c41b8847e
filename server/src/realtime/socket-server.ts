import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { AppContext } from '../app-context.ts';
import { createAdapterPool } from './adapter-pool.ts';

const MAX_PACKET_SIZE_BYTES = 64 * 1024;
/** NOTIFY rejects payloads of 8,000 bytes or more. */
const MAX_NOTIFY_PAYLOAD_BYTES = 7_900;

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
  const adapterPool = createAdapterPool(context, () =>
    emitter.emit('listening'),
  );
  const firstListen = once(emitter, 'listening').then(() => {
    emitter.on('listening', () => emitter.emit('eventLoss'));
  });
  const io = new Server({
    // Without HTTP long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_SIZE_BYTES,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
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
      // An adapter that closes during its first LISTEN never releases that client.
      await firstListen;
      await io.close();
      await adapterPool.end();
    },
  };
}
