import { getInteriorPoint } from '../../src/geofences/geofence-geometry';
import {
  findLabeledGeofences,
  findVisibleGeofences,
  measureGeofence,
} from '../../src/geofences/visible-geofences';
import { getCameraBounds } from '../../src/map/camera';
import {
  buildCircle,
  buildGeofence,
  CENTER,
} from '../support/geofence-factories';

const buildPolygon = positions => ({
  type: 'polygon',
  points: positions.map(([lon, lat]) => ({ lat, lon })),
});

const measureCircle = (center, radiusM?) =>
  measureGeofence(buildGeofence({ shape: buildCircle(center, radiusM) }));

const getViewport = (center, zoom = 15) => ({
  zoom,
  bounds: getCameraBounds({ center, zoom }, { width: 390, height: 700 }),
});

describe('getInteriorPoint', () => {
  it('is inside an arm of a U-shaped polygon', () => {
    const shape = buildPolygon([
      [0, 0],
      [0, 4],
      [1, 4],
      [1, 1],
      [3, 1],
      [3, 4],
      [4, 4],
      [4, 0],
    ]);

    expect(getInteriorPoint(shape)).toEqual({ lat: 2, lon: 0.5 });
  });

  it('takes the short way across the antimeridian', () => {
    const shape = buildPolygon([
      [179, 0],
      [179, 2],
      [-177, 2],
      [-177, 0],
    ]);

    expect(getInteriorPoint(shape)).toEqual({ lat: 1, lon: -179 });
  });
});

describe('findVisibleGeofences', () => {
  const distantCenter = { ...CENTER, lat: CENTER.lat + 0.05 };

  it('leaves out a geofence outside the viewport', () => {
    expect(
      findVisibleGeofences([measureCircle(distantCenter)], getViewport(CENTER)),
    ).toEqual([]);
  });

  it('includes a large geofence whose center is outside the viewport', () => {
    expect(
      findVisibleGeofences(
        [measureCircle(distantCenter, 9_000)],
        getViewport(CENTER),
      ),
    ).toHaveLength(1);
  });

  it('returns 100 of 1,000 geofences in view', () => {
    const geofences = Array.from({ length: 1_000 }, () =>
      measureCircle(CENTER),
    );

    expect(findVisibleGeofences(geofences, getViewport(CENTER))).toHaveLength(
      100,
    );
  });
});

describe('findLabeledGeofences', () => {
  it('names only the first of two adjacent geofences', () => {
    const geofences = [measureCircle(CENTER, 100), measureCircle(CENTER, 110)];

    expect(findLabeledGeofences(geofences, 15)).toEqual([geofences[0]]);
  });
});
