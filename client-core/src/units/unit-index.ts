import type { Unit } from '../api/generated-api';
import { normalizeSearchText } from '../format/text';

/** A shorter query, such as the "04" of "Van 04", would match most device ids. */
const MIN_IDENTIFIER_QUERY_LENGTH = 5;

interface SearchEntry {
  /** Index into the unit list. */
  unitIndex: number;
  sortKey: string;
  searchText: string;
  identifier: string;
}

/** The lookup structures of a unit list. Position updates leave them valid. */
interface UnitIndex {
  unitIndexesById: Map<string, number>;
  /** Sorted by name. */
  searchEntries: SearchEntry[];
}

function createSearchEntry(unit: Unit, unitIndex: number): SearchEntry {
  const { name, driver, deviceId, phoneNumber } = unit;
  return {
    unitIndex,
    // Padding sorts "Van 2" before "Van 10" without Intl.Collator, which is slow in Hermes.
    sortKey: normalizeSearchText(name).replace(/\d+/g, digits =>
      digits.padStart(12, '0'),
    ),
    searchText: normalizeSearchText([name, driver?.displayName].join(' ')),
    identifier: normalizeSearchText(deviceId ?? phoneNumber ?? ''),
  };
}

function buildUnitIndex(units: readonly Unit[]): UnitIndex {
  return {
    unitIndexesById: new Map(units.map(({ id }, index) => [id, index])),
    searchEntries: units
      .map(createSearchEntry)
      .sort(
        (first, second) =>
          Number(first.sortKey > second.sortKey) -
          Number(first.sortKey < second.sortKey),
      ),
  };
}

/** True when the index of `units` is also the index of `otherUnits`. */
function haveSameIndex(
  units: readonly Unit[],
  otherUnits: readonly Unit[],
): boolean {
  return (
    units.length === otherUnits.length &&
    units.every((unit, index) => {
      const otherUnit = otherUnits[index];
      return (
        unit === otherUnit ||
        (unit.id === otherUnit?.id &&
          unit.name === otherUnit.name &&
          unit.driver?.displayName === otherUnit.driver?.displayName)
      );
    })
  );
}

/** Returns a function that indexes a list, and reuses the previous list's index while it is valid. */
export function createUnitIndexer(): (units: readonly Unit[]) => UnitIndex {
  let previousUnits: readonly Unit[] = [];
  let index = buildUnitIndex(previousUnits);
  return units => {
    if (!haveSameIndex(units, previousUnits)) {
      index = buildUnitIndex(units);
    }
    previousUnits = units;
    return index;
  };
}

/**
 * Returns, in name order, the indexes of the units whose name or driver contains
 * every word of `query`, or whose device id or phone number contains all of it.
 */
export function searchUnitIndex(
  { searchEntries }: UnitIndex,
  query: string,
): number[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const compactQuery = words.join('');
  const canMatchIdentifier = compactQuery.length >= MIN_IDENTIFIER_QUERY_LENGTH;
  return searchEntries
    .filter(
      ({ searchText, identifier }) =>
        words.every(word => searchText.includes(word)) ||
        (canMatchIdentifier && identifier.includes(compactQuery)),
    )
    .map(({ unitIndex }) => unitIndex);
}
