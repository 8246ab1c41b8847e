import { normalizeSearchText } from '../format/text';

export function filterByName<Item>(
  items: Item[],
  searchText: string,
  getName: (item: Item) => string,
): Item[] {
  const query = normalizeSearchText(searchText);
  return query === ''
    ? items
    : items.filter(item => normalizeSearchText(getName(item)).includes(query));
}
