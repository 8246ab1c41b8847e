import { createCompany } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signInOnPhone } from '../support/phone-app';

test("acceptance check 9: the manager's card shows each state of a task in turn", async ({
  page: managerPage,
  createPhonePage,
}) => {
  const company = await createCompany();
  const employeePage = await createPhonePage();
  await signInOnPhone(employeePage, await company.addEmployee());
  await signInOnPhone(managerPage, await company.addManager());

  await managerPage.getByRole('button', { name: 'New task' }).click();
  await managerPage.getByLabel('Title').fill('Replace boiler valve');
  await managerPage
    .getByRole('button', { name: 'Choose a person or vehicle' })
    .click();
  await managerPage.getByRole('radio', { name: 'Jonas Weber' }).click();
  await managerPage.getByRole('button', { name: 'Send task' }).click();
  await managerPage.getByRole('tab', { name: 'Chats' }).click();
  await managerPage
    .getByRole('button', { name: 'Task: Replace boiler valve' })
    .click();
  const card = managerPage.getByRole('group', { name: 'Replace boiler valve' });
  await expect(card.getByLabel('Progress: Sent')).toBeVisible();

  for (const [buttonName, stateName] of [
    ['Accept', 'Accepted'],
    ['Arrived', 'Arrived'],
    ['Done', 'Done'],
  ]) {
    await employeePage
      .getByRole('button', { name: buttonName, exact: true })
      .click();
    await expect(card.getByLabel(`Progress: ${stateName}`)).toBeVisible();
  }
});
