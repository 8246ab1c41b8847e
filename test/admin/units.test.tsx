import { screen } from '@testing-library/react-native';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { openAdmin } from '../support/open-settings';
import {
  fillField,
  pressButton,
  pressSheetButton,
} from '../support/user-actions';

async function addTracker(deviceId) {
  await pressButton('Add a tracker');
  await fillField('Name', 'Van 09');
  await fillField('Device ID', deviceId);
  await pressButton('Add tracker');
}

async function addBasicPhone(phoneNumber) {
  await pressButton('Add a basic phone');
  await fillField('Name', 'Otto Brandt');
  await fillField('Phone number', phoneNumber);
  await pressButton('Add and ask for consent');
}

async function openTracker() {
  const context = await openAdmin(api =>
    api.data.units.push(buildUnit({ name: 'Van 04', deviceId: '356000' })),
  );
  await pressButton('Units');
  await pressButton('Van 04');
  return context;
}

it('adds a tracker as a vehicle, without the spaces around its id', async () => {
  const { api } = await openAdmin();

  await addTracker(' 356938035643809 ');

  await screen.findByText('Van 09 was added');
  expect(api.getRequestInputs('addUnit')).toEqual([
    {
      source: 'tracker',
      kind: 'vehicle',
      name: 'Van 09',
      deviceId: '356938035643809',
    },
  ]);
});

it('says when a device id is taken', async () => {
  const { api } = await openAdmin();
  api.handlers.addUnit = () =>
    Promise.reject(
      new StandInError(409, 'deviceIdTaken', { field: 'deviceId' }),
    );

  await addTracker('356938035643809');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A tracker with this ID is already registered.',
  );
});

it('shows a new basic phone as waiting for consent', async () => {
  await openAdmin();

  await addBasicPhone('+49 151 2345 6789');

  expect(await screen.findByText('Waiting for consent')).toBeOnTheScreen();
});

it('refuses a phone number without a country code', async () => {
  const { api } = await openAdmin();

  await addBasicPhone('0151 2345 6789');

  expect(await screen.findByRole('alert')).toHaveTextContent(/country code/);
  expect(api.getRequestInputs('addUnit')).toEqual([]);
});

it('explains the format when the server refuses a phone number', async () => {
  const { api } = await openAdmin();
  api.handlers.addUnit = () =>
    Promise.reject(
      new StandInError(400, 'invalidInput', { field: 'phoneNumber' }),
    );

  await addBasicPhone('+49 1');

  expect(await screen.findByRole('alert')).toHaveTextContent(/full number/);
});

it('shows the new name after renaming a unit', async () => {
  await openTracker();

  await pressButton('Rename');
  await fillField('Name', 'Service van');
  await pressButton('Save');

  expect(await screen.findByText('Service van')).toBeOnTheScreen();
});

it('drops a removed unit from the list', async () => {
  await openTracker();

  await pressButton('Remove unit');
  await pressSheetButton('Remove Van 04?', 'Remove unit');

  expect(await screen.findByText('No units yet')).toBeOnTheScreen();
});

it('sends no request when the removal is cancelled', async () => {
  const { api } = await openTracker();

  await pressButton('Remove unit');
  await pressButton('Cancel');

  expect(screen.queryByText('Remove Van 04?')).toBeNull();
  expect(api.getRequestInputs('removeUnit')).toEqual([]);
});

it('files a deletion request for a removed basic phone', async () => {
  const phone = buildUnit({
    name: 'Otto Brandt',
    source: 'network',
    archivedAt: new Date().toISOString(),
  });
  const { api } = await openAdmin();
  api.handlers.listArchivedUnits = () => [phone];

  await pressButton('Removed units');
  await pressButton('Otto Brandt');
  await pressSheetButton('Add to the queue');

  await screen.findByText('Added to the deletion queue');
  expect(api.getRequestInputs('requestDeletion')).toEqual([
    { unitId: phone.id },
  ]);
});

it("groups the digits of a basic phone's number", async () => {
  const basicPhone = buildUnit({
    source: 'network',
    deviceId: null,
    phoneNumber: '+34612345678',
  });
  await openAdmin(api => api.data.units.push(basicPhone));

  await pressButton('Units');

  expect(await screen.findByText(/\+34 612 34 56 78$/)).toBeOnTheScreen();
});
