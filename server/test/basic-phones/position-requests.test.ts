import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { createCompany } from '../support/account-factories.ts';
import { createTestClient } from '../support/test-client.ts';
import { GATEWAY_TOKEN, startTestServer } from '../support/test-server.ts';
import { toTimestamp } from '../support/test-times.ts';
import {
  createBasicPhone,
  reportConsent,
} from '../support/tracking-factories.ts';
import { listUnitAuditActions } from '../support/tracking-queries.ts';

const server = await startTestServer();
let admin, manager, employee, phone;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('10:00'));
  ({ admin, manager, employee } = await createCompany(server));
  phone = await createBasicPhone(admin);
  await reportConsent(server, phone);
});

const requestPosition = (client = manager, unitId = phone.id) =>
  client.post(`/units/${unitId}/position-requests`);

/** Shares only the database, clock and gateway with `server`. Returns its URL. */
function startSecondApp() {
  const app = createApp({
    ...server.context,
    gatewayToken: GATEWAY_TOKEN,
    transportPolicy: { isTlsRequired: false },
  });
  onTestFinished(() => app.close());
  return app.listen(0, '127.0.0.1');
}

describe('POST /units/:id/position-requests', () => {
  it('asks the gateway to locate the phone', async () => {
    await requestPosition().expect(202);

    expect(server.gateway.requestPosition).toHaveBeenCalledExactlyOnceWith({
      phoneNumber: phone.phoneNumber,
    });
  });

  it('returns when the next request is allowed', async () => {
    const { body } = await requestPosition().expect(202);

    expect(body.nextPositionRequestAt).toContain('T10:05');
  });

  it('returns 429 with Retry-After within 5 minutes', async () => {
    await requestPosition().expect(202);
    server.clock.advanceBy(4 * MINUTE_MS);

    const { headers } = await requestPosition(admin).expect(429);

    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect(Number(headers['retry-after'])).toBeLessThanOrEqual(60);
  });

  it('allows another request after 5 minutes', async () => {
    await requestPosition().expect(202);
    server.clock.advanceBy(5 * MINUTE_MS);

    expect((await requestPosition()).status).toBe(202);
  });

  it('accepts one of many concurrent requests to two servers', async () => {
    const secondClient = createTestClient(
      await startSecondApp(),
      manager.token,
    );
    const clients = Array(5).fill([manager, secondClient]).flat();

    const responses = await Promise.all(
      clients.map(client => requestPosition(client)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      202,
      ...Array(9).fill(429),
    ]);
    expect(server.gateway.requestPosition).toHaveBeenCalledOnce();
  });

  it('does not count a request that the gateway refused', async () => {
    server.gateway.requestPosition.mockRejectedValueOnce(new Error('refused'));
    await requestPosition().expect(502);

    expect((await requestPosition()).status).toBe(202);
  });

  it('does not call the gateway after consent is withdrawn', async () => {
    await reportConsent(server, phone, 'withdrawn');

    const { body } = await requestPosition().expect(409);

    expect(body.code).toBe('consentMissing');
    expect(server.gateway.requestPosition).not.toHaveBeenCalled();
  });

  it('returns 409 for a removed phone', async () => {
    await admin.delete(`/units/${phone.id}`).expect(204);

    const { body } = await requestPosition().expect(409);

    expect(body.code).toBe('unitRemoved');
  });

  it('returns 409 for a unit that is not a basic phone', async () => {
    const { body } = await requestPosition(
      manager,
      employee.user.unitId,
    ).expect(409);

    expect(body.code).toBe('notBasicPhone');
  });

  it("returns 404 for another company's phone", async () => {
    const otherCompany = await createCompany(server);

    expect((await requestPosition(otherCompany.manager)).status).toBe(404);
  });

  it('logs the request as a location view', async () => {
    await requestPosition().expect(202);

    expect(await listUnitAuditActions(server, phone.id)).toContain(
      'positionRequested',
    );
  });
});
