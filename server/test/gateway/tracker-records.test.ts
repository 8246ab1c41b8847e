import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { suspendCompany } from '../../src/companies/operator-service.ts';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { toTimestamp } from '../support/test-times.ts';
import {
  createTracker,
  getPointNorth,
  ORIGIN,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';
import { fetchUnit } from '../support/tracking-queries.ts';

const server = await startTestServer();
const PATH = '/gateway/tracker-records';
const RECORD_TIME = toTimestamp('10:00');
const RECORD_TIME_MS = Date.parse(RECORD_TIME);
const WEEK_MS = 7 * DAY_MS;
let admin, tracker;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('10:01'));
  ({ admin } = await createCompany(server));
  tracker = await createTracker(admin);
});

const postRecords = records => uploadTrackerRecords(server, tracker, records);
const getLastFix = async () => (await fetchUnit(admin, tracker.id)).lastFix;

describe('POST /gateway/tracker-records', () => {
  it('accepts one record outside an array', async () => {
    const reading = { ...ORIGIN, speedKmh: 42, headingDeg: 90 };
    const record = {
      ...reading,
      deviceId: tracker.deviceId,
      satellites: 9,
      ts: RECORD_TIME,
    };

    await server.gatewayClient.post(PATH, record).expect(200);

    expect(await getLastFix()).toMatchObject({
      ...reading,
      recordedAt: RECORD_TIME,
      source: 'tracker',
    });
  });

  it('returns 400 for a request without a JSON body', async () => {
    expect((await server.gatewayClient.post(PATH)).status).toBe(400);
  });

  it('reads ISO 8601, epoch seconds and epoch milliseconds as the same fix', async () => {
    const result = await postRecords([
      { ts: RECORD_TIME },
      { ts: RECORD_TIME_MS / 1_000 },
      { ts: RECORD_TIME_MS },
    ]);

    expect(result).toEqual({
      acceptedCount: 1,
      duplicateCount: 2,
      rejected: [],
    });
  });

  it.each([
    String(RECORD_TIME_MS),
    '2027-01-12T10:00Z',
    '2027-01-12T11:00+01:00',
    '2027-01-12T11:00:00+0100',
    '2027-01-12T05:00:00-05',
  ])('reads the ts %j', async ts => {
    await postRecords([{ ts }]);

    expect(await getLastFix()).toMatchObject({ recordedAt: RECORD_TIME });
  });

  it('corrects a date that is 1,024 weeks early', async () => {
    await postRecords([{ ts: RECORD_TIME_MS - 1_024 * WEEK_MS }]);

    expect((await getLastFix()).recordedAt).toBe(RECORD_TIME);
  });

  it.each([1_023, 1_100])(
    'rejects a date that is %i weeks early',
    async weekCount => {
      const { rejected } = await postRecords([
        { ts: RECORD_TIME_MS - weekCount * WEEK_MS },
      ]);

      expect(rejected).toEqual([{ index: 0, code: 'timeTooOld' }]);
    },
  );

  it.each([
    [12, 10],
    [7, 15],
    [4, 30],
    [3, 100],
    [0, 1_000],
    [undefined, 50],
  ])(
    'estimates the accuracy for %s satellites as %i m',
    async (satellites, expectedAccuracyM) => {
      await postRecords([{ satellites }]);

      expect((await getLastFix()).accuracyM).toBe(expectedAccuracyM);
    },
  );

  it.each(['unknown-device', 'nul\0byte'])(
    'rejects the deviceId %j',
    async deviceId => {
      const result = await postRecords([{ deviceId }]);

      expect(result).toEqual({
        acceptedCount: 0,
        duplicateCount: 0,
        rejected: [{ index: 0, code: 'unknownUnit' }],
      });
    },
  );

  it.each([-1, 1e300, 'yesterday', null])('rejects the ts %j', async ts => {
    const { rejected } = await postRecords([{ ts }]);

    expect(rejected).toEqual([{ index: 0, code: 'invalidTime' }]);
  });

  it("routes each record of a batch to its own company's unit", async () => {
    const otherCompany = await createCompany(server);
    const otherTracker = await createTracker(otherCompany.admin);

    await postRecords([
      {},
      { deviceId: otherTracker.deviceId, ...getPointNorth(900) },
    ]);

    const otherUnit = await fetchUnit(otherCompany.admin, otherTracker.id);
    expect(await getLastFix()).toMatchObject(ORIGIN);
    expect(otherUnit.lastFix).toMatchObject(getPointNorth(900));
  });

  it('rejects the records of a suspended company', async () => {
    await suspendCompany(server.context, tracker.companyId);

    const { rejected } = await postRecords([{}]);

    expect(rejected).toEqual([{ index: 0, code: 'companySuspended' }]);
  });

  it("returns 401 for a user's token", async () => {
    expect((await admin.post(PATH, [])).status).toBe(401);
  });
});
