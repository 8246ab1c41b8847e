import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { addUser, startTestApi } from '../support/test-api';
import { renderSignedIn } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';

const NORTH = { id: randomUUID(), name: 'North' };

const buildEmployeeUnit = (name, teamId) =>
  buildUnit({
    name,
    teamId,
    kind: 'employee',
    source: 'app',
    deviceId: null,
    userId: randomUUID(),
  });

async function renderManagerApp() {
  const api = await startTestApi();
  addUser(api, 'employee');
  api.data.teams.push(NORTH);
  api.data.units.push(
    buildEmployeeUnit('Jonas Weber', NORTH.id),
    buildEmployeeUnit('Nora Klein', null),
  );
  await renderSignedIn(api, addUser(api, 'manager'));
}

async function selectTeam(name) {
  await pressButton('All teams');
  await pressControl('radio', name);
}

it('limits the unit list to a team', async () => {
  await renderManagerApp();
  await pressControl('tab', 'Units');
  await screen.findByText('Nora Klein');

  await selectTeam('North');

  expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Nora Klein')).toBeNull();
});

it('selects a whole team as the recipients of a group message', async () => {
  await renderManagerApp();
  await pressControl('tab', /Chats/);
  await pressButton('New message');
  await pressButton('Group message');

  await selectTeam('North');
  await pressControl('checkbox', 'Whole team 1');

  expect(screen.getByRole('checkbox', { name: /Jonas Weber/ })).toBeChecked();
  expect(
    screen.getByRole('button', { name: 'Send to 1 person' }),
  ).toBeOnTheScreen();
});
