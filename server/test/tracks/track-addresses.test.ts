import { beforeAll, describe, expect, it } from 'vitest';
import { startMapServer } from '../geo/support/map-server.ts';
import { createOsmBuilder, toCoordinates } from '../geo/support/osm-builder.ts';
import {
  createShift,
  getTimeMinutesAgo,
  uploadFixes,
} from '../support/tracking-factories.ts';
import { fetchTrack } from '../support/tracking-queries.ts';

const server = await startMapServer();
const employee = server.client;

const buildStreetFix = (eastM, ageMinutes) => ({
  ...toCoordinates([eastM, 10]),
  recordedAt: getTimeMinutesAgo(server, ageMinutes),
});

async function getTrackAddresses() {
  const { firstPosition, stops, lastPosition } = await fetchTrack(
    server,
    employee,
    employee.user.unitId,
  );
  return [firstPosition, ...stops, lastPosition].map(({ address }) => address);
}

beforeAll(async () => {
  await createShift(server, employee);
  await uploadFixes(server, employee, [
    buildStreetFix(100, 30),
    buildStreetFix(500, 28),
    buildStreetFix(500, 20),
    buildStreetFix(900, 18),
  ]);
});

describe("a track's addresses", () => {
  it('are null before a map is imported', async () => {
    expect(await getTrackAddresses()).toEqual([null, null, null]);
  });

  it.skipIf(!server.hasMapExtensions)(
    'name the first position, each stop and the last position',
    async () => {
      const osm = createOsmBuilder();
      osm.addWay(
        { highway: 'residential', name: 'Mill Road' },
        [0, 0],
        [1_000, 0],
      );
      osm.addHouse('Mill Road', '1', [100, 20]);
      osm.addHouse('Mill Road', '5', [500, 20]);
      osm.addHouse('Mill Road', '9', [900, 20]);
      await server.importMap(osm);

      const addresses = await getTrackAddresses();

      expect(addresses.map(({ name }) => name)).toEqual([
        'Mill Road 1',
        'Mill Road 5',
        'Mill Road 9',
      ]);
    },
  );
});
