import { randomUUID } from 'node:crypto';
import { applyTaskStates, createTask, emitMessage } from './chat-factories.ts';
import { createGeofence } from './geofence-factories.ts';
import {
  createShift,
  getTimeMinutesAgo,
  uploadFixes,
} from './tracking-factories.ts';

/** Gives `employee` each kind of personal data. Returns the text that their task and message contain. */
export async function createPersonalData(server, { manager, employee }) {
  const text = `Personal text ${randomUUID()}`;
  const pause = {
    startedAt: getTimeMinutesAgo(server, 60),
    endedAt: getTimeMinutesAgo(server, 50),
  };
  await createGeofence(server, manager);
  await createShift(server, employee, { pauses: [pause] });
  await uploadFixes(
    server,
    employee,
    [20, 15, 10, 1].map(minuteCount => ({
      recordedAt: getTimeMinutesAgo(server, minuteCount),
    })),
  );
  await server.runJob('evaluate-visits');
  // Fills the cache of daily totals.
  await manager
    .get('/reports/mileage', {
      from: getTimeMinutesAgo(server, 20),
      to: getTimeMinutesAgo(server, 0),
    })
    .expect(200);
  const task = await createTask({ manager, employee }, { title: text });
  await applyTaskStates(employee, task, ['accepted']);
  await emitMessage(await employee.connectSocket(), manager, { text });
  return text;
}
