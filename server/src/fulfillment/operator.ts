import type { OrderActor, OrderTransition, OrderStatus } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { lockDriver } from '../drivers/record';
import { changeOrder } from '../orders/transaction';
import { cancelWithCause } from './cancellation';
import { assignDriver, unassignDriver } from './claims';
import { requireTransition } from './transitions';

/** In any open state. A delivered order takes `reverseDelivery`. */
export const cancelAsOperator = (
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  reason: string,
) => changeOrder(ctx, tx, orderId, orderTx => cancelWithCause(orderTx, 'operator', reason));

/** To any approved driver with room, however far or loaded with cash. With none, back on offer. */
export async function reassignOrder(
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  driverId: string | null,
) {
  if (driverId) {
    await lockDriver(tx, driverId);
  }
  return changeOrder(ctx, tx, orderId, async orderTx => {
    requireTransition(orderTx.order, 'admin', 'reassign');
    if (orderTx.order.driverId !== driverId) {
      await (driverId ? assignDriver(orderTx, driverId) : unassignDriver(orderTx, 'admin'));
    }
  });
}

interface HistoryEntry {
  at: Date;
  move: OrderTransition | 'place';
  status: OrderStatus | null;
  actor: OrderActor;
  /** Who acted for the store. */
  member: string | null;
  driverId: string | null;
  note: string | null;
}

export const historyOf = (sql: Sql, orderId: string) =>
  sql.rows<HistoryEntry>(
    `select at, move, status, actor, (select name from users where id = member_id) as member,
       driver_id, note
     from order_history where order_id = $1 order by id`,
    [orderId],
  );
