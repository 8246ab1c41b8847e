import { findSeriousViolations } from '../support/accessibility';
import { createCompany } from '../support/accounts';
import {
  getRail,
  getUnitDetails,
  signInToConsole,
} from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { addGeofence, reportArrival } from '../support/geofence-factories';

const getAlertLink = page =>
  page.getByRole('link', { name: /Van 01 Arrived at Depot/ });

test.beforeEach(async ({ page }) => {
  const company = await createCompany();
  await addGeofence(company);
  await reportArrival(await company.addTracker('Van 01'));
  await signInToConsole(page, company.admin, '/alerts');
  await getAlertLink(page).waitFor();
  await getRail(page)
    .getByRole('link', { name: /1 unread/ })
    .waitFor();
});

test('opening an alert shows its unit', async ({ page }) => {
  await getAlertLink(page).click();

  await expect(getUnitDetails(page)).toContainText('Van 01');
});

test('opening an alert marks it read', async ({ page }) => {
  await getAlertLink(page).click();

  await expect(getRail(page)).not.toContainText('unread');
});

test('the inbox has no serious axe violation', async ({ page }) => {
  expect(await findSeriousViolations(page)).toEqual([]);
});
