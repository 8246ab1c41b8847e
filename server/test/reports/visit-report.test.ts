import { describe, expect, it } from 'vitest';
import { createGeofence } from '../support/geofence-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { toTimestamp } from '../support/test-times.ts';
import {
  createReportScenario,
  DAY,
  getReport,
  TWO_DAYS,
  uploadRoute,
} from './support/report-scenario.ts';

const TEN_MINUTE_STOP = Array(11).fill(0);
const DEPARTURE = [1_000, 2_000, 3_000, 4_000, 5_000, 6_000];

const server = await startTestServer();

async function createVisit(
  clockTime,
  offsetsM = [...TEN_MINUTE_STOP, ...DEPARTURE],
) {
  const scenario = await createReportScenario(server);
  const geofence = await createGeofence(server, scenario.manager);
  await uploadRoute(server, scenario.van, toTimestamp(clockTime), offsetsM);
  await server.runJob('evaluate-visits');
  return { ...scenario, geofence };
}

describe('visit report', () => {
  it('lists a visit with its geofence, times and duration', async () => {
    const { manager } = await createVisit('08:00');

    expect(await getReport(manager, 'visits')).toMatchObject({
      rows: [
        {
          geofenceName: 'Depot',
          arrivedAt: toTimestamp('08:00'),
          departedAt: toTimestamp('08:10'),
        },
      ],
      totals: { visitCount: 1, geofenceCount: 1, durationS: 600 },
    });
  });

  it('divides the duration of a visit between consecutive ranges', async () => {
    const { manager } = await createVisit('22:56');

    const firstReport = await getReport(manager, 'visits');
    const secondReport = await getReport(manager, 'visits', {
      from: DAY.to,
      to: TWO_DAYS.to,
    });

    expect([
      firstReport.totals.durationS,
      secondReport.totals.durationS,
    ]).toEqual([240, 360]);
  });

  it('has no departure for an open visit', async () => {
    const { manager } = await createVisit('08:00', TEN_MINUTE_STOP);

    expect((await getReport(manager, 'visits')).rows).toMatchObject([
      { departedAt: null, durationS: 600 },
    ]);
  });

  it('keeps the visits of an archived geofence', async () => {
    const { manager, geofence } = await createVisit('08:00');

    await manager.delete(`/geofences/${geofence.id}`).expect(204);

    expect((await getReport(manager, 'visits')).rows).toMatchObject([
      { geofenceName: 'Depot' },
    ]);
  });
});
