import { describe, expect, it } from 'vitest';
import { listDays } from '../../src/reports/company-days.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  buildFix,
  createShift,
  createTracker,
  getPointNorth,
  ORIGIN,
  uploadFixes,
} from '../support/tracking-factories.ts';
import {
  createReportScenario,
  DAY,
  getReport,
  uploadRoute,
} from './support/report-scenario.ts';

const REPORT_NAMES = ['mileage', 'timesheet', 'visits', 'tasks'];
const FULL_QUERY = { ...DAY, ...ORIGIN, radiusM: 100, format: 'csv' };
const DECEMBER = { from: '2026-11-30T23:00:00Z', to: '2026-12-31T23:00:00Z' };

const server = await startTestServer();

/** The van and a truck both drive on DAY. Only the van is in `team`. */
async function createFleet() {
  const { admin, van } = await createReportScenario(server);
  const truck = await createTracker(admin, { name: 'Truck' });
  await uploadRoute(server, van, toTimestamp('08:00'), [0, 1_000]);
  await uploadRoute(server, truck, toTimestamp('08:00'), [0, 1_000]);
  const { body: team } = await admin
    .post('/teams', { name: 'North', unitIds: [van.id] })
    .expect(201);
  return { admin, truck, team };
}

async function createLocatedEmployee() {
  const scenario = await createReportScenario(server);
  await createShift(server, scenario.employee, buildPeriod('08:00', '16:00'));
  await uploadFixes(server, scenario.employee, [buildFix('09:00')]);
  return scenario;
}

async function insertTrackers(trackerCount, fields) {
  const unit = { name: 'Van', kind: 'vehicle', source: 'tracker', ...fields };
  await server.database
    .insertInto('units')
    .values(Array(trackerCount).fill(unit))
    .execute();
}

const listViewActions = async employee =>
  (await employee.get('/privacy/access-events')).body.events.map(
    event => event.action,
  );

describe('report scope', () => {
  it('is limited to a unit', async () => {
    const { admin, truck } = await createFleet();

    const { rows } = await getReport(admin, 'mileage', { unitId: truck.id });

    expect(rows).toMatchObject([{ unit: { name: 'Truck', teamName: null } }]);
  });

  it('is limited to a team', async () => {
    const { admin, team } = await createFleet();

    const { rows } = await getReport(admin, 'mileage', { teamId: team.id });

    expect(rows).toMatchObject([
      { unit: { name: 'Van 04', teamName: 'North' } },
    ]);
  });

  it('widens a range to whole days', async () => {
    const { admin } = await createFleet();

    const { totals } = await getReport(admin, 'mileage', {
      from: toTimestamp('12:00'),
      to: toTimestamp('13:00'),
    });

    expect(totals.distanceM).toBe(2_000);
  });

  it('has consecutive days where a clock change skips midnight', () => {
    const range = {
      from: new Date('2026-09-05T12:00Z'),
      to: new Date('2026-09-07T12:00Z'),
    };

    const days = listDays(range, 'America/Santiago');

    expect(days.map(({ from, to }) => (to - from) / 3_600_000)).toEqual([
      24, 23, 24,
    ]);
  });

  it.each([
    ['rangeReversed', { from: DAY.to, to: DAY.from }],
    ['rangeTooLong', { from: DECEMBER.from, to: DAY.to }],
  ])('rejects a range with %s', async (code, range) => {
    const { manager } = await createReportScenario(server);

    expect(await manager.get('/reports/timesheet', range)).toMatchObject({
      status: 400,
      body: { code },
    });
  });

  it('rejects more than 1,000 units for 31 days', async () => {
    const { companyId, manager } = await createReportScenario(server);
    await insertTrackers(1_000, { companyId });

    expect(await manager.get('/reports/mileage', DECEMBER)).toMatchObject({
      status: 422,
      body: { code: 'reportTooLarge' },
    });
  });

  it('does not count the units that were removed before the range', async () => {
    const { companyId, manager } = await createReportScenario(server);
    await insertTrackers(1_000, { companyId, archivedAt: '2026-11-01' });

    expect((await manager.get('/reports/mileage', DECEMBER)).status).toBe(200);
  });
});

describe('report access', () => {
  it.each([...REPORT_NAMES, 'timesheet/export', 'presence'])(
    'refuses %s to an employee',
    async name => {
      const { employee } = await createReportScenario(server);

      expect((await employee.get(`/reports/${name}`, FULL_QUERY)).status).toBe(
        403,
      );
    },
  );

  it("omits another company's units", async () => {
    await createFleet();
    const { manager } = await createReportScenario(server);

    expect((await getReport(manager, 'mileage')).rows).toEqual([]);
  });

  it.each(['unitId', 'teamId'])(
    "returns 404 for another company's %s",
    async parameter => {
      const { truck, team } = await createFleet();
      const ids = { unitId: truck.id, teamId: team.id };
      const { manager } = await createReportScenario(server);

      const response = await manager.get('/reports/mileage', {
        ...DAY,
        [parameter]: ids[parameter],
      });

      expect(response.status).toBe(404);
    },
  );
});

describe("the employee's view log", () => {
  it.each([
    ['reportViewed', '/reports/mileage'],
    ['reportExported', '/reports/timesheet/export'],
    ['presenceSearched', '/reports/presence'],
    ['trackExported', '/units/:id/track/export'],
  ])('has %s after %s', async (action, path) => {
    const { manager, employee } = await createLocatedEmployee();

    await manager
      .get(path.replace(':id', employee.user.unitId), FULL_QUERY)
      .expect(200);

    expect(await listViewActions(employee)).toEqual([action]);
  });

  it.each(['tasks', 'presence'])(
    'is empty after a %s result without the employee',
    async name => {
      const { manager, employee } = await createLocatedEmployee();

      await getReport(manager, name, {
        ...FULL_QUERY,
        ...getPointNorth(5_000),
      });

      expect(await listViewActions(employee)).toEqual([]);
    },
  );
});
