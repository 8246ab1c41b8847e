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
  return searchItems(units, query, unit => [
    unit.name,
    unit.deviceId,
    unit.phoneNumber,
  ]);
}
