import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import { createShift } from '../support/tracking-factories.ts';
import {
  createReportScenario,
  DAY,
  getReport,
  TWO_DAYS,
} from './support/report-scenario.ts';

const HOUR_S = 3_600;

const server = await startTestServer();

async function listRows(shifts, { now = undefined, range = TWO_DAYS } = {}) {
  const { manager, employee } = await createReportScenario(server, now);
  for (const shift of shifts) {
    await createShift(server, employee, shift);
  }
  return (await getReport(manager, 'timesheet', range)).rows;
}

describe('timesheet', () => {
  it('subtracts pauses from a shift', async () => {
    const rows = await listRows([
      {
        ...buildPeriod('08:00', '16:00'),
        pauses: [buildPeriod('12:00', '12:30')],
      },
    ]);

    expect(rows).toMatchObject([
      {
        ...buildPeriod('08:00', '16:00'),
        workedTimeS: 7.5 * HOUR_S,
        pausedTimeS: 0.5 * HOUR_S,
        hasAutomaticEnd: false,
      },
    ]);
  });

  it('counts the time between two shifts as neither worked nor paused', async () => {
    const rows = await listRows([
      buildPeriod('08:00', '10:00'),
      buildPeriod('14:00', '15:00'),
    ]);

    expect(rows).toMatchObject([
      {
        ...buildPeriod('08:00', '15:00'),
        workedTimeS: 3 * HOUR_S,
        pausedTimeS: 0,
      },
    ]);
  });

  it("splits a night shift at the company's midnight", async () => {
    const rows = await listRows([
      { startedAt: toTimestamp('21:00'), endedAt: '2027-01-13T05:00:00Z' },
    ]);

    expect(rows).toMatchObject([
      { endedAt: DAY.to, workedTimeS: 2 * HOUR_S },
      { startedAt: DAY.to, workedTimeS: 6 * HOUR_S },
    ]);
  });

  it.each([
    {
      dayHourCount: 23,
      from: '2027-03-27T23:00:00Z',
      to: '2027-03-28T04:00:00Z',
      expectedHourCount: 5,
    },
    {
      dayHourCount: 25,
      from: '2026-10-24T22:00:00Z',
      to: '2026-10-25T05:00:00Z',
      expectedHourCount: 7,
    },
  ])(
    'counts $expectedHourCount hours from 00:00 to 06:00 of a $dayHourCount-hour day',
    async ({ from, to, expectedHourCount }) => {
      const rows = await listRows([{ startedAt: from, endedAt: to }], {
        now: to,
        range: { from, to },
      });

      expect(rows).toMatchObject([{ workedTimeS: expectedHourCount * HOUR_S }]);
    },
  );

  it('counts the overlap of shifts from two phones once', async () => {
    const rows = await listRows([
      buildPeriod('08:00', '12:00'),
      buildPeriod('10:00', '14:00'),
    ]);

    expect(rows).toMatchObject([{ workedTimeS: 6 * HOUR_S }]);
  });

  it('counts a pause on one phone as worked while another phone shares', async () => {
    const rows = await listRows([
      {
        ...buildPeriod('08:00', '12:00'),
        pauses: [buildPeriod('09:00', '11:00')],
      },
      buildPeriod('10:00', '12:00'),
    ]);

    expect(rows).toMatchObject([
      { workedTimeS: 3 * HOUR_S, pausedTimeS: HOUR_S },
    ]);
  });

  it('counts a running shift up to now, with no end', async () => {
    const [row] = await listRows([buildPeriod('08:00')], {
      now: toTimestamp('10:00'),
    });

    expect(row.endedAt).toBeNull();
    expect(row.workedTimeS / HOUR_S).toBeCloseTo(2, 1);
  });

  it('flags both days of a shift that ended automatically', async () => {
    const rows = await listRows([buildPeriod('12:00')]);

    expect(rows).toMatchObject([
      { workedTimeS: 11 * HOUR_S, hasAutomaticEnd: true },
      { workedTimeS: 5 * HOUR_S, hasAutomaticEnd: true },
    ]);
  });

  it('flags an expired shift before the job has ended it', async () => {
    const { manager, employee } = await createReportScenario(
      server,
      toTimestamp('03:00'),
    );
    await createShift(server, employee, buildPeriod('02:00'));
    server.clock.setTime(toTimestamp('19:00'));

    const { totals } = await getReport(manager, 'timesheet');

    expect(totals).toMatchObject({
      workedTimeS: 16 * HOUR_S,
      automaticEndDayCount: 1,
    });
  });
});
