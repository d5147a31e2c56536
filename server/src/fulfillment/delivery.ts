import { straightMeters, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { estimateArrival } from '../dispatch/eta';
import { isPositionFresh } from '../drivers/record';
import { toOrderResponse } from '../orders/read';
import {
  changeOrderAs,
  changeOrderFor,
  isRepeat,
  notify,
  requireRole,
  type OrderCommand,
  type OrderTransaction,
} from '../orders/transaction';
import { openShortfall, parseCashReport } from './cashReport';
import { recordLateDelivery } from './lateDelivery';
import { abandonTransfer } from './releases';
import { applyTransition, NO_TRANSFER, requireTransition } from './transitions';

export const pickUpOrder = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    if (orderTx.order.transfer) {
      const etaAt = await estimateArrival(orderTx, { transfer: null });
      await applyTransition(orderTx, 'driver', 'receiveTransfer', {
        ...NO_TRANSFER,
        eta_at: etaAt,
      });
    } else if (!isRepeat(orderTx, orderTx.order.pickedUpAt)) {
      requireTransition(orderTx.order, 'driver', 'pickup');
      const etaAt = await estimateArrival(orderTx, { status: 'picked_up' });
      await applyTransition(orderTx, 'driver', 'pickup', { eta_at: etaAt, eta_at_pickup: etaAt });
      await notify(orderTx, 'order_picked_up', ['customer', 'store']);
    }
  });

type Handoff = ParsedRequestOf<'deliverOrder'>['body'];

function measureDistanceFromPin({ ctx, order }: OrderTransaction, handoff: Handoff): number | null {
  const { driverPosition, addressSnapshot } = order;
  const isFresh = driverPosition && isPositionFresh(ctx, new Date(driverPosition.seenAt));
  const { position = isFresh ? driverPosition : null } = handoff;
  return position && addressSnapshot && Math.round(straightMeters(position, addressSnapshot));
}

export async function deliverOrder(
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  handoff: Handoff,
) {
  const delivered = await changeOrderFor(ctx, tx, command, async orderTx => {
    const { order } = orderTx;
    // A driver with no signal may deliver without learning that the order was reassigned.
    const isTransferDriver = order.transferDriverId === command.userId;
    if (!isTransferDriver) {
      requireRole(order, command.userId, 'driver');
    }
    // A reversed delivery was recorded once, so another Delivered for it is a repeat too.
    if (order.status === 'delivered' || order.cancelCause === 'delivery_reversed') {
      return;
    }
    const metersFromPin = measureDistanceFromPin(orderTx, handoff);
    if (order.status === 'cancelled' && order.pickedUpAt) {
      return recordLateDelivery(orderTx, parseCashReport(order, handoff), metersFromPin);
    }
    requireTransition(order, 'driver', 'deliver');
    const report = parseCashReport(order, handoff);
    await applyTransition(orderTx, 'driver', 'deliver', {
      ...(isTransferDriver && (await abandonTransfer(orderTx))),
      delivered_meters_from_pin: metersFromPin,
      cash_collected_cents: report.keptCents,
    });
    await notify(orderTx, 'order_delivered', ['customer', 'store']);
    await openShortfall(orderTx, report);
  });
  return toOrderResponse(delivered, command.userId);
}
