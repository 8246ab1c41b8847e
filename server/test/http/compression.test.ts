import { expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

it('compresses the response to a GET', async () => {
  const { manager } = await createCompany(server);

  const response = await manager.get('/units').set('accept-encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});
