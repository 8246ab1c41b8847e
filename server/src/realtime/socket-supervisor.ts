import type { AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import type { Job } from '../jobs/job.ts';
import { resyncEvent } from './realtime-events.ts';
import { disconnectUnauthorizedSockets } from './socket-connections.ts';
import type { SocketServer } from './socket-server.ts';

/** Returns the jobs that repair what lost events leave behind: stale caches and revoked sockets. */
export function createSocketSupervisorJobs(socketServer: SocketServer): Job[] {
  const { io } = socketServer;
  let hasLostEvents = false;
  socketServer.onEventLoss(() => {
    hasLostEvents = true;
  });

  async function resyncAfterEventLoss(context: AppContext): Promise<void> {
    if (!hasLostEvents) {
      return;
    }
    // Throws while the database is still down, so the next run tries again.
    await context.pool.query('SELECT 1');
    await disconnectUnauthorizedSockets(context, io);
    hasLostEvents = false;
    io.emit(resyncEvent.name, { isPurgeRequired: false });
  }

  return [
    {
      name: 'resync-sockets',
      intervalMs: SECOND_MS,
      run: resyncAfterEventLoss,
    },
    {
      name: 'reauthorize-sockets',
      intervalMs: 30 * SECOND_MS,
      run: context => disconnectUnauthorizedSockets(context, io),
    },
  ];
}
