import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  buildFix,
  createShift,
  createTracker,
  uploadFixes,
} from '../support/tracking-factories.ts';
import {
  createReportScenario,
  DAY,
  getReport,
  TWO_DAYS,
  uploadRoute,
} from './support/report-scenario.ts';

const server = await startTestServer();

describe('mileage report', () => {
  it("has History's figures for a day", async () => {
    const { manager, van } = await createReportScenario(server);
    await uploadRoute(
      server,
      van,
      toTimestamp('22:50'),
      [0, 5, 0, 5, 0, 5, 0, 500, 1_000, 1_500, 2_000, 2_500],
    );

    const { rows } = await getReport(manager, 'mileage', TWO_DAYS);

    const { summary } = (await manager.get(`/units/${van.id}/track`, DAY)).body;
    expect(summary).toEqual({
      distanceM: 1_500,
      movingTimeS: 180,
      stopCount: 1,
    });
    expect(rows[0]).toMatchObject({ dayStart: DAY.from, ...summary });
  });

  it('sums the rows by unit, by day and overall', async () => {
    const { admin, van } = await createReportScenario(server);
    const truck = await createTracker(admin, { name: 'Truck' });
    await uploadRoute(server, van, '2027-01-12T08:00Z', [0, 1_000]);
    await uploadRoute(server, van, '2027-01-13T08:00Z', [0, 200]);
    await uploadRoute(server, truck, '2027-01-13T08:00Z', [0, 400]);

    const report = await getReport(admin, 'mileage', TWO_DAYS);

    expect(report).toMatchObject({
      unitTotals: [
        { unit: { name: 'Truck' }, totals: { distanceM: 400, dayCount: 1 } },
        { unit: { name: 'Van 04' }, totals: { distanceM: 1_200, dayCount: 2 } },
      ],
      dayTotals: [
        { totals: { distanceM: 1_000 } },
        { totals: { distanceM: 600 } },
      ],
      totals: { distanceM: 1_600 },
    });
  });

  it('counts the last hour of a 25-hour day in that day', async () => {
    const { manager, van } = await createReportScenario(
      server,
      '2026-10-26T12:00Z',
    );
    const day = {
      from: '2026-10-24T22:00:00.000Z',
      to: '2026-10-25T23:00:00.000Z',
    };
    await uploadRoute(server, van, '2026-10-25T22:30Z', [0, 1_000]);

    const { dayTotals } = await getReport(manager, 'mileage', day);

    expect(dayTotals).toMatchObject([
      { dayStart: day.from, totals: { distanceM: 1_000 } },
    ]);
  });

  it('includes a removed unit', async () => {
    const { admin, van } = await createReportScenario(server);
    await uploadRoute(server, van, toTimestamp('08:00'), [0, 1_000]);
    await admin.delete(`/units/${van.id}`).expect(204);

    const { rows } = await getReport(admin, 'mileage');

    expect(rows).toMatchObject([
      { unit: { id: van.id, isArchived: true }, distanceM: 1_000 },
    ]);
  });

  it('has no row for a day whose fixes are all approximate', async () => {
    const { manager, employee } = await createReportScenario(server);
    await createShift(server, employee, buildPeriod('08:00', '16:00'));
    await uploadFixes(server, employee, [
      buildFix('09:00', 0, { accuracyM: 800 }),
    ]);

    expect((await getReport(manager, 'mileage')).rows).toEqual([]);
  });
});
