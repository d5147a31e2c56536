import type { ServerEvents } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { serializeDates } from '../core/serializeDates';

/** Sends a listed store's terms to browsing customers, whose lists then need no request. */
export async function publishStorefront(
  ctx: OperatorContext,
  tx: Transaction,
  storeId: string,
): Promise<void> {
  const terms = await tx.row<ServerEvents['storefront:changed']>(
    `select id, name, hours, is_open, paused_until, delivery_fee_cents, min_order_cents, accepts_card
     from stores where id = $1 and approved`,
    [storeId],
  );
  if (terms) {
    tx.afterCommit(() =>
      ctx.events.publishToSubscribers('storefront:changed', serializeDates(terms)),
    );
  }
}

export function publishUnlisting(ctx: OperatorContext, tx: Transaction, id: string): void {
  tx.afterCommit(() => ctx.events.publishToSubscribers('storefront:unlisted', { id }));
}
