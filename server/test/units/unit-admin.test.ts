import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { releaseDeviceId } from '../../src/units/unit-admin-service.ts';
import { createCompany } from '../support/account-factories.ts';
import { runOperatorCommand } from '../support/operator-command.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  buildBasicPhoneInput,
  buildTrackerInput,
  createBasicPhone,
  createShift,
  createTracker,
  getTimeMinutesAgo,
  uploadFixes,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';
import {
  fetchFixes,
  fetchUnit,
  listUnitAuditActions,
} from '../support/tracking-queries.ts';

const server = await startTestServer();
const { admin: otherAdmin } = await createCompany(server);
let admin, manager, employee, tracker;

beforeEach(async () => {
  ({ admin, manager, employee } = await createCompany(server));
  tracker = await createTracker(admin);
});

const removeUnit = unitId => admin.delete(`/units/${unitId}`).expect(204);
const addSameDevice = client =>
  client.post('/units', buildTrackerInput({ deviceId: tracker.deviceId }));

describe('POST /units', () => {
  it('returns a tracker without a fix', async () => {
    const input = buildTrackerInput();

    const { body } = await admin.post('/units', input).expect(201);

    expect(body).toMatchObject({
      ...input,
      status: 'noFix',
      lastFix: null,
      sharing: null,
    });
  });

  it.each([
    ['+49 (170) 123-4567', '+491701234567'],
    ['0031 6 1234 5678', '+31612345678'],
    ['(+1) 555-010-0123', '+15550100123'],
    ['+44 (0)7700 900123', '+447700900123'],
  ])('stores %s as %s', async (phoneNumber, expectedNumber) => {
    const phone = await createBasicPhone(admin, { phoneNumber });

    expect(phone.phoneNumber).toBe(expectedNumber);
  });

  it.each(['0170 1234567', '+49 1', '+999 12345678', 'none'])(
    'returns 400 on the field for the number %s',
    async phoneNumber => {
      const { body } = await admin
        .post('/units', buildBasicPhoneInput({ phoneNumber }))
        .expect(400);

      expect(body.field).toBe('phoneNumber');
    },
  );

  it.each([
    ['deviceId', '3.56E+14'],
    ['name', ' '],
    ['source', 'app'],
  ])('returns 400 on the field for the %s %j', async (field, value) => {
    const { body } = await admin
      .post('/units', buildTrackerInput({ [field]: value }))
      .expect(400);

    expect(body.field).toBe(field);
  });

  it("returns 409 for another company's device id", async () => {
    const { body } = await addSameDevice(otherAdmin).expect(409);

    expect(body).toMatchObject({ code: 'deviceIdTaken', field: 'deviceId' });
  });

  it("returns 409 for another company's phone number", async () => {
    const { phoneNumber } = await createBasicPhone(admin);

    const { body } = await otherAdmin
      .post('/units', buildBasicPhoneInput({ phoneNumber }))
      .expect(409);

    expect(body).toMatchObject({
      code: 'phoneNumberTaken',
      field: 'phoneNumber',
    });
  });

  it('returns 403 for a manager', async () => {
    expect((await manager.post('/units', buildTrackerInput())).status).toBe(
      403,
    );
  });
});

describe('PATCH /units/:id', () => {
  it('renames the unit', async () => {
    await admin.patch(`/units/${tracker.id}`, { name: ' Van 5 ' }).expect(200);

    expect((await fetchUnit(manager, tracker.id)).name).toBe('Van 5');
  });

  it('accepts a manager', async () => {
    const { body } = await manager
      .patch(`/units/${tracker.id}`, { name: 'Van 5' })
      .expect(200);

    expect(body.name).toBe('Van 5');
  });

  it("also renames an app unit's employee", async () => {
    await admin
      .patch(`/units/${employee.user.unitId}`, { name: 'Jonas Roth' })
      .expect(200);

    const { body } = await employee.get('/auth/session');

    expect(body.user.displayName).toBe('Jonas Roth');
  });

  it('refuses to edit the device id', async () => {
    const { body } = await admin
      .patch(`/units/${tracker.id}`, { name: 'Van 5', deviceId: 'other' })
      .expect(400);

    expect(body.message).toContain('deviceId');
  });

  it("returns 404 for another company's unit", async () => {
    const response = await otherAdmin.patch(`/units/${tracker.id}`, {
      name: 'Van 5',
    });

    expect(response.status).toBe(404);
  });
});

describe('DELETE /units/:id', () => {
  it('removes the unit from the list', async () => {
    await removeUnit(tracker.id);

    const { body } = await manager.get('/units').expect(200);
    expect(body.map(unit => unit.id)).toEqual([employee.user.unitId]);
  });

  it('keeps the history', async () => {
    await uploadTrackerRecords(server, tracker);

    await removeUnit(tracker.id);

    expect(await fetchFixes(server, manager, tracker.id)).toHaveLength(1);
  });

  it("stops a tracker's ingest", async () => {
    await removeUnit(tracker.id);

    const { rejected } = await uploadTrackerRecords(server, tracker);
    expect(rejected).toEqual([{ index: 0, code: 'unknownUnit' }]);
  });

  it("stops an employee's ingest", async () => {
    const { unitId } = await createShift(server, employee);
    const recordedAt = getTimeMinutesAgo(server, 1);

    await removeUnit(unitId);

    const { rejected } = await uploadFixes(server, employee, [{ recordedAt }]);
    expect(rejected).toEqual([{ index: 0, code: 'unitRemoved' }]);
  });

  it('ends the open shift', async () => {
    const { unitId } = await createShift(server, employee);

    await removeUnit(unitId);

    expect((await fetchUnit(manager, unitId)).sharing.state).toBe('offShift');
  });

  it('prevents a new shift', async () => {
    await removeUnit(employee.user.unitId);

    const { body } = await employee
      .put(`/shifts/${randomUUID()}`, { startedAt: server.clock.now() })
      .expect(409);
    expect(body.code).toBe('unitRemoved');
  });

  it("returns 404 for another company's unit", async () => {
    expect((await otherAdmin.delete(`/units/${tracker.id}`)).status).toBe(404);
  });
});

describe("a removed tracker's device id", () => {
  it('stays reserved against other companies', async () => {
    await removeUnit(tracker.id);

    expect((await addSameDevice(otherAdmin)).status).toBe(409);
  });

  it('reports to a new unit when its company adds it again', async () => {
    await removeUnit(tracker.id);

    const { body } = await addSameDevice(admin).expect(201);
    await uploadTrackerRecords(server, tracker);

    expect(await fetchFixes(server, manager, body.id)).toHaveLength(1);
  });

  it('is available to any company after the operator releases it', async () => {
    await removeUnit(tracker.id);

    await runOperatorCommand(server.databaseUrl, [
      'release-device-id',
      '--device-id',
      tracker.deviceId,
    ]);

    expect((await addSameDevice(otherAdmin)).status).toBe(201);
  });
});

it('refuses to release the device id of a tracker in use', async () => {
  await expect(
    releaseDeviceId(server.context, tracker.deviceId),
  ).rejects.toThrow('removed tracker');
});

it('logs each admin action once, also when it is repeated', async () => {
  await admin.patch(`/units/${tracker.id}`, { name: 'Van 5' }).expect(200);
  await removeUnit(tracker.id);
  await removeUnit(tracker.id);

  expect(await listUnitAuditActions(server, tracker.id)).toEqual([
    'unitAdded',
    'unitRenamed',
    'unitRemoved',
  ]);
});
