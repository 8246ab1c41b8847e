import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '../../src/clock.ts';
import { listStaleMarks } from '../../src/fixes/stale-mark-repository.ts';
import {
  claimStaleMarks,
  clearClaimedMarks,
} from '../../src/geofences/visits/replay-repository.ts';
import { createUser } from '../support/account-factories.ts';
import { buildSquare, createGeofence } from '../support/geofence-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  createShift,
  getPointNorth,
  uploadFixes,
} from '../support/tracking-factories.ts';
import {
  buildInsideFixes,
  createVisitScenario,
} from './support/visit-scenario.ts';

const server = await startTestServer();

/** The values lie on both sides of each threshold of the algorithm. */
const stepArbitrary = fc.record({
  delayS: fc.constantFrom(10, 25, 50, 70, 110, 130, 400),
  northM: fc.constantFrom(0, 90, 120, 170, 280, 900),
  accuracyM: fc.constantFrom(10, 10, 10, 60, 800),
});

/** Consecutive uploads. Those with a higher `arrivalOrder` reach the server after the others. */
const uploadsArbitrary = fc.array(
  fc.record({
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }),
    arrivalOrder: fc.constantFrom(0, 0, 1, 2),
  }),
  { minLength: 6, maxLength: 10 },
);

function buildBatches(uploads) {
  let timeMs = Date.parse(toTimestamp('09:00'));
  const buildNextFix = ({ delayS, northM, accuracyM }) => {
    timeMs += delayS * SECOND_MS;
    return {
      ...getPointNorth(northM),
      accuracyM,
      recordedAt: new Date(timeMs),
    };
  };
  return uploads
    .map(({ steps, arrivalOrder }) => ({
      fixes: steps.map(buildNextFix),
      arrivalOrder,
    }))
    .toSorted((first, second) => first.arrivalOrder - second.arrivalOrder)
    .map(batch => batch.fixes);
}

/** Uploads `batches` for a new employee, evaluates after each, and returns the resulting visits. */
async function evaluateBatches(companyId, batches) {
  const employee = await createUser(server, companyId);
  await createShift(server, employee, {
    ...buildPeriod('08:00'),
    pauses: [buildPeriod('09:20', '09:21')],
  });
  for (const fixes of batches) {
    await uploadFixes(server, employee, fixes);
    await server.runJob('evaluate-visits');
  }
  return server.database
    .selectFrom('visits')
    .select(['geofenceId', 'arrivedAt', 'lastSeenAt', 'departedAt'])
    .where('unitId', '=', employee.user.unitId)
    .orderBy('geofenceId')
    .orderBy('arrivedAt')
    .execute();
}

describe('visit evaluation', () => {
  it(
    'gives the same visits for live, reordered and single uploads',
    { timeout: 120_000 },
    async () => {
      const { companyId, manager } = await createVisitScenario(server);
      await createGeofence(server, manager, {
        shape: buildSquare(getPointNorth(150)),
      });

      const property = fc.asyncProperty(uploadsArbitrary, async uploads => {
        const batches = buildBatches(uploads);
        const expectedVisits = await evaluateBatches(companyId, [
          batches.flat(),
        ]);
        fc.pre(expectedVisits.length > 0);

        expect(await evaluateBatches(companyId, batches)).toEqual(
          expectedVisits,
        );
      });

      await fc.assert(property, { seed: 8, numRuns: 20, endOnFailure: true });
    },
  );

  it('stores one visit when several evaluations run at once', async () => {
    const scenario = await createVisitScenario(server);
    await uploadFixes(
      server,
      scenario.employee,
      buildInsideFixes('09:00', '09:20'),
    );

    await Promise.all([1, 2, 3, 4].map(() => server.runJob('evaluate-visits')));

    expect(await scenario.listVisitTimes()).toEqual([['09:00', null]]);
  });

  it('finishes the work that a stopped process had claimed', async () => {
    const scenario = await createVisitScenario(server);
    const { companyId, employee } = scenario;
    await uploadFixes(server, employee, buildInsideFixes('09:00', '09:20'));
    await claimStaleMarks(server.database, companyId, [employee.user.unitId]);

    await server.runJob('evaluate-visits');

    expect(await scenario.listVisitTimes()).toEqual([['09:00', null]]);
  });

  it('leaves only the new fixes marked after an upload during a replay', async () => {
    const { companyId, employee } = await createVisitScenario(server);
    const { database } = server;
    const unitIds = [employee.user.unitId];
    await uploadFixes(server, employee, buildInsideFixes('09:00'));
    await claimStaleMarks(database, companyId, unitIds);

    await uploadFixes(server, employee, buildInsideFixes('11:00'));
    await clearClaimedMarks(database, companyId, unitIds);

    await claimStaleMarks(database, companyId, unitIds);
    expect(
      await listStaleMarks(database, companyId, 'visitsReplayFrom', unitIds),
    ).toMatchObject([{ staleFrom: new Date(toTimestamp('11:00')) }]);
  });
});
