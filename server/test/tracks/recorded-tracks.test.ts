import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createShift,
  getTimeMinutesAgo,
  uploadFixes,
} from '../support/tracking-factories.ts';
import { fetchTrack } from '../support/tracking-queries.ts';

const dataDirectory = process.env.TEST_DATA_DIRECTORY;

// Vitest skips afterAll in a file whose tests are all skipped, which would leave the database behind.
const server = dataDirectory && (await startTestServer());

async function readTrackFile(name) {
  const path = join(dataDirectory, 'tracks', `${name}.json`);
  return JSON.parse(await readFile(path, 'utf8'));
}

function moveFixesToStartTime(fixes, startTime) {
  const offsetMs = Date.parse(startTime) - Date.parse(fixes[0].recordedAt);
  return fixes.map(fix => ({
    ...fix,
    recordedAt: new Date(Date.parse(fix.recordedAt) + offsetMs),
  }));
}

function expectWithinOnePercent(actual, expected) {
  expect(actual).toBeGreaterThanOrEqual(expected * 0.99);
  expect(actual).toBeLessThanOrEqual(expected * 1.01);
}

describe.skipIf(!dataDirectory)(
  'recorded tracks in TEST_DATA_DIRECTORY',
  () => {
    it.each([
      'car-short',
      'walk-with-stops',
      'bus-city',
      'stationary-low-jitter',
      'phone-day-gaps',
    ])('gives %s the summary of an independent implementation', async name => {
      const { manager, employee } = await createCompany(server);
      const startedAt = getTimeMinutesAgo(server, 12 * 60);
      await createShift(server, employee, { startedAt });
      const fixes = moveFixesToStartTime(await readTrackFile(name), startedAt);
      const expected = (await readTrackFile('expected'))[name];

      const { rejected } = await uploadFixes(server, employee, fixes);

      const { summary } = await fetchTrack(
        server,
        manager,
        employee.user.unitId,
      );
      expect(rejected).toEqual([]);
      expect(summary.stopCount).toBe(expected.stopCount);
      expectWithinOnePercent(summary.distanceM, expected.distanceM);
      expectWithinOnePercent(summary.movingTimeS, expected.movingTimeS);
    });
  },
);
