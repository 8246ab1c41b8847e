import { createGatewayClient } from './api-client';

export const ORIGIN = { lat: 52.05, lon: 7.35 };
const METERS_PER_LAT_DEGREE = 111_195;

/** Uploads each `{ northM, ageS, speedKmh }` as a record of the tracker `unit`. */
export function reportPositions(unit, positions) {
  const nowMs = Date.now();
  const records = positions.map(({ northM = 0, ageS = 0, speedKmh = 0 }) => ({
    deviceId: unit.deviceId,
    lat: ORIGIN.lat + northM / METERS_PER_LAT_DEGREE,
    lon: ORIGIN.lon,
    speedKmh,
    headingDeg: 0,
    satellites: 9,
    ts: nowMs - ageS * 1_000,
  }));
  return createGatewayClient().post('/gateway/tracker-records', records);
}

export async function addLocatedTracker(company, name, position = {}) {
  const unit = await company.addTracker(name);
  await reportPositions(unit, [position]);
  return unit;
}

/** Adds a tracker with 60 fixes at one spot over 6 minutes, followed by a drive of 1 km at 36 km/h. */
export async function addTrackerWithTrip(company, name) {
  const unit = await company.addTracker(name);
  const stopPositions = Array.from({ length: 60 }, (_, index) => ({
    ageS: 480 - index * 6,
  }));
  const drivePositions = Array.from({ length: 10 }, (_, index) => ({
    northM: (index + 1) * 100,
    ageS: 116 - index * 10,
    speedKmh: 36,
  }));
  await reportPositions(unit, [...stopPositions, ...drivePositions]);
  return unit;
}
