import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { lockUnit, updateUnit } from '../../src/units/unit-repository.ts';
import { createCompany, createUser } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import { createShift } from '../support/tracking-factories.ts';
import { fetchUnit } from '../support/tracking-queries.ts';

const server = await startTestServer();
let companyId, manager, employee, path;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('12:00'));
  ({ companyId, manager, employee } = await createCompany(server));
  path = `/shifts/${randomUUID()}`;
});

const putShift = async (period, pauses = []) =>
  (await employee.put(path, { ...period, pauses }).expect(200)).body;
const listShifts = async () =>
  (await employee.get('/shifts').expect(200)).body.shifts;

function runExpiryJobAt(clockTime) {
  server.clock.setTime(toTimestamp(clockTime));
  return server.runJob('end-expired-shifts');
}

describe('PUT /shifts/:id', () => {
  it('stores a repeated upload once', async () => {
    const pauses = [buildPeriod('09:00', '09:30')];

    await putShift(buildPeriod('08:00'), pauses);
    await putShift(buildPeriod('08:00'), pauses);

    expect(await listShifts()).toMatchObject([
      { ...buildPeriod('08:00'), pauses },
    ]);
  });

  it("keeps the unit's version when an upload changes nothing", async () => {
    const { unitId } = await putShift(buildPeriod('08:00'));
    const { version } = await fetchUnit(employee, unitId);

    await putShift(buildPeriod('08:00'));

    expect((await fetchUnit(employee, unitId)).version).toBe(version);
  });

  it('answers a repeated open shift while its unit is locked', async () => {
    const pauses = [buildPeriod('09:00')];
    const shift = await putShift(buildPeriod('08:00'), pauses);

    const repeatedShift = await server.database
      .transaction()
      .execute(async transaction => {
        await lockUnit(transaction, companyId, shift.unitId);
        return putShift(buildPeriod('08:00'), pauses);
      });

    expect(repeatedShift).toEqual(shift);
  });

  it('never ends a shift before its stored start', async () => {
    await putShift(buildPeriod('10:00'));

    const shift = await putShift(buildPeriod('08:00', '09:00'));

    expect(shift).toMatchObject(buildPeriod('10:00', '10:00'));
  });

  it('never clears endedAt', async () => {
    await putShift(buildPeriod('08:00', '11:00'));

    const shift = await putShift(buildPeriod('08:00'));

    expect(shift.endedAt).toBe(toTimestamp('11:00'));
  });

  it('never extends an ended shift', async () => {
    await putShift(buildPeriod('08:00', '11:00'));

    const shift = await putShift(buildPeriod('07:00', '11:30'));

    expect(shift).toMatchObject(buildPeriod('08:00', '11:00'));
  });

  it('never removes a pause', async () => {
    await putShift(buildPeriod('08:00'), [buildPeriod('09:00', '09:30')]);

    const shift = await putShift(buildPeriod('08:00'), [buildPeriod('11:00')]);

    expect(shift.pauses).toEqual([
      buildPeriod('09:00', '09:30'),
      buildPeriod('11:00'),
    ]);
  });

  it('ends an open pause and never reopens it', async () => {
    await putShift(buildPeriod('08:00'), [buildPeriod('09:00')]);
    await putShift(buildPeriod('08:00'), [buildPeriod('09:00', '09:30')]);

    const shift = await putShift(buildPeriod('08:00'), [buildPeriod('09:00')]);

    expect(shift.pauses).toEqual([buildPeriod('09:00', '09:30')]);
  });

  it('ends an open pause with its shift', async () => {
    const shift = await putShift(buildPeriod('08:00', '11:00'), [
      buildPeriod('10:00'),
    ]);

    expect(shift.pauses).toEqual([buildPeriod('10:00', '11:00')]);
  });

  it.each([
    ['endedAt', buildPeriod('09:00', '08:00')],
    ['pauses', { ...buildPeriod('08:00'), pauses: [buildPeriod('07:00')] }],
    [
      'pauses.0.endedAt',
      { ...buildPeriod('08:00'), pauses: [buildPeriod('10:00', '09:00')] },
    ],
  ])('returns 400 for an out-of-order %s', async (expectedField, input) => {
    const { body } = await employee.put(path, input).expect(400);

    expect(body.field).toBe(expectedField);
  });

  it('returns 400 for a start 20 minutes in the future', async () => {
    const { body } = await employee.put(path, buildPeriod('12:20')).expect(400);

    expect(body.code).toBe('timeInFuture');
  });

  it('returns 409 for a shift that started before a deletion', async () => {
    await updateUnit(server.database, companyId, employee.user.unitId, {
      deletedBefore: toTimestamp('09:00'),
    });

    const { body } = await employee.put(path, buildPeriod('08:00')).expect(409);

    expect(body.code).toBe('dataDeleted');
  });

  it("returns 404 for another employee's shift", async () => {
    await putShift(buildPeriod('08:00'));
    const otherEmployee = await createUser(server, companyId);

    const response = await otherEmployee.put(
      path,
      buildPeriod('08:00', '09:00'),
    );

    expect(response.status).toBe(404);
  });

  it('does not let a manager start sharing', async () => {
    expect((await manager.put(path, buildPeriod('08:00'))).status).toBe(403);
  });
});

describe('one open shift per unit', () => {
  it.each([
    ['08:00', '10:00'],
    ['10:00', '08:00'],
  ])(
    'ends the earlier shift at the later start when %s arrives before %s',
    async (firstStart, secondStart) => {
      await createShift(server, employee, buildPeriod(firstStart));
      await createShift(server, employee, buildPeriod(secondStart));

      expect(await listShifts()).toMatchObject([
        buildPeriod('10:00'),
        { ...buildPeriod('08:00', '10:00'), isEndedAutomatically: true },
      ]);
    },
  );

  it('leaves the open shift alone when an earlier ended one arrives', async () => {
    await createShift(server, employee, buildPeriod('10:00'));

    await createShift(server, employee, buildPeriod('06:00', '07:00'));

    expect(await listShifts()).toMatchObject([
      buildPeriod('10:00'),
      buildPeriod('06:00', '07:00'),
    ]);
  });

  it('holds under concurrent uploads', async () => {
    await Promise.all(
      ['08:00', '09:00', '09:00', '10:00'].map(time =>
        createShift(server, employee, buildPeriod(time)),
      ),
    );

    const openShifts = (await listShifts()).filter(shift => !shift.endedAt);
    expect(openShifts).toMatchObject([buildPeriod('10:00')]);
  });
});

describe('the 16-hour limit', () => {
  const AUTOMATIC_END = {
    endedAt: toTimestamp('17:00'),
    isEndedAutomatically: true,
  };

  it('ends a shift automatically at 16 hours', async () => {
    await putShift(buildPeriod('01:00'));

    await runExpiryJobAt('17:30');

    expect(await listShifts()).toMatchObject([AUTOMATIC_END]);
  });

  it('leaves a shorter shift open', async () => {
    await putShift(buildPeriod('01:00'));

    await runExpiryJobAt('16:55');

    expect(await listShifts()).toMatchObject([{ endedAt: null }]);
  });

  it('replaces an automatic end with an earlier one from the phone', async () => {
    await putShift(buildPeriod('01:00'));
    await runExpiryJobAt('17:30');

    const shift = await putShift(buildPeriod('01:00', '09:00'));

    expect(shift).toMatchObject({
      endedAt: toTimestamp('09:00'),
      isEndedAutomatically: false,
    });
  });

  it.each([undefined, '17:00', '18:00'])(
    'ends an uploaded shift at 16 hours when its end is %s',
    async endTime => {
      server.clock.setTime(toTimestamp('19:00'));

      const shift = await putShift(buildPeriod('01:00', endTime));

      expect(shift).toMatchObject(AUTOMATIC_END);
    },
  );
});
