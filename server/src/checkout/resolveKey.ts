import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { daysAfter } from '../core/time';
import { readOrder, toOrderResponse } from '../orders/read';
import { lockUser } from '../users/lockUser';

/** Far longer than a delayed request's access token, or a bank's verification page, is valid. */
const REVOCATION_DAYS = 7;

/**
 * Returns the order that `key` placed, or else revokes `key`. Placing takes the same user lock, so
 * a request in flight either commits before this reads or finds its key revoked.
 */
export async function resolveOrderKey(
  ctx: Context,
  tx: Transaction,
  customerId: string,
  key: string,
) {
  await lockUser(tx, customerId);
  const placed = await tx.row<{ id: string }>(
    `with placed as (
       select id from orders where customer_id = $1 and idempotency_key = $2
     ), revoked as (
       insert into revoked_order_keys (customer_id, idempotency_key, revoked_at)
       select $1, $2, $3 where not exists (table placed)
       on conflict do nothing
     )
     table placed`,
    [customerId, key, ctx.clock.now()],
  );
  if (!placed) {
    return { status: 'revoked' as const };
  }
  const order = toOrderResponse(await readOrder(tx, placed.id), customerId);
  return { status: 'placed' as const, order };
}

export async function deleteOldRevocations(ctx: Context): Promise<void> {
  await ctx.db.run('delete from revoked_order_keys where revoked_at < $1', [
    daysAfter(ctx.clock.now(), -REVOCATION_DAYS),
  ]);
}
