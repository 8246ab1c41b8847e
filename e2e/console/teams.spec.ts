import { findSeriousViolations } from '../support/accessibility';
import { createCompany } from '../support/accounts';
import { signInToConsole } from '../support/console-app';
import { expect, test } from '../support/fixtures';

async function fillTeamForm(page) {
  const company = await createCompany();
  await company.addTracker('Van 01');
  await company.addTracker('Van 02');
  await signInToConsole(page, company.admin, '/admin/teams?dialog=newTeam');
  await page.getByLabel('Team name').fill('North');
  await page.getByRole('checkbox', { name: 'Van 02' }).check();
  return company;
}

test('the team form has no serious axe violation', async ({ page }) => {
  await fillTeamForm(page);

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('creates a team of the chosen units', async ({ page }) => {
  const { admin } = await fillTeamForm(page);

  await page.getByRole('button', { name: 'Create team' }).click();

  await expect(page.getByRole('row', { name: 'North' })).toContainText(
    '1 vehicle',
  );
  const units = await admin.api.get('/units');
  expect(units.filter(unit => unit.teamId)).toMatchObject([{ name: 'Van 02' }]);
});

test("restores the live map's team filter after a reload", async ({ page }) => {
  const company = await createCompany();
  await company.addTracker('Van 01');
  const van = await company.addTracker('Van 02');
  await company.admin.api.post('/teams', { name: 'North', unitIds: [van.id] });
  await signInToConsole(page, company.admin, '/map');
  await page.getByRole('button', { name: 'Team: All teams' }).click();
  await page.getByRole('menuitem', { name: 'North' }).click();
  await expect(page).toHaveURL(/team=/);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Team: North' })).toBeVisible();
  await expect(
    page.getByRole('listbox', { name: 'Units' }).getByRole('option'),
  ).toHaveText([/Van 02/]);
});

test("asks before the browser's back button discards a typed form", async ({
  page,
}) => {
  await signInToConsole(page, (await createCompany()).admin, '/admin/users');
  await page.getByRole('link', { name: 'Teams' }).click();
  await page.getByRole('button', { name: 'New team' }).click();
  await page.getByLabel('Team name').fill('North');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Team name')).toHaveValue('North');
});
