import { describe, expect, it } from 'vitest';
import { listStaleMarks } from '../../src/fixes/stale-mark-repository.ts';
import {
  clearTotalsMarks,
  completeLeases,
  insertLeases,
  listStoredTotals,
} from '../../src/reports/mileage/daily-totals-repository.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import { createShift, uploadFixes } from '../support/tracking-factories.ts';
import {
  buildRoute,
  createReportScenario,
  DAY,
  getReport,
  uploadRoute,
} from './support/report-scenario.ts';

const server = await startTestServer();

const getDistanceM = async client =>
  (await getReport(client, 'mileage')).totals.distanceM;

/** The van drives 1 km at 02:00 UTC on DAY. */
async function createDrive() {
  const scenario = await createReportScenario(server);
  await uploadRoute(server, scenario.van, toTimestamp('02:00'), [0, 1_000]);
  return scenario;
}

async function createCachedDrive() {
  const scenario = await createDrive();
  expect(await getDistanceM(scenario.admin)).toBe(1_000);
  return scenario;
}

describe('cached daily totals', () => {
  it('answer a report after the hourly job without reading fixes', async () => {
    const { companyId, admin } = await createDrive();
    await server.runJob('precompute-daily-totals');

    await server.database
      .deleteFrom('fixes')
      .where('companyId', '=', companyId)
      .execute();

    expect(await getDistanceM(admin)).toBe(1_000);
  });

  it('are combined with the uncached days on both sides', async () => {
    const { admin, van } = await createDrive();
    await uploadRoute(server, van, '2027-01-11T08:00Z', [0, 200]);
    await uploadRoute(server, van, '2027-01-13T08:00Z', [0, 400]);
    await getReport(admin, 'mileage');

    const { rows } = await getReport(admin, 'mileage', {
      from: '2027-01-11T08:00:00Z',
      to: '2027-01-13T08:00:00Z',
    });

    expect(rows.map(row => row.distanceM)).toEqual([200, 1_000, 400]);
  });

  it('include a late upload', async () => {
    const { admin, van } = await createCachedDrive();

    await uploadRoute(server, van, toTimestamp('01:59'), [-500]);

    expect(await getDistanceM(admin)).toBe(1_500);
  });

  it('include a late upload whose mark a report on another day cleared', async () => {
    const { admin, van } = await createCachedDrive();
    await uploadRoute(server, van, toTimestamp('02:02'), [1_500]);

    await getReport(admin, 'mileage', { from: DAY.to, to: DAY.to });

    expect(await getDistanceM(admin)).toBe(1_500);
  });

  it('exclude a pause that is uploaded later', async () => {
    const { admin, employee } = await createReportScenario(server);
    const period = buildPeriod('08:00', '16:00');
    const shift = await createShift(server, employee, period);
    await uploadFixes(
      server,
      employee,
      buildRoute(toTimestamp('09:00'), [0, 1_000, 2_000]),
    );
    expect(await getDistanceM(admin)).toBe(2_000);

    await employee
      .put(`/shifts/${shift.id}`, {
        ...period,
        pauses: [buildPeriod('09:01:30', '10:00')],
      })
      .expect(200);

    expect(await getDistanceM(admin)).toBe(1_000);
  });

  it('move to the days of a new time zone', async () => {
    const { admin } = await createCachedDrive();

    await admin
      .patch('/company/settings', { timeZone: 'America/New_York' })
      .expect(200);

    expect((await getReport(admin, 'mileage')).rows).toMatchObject([
      { dayStart: '2027-01-11T05:00:00.000Z', distanceM: 1_000 },
    ]);
  });

  it('are gone after a completed deletion', async () => {
    const { admin, van } = await createCachedDrive();
    const { body: request } = await admin
      .post('/deletion-requests', { unitId: van.id })
      .expect(201);

    await admin
      .patch(`/deletion-requests/${request.id}`, { state: 'done' })
      .expect(200);

    expect((await getReport(admin, 'mileage')).rows).toEqual([]);
  });

  it('lose the part of a day that retention deleted', async () => {
    const { admin, van } = await createDrive();
    await uploadRoute(server, van, toTimestamp('20:00'), [1_000, 1_300]);
    expect(await getDistanceM(admin)).toBe(1_300);
    await admin.patch('/company/settings', { retentionDays: 7 }).expect(200);
    server.clock.setTime('2027-01-19T12:00Z');

    await server.runJob('enforce-retention');

    expect(await getDistanceM(admin)).toBe(300);
  });

  it('discard the result of a computation that started before a late upload', async () => {
    const { companyId, admin, van } = await createDrive();
    await insertLeases(server.database, companyId, [van.id], [DAY]);
    const [leasedDay] = await listStoredTotals(
      server.database,
      companyId,
      [van.id],
      [DAY],
    );
    await uploadRoute(server, van, toTimestamp('02:02'), [1_500]);
    await getReport(admin, 'mileage');

    await completeLeases(server.database, companyId, van.id, [
      { ...leasedDay, distanceM: 1_000, hasTrack: true },
    ]);

    expect(await getDistanceM(admin)).toBe(1_500);
  });

  it('serve more concurrent reports than the pool has connections', async () => {
    const { admin } = await createDrive();

    const distancesM = await Promise.all(
      Array.from({ length: 20 }, () => getDistanceM(admin)),
    );

    expect(distancesM).toEqual(Array(20).fill(1_000));
  });
});

describe('clearTotalsMarks', () => {
  it('keeps the mark of a unit that uploaded after it was listed', async () => {
    const { companyId, van } = await createDrive();
    const listMarks = database =>
      listStaleMarks(database, companyId, 'totalsStaleFrom', [van.id]);

    await server.database.transaction().execute(async transaction => {
      const marks = await listMarks(transaction);
      await uploadRoute(server, van, toTimestamp('01:00'), [0]);
      await clearTotalsMarks(transaction, companyId, marks);
    });

    expect(await listMarks(server.database)).toMatchObject([
      { staleFrom: new Date(toTimestamp('01:00')) },
    ]);
  });
});
