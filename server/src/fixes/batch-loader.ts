import DataLoader from 'dataloader';

/** Bounds the size of one SQL statement. */
const MAX_JOINED_CALL_COUNT = 128;

type BatchFunction<Input, Output> = (inputs: Input[]) => Promise<Output[]>;

/**
 * Joins the calls of one event loop iteration into one call of `processBatch`,
 * which must return one output for each input, in order.
 */
export function createBatchLoader<Input, Output>(
  processBatch: BatchFunction<Input, Output>,
): BatchFunction<Input, Output> {
  const loader = new DataLoader(
    async (calls: readonly Input[][]) => {
      const outputs = await processBatch(calls.flat());
      return calls.map(inputs => outputs.splice(0, inputs.length));
    },
    {
      cache: false,
      maxBatchSize: MAX_JOINED_CALL_COUNT,
      // The default scheduler runs before the next request is read, so it would join nothing.
      batchScheduleFn: callback => setImmediate(callback),
    },
  );
  return inputs => loader.load(inputs);
}
