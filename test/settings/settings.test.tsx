import { draftChanged } from '@crewlight/client-core/chat/outbox-slice';
import { screen } from '@testing-library/react-native';
import { openSettings } from '../support/open-settings';
import { PASSWORD } from '../support/test-api';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
} from '../support/user-actions';

async function submitPasswordChange(currentPassword) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'another password');
  await pressButton('Save password');
}

it('does not offer Admin to a manager', async () => {
  await openSettings('manager');

  await screen.findByText('Marta Roth');
  expect(screen.queryByRole('button', { name: 'Admin' })).toBeNull();
});

it('applies the light theme', async () => {
  await openSettings('manager');

  await pressButton('Theme');
  await pressControl('radio', 'Light');

  expect(screen.getByText('Marta Roth')).toHaveStyle({ color: '#111111' });
});

it('keeps the distance unit across a restart', async () => {
  const { phone } = await openSettings('manager');
  await pressButton('Distances');
  await pressControl('radio', 'Miles');

  await (await phone.restart()).render();
  await pressButton('Settings');

  expect(await screen.findByText('Miles')).toBeOnTheScreen();
});

it('remembers a changed password', async () => {
  const { phone } = await openSettings('manager');

  await submitPasswordChange(PASSWORD);

  await screen.findByRole('switch', { name: 'Remember me' });
  expect(phone.runtime.sessionService.getSavedCredentials().password).toBe(
    'another password',
  );
});

it('marks a wrong current password', async () => {
  await openSettings('manager');

  await submitPasswordChange('wrong password');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is not your current password.',
  );
});

it('keeps typed text when the user declines to discard it', async () => {
  await openSettings('manager');
  await pressButton('Change password');
  await fillField('New password', 'half typed');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'half typed',
  );
});

it('leaves a form when the user discards its text', async () => {
  await openSettings('manager');
  await pressButton('Change password');
  await fillField('New password', 'half typed');

  await pressButton('Back');
  await pressButton('Discard');

  expect(
    await screen.findByRole('switch', { name: 'Remember me' }),
  ).toBeOnTheScreen();
});

it('signs out to a blank form when Remember me is off', async () => {
  await openSettings('manager');
  await pressControl('switch', 'Remember me');

  await pressButton('Sign out');
  await pressSheetButton('Sign out?', 'Sign out');

  expect(await screen.findByLabelText('Login')).toHaveDisplayValue('');
});

it('warns of queued fixes before signing out', async () => {
  const { phone } = await openSettings('employee');
  phone.setOnline(false);
  await pressButton('Start shift');
  await pressButton('Agree and start shift');
  await screen.findByRole('button', { name: 'Stop shift' });
  phone.services.location.emitPosition({ lat: 52.05, lon: 7.35 });

  await pressControl('tab', 'Settings');
  await pressButton('Sign out');

  expect(
    await screen.findByText('1 position is not uploaded yet'),
  ).toBeOnTheScreen();
});

it('warns of a chat draft before signing out', async () => {
  const { phone } = await openSettings('employee');
  phone.runtime.store.dispatch(
    draftChanged({ recipientId: 'manager', text: 'Running late' }),
  );

  await pressButton('Sign out');

  expect(await screen.findByText(/unsent message or draft/)).toBeOnTheScreen();
});
