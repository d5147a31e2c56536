import type { OrderActor, OrderMove, OrderStatus } from '@huacal/contract';
import type { DeskContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { lockDriver } from '../drivers/record';
import { assignDriver, unassignDriver } from './claims';
import { applyMove, requireMove } from './moves';
import { changeOrder, notify } from './turns';

/** In any open state. A delivered order is put right by a refund. */
export const cancelAsOperator = (
  ctx: DeskContext,
  tx: Transaction,
  orderId: string,
  reason: string,
) =>
  changeOrder(ctx, tx, orderId, async turn => {
    if (turn.order.status !== 'cancelled') {
      await applyMove(turn, 'admin', 'abort', { cancel_cause: 'operator', cancel_reason: reason });
      await notify(turn, 'order_cancelled');
    }
  });

/** To any approved, free driver, however far or loaded with cash. With none, back on offer. */
export async function reassignOrder(
  ctx: DeskContext,
  tx: Transaction,
  orderId: string,
  driverId: string | null,
) {
  const driver = driverId ? await lockDriver(tx, driverId) : null;
  return changeOrder(ctx, tx, orderId, async turn => {
    requireMove(turn.order, 'admin', 'reassign');
    if (turn.order.driverId !== driverId) {
      await (driver ? assignDriver(turn, driver) : unassignDriver(turn, 'admin'));
    }
  });
}

interface HistoryEntry {
  at: Date;
  move: OrderMove | 'place';
  status: OrderStatus | null;
  actor: OrderActor;
  driverId: string | null;
  note: string | null;
}

export const historyOf = (sql: Sql, orderId: string) =>
  sql.rows<HistoryEntry>(
    `select at, move, status, actor, driver_id, note from order_history
     where order_id = $1 order by id`,
    [orderId],
  );
