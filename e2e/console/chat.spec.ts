import { createCompany } from '../support/accounts';
import { startChatClient } from '../support/chat-client';
import {
  chooseAccountMenuItem,
  getRail,
  signInToConsole,
} from '../support/console-app';
import { expect, test } from '../support/fixtures';
import { clickButton, submitDialog } from '../support/user-actions';

let company, employee, employeeClient, conversationPath;

test.beforeEach(async () => {
  company = await createCompany();
  employee = await company.addEmployee('Jonas Weber');
  employeeClient = startChatClient(process.env.E2E_API_URL, employee);
  conversationPath = `/chats/${employee.user.id}`;
});

test.afterEach(() => employeeClient.stop());

const getComposer = page =>
  page.getByRole('textbox', { name: 'Message', exact: true });

test('starts a conversation with the keyboard alone', async ({ page }) => {
  await company.addEmployee('Amira Haddad');
  await signInToConsole(page, company.admin, '/chats');
  await page.getByRole('button', { name: 'New message' }).press('Enter');
  await expect(page.getByRole('combobox')).toBeFocused();

  await page.keyboard.type('jon');
  await expect(page.getByRole('option')).toHaveText([/Jonas Weber/]);
  await page.keyboard.press('Enter');
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type('Call the office');
  await page.keyboard.press('Enter');

  await expect.poll(employeeClient.getTexts).toEqual(['Call the office']);
});

test('counts a message in the rail and the tab title until it is read', async ({
  page,
}) => {
  await signInToConsole(page, company.admin, '/tasks');
  employeeClient.sendText(company.admin, 'On my way');
  await expect(page).toHaveTitle('(1) Tasks · Crewlight');

  await getRail(page)
    .getByRole('link', { name: 'Chats 1 unread message' })
    .click();
  await page.getByRole('option', { name: 'On my way' }).click();

  await expect(page).toHaveTitle('Chats · Crewlight');
});

test('shows markup in a message as text', async ({ page }) => {
  const markup = '<img src=x onerror=alert(1)><b>Urgent</b>';
  await signInToConsole(page, company.admin, conversationPath);

  employeeClient.sendText(company.admin, markup);

  await expect(page.getByRole('log')).toContainText(markup);
  await expect(page.getByRole('option')).toContainText(markup);
});

test('restores the open conversation after a reload', async ({ page }) => {
  employeeClient.sendText(company.admin, 'On my way');
  await signInToConsole(page, company.admin, '/chats');
  await page.getByRole('option', { name: 'Jonas Weber' }).click();
  await page.getByRole('log').waitFor();

  await page.reload();

  await expect(page.getByRole('log')).toContainText('On my way');
});

test('loads earlier messages when the conversation is scrolled to the top', async ({
  page,
}) => {
  for (let number = 1; number <= 60; number++) {
    employeeClient.sendText(company.admin, `Update ${number}.`);
  }
  await employeeClient.waitForMessageCount(60);
  await signInToConsole(page, company.admin, conversationPath);
  const log = page.getByRole('log');
  await expect(log).toContainText('Update 60.');

  await log.press('Home');

  await expect(log).toContainText('Update 1.');
});

test.describe('when the socket drops', () => {
  let isSocketBlocked;

  test.beforeEach(async ({ page }) => {
    let latestSocket;
    isSocketBlocked = false;
    await page.routeWebSocket(/socket\.io/, async socket => {
      latestSocket = socket;
      await (isSocketBlocked ? socket.close() : socket.connectToServer());
    });
    await signInToConsole(page, company.admin, conversationPath);
    await getComposer(page).fill('Call the office');
    // The composer accepts text before the first socket opens.
    await expect.poll(() => latestSocket).toBeDefined();

    isSocketBlocked = true;
    await latestSocket.close();
    await expect(
      page.getByText('Messages unavailable, retrying'),
    ).toBeVisible();
  });

  test('disables the composer', async ({ page }) => {
    await expect(getComposer(page)).toBeDisabled();
  });

  test('keeps the draft for sending after the reconnect', async ({ page }) => {
    isSocketBlocked = false;

    await clickButton(page, 'Send');

    await expect.poll(employeeClient.getTexts).toEqual(['Call the office']);
  });
});

test('sends a group message to each chosen person', async ({ page }) => {
  await company.addEmployee('Amira Haddad');
  await signInToConsole(page, company.admin, '/chats?dialog=group');

  await clickButton(page, 'Everyone 2');
  await getComposer(page).fill('The depot closes at four');
  await submitDialog(page, 'Send to 2 people');

  await expect(
    page.getByRole('option', { name: 'The depot closes at four' }),
  ).toHaveCount(2);
});

test('signs out with a draft only after a confirmation', async ({ page }) => {
  await signInToConsole(page, company.admin, conversationPath);
  await getComposer(page).fill('Call the office');

  await chooseAccountMenuItem(page, 'Sign out');
  await submitDialog(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
