import { isOpenReturn, type OrderReturn } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { post } from '../ledger/entries';
import { compensationLines } from '../ledger/postings';
import {
  changeOrder,
  changeOrderAs,
  notify,
  notifyRoles,
  type OrderCommand,
  type OrderTransaction,
} from '../orders/transaction';
import { closeProblems } from '../problems/close';
import { openProblem } from '../problems/open';

// A return changes only under its order's row lock.
type ReturnTransaction = OrderTransaction<OperatorContext>;

export const findReturn = (sql: Sql, orderId: string) =>
  sql.row<OrderReturn>('select status, fee_cents from order_returns where order_id = $1', [
    orderId,
  ]);

function requireOpenReturn(orderReturn?: OrderReturn): OrderReturn {
  if (!orderReturn || !isOpenReturn(orderReturn)) {
    throw new DomainError('no_open_return');
  }
  return orderReturn;
}

/** Does nothing unless the order has an open return. */
export const setReturnStatus = ({ tx, order }: ReturnTransaction, status: OrderReturn['status']) =>
  tx.run(
    `with updated as (
       update order_returns set status = $2 where order_id = $1 and is_open returning order_id
     )
     update orders set version = version + 1 where id = (table updated)`,
    [order.id, status],
  );

export const startReturn = ({ ctx, tx, order }: ReturnTransaction) =>
  tx.run(
    `insert into order_returns (order_id, driver_id, store_id, fee_cents, started_at)
     select id, driver_id, store_id, least(delivery_fee_cents, $2), $3 from orders where id = $1`,
    [order.id, ctx.rules.returnFeeLimitCents, ctx.clock.now()],
  );

/** Frees the driver's capacity. The fee waits for the store's confirmation. */
export const handBackReturn = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    const orderReturn = await findReturn(tx, command.orderId);
    if (!orderReturn) {
      throw new DomainError('no_open_return');
    }
    if (orderReturn.status === 'returning') {
      await setReturnStatus(orderTx, 'handed_back');
      await notify(orderTx, 'return_handed_back', ['store']);
    }
  });

async function bookReceivedReturn(orderTx: ReturnTransaction, { feeCents }: OrderReturn) {
  const { ctx, tx, order } = orderTx;
  await setReturnStatus(orderTx, 'received');
  await notifyRoles(orderTx, ['driver'], { kind: 'return_received', amountCents: feeCents });
  if (feeCents > 0) {
    const lines = compensationLines('driver', 'platform', feeCents);
    await post(ctx, tx, { kind: 'return_fee', order, driverId: order.driverId, lines });
  }
}

/** A store that disputed and then gets the goods may still confirm. A confirmation is final. */
export const confirmReturn = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const orderReturn = await findReturn(tx, command.orderId);
    if (orderReturn?.status !== 'received') {
      await closeProblems(ctx, tx, 'return', command.orderId, 'The store confirmed it.');
      await bookReceivedReturn(orderTx, requireOpenReturn(orderReturn));
    }
  });

export const disputeReturn = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  note?: string | null,
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { orderId, userId: reporterId } = command;
    if (requireOpenReturn(await findReturn(tx, orderId)).status !== 'disputed') {
      await setReturnStatus(orderTx, 'disputed');
      await notify(orderTx, 'return_disputed', ['driver']);
      await openProblem(ctx, tx, { kind: 'return_disputed', orderId, reporterId, note });
    }
  });

/** The operator's ruling on an open return. It also declines a Delivered that is under review. */
export const settleReturn = (
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  { outcome, reason }: { outcome: 'received' | 'lost'; reason: string },
) =>
  changeOrder(ctx, tx, orderId, async orderTx => {
    const orderReturn = requireOpenReturn(await findReturn(tx, orderId));
    await closeProblems(ctx, tx, 'return', orderId, reason, { isPublic: true });
    if (await closeProblems(ctx, tx, 'lateDelivery', orderId, reason, { isPublic: true })) {
      await notify(orderTx, 'problem_resolved', ['customer']);
    }
    if (outcome === 'received') {
      await notify(orderTx, 'return_received', ['store']);
      await bookReceivedReturn(orderTx, orderReturn);
    } else {
      await setReturnStatus(orderTx, 'lost');
      await notify(orderTx, 'return_lost', ['store', 'driver']);
    }
  });

export const listOpenReturns = (sql: Sql) =>
  sql.rows<object>(
    `select o.code, r.status, o.cancel_cause as cause, s.name as store, d.name as driver,
       r.fee_cents, r.started_at
     from order_returns r
     join orders o on o.id = r.order_id
     join stores s on s.id = r.store_id
     join users d on d.id = r.driver_id
     where r.is_open order by r.started_at`,
  );
