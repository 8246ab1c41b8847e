import { toCamera, toRegion } from '../../src/device/map/region';

const SIZE = { width: 390, height: 600 };

it('converts a camera to a region and back', () => {
  const center = { lat: 52.05, lon: 7.35 };

  expect(toCamera(toRegion({ center, zoom: 14 }, SIZE), SIZE)).toEqual({
    center,
    zoom: expect.closeTo(14),
  });
});

it("reads Android's negative longitude delta at the antimeridian", () => {
  const region = {
    latitude: -17,
    longitude: 180,
    latitudeDelta: 2,
    longitudeDelta: 2,
  };

  expect(toCamera({ ...region, longitudeDelta: -358 }, SIZE)).toEqual(
    toCamera(region, SIZE),
  );
});

it('keeps a region narrower than the world on a wide screen', () => {
  const region = toRegion(
    { center: { lat: 0, lon: 0 }, zoom: 0 },
    { width: 1_200, height: 800 },
  );

  expect(region.longitudeDelta).toBeLessThan(360);
});
