import type { RefusalCode } from '@huacal/contract';

/** A "no" with a reason. Its status and words are in the contract, under its code. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(code);
  }
}

export function found<Thing>(thing: Thing | null | undefined): Thing {
  if (thing === null || thing === undefined) {
    throw new Refusal('not_found');
  }
  return thing;
}
