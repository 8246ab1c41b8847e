/** A quarter of the connection pool: PostgreSQL reads ahead of the analysis, and ingest keeps its connections. */
const MAX_CONCURRENCY = 4;

export function sumBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Maps up to MAX_CONCURRENCY items at a time, and keeps their order. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  // A generator, so that the loop that fails ends it for the other loops too.
  const entries = (function* () {
    yield* items.entries();
  })();
  async function mapRemainingItems(): Promise<void> {
    for (const [index, item] of entries) {
      results[index] = await mapItem(item);
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENCY }, mapRemainingItems));
  return results;
}
