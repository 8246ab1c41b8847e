import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { createTestClient } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createShift, uploadFixes } from '../support/tracking-factories.ts';

const METRICS_TOKEN = 'test-metrics-token';

const server = await startTestServer({ metricsToken: METRICS_TOKEN });
const { admin, employee } = await createCompany(server);

async function fetchMetrics() {
  const client = createTestClient(server.url, METRICS_TOKEN);
  return (await client.get('/metrics').expect(200)).text;
}

describe('GET /metrics', () => {
  it.each([
    ['no token', server.anonymousClient],
    ["the gateway's token", server.gatewayClient],
    ["an admin's token", admin],
  ])('returns 401 for %s', async (_name, client) => {
    expect((await client.get('/metrics')).status).toBe(401);
  });

  it('counts requests by operation and status', async () => {
    await admin.get(`/units/${employee.user.unitId}`);

    expect(await fetchMetrics()).toContain(
      'crewlight_http_request_duration_seconds_count{operation="getUnit",status="200"} 1',
    );
  });

  it('counts ingested records by outcome', async () => {
    await createShift(server, employee);
    await uploadFixes(server, employee, [{}, { lat: 91 }, { lat: 92 }]);

    const metrics = await fetchMetrics();

    expect(metrics).toContain(
      'crewlight_ingested_records_total{outcome="accepted"} 1',
    );
    expect(metrics).toContain(
      'crewlight_ingested_records_total{outcome="rejected"} 2',
    );
  });

  it('counts the sockets that are still connected', async () => {
    await admin.connectSocket();
    (await employee.connectSocket()).disconnect();

    await expect.poll(fetchMetrics).toContain('crewlight_connected_sockets 1');
  });
});
