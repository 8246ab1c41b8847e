import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  buildLine,
  buildSampleTrack,
} from '../../client-core/test/support/track-factories';
import {
  applyFix,
  buildLocatedUnit,
  getOffsetPoint,
} from '../../client-core/test/support/unit-factories';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { renderFleet } from '../support/render-fleet';
import { fillField, pressButton, pressControl } from '../support/user-actions';

const van = buildLocatedUnit(
  { name: 'Van 04' },
  { accuracyM: 50, batteryPct: 72 },
);
const basicPhone = buildUnit({
  name: 'Nora Klein',
  kind: 'employee',
  source: 'network',
  phoneNumber: '+4915112345678',
  consentState: 'granted',
});

async function openUnitDetail(unit, handlers = {}) {
  const fleet = await renderFleet([unit], { handlers });
  await pressControl('tab', 'Units');
  await pressButton(new RegExp(unit.name));
  await screen.findByText('Accuracy');
  return fleet;
}

describe('Unit detail', () => {
  it('shows the address, accuracy, battery and source of the last fix', async () => {
    await openUnitDetail(van);

    for (const text of ['Markt 5, Veldmark', '±50 m', '72%', 'Tracker']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('lets a manager rename the unit', async () => {
    const { api } = await openUnitDetail({ ...van });

    await pressButton('Rename');
    await fillField('Name', 'Van 05');
    await pressButton('Save');

    await waitFor(() =>
      expect(api.data.units).toMatchObject([{ name: 'Van 05' }]),
    );
  });

  it('requests the unit, so that the server logs the view', async () => {
    const { api } = await openUnitDetail(van);

    await waitFor(() =>
      expect(api.getRequestInputs('getUnit')).toEqual([van.id]),
    );
  });

  it("shows today's distance and moving time", async () => {
    await openUnitDetail(van, { getTrack: () => buildSampleTrack() });

    expect(await screen.findByText('3.5 km')).toBeOnTheScreen();
    expect(screen.getByText('3 min')).toBeOnTheScreen();
  });

  it('says that today has no movement when the track is empty', async () => {
    await openUnitDetail(van);

    expect(await screen.findByText('No movement recorded')).toBeOnTheScreen();
  });

  it('follows live updates', async () => {
    const { publishUnit } = await openUnitDetail(van);

    publishUnit(applyFix(van, { speedKmh: 42 }));

    expect(await screen.findByText('42 km/h')).toBeOnTheScreen();
  });

  it('says that a fix too coarse to draw is approximate', async () => {
    await openUnitDetail(
      applyFix(basicPhone, { accuracyM: 800, isDrawn: false }),
    );

    expect(
      await screen.findByText('Approximate, within 800 m of Markt 5'),
    ).toBeOnTheScreen();
  });

  it('disables Message for a vehicle without a driver', async () => {
    await openUnitDetail(van);

    expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
  });
});

describe('Locate now', () => {
  it('counts down to the next request', async () => {
    const requestPosition = () => ({
      ...basicPhone,
      nextPositionRequestAt: new Date(Date.now() + 5 * 60_000).toISOString(),
    });
    await openUnitDetail(basicPhone, { requestPosition });

    await pressButton('Locate now');

    expect(
      await screen.findByText(/^Locate again in 4:\d\d$/),
    ).toBeOnTheScreen();
  });

  it('stays available after the gateway refuses a request', async () => {
    const requestPosition = () =>
      Promise.reject(new StandInError(502, 'gatewayUnavailable'));
    await openUnitDetail(basicPhone, { requestPosition });

    await pressButton('Locate now');
    await screen.findByText('The mobile network did not answer. Try again.');

    expect(screen.getByRole('button', { name: 'Locate now' })).toBeEnabled();
  });

  it('is not offered until the subscriber agrees', async () => {
    await openUnitDetail({ ...basicPhone, consentState: 'pending' });

    expect(screen.getByText(/once its owner agrees/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Locate now' })).toBeNull();
  });
});

describe('Route', () => {
  const destination = getOffsetPoint(1_000);

  it('shows the distance and time by road to a typed address', async () => {
    await openUnitDetail(van, {
      geocode: () => [
        {
          ...destination,
          formattedAddress: 'Hafenweg 2',
          name: 'Hafenweg 2',
          settlement: null,
          precision: 'house',
        },
      ],
      getRoadRoute: () => ({
        distanceM: 1_500,
        durationS: 240,
        polyline: buildLine(0, 1_000).encodedLine,
      }),
    });
    await pressButton('Route');

    await fillField('Search for an address', 'hafenweg');
    await pressButton('Hafenweg 2');

    expect(await screen.findByText('1.5 km')).toBeOnTheScreen();
    expect(screen.getByText('4 min')).toBeOnTheScreen();
  });

  it('draws no line to a pressed point outside the imported map', async () => {
    await openUnitDetail(van, {
      getRoadRoute: () => Promise.reject(new StandInError(422, 'outsideMap')),
    });
    await pressButton('Route');

    await fireEventAsync.press(screen.getByTestId('base-map'), destination);

    expect(
      await screen.findByText(/outside the area of your map/),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('map-line')).toBeNull();
  });
});
