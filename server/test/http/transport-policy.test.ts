import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const FORWARDED_HTTPS = { 'x-forwarded-proto': 'https' };

const startServerBehindProxy = trustProxy =>
  startTestServer({ transportPolicy: { isTlsRequired: true, trustProxy } });

describe('request from a trusted proxy', async () => {
  const server = await startServerBehindProxy('loopback');

  it('is accepted when the proxy received it over HTTPS', async () => {
    const response = await server.anonymousClient
      .get('/health')
      .set(FORWARDED_HTTPS);

    expect(response.status).toBe(204);
  });

  it('is refused when the proxy received it over plain HTTP', async () => {
    const { body } = await server.anonymousClient.get('/health').expect(403);

    expect(body.code).toBe('tlsRequired');
  });

  it('cannot open a plain WebSocket', async () => {
    const { manager } = await createCompany(server);

    await expect(manager.connectSocket()).rejects.toMatchObject({
      data: { error: { code: 'tlsRequired' } },
    });
  });
});

describe('request from an address other than the proxy', async () => {
  const server = await startServerBehindProxy('127.0.0.2');

  it('is refused despite X-Forwarded-Proto', async () => {
    const response = await server.anonymousClient
      .get('/health')
      .set(FORWARDED_HTTPS);

    expect(response.body.code).toBe('tlsRequired');
  });
});
