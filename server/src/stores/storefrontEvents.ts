import type { ServerEvents } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { serializeDates } from '../core/serializeDates';
import { buildSurchargeColumn, toTownFeeTerms, type SurchargeColumn } from './surcharge';

type StoreTerms = Omit<ServerEvents['storefront:changed'], 'townFeeTerms'>;

/** Sends a listed store's terms to browsing customers, whose lists then need no request. */
export async function publishStorefront(
  ctx: OperatorContext,
  tx: Transaction,
  storeId: string,
): Promise<void> {
  const row = await tx.row<StoreTerms & SurchargeColumn>(
    `select id, name, hours, is_open, paused_until, delivery_fee_cents, min_order_cents, accepts_card,
       fee_per_km_cents, included_meters, allows_pickup, ${buildSurchargeColumn('$2')}
     from stores where id = $1 and approved`,
    [storeId, ctx.clock.now()],
  );
  if (row) {
    const { surchargeCents, ...storeTerms } = row;
    const terms = { ...storeTerms, townFeeTerms: toTownFeeTerms(ctx, surchargeCents) };
    tx.afterCommit(() =>
      ctx.events.publishToSubscribers('storefront:changed', serializeDates(terms)),
    );
  }
}

export function publishUnlisting(ctx: OperatorContext, tx: Transaction, id: string): void {
  tx.afterCommit(() => ctx.events.publishToSubscribers('storefront:unlisted', { id }));
}
