import { findSeriousViolations } from '../support/accessibility';
import { createCompany } from '../support/accounts';
import { signInToConsole } from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { reportPositions } from '../support/tracker-factories';
import { downloadFile } from '../support/user-actions';

const DAY_S = 86_400;

let admin, van;

// Yesterday, the van stopped for 6 minutes and then drove 1 km.
test.beforeEach(async () => {
  const company = await createCompany();
  admin = company.admin;
  van = await company.addTracker('Van 01');
  await reportPositions(
    van,
    [0, 0, 0, 0, 0, 0, 0, 500, 1_000].map((northM, index) => ({
      northM,
      ageS: DAY_S - index * 60,
    })),
  );
});

/** Returns the query parameters of a range that includes the trip. */
const getRangeParams = () =>
  new URLSearchParams({
    from: new Date(Date.now() - 2 * DAY_S * 1_000).toISOString(),
    to: new Date().toISOString(),
  });

test.describe('the mileage report', () => {
  const getHistoryLink = page =>
    page.getByRole('link', { name: /^History of Van 01/ });

  test.beforeEach(async ({ page }) => {
    await signInToConsole(page, admin, '/reports');
    await page.getByRole('button', { name: 'Show details for Van 01' }).click();
    await getHistoryLink(page).waitFor();
  });

  test("shows the same distance as the day's History", async ({ page }) => {
    await expect(
      page.getByRole('row').filter({ has: getHistoryLink(page) }),
    ).toContainText('1.0 km');

    await getHistoryLink(page).click();

    await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Distance' })).toHaveText(
      '1.0 km Distance',
    );
  });

  test('exports its rows as CSV', async ({ page }) => {
    await page.getByRole('button', { name: 'Export' }).click();
    const csvFile = await downloadFile(
      page.getByRole('menuitem', { name: 'CSV file' }),
    );

    expect(csvFile.name).toMatch(/^Mileage [\d-]+ [\d-]+\.csv$/);
    expect(csvFile.text).toMatch(/Van 01,,[\d-]+,1,0\.03,1\r\n$/);
  });

  test('has no serious axe violation', async ({ page }) => {
    expect(await findSeriousViolations(page)).toEqual([]);
  });
});

test('History exports every fix of the track as GPX', async ({ page }) => {
  await signInToConsole(
    page,
    admin,
    `/history?unit=${van.id}&${getRangeParams()}`,
  );

  const gpxFile = await downloadFile(page.getByRole('button', { name: 'GPX' }));

  expect(gpxFile.text.match(/<trkpt /g)).toHaveLength(9);
});

test.describe('"Who was here?"', () => {
  test('leads from a right-click on the live map to the stop in History', async ({
    page,
  }) => {
    await signInToConsole(page, admin, '/map?center=52.05_7.35&zoom=17');
    await page.locator('canvas').click({ button: 'right' });
    await page.getByRole('link', { name: 'Who was here?' }).click();
    await expect(page.getByText('Nobody was here')).toBeVisible();

    await page.getByText('7 days').click();
    await expect(page.getByText('1 unit was here')).toBeVisible();
    await page
      .getByRole('group', { name: 'Van 01' })
      .getByRole('link', { name: /Stopped.*6\smin/ })
      .click();

    await expect(page.getByRole('option', { selected: true })).toContainText(
      '6 min',
    );
  });

  test('has no serious axe violation', async ({ page }) => {
    await signInToConsole(
      page,
      admin,
      `/reports/presence?point=52.05_7.35&${getRangeParams()}`,
    );
    await page.getByText('1 unit was here').waitFor();

    expect(await findSeriousViolations(page)).toEqual([]);
  });
});
