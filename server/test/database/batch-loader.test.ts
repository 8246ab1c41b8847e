import { expect, it, vi } from 'vitest';
import { createBatchLoader } from '../../src/database/batch-loader.ts';

it('processes concurrent calls as one batch and returns each its own outputs', async () => {
  const negateValues = vi.fn(async values => values.map(value => -value));
  const loadValues = createBatchLoader(negateValues);

  const results = await Promise.all([
    loadValues([1, 2]),
    loadValues([]),
    loadValues([3]),
  ]);

  expect(negateValues.mock.calls).toEqual([[[1, 2, 3]]]);
  expect(results).toEqual([[-1, -2], [], [-3]]);
});

it('processes a call while an earlier batch is blocked', async () => {
  const negateValues = vi
    .fn(async values => values.map(value => -value))
    .mockReturnValueOnce(new Promise(() => {}));
  const loadValues = createBatchLoader(negateValues);
  loadValues([1]);
  await expect.poll(() => negateValues).toHaveBeenCalledOnce();

  expect(await loadValues([2])).toEqual([-2]);
});

it('processes a large call on its own', async () => {
  const copyValues = vi.fn(async values => [...values]);
  const loadValues = createBatchLoader(copyValues);

  await Promise.all([loadValues(Array(100).fill(1)), loadValues([2])]);

  expect(copyValues.mock.calls.map(([values]) => values.length)).toEqual([
    100, 1,
  ]);
});
