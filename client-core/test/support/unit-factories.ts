import { randomUUID } from 'node:crypto';
import { buildUnit } from '../../../dev/api-stand-in/factories';
import type { Fix, Unit } from '../../src/api/generated-api';
import { MINUTE_MS } from '../../src/format/durations';

export const ORIGIN = { lat: 52.05, lon: 7.35 };

/** Returns the point `northM` and `eastM` from ORIGIN. */
export function getOffsetPoint(northM: number, eastM = 0) {
  return {
    lat: ORIGIN.lat + northM / 111_195,
    lon: ORIGIN.lon + eastM / 68_380,
  };
}

export function buildFix(overrides: Partial<Fix> = {}): Fix {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    unitId: randomUUID(),
    ...ORIGIN,
    accuracyM: 10,
    speedKmh: 0,
    headingDeg: null,
    batteryPct: null,
    recordedAt: now,
    receivedAt: now,
    source: 'tracker',
    isDrawn: true,
    ...overrides,
  };
}

/** Returns the next version of `unit`, as the server reports it after a fix. */
export function applyFix(unit: Unit, fixOverrides: Partial<Fix> = {}): Unit {
  const fix = buildFix({ unitId: unit.id, ...fixOverrides });
  const { lat, lon, accuracyM, headingDeg, recordedAt } = fix;
  return {
    ...unit,
    offlineAt: new Date(Date.parse(recordedAt) + 10 * MINUTE_MS).toISOString(),
    lastFixId: fix.id,
    lastFix: fix,
    position: fix.isDrawn
      ? { lat, lon, accuracyM, headingDeg, recordedAt }
      : unit.position,
    version: unit.version + 1,
  };
}

/** Returns a stopped unit at ORIGIN. */
export function buildLocatedUnit(
  overrides: Partial<Unit> = {},
  fixOverrides: Partial<Fix> = {},
): Unit {
  return applyFix(buildUnit({ status: 'stopped', ...overrides }), fixOverrides);
}

/** Returns "Van 1", "Van 2" and so on, in a square grid north-east of ORIGIN. */
export function buildUnitGrid(unitCount: number, spacingM: number): Unit[] {
  const columnCount = Math.ceil(Math.sqrt(unitCount));
  return Array.from({ length: unitCount }, (_, index) =>
    buildLocatedUnit(
      { name: `Van ${index + 1}` },
      getOffsetPoint(
        Math.floor(index / columnCount) * spacingM,
        (index % columnCount) * spacingM,
      ),
    ),
  );
}
