import type { AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import { pingDatabase } from '../database/connection.ts';
import type { Job } from '../jobs/job.ts';
import { resyncEvent } from './realtime-events.ts';
import { disconnectUnauthorizedSockets } from './socket-authentication.ts';
import type { SocketServer } from './socket-server.ts';

/** Returns the jobs that repair what lost events leave behind: stale caches and revoked sockets. */
export function createSocketSupervisorJobs(socketServer: SocketServer): Job[] {
  const { io } = socketServer;
  let hasLostEvents = false;
  let lastProcessCount = 1;
  socketServer.onEventLoss(() => {
    hasLostEvents = true;
  });

  async function resyncAfterEventLoss(context: AppContext): Promise<void> {
    if (!hasLostEvents) {
      return;
    }
    // Throws while the database is still down, so the next run tries again.
    await pingDatabase(context.pool);
    await disconnectUnauthorizedSockets(context, io);
    hasLostEvents = false;
    io.emit(resyncEvent.name, { isPurgeRequired: false });
  }

  /** A process that crashed may have committed changes without publishing their events. */
  async function resyncAfterProcessExit(context: AppContext): Promise<void> {
    const processCount = await io.sockets.adapter.serverCount();
    if (processCount < lastProcessCount) {
      await disconnectUnauthorizedSockets(context, io);
      io.local.emit(resyncEvent.name, { isPurgeRequired: false });
    }
    lastProcessCount = processCount;
  }

  return [
    {
      name: 'detect-process-exit',
      intervalMs: SECOND_MS,
      run: resyncAfterProcessExit,
    },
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
