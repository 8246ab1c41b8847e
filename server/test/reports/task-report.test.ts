import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.ts';
import { applyTaskStates, createTask } from '../support/chat-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { toTimestamp } from '../support/test-times.ts';
import { createReportScenario, getReport } from './support/report-scenario.ts';

const ALL_STEPS = ['accepted', 'arrived', 'done'];

const server = await startTestServer();

describe('task report', () => {
  it.each([
    {
      outcome: 'onTime',
      dueTime: '10:00',
      states: ALL_STEPS,
      totals: { doneCount: 1, onTimeCount: 1, lateCount: 0 },
    },
    {
      outcome: 'late',
      dueTime: '08:30',
      states: ALL_STEPS,
      totals: { doneCount: 1, onTimeCount: 0, lateCount: 1 },
    },
    {
      outcome: 'done',
      dueTime: null,
      states: ALL_STEPS,
      totals: { doneCount: 1, onTimeCount: 0, lateCount: 0 },
    },
    {
      outcome: 'overdue',
      dueTime: '08:30',
      states: [],
      totals: { doneCount: 0, onTimeCount: 0, lateCount: 1 },
    },
    {
      outcome: 'open',
      dueTime: '10:00',
      states: [],
      totals: { doneCount: 0, onTimeCount: 0, lateCount: 0 },
    },
  ])(
    'reports $outcome at 09:00 for due time $dueTime and states $states',
    async ({ outcome, dueTime, states, totals }) => {
      const company = await createReportScenario(server, toTimestamp('08:00'));
      const task = await createTask(company, {
        dueAt: dueTime && toTimestamp(dueTime),
      });
      server.clock.setTime(toTimestamp('09:00'));
      await applyTaskStates(company.employee, task, states);

      expect(await getReport(company.manager, 'tasks')).toMatchObject({
        rows: [{ outcome }],
        totals,
      });
    },
  );

  it('does not count a cancelled task as late', async () => {
    const company = await createReportScenario(server, toTimestamp('08:00'));
    const task = await createTask(company, { dueAt: toTimestamp('08:30') });
    server.clock.setTime(toTimestamp('09:00'));
    await applyTaskStates(company.manager, task, ['cancelled']);

    expect(await getReport(company.manager, 'tasks')).toMatchObject({
      rows: [{ outcome: 'cancelled' }],
      totals: { lateCount: 0 },
    });
  });

  it('judges an offline completion by the time of the tap', async () => {
    const company = await createReportScenario(server, toTimestamp('08:00'));
    const task = await createTask(company, { dueAt: toTimestamp('09:00') });
    await applyTaskStates(company.employee, task, ['accepted', 'arrived']);
    server.clock.setTime(toTimestamp('12:00'));

    await company.employee
      .patch(`/tasks/${task.id}`, {
        state: 'done',
        occurredAt: toTimestamp('08:45'),
      })
      .expect(200);

    expect((await getReport(company.manager, 'tasks')).rows).toMatchObject([
      { outcome: 'onTime' },
    ]);
  });

  it('averages the time to arrive over the tasks with an arrival', async () => {
    const company = await createReportScenario(server, toTimestamp('08:00'));
    await createTask(company);
    for (const minuteCount of [20, 40]) {
      const task = await createTask(company);
      server.clock.advanceBy(minuteCount * MINUTE_MS);
      await applyTaskStates(company.employee, task, ['accepted', 'arrived']);
    }

    const { totals } = await getReport(company.manager, 'tasks');

    expect(Math.round(totals.averageTimeToArriveS / 60)).toBe(30);
  });
});
