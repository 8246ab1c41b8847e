import type { Pool, PoolClient } from 'pg';
import type { AppContext } from '../app-context.ts';
import { createPool } from '../database/connection.ts';

const ADAPTER_POOL_SIZE = 4;

function isListenClient(client: PoolClient): boolean {
  return client.listenerCount('notification') > 0;
}

/**
 * Creates the pool of the Socket.IO PostgreSQL adapter. Calls `onListening`
 * whenever the adapter's LISTEN completes, which the adapter does not report.
 */
export function createAdapterPool(
  { pool, logger }: Pick<AppContext, 'pool' | 'logger'>,
  onListening: () => void,
): Pool {
  const adapterPool = createPool(
    { connectionString: pool.options.connectionString, max: ADAPTER_POOL_SIZE },
    logger,
  );
  const checkedOutClients = new Set<PoolClient>();
  adapterPool.on('acquire', client => checkedOutClients.add(client));
  adapterPool.on('release', (_error, client) =>
    checkedOutClients.delete(client),
  );
  adapterPool.on('connect', client => {
    client.on('drain', () => {
      if (isListenClient(client)) {
        setImmediate(onListening);
      }
    });
    // The adapter replaces a lost LISTEN client without releasing its pool slot.
    client.on('end', () => {
      if (isListenClient(client) && checkedOutClients.has(client)) {
        client.release(true);
      }
    });
  });
  return adapterPool;
}
