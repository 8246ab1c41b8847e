import { describe, expect, it } from 'vitest';
import { offsetCoordinates } from '../../dev/offset-coordinates.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  buildFix,
  createShift,
  ORIGIN,
  uploadFixes,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';
import {
  createReportScenario,
  DAY,
  getReport,
  uploadRoute,
} from './support/report-scenario.ts';

const CIRCLE = { ...ORIGIN, radiusM: 100 };

const server = await startTestServer();

const searchPresence = (client, query = {}) =>
  getReport(client, 'presence', { ...CIRCLE, ...query });

/** Returns the passages of a van that reports `offsetsM` north of ORIGIN, one a minute from 08:00. */
async function listPassages(offsetsM, query = {}) {
  const { manager, van } = await createReportScenario(server);
  await uploadRoute(server, van, toTimestamp('08:00'), offsetsM);
  return (await searchPresence(manager, query)).flatMap(
    presence => presence.passages,
  );
}

describe('presence search', () => {
  it('times a stop from entering the circle to leaving it', async () => {
    const passages = await listPassages([-600, 0, 0, 0, 0, 0, 0, 600]);

    expect(passages).toEqual([
      {
        ...buildPeriod('08:00:50', '08:06:10'),
        durationS: 320,
        minDistanceM: 0,
        hasStop: true,
      },
    ]);
  });

  it('finds a unit that crossed the circle between two fixes', async () => {
    const passages = await listPassages(
      [-600, 600],
      offsetCoordinates(ORIGIN, { eastM: 60 }),
    );

    expect(passages).toEqual([
      {
        ...buildPeriod('08:00:26', '08:00:34'),
        durationS: 8,
        minDistanceM: 60,
        hasStop: false,
      },
    ]);
  });

  it('omits a unit that passed outside the radius', async () => {
    expect(
      await listPassages(
        [-600, 600],
        offsetCoordinates(ORIGIN, { eastM: 110 }),
      ),
    ).toEqual([]);
  });

  it('finds a unit with a single fix', async () => {
    expect(await listPassages([40])).toMatchObject([
      { ...buildPeriod('08:00', '08:00'), minDistanceM: 40 },
    ]);
  });

  it('lists a return as a second passage', async () => {
    expect(await listPassages([0, 1_000, 2_000, 1_000, 0])).toMatchObject([
      { startedAt: toTimestamp('08:00') },
      { endedAt: toTimestamp('08:04') },
    ]);
  });

  it('lists jitter at the edge as one passage', async () => {
    expect(await listPassages([95, 105, 95, 105, 95])).toMatchObject([
      buildPeriod('08:00', '08:04'),
    ]);
  });

  it('is limited to the times of the range', async () => {
    expect(
      await listPassages([0, 1_000], { from: toTimestamp('08:01') }),
    ).toEqual([]);
  });

  it('assumes no path through a gap', async () => {
    const { manager, van } = await createReportScenario(server);
    await uploadRoute(server, van, toTimestamp('08:00'), [-600]);
    await uploadRoute(server, van, toTimestamp('08:30'), [600]);

    expect(await searchPresence(manager)).toEqual([]);
  });

  it('assumes no path through a pause', async () => {
    const { manager, employee } = await createReportScenario(server);
    await createShift(server, employee, {
      ...buildPeriod('08:00', '16:00'),
      pauses: [buildPeriod('09:01', '09:02')],
    });
    await uploadFixes(server, employee, [
      buildFix('09:00', -600),
      buildFix('09:03', 600),
    ]);

    expect(await searchPresence(manager)).toEqual([]);
  });

  it('finds a unit across the antimeridian', async () => {
    const { manager, van } = await createReportScenario(server);
    await uploadTrackerRecords(server, van, [
      { lat: -16.8, lon: 179.9998, ts: toTimestamp('08:00') },
    ]);

    expect(
      await searchPresence(manager, { lat: -16.8, lon: -179.9998 }),
    ).toMatchObject([{ unit: { id: van.id } }]);
  });

  it('finds a removed unit', async () => {
    const { admin, van } = await createReportScenario(server);
    await uploadRoute(server, van, toTimestamp('08:00'), [0]);
    await admin.delete(`/units/${van.id}`).expect(204);

    expect(await searchPresence(admin)).toMatchObject([
      { unit: { id: van.id, isArchived: true } },
    ]);
  });

  it('accepts a center at a pole', async () => {
    expect(await listPassages([0], { lat: 90 })).toEqual([]);
  });

  it.each([
    ['lat', ''],
    ['lon', 181],
    ['radiusM', 0],
    ['radiusM', 5_001],
  ])('rejects %s=%s', async (field, value) => {
    const { manager } = await createReportScenario(server);

    const response = await manager.get('/reports/presence', {
      ...DAY,
      ...CIRCLE,
      [field]: value,
    });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });
});
