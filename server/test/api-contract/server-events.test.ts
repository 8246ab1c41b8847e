import { beforeAll, describe, expect, it } from 'vitest';
import { waitForBackgroundTasks } from '../../src/background-tasks.ts';
import { getCompanyRoom } from '../../src/realtime/rooms.ts';
import { callAllOperations } from './support/call-all-operations.ts';
import {
  createFixture,
  startContractServer,
} from './support/company-fixture.ts';
import { findEventErrors, SERVER_EVENT_NAMES } from './support/operations.ts';

const END_MARKER_EVENT = { name: 'test:end' };

const server = await startContractServer();
const company = await createFixture(server, 'admin');
const otherCompany = await createFixture(server, 'admin');

/** Returns the events that each of `clients` receives while `runActions` runs. */
async function recordEvents(clients, runActions) {
  // The fixtures' own unit updates can still be pending.
  await waitForBackgroundTasks(server.context);
  const sockets = await Promise.all(clients.map(client => client.openSocket()));
  await runActions();
  await waitForBackgroundTasks(server.context);
  const rooms = [company, otherCompany].map(({ ids }) =>
    getCompanyRoom(ids.company),
  );
  const endMarkers = sockets.map(
    socket =>
      new Promise(resolve => socket.once(END_MARKER_EVENT.name, resolve)),
  );
  server.context.publisher.publish(END_MARKER_EVENT, rooms, {});
  await Promise.all(endMarkers);
  return sockets.map(socket =>
    socket
      .disconnect()
      .events.filter(({ name }) => name !== END_MARKER_EVENT.name),
  );
}

describe('the events of every operation in one company', () => {
  let adminEvents, employeeEvents, colleagueEvents, otherCompanyEvents;

  beforeAll(async () => {
    const { admin, employee, colleague } = company.clients;
    const { clients: otherClients } = otherCompany;
    [adminEvents, employeeEvents, colleagueEvents, ...otherCompanyEvents] =
      await recordEvents(
        [
          admin,
          employee,
          colleague,
          otherClients.admin,
          otherClients.manager,
          otherClients.employee,
        ],
        // These would close the recording sockets.
        () =>
          callAllOperations(company, [
            'signOut',
            'resetPassword',
            'updateUser',
          ]),
      );
  });

  it('include every documented event', () => {
    expect(new Set(adminEvents.map(({ name }) => name))).toEqual(
      new Set(SERVER_EVENT_NAMES),
    );
  });

  it('match their documented schemas', () => {
    expect(
      [...adminEvents, ...employeeEvents].flatMap(findEventErrors),
    ).toEqual([]);
  });

  it('reach no role of another company', () => {
    expect(otherCompanyEvents).toEqual([[], [], []]);
  });

  it("tell an employee nothing of a colleague's data", () => {
    const namesWithoutData = ['resource:change', 'cache:resync'];

    expect(
      colleagueEvents.filter(({ name }) => !namesWithoutData.includes(name)),
    ).toEqual([]);
  });
});
