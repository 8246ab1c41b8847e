import type { ArchivedUnit, Unit, User } from '../api/generated-api';
import { searchItems } from '../format/search-items';

/** Deactivated users come last. */
export function searchUsers(users: readonly User[], query: string): User[] {
  const matches = searchItems(users, query, user => [
    user.displayName,
    user.login,
  ]);
  return [
    ...matches.filter(user => user.state !== 'deactivated'),
    ...matches.filter(user => user.state === 'deactivated'),
  ];
}

export function searchUnits<Item extends Unit | ArchivedUnit>(
  units: readonly Item[],
  query: string,
): Item[] {
  const textMatches = new Set(
    searchItems(units, query, unit => [unit.name, unit.deviceId]),
  );
  // A phone number is shown in groups, but stored without spaces.
  const compactQuery = query.replace(/\s/g, '');
  return units.filter(
    unit => textMatches.has(unit) || unit.phoneNumber?.includes(compactQuery),
  );
}
