import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { mapConcurrently } from '../src/collections.ts';

const items = Array.from({ length: 20 }, (_, index) => index);

describe('mapConcurrently', () => {
  it('keeps the order when the first item finishes last', async () => {
    const results = await mapConcurrently(items, async item =>
      item === 0 ? setImmediate(item) : item,
    );

    expect(results).toEqual(items);
  });

  it('starts no further item after a failure', async () => {
    const mapItem = vi.fn(item =>
      item === 0
        ? Promise.reject(new Error('item 0 failed'))
        : setImmediate(item),
    );

    await expect(mapConcurrently(items, mapItem)).rejects.toThrow(
      'item 0 failed',
    );
    await setImmediate();

    expect(mapItem.mock.calls.flat()).toEqual([0, 1, 2, 3]);
  });
});
