import { findSeriousViolations } from '../support/accessibility';
import { createCompany } from '../support/accounts';
import { signInToConsole } from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { reportPositions } from '../support/tracker-factories';
import { downloadFile } from '../support/user-actions';

const DAY_S = 86_400;

/** Yesterday, the van stopped for 6 minutes and then drove 1 km. */
async function signInWithTrip(page, path) {
  const company = await createCompany();
  const van = await company.addTracker('Van 01');
  await reportPositions(
    van,
    [0, 0, 0, 0, 0, 0, 0, 500, 1_000].map((northM, index) => ({
      northM,
      ageS: DAY_S - index * 60,
    })),
  );
  await signInToConsole(page, company.admin, path);
}

test("a day's mileage is the same in the report, its CSV and History, which exports the track", async ({
  page,
}) => {
  await signInWithTrip(page, '/reports');
  await page.getByRole('button', { name: 'Show details for Van 01' }).click();
  const historyLink = page.getByRole('link', { name: /^History of Van 01/ });
  await expect(
    page.getByRole('row').filter({ has: historyLink }),
  ).toContainText('1.0 km');
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Export' }).click();
  const csvFile = await downloadFile(
    page.getByRole('menuitem', { name: 'CSV file' }),
  );
  expect(csvFile.name).toMatch(/^Mileage [\d-]+ [\d-]+\.csv$/);
  expect(csvFile.text).toMatch(/Van 01,,[\d-]+,1,0\.03,1\r\n$/);

  await historyLink.click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Distance' })).toHaveText(
    '1.0 km Distance',
  );
  const gpxFile = await downloadFile(page.getByRole('button', { name: 'GPX' }));
  expect(gpxFile.text.match(/<trkpt /g)).toHaveLength(9);
});

test('"Who was here?" leads from a right-click on the live map to the stop in History', async ({
  page,
}) => {
  await signInWithTrip(page, '/map?center=52.05_7.35&zoom=17');
  await page.locator('canvas').click({ button: 'right' });
  await page.getByRole('link', { name: 'Who was here?' }).click();
  await expect(page.getByText('Nobody was here')).toBeVisible();

  await page.getByText('7 days').click();
  await expect(page.getByText('1 unit was here')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
  await page
    .getByRole('group', { name: 'Van 01' })
    .getByRole('link', { name: /Stopped.*6 min/ })
    .click();

  await expect(page.getByRole('option', { selected: true })).toContainText(
    '6 min',
  );
});
