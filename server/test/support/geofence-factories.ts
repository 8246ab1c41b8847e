import { offsetCoordinates } from '../../dev/offset-coordinates.ts';
import { DAY_MS } from '../../src/clock.ts';
import { ORIGIN } from './tracking-factories.ts';

export const buildCircle = (radiusM = 100, center = ORIGIN) => ({
  type: 'circle',
  center,
  radiusM,
});

/** Each vertex is `[eastM, northM]` from `origin`. */
export const buildPolygon = (vertices, origin = ORIGIN) => ({
  type: 'polygon',
  points: vertices.map(([eastM, northM]) =>
    offsetCoordinates(origin, { eastM, northM }),
  ),
});

/** A square that extends 100 m from `center` in each direction. */
export const buildSquare = (center = ORIGIN) =>
  buildPolygon(
    [
      [-100, -100],
      [-100, 100],
      [100, 100],
      [100, -100],
    ],
    center,
  );

export const buildGeofenceInput = (overrides = {}) => ({
  name: 'Depot',
  shape: buildCircle(),
  ...overrides,
});

/** By default, a circle of 100 m around ORIGIN. It is a day old, so that today's visits raise alerts. */
export async function createGeofence(server, manager, overrides = {}) {
  server.clock.advanceBy(-DAY_MS);
  const { body } = await manager
    .post('/geofences', buildGeofenceInput(overrides))
    .expect(201);
  server.clock.advanceBy(DAY_MS);
  return body;
}
