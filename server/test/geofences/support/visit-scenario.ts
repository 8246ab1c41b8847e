import { createCompany } from '../../support/account-factories.ts';
import { createGeofence } from '../../support/geofence-factories.ts';
import { buildPeriod, toTimestamp } from '../../support/test-times.ts';
import {
  buildFix,
  createShift,
  uploadFixes,
} from '../../support/tracking-factories.ts';

export const buildInsideFixes = (...clockTimes) =>
  clockTimes.map(clockTime => buildFix(clockTime));

export const buildOutsideFixes = (...clockTimes) =>
  clockTimes.map(clockTime => buildFix(clockTime, 1_000));

const toClockTime = timestamp => timestamp?.slice(11, 16) ?? null;

/** At 12:00, an employee has been on shift since 08:00, and the company has a geofence at ORIGIN. */
export async function createVisitScenario(server, geofenceOverrides = {}) {
  server.clock.setTime(toTimestamp('12:00'));
  const company = await createCompany(server);
  const { manager, employee } = company;
  const geofence = await createGeofence(server, manager, geofenceOverrides);
  const shift = await createShift(server, employee, buildPeriod('08:00'));
  return {
    ...company,
    geofence,
    async uploadAndEvaluate(...fixLists) {
      await uploadFixes(server, employee, fixLists.flat());
      await server.runJob('evaluate-visits');
    },
    async changeShiftAndEvaluate(changes) {
      await employee
        .put(`/shifts/${shift.id}`, { ...buildPeriod('08:00'), ...changes })
        .expect(200);
      await server.runJob('evaluate-visits');
    },
    /** Returns `[arrival, departure]` clock times, oldest first. */
    async listVisitTimes(geofenceId = geofence.id) {
      const { body } = await manager
        .get(`/geofences/${geofenceId}/visits`)
        .expect(200);
      return body
        .map(visit => [
          toClockTime(visit.arrivedAt),
          toClockTime(visit.departedAt),
        ])
        .reverse();
    },
  };
}
