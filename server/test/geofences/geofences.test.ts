import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import {
  buildCircle,
  buildGeofenceInput,
  buildPolygon,
  buildSquare,
  createGeofence,
} from '../support/geofence-factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

describe('POST /geofences', () => {
  it.each([buildCircle(), buildSquare()])('stores a $type', async shape => {
    const { manager } = await createCompany(server);

    await manager.post('/geofences', { name: ' Depot ', shape }).expect(201);

    expect((await manager.get('/geofences')).body).toMatchObject([
      { name: 'Depot', address: null, shape, hasAlerts: true },
    ]);
  });

  it('drops the vertex that closes a GeoJSON ring', async () => {
    const { manager } = await createCompany(server);
    const { points } = buildSquare();

    const geofence = await createGeofence(server, manager, {
      shape: { type: 'polygon', points: [...points, points[0]] },
    });

    expect(geofence.shape.points).toEqual(points);
  });

  it.each([
    ['a radius of 5 m', 'invalidInput', buildCircle(5)],
    [
      'two vertices',
      'invalidInput',
      buildPolygon([
        [0, 0],
        [0, 90],
      ]),
    ],
    [
      'crossing edges',
      'polygonSelfIntersects',
      buildPolygon([
        [0, 0],
        [90, 90],
        [90, 0],
        [0, 90],
      ]),
    ],
    [
      'collinear vertices',
      'polygonTooSmall',
      buildPolygon([
        [0, 0],
        [0, 50],
        [0, 90],
      ]),
    ],
    [
      'identical vertices',
      'polygonTooSmall',
      buildPolygon([
        [0, 0],
        [0, 0],
        [0, 0],
      ]),
    ],
    [
      'a width of 30 km',
      'polygonTooLarge',
      buildPolygon([
        [0, 0],
        [30_000, 0],
        [0, 90],
      ]),
    ],
  ])('rejects %s with %s', async (_description, code, shape) => {
    const { manager } = await createCompany(server);

    const response = await manager.post(
      '/geofences',
      buildGeofenceInput({ shape }),
    );

    expect(response).toMatchObject({ status: 400, body: { code } });
  });

  it("refreshes the other managers' lists", async () => {
    const { admin, manager } = await createCompany(server);
    const socket = await admin.connectSocket();

    await createGeofence(server, manager);

    await expect
      .poll(() => socket.getEvents('resource:change'))
      .toContainEqual({ tags: ['Geofences'] });
  });
});

describe('an existing geofence', () => {
  it('is replaced by PUT', async () => {
    const { manager } = await createCompany(server);
    const { id } = await createGeofence(server, manager);
    const input = {
      name: 'Yard',
      address: 'Hafenweg 2',
      shape: buildSquare(),
      hasAlerts: false,
    };

    await manager.put(`/geofences/${id}`, input).expect(200);

    expect((await manager.get('/geofences')).body).toEqual([{ id, ...input }]);
  });

  it('leaves the list after DELETE', async () => {
    const { manager } = await createCompany(server);
    const { id } = await createGeofence(server, manager);

    await manager.delete(`/geofences/${id}`).expect(204);

    expect((await manager.get('/geofences')).body).toEqual([]);
  });

  it.each([
    ['another company', 404, async () => (await createCompany(server)).admin],
    ['an employee', 403, company => company.employee],
  ])('answers %s with %i', async (_description, status, getClient) => {
    const company = await createCompany(server);
    const { id } = await createGeofence(server, company.manager);
    const client = await getClient(company);

    const responses = await Promise.all([
      client.get(`/geofences/${id}/visits`),
      client.put(`/geofences/${id}`, buildGeofenceInput()),
      client.delete(`/geofences/${id}`),
    ]);

    expect(responses).toMatchObject([{ status }, { status }, { status }]);
  });
});
