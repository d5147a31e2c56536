import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { createGatewaySweep } from './sweep';
import { CARD_REMOVALS_JOB } from './timing';

interface Removal {
  kind: 'card' | 'customer';
  token: string;
}

export async function forgetAtGateway(
  ctx: Context,
  tx: Transaction,
  kind: Removal['kind'],
  token: string,
): Promise<void> {
  await tx.run(
    'insert into card_removals (kind, token, due_at) values ($1, $2, $3) on conflict do nothing',
    [kind, token, ctx.clock.now()],
  );
  tx.afterCommit(() => ctx.wake(CARD_REMOVALS_JOB));
}

/** For a deletion: the card and the gateway's answers go, here and at the gateway. Amounts stay. */
export async function forgetCards(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  await tx.run(
    // Two updates, because attempts with and without an order have an index each.
    `with pages as (delete from card_pages where user_id = $1),
     card as (delete from cards where user_id = $1),
     attempts as (update payment_records set raw = null where customer_id = $1 and order_id is null)
     update payment_records set raw = null where customer_id = $1 and order_id is not null`,
    [userId],
  );
  if (ctx.gateways.cards) {
    await forgetAtGateway(ctx, tx, 'customer', userId);
  }
}

export const cardRemovalsJob = createGatewaySweep<Removal>(
  CARD_REMOVALS_JOB,
  `with due as materialized (
     select kind, token from card_removals where due_at <= $1
     order by due_at limit $3 for update skip locked)
   update card_removals set due_at = $2 where (kind, token) in (table due) returning kind, token`,
  async (ctx, gateway, { kind, token }) => {
    await (kind === 'card' ? gateway.forgetCard(token) : gateway.forgetCustomer(token));
    await ctx.db.run('delete from card_removals where kind = $1 and token = $2', [kind, token]);
  },
);
