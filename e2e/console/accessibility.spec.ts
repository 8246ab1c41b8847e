import { createCompany } from '../support/accounts';
import {
  chooseAccountMenuItem,
  findSeriousViolations,
  signInToConsole,
} from '../support/console-app';
import { expect, test } from '../support/fixtures';
import {
  addLocatedTracker,
  addTrackerWithTrip,
} from '../support/tracker-factories';

for (const theme of ['dark', 'light']) {
  test(`the map, history and sign-in have no serious axe violation in the ${theme} theme`, async ({
    page,
  }) => {
    const company = await createCompany();
    const van = await addTrackerWithTrip(company, 'Van 01');
    await addLocatedTracker(company, 'Van 02');
    await addLocatedTracker(company, 'Van 03', { ageS: 3_600 });
    await company.addTracker('Van 04');
    await signInToConsole(page, company.admin, `/map?unit=${van.id}`);
    if (theme === 'light') {
      await chooseAccountMenuItem(page, 'Use light theme');
    }

    await page.getByRole('button', { name: '2 units here' }).click();
    await page.getByRole('dialog').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);

    await page.getByRole('link', { name: 'Open history' }).click();
    await page.getByRole('option', { name: '1.0 km' }).click();
    expect(await findSeriousViolations(page)).toEqual([]);

    await chooseAccountMenuItem(page, 'Sign out');
    await page.getByLabel('Login').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
