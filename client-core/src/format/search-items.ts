import { normalizeSearchText } from './text';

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
