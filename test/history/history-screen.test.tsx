import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  buildSampleFixes,
  buildSampleTrack,
} from '../../client-core/test/support/track-factories';
import { buildLocatedUnit } from '../../client-core/test/support/unit-factories';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { renderFleet } from '../support/render-fleet';
import { pressButton, pressControl } from '../support/user-actions';

const van = buildLocatedUnit({ name: 'Van 04' });
const crane = buildUnit({ name: 'Crane' });
const fixes = buildSampleFixes();

/** The fixes come in two pages. */
const TRACK_HANDLERS = {
  getTrack: () => buildSampleTrack(),
  listFixes: ({ cursor }) =>
    cursor
      ? { fixes: fixes.slice(1), nextCursor: null }
      : { fixes: fixes.slice(0, 1), nextCursor: fixes[0].recordedAt },
};

async function openHistory(handlers = {}) {
  const fleet = await renderFleet([van, crane], { handlers });
  await pressButton('Van 04, Stopped');
  await pressButton('History of Van 04');
  await screen.findByRole('button', { name: /^Change period/ });
  return fleet;
}

function getMidnight(dayOffset) {
  return new Date(
    new Date().setUTCHours(24 * dayOffset, 0, 0, 0),
  ).toISOString();
}

async function expectTrackRequest(api, expectedInput) {
  await waitFor(() =>
    expect(api.getRequestInputs('getTrack')).toContainEqual(expectedInput),
  );
}

async function pickTime(limitName, time) {
  await fireEventAsync.press(await screen.findByText(limitName));
  await fireEventAsync(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(time),
  );
}

describe('range', () => {
  it('starts with today', async () => {
    const { api } = await openHistory();

    await expectTrackRequest(api, {
      id: van.id,
      from: getMidnight(0),
      to: getMidnight(1),
    });
  });

  it('says when it holds no fixes', async () => {
    await openHistory();

    expect(await screen.findByText('No movement recorded')).toBeOnTheScreen();
  });

  it('stays the same for another unit', async () => {
    const { api } = await openHistory();
    await pressButton('Previous period');

    await pressButton('Change unit, Van 04');
    await pressButton(/Crane/);

    await expectTrackRequest(api, {
      id: crane.id,
      from: getMidnight(-1),
      to: getMidnight(0),
    });
  });

  it('takes a preset', async () => {
    const { api } = await openHistory();
    await pressButton(/^Change period/);

    await pressControl('checkbox', '31 days');

    await expectTrackRequest(api, {
      id: van.id,
      from: getMidnight(-30),
      to: getMidnight(1),
    });
  });

  it('takes a start and an end time', async () => {
    const range = {
      from: '2026-01-12T08:15:00.000Z',
      to: '2026-01-13T17:30:00.000Z',
    };
    const { api } = await openHistory();
    await pressButton(/^Change period/);

    await pickTime('From', range.from);
    await pickTime('To', range.to);
    await pressButton('Show history');

    await expectTrackRequest(api, { id: van.id, ...range });
  });

  it('refuses 32 days and says why', async () => {
    await openHistory();
    await pressButton(/^Change period/);

    await pickTime('From', getMidnight(-31));

    expect(screen.getByText('Choose 31 days or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show history' })).toBeDisabled();
  });
});

describe('playback', () => {
  it('plays through every fix of a leg in order', async () => {
    const { map } = await openHistory(TRACK_HANDLERS);

    await pressButton('Play');

    await waitFor(() => {
      const cursorLabels = new Set(
        map.renderedMarkerLabels.filter(label =>
          label.startsWith('Position at'),
        ),
      );
      expect([...cursorLabels].slice(0, 3)).toEqual([
        'Position at 08:00',
        'Position at 08:01',
        'Position at 08:02',
      ]);
    });
  });

  it('moves the map cursor to a pressed timeline row', async () => {
    await openHistory(TRACK_HANDLERS);

    await pressButton(/No data for 20 min/);

    expect(screen.getByLabelText('Position at 08:22')).toBeOnTheScreen();
  });

  it('moves the scrubber to a pressed stop marker', async () => {
    await openHistory(TRACK_HANDLERS);

    await pressButton('Stop 1');

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: /08:02$/,
    });
  });

  it("steps to the next fix on a screen reader's increment", async () => {
    await openHistory(TRACK_HANDLERS);
    await pressButton('Stop 1');

    await fireEventAsync(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Position at 08:22')).toBeOnTheScreen();
  });

  it('reports fixes that fail to load', async () => {
    await openHistory({
      ...TRACK_HANDLERS,
      listFixes: () => Promise.reject(new StandInError(500, 'internalError')),
    });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Something went wrong/,
    );
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('collapses the expanded timeline with the back button', async () => {
    await openHistory();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Timeline');
    const [, pressBack] = addListener.mock.lastCall;

    await act(async () => pressBack());

    expect(screen.getByRole('button', { name: 'Timeline' })).toBeCollapsed();
  });
});
