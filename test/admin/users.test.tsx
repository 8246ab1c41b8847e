import { screen } from '@testing-library/react-native';
import { buildTask } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { ACTIVATION_CODE } from '../../dev/api-stand-in/handlers/admin-handlers';
import { openAdmin } from '../support/open-settings';
import { addUser } from '../support/test-api';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
} from '../support/user-actions';

async function inviteManager() {
  await pressButton('Invite a person');
  await fillField('Name', 'Nora Klein');
  await fillField('Login', 'nora.klein');
  await pressControl('radio', 'Manager');
  await pressButton('Create invitation');
}

async function openUser(displayName) {
  const context = await openAdmin(api => addUser(api, 'employee'));
  await pressButton('Users');
  await pressButton(displayName);
  return context;
}

it('invites a user with the chosen role and shows the code', async () => {
  const { api } = await openAdmin();

  await inviteManager();

  expect(await screen.findByText(ACTIVATION_CODE)).toBeOnTheScreen();
  expect(api.getRequestInputs('inviteUser')).toEqual([
    { displayName: 'Nora Klein', login: 'nora.klein', role: 'manager' },
  ]);
});

it('shares the code and the login', async () => {
  const { phone } = await openAdmin();
  await inviteManager();

  await pressButton('Share code');

  const [message] = phone.services.externalApps.shareText.mock.lastCall;
  expect(message).toContain(ACTIVATION_CODE);
  expect(message).toContain('nora.klein');
});

it('keeps the invitation form when the login is taken', async () => {
  const { api } = await openAdmin();
  api.handlers.inviteUser = () =>
    Promise.reject(new StandInError(409, 'loginTaken', { field: 'login' }));

  await inviteManager();

  await screen.findByText('This login is taken. Choose another.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Klein');
});

it('shows a new code after a password reset', async () => {
  await openUser('Jonas Weber');

  await pressButton('Reset password');
  await pressSheetButton(
    'Reset the password of Jonas Weber?',
    'Reset password',
  );

  expect(await screen.findByText(ACTIVATION_CODE)).toBeOnTheScreen();
});

it('changes a role after a confirmation', async () => {
  await openUser('Jonas Weber');

  await pressButton('Role');
  await pressControl('radio', 'Manager');
  await pressButton('Change role');

  expect(
    await screen.findByRole('button', { name: 'Manager' }),
  ).toBeOnTheScreen();
});

it('explains why the last admin cannot give up the role', async () => {
  const { api } = await openUser('Ines Vogel');
  api.handlers.updateUser = () =>
    Promise.reject(new StandInError(409, 'lastAdmin'));

  await pressButton('Role');
  await pressControl('radio', 'Manager');
  await pressButton('Change role');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs an admin/);
});

it('offers to reactivate a deactivated user', async () => {
  await openUser('Jonas Weber');

  await pressButton('Deactivate account');
  await pressSheetButton('Deactivate Jonas Weber?', 'Deactivate account');

  expect(
    await screen.findByRole('button', { name: 'Reactivate account' }),
  ).toBeOnTheScreen();
});

it("names an employee's open tasks before deactivation", async () => {
  await openAdmin(api => {
    const { id, unitId } = addUser(api, 'employee');
    api.data.tasks.push(buildTask({ unitId, assigneeId: id }));
  });
  await pressButton('Users');
  await pressButton('Jonas Weber');

  await pressButton(/Deactivate account/);

  expect(await screen.findByText(/still have 1 open task/)).toBeOnTheScreen();
});

it("says which of a manager's tasks a deactivation cancels", async () => {
  await openAdmin(api => addUser(api, 'manager'));
  await pressButton('Users');
  await pressButton('Marta Roth');

  await pressButton(/Deactivate account/);

  expect(
    await screen.findByText(/deactivated users are cancelled/),
  ).toBeOnTheScreen();
});
