import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  buildFix,
  createShift,
  getPointNorth,
  getTimeMinutesAgo,
  ORIGIN,
  uploadFixes,
} from '../support/tracking-factories.ts';
import { fetchFixes, fetchUnit } from '../support/tracking-queries.ts';
import { toTimestamp } from '../support/test-times.ts';

const server = await startTestServer();
let manager, employee;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('10:05'));
  ({ manager, employee } = await createCompany(server));
  await createShift(server, employee);
});

const postFixes = fixes => uploadFixes(server, employee, fixes);
const getUnit = () => fetchUnit(manager, employee.user.unitId);
const getStoredFixes = () => fetchFixes(server, manager, employee.user.unitId);

describe('POST /fixes', () => {
  it('stores every field of a fix', async () => {
    const fix = buildFix('10:00', 0, {
      accuracyM: 7.5,
      speedKmh: 26.1,
      headingDeg: 270,
      batteryPct: 72,
    });

    await postFixes([fix]);

    expect(await getStoredFixes()).toEqual([
      {
        ...fix,
        id: expect.any(String),
        unitId: employee.user.unitId,
        receivedAt: expect.stringContaining('T10:05'),
        source: 'app',
        isDrawn: true,
      },
    ]);
  });

  it('acknowledges the same batch twice and stores it once', async () => {
    const fixes = [buildFix('10:00'), buildFix('10:01')];

    const results = [await postFixes(fixes), await postFixes(fixes)];

    expect(results).toEqual([
      { acceptedCount: 2, duplicateCount: 0, rejected: [] },
      { acceptedCount: 0, duplicateCount: 2, rejected: [] },
    ]);
    expect(await getStoredFixes()).toHaveLength(2);
  });

  it('keeps the first of two fixes with the same time in a batch', async () => {
    const result = await postFixes([buildFix('10:00'), buildFix('10:00', 900)]);

    expect(result).toMatchObject({ acceptedCount: 1, duplicateCount: 1 });
    expect(await getStoredFixes()).toMatchObject([ORIGIN]);
  });

  it('stores the valid fixes around one with latitude 91', async () => {
    const result = await postFixes([
      buildFix('10:00'),
      buildFix('10:01', 0, { lat: 91 }),
      buildFix('10:02'),
    ]);

    expect(result).toEqual({
      acceptedCount: 2,
      duplicateCount: 0,
      rejected: [{ index: 1, code: 'invalidCoordinates' }],
    });
  });

  it('orders the history by recordedAt', async () => {
    await postFixes(['10:02', '10:00', '10:01'].map(time => buildFix(time)));

    const fixes = await getStoredFixes();

    expect(fixes.map(fix => fix.recordedAt)).toEqual(
      ['10:00', '10:01', '10:02'].map(toTimestamp),
    );
  });

  it('keeps the marker at the newest fix when older ones arrive', async () => {
    await postFixes([buildFix('10:02', 200)]);

    await postFixes([buildFix('10:00', 0), buildFix('10:01', 100)]);

    expect((await getUnit()).position).toMatchObject(buildFix('10:02', 200));
  });

  it('rejects 0,0 and leaves a new unit without a fix', async () => {
    const { rejected } = await postFixes([{ lat: 0, lon: 0 }]);

    expect(rejected).toEqual([{ index: 0, code: 'invalidCoordinates' }]);
    expect((await getUnit()).status).toBe('noFix');
  });

  it('accepts a fix on the equator or the prime meridian', async () => {
    const result = await postFixes([
      buildFix('10:00', 0, { lat: 0 }),
      buildFix('10:01', 0, { lon: 0 }),
    ]);

    expect(result.acceptedCount).toBe(2);
  });

  it('rejects only a fix over 5 minutes in the future', async () => {
    const { rejected } = await postFixes([
      buildFix('10:09'),
      buildFix('10:12'),
    ]);

    expect(rejected).toEqual([{ index: 1, code: 'timeInFuture' }]);
  });

  it('still moves the marker after a fix from the future', async () => {
    await postFixes([buildFix('12:00', 900)]);

    await postFixes([buildFix('10:04', 100)]);

    expect((await getUnit()).position).toMatchObject(getPointNorth(100));
  });

  it('rejects a fix over 90 days old', async () => {
    const recordedAt = getTimeMinutesAgo(server, 91 * 24 * 60);

    const { rejected } = await postFixes([{ recordedAt }]);

    expect(rejected).toEqual([{ index: 0, code: 'timeTooOld' }]);
  });

  it('stores a heading and battery of −1 as unknown', async () => {
    await postFixes([{ headingDeg: -1, batteryPct: -1 }]);

    expect(await getStoredFixes()).toMatchObject([
      { headingDeg: null, batteryPct: null },
    ]);
  });

  it('accepts an empty batch', async () => {
    expect(await postFixes([])).toEqual({
      acceptedCount: 0,
      duplicateCount: 0,
      rejected: [],
    });
  });

  it('returns 403 for a manager', async () => {
    const response = await manager.post('/fixes', { fixes: [] });

    expect(response.status).toBe(403);
  });
});

describe('speed derivation', () => {
  it.each([undefined, null, -1])(
    'derives 30 km/h from 500 m in 60 s when speedKmh is %s',
    async speedKmh => {
      await postFixes([
        buildFix('10:00'),
        buildFix('10:01', 500, { speedKmh }),
      ]);

      expect(await getUnit()).toMatchObject({
        status: 'moving',
        lastFix: { speedKmh: 30 },
      });
    },
  );

  it('uses the stored fix that precedes a late upload', async () => {
    await postFixes([buildFix('10:00'), buildFix('10:04', 9_000)]);

    await postFixes([buildFix('10:01', 500)]);

    expect((await getStoredFixes())[1].speedKmh).toBe(30);
  });

  it('derives 0 from a movement smaller than the accuracy', async () => {
    await postFixes([
      buildFix('10:00:00', 0, { accuracyM: 50 }),
      buildFix('10:00:05', 40),
    ]);

    expect(await getUnit()).toMatchObject({
      status: 'stopped',
      lastFix: { speedKmh: 0 },
    });
  });

  it('leaves the speed unknown after a jump over 250 km/h', async () => {
    await postFixes([buildFix('10:00'), buildFix('10:01', 9_000)]);

    expect((await getUnit()).lastFix.speedKmh).toBeNull();
  });

  it('keeps a reported speed of 0', async () => {
    await postFixes([
      buildFix('10:00'),
      buildFix('10:01', 500, { speedKmh: 0 }),
    ]);

    expect((await getUnit()).lastFix.speedKmh).toBe(0);
  });
});

describe('a fix with accuracy over 500 m', () => {
  it('counts for the status without a position to draw', async () => {
    await postFixes([{ accuracyM: 800, speedKmh: 40 }]);

    expect(await getUnit()).toMatchObject({
      status: 'moving',
      lastFix: { accuracyM: 800, isDrawn: false },
      position: null,
    });
  });

  it('leaves the marker at the last drawn fix', async () => {
    await postFixes([buildFix('10:00', 0, { accuracyM: 500 })]);

    await postFixes([buildFix('10:01', 900, { accuracyM: 501 })]);

    expect((await getUnit()).position).toMatchObject(buildFix('10:00'));
  });

  it('does not keep an older drawn fix from moving the marker', async () => {
    await postFixes([buildFix('10:02', 900, { accuracyM: 800 })]);

    await postFixes([buildFix('10:01', 100)]);

    expect(await getUnit()).toMatchObject({
      lastFix: buildFix('10:02', 900),
      position: buildFix('10:01', 100),
    });
  });
});
