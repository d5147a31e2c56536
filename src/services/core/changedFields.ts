import type { ExpectedValues } from '@huacal/contract';
import { hashKey } from '@tanstack/react-query';

/** Only what was changed is sent, so that an old form cannot undo another phone's edit. */
export function changedFields<Values extends object>(
  before: Values,
  after: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field of Object.keys(after) as (keyof Values)[]) {
    if (hashKey([before[field]]) !== hashKey([after[field]])) {
      changes[field] = after[field];
    }
  }
  return changes;
}

/** The values in `before` that `changes` replaces, by which the server detects a conflict. */
export const getExpectedValues = (before: object, changes: object): ExpectedValues =>
  Object.fromEntries(Object.entries(before).filter(([field]) => field in changes));
