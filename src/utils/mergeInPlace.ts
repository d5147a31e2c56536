export interface Identified {
  id: string;
}

/**
 * Updates `shown` from `current` without removing or reordering any item. An item that is new in
 * `current` is inserted before its successor there.
 */
export function mergeInPlace<Item extends Identified>(
  shown: readonly Item[],
  current: readonly Item[],
): Item[] {
  const merged = [...shown];
  let successorIndex = merged.length;
  for (const item of [...current].reverse()) {
    const index = merged.findIndex(({ id }) => id === item.id);
    if (index === -1) {
      merged.splice(successorIndex, 0, item);
    } else {
      merged[index] = item;
      successorIndex = index;
    }
  }
  return merged;
}
