// A server process that a test can kill and start again on the same PORT and DATABASE_URL.
import { once } from 'node:events';
import { createApp } from '../../src/app.ts';
import { generateToken } from '../../src/auth/secrets.ts';
import { runProgram } from '../../src/cli/run-program.ts';
import { systemClock } from '../../src/clock.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { createHttpGateway } from '../../src/gateway/http-gateway.ts';
import { createLogger } from '../../src/logger.ts';

await runProgram(async () => {
  const logger = createLogger('error');
  const connection = await connectDatabase(process.env.DATABASE_URL, logger);
  const gatewayToken = generateToken();
  const app = createApp({
    ...connection,
    logger,
    clock: systemClock,
    gateway: createHttpGateway({ url: undefined, token: gatewayToken }),
    gatewayToken,
    transportPolicy: { isTlsRequired: false },
  });
  process.send(await app.listen(Number(process.env.PORT), '127.0.0.1'));

  await once(process, 'disconnect');
  await app.close();
  await connection.pool.end();
});
