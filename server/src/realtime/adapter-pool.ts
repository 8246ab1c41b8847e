import { setTimeout as delay } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import type { AppContext } from '../app-context.ts';
import { createPool } from '../database/connection.ts';

const ADAPTER_POOL_SIZE = 4;
const IDLE_POLL_INTERVAL_MS = 5;

/** What the adapter does not report itself. */
interface AdapterPoolListeners {
  onListening: () => void;
  onQueryFailure: () => void;
}

interface AdapterPool {
  pool: Pool;
  /** Waits for queued broadcasts first, because `pool.end()` discards them. */
  close(): Promise<void>;
}

function isListenClient(client: PoolClient): boolean {
  return client.listenerCount('notification') > 0;
}

/** Closes `client` without making the adapter reconnect. */
function discardListenClient(client: PoolClient | undefined): void {
  if (client && isListenClient(client)) {
    client.removeAllListeners('end');
    client.release(true);
  }
}

/** Creates the pool of the Socket.IO PostgreSQL adapter, with at most one LISTEN client. */
export function createAdapterPool(
  { pool, logger }: Pick<AppContext, 'pool' | 'logger'>,
  { onListening, onQueryFailure }: AdapterPoolListeners,
): AdapterPool {
  const adapterPool = createPool(
    { connectionString: pool.options.connectionString, max: ADAPTER_POOL_SIZE },
    logger,
  );
  let listenClient: PoolClient | undefined;
  let isClosing = false;

  function handleListen(client: PoolClient): void {
    // Closing the adapter does not cancel a reconnection in progress.
    if (isClosing) {
      discardListenClient(client);
      return;
    }
    // After a failed LISTEN the adapter reconnects twice, and would deliver each event twice.
    if (listenClient !== client) {
      discardListenClient(listenClient);
    }
    listenClient = client;
    setImmediate(onListening);
  }

  adapterPool.on('release', (error: unknown, client) => {
    // The adapter leaves its listener on a released client, where it would query the closed pool.
    client.removeAllListeners('notification');
    if (error instanceof Error) {
      onQueryFailure();
    }
  });
  adapterPool.on('connect', client => {
    client.on('drain', () => {
      if (isListenClient(client)) {
        handleListen(client);
      }
    });
    // The adapter replaces a lost LISTEN client without releasing its pool slot.
    client.on('end', () => {
      if (isListenClient(client)) {
        client.release(true);
      }
    });
  });
  return {
    pool: adapterPool,
    async close() {
      isClosing = true;
      discardListenClient(listenClient);
      while (
        adapterPool.waitingCount > 0 ||
        adapterPool.idleCount < adapterPool.totalCount
      ) {
        await delay(IDLE_POLL_INTERVAL_MS);
      }
      await adapterPool.end();
    },
  };
}
