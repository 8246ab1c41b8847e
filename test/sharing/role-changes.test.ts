import { resyncCache } from '@crewlight/client-core/realtime/live-updates';
import { waitFor } from '@testing-library/react-native';
import { addUser, startTestApi } from '../support/test-api';
import { startPhone } from '../support/test-phone';

async function signInAs(initialRole) {
  const api = await startTestApi();
  const user = addUser(api, initialRole);
  const { runtime, services, signIn } = await startPhone(api);
  await signIn(user);

  /** The server then disconnects the socket, and the reconnect causes a resync. */
  function changeRole(role) {
    user.role = role;
    runtime.store.dispatch(resyncCache());
  }

  return { sharing: runtime.sharing, location: services.location, changeRole };
}

it('stops locating an employee who becomes a manager', async () => {
  const { sharing, location, changeRole } = await signInAs('employee');
  await sharing.getSession().startShift();
  expect(location.isWatching()).toBe(true);

  changeRole('manager');

  await waitFor(() => expect(location.isWatching()).toBe(false));
});

it('lets a manager who becomes an employee start a shift', async () => {
  const { sharing, changeRole } = await signInAs('manager');

  changeRole('employee');

  const session = await waitFor(() => sharing.getSession());
  expect(await session.startShift()).toBe(true);
});
