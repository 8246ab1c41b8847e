import { groupBy } from '../collections.ts';
import type { DatabaseConnection } from '../database/connection.ts';
import { getDistanceM, getSpeedKmh } from '../geometry/distance.ts';
import { MAX_PLAUSIBLE_SPEED_KMH } from './fix-rules.ts';
import { findPrecedingFixes, type PrecedingFix } from './ingest-repository.ts';
import type { NewFix } from './new-fix.ts';

function deriveSpeedKmh(previousFix: PrecedingFix, fix: NewFix): number | null {
  const distanceM = getDistanceM(previousFix, fix);
  if (distanceM <= Math.max(previousFix.accuracyM, fix.accuracyM)) {
    return 0;
  }
  const durationMs =
    fix.recordedAt.getTime() - previousFix.recordedAt.getTime();
  const speedKmh = getSpeedKmh(distanceM, durationMs);
  return speedKmh > MAX_PLAUSIBLE_SPEED_KMH
    ? null
    : Math.round(speedKmh * 10) / 10;
}

/** Sets each unknown `speedKmh` from the unit's previous fix, in `fixes` or already stored. */
export async function fillMissingSpeeds(
  connection: DatabaseConnection,
  fixes: NewFix[],
): Promise<void> {
  const unitIds = new Set(
    fixes.filter(fix => fix.speedKmh === null).map(fix => fix.unitId),
  );
  if (unitIds.size === 0) {
    return;
  }
  const sortedFixes = fixes
    .filter(fix => unitIds.has(fix.unitId))
    .sort(
      (first, second) =>
        first.recordedAt.getTime() - second.recordedAt.getTime(),
    );
  const fixesByUnitId = groupBy(sortedFixes, fix => fix.unitId);
  const firstFixes = [...fixesByUnitId.values()].flatMap(unitFixes =>
    unitFixes.slice(0, 1),
  );
  const precedingFixes = await findPrecedingFixes(connection, firstFixes);
  for (const [unitId, unitFixes] of fixesByUnitId) {
    let previousFix = precedingFixes.get(unitId);
    for (const fix of unitFixes) {
      if (previousFix) {
        fix.speedKmh ??= deriveSpeedKmh(previousFix, fix);
      }
      previousFix = fix;
    }
  }
}
