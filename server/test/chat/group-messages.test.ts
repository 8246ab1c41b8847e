import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCompany, createUser } from '../support/account-factories.ts';
import { listLatestMessages } from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createTracker } from '../support/tracking-factories.ts';

const server = await startTestServer();
const text = 'The depot closes at 16:00.';

const sendGroupMessage = (sender, unitIds, id = randomUUID()) =>
  sender.post('/group-messages', { id, unitIds, text });

describe('POST /group-messages', () => {
  it("stores the message in each recipient's own conversation", async () => {
    const { companyId, manager, employee } = await createCompany(server);
    const otherEmployee = await createUser(server, companyId);

    await sendGroupMessage(manager, [
      employee.user.unitId,
      otherEmployee.user.unitId,
    ]).expect(201);

    expect(await listLatestMessages(employee)).toMatchObject([{ text }]);
    expect(await listLatestMessages(otherEmployee)).toMatchObject([{ text }]);
  });

  it('reaches a driver once when their vehicle is selected too', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const vehicle = await createTracker(admin);
    await manager
      .put(`/units/${vehicle.id}/driver`, { userId: employee.user.id })
      .expect(204);

    const { body } = await sendGroupMessage(manager, [
      employee.user.unitId,
      vehicle.id,
    ]);

    expect(body).toEqual({ recipientCount: 1, skippedUnitIds: [] });
  });

  it('reports a vehicle without a driver as skipped', async () => {
    const { admin, manager } = await createCompany(server);
    const vehicle = await createTracker(admin);

    const { body } = await sendGroupMessage(manager, [vehicle.id]);

    expect(body).toEqual({ recipientCount: 0, skippedUnitIds: [vehicle.id] });
  });

  it('stores a repeated request once', async () => {
    const { manager, employee } = await createCompany(server);
    const id = randomUUID();
    await sendGroupMessage(manager, [employee.user.unitId], id).expect(201);

    await sendGroupMessage(manager, [employee.user.unitId], id).expect(201);

    expect(await listLatestMessages(employee)).toHaveLength(1);
  });

  it("sends nothing when one unit is another company's", async () => {
    const { manager, employee } = await createCompany(server);
    const otherCompany = await createCompany(server);

    await sendGroupMessage(manager, [
      employee.user.unitId,
      otherCompany.employee.user.unitId,
    ]).expect(404);

    expect((await employee.get('/conversations')).body).toEqual([]);
  });
});
