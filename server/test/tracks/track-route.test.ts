import polylineCodec from '@googlemaps/polyline-codec';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildPeriod, toTimestamp } from '../support/test-times.ts';
import {
  buildFix,
  createShift,
  getPointNorth,
  ORIGIN,
  uploadFixes,
} from '../support/tracking-factories.ts';
import { fetchTrack } from '../support/tracking-queries.ts';

const server = await startTestServer();
let manager, employee;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('15:00'));
  ({ manager, employee } = await createCompany(server));
  await createShift(server, employee, {
    ...buildPeriod('08:00'),
    pauses: [buildPeriod('08:40', '09:00')],
  });
});

const getTrack = () => fetchTrack(server, manager, employee.user.unitId);

it('returns an empty track for a range without fixes', async () => {
  expect(await getTrack()).toEqual({
    summary: { distanceM: 0, movingTimeS: 0, stopCount: 0 },
    stops: [],
    timeline: [],
    firstPosition: null,
    lastPosition: null,
  });
});

it('reads a track that is longer than one chunk of 5,000 fixes', async () => {
  const startTimeMs = Date.parse(toTimestamp('09:00'));
  const fixes = Array.from({ length: 5_001 }, (_, index) => ({
    ...getPointNorth(index * 20),
    recordedAt: new Date(startTimeMs + index * 1_000),
  }));
  await uploadFixes(server, employee, fixes.slice(0, 1));
  await uploadFixes(server, employee, fixes.slice(1));

  const { summary } = await getTrack();

  expect(summary).toEqual({
    distanceM: 100_000,
    movingTimeS: 5_000,
    stopCount: 0,
  });
});

it('has no speed peak when a stop starts 90 m short of its position', async () => {
  const startTimeMs = Date.parse(toTimestamp('09:00'));
  const approachFixes = [0, 1, 2].map(index => ({
    ...getPointNorth(index * 110),
    speedKmh: 40,
    recordedAt: new Date(startTimeMs + index * 10_000),
  }));
  await uploadFixes(server, employee, [
    ...approachFixes,
    buildFix('09:01', 310),
    buildFix('09:06', 310),
  ]);

  const [leg] = (await getTrack()).timeline;

  expect(leg.speedsKmh).toEqual([40]);
});

describe('a morning with two stops, a gap and a pause', () => {
  beforeEach(async () => {
    await uploadFixes(server, employee, [
      buildFix('08:00', 0),
      buildFix('08:01', 500, { speedKmh: 42 }),
      buildFix('08:02', 1_000),
      buildFix('08:10', 1_000),
      buildFix('08:12', 2_000),
      buildFix('08:20', 2_000),
      buildFix('08:35', 5_000),
      buildFix('09:00', 9_000),
      buildFix('09:01', 9_500),
    ]);
  });

  it('has totals without the pause and the time of the gap', async () => {
    expect((await getTrack()).summary).toEqual({
      distanceM: 5_500,
      movingTimeS: 300,
      stopCount: 2,
    });
  });

  it('has a contiguous timeline', async () => {
    expect((await getTrack()).timeline).toMatchObject([
      { type: 'leg', ...buildPeriod('08:00', '08:02'), distanceM: 1_000 },
      { type: 'stop', stopIndex: 0 },
      { type: 'leg', ...buildPeriod('08:10', '08:12'), distanceM: 1_000 },
      { type: 'stop', stopIndex: 1 },
      { type: 'gap', ...buildPeriod('08:20', '08:35'), distanceM: 3_000 },
      { type: 'break', ...buildPeriod('08:35', '09:00'), reason: 'paused' },
      { type: 'leg', ...buildPeriod('09:00', '09:01'), distanceM: 500 },
    ]);
  });

  it('has a departure only for the stop that a leg follows', async () => {
    expect((await getTrack()).stops).toMatchObject([
      { ...buildPeriod('08:02', '08:10'), durationS: 480, hasDeparted: true },
      { ...buildPeriod('08:12', '08:20'), durationS: 480, hasDeparted: false },
    ]);
  });

  it('has its first and last position, without addresses when no map is loaded', async () => {
    expect(await getTrack()).toMatchObject({
      firstPosition: { ...buildFix('08:00', 0), address: null },
      lastPosition: { ...buildFix('09:01', 9_500), address: null },
    });
  });

  it('simplifies a straight leg to its two ends', async () => {
    const [leg] = (await getTrack()).timeline;

    const ends = [ORIGIN, getPointNorth(1_000)].map(({ lat, lon }) => [
      lat,
      lon,
    ]);
    expect(leg.encodedLine).toBe(polylineCodec.encode(ends));
  });

  it('has one speed per minute of a leg, derived on arrival at a stop', async () => {
    const [leg] = (await getTrack()).timeline;

    expect(leg.speedsKmh).toEqual([42, 30]);
  });
});

describe.each(['track', 'fixes'])(
  'the range of GET /units/:id/%s',
  resource => {
    const fetchRange = (from, to) =>
      manager.get(`/units/${employee.user.unitId}/${resource}`, { from, to });

    it('can be 31 calendar days that include a 25-hour day', async () => {
      const response = await fetchRange(
        '2026-10-01T00:00:00+02:00',
        '2026-11-01T00:00:00+01:00',
      );

      expect(response.status).toBe(200);
    });

    it('can be 31 × 24 hours that include a 23-hour day', async () => {
      const response = await fetchRange(
        '2026-03-01T00:00:00Z',
        '2026-04-01T00:00:00Z',
      );

      expect(response.status).toBe(200);
    });

    it('can have an offset whose + is not percent-encoded', async () => {
      const response = await manager.get(
        `/units/${employee.user.unitId}/${resource}?from=2027-01-12T00:00:00+01:00&to=2027-01-13T00:00:00+01:00`,
      );

      expect(response.status).toBe(200);
    });

    it('cannot exceed 31 days', async () => {
      const { body } = await fetchRange(
        '2026-07-01T00:00:00Z',
        '2026-08-01T00:00:01Z',
      ).expect(400);

      expect(body).toMatchObject({
        code: 'rangeTooLong',
        message: expect.stringContaining('31 days'),
      });
    });

    it('cannot be reversed', async () => {
      const { body } = await fetchRange(
        toTimestamp('10:00'),
        toTimestamp('09:00'),
      ).expect(400);

      expect(body.code).toBe('rangeReversed');
    });
  },
);
