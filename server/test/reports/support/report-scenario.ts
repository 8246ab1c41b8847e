import { MINUTE_MS } from '../../../src/clock.ts';
import { createCompany } from '../../support/account-factories.ts';
import {
  createTracker,
  getPointNorth,
  uploadTrackerRecords,
} from '../../support/tracking-factories.ts';

/** The day of `toTimestamp` in the company's zone, Europe/Berlin. */
export const DAY = {
  from: '2027-01-11T23:00:00.000Z',
  to: '2027-01-12T23:00:00.000Z',
};

export const TWO_DAYS = { ...DAY, to: '2027-01-13T23:00:00.000Z' };

/** Sets the clock, by default to the day after DAY, and creates a company with the tracker `van`. */
export async function createReportScenario(
  server,
  now = '2027-01-13T12:00:00Z',
) {
  server.clock.setTime(now);
  const company = await createCompany(server);
  return { ...company, van: await createTracker(company.admin) };
}

/** One fix a minute from `startTime`, at each of `offsetsM` north of ORIGIN. */
export const buildRoute = (startTime, offsetsM) =>
  offsetsM.map((northM, index) => ({
    ...getPointNorth(northM),
    recordedAt: new Date(Date.parse(startTime) + index * MINUTE_MS),
  }));

export const uploadRoute = (server, tracker, startTime, offsetsM) =>
  uploadTrackerRecords(
    server,
    tracker,
    buildRoute(startTime, offsetsM).map(({ recordedAt, ...point }) => ({
      ...point,
      ts: recordedAt,
    })),
  );

export async function getReport(client, name, query = {}) {
  return (
    await client.get(`/reports/${name}`, { ...DAY, ...query }).expect(200)
  ).body;
}
