import { beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { PASSWORD } from '../support/account-factories.ts';
import { callAllOperations } from './support/call-all-operations.ts';
import {
  createFixture,
  POSITION,
  startContractServer,
} from './support/company-fixture.ts';

let logText = '';
const logger = createLogger('debug', { write: line => (logText += line) });
const server = await startContractServer({ logger });

beforeEach(() => {
  logText = '';
});

describe('the log', () => {
  it('holds no secret, coordinate or user text after every operation', async () => {
    const fixture = await createFixture(server, 'admin');
    const privateValues = [
      ...Object.values(fixture.clients).flatMap(({ token }) => token ?? []),
      PASSWORD,
      fixture.ids.activationCode,
      fixture.exportTicket,
      fixture.login,
      fixture.phoneNumber,
      fixture.privateText,
      String(POSITION.lat).slice(0, 7),
      String(POSITION.lon).slice(0, 7),
      'Mill',
    ];

    await callAllOperations(fixture);

    expect(logText).toContain('"operationId":"reverseGeocode"');
    expect(privateValues.filter(value => logText.includes(value))).toEqual([]);
  });

  it('omits a body that is not valid JSON', async () => {
    await server.anonymousClient
      .post('/auth/login')
      .type('json')
      .send(`{"password": ${PASSWORD}}`);

    await expect.poll(() => logText).toContain('"status":400');
    expect(logText).not.toContain(PASSWORD.slice(0, 7));
  });

  it('omits the path and query string of an unknown route', async () => {
    await server.anonymousClient.get('/private-path', { lat: '50.77531' });

    await expect.poll(() => logText).toContain('"status":404');
    expect(logText).not.toMatch(/private-path|50\.77531/);
  });

  it('omits the value that a database error quotes', async () => {
    const error = await server.context.pool
      .query('SELECT $1::integer', ['50.77531'])
      .catch(rejection => rejection);

    logger.error({ err: error }, 'unexpected error');

    expect(logText).toContain('"code":"22P02"');
    expect(logText).not.toContain('50.77531');
  });
});
