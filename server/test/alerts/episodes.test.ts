import { describe, expect, it } from 'vitest';
import {
  buildInsideFixes,
  buildOutsideFixes,
  createVisitScenario,
} from '../geofences/support/visit-scenario.ts';
import { applyTaskStates, createTask } from '../support/chat-factories.ts';
import { buildGeofenceInput } from '../support/geofence-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import { buildFix, uploadFixes } from '../support/tracking-factories.ts';

const server = await startTestServer();

/** Returns the manager's alerts of `kind`, oldest first. */
async function listAlerts({ manager }, kind) {
  const { body } = await manager.get('/alerts').expect(200);
  return body.alerts.filter(alert => alert.kind === kind).reverse();
}

function checkConditionsAt(clockTime) {
  server.clock.setTime(toTimestamp(clockTime));
  return server.runJob('raise-condition-alerts');
}

describe('geofenceEntered', () => {
  it('is raised once, also after a late fix moves the arrival', async () => {
    const scenario = await createVisitScenario(server);

    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:01'));
    await scenario.uploadAndEvaluate(buildInsideFixes('09:02'));
    await scenario.uploadAndEvaluate(buildInsideFixes('08:50'));

    expect(await listAlerts(scenario, 'geofenceEntered')).toMatchObject([
      {
        unitName: 'Jonas Weber',
        geofenceName: 'Depot',
        occurredAt: toTimestamp('09:00'),
      },
    ]);
  });

  it('is raised again for a second visit', async () => {
    const scenario = await createVisitScenario(server);

    await scenario.uploadAndEvaluate(
      buildInsideFixes('09:00', '09:10', '10:00', '10:10'),
      buildOutsideFixes('09:30'),
    );

    expect(await listAlerts(scenario, 'geofenceEntered')).toHaveLength(2);
  });

  it('is not raised by a geofence without alerts', async () => {
    const scenario = await createVisitScenario(server, { hasAlerts: false });

    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:10'));

    expect(await listAlerts(scenario, 'geofenceEntered')).toEqual([]);
  });

  it('is not raised for a visit from before the geofence existed', async () => {
    const scenario = await createVisitScenario(server, { hasAlerts: false });
    await scenario.manager.post('/geofences', buildGeofenceInput()).expect(201);

    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:10'));

    expect(await listAlerts(scenario, 'geofenceEntered')).toEqual([]);
  });
});

describe('geofenceLeft', () => {
  async function createOpenVisit() {
    const scenario = await createVisitScenario(server);
    await scenario.manager
      .patch('/alert-settings', { geofenceLeft: true })
      .expect(200);
    await scenario.uploadAndEvaluate(buildInsideFixes('09:00', '09:10'));
    return scenario;
  }

  it('is raised once, also when the whole shift is evaluated again', async () => {
    const scenario = await createOpenVisit();

    await scenario.uploadAndEvaluate(buildOutsideFixes('09:15'));
    await scenario.changeShiftAndEvaluate(buildPeriod('08:00', '11:00'));

    expect(await listAlerts(scenario, 'geofenceLeft')).toMatchObject([
      { occurredAt: toTimestamp('09:10') },
    ]);
  });

  it('is not raised when the shift ends inside the geofence', async () => {
    const scenario = await createOpenVisit();

    await scenario.changeShiftAndEvaluate(buildPeriod('08:00', '09:11'));

    expect(await listAlerts(scenario, 'geofenceLeft')).toEqual([]);
  });
});

describe('unitOffline', () => {
  async function createScenarioWithFix() {
    const scenario = await createVisitScenario(server);
    await uploadFixes(server, scenario.employee, [buildFix('11:59')]);
    return scenario;
  }

  it('is raised once, ten minutes after the last fix', async () => {
    const scenario = await createScenarioWithFix();

    await Promise.all([checkConditionsAt('12:10'), checkConditionsAt('12:10')]);
    await checkConditionsAt('12:30');

    expect(await listAlerts(scenario, 'unitOffline')).toMatchObject([
      { occurredAt: toTimestamp('12:09') },
    ]);
  });

  it('is not raised after nine minutes', async () => {
    const scenario = await createScenarioWithFix();

    await checkConditionsAt('12:08');

    expect(await listAlerts(scenario, 'unitOffline')).toEqual([]);
  });

  it.each([
    ['during a pause', { pauses: [buildPeriod('12:00')] }],
    ['just after a long pause', { pauses: [buildPeriod('12:00', '12:55')] }],
    ['after the shift', buildPeriod('08:00', '12:00')],
  ])('is not raised %s', async (_description, shiftChanges) => {
    const scenario = await createScenarioWithFix();
    server.clock.setTime(toTimestamp('13:00'));
    await scenario.changeShiftAndEvaluate(shiftChanges);

    await checkConditionsAt('13:00');

    expect(await listAlerts(scenario, 'unitOffline')).toEqual([]);
  });

  it.each([
    ['again after the unit was back online', '12:31', 2],
    ['once when only an older fix arrives', '12:05', 1],
  ])('is raised %s', async (_description, fixTime, expectedCount) => {
    const scenario = await createScenarioWithFix();
    await checkConditionsAt('12:30');
    await uploadFixes(server, scenario.employee, [buildFix(fixTime)]);

    await checkConditionsAt('12:45');

    expect(await listAlerts(scenario, 'unitOffline')).toHaveLength(
      expectedCount,
    );
  });
});

describe('lowBattery', () => {
  it.each([
    [[25, 20], []],
    [[19, 12, 5], [19]],
    [[19, 22, 18], [19]],
    [
      [19, 60, 15],
      [19, 15],
    ],
  ])('reports the levels %j at %j', async (levels, expectedLevels) => {
    const scenario = await createVisitScenario(server);

    for (const [index, batteryPct] of levels.entries()) {
      const clockTime = `12:0${index}`;
      await uploadFixes(server, scenario.employee, [
        buildFix(clockTime, 0, { batteryPct }),
      ]);
      await checkConditionsAt(clockTime);
    }

    const alerts = await listAlerts(scenario, 'lowBattery');
    expect(alerts.map(alert => alert.batteryPct)).toEqual(expectedLevels);
  });
});

describe('taskOverdue', () => {
  const dueAt = toTimestamp('13:00');

  it('is raised once after the due time', async () => {
    const scenario = await createVisitScenario(server);
    const task = await createTask(scenario, { dueAt });

    await checkConditionsAt('13:01');
    await checkConditionsAt('13:02');

    expect(await listAlerts(scenario, 'taskOverdue')).toMatchObject([
      { taskId: task.id, taskTitle: task.title, occurredAt: dueAt },
    ]);
  });

  it('is not raised before the due time', async () => {
    const scenario = await createVisitScenario(server);
    await createTask(scenario, { dueAt });

    await checkConditionsAt('12:59');

    expect(await listAlerts(scenario, 'taskOverdue')).toEqual([]);
  });

  it('is not raised for a finished task', async () => {
    const scenario = await createVisitScenario(server);
    const task = await createTask(scenario, { dueAt });
    await applyTaskStates(scenario.employee, task, [
      'accepted',
      'arrived',
      'done',
    ]);

    await checkConditionsAt('13:01');

    expect(await listAlerts(scenario, 'taskOverdue')).toEqual([]);
  });
});
