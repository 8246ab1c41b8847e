import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildLocatedUnit,
  getOffsetPoint,
} from '../../client-core/test/support/unit-factories';
import { buildUnit } from '../../dev/api-stand-in/factories';
import { StandInError } from '../../dev/api-stand-in/handler';
import { addCleanup } from '../support/cleanup';
import { renderFleet } from '../support/render-fleet';
import { fillField, pressButton, pressControl } from '../support/user-actions';

const stoppedVan = buildLocatedUnit({ name: 'Van 04' });
const movingCrane = buildLocatedUnit(
  { name: 'Crane', status: 'moving' },
  getOffsetPoint(2_000),
);

async function expectUnitMarkers(expectedLabels) {
  await waitFor(() => {
    const markers = screen.queryAllByLabelText(/, (Moving|Stopped|Offline)$/);
    expect(
      markers.map(marker => marker.props.accessibilityLabel).sort(),
    ).toEqual(expectedLabels);
  });
}

describe('filters', () => {
  it('shows only the markers that match the search', async () => {
    await renderFleet([stoppedVan, movingCrane]);

    await fillField('Search by name', 'van');

    await expectUnitMarkers(['Van 04, Stopped']);
  });

  it('moves the camera to the match of a search', async () => {
    const { map } = await renderFleet([stoppedVan, movingCrane]);

    await fillField('Search by name', 'crane');

    await waitFor(() =>
      expect(map.requestedCameras.at(-1).center.lat).toBeCloseTo(
        movingCrane.position.lat,
        5,
      ),
    );
  });

  it('shows only the markers of a selected status', async () => {
    await renderFleet([stoppedVan, movingCrane]);

    await pressControl('checkbox', 'Moving 1');

    await expectUnitMarkers(['Crane, Moving']);
  });

  it('offers to clear a search without matches', async () => {
    await renderFleet([stoppedVan, movingCrane]);
    await fillField('Search by name', 'bus');

    await pressButton('Clear filters');

    await expectUnitMarkers(['Crane, Moving', 'Van 04, Stopped']);
  });
});

describe('sheet', () => {
  it('lists every unit of a pressed cluster', async () => {
    await renderFleet([
      stoppedVan,
      buildLocatedUnit({ name: 'Van 07' }),
      movingCrane,
    ]);

    await pressButton('2 units');

    expect(
      await screen.findAllByRole('button', { name: /^History of/ }),
    ).toHaveLength(2);
  });

  it("opens a row's History in a narrow window", async () => {
    const window = Dimensions.get('window');
    Dimensions.set({ window: { ...window, width: 360, fontScale: 1.3 } });
    addCleanup(() => Dimensions.set({ window }));
    await renderFleet([stoppedVan, buildLocatedUnit({ name: 'Van 07' })]);

    await pressButton('2 units');
    await pressButton('History of Van 07');

    expect(
      await screen.findByRole('button', { name: 'Change unit, Van 07' }),
    ).toBeOnTheScreen();
  });

  it('reaches the History of a unit that is not on the map', async () => {
    await renderFleet([stoppedVan, buildUnit({ name: 'Van 11' })]);

    await pressButton('Not on map (1)');
    await pressButton('History of Van 11');

    expect(
      await screen.findByRole('button', { name: 'Change unit, Van 11' }),
    ).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('gives a manager of an empty company no Add button', async () => {
    await renderFleet([]);

    expect(await screen.findByText('No units yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
  });

  it('loads the units on Retry after a server error', async () => {
    const listUnits = () =>
      Promise.reject(new StandInError(500, 'internalError'));
    const { api } = await renderFleet([], { handlers: { listUnits } });
    api.handlers.listUnits = () => [stoppedVan];

    await pressButton('Retry');

    await expectUnitMarkers(['Van 04, Stopped']);
  });

  it('keeps the markers, and says that they are saved data, while offline', async () => {
    const { phone } = await renderFleet([stoppedVan]);

    phone.setOnline(false);

    expect(await screen.findByText(/^Showing saved data/)).toBeOnTheScreen();
    await expectUnitMarkers(['Van 04, Stopped']);
  });

  it('shows the list without mounting a map that is unavailable', async () => {
    await renderFleet([stoppedVan], { map: { isAvailable: false } });

    expect(await screen.findByText('Van 04')).toBeOnTheScreen();
    expect(screen.queryByTestId('base-map')).toBeNull();
  });

  it('returns from the list to the map on Retry', async () => {
    const { map } = await renderFleet([stoppedVan], {
      map: { isFailing: true },
    });
    map.isFailing = false;

    await pressButton('Retry');

    await expectUnitMarkers(['Van 04, Stopped']);
  });
});

it('closes the sheet of a point when the search changes', async () => {
  await renderFleet([buildLocatedUnit({ name: 'Van 04' })]);
  await pressButton('Van 04, Stopped');
  await screen.findByText('1 unit here');

  await fillField('Search by name', 'Crane');

  expect(screen.queryByText('1 unit here')).toBeNull();
});
