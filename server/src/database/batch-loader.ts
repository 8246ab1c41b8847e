import DataLoader from 'dataloader';

/** Bounds the size of one SQL statement. */
const MAX_JOINED_CALL_COUNT = 128;
/** Larger calls gain more from running on separate connections than from sharing a statement. */
const MAX_JOINED_CALL_SIZE = 50;
/** How long a batch waits for the previous one, which a row lock can block. */
const MAX_JOIN_DELAY_MS = 20;

type BatchFunction<Input, Output> = (inputs: Input[]) => Promise<Output[]>;

/**
 * Joins the small calls that arrive while a batch runs into the next call of `processBatch`,
 * so batches grow with the load. `processBatch` returns one output for each input, in order.
 */
export function createBatchLoader<Input, Output>(
  processBatch: BatchFunction<Input, Output>,
): BatchFunction<Input, Output> {
  let lastBatch: Promise<Output[]> | undefined;
  const waitForLastBatch = () =>
    Promise.race([
      Promise.allSettled([lastBatch]),
      new Promise(resolve => setTimeout(resolve, MAX_JOIN_DELAY_MS)),
    ]);
  const loader = new DataLoader(
    async (calls: readonly Input[][]) => {
      lastBatch = processBatch(calls.flat());
      const outputs = await lastBatch;
      return calls.map(inputs => outputs.splice(0, inputs.length));
    },
    {
      cache: false,
      maxBatchSize: MAX_JOINED_CALL_COUNT,
      // setImmediate lets the requests that have already arrived join the batch.
      batchScheduleFn: dispatchBatch =>
        void waitForLastBatch().then(() => setImmediate(dispatchBatch)),
    },
  );
  return inputs =>
    inputs.length > MAX_JOINED_CALL_SIZE
      ? processBatch(inputs)
      : loader.load(inputs);
}
