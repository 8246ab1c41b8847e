import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { createCompany } from '../support/account-factories.ts';
import { dumpCompanyRows } from '../support/database-dump.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createShift,
  getTimeMinutesAgo,
  uploadFixes,
} from '../support/tracking-factories.ts';

const server = await startTestServer();

async function recordShiftWithFix(employee) {
  await createShift(server, employee, { endedAt: server.clock.now() });
  await uploadFixes(server, employee, [
    { recordedAt: getTimeMinutesAgo(server, 1) },
  ]);
}

/** Creates one shift with one fix 10 days ago, and another today. */
async function createCompanyWithHistory() {
  const company = await createCompany(server);
  await recordShiftWithFix(company.employee);
  server.clock.advanceBy(10 * DAY_MS);
  await recordShiftWithFix(company.employee);
  return company;
}

async function countHistoryRows(companyId) {
  const { fixes, shifts } = await dumpCompanyRows(server, companyId);
  return { fixCount: fixes.length, shiftCount: shifts.length };
}

describe('retention job', () => {
  it('deletes the history that is older than the period', async () => {
    const { companyId, admin } = await createCompanyWithHistory();
    await admin.patch('/company/settings', { retentionDays: 7 }).expect(200);

    await server.runJob('enforce-retention');

    const expectedCounts = { fixCount: 1, shiftCount: 1 };
    expect(await countHistoryRows(companyId)).toEqual(expectedCounts);
  });

  it('deletes nothing in a company without a period', async () => {
    const { companyId } = await createCompanyWithHistory();

    await server.runJob('enforce-retention');

    const expectedCounts = { fixCount: 2, shiftCount: 2 };
    expect(await countHistoryRows(companyId)).toEqual(expectedCounts);
  });

  it('returns a unit to noFix when its last fix expires', async () => {
    const { admin } = await createCompanyWithHistory();
    await admin.patch('/company/settings', { retentionDays: 7 }).expect(200);
    server.clock.advanceBy(8 * DAY_MS);

    await server.runJob('enforce-retention');

    expect((await admin.get('/units')).body[0].status).toBe('noFix');
  });
});

describe('GET /company/retention-preview', () => {
  it('counts the history that the period would delete', async () => {
    const { admin } = await createCompanyWithHistory();

    const { body } = await admin.get('/company/retention-preview', {
      retentionDays: 7,
    });

    expect(body).toMatchObject({ fixCount: 1, shiftCount: 1 });
  });
});
