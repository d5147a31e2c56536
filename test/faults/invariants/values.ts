import { isDeepStrictEqual } from 'node:util';

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns one violation message when the values differ, and none otherwise. */
export function compareValues(label, actual, expected) {
  if (isDeepStrictEqual(actual, expected)) {
    return [];
  }
  return [`${label}: got ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}
