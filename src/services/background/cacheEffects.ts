import { QueryObserver, type QueryKey, type QueryObserverOptions } from '@tanstack/react-query';
import { queryClient } from '../core/queries';

export type Cleanup = () => void;

export const combineCleanups =
  (...cleanups: Cleanup[]): Cleanup =>
  () =>
    cleanups.forEach(cleanup => cleanup());

/** Fetches the query and refetches it on invalidation, as a mounted `useQuery` would. */
export const keepQueryActive = <Data, Key extends QueryKey>(
  options: QueryObserverOptions<Data, Error, Data, Data, Key>,
): Cleanup => new QueryObserver(queryClient, options).subscribe(() => {});

/** Runs `effect` now, and again, after its cleanup, whenever `select` reads a new value from the query cache. */
export function watchCache<Value>(
  select: () => Value,
  effect: (value: Value) => Cleanup | void,
): Cleanup {
  let value = select();
  let cleanup = effect(value);

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' && event.type !== 'removed') {
      return;
    }
    const nextValue = select();
    if (nextValue !== value) {
      value = nextValue;
      cleanup?.();
      cleanup = effect(value);
    }
  });
  return combineCleanups(unsubscribe, () => cleanup?.());
}
