import { createServer } from 'node:http';
import type { AppContext } from '../app-context.ts';
import { systemClock } from '../clock.ts';
import { readDatabaseUrl } from '../config.ts';
import {
  connectDatabase,
  type DatabaseConnection,
} from '../database/connection.ts';
import { assertMigrated } from '../database/migrations.ts';
import { createLogger } from '../logger.ts';
import { createEventPublisher } from '../realtime/event-publisher.ts';
import { createSocketServer } from '../realtime/socket-server.ts';

/** The part of AppContext that exists in an operator command. */
export type CommandContext = Omit<AppContext, 'gateway' | 'authenticator'>;

/** Standard output is reserved for a command's result. */
const logger = createLogger('error', process.stderr);

export async function withDatabase<Result>(
  callback: (connection: DatabaseConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await connectDatabase(
    readDatabaseUrl(process.env),
    logger,
  );
  try {
    return await callback(connection);
  } finally {
    await connection.pool.end();
  }
}

/** Runs `command` and prints its result, if any, as one line of JSON. */
export function runCommand(
  command: (context: CommandContext) => Promise<unknown>,
): Promise<void> {
  return withDatabase(async ({ database, pool }) => {
    await assertMigrated(database);
    // Never listens: it only relays events to the running server processes.
    const socketServer = createSocketServer({ pool, logger });
    socketServer.io.attach(createServer());
    try {
      const result = await command({
        database,
        pool,
        logger,
        clock: systemClock,
        publisher: createEventPublisher(socketServer.io),
      });
      if (result !== undefined) {
        console.log(JSON.stringify(result));
      }
    } finally {
      await socketServer.close();
    }
  });
}
