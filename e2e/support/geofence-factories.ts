import { ORIGIN, reportPositions } from './tracker-factories';

/** Adds the geofence "Depot" around the position where trackers start. */
export function addGeofence(company, radiusM = 100) {
  return company.admin.api.post('/geofences', {
    name: 'Depot',
    shape: { type: 'circle', center: ORIGIN, radiusM },
  });
}

/** Brings the tracker `unit` from outside to the position where trackers start. */
export function reportArrival(unit) {
  // The last fix is dated ahead, so that the stay lasts a minute without a wait.
  return reportPositions(unit, [
    { northM: 900, ageS: 300 },
    { ageS: -1 },
    { ageS: -70 },
  ]);
}
