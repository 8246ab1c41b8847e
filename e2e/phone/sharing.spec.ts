import { createCompany } from '../support/accounts';
import { listRecentFixes } from '../support/employee-factories';
import { expect, test } from '../support/fixtures';
import { setPhoneOnline, signInOnPhone } from '../support/phone-app';

const MINUTE_MS = 60_000;

test('acceptance check 6: a 10-minute walk on an offline shift reaches the manager in order', async ({
  page,
  createPhonePage,
}) => {
  const company = await createCompany();
  const employee = await company.addEmployee();
  const manager = await company.addManager();
  await page.clock.install();
  await signInOnPhone(page, employee);

  await setPhoneOnline(page, false);
  await page.getByRole('button', { name: 'Start shift' }).click();
  await page.getByRole('button', { name: 'Agree and start shift' }).click();
  await expect(page.getByText('1 position waiting to upload')).toBeVisible();
  await page.evaluate(() => {
    const { movement } = window.previewServices;
    const start = movement.getPosition();
    movement.setRoute([start, { lat: start.lat + 1, lon: start.lon }]);
    movement.setMode('walk');
  });
  for (let minuteCount = 0; minuteCount < 10; minuteCount += 1) {
    await page.clock.fastForward(MINUTE_MS);
  }
  await expect(page.getByText('11 positions waiting to upload')).toBeVisible();
  await page.evaluate(() =>
    window.previewServices.movement.setMode('noSignal'),
  );
  await setPhoneOnline(page, true);
  await expect(page.getByText('All positions uploaded')).toBeVisible();

  // The walk leads north, so latitude gives the order of recording.
  const fixes = await listRecentFixes(manager, employee);
  const latitudes = fixes.map(fix => fix.lat);
  expect(new Set(latitudes).size).toBe(11);
  expect(latitudes).toEqual(
    latitudes.toSorted((first, second) => first - second),
  );

  const managerPage = await createPhonePage();
  await signInOnPhone(managerPage, manager);
  await managerPage.getByRole('tab', { name: 'Units' }).click();
  await managerPage.getByRole('button', { name: /Jonas Weber/ }).click();
  await managerPage.getByRole('button', { name: 'History' }).click();
  await expect(
    managerPage.getByText(/^9\d\d m$/).filter({ visible: true }),
  ).toBeVisible();
});

test('acceptance check 10: with location denied, the shift does not start and the settings hint is shown', async ({
  page,
}) => {
  const company = await createCompany();
  const employee = await company.addEmployee();
  await signInOnPhone(page, employee);
  await page.evaluate(() => {
    window.previewServices.permissions.setStatus({ location: 'denied' });
    window.previewServices.appState.setForeground(true);
  });

  await page.getByRole('button', { name: 'Start shift' }).click();

  await expect(page.getByText('Your shift did not start')).toBeVisible();
  await expect(
    page.getByText('Location off – enable in settings'),
  ).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Share my location' }),
  ).not.toBeChecked();
  expect((await employee.api.get('/shifts')).shifts).toEqual([]);
});
