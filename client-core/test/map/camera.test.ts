import {
  fitCamera,
  getBounds,
  getCameraBounds,
  isInsideBounds,
  STREET_ZOOM,
} from '../../src/map/camera';
import { toLinePositions } from '../../src/map/shapes';
import { ORIGIN } from '../support/unit-factories';

const SIZE = { width: 400, height: 800 };
const ANTIMERIDIAN_POINTS = [
  { lat: -17, lon: 179 },
  { lat: -16, lon: -179 },
];

it('fits wide bounds to the width of the map', () => {
  const bounds = { west: 7, south: 52, east: 8, north: 52.1 };

  const visibleBounds = getCameraBounds(
    fitCamera(bounds, SIZE, STREET_ZOOM),
    SIZE,
  );

  expect(visibleBounds).toMatchObject({
    west: expect.closeTo(7),
    east: expect.closeTo(8),
  });
});

it('fits tall bounds to the height of the map', () => {
  const bounds = { west: 7, south: 40, east: 7.1, north: 60 };

  const visibleBounds = getCameraBounds(
    fitCamera(bounds, SIZE, STREET_ZOOM),
    SIZE,
  );

  expect(visibleBounds).toMatchObject({
    south: expect.closeTo(40),
    north: expect.closeTo(60),
  });
});

it('fits a single point at the maximum zoom', () => {
  expect(fitCamera(getBounds([ORIGIN]), SIZE, STREET_ZOOM).zoom).toBe(
    STREET_ZOOM,
  );
});

it('returns the short bounds across the antimeridian', () => {
  expect(getBounds(ANTIMERIDIAN_POINTS)).toEqual({
    west: 179,
    south: -17,
    east: 181,
    north: -16,
  });
});

it('finds a point inside bounds that cross the antimeridian', () => {
  expect(
    isInsideBounds({ lat: -16.5, lon: -179.5 }, getBounds(ANTIMERIDIAN_POINTS)),
  ).toBe(true);
});

it('continues the longitudes of a line past the antimeridian', () => {
  expect(toLinePositions(ANTIMERIDIAN_POINTS)).toEqual([
    [179, -17],
    [181, -16],
  ]);
});
