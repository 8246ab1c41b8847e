import { beforeAll, describe, expect, it } from 'vitest';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/clock.ts';
import { startMapServer } from '../geo/support/map-server.ts';
import { toCoordinates } from '../geo/support/osm-builder.ts';
import {
  createRoadNetwork,
  DETOUR_DISTANCE_M,
  DIRECT_DISTANCE_M,
  EAST_POINT,
  roundDistanceM,
  WEST_POINT,
} from '../geo/support/road-network.ts';
import { createCompany, createUser } from '../support/account-factories.ts';
import { applyTaskStates, createTask } from '../support/chat-factories.ts';
import { createShift, uploadFixes } from '../support/tracking-factories.ts';

const server = await startMapServer();
const serverWithoutMap = await startMapServer();

async function locateEmployee(testServer, employee, point) {
  const shift = await createShift(testServer, employee);
  await uploadFixes(testServer, employee, [point]);
  return shift;
}

/** Its employee is on shift at EAST_POINT. */
async function createLocatedCompany(testServer) {
  const company = await createCompany(testServer);
  return {
    ...company,
    shift: await locateEmployee(testServer, company.employee, EAST_POINT),
  };
}

const listSuggestions = async ({ manager }, target = WEST_POINT) =>
  (await manager.get('/assignee-suggestions', target).expect(200)).body;

async function getArrivalEstimate(
  company,
  { dueAt = null, states = ['accepted'] } = {},
) {
  const task = await createTask(company, {
    targetLat: WEST_POINT.lat,
    targetLon: WEST_POINT.lon,
    dueAt,
  });
  await applyTaskStates(company.employee, task, states);
  const { body } = await company.manager
    .get(`/tasks/${task.id}/arrival-estimate`)
    .expect(200);
  return body.estimate;
}

describe.skipIf(!server.hasMapExtensions)(
  'with an eastbound direct road',
  () => {
    beforeAll(() => server.importMap(createRoadNetwork({ oneway: 'yes' })));

    it('suggests assignees by road time, not by straight-line distance', async () => {
      const company = await createLocatedCompany(server);
      const fartherEmployee = await createUser(server, company.companyId);
      await locateEmployee(server, fartherEmployee, WEST_POINT);

      const suggestions = await listSuggestions(
        company,
        toCoordinates([300, 0]),
      );

      expect(suggestions.map(({ unitId }) => unitId)).toEqual([
        fartherEmployee.user.unitId,
        company.employee.user.unitId,
      ]);
    });

    it('estimates the arrival of an accepted task by road', async () => {
      const dueAt = addMilliseconds(server.clock.now(), HOUR_MS);

      const estimate = await getArrivalEstimate(
        await createLocatedCompany(server),
        { dueAt },
      );

      expect(roundDistanceM(estimate.distanceM)).toBe(DETOUR_DISTANCE_M);
      expect(estimate.isLate).toBe(false);
    });

    it('flags an arrival after the due time', async () => {
      const dueAt = addMilliseconds(server.clock.now(), MINUTE_MS);

      const estimate = await getArrivalEstimate(
        await createLocatedCompany(server),
        { dueAt },
      );

      expect(estimate.isLate).toBe(true);
    });

    it('has no estimate before the task is accepted', async () => {
      const company = await createLocatedCompany(server);

      expect(await getArrivalEstimate(company, { states: [] })).toBeNull();
    });

    it('has no estimate for an offline unit', async () => {
      const company = await createLocatedCompany(server);
      server.clock.advanceBy(11 * MINUTE_MS);

      expect(await getArrivalEstimate(company)).toBeNull();
    });
  },
);

describe('without a map', () => {
  it('suggests assignees by straight-line distance', async () => {
    const [suggestion] = await listSuggestions(
      await createLocatedCompany(serverWithoutMap),
    );

    expect(roundDistanceM(suggestion.distanceM)).toBe(DIRECT_DISTANCE_M);
    expect(suggestion.durationS).toBeNull();
  });

  it("counts a suggested assignee's open tasks", async () => {
    const company = await createLocatedCompany(serverWithoutMap);
    await createTask(company);
    await applyTaskStates(company.manager, await createTask(company), [
      'cancelled',
    ]);

    expect(await listSuggestions(company)).toMatchObject([
      { openTaskCount: 1 },
    ]);
  });

  it('does not suggest an employee whose shift has ended', async () => {
    const company = await createLocatedCompany(serverWithoutMap);
    const { id, startedAt } = company.shift;

    await company.employee
      .put(`/shifts/${id}`, { startedAt, endedAt: new Date() })
      .expect(200);

    expect(await listSuggestions(company)).toEqual([]);
  });

  it('does not suggest an employee whose last drawn fix is 11 minutes old', async () => {
    const company = await createLocatedCompany(serverWithoutMap);
    serverWithoutMap.clock.advanceBy(11 * MINUTE_MS);

    await uploadFixes(serverWithoutMap, company.employee, [{ accuracyM: 800 }]);

    expect(await listSuggestions(company)).toEqual([]);
  });

  it('has no arrival estimate', async () => {
    expect(
      await getArrivalEstimate(await createLocatedCompany(serverWithoutMap)),
    ).toBeNull();
  });
});
