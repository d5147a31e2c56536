import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 2;

/** Calls `callback` for each of `items`, and yields to the event loop every `SLICE_MS`. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  callback: (item: Item) => unknown,
): Promise<void> {
  let sliceEndTime = 0;
  for (const item of items) {
    if (performance.now() >= sliceEndTime) {
      await setImmediate();
      sliceEndTime = performance.now() + SLICE_MS;
    }
    callback(item);
  }
}
