import { beforeEach, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.ts';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  generatePhoneNumber,
  reportConsent,
} from '../support/tracking-factories.ts';
import { importFile } from './support/import-requests.ts';

const server = await startTestServer();
const { requestConsent } = server.gateway;
const sendRequests = () => server.runJob('send-consent-requests');
let admin, phone;

beforeEach(async () => {
  await server.database.deleteFrom('queuedConsentRequests').execute();
  ({ admin } = await createCompany(server));
  await importFile(admin, [
    'Name,Phone number',
    `Anna,${generatePhoneNumber()}`,
  ]);
  [phone] = (await admin.get('/units')).body;
});

it('completes the import without calling the gateway', () => {
  expect(requestConsent).not.toHaveBeenCalled();
});

it('sends one request when two processes run the job', async () => {
  await Promise.all([sendRequests(), sendRequests()]);

  expect(requestConsent).toHaveBeenCalledExactlyOnceWith({
    phoneNumber: phone.phoneNumber,
    companyId: phone.companyId,
    companyName: 'Veldmark Heating',
  });
});

it('does not repeat a request that the gateway accepted', async () => {
  await sendRequests();
  server.clock.advanceBy(2 * HOUR_MS);

  await sendRequests();

  expect(requestConsent).toHaveBeenCalledOnce();
});

it('does not repeat a request that an admin sent first', async () => {
  await admin.post(`/units/${phone.id}/consent-requests`).expect(202);
  server.clock.advanceBy(2 * HOUR_MS);

  await sendRequests();

  expect(requestConsent).toHaveBeenCalledOnce();
});

it('retries a minute after a gateway failure', async () => {
  requestConsent.mockRejectedValueOnce(new Error('refused'));
  await sendRequests();
  await sendRequests();
  expect(requestConsent).toHaveBeenCalledOnce();
  server.clock.advanceBy(MINUTE_MS);

  await sendRequests();

  expect(requestConsent).toHaveBeenCalledTimes(2);
});

it('repeats a request whose process never finished it', async () => {
  requestConsent.mockReturnValueOnce(new Promise(() => undefined));
  void sendRequests();
  await expect.poll(() => requestConsent).toHaveBeenCalledOnce();
  server.clock.advanceBy(HOUR_MS);

  await sendRequests();

  expect(requestConsent).toHaveBeenCalledTimes(2);
});

it('sends nothing to a phone that was removed', async () => {
  await admin.delete(`/units/${phone.id}`).expect(204);

  await sendRequests();

  expect(requestConsent).not.toHaveBeenCalled();
});

it('sends nothing to a subscriber who has refused', async () => {
  await reportConsent(server, phone, 'withdrawn');

  await sendRequests();

  expect(requestConsent).not.toHaveBeenCalled();
});
