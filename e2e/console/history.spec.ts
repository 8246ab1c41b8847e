import { createCompany } from '../support/accounts';
import { signInToConsole } from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { addTrackerWithTrip } from '../support/tracker-factories';

test.beforeEach(async ({ page }) => {
  const company = await createCompany();
  const van = await addTrackerWithTrip(company, 'Van 01');
  await signInToConsole(page, company.admin, `/history?unit=${van.id}`);
});

test('shows 1 stop and 1.0 km for a 6-minute stay and a 1 km drive', async ({
  page,
}) => {
  await expect(page.getByRole('group', { name: 'Stops' })).toHaveText(
    '1 Stops',
  );
  await expect(page.getByRole('group', { name: 'Distance' })).toHaveText(
    '1.0 km Distance',
  );
});

test('plays the track to its latest position', async ({ page }) => {
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByRole('option', { selected: true })).toContainText(
    'Latest position',
  );
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
});

test('restores the range and the playback position after a reload', async ({
  page,
}) => {
  await page.getByText('7 days').click();
  // The URL changes before the previous range's slider is unmounted.
  await page
    .getByRole('radio', { name: '7 days', checked: true })
    .waitFor({ state: 'attached' });
  await page.getByRole('slider').press('End');
  await page.waitForURL(/time=/);

  await page.reload();

  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
});

test('refuses a custom range that ends before it starts', async ({ page }) => {
  await page.getByRole('button', { name: /^Today, / }).click();

  await page.getByLabel('Start hour').fill('18');
  await page.getByLabel('End hour').fill('10');

  await expect(page.getByRole('alert')).toHaveText(
    'The end must be after the start.',
  );
  await expect(
    page.getByRole('button', { name: 'Show this period' }),
  ).toBeDisabled();
});
