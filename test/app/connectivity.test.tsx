import { selectSocketState } from '@crewlight/client-core/realtime/connection-slice';
import { screen, waitFor } from '@testing-library/react-native';
import { startFakeSocketServer } from '../fakes/fake-socket-server';
import { openSettings } from '../support/open-settings';
import { pressButton } from '../support/user-actions';

const getSocketState = ({ runtime }) =>
  selectSocketState(runtime.store.getState());

async function openConnectedSettings() {
  const { phone } = await openSettings('manager', api => {
    api.handlers.listAccessEvents = () => ({ events: [], nextCursor: null });
    startFakeSocketServer(api, {});
  });
  await waitFor(() => expect(getSocketState(phone)).toBe('connected'));
  return phone;
}

it('closes the socket as soon as the phone reports no network', async () => {
  const phone = await openConnectedSettings();

  phone.services.connectivity.setOnline(false);

  expect(getSocketState(phone)).toBe('disconnected');
});

it.each([
  ['Tracking notice', 'Version 1'],
  ['Account activity', 'Nothing so far'],
])(
  'reloads the failed screen "%s" when the network returns',
  async (screenName, expectedText) => {
    const phone = await openConnectedSettings();
    phone.setOnline(false);
    await pressButton(screenName);
    await screen.findByText('Could not load this');

    phone.setOnline(true);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
