/** A larger batch gains more from a connection of its own than from further inputs. */
const FULL_BATCH_SIZE = 300;
/** A statement's fixed cost exceeds the cost of this many inputs, so a smaller call waits for others. */
const SMALL_CALL_SIZE = 50;
/** How long a batch waits for the previous one, which a row lock can block. */
const MAX_JOIN_DELAY_MS = 20;

type BatchFunction<Input, Output> = (inputs: Input[]) => Promise<Output[]>;

interface Batch<Input, Output> {
  inputs: Input[];
  /** One for each call. */
  resolvers: ((outputs: Promise<Output[]>) => void)[];
}

/**
 * Joins concurrent calls into one call of `processBatch`, so batches grow with the load.
 * `processBatch` is an async function that returns one output for each input, in order.
 */
export function createBatchLoader<Input, Output>(
  processBatch: BatchFunction<Input, Output>,
): BatchFunction<Input, Output> {
  let openBatch: Batch<Input, Output> | undefined;
  let lastOutputs: Promise<Output[]> | undefined;

  function dispatchBatch(batch: Batch<Input, Output>): void {
    if (batch === openBatch) {
      openBatch = undefined;
      const outputs = processBatch(batch.inputs);
      batch.resolvers.forEach(resolve => resolve(outputs));
      lastOutputs = outputs;
    }
  }

  async function scheduleDispatch(batch: Batch<Input, Output>): Promise<void> {
    if (batch.inputs.length < SMALL_CALL_SIZE) {
      await Promise.race([
        Promise.allSettled([lastOutputs]),
        new Promise(resolve => setTimeout(resolve, MAX_JOIN_DELAY_MS)),
      ]);
    }
    // Lets the requests that have already arrived join the batch.
    setImmediate(dispatchBatch, batch);
  }

  return async inputs => {
    const batch = (openBatch ??= { inputs: [], resolvers: [] });
    const startIndex = batch.inputs.length;
    const endIndex = batch.inputs.push(...inputs);
    const outputs = new Promise<Output[]>(resolve =>
      batch.resolvers.push(resolve),
    );
    if (endIndex >= FULL_BATCH_SIZE) {
      dispatchBatch(batch);
    } else if (batch.resolvers.length === 1) {
      void scheduleDispatch(batch);
    }
    return (await outputs).slice(startIndex, endIndex);
  };
}
