import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import type { LeasedRow } from '../core/leasedJob';
import { createGatewayJob } from './gatewayJob';
import { CARD_REMOVALS_JOB } from './timing';
import { deleteVerifications } from './verifications';

interface Removal extends LeasedRow {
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
    `with pages as (delete from card_pages where user_id = $1),
     card as (delete from cards where user_id = $1)
     update payment_records set raw = null where customer_id = $1 and order_id is null`,
    [userId],
  );
  await deleteVerifications(tx, userId);
  if (ctx.gateways.cards) {
    await forgetAtGateway(ctx, tx, 'customer', userId);
  }
}

export const cardRemovalsJob = createGatewayJob<Removal>({
  name: CARD_REMOVALS_JOB,
  claimQuery: `
    update card_removals set due_at = $2, attempts = attempts + 1
    where id = any (array(
      select id from card_removals where due_at <= $1
      order by due_at limit $3 for update skip locked))
    returning id, kind, token, attempts`,
  rescheduleQuery: 'update card_removals set due_at = $2 where id = $1',
  async processRow(ctx, gateway, { id, kind, token }) {
    await (kind === 'card' ? gateway.deleteCard(token) : gateway.deleteCustomer(token));
    await ctx.db.run('delete from card_removals where id = $1', [id]);
    return 'done';
  },
});
