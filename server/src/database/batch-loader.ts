import DataLoader from 'dataloader';

/** Bounds the size of one SQL statement. */
const MAX_JOINED_CALL_COUNT = 128;
/** Under load, fewer and larger statements save more time than this wait adds. */
const BUSY_JOIN_DELAY_MS = 2;

type BatchFunction<Input, Output> = (inputs: Input[]) => Promise<Output[]>;

/**
 * Joins concurrent calls into one call of `processBatch`, which must return one output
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
        const outputs = await processBatch(new Array<Input>().concat(...calls));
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
  return inputs => loader.load(inputs);
}
