import { describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../src/clock.ts';
import { dumpCompanyRows } from '../support/database-dump.ts';
import {
  buildCircle,
  buildGeofenceInput,
} from '../support/geofence-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  createShift,
  createTracker,
  getPointNorth,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';
import {
  buildInsideFixes,
  buildOutsideFixes,
  createVisitScenario,
} from './support/visit-scenario.ts';

const server = await startTestServer();

/** Reports at ORIGIN once a second from 09:00 to 09:10. */
async function createParkedTracker(admin) {
  const tracker = await createTracker(admin);
  const records = Array.from({ length: 601 }, (_, index) => ({
    ts: addMilliseconds(new Date(toTimestamp('09:00')), index * SECOND_MS),
  }));
  await uploadTrackerRecords(server, tracker, records);
  await server.runJob('evaluate-visits');
  return tracker;
}

describe('a visit', () => {
  it('is open while the unit is inside', async () => {
    const scenario = await createVisitScenario(server);

    await scenario.uploadAndEvaluate(buildInsideFixes('09:00'));
    await scenario.uploadAndEvaluate(buildInsideFixes('09:20'));

    expect(await scenario.listVisitTimes()).toEqual([['09:00', null]]);
  });

  it('ends at the time of the last fix inside', async () => {
    const scenario = await createVisitScenario(server);
    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:20'));

    await scenario.uploadAndEvaluate(buildOutsideFixes('09:25'));

    expect(await scenario.listVisitTimes()).toEqual([['09:00', '09:20']]);
  });

  it('ends with the shift', async () => {
    const scenario = await createVisitScenario(server);
    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:20'));

    await scenario.changeShiftAndEvaluate(buildPeriod('08:00', '09:21'));

    expect(await scenario.listVisitTimes()).toEqual([['09:00', '09:20']]);
  });

  it('is split by a pause that is uploaded after its fixes', async () => {
    const scenario = await createVisitScenario(server);
    await scenario.uploadAndEvaluate(
      buildInsideFixes('09:00', '09:20', '09:40', '09:50'),
    );

    await scenario.changeShiftAndEvaluate({
      pauses: [buildPeriod('09:21', '09:39')],
    });

    expect(await scenario.listVisitTimes()).toEqual([
      ['09:00', '09:20'],
      ['09:40', null],
    ]);
  });

  it('does not span two shifts', async () => {
    const scenario = await createVisitScenario(server);
    await createShift(server, scenario.employee, buildPeriod('09:30'));

    await scenario.uploadAndEvaluate(
      buildInsideFixes('09:00', '09:29', '09:31', '09:50'),
    );

    expect(await scenario.listVisitTimes()).toEqual([
      ['09:00', '09:29'],
      ['09:31', null],
    ]);
  });

  it('is split by a late fix that shows an absence', async () => {
    const scenario = await createVisitScenario(server);
    await scenario.uploadAndEvaluate(
      buildInsideFixes('09:00', '09:20', '10:00', '10:20'),
    );

    await scenario.uploadAndEvaluate(buildOutsideFixes('09:40'));

    expect(await scenario.listVisitTimes()).toEqual([
      ['09:00', '09:20'],
      ['10:00', null],
    ]);
  });

  it("covers a tracker's whole upload", async () => {
    const { admin, geofence } = await createVisitScenario(server);

    await createParkedTracker(admin);

    expect(
      (await admin.get(`/geofences/${geofence.id}/visits`)).body,
    ).toMatchObject([
      {
        unitName: 'Van 04',
        arrivedAt: toTimestamp('09:00'),
        lastSeenAt: toTimestamp('09:10'),
      },
    ]);
  });

  it('is listed as ended once its unit is removed', async () => {
    const scenario = await createVisitScenario(server);
    const tracker = await createParkedTracker(scenario.admin);

    await scenario.admin.delete(`/units/${tracker.id}`).expect(204);

    expect(await scenario.listVisitTimes()).toEqual([['09:00', '09:10']]);
  });

  it('of a removed unit is sorted by its last fix', async () => {
    const scenario = await createVisitScenario(server);
    const tracker = await createParkedTracker(scenario.admin);
    await scenario.admin.delete(`/units/${tracker.id}`).expect(204);

    await scenario.uploadAndEvaluate(
      buildInsideFixes('10:00', '10:20'),
      buildOutsideFixes('10:30'),
    );

    expect(await scenario.listVisitTimes()).toEqual([
      ['09:00', '09:10'],
      ['10:00', '10:20'],
    ]);
  });

  it("counts towards its geofence's occupancy while open", async () => {
    const { admin, geofence } = await createVisitScenario(server);

    await createParkedTracker(admin);

    expect((await admin.get('/geofence-occupancy')).body).toEqual([
      { geofenceId: geofence.id, unitCount: 1 },
    ]);
  });
});

describe('changing the geofences', () => {
  const movedInput = buildGeofenceInput({
    shape: buildCircle(100, getPointNorth(1_000)),
  });

  it.each([
    [6, [['09:00', '09:20']]],
    [8, []],
  ])(
    'gives a geofence that is created %i days later the visits %j',
    async (dayCount, expectedTimes) => {
      const scenario = await createVisitScenario(server);
      await scenario.uploadAndEvaluate(buildOutsideFixes('09:00', '09:20'));
      server.clock.advanceBy(dayCount * DAY_MS);

      const { body } = await scenario.manager.post('/geofences', movedInput);
      await server.runJob('evaluate-visits');

      expect(await scenario.listVisitTimes(body.id)).toEqual(expectedTimes);
    },
  );

  it('tests each fix against the shape that was valid at its time', async () => {
    const scenario = await createVisitScenario(server);
    await scenario.manager
      .put(`/geofences/${scenario.geofence.id}`, movedInput)
      .expect(200);
    server.clock.setTime(toTimestamp('14:00'));

    await scenario.uploadAndEvaluate(
      buildInsideFixes('09:00', '09:20', '12:10', '12:20'),
      buildOutsideFixes('10:00', '10:20', '13:00', '13:20'),
    );

    expect(await scenario.listVisitTimes()).toEqual([
      ['09:00', '09:20'],
      ['13:00', null],
    ]);
  });

  it("ends and keeps a removed geofence's open visit", async () => {
    const scenario = await createVisitScenario(server);
    await scenario.uploadAndEvaluate(buildInsideFixes('11:00', '11:59:30'));

    await scenario.manager
      .delete(`/geofences/${scenario.geofence.id}`)
      .expect(204);
    await scenario.uploadAndEvaluate(buildInsideFixes('12:01'));

    const visits = await server.database
      .selectFrom('visits')
      .select('departedAt')
      .where('companyId', '=', scenario.companyId)
      .execute();
    expect(visits).toEqual([{ departedAt: new Date(toTimestamp('11:59:30')) }]);
  });
});

describe('the privacy of visits and their alerts', () => {
  async function createVisitedScenario() {
    const scenario = await createVisitScenario(server);
    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:20'));
    return scenario;
  }

  it("logs a read of the visits in the employee's view log", async () => {
    const scenario = await createVisitedScenario();

    await scenario.listVisitTimes();

    const { body } = await scenario.employee.get('/privacy/access-events');
    expect(body.events).toMatchObject([
      { action: 'visitsViewed', actorName: 'Marta Roth' },
    ]);
  });

  it("includes both in the employee's download", async () => {
    const { employee } = await createVisitedScenario();

    const link = await employee.post('/privacy/export-links');

    expect(
      (await server.anonymousClient.get(link.body.path)).body,
    ).toMatchObject({
      visits: [{ geofenceName: 'Depot' }],
      alerts: [{ kind: 'geofenceEntered' }],
    });
  });

  it('deletes both after the retention period', async () => {
    const { admin, companyId } = await createVisitedScenario();
    await admin.patch('/company/settings', { retentionDays: 7 }).expect(200);
    server.clock.advanceBy(8 * DAY_MS);

    await server.runJob('enforce-retention');

    expect(await dumpCompanyRows(server, companyId)).toMatchObject({
      visits: [],
      alerts: [],
      alert_recipients: [],
    });
  });
});
