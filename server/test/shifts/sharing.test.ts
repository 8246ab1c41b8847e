import { beforeEach, describe, expect, it } from 'vitest';
import { ingestAppFixes } from '../../src/fixes/app-fix-service.ts';
import { fixBatchSchema } from '../../src/fixes/fix-schemas.ts';
import { createCompany, createUser } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  buildFix,
  createShift,
  getTimeMinutesAgo,
  ORIGIN,
  uploadFixes,
} from '../support/tracking-factories.ts';
import { fetchUnit } from '../support/tracking-queries.ts';

const server = await startTestServer();
let companyId, manager, employee;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('12:00'));
  ({ companyId, manager, employee } = await createCompany(server));
});

const addShift = (period, pauses = []) =>
  createShift(server, employee, { ...period, pauses });
const getSharing = async () =>
  (await fetchUnit(manager, employee.user.unitId)).sharing;

async function getUnsharedTimes(clockTimes) {
  const { rejected } = await uploadFixes(
    server,
    employee,
    clockTimes.map(time => buildFix(time)),
  );
  return rejected
    .filter(({ code }) => code === 'sharingOff')
    .map(({ index }) => clockTimes[index]);
}

describe('fixes while sharing is off', () => {
  it('rejects a fix when only another employee has a shift', async () => {
    await createShift(server, await createUser(server, companyId));

    expect(await getUnsharedTimes(['11:00'])).toEqual(['11:00']);
  });

  it('rejects fixes before and after a shift', async () => {
    await addShift(buildPeriod('08:00', '11:00'));

    expect(
      await getUnsharedTimes(['07:59', '08:00', '11:00', '11:01']),
    ).toEqual(['07:59', '11:01']);
  });

  it('rejects a fix inside a pause', async () => {
    await addShift(buildPeriod('08:00'), [buildPeriod('09:00', '09:30')]);

    expect(await getUnsharedTimes(['09:00', '09:15', '09:30'])).toEqual([
      '09:15',
    ]);
  });

  it('rejects fixes after the start of an open pause', async () => {
    await addShift(buildPeriod('08:00'), [buildPeriod('09:00')]);

    expect(await getUnsharedTimes(['08:59', '11:00'])).toEqual(['11:00']);
  });

  it('rejects a fix past 16 hours before the job ends the shift', async () => {
    await addShift(buildPeriod('01:00'));
    server.clock.setTime(toTimestamp('17:30'));

    expect(await getUnsharedTimes(['16:59', '17:01'])).toEqual(['17:01']);
  });
});

describe('a shift change after an accepted fix', () => {
  let shift;

  beforeEach(async () => {
    shift = await addShift(buildPeriod('08:00'));
    await uploadFixes(server, employee, [buildFix('08:30')]);
  });

  const updateShift = changes =>
    employee
      .put(`/shifts/${shift.id}`, { startedAt: shift.startedAt, ...changes })
      .expect(200);

  it('rejects a fix inside a new pause', async () => {
    await updateShift({ pauses: [buildPeriod('09:00')] });

    expect(await getUnsharedTimes(['09:15'])).toEqual(['09:15']);
  });

  it("rejects a fix after the shift's end", async () => {
    await updateShift({ endedAt: toTimestamp('09:00') });

    expect(await getUnsharedTimes(['09:15'])).toEqual(['09:15']);
  });
});

describe('fixes of two shifts', () => {
  let startTimes;

  beforeEach(async () => {
    startTimes = [getTimeMinutesAgo(server, 48 * 60), toTimestamp('08:00')];
    for (const startedAt of startTimes) {
      await addShift({ startedAt });
    }
  });

  it('are accepted when the later one arrives first', async () => {
    const [earlierTime, laterTime] = startTimes;
    await uploadFixes(server, employee, [{ recordedAt: laterTime }]);

    const result = await uploadFixes(server, employee, [
      { recordedAt: earlierTime },
    ]);

    expect(result.acceptedCount).toBe(1);
  });

  it('are accepted when their uploads share a query', async () => {
    const { context } = server;
    const caller = await context.authenticator.authenticateUser(employee.token);
    const batches = startTimes.map(recordedAt =>
      fixBatchSchema.parse({
        fixes: [{ ...ORIGIN, accuracyM: 10, recordedAt }],
      }),
    );

    const results = await Promise.all(
      batches.map(batch => ingestAppFixes(context, caller, batch)),
    );

    expect(results.map(result => result.acceptedCount)).toEqual([1, 1]);
  });
});

describe("a unit's sharing state", () => {
  it('is onShift with the start time after a pause has ended', async () => {
    const shift = await addShift(buildPeriod('08:00'), [
      buildPeriod('09:00', '09:30'),
    ]);

    expect(await getSharing()).toEqual({
      state: 'onShift',
      shiftId: shift.id,
      shiftStartedAt: toTimestamp('08:00'),
    });
  });

  it('is paused during a pause', async () => {
    await addShift(buildPeriod('08:00'), [buildPeriod('11:00')]);

    expect((await getSharing()).state).toBe('paused');
  });

  it('is offShift after the shift', async () => {
    await addShift(buildPeriod('08:00', '11:00'), [buildPeriod('10:00')]);

    expect((await getSharing()).state).toBe('offShift');
  });

  it('is offShift past 16 hours before the job ends the shift', async () => {
    await addShift(buildPeriod('01:00'));
    server.clock.setTime(toTimestamp('17:30'));

    expect((await getSharing()).state).toBe('offShift');
  });
});

describe('GET /shifts', () => {
  const fetchPage = async query =>
    (await employee.get('/shifts', query).expect(200)).body;

  it('summarizes the track of each shift', async () => {
    await addShift(buildPeriod('08:00', '08:02'));
    await addShift(buildPeriod('10:00'));
    await uploadFixes(server, employee, [
      buildFix('08:00', 0),
      buildFix('08:02', 1_000),
      buildFix('10:00', 5_000),
      buildFix('10:01', 5_300),
    ]);

    const { shifts } = await fetchPage();

    expect(shifts.map(shift => shift.summary)).toEqual([
      { distanceM: 300, movingTimeS: 60, stopCount: 0 },
      { distanceM: 1_000, movingTimeS: 120, stopCount: 0 },
    ]);
  });

  it('subtracts pauses from the sharing time', async () => {
    await addShift(buildPeriod('08:00', '11:00'), [
      buildPeriod('09:00', '10:00'),
    ]);

    const { shifts } = await fetchPage();

    expect(shifts[0].sharingTimeS).toBe(2 * 3_600);
  });

  it('pages from the newest shift to the oldest', async () => {
    const periods = [
      buildPeriod('10:00', '11:00'),
      buildPeriod('08:00', '09:00'),
      buildPeriod('06:00', '07:00'),
    ];
    await Promise.all(periods.map(period => addShift(period)));

    const firstPage = await fetchPage({ limit: 2 });
    const lastPage = await fetchPage({
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.shifts).toMatchObject(periods.slice(0, 2));
    expect(lastPage).toMatchObject({
      shifts: periods.slice(2),
      nextCursor: null,
    });
  });

  it("omits other employees' shifts", async () => {
    await createShift(server, await createUser(server, companyId));

    expect((await fetchPage()).shifts).toEqual([]);
  });
});
