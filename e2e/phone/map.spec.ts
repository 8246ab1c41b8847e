import { createCompany } from '../support/accounts';
import { disableWebGl, enableAnimations } from '../support/browser-features';
import { expect, test } from '../support/fixtures';
import { signInOnPhone } from '../support/phone-app';
import {
  addLocatedTracker,
  reportPositions,
} from '../support/tracker-factories';

const OFFLINE_GREY = '#9A9A9A';

test('acceptance check 5: a cluster lists its three units and opens the History of the third', async ({
  page,
}) => {
  const company = await createCompany();
  await addLocatedTracker(company, 'Van 1', { northM: 0 });
  await addLocatedTracker(company, 'Van 2', { northM: 9 });
  await addLocatedTracker(company, 'Van 3', { northM: 18 });
  await enableAnimations(page);
  await signInOnPhone(page, company.admin);

  await page.getByRole('button', { name: '3 units' }).click();
  const historyButtons = page.getByRole('button', { name: /^History of/ });
  await expect(historyButtons).toHaveCount(3);
  await historyButtons.nth(2).click();

  await expect(
    page.getByRole('button', { name: 'Change unit, Van 3' }),
  ).toBeVisible();
  await expect(page.getByText(/^Latest position/)).toBeVisible();
});

test('acceptance check 8: a unit whose last fix is 11 minutes old has a grey offline marker', async ({
  page,
}) => {
  const company = await createCompany();
  await addLocatedTracker(company, 'Van 1', { ageS: 11 * 60 });

  await signInOnPhone(page, company.admin);

  const marker = page.getByRole('button', { name: 'Van 1, Offline' });
  await expect(marker.locator(`[fill="${OFFLINE_GREY}"]`)).toBeVisible();
});

test('a marker moves when its tracker reports, without a reload', async ({
  page,
}) => {
  const company = await createCompany();
  const tracker = await addLocatedTracker(company, 'Van 1', { ageS: 60 });
  await enableAnimations(page);
  await signInOnPhone(page, company.admin);
  const stoppedMarker = page.getByRole('button', { name: 'Van 1, Stopped' });
  // Hovering waits until the camera has come to rest.
  await stoppedMarker.hover();
  const { y: initialY } = await stoppedMarker.boundingBox();

  await reportPositions(tracker, [{ northM: 150, speedKmh: 30 }]);

  const movingMarker = page.getByRole('button', { name: 'Van 1, Moving' });
  await expect
    .poll(async () => (await movingMarker.boundingBox()).y)
    .toBeLessThan(initialY - 100);
});

test('the Map falls back to the unit list when the map cannot be drawn', async ({
  page,
}) => {
  const company = await createCompany();
  await addLocatedTracker(company, 'Van 1');
  await disableWebGl(page);

  await signInOnPhone(page, company.admin);

  await expect(page.getByText('Showing your units as a list.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Van 1 Stopped/ }),
  ).toBeVisible();
});
