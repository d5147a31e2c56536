import DataLoader from 'dataloader';
import type { Database } from './database';

const MAX_BATCH_SIZE = 50;

/**
 * Combines the calls that are made in one turn of the event loop into one `runBatch`, which returns
 * one output for each input, in order. A busy server thus makes fewer round trips, and an idle one
 * adds no delay. `runBatch` must not wait for a row lock, which would delay unrelated callers.
 */
export function batchCalls<Input, Output>(
  runBatch: (db: Database, inputs: readonly Input[]) => Promise<Output[]>,
): (db: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();
  return (db, input) => {
    let loader = loaders.get(db);
    if (!loader) {
      loader = new DataLoader(inputs => runBatch(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: dispatch => setImmediate(dispatch),
      });
      loaders.set(db, loader);
    }
    return loader.load(input);
  };
}
