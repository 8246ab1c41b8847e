import { describe, expect, it } from 'vitest';
import { createCompany, createUser } from '../support/account-factories.ts';
import {
  createTask,
  listLatestMessages,
  sendMessages,
} from '../support/chat-factories.ts';
import { dumpCompanyRows, filterRows } from '../support/database-dump.ts';
import { sendOverlappingRequests } from '../support/database-locks.ts';
import { createPersonalData } from '../support/personal-data-factory.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createBasicPhone,
  createShift,
  getTimeMinutesAgo,
  reportConsent,
  uploadFixes,
  uploadNetworkPositions,
} from '../support/tracking-factories.ts';

/** The tables that may still refer to a deleted user. None holds a location, task or message. */
const ACCOUNT_TABLES = [
  'activation_codes',
  'audit_events',
  'conversation_members',
  'conversations',
  'deletion_requests',
  'sessions',
  'units',
  'users',
];

const server = await startTestServer();

async function completeDeletion(admin, subject) {
  const { body } = await admin.post('/deletion-requests', subject).expect(201);
  await admin
    .patch(`/deletion-requests/${body.id}`, { state: 'done' })
    .expect(200);
}

async function createDeletedEmployee() {
  const company = await createCompany(server);
  const text = await createPersonalData(server, company);
  await completeDeletion(company.admin, { userId: company.employee.user.id });
  return { ...company, text };
}

describe('completed deletion', () => {
  it('leaves references to the user in account tables only', async () => {
    const { companyId, employee } = await createDeletedEmployee();

    const rows = await dumpCompanyRows(server, companyId);

    const userRows = filterRows(rows, [employee.user.id, employee.user.unitId]);
    expect(Object.keys(userRows)).toEqual(ACCOUNT_TABLES);
  });

  it("leaves the user's task and message text in no table", async () => {
    const { companyId, text } = await createDeletedEmployee();

    const rows = await dumpCompanyRows(server, companyId);

    expect(filterRows(rows, [text])).toEqual({});
  });

  it("leaves a colleague's rows unchanged", async () => {
    const company = await createCompany(server);
    const { companyId, admin, employee } = company;
    const colleague = await createUser(server, companyId);
    await createPersonalData(server, company);
    await createPersonalData(server, { ...company, employee: colleague });
    const getColleagueRows = async () =>
      filterRows(await dumpCompanyRows(server, companyId), [
        colleague.user.id,
        colleague.user.unitId,
      ]);
    const expectedRows = await getColleagueRows();

    await completeDeletion(admin, { userId: employee.user.id });

    expect(await getColleagueRows()).toEqual(expectedRows);
  });

  it("keeps only the other member's text messages", async () => {
    const company = await createCompany(server);
    const { admin, manager, employee } = company;
    await sendMessages(manager, employee);
    await createTask(company);
    await sendMessages(employee, manager);

    await completeDeletion(admin, { userId: employee.user.id });

    expect(await listLatestMessages(manager)).toMatchObject([
      { sequence: 1, kind: 'text', senderId: manager.user.id },
    ]);
  });

  it("clears a conversation's preview and increments its purgeCount", async () => {
    const { admin, manager, employee } = await createCompany(server);
    await sendMessages(employee, manager);

    await completeDeletion(admin, { userId: employee.user.id });

    expect((await manager.get('/conversations')).body).toMatchObject([
      { lastMessage: null, purgeCount: 1 },
    ]);
  });

  it('returns the unit to noFix', async () => {
    const { admin } = await createDeletedEmployee();

    expect((await admin.get('/units')).body).toMatchObject([
      { status: 'noFix', lastFix: null },
    ]);
  });

  it('rejects a fix that was recorded earlier and uploaded later', async () => {
    const { employee } = await createDeletedEmployee();

    const result = await uploadFixes(server, employee, [
      { recordedAt: getTimeMinutesAgo(server, 5) },
    ]);

    expect(result.rejected).toHaveLength(1);
  });

  it('accepts the fixes of a later shift', async () => {
    const { employee } = await createDeletedEmployee();
    await createShift(server, employee, { startedAt: server.clock.now() });

    expect((await uploadFixes(server, employee)).acceptedCount).toBe(1);
  });

  it("tells the company's clients to purge their caches", async () => {
    const { admin, manager, employee } = await createCompany(server);
    const socket = await manager.connectSocket();

    await completeDeletion(admin, { userId: employee.user.id });

    await expect
      .poll(() => socket.getEvents('cache:resync'))
      .toEqual([{ isPurgeRequired: true }]);
  });

  it('does not deadlock with a new task for the same employee', async () => {
    const { admin, manager, employee } = await createCompany(server);
    await sendMessages(manager, employee);
    const { body: request } = await employee.post('/deletion-requests', {});

    const responses = await sendOverlappingRequests(server, 'fixes', [
      admin.patch(`/deletion-requests/${request.id}`, { state: 'done' }),
      manager.post('/tasks', { unitId: employee.user.unitId, title: 'Refuel' }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 201]);
  });

  it("deletes a basic phone's positions", async () => {
    const { companyId, admin } = await createCompany(server);
    const phone = await createBasicPhone(admin);
    await reportConsent(server, phone);
    await uploadNetworkPositions(server, phone);
    expect((await dumpCompanyRows(server, companyId)).fixes).toHaveLength(1);

    await completeDeletion(admin, { unitId: phone.id });

    expect((await dumpCompanyRows(server, companyId)).fixes).toEqual([]);
  });
});
