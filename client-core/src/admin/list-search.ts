import type { ArchivedUnit, Unit, User } from '../api/generated-api';
import { normalizeSearchText } from '../format/text';

/** Returns the items for which one of `getTexts` contains `query`, ignoring case and accents. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => (string | null)[],
): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return [...items];
  }
  return items.filter(item =>
    getTexts(item).some(
      text =>
        text !== null && normalizeSearchText(text).includes(normalizedQuery),
    ),
  );
}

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
