import { screen } from '@testing-library/react-native';
import { StandInError } from '../../dev/api-stand-in/handler';
import { addUser, PASSWORD, startTestApi } from '../support/test-api';
import { startPhone } from '../support/test-phone';
import { fillField, pressButton } from '../support/user-actions';

const findSelectedTab = name =>
  screen.findByRole('tab', { name, selected: true });

async function renderSignedOut(role = 'manager') {
  const api = await startTestApi();
  const user = addUser(api, role);
  const phone = await startPhone(api);
  await phone.render();
  return { api, user, phone };
}

async function submitSignIn(login, password = PASSWORD) {
  await fillField('Login', login);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it.each([
    ['admin', 'Map'],
    ['manager', 'Map'],
    ['employee', 'My Day'],
  ])('opens the home screen of the %s role: %s', async (role, tabName) => {
    const { user } = await renderSignedOut(role);

    await submitSignIn(user.login);

    expect(await findSelectedTab(tabName)).toBeOnTheScreen();
  });

  it('marks empty fields and sends no request', async () => {
    const { api } = await renderSignedOut();

    await pressButton('Sign in');

    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
    expect(api.getRequestInputs('signIn')).toEqual([]);
  });

  it('keeps the input after a wrong password', async () => {
    const { user } = await renderSignedOut();

    await submitSignIn(user.login, 'wrong password');

    await screen.findByText('Login or password is incorrect.');
    expect(screen.getByLabelText('Login')).toHaveDisplayValue(user.login);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'wrong password',
    );
  });

  it('refuses a suspended company', async () => {
    const { api, user } = await renderSignedOut();
    api.data.company.serviceStatus = 'suspended';

    await submitSignIn(user.login);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Service is not active for your company.',
    );
  });

  it('says when the server is unreachable', async () => {
    const { user, phone } = await renderSignedOut();
    phone.setOnline(false);

    await submitSignIn(user.login);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Cannot reach the server/,
    );
  });

  it('reveals a typed password', async () => {
    await renderSignedOut();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  it('fills in a remembered password without offering to reveal it', async () => {
    const { user, phone } = await renderSignedOut();
    await phone.signIn(user);
    await phone.runtime.sessionService.signOut();

    await (await phone.restart()).render();

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue(
      PASSWORD,
    );
    expect(screen.queryByLabelText('Show password')).toBeNull();
  });

  it('asks for the password again when the saved one fails', async () => {
    const { api, user, phone } = await renderSignedOut();
    await phone.signIn(user);
    api.data.accounts[0].password = 'changed elsewhere';

    await (await phone.restart()).render();

    await screen.findByText('You were signed out. Sign in again.');
    expect(screen.getByLabelText('Login')).toHaveDisplayValue(user.login);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });
});

describe('activation', () => {
  async function submitActivation(api, code, password) {
    api.data.accounts[0].activationCode = 'VALID-CODE';
    await pressButton('I have an invitation code');
    await fillField('Invitation code', code);
    await fillField('New password', password);
    await pressButton('Activate and sign in');
  }

  it('signs the user in with the chosen password', async () => {
    const { api, user } = await renderSignedOut();

    await submitActivation(api, 'VALID-CODE', 'chosen password');

    await findSelectedTab('Map');
    expect(api.getRequestInputs('signIn')).toEqual([
      { login: user.login, password: 'chosen password' },
    ]);
  });

  it('explains a wrong code', async () => {
    const { api } = await renderSignedOut();

    await submitActivation(api, 'WRONG-CODE', 'chosen password');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /wrong, used or expired/,
    );
  });

  it('refuses a short password before it uses the code', async () => {
    const { api } = await renderSignedOut();

    await submitActivation(api, 'VALID-CODE', 'short');

    await screen.findByText('Use at least 8 characters.');
    expect(api.getRequestInputs('activateAccount')).toEqual([]);
  });

  it('does not send the used code again after a failed sign-in', async () => {
    const { api } = await renderSignedOut();
    api.handlers.signIn = jest
      .fn(api.handlers.signIn)
      .mockRejectedValueOnce(new StandInError(503, 'unavailable'));
    await submitActivation(api, 'VALID-CODE', 'chosen password');
    await screen.findByRole('alert');

    await pressButton('Activate and sign in');

    await findSelectedTab('Map');
    expect(api.getRequestInputs('activateAccount')).toHaveLength(1);
  });
});
