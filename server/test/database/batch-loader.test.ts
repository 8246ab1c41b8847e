import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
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

it('joins the calls that arrive while a batch runs', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  let finishFirstBatch;
  const copyValues = vi
    .fn(async values => [...values])
    .mockReturnValueOnce(new Promise(resolve => (finishFirstBatch = resolve)));
  const loadValues = createBatchLoader(copyValues);
  const calls = [];
  for (const value of [1, 2, 3]) {
    calls.push(loadValues([value]));
    await setImmediate();
    await setImmediate();
  }

  finishFirstBatch([1]);
  await Promise.all(calls);

  expect(copyValues.mock.calls).toEqual([[[1]], [[2, 3]]]);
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

it('starts a new batch once one has 300 inputs', async () => {
  const copyValues = vi.fn(async values => [...values]);
  const loadValues = createBatchLoader(copyValues);

  await Promise.all([200, 100, 1].map(size => loadValues(Array(size).fill(1))));

  expect(copyValues.mock.calls.map(([values]) => values.length)).toEqual([
    300, 1,
  ]);
});

it('processes a large call without waiting for the running batch', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const copyValues = vi
    .fn(async values => [...values])
    .mockReturnValueOnce(new Promise(() => {}));
  const loadValues = createBatchLoader(copyValues);
  loadValues(Array(300).fill(1));

  expect(await loadValues(Array(100).fill(2))).toHaveLength(100);
});

it('processes the next batch after one has failed', async () => {
  const copyValues = vi
    .fn(async values => [...values])
    .mockRejectedValueOnce(new Error('connection lost'));
  const loadValues = createBatchLoader(copyValues);
  await expect(loadValues([1])).rejects.toThrow('connection lost');

  expect(await loadValues([2])).toEqual([2]);
});
