import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from '../support/open-settings';
import { startTestApi } from '../support/test-api';
import { renderAppAs, startPhone } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';

/** Leaves the app for the system's settings, and returns. */
async function changeDeviceLanguage({ services }, languageTag) {
  await act(async () => services.appState.setForeground(false));
  services.locale.getLanguageTags = () => [languageTag];
  await act(async () => services.appState.setForeground(true));
}

it('shows the open screen in a newly chosen language', async () => {
  await openSettings('manager');

  await pressButton('Language');
  await pressControl('radio', 'Español');

  expect(await screen.findByText('Apariencia')).toBeOnTheScreen();
});

it("clears the sign-in form's errors, which are in the previous language", async () => {
  await (await startPhone(await startTestApi())).render();
  await pressButton('Sign in');
  await screen.findAllByText('Fill in this field.');

  await pressButton('English');
  await pressControl('radio', 'Español');

  await screen.findByText('Hola de nuevo');
  expect(screen.queryAllByText('Fill in this field.')).toEqual([]);
});

it("clears the activation form's errors, which are in the previous language", async () => {
  const phone = await startPhone(await startTestApi());
  await phone.render();
  await pressButton('I have an invitation code');
  await pressButton('Activate and sign in');
  await screen.findAllByText('Fill in this field.');

  await changeDeviceLanguage(phone, 'es-MX');

  await screen.findByText('Activa tu cuenta');
  expect(screen.queryAllByText('Fill in this field.')).toEqual([]);
});

it('keeps the language across a restart', async () => {
  const { phone } = await openSettings('manager');
  await pressButton('Language');
  await pressControl('radio', 'Русский');

  await (await phone.restart()).render();

  expect(await screen.findByRole('tab', { name: 'Карта' })).toBeOnTheScreen();
});

it("follows a change of the device's language", async () => {
  const { phone } = await openSettings('manager');

  await changeDeviceLanguage(phone, 'es-MX');

  expect(await screen.findByText('Apariencia')).toBeOnTheScreen();
});

it('translates the sharing notice of a running shift', async () => {
  const { phone } = await renderAppAs('employee');
  const getNotice = () => phone.services.notifications.getState().sharingNotice;
  await pressButton('Start shift');
  await pressButton('Agree and start shift');
  await waitFor(() => expect(getNotice()).not.toBeNull());

  await changeDeviceLanguage(phone, 'ru-RU');

  await waitFor(() =>
    expect(getNotice()).toMatchObject({
      title: 'Геопозиция передаётся',
      stopLabel: 'Завершить смену',
    }),
  );
});
