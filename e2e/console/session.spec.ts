import {
  createCompany,
  generateLogin,
  PASSWORD,
  runOperatorCommand,
} from '../support/accounts';
import {
  chooseAccountMenuItem,
  getRail,
  signInToConsole,
} from '../support/console-app';
import { expect, getConsoleUrl, test } from '../support/fixtures';
import { addTrackerWithTrip } from '../support/tracker-factories';
import { submitSignInForm } from '../support/user-actions';

/** Drops what a browser forgets when it quits, and opens the console in a new tab. */
async function reopenConsole(page) {
  const context = page.context();
  await page.close();
  const cookies = await context.cookies();
  await context.clearCookies();
  await context.addCookies(cookies.filter(({ expires }) => expires !== -1));
  const newPage = await context.newPage();
  await newPage.goto(getConsoleUrl());
  return newPage;
}

test('refuses a user of a suspended company', async ({ page }) => {
  const company = await createCompany();
  await runOperatorCommand('suspend-company', '--id', company.id);
  await page.goto(getConsoleUrl());

  await submitSignInForm(page, company.admin);

  await expect(page.getByRole('alert')).toHaveText(
    'Service is not active for your company.',
  );
});

test('opens the requested URL after sign-in', async ({ page }) => {
  const company = await createCompany();
  const requestedUrl = getConsoleUrl('/admin/users?search=ines');
  await page.goto(requestedUrl);

  await submitSignInForm(page, company.admin);

  await expect(page.getByRole('row', { name: 'Ines Vogel' })).toBeVisible();
  await expect(page).toHaveURL(requestedUrl);
});

test('reopens on the map with Remember me on', async ({ page }) => {
  const company = await createCompany();
  await page.goto(getConsoleUrl('/settings'));
  await submitSignInForm(page, company.admin);
  await getRail(page).waitFor();

  const newPage = await reopenConsole(page);

  await expect(
    newPage.getByRole('heading', { name: 'Live map' }),
  ).toBeVisible();
});

test('reopens on a blank form with Remember me off', async ({ page }) => {
  const company = await createCompany();
  await page.goto(getConsoleUrl('/settings'));
  await page.getByRole('switch', { name: 'Remember me' }).press('Space');
  await submitSignInForm(page, company.admin);
  await getRail(page).waitFor();

  const newPage = await reopenConsole(page);

  await expect(newPage.getByLabel('Login')).toBeEmpty();
});

test('signs in an invited manager after activation', async ({ page }) => {
  const company = await createCompany();
  const { activationCode } = await company.admin.api.post('/invitations', {
    login: generateLogin(),
    displayName: 'Marta Roth',
    role: 'manager',
  });
  await page.goto(getConsoleUrl());

  await page.getByRole('link', { name: 'I have an invitation code' }).click();
  await page.getByLabel('Invitation code').fill(activationCode);
  await page.getByLabel('New password').fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('button', { name: 'Account: Marta Roth' }),
  ).toBeVisible();
});

test('returns to sign-in with the reason when the session is revoked', async ({
  page,
}) => {
  const company = await createCompany();
  const manager = await company.addManager();
  await signInToConsole(page, manager);

  await company.admin.api.post(`/users/${manager.user.id}/password-resets`);

  await expect(
    page.getByText('You were signed out. Sign in again.'),
  ).toBeVisible();
  await expect(page).toHaveURL(/\/sign-in\?next=%2Fmap/);
});

test("shows none of the previous user's units after a sign-out", async ({
  page,
}) => {
  const [company, otherCompany] = await Promise.all([
    createCompany(),
    createCompany(),
  ]);
  await company.addTracker('Van 01');
  await signInToConsole(page, company.admin);
  await page.getByText('Van 01').waitFor();
  await chooseAccountMenuItem(page, 'Sign out');
  // Without a response, only a stale cache could show a unit.
  await page.route('**/units', route => route.abort());

  await submitSignInForm(page, otherCompany.admin);

  await expect(page.getByRole('alert')).toContainText(
    'Cannot reach the server',
  );
  await expect(page.getByText('Van 01')).toBeHidden();
});

test('keeps an employee off the live map', async ({ page }) => {
  const company = await createCompany();

  await signInToConsole(page, await company.addEmployee(), '/map');

  await expect(
    page.getByText('This page is not open to your role'),
  ).toBeVisible();
  await expect(getRail(page).getByRole('link', { name: 'Map' })).toBeHidden();
});

test("shows an employee their own history at another unit's URL", async ({
  page,
}) => {
  const company = await createCompany();
  const van = await addTrackerWithTrip(company, 'Van 01');

  await signInToConsole(
    page,
    await company.addEmployee(),
    `/history?unit=${van.id}`,
  );

  await expect(page.getByRole('heading', { name: 'My history' })).toBeVisible();
  await expect(page.getByText('No movement recorded')).toBeVisible();
});
