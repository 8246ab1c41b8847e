// The server of the end-to-end tests. Their global setup forks this file.
import { once } from 'node:events';
import express from 'express';
import { FakeGateway } from '../../dev/fake-gateway.ts';
import { createTemporaryDatabase } from '../../dev/local-database.ts';
import { createApp } from '../../src/app.ts';
import { generateToken } from '../../src/auth/secrets.ts';
import { runProgram } from '../../src/cli/run-program.ts';
import { systemClock as clock } from '../../src/clock.ts';
import { createCompany } from '../../src/companies/operator-service.ts';
import { createLogger } from '../../src/logger.ts';
import { compileEntryPoints } from './entry-points.ts';

/** Creates companies in this process, which saves each test the start-up of an operator command. */
async function startCompanyFactory(context) {
  const server = express()
    .post('/', express.json(), async (request, response) => {
      response.json(await createCompany(context, request.body));
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

await runProgram(async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  const logger = createLogger('error');
  const gatewayToken = generateToken();
  const gateway = new FakeGateway({
    gatewayToken,
    clock,
    logger,
    responseDelayMs: 300,
  });
  const app = createApp({
    ...temporaryDatabase,
    clock,
    logger,
    gateway,
    gatewayToken,
    transportPolicy: { isTlsRequired: false },
    consoleDirectory: process.env.E2E_CONSOLE_DIRECTORY,
  });
  const url = await app.listen(0, '127.0.0.1');
  gateway.connect(url);
  await app.startJobs();
  const companyFactory = await startCompanyFactory(app.context);
  const entryPoints = await compileEntryPoints();

  process.send({
    E2E_API_URL: url,
    E2E_COMPANY_FACTORY_URL: `http://127.0.0.1:${companyFactory.address().port}`,
    E2E_DATABASE_URL: temporaryDatabase.url,
    E2E_GATEWAY_TOKEN: gatewayToken,
    E2E_OPERATOR_PATH: entryPoints.operatorPath,
    E2E_RESTARTABLE_SERVER_PATH: entryPoints.restartableServerPath,
  });

  await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  await entryPoints.removeFiles();
  companyFactory.close();
  await gateway.close();
  await app.close();
  await temporaryDatabase.drop();
});
