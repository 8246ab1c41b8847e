import { findSeriousViolations } from '../support/accessibility';
import { createCompany } from '../support/accounts';
import { enableAnimations } from '../support/browser-features';
import {
  getRail,
  getUnitDetails,
  signInToConsole,
} from '../support/console-app';
import { expect, test } from '../support/fixtures';
import {
  addLocatedTracker,
  addTrackerWithTrip,
  reportPositions,
} from '../support/tracker-factories';

const getSiteDetails = page =>
  page.getByRole('region', { name: 'Site details' });

test('a site created by keyboard lists the visit from before its creation', async ({
  page,
}) => {
  const company = await createCompany();
  await addTrackerWithTrip(company, 'Van 01');
  await signInToConsole(page, company.admin, '/sites');

  await page.getByRole('button', { name: 'New site' }).press('Enter');
  await page.getByLabel('Name').fill('Depot');
  await page
    .getByPlaceholder('Search, or paste coordinates')
    .fill('52.05, 7.35');
  await page.getByRole('option').waitFor();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await page.getByLabel('Radius in metres').fill('50');
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByLabel('Radius in metres').press('Enter');

  await expect(getSiteDetails(page)).toContainText('50 m radius');
  await expect(
    getSiteDetails(page).getByRole('link', { name: /Van 01/ }),
  ).toContainText('6 min');
});

test('an arrival at a drawn outline raises an alert that opens the unit', async ({
  page,
}) => {
  const company = await createCompany();
  const van = await addLocatedTracker(company, 'Van 01', { ageS: 600 });
  await signInToConsole(page, company.admin, '/sites');

  // Without sites, the map is centered on the van.
  await page.getByRole('button', { name: 'New site' }).click();
  await page.getByText('Outline').click();
  await page.getByText('Click each corner of the site in turn').waitFor();
  const { x, y, width, height } = await page.locator('canvas').boundingBox();
  for (const [xOffset, yOffset] of [
    [-90, 70],
    [0, -90],
    [90, 70],
  ]) {
    await page.mouse.click(x + width / 2 + xOffset, y + height / 2 + yOffset);
  }
  await page.getByLabel('Name').fill('Yard');
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(getSiteDetails(page)).toContainText('3 corners');

  // The last fix is dated ahead, so that the stay lasts a minute without a wait.
  await reportPositions(van, [
    { northM: 900, ageS: 300 },
    { ageS: -1 },
    { ageS: -70 },
  ]);
  await getRail(page)
    .getByRole('link', { name: /1 unread/ })
    .click();
  const alertLink = page.getByRole('link', { name: /Van 01 Arrived at Yard/ });
  await alertLink.waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);
  await alertLink.click();

  await expect(getUnitDetails(page)).toContainText('Van 01');
  await expect(getRail(page)).not.toContainText('unread');
});

test.describe('an existing site', () => {
  test.beforeEach(async ({ page }) => {
    const { admin } = await createCompany();
    const { id } = await admin.api.post('/geofences', {
      name: 'Depot',
      shape: {
        type: 'circle',
        center: { lat: 52.05, lon: 7.35 },
        radiusM: 100,
      },
    });
    await enableAnimations(page);
    await signInToConsole(page, admin, `/sites?site=${id}`);
  });

  test('keeps an edit that the manager declines to discard', async ({
    page,
  }) => {
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByLabel('Radius in metres').fill('800');

    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('button', { name: 'Save site' }).click();

    await expect(getSiteDetails(page)).toContainText('800 m radius');
  });

  test('is removed after a confirmation', async ({ page }) => {
    await page.getByRole('button', { name: 'Remove' }).click();
    await page.getByRole('button', { name: 'Remove site' }).click();

    await expect(page.getByText('No sites yet')).toBeVisible();
  });
});
