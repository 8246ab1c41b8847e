import { addMilliseconds, DAY_MS } from '../clock.ts';
import { isInFuture, isTooOld } from '../fixes/fix-rules.ts';
import type { NewFix } from '../fixes/new-fix.ts';
import type { UnitKey } from '../units/unit-schemas.ts';
import type { NetworkPosition, TrackerRecord } from './gateway-schemas.ts';

/** GPS transmits the week number in 10 bits, so old firmware reports a date this much too early. */
const GPS_WEEK_ROLLOVER_MS = 1_024 * 7 * DAY_MS;

const ACCURACY_ESTIMATES = [
  { minSatelliteCount: 8, accuracyM: 10 },
  { minSatelliteCount: 6, accuracyM: 15 },
  { minSatelliteCount: 4, accuracyM: 30 },
  { minSatelliteCount: 3, accuracyM: 100 },
  // No position can be computed: the tracker repeats an old one or uses its cell.
  { minSatelliteCount: 0, accuracyM: 1_000 },
];
const DEFAULT_TRACKER_ACCURACY_M = 50;

function estimateAccuracyM(satelliteCount: number | null): number {
  const estimate = ACCURACY_ESTIMATES.find(
    ({ minSatelliteCount }) =>
      satelliteCount !== null && satelliteCount >= minSatelliteCount,
  );
  return estimate?.accuracyM ?? DEFAULT_TRACKER_ACCURACY_M;
}

function correctWeekRollover(time: Date, now: Date): Date {
  if (!isTooOld(time, now)) {
    return time;
  }
  const correctedTime = addMilliseconds(time, GPS_WEEK_ROLLOVER_MS);
  return isInFuture(correctedTime, now) ? time : correctedTime;
}

export function convertTrackerRecord(
  record: TrackerRecord,
  unit: UnitKey,
  now: Date,
): NewFix {
  return {
    companyId: unit.companyId,
    unitId: unit.unitId,
    lat: record.lat,
    lon: record.lon,
    accuracyM: estimateAccuracyM(record.satellites),
    speedKmh: record.speedKmh,
    headingDeg: record.headingDeg,
    batteryPct: null,
    recordedAt: correctWeekRollover(record.ts, now),
  };
}

export function convertNetworkPosition(
  position: NetworkPosition,
  unit: UnitKey,
): NewFix {
  return {
    companyId: unit.companyId,
    unitId: unit.unitId,
    lat: position.lat,
    lon: position.lon,
    accuracyM: position.radiusM,
    speedKmh: null,
    headingDeg: null,
    batteryPct: null,
    recordedAt: position.ts,
  };
}
