import { HOUR_MS } from '../../src/clock.ts';
import { listGeofences } from '../../src/geofences/geofence-repository.ts';
import type { GeofenceShape } from '../../src/geofences/geofence-schemas.ts';
import { createGeofence } from '../../src/geofences/geofence-service.ts';
import { getDistanceM } from '../../src/geometry/distance.ts';
import { MANAGER_NAME } from '../demo-accounts.ts';
import type { ServiceArea, Site } from '../fleet/service-area.ts';
import { offsetCoordinates } from '../offset-coordinates.ts';
import {
  backdateContext,
  getDemoCaller,
  type SeedContext,
} from './seed-context.ts';

/** Only later visits raise alerts, so this sets the length of the inbox. */
const GEOFENCE_AGE_MS = HOUR_MS;
const MIN_GEOFENCE_SPACING_M = 450;

type DemoGeofence = { name: string; isMuted?: boolean } & (
  { radiusM: number } | { outline: [eastM: number, northM: number][] }
);

/** The first is at the depot. */
const DEMO_GEOFENCES: DemoGeofence[] = [
  {
    name: 'Depot',
    isMuted: true,
    outline: [
      [-120, -50],
      [-85, 95],
      [125, 55],
      [90, -95],
    ],
  },
  { name: 'Lindenhof Care Home', radiusM: 110 },
  {
    name: 'St. Anna Hospital',
    outline: [
      [-130, -90],
      [-130, 110],
      [40, 130],
      [55, 45],
      [150, 45],
      [140, -100],
    ],
  },
  { name: 'Hotel Alte Post', radiusM: 70 },
  {
    name: 'Veldmark Primary School',
    outline: [
      [-95, -20],
      [-20, 100],
      [110, 20],
      [30, -105],
    ],
  },
  { name: 'Brinkmann Bakery', radiusM: 60 },
  { name: 'Mühlenpark Apartments', radiusM: 140 },
  { name: 'Kessler Parts Wholesale', radiusM: 90 },
];

function pickSeparateSites({ depot, customerSites }: ServiceArea): Site[] {
  const sites = [depot];
  for (const site of customerSites) {
    if (
      sites.every(other => getDistanceM(site, other) > MIN_GEOFENCE_SPACING_M)
    ) {
      sites.push(site);
    }
  }
  return sites;
}

function createShape(
  geofence: DemoGeofence,
  { lat, lon }: Site,
): GeofenceShape {
  const center = { lat, lon };
  if ('radiusM' in geofence) {
    return { type: 'circle', center, radiusM: geofence.radiusM };
  }
  const points = geofence.outline.map(([eastM, northM]) =>
    offsetCoordinates(center, { eastM, northM }),
  );
  return { type: 'polygon', points };
}

/** The server's jobs derive the visits and alerts from the fleet's fixes. */
export async function seedGeofences({
  appContext,
  serviceArea,
  seedTimeMs,
}: SeedContext): Promise<void> {
  const context = backdateContext(appContext, seedTimeMs - GEOFENCE_AGE_MS);
  const manager = await getDemoCaller(context, MANAGER_NAME);
  const storedGeofences = await listGeofences(
    context.database,
    manager.companyId,
  );
  const sites = pickSeparateSites(serviceArea);
  for (const [index, geofence] of DEMO_GEOFENCES.entries()) {
    const site = sites[index];
    if (site && storedGeofences.every(({ name }) => name !== geofence.name)) {
      await createGeofence(context, manager, {
        name: geofence.name,
        address: site.formattedAddress,
        shape: createShape(geofence, site),
        hasAlerts: !geofence.isMuted,
      });
    }
  }
}
