import type { Unit } from '../api/generated-api';

/** `serverTime` and `offlineAt` are both UTC with milliseconds, so they compare without parsing. */
function isExpired({ status, offlineAt }: Unit, serverTime: string): boolean {
  return status !== 'offline' && offlineAt !== null && offlineAt < serverTime;
}

/** Sets the status of units past `offlineAt` to offline. An unchanged list keeps its identity. */
export function expireUnits(units: Unit[], serverTimeMs: number): Unit[] {
  const serverTime = new Date(serverTimeMs).toISOString();
  return units.some(unit => isExpired(unit, serverTime))
    ? units.map(unit =>
        isExpired(unit, serverTime) ? { ...unit, status: 'offline' } : unit,
      )
    : units;
}

/**
 * Applies the `updates`, at most one per unit, that are not older than the cached
 * copies. Unchanged units keep their identity, and so does an unchanged list.
 */
export function mergeUnitUpdates(
  units: Unit[],
  unitIndexesById: ReadonlyMap<string, number>,
  updates: readonly Unit[],
): Unit[] {
  const applicableUpdates = updates.filter(update => {
    const cachedUnit = units[unitIndexesById.get(update.id) ?? units.length];
    return cachedUnit
      ? update.version >= cachedUnit.version
      : update.archivedAt === null;
  });
  if (applicableUpdates.length === 0) {
    return units;
  }
  const mergedUnits = [...units];
  for (const update of applicableUpdates) {
    mergedUnits[unitIndexesById.get(update.id) ?? mergedUnits.length] = update;
  }
  return applicableUpdates.some(({ archivedAt }) => archivedAt !== null)
    ? mergedUnits.filter(({ archivedAt }) => archivedAt === null)
    : mergedUnits;
}
