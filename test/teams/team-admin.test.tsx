import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { openAdmin } from '../support/open-settings';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
} from '../support/user-actions';

const NORTH_ID = randomUUID();

async function openTeams() {
  const { api } = await openAdmin(({ data }) => {
    data.teams.push({ id: NORTH_ID, name: 'North' });
    data.units.push(buildUnit({ name: 'Van 04', teamId: NORTH_ID }));
  });
  await pressButton('Teams');
  return api;
}

it('creates a team with a unit from another team', async () => {
  const api = await openTeams();
  await pressButton('New team');
  await fillField('Team name', 'South');
  await pressControl('checkbox', /Van 04/);
  await screen.findByText('Moves from North');

  await pressButton('Create team');

  await screen.findByText('No members yet');
  expect(api.getRequestInputs('createTeam')).toEqual([
    { name: 'South', unitIds: [api.data.units[0].id] },
  ]);
});

it('sends no members with a rename', async () => {
  const api = await openTeams();
  await pressButton('North');
  await fillField('Team name', 'Coast');

  await pressButton('Save team');

  await screen.findByText('Coast');
  expect(api.getRequestInputs('updateTeam')).toEqual([
    { id: NORTH_ID, teamChanges: { name: 'Coast' } },
  ]);
});

it('removes a member', async () => {
  const api = await openTeams();
  await pressButton('North');
  await pressControl('checkbox', /Van 04/);

  await pressButton('Save team');

  await screen.findByText('No members yet');
  expect(api.data.units[0].teamId).toBeNull();
});

it('keeps the form when the name is taken', async () => {
  const api = await openTeams();
  api.handlers.createTeam = () => {
    throw new StandInError(409, 'teamNameTaken', { field: 'name' });
  };
  await pressButton('New team');
  await fillField('Team name', 'north');

  await pressButton('Create team');

  await screen.findByText('Another team already has this name.');
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('north');
});

it('deletes a team after a confirmation', async () => {
  const api = await openTeams();
  await pressButton('North');

  await pressButton('Delete team');
  await pressSheetButton('Delete North?', 'Delete team');

  await screen.findByText('No teams yet');
  expect(api.data.teams).toEqual([]);
});
