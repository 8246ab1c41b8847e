import { findSeriousViolations } from '../support/accessibility';
import { createCompany } from '../support/accounts';
import { enableAnimations } from '../support/browser-features';
import { getRail, signInToConsole } from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { addGeofence, reportArrival } from '../support/geofence-factories';
import {
  addLocatedTracker,
  addTrackerWithTrip,
} from '../support/tracker-factories';

let company;

test.beforeEach(async () => {
  company = await createCompany();
});

const getSiteDetails = page =>
  page.getByRole('region', { name: 'Site details' });

test.describe('the site editor', () => {
  test.beforeEach(async ({ page }) => {
    await signInToConsole(page, company.admin, '/sites?edit=true');
    await page.getByLabel('Name').fill('Depot');
    await page
      .getByPlaceholder('Search, or paste coordinates')
      .fill('52.05, 7.35');
    await page.getByRole('option').waitFor();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await page.getByLabel('Radius in metres').fill('50');
  });

  test('creates a circle with the keyboard alone', async ({ page }) => {
    await page.getByLabel('Radius in metres').press('Enter');

    await expect(getSiteDetails(page)).toContainText('50 m radius');
    expect(await company.admin.api.get('/geofences')).toMatchObject([
      { shape: { center: { lat: 52.05, lon: 7.35 } } },
    ]);
  });

  test('has no serious axe violation', async ({ page }) => {
    expect(await findSeriousViolations(page)).toEqual([]);
  });
});

test('a site lists a visit from before its creation', async ({ page }) => {
  await addTrackerWithTrip(company, 'Van 01');
  const { id } = await addGeofence(company, 50);

  await signInToConsole(page, company.admin, `/sites?site=${id}`);

  await expect(
    getSiteDetails(page).getByRole('link', { name: /Van 01/ }),
  ).toContainText('6 min');
});

test('an arrival at a drawn outline raises an alert', async ({ page }) => {
  const van = await addLocatedTracker(company, 'Van 01', { ageS: 600 });
  await signInToConsole(page, company.admin, '/sites');

  // Without sites, the map is centered on the van.
  await page.getByRole('button', { name: 'New site' }).press('Enter');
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

  await reportArrival(van);

  await getRail(page)
    .getByRole('link', { name: /1 unread/ })
    .click();
  await expect(
    page.getByRole('link', { name: /Van 01 Arrived at Yard/ }),
  ).toBeVisible();
});

test.describe('an existing site', () => {
  test.beforeEach(async ({ page }) => {
    const { id } = await addGeofence(company);
    await enableAnimations(page);
    await signInToConsole(page, company.admin, `/sites?site=${id}`);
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
