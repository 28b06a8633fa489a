import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Gives the calls made in one turn of the event loop to `runBatch` together, so that concurrent
 * requests share a statement. `runBatch` returns one result for each input, in order. Nothing is cached.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
