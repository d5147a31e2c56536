import type { ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { estimateArrival } from '../dispatch/eta';
import { changeOrderAs, isRepeat, notify, type OrderCommand } from '../orders/transaction';
import { openShortfall, parseCashReport } from './cashReport';
import { recordLateDelivery } from './lateDelivery';
import { applyTransition, requireTransition } from './transitions';

export const pickUpOrder = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    if (!isRepeat(orderTx, orderTx.order.pickedUpAt)) {
      requireTransition(orderTx.order, 'driver', 'pickup');
      const etaAt = await estimateArrival(orderTx, { status: 'picked_up' });
      await applyTransition(orderTx, 'driver', 'pickup', { eta_at: etaAt, eta_at_pickup: etaAt });
      await notify(orderTx, 'order_picked_up', ['customer', 'store']);
    }
  });

type Handoff = ParsedRequestOf<'deliverOrder'>['body'];

export const deliverOrder = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  handoff: Handoff,
) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    const { order } = orderTx;
    // A reversed delivery was recorded once, so another Delivered for it is a repeat too.
    if (order.status === 'delivered' || order.cancelCause === 'delivery_reversed') {
      return;
    }
    if (order.status === 'cancelled' && order.pickedUpAt) {
      return recordLateDelivery(orderTx, parseCashReport(order, handoff));
    }
    requireTransition(order, 'driver', 'deliver');
    const report = parseCashReport(order, handoff);
    await applyTransition(orderTx, 'driver', 'deliver', { cash_collected_cents: report.keptCents });
    await notify(orderTx, 'order_delivered', ['customer', 'store']);
    await openShortfall(orderTx, report);
  });
