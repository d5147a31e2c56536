import type { RefusalCode } from '@huacal/contract';

/** A rejected request. The contract has the HTTP status and the message for each `code`. */
export class DomainError extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(code);
  }
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new DomainError('not_found');
  }
  return value;
}
