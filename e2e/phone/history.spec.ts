import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createCompany } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signInOnPhone } from '../support/phone-app';
import {
  addTrackerWithTrip,
  reportPositions,
} from '../support/tracker-factories';

async function openHistoryFromMap(page, unitName) {
  await page.getByRole('button', { name: `${unitName},` }).click();
  await page.getByRole('button', { name: `History of ${unitName}` }).click();
}

test('acceptance check 7: 6 minutes at one spot and a drive of 1 km give 1 stop and 1.0 km', async ({
  page,
}) => {
  const company = await createCompany();
  await addTrackerWithTrip(company, 'Van 1');
  await signInOnPhone(page, company.admin);

  await openHistoryFromMap(page, 'Van 1');

  await expect(page.getByTestId('track-totals')).toHaveText(
    '1.0 km Distance 2 min Moving time 1 Stops',
    {
      useInnerText: true,
    },
  );
});

test('dragging the scrubber shows the fix recorded at that time', async ({
  page,
}) => {
  const company = await createCompany();
  const records = [21, 22, 23, 24, 25].map((speedKmh, index) => ({
    northM: index * 400,
    ageS: (4 - index) * 60,
    speedKmh,
  }));
  await reportPositions(await company.addTracker('Van 1'), records);
  await signInOnPhone(page, company.admin);
  await openHistoryFromMap(page, 'Van 1');
  const scrubber = page.getByRole('slider', { name: 'Position in the track' });
  const { width, height } = await scrubber.boundingBox();

  await scrubber.dragTo(scrubber, {
    sourcePosition: { x: 1, y: height / 2 },
    targetPosition: { x: width * 0.6, y: height / 2 },
    steps: 5,
  });

  await expect(page.getByText(/· 23\skm\/h$/)).toBeVisible();
});

test.describe('recorded tracks', () => {
  const dataDirectory = process.env.TEST_DATA_DIRECTORY;
  test.skip(!dataDirectory, 'TEST_DATA_DIRECTORY is not set');

  async function readTrackFile(name) {
    return JSON.parse(
      await readFile(
        path.join(dataDirectory, 'tracks', `${name}.json`),
        'utf8',
      ),
    );
  }

  /** Uploads `recordedFixes` in one shift, moved in time so that they end a minute ago. */
  async function uploadRecording(employee, recordedFixes) {
    const offsetMs =
      Date.now() - 60_000 - Date.parse(recordedFixes.at(-1).recordedAt);
    const fixes = recordedFixes.map(fix => ({
      accuracyM: 10,
      ...fix,
      recordedAt: new Date(Date.parse(fix.recordedAt) + offsetMs).toISOString(),
    }));
    await employee.api.put(`/shifts/${randomUUID()}`, {
      startedAt: fixes[0].recordedAt,
    });
    await employee.api.post('/fixes', { fixes });
  }

  /** Parses the tiles' text, such as "5.8 km Distance 1 h 41 min Moving time 9 Stops". */
  async function readTotals(page) {
    const text = await page.getByTestId('track-totals').innerText();
    const readNumberBefore = word =>
      Number(text.match(new RegExp(`([\\d.]+)\\s+${word}\\b`))?.[1] ?? 0);
    return {
      distanceM: readNumberBefore('km') * 1_000 + readNumberBefore('m'),
      movingTimeS: readNumberBefore('h') * 3_600 + readNumberBefore('min') * 60,
      stopCount: readNumberBefore('Stops'),
    };
  }

  /** expected.json comes from another implementation and holds within 1%. The screen rounds to `roundingStep`. */
  function expectWithinTolerance(actual, expected, roundingStep) {
    const roundValue = value => Math.round(value / roundingStep) * roundingStep;
    expect(actual).toBeGreaterThanOrEqual(roundValue(expected * 0.99));
    expect(actual).toBeLessThanOrEqual(roundValue(expected * 1.01));
  }

  for (const name of [
    'car-short',
    'walk-with-stops',
    'bus-city',
    'stationary-low-jitter',
    'phone-day-gaps',
  ]) {
    test(`History shows the expected totals of ${name}`, async ({ page }) => {
      const company = await createCompany();
      await uploadRecording(
        await company.addEmployee('Jonas Weber'),
        await readTrackFile(name),
      );
      const expectedSummaries = await readTrackFile('expected');
      await signInOnPhone(page, company.admin);

      await openHistoryFromMap(page, 'Jonas Weber');

      const totals = await readTotals(page);
      const expected = expectedSummaries[name];
      expect(totals.stopCount).toBe(expected.stopCount);
      expectWithinTolerance(totals.distanceM, expected.distanceM, 100);
      expectWithinTolerance(totals.movingTimeS, expected.movingTimeS, 60);
    });
  }
});
