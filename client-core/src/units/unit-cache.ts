import type { Unit } from '../api/generated-api';

/**
 * Applies the `updatesById` that are not older than the cached copies, and drops
 * archived units. Unchanged units keep their identity, and so does an unchanged list.
 */
export function mergeUnitUpdates(
  units: Unit[],
  updatesById: ReadonlyMap<string, Unit>,
): Unit[] {
  const newUnitsById = new Map(updatesById);
  const updatedUnits = units.map(unit => {
    const update = updatesById.get(unit.id);
    newUnitsById.delete(unit.id);
    return update && update.version >= unit.version ? update : unit;
  });
  const mergedUnits = [...updatedUnits, ...newUnitsById.values()].filter(
    unit => unit.archivedAt === null,
  );
  const isUnchanged =
    mergedUnits.length === units.length &&
    mergedUnits.every((unit, index) => unit === units[index]);
  return isUnchanged ? units : mergedUnits;
}

/** Sets the status of units past `offlineAt` to offline. An unchanged list keeps its identity. */
export function expireUnits(units: Unit[], serverTimeMs: number): Unit[] {
  // The server's times are UTC with milliseconds, so they compare as strings without parsing.
  const serverTime = new Date(serverTimeMs).toISOString();
  const isExpired = ({ status, offlineAt }: Unit) =>
    status !== 'offline' && offlineAt !== null && offlineAt < serverTime;
  return units.some(isExpired)
    ? units.map(unit =>
        isExpired(unit) ? { ...unit, status: 'offline' } : unit,
      )
    : units;
}
