import { fireEventAsync, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { startChatBackend } from '../support/chat-backend';
import { fillField, pressButton, pressControl } from '../support/user-actions';

const ADDRESS = {
  formattedAddress: 'Theaterstraße 25, Aachen',
  name: 'Theaterstraße 25',
  settlement: 'Aachen',
  precision: 'house' as const,
  lat: 50.7712,
  lon: 6.0901,
};

async function renderEditor() {
  const backend = await startChatBackend();
  backend.api.data.units.push(buildUnit());
  await backend.renderPhone(backend.manager);
  await pressButton('New task');
  return backend;
}

async function fillRequiredFields(title = 'Inspect heat pump') {
  await fillField('Title', title);
  await pressButton('Choose a person or vehicle');
  await pressControl('radio', /Jonas Weber/);
}

async function sendTask() {
  await pressButton('Send task');
  await screen.findByText('Task sent to Jonas Weber');
}

describe('the task editor', () => {
  it('sends a task to the assignee suggested for a typed address', async () => {
    const { api, employee } = await renderEditor();
    api.handlers.geocode = () => [ADDRESS];
    api.handlers.suggestAssignees = () => [
      {
        unitId: employee.unitId,
        distanceM: 1_500,
        durationS: 240,
        openTaskCount: 2,
      },
    ];

    await fillField('Title', 'Inspect heat pump');
    await fillField('Place', 'theaterstr 25');
    await pressButton(/Theaterstraße 25/);
    await pressControl('radio', /Jonas Weber.*1\.5.km · 2 open tasks.*4.min/);
    await sendTask();

    expect(api.getRequestInputs('createTask')).toMatchObject([
      {
        unitId: employee.unitId,
        targetAddress: ADDRESS.formattedAddress,
        targetLat: ADDRESS.lat,
        targetLon: ADDRESS.lon,
      },
    ]);
  });

  it('keeps a typed house number that the map lacks', async () => {
    const { api } = await renderEditor();
    api.handlers.geocode = () => [
      {
        ...ADDRESS,
        formattedAddress: 'Theaterstraße, Aachen',
        name: 'Theaterstraße',
        precision: 'street',
        unmappedHouseNumber: '25b',
      },
    ];

    await fillRequiredFields();
    await fillField('Place', 'theaterstr 25b');
    await pressButton(/Number not on the map/);
    await sendTask();

    expect(api.data.tasks).toMatchObject([
      { targetAddress: 'Theaterstraße no. 25b, Aachen' },
    ]);
  });

  it('sends an address as typed when no map is loaded', async () => {
    const { api } = await renderEditor();
    api.handlers.geocode = () => {
      throw new StandInError(409, 'mapNotLoaded');
    };

    await fillRequiredFields();
    await fillField('Place', 'Old mill, rear gate');
    await sendTask();

    expect(api.data.tasks).toMatchObject([
      { targetAddress: 'Old mill, rear gate', targetLat: null },
    ]);
  });

  it.each([
    ['a blank', '  ', 'Fill in this field.'],
    ['an over-long', 'x'.repeat(121), 'Use at most 120 characters.'],
  ])(
    'refuses %s title and keeps the input',
    async (_description, title, expectedMessage) => {
      await renderEditor();
      await fillRequiredFields(title);

      await pressButton('Send task');

      expect(await screen.findByRole('alert')).toHaveTextContent(
        expectedMessage,
      );
      expect(screen.getByLabelText('Title')).toHaveProp('value', title);
    },
  );

  it('refuses a due time in the past', async () => {
    const { api } = await renderEditor();
    await fillRequiredFields();
    await pressButton(/^Due/);
    await fireEventAsync(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date('2020-01-12'),
    );

    await pressButton('Send task');

    await screen.findAllByText('Choose a time in the future.');
    expect(api.data.tasks).toEqual([]);
  });

  it('retries a failed submission with the same task id', async () => {
    const { api } = await renderEditor();
    api.handlers.createTask = jest
      .fn(api.handlers.createTask)
      .mockImplementationOnce(() => {
        throw new StandInError(503, 'unavailable');
      });
    await fillRequiredFields();
    await pressButton('Send task');
    await screen.findByRole('alert');

    await sendTask();

    const [firstInput, secondInput] = api.getRequestInputs('createTask');
    expect(secondInput).toEqual(firstInput);
  });

  it('disables a vehicle without a driver and gives the reason', async () => {
    await renderEditor();

    await pressButton('Choose a person or vehicle');

    expect(
      await screen.findByRole('radio', { name: /Van 04.*No driver/ }),
    ).toBeDisabled();
  });
});

describe("Android's back button in the place picker", () => {
  const pressAndroidBack = () =>
    fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

  beforeEach(async () => {
    await renderEditor();
    await pressButton('Pick on the map');
  });

  it('closes the picker', async () => {
    await pressAndroidBack();

    expect(screen.queryByLabelText('Search for an address')).toBeNull();
  });

  it('only clears the search while there is one', async () => {
    await fillField('Search for an address', 'M');

    await pressAndroidBack();

    expect(screen.getByLabelText('Search for an address')).toHaveDisplayValue(
      '',
    );
  });
});
