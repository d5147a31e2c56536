import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { post, type Party } from '../ledger/entries';
import { compensationLines } from '../ledger/postings';
import { lockOrderMoney } from '../orders/money';
import { changeOrder, notify } from '../orders/transaction';
import { closeProblems } from '../problems/close';

interface FoodDecision {
  bearer: Party;
  /** What the store is paid, at most the subtotal. Default: the subtotal less commission. */
  amountCents?: number;
  reason: string;
}

/** Records who bears the food of a cancelled order. A store that bears it is paid nothing. */
export const settleFood = (
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  { bearer, amountCents, reason }: FoodDecision,
) =>
  changeOrder(ctx, tx, orderId, async orderTx => {
    const order = await lockOrderMoney(tx, orderId);
    const { subtotalCents, commissionCents, storeId } = order;
    const paidCents = bearer === 'store' ? 0 : (amountCents ?? subtotalCents - commissionCents);
    if (paidCents > subtotalCents) {
      throw new DomainError('more_than_owed', { limitCents: subtotalCents });
    }
    if (bearer === 'driver' && !orderTx.order.pickedUpAt) {
      throw new DomainError('driver_never_had_food');
    }
    const rowCount = await tx.run(
      `update orders set food_bearer = $2, food_paid_cents = $3, version = version + 1
       where id = $1 and status = 'cancelled' and accepted_at is not null and food_bearer is null`,
      [orderId, bearer, paidCents],
    );
    if (rowCount === 0) {
      throw new DomainError('no_food_to_settle');
    }
    await closeProblems(ctx, tx, 'food', orderId, reason, { isPublic: true });
    await notify(orderTx, 'food_settled', bearer === 'driver' ? ['store', 'driver'] : ['store']);
    if (paidCents > 0) {
      await post(ctx, tx, {
        kind: 'food_paid',
        order,
        storeId,
        driverId: bearer === 'driver' ? order.driverId : null,
        note: reason,
        lines: compensationLines('store', bearer, paidCents),
      });
    }
  });
