import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany, createUser } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { toTimestamp } from '../support/test-times.ts';
import {
  createTracker,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';
import {
  getRecentRange,
  listUnitAuditActions,
} from '../support/tracking-queries.ts';

const server = await startTestServer();
let companyId, admin, manager, employee;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('10:11'));
  ({ companyId, admin, manager, employee } = await createCompany(server));
});

describe('GET /units', () => {
  it("lists only the company's units, by name", async () => {
    await createTracker(admin, { name: 'Van 04' });
    await createTracker(admin, { name: 'Crane' });
    await createTracker((await createCompany(server)).admin);

    const { body } = await manager.get('/units').expect(200);

    expect(body.map(unit => unit.name)).toEqual([
      'Crane',
      'Jonas Weber',
      'Van 04',
    ]);
  });

  it('gives an employee only their own unit', async () => {
    await createTracker(admin);

    const { body } = await employee.get('/units').expect(200);

    expect(body).toMatchObject([
      { id: employee.user.unitId, userId: employee.user.id },
    ]);
  });

  it('shows a unit as offline 11 minutes after its last fix', async () => {
    const tracker = await createTracker(admin);
    await uploadTrackerRecords(server, tracker, [{ ts: toTimestamp('10:00') }]);

    const { body } = await manager.get('/units').expect(200);

    expect(body.find(unit => unit.id === tracker.id)).toMatchObject({
      status: 'offline',
      offlineAt: toTimestamp('10:10'),
    });
  });
});

describe.each([
  ['/units/:id', 'detailViewed'],
  ['/units/:id/track', 'historyViewed'],
  ['/units/:id/fixes', 'historyViewed'],
])('GET %s', (path, expectedAction) => {
  const readEmployeeUnit = client =>
    client.get(
      path.replace(':id', employee.user.unitId),
      getRecentRange(server),
    );
  const listViews = () => listUnitAuditActions(server, employee.user.unitId);

  it(`logs a manager's read as ${expectedAction}`, async () => {
    await readEmployeeUnit(manager).expect(200);

    expect(await listViews()).toEqual([expectedAction]);
  });

  it("does not log an employee's own read", async () => {
    await readEmployeeUnit(employee).expect(200);

    expect(await listViews()).toEqual([]);
  });

  it('returns 404 to another employee', async () => {
    const otherEmployee = await createUser(server, companyId);

    expect((await readEmployeeUnit(otherEmployee)).status).toBe(404);
  });

  it("returns 404 to another company's admin", async () => {
    const otherCompany = await createCompany(server);

    expect((await readEmployeeUnit(otherCompany.admin)).status).toBe(404);
  });
});
