import { hasOutageBetween } from '../core/uptime';
import { queueNotification } from '../notifications/outbox';
import { notify, type OrderTransaction } from '../orders/transaction';
import { publishStorefront } from '../stores/storefrontEvents';
import { applyTransition } from './transitions';

/** False if an outage cut into the time to answer, or the store answered another order since. */
async function isStoreUnresponsive({ tx, order }: OrderTransaction): Promise<boolean> {
  const { placedAt, hasAnswered } = await tx.one<{ placedAt: Date; hasAnswered: boolean }>(
    // An order can be answered only within its own time limit, which bounds the index scan.
    `select o.created_at as placed_at, exists (
       select from orders other
       where other.store_id = o.store_id
         and other.created_at >= o.created_at - (o.answer_by - o.created_at)
         and coalesce(other.accepted_at, other.rejected_at) >= o.created_at
     ) as has_answered
     from orders o where o.id = $1`,
    [order.id],
  );
  return !hasAnswered && !(await hasOutageBetween(tx, placedAt, order.answerBy));
}

async function countStoreTimeout({ ctx, tx, order }: OrderTransaction): Promise<void> {
  const store = await tx.row<{ isOpen: boolean; ownerId: string }>(
    `update stores set timeouts_in_a_row = timeouts_in_a_row + 1, is_open = timeouts_in_a_row + 1 < $2
     where id = $1 and is_open returning is_open, owner_id`,
    [order.storeId, ctx.rules.timeoutsToClose],
  );
  if (store && !store.isOpen) {
    // Only the owner can open it again.
    await queueNotification(ctx, tx, {
      userId: store.ownerId,
      role: 'store',
      kind: 'store_closed',
    });
    tx.afterCommit(() => ctx.events.publish(order.storeMemberIds, 'store:changed', {}));
    await publishStorefront(ctx, tx, order.storeId);
  }
}

export async function cancelUnansweredOrder(orderTx: OrderTransaction): Promise<void> {
  await applyTransition(orderTx, 'system', 'timeOut', { cancel_cause: 'timeout' });
  await notify(orderTx, 'order_timed_out', ['customer', 'store']);
  if (await isStoreUnresponsive(orderTx)) {
    await countStoreTimeout(orderTx);
  }
}
