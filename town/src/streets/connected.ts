import type { Link } from './streets';

/**
 * The largest set of junctions that can all be driven to from one another. A pin that snapped to
 * any other road, such as a badly mapped one-way, would have no route.
 */
export function largestNetwork(links: readonly Link[], junctionCount: number): Set<number> {
  const onward = Array.from({ length: junctionCount }, (): number[] => []);
  const backward = Array.from({ length: junctionCount }, (): number[] => []);
  for (const { from, to, oneWay } of links) {
    onward[from]!.push(to);
    backward[to]!.push(from);
    if (!oneWay) {
      onward[to]!.push(from);
      backward[from]!.push(to);
    }
  }

  const unsorted = new Set(onward.keys());
  let largest = new Set<number>();
  for (const junction of unsorted) {
    if (largest.size >= unsorted.size) {
      break;
    }
    const network = reachedFrom(junction, backward, reachedFrom(junction, onward, unsorted));
    network.forEach(member => unsorted.delete(member));
    largest = network.size > largest.size ? network : largest;
  }
  return largest;
}

export function reachedFrom(
  start: number,
  neighbours: number[][],
  within: Set<number>,
): Set<number> {
  const reached = new Set([start]);
  for (const junction of reached) {
    for (const next of neighbours[junction]!) {
      if (within.has(next)) {
        reached.add(next);
      }
    }
  }
  return reached;
}
