import { describeUnit } from '@crewlight/client-core/units/unit-description';
import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  applyFix,
  buildUnitGrid,
  getOffsetPoint,
  ORIGIN,
} from '../../client-core/test/support/unit-factories';
import { renderFleet } from '../support/render-fleet';
import { pressControl } from '../support/user-actions';

jest.mock('@crewlight/client-core/units/unit-description', () => {
  const actualModule = jest.requireActual(
    '@crewlight/client-core/units/unit-description',
  );
  return { ...actualModule, describeUnit: jest.fn(actualModule.describeUnit) };
});

const units = buildUnitGrid(2_000, 300);
const movedUnit = {
  ...applyFix(units[0], getOffsetPoint(-20)),
  status: 'moving',
};

/** From zoom 13 the units are over 50 pixels apart, so only the marker limit can cluster them. */
function moveCamera(center, zoom) {
  return fireEventAsync(screen.getByTestId('base-map'), 'cameraChange', {
    center,
    zoom,
  });
}

beforeEach(() => {
  // Rows also render when the age of their fix changes.
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(movedUnit.lastFix.recordedAt));
});
afterEach(() => Date.now.mockRestore());

it('mounts at most 300 markers for 2,000 units', async () => {
  await renderFleet(units);

  await moveCamera(getOffsetPoint(6_600, 6_600), 13);

  expect(screen.getAllByTestId('map-marker').length).toBeLessThanOrEqual(300);
});

it("renders only a unit's own marker for its update", async () => {
  const { map, publishUnit } = await renderFleet(units);
  await moveCamera(ORIGIN, 14);
  map.renderedMarkerLabels = [];

  publishUnit(movedUnit);
  await screen.findByLabelText('Van 1, Moving');

  expect(map.renderedMarkerLabels).toEqual(['Van 1, Moving']);
});

it("renders only a unit's own row for its update", async () => {
  const { publishUnit } = await renderFleet(units);
  await pressControl('tab', 'Units');
  await screen.findByText('Van 14');
  // A row describes its unit once per render.
  describeUnit.mockClear();

  publishUnit(movedUnit);
  await screen.findByText('Moving');

  expect(describeUnit.mock.calls.map(([unit]) => unit.name)).toEqual(['Van 1']);
});
