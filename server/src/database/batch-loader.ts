import DataLoader from 'dataloader';

/** Bounds the size of one SQL statement. */
const MAX_JOINED_CALL_COUNT = 128;
/** Larger calls gain more from running on separate connections than from sharing a statement. */
const MAX_JOINED_CALL_SIZE = 50;
/** Under load, fewer and larger statements save more time than this wait adds. */
const BUSY_JOIN_DELAY_MS = 2;

type BatchFunction<Input, Output> = (inputs: Input[]) => Promise<Output[]>;

/**
 * Joins small concurrent calls into one call of `processBatch`, which must return one output
 * for each input, in order. No batch waits for another, so a row lock delays only its own.
 */
export function createBatchLoader<Input, Output>(
  processBatch: BatchFunction<Input, Output>,
): BatchFunction<Input, Output> {
  let runningBatchCount = 0;
  const loader = new DataLoader(
    async (calls: readonly Input[][]) => {
      runningBatchCount += 1;
      try {
        const outputs = await processBatch(calls.flat());
        return calls.map(inputs => outputs.splice(0, inputs.length));
      } finally {
        runningBatchCount -= 1;
      }
    },
    {
      cache: false,
      maxBatchSize: MAX_JOINED_CALL_COUNT,
      // The default scheduler runs before the next request is read, so it would join nothing.
      batchScheduleFn: callback =>
        runningBatchCount > 0
          ? setTimeout(callback, BUSY_JOIN_DELAY_MS)
          : setImmediate(callback),
    },
  );
  return inputs =>
    inputs.length > MAX_JOINED_CALL_SIZE
      ? processBatch(inputs)
      : loader.load(inputs);
}
