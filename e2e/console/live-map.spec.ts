import { createCompany } from '../support/accounts';
import {
  disableWebGl,
  enableAnimations,
  suspendMapStyleLoad,
} from '../support/browser-features';
import {
  expectTheme,
  getUnitDetails,
  selectSystemTheme,
  signInToConsole,
} from '../support/console-app';
import { addEmployeeWithFix } from '../support/employee-factories';
import { expect, test } from '../support/fixtures';
import {
  addLocatedTracker,
  reportPositions,
} from '../support/tracker-factories';
import { clickButton, submitDialog } from '../support/user-actions';

let company;

test.beforeEach(async () => {
  company = await createCompany();
});

test("lists three units within 20 m and opens the third one's history", async ({
  page,
}) => {
  await addLocatedTracker(company, 'Van 01', { northM: 0 });
  await addLocatedTracker(company, 'Van 02', { northM: 9 });
  await addLocatedTracker(company, 'Van 03', { northM: 18 });
  await signInToConsole(page, company.admin);

  await page.getByRole('button', { name: '3 units here' }).click();
  const rows = page.getByRole('dialog').getByRole('listitem');
  await expect(rows).toContainText(['Van 01', 'Van 02', 'Van 03']);
  await rows.nth(2).getByRole('link', { name: 'History' }).click();

  await expect(page.getByLabel('Person or vehicle: Van 03')).toBeVisible();
  await expect(page.getByRole('listbox', { name: 'Timeline' })).toBeVisible();
});

test('draws a grey offline marker when the last fix is 11 minutes old', async ({
  page,
}) => {
  await addLocatedTracker(company, 'Van 01', { ageS: 11 * 60 });

  await signInToConsole(page, company.admin);

  const marker = page.getByRole('button', { name: 'Van 01, Offline' });
  await expect(marker.locator('> span')).toHaveCSS(
    'border-color',
    'rgb(154, 154, 154)',
  );
});

test('says in the list that a coarse position is approximate', async ({
  page,
}) => {
  await addEmployeeWithFix(company, { accuracyM: 800 });

  await signInToConsole(page, company.admin);

  await expect(page.getByRole('option', { name: 'Jonas Weber' })).toContainText(
    'Approximate, within 800 m of',
  );
});

test('offers no route from a removed unit', async ({ page }) => {
  const van = await addLocatedTracker(company, 'Van 01');
  await company.admin.api.delete(`/units/${van.id}`);

  await signInToConsole(page, company.admin, `/map?unit=${van.id}`);

  await expect(
    getUnitDetails(page).getByRole('button', { name: 'Route' }),
  ).toBeDisabled();
});

test('updates a marker when a fix arrives', async ({ page }) => {
  const van = await addLocatedTracker(company, 'Van 01', { ageS: 60 });
  await enableAnimations(page);
  await signInToConsole(page, company.admin);
  await page.getByRole('button', { name: 'Van 01, Stopped' }).waitFor();

  await reportPositions(van, [{ northM: 100, speedKmh: 40 }]);

  await expect(
    page.getByRole('button', { name: 'Van 01, Moving' }),
  ).toBeVisible();
});

test('restores the filters, selection and camera after a reload', async ({
  page,
}) => {
  await addLocatedTracker(company, 'Van 01', { speedKmh: 40 });
  await addLocatedTracker(company, 'Van 02', { northM: 300 });
  await addLocatedTracker(company, 'Truck', { northM: 600, speedKmh: 40 });
  await signInToConsole(page, company.admin);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await page.waitForURL(/zoom=14\.50/);
  await page.getByRole('searchbox').fill('van');
  await page.getByRole('button', { name: 'Moving 1' }).click();
  await page.getByRole('option', { name: 'Van 01' }).click();
  await page.waitForURL(/search=van/);
  await getUnitDetails(page).waitFor();
  const scale = page.locator('.maplibregl-ctrl-scale');
  const expectedScale = await scale.textContent();

  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('van');
  await expect(page.getByRole('option')).toHaveText([/Van 01/]);
  await expect(getUnitDetails(page)).toContainText('Van 01');
  await expect(scale).toHaveText(expectedScale);
});

test('finds and opens a unit with the keyboard alone', async ({ page }) => {
  await Promise.all(['Truck', 'Van 01', 'Van 02'].map(company.addTracker));
  await signInToConsole(page, company.admin);
  const unitList = page.getByRole('listbox', { name: 'Units' });
  await unitList.waitFor();

  await page.keyboard.type('/van');
  await unitList.press('ArrowDown');
  await unitList.press('Enter');

  await expect(getUnitDetails(page)).toContainText('Van 02');
});

test("lets a manager assign a driver in a vehicle's details", async ({
  page,
}) => {
  const manager = await company.addManager();
  await company.addEmployee('Jonas Weber');
  const van = await company.addTracker('Van 01');
  await signInToConsole(page, manager, `/map?unit=${van.id}`);

  await clickButton(page, 'Assign a driver');
  await clickButton(page.getByRole('dialog'), 'Driver');
  await page
    .getByRole('listbox', { name: 'Driver' })
    .getByRole('option')
    .click();
  await submitDialog(page, 'Done');

  await expect(getUnitDetails(page)).toContainText('Driven by Jonas Weber');
});

test('shows markup in a name as text', async ({ page }) => {
  const name = '<b>Van</b> <img src=x>';
  const van = await addLocatedTracker(company, name);

  await signInToConsole(page, company.admin, `/map?unit=${van.id}`);

  // The list row, the detail panel and the marker's label.
  await expect(page.getByText(name, { exact: true })).toHaveCount(3);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});

test('shows a table of units in a browser without WebGL', async ({ page }) => {
  await addLocatedTracker(company, 'Van 01');
  await disableWebGl(page);

  await signInToConsole(page, company.admin);

  await expect(page.getByRole('row', { name: 'Van 01' })).toContainText(
    '52.05000, 7.35000',
  );
});

test('changes the theme without a warning while the map style loads', async ({
  page,
}) => {
  await selectSystemTheme(page);
  await suspendMapStyleLoad(page);
  await signInToConsole(page, company.admin);
  await expect(page.locator('canvas')).toBeAttached();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expectTheme(page, 'dark');
});
