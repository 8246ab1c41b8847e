import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { AppContext } from '../app-context.ts';
import { createPool } from '../database/connection.ts';

const MAX_PACKET_SIZE_BYTES = 64 * 1024;
/** NOTIFY rejects payloads of 8,000 bytes or more. */
const MAX_NOTIFY_PAYLOAD_BYTES = 7_900;
const ADAPTER_POOL_SIZE = 4;

export interface SocketServer {
  io: Server;
  close(): Promise<void>;
}

/** Creates a Socket.IO server whose broadcasts reach the other processes through PostgreSQL. */
export function createSocketServer({
  pool,
  logger,
}: Pick<AppContext, 'pool' | 'logger'>): SocketServer {
  const adapterPool = createPool(
    { connectionString: pool.options.connectionString, max: ADAPTER_POOL_SIZE },
    logger,
  );
  const io = new Server({
    // Without HTTP long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_SIZE_BYTES,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler: error =>
        logger.warn({ err: error }, 'socket adapter error'),
    }),
  });
  return {
    io,
    async close() {
      await io.close();
      await adapterPool.end();
    },
  };
}
