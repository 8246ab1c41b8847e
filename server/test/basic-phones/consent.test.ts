import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createBasicPhone,
  generatePhoneNumber,
  ORIGIN,
  reportConsent,
  uploadNetworkPositions,
} from '../support/tracking-factories.ts';
import { fetchUnit } from '../support/tracking-queries.ts';

const server = await startTestServer();
let admin, companyId;

beforeEach(async () => {
  ({ admin, companyId } = await createCompany(server));
});

const requestConsent = phone =>
  admin.post(`/units/${phone.id}/consent-requests`);

function createPhoneDuringGatewayFailure() {
  server.gateway.requestConsent.mockRejectedValueOnce(new Error('refused'));
  return createBasicPhone(admin);
}

describe('consent requests', () => {
  it('asks the gateway for consent when a basic phone is added', async () => {
    const phone = await createBasicPhone(admin);

    expect(phone).toMatchObject({
      consentState: 'pending',
      consentRequestedAt: expect.any(String),
    });
    expect(server.gateway.requestConsent).toHaveBeenCalledExactlyOnceWith({
      phoneNumber: phone.phoneNumber,
      companyId,
      companyName: 'Veldmark Heating',
    });
  });

  it('keeps the new unit when the gateway fails', async () => {
    const phone = await createPhoneDuringGatewayFailure();

    expect(phone).toMatchObject({
      consentState: 'pending',
      consentRequestedAt: null,
    });
  });

  it('lets an admin repeat a failed request at once', async () => {
    const phone = await createPhoneDuringGatewayFailure();

    await requestConsent(phone).expect(202);

    expect(server.gateway.requestConsent).toHaveBeenCalledTimes(2);
  });

  it('returns 429 within an hour of a delivered request', async () => {
    const phone = await createBasicPhone(admin);

    const { body } = await requestConsent(phone).expect(429);

    expect(body.code).toBe('consentRequestTooSoon');
  });

  it('returns 409 once consent is granted', async () => {
    const phone = await createBasicPhone(admin);
    await reportConsent(server, phone);

    const { body } = await requestConsent(phone).expect(409);

    expect(body.code).toBe('consentAlreadyGranted');
  });
});

describe('POST /gateway/consents', () => {
  it('does not apply consent that was given to another company', async () => {
    const phone = await createBasicPhone(admin);
    const otherCompany = await createCompany(server);

    await server.gatewayClient
      .post('/gateway/consents', {
        phoneNumber: phone.phoneNumber,
        companyId: otherCompany.companyId,
        state: 'granted',
      })
      .expect(404);

    expect((await fetchUnit(admin, phone.id)).consentState).toBe('pending');
  });

  it('does not carry consent over to a number that is added again', async () => {
    const phone = await createBasicPhone(admin);
    await reportConsent(server, phone);
    await admin.delete(`/units/${phone.id}`).expect(204);

    const newPhone = await createBasicPhone(admin, {
      phoneNumber: phone.phoneNumber,
    });

    expect(newPhone.consentState).toBe('pending');
  });
});

describe('POST /gateway/network-positions', () => {
  it('rejects a position while consent is pending', async () => {
    const phone = await createBasicPhone(admin);

    const { rejected } = await uploadNetworkPositions(server, phone);

    expect(rejected).toEqual([{ index: 0, code: 'consentMissing' }]);
    expect((await fetchUnit(admin, phone.id)).status).toBe('noFix');
  });

  it('stores a position after consent, with its radius as the accuracy', async () => {
    const phone = await createBasicPhone(admin);
    await reportConsent(server, phone);

    await uploadNetworkPositions(server, phone, [{ radiusM: 350 }]);

    expect((await fetchUnit(admin, phone.id)).lastFix).toMatchObject({
      ...ORIGIN,
      accuracyM: 350,
      source: 'network',
    });
  });

  it('rejects a position after a withdrawal', async () => {
    const phone = await createBasicPhone(admin);
    await reportConsent(server, phone, 'granted');
    await reportConsent(server, phone, 'withdrawn');

    const { rejected } = await uploadNetworkPositions(server, phone);

    expect(rejected).toEqual([{ index: 0, code: 'consentMissing' }]);
  });

  it('matches a number written with spaces, dashes and brackets', async () => {
    const phone = await createBasicPhone(admin, {
      phoneNumber: '+4916012345678',
    });
    await reportConsent(server, phone);

    const result = await uploadNetworkPositions(server, {
      phoneNumber: '+49 (160) 123-45678',
    });

    expect(result.acceptedCount).toBe(1);
  });

  it('rejects an unknown phone number', async () => {
    const { rejected } = await uploadNetworkPositions(server, {
      phoneNumber: generatePhoneNumber(),
    });

    expect(rejected).toEqual([{ index: 0, code: 'unknownUnit' }]);
  });
});
