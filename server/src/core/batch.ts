import DataLoader from 'dataloader';
import type { Database } from './database';

const MAX_BATCH_SIZE = 50;

/**
 * Combines the calls made within `windowMs`, or by default in one turn of the event loop, into one
 * `runBatch`, which returns one output for each input, in order. `runBatch` must not wait for a row
 * lock, since that would delay unrelated callers.
 */
export function batchCalls<Input, Output>(
  runBatch: (db: Database, inputs: readonly Input[]) => Promise<Output[]>,
  windowMs = 0,
): (db: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();
  return (db, input) => {
    let loader = loaders.get(db);
    if (!loader) {
      loader = new DataLoader(inputs => runBatch(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: dispatch =>
          windowMs > 0 ? setTimeout(dispatch, windowMs) : setImmediate(dispatch),
      });
      loaders.set(db, loader);
    }
    return loader.load(input);
  };
}
