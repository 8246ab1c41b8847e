import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { toTimestamp } from '../support/test-times.ts';
import {
  createTracker,
  getPointNorth,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';

const server = await startTestServer();
const TIMES = ['10:00', '10:01', '10:02', '10:03', '10:04'].map(toTimestamp);
let admin, tracker;

beforeEach(async () => {
  server.clock.setTime(toTimestamp('11:00'));
  ({ admin } = await createCompany(server));
  tracker = await createTracker(admin);
  await uploadTrackerRecords(server, tracker, [
    { ts: TIMES[0] },
    { ts: TIMES[1] },
    { ts: TIMES[2], ...getPointNorth(50_000) },
    { ts: TIMES[3], satellites: 0 },
    { ts: TIMES[4] },
  ]);
});

async function fetchAllPages(query) {
  const pages = [];
  let cursor;
  do {
    const { body } = await admin
      .get(`/units/${tracker.id}/fixes`, {
        from: TIMES[0],
        to: toTimestamp('11:00'),
        cursor,
        ...query,
      })
      .expect(200);
    pages.push(body.fixes);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

describe('GET /units/:id/fixes', () => {
  it('returns every fix once across pages, oldest first', async () => {
    const pages = await fetchAllPages({ limit: 2 });

    expect(pages.map(page => page.map(fix => fix.recordedAt))).toEqual([
      TIMES.slice(0, 2),
      TIMES.slice(2, 4),
      TIMES.slice(4),
    ]);
  });

  it('has no next cursor when the last page is full', async () => {
    expect(await fetchAllPages({ limit: 5 })).toHaveLength(1);
  });

  it('includes from and excludes to', async () => {
    const [fixes] = await fetchAllPages({ from: TIMES[1], to: TIMES[3] });

    expect(fixes.map(fix => fix.recordedAt)).toEqual([TIMES[1], TIMES[2]]);
  });

  it.each([1, 2, 3, 5])(
    'marks the outlier and the approximate fix as not drawn with limit %i',
    async limit => {
      const fixes = (await fetchAllPages({ limit })).flat();

      expect(
        fixes.filter(fix => !fix.isDrawn).map(fix => fix.recordedAt),
      ).toEqual([TIMES[2], TIMES[3]]);
    },
  );

  it('returns 400 for a malformed cursor', async () => {
    const query = { from: TIMES[0], to: TIMES[4], cursor: 'malformed' };

    const { body } = await admin
      .get(`/units/${tracker.id}/fixes`, query)
      .expect(400);

    expect(body.field).toBe('cursor');
  });
});
