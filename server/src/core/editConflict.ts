import { isDeepStrictEqual } from 'node:util';
import type { ExpectedValues } from '@huacal/contract';
import { DomainError } from './errors';

type Values = Record<string, unknown>;

/**
 * Throws if `changes` would overwrite a value in `current` that is not the `expected` one. A field
 * that already has its new value is no conflict, which makes the request safe to repeat.
 */
export function requireNoConflict(
  current: Values,
  changes: Values,
  expected: ExpectedValues = {},
): void {
  for (const field of Object.keys(changes).filter(key => key in expected)) {
    const value = current[field];
    if (!isDeepStrictEqual(value, expected[field]) && !isDeepStrictEqual(value, changes[field])) {
      throw field.endsWith('Cents') && value !== null
        ? new DomainError('amount_conflict', { currentCents: value })
        : new DomainError('edit_conflict');
    }
  }
}
