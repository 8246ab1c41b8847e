import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createBasicPhone,
  createTracker,
  reportConsent,
  uploadNetworkPositions,
} from '../support/tracking-factories.ts';
import { fetchFixes, fetchUnit } from '../support/tracking-queries.ts';

const server = await startTestServer();
let admin, manager, removedPhone;

beforeEach(async () => {
  ({ admin, manager } = await createCompany(server));
  removedPhone = await createBasicPhone(admin);
  await reportConsent(server, removedPhone);
  await uploadNetworkPositions(server, removedPhone);
  await admin.delete(`/units/${removedPhone.id}`).expect(204);
});

async function fetchArchivedUnits(client) {
  return (await client.get('/archived-units').expect(200)).body;
}

describe('GET /archived-units', () => {
  it('lists only the removed units, without their positions', async () => {
    await createTracker(admin);
    const { archivedAt } = await fetchUnit(admin, removedPhone.id);

    expect(await fetchArchivedUnits(admin)).toEqual([
      {
        id: removedPhone.id,
        name: removedPhone.name,
        kind: removedPhone.kind,
        source: 'network',
        deviceId: null,
        phoneNumber: removedPhone.phoneNumber,
        archivedAt,
      },
    ]);
  });

  it("omits another company's units", async () => {
    const { admin: otherAdmin } = await createCompany(server);

    expect(await fetchArchivedUnits(otherAdmin)).toEqual([]);
  });

  it('returns 403 to a manager', async () => {
    expect((await manager.get('/archived-units')).status).toBe(403);
  });
});

it("deletes a removed basic phone's fixes through a deletion request", async () => {
  const [{ id: unitId }] = await fetchArchivedUnits(admin);
  expect(await fetchFixes(server, admin, unitId)).toHaveLength(1);

  const { body: request } = await admin.post('/deletion-requests', { unitId });
  await admin
    .patch(`/deletion-requests/${request.id}`, { state: 'done' })
    .expect(200);

  expect(await fetchFixes(server, admin, unitId)).toEqual([]);
});
