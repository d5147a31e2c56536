import { isDeepStrictEqual } from 'node:util';
import type { ParsedRequestOf } from '@huacal/contract';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import type { Caller } from '../core/module';
import { requireMemberStoreId } from '../stores/read';
import { productOnMenu } from './products';

const omitAvailability = (value: object): unknown =>
  JSON.parse(JSON.stringify(value, (key, field) => (key === 'available' ? undefined : field)));

/**
 * Returns the store's id if the caller may make this update. Staff may change only `available`,
 * of the product or of its options.
 */
export async function authorizeProductUpdate(
  tx: Transaction,
  call: ParsedRequestOf<'updateProduct'> & { caller: Caller },
): Promise<string> {
  const storeId = requireMemberStoreId(call);
  if (call.caller.isStoreOwner) {
    return storeId;
  }
  await tx.run('select from stores where id = $1 for no key update', [storeId]);
  const product = await productOnMenu(tx, storeId, call.params.pid);
  const updated = { ...product, ...call.body, expected: undefined, optionAvailability: undefined };
  if (
    'position' in call.body ||
    !isDeepStrictEqual(omitAvailability(updated), omitAvailability(product))
  ) {
    throw new DomainError('forbidden');
  }
  return storeId;
}
