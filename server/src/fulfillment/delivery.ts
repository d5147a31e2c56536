import { cashFaultOf, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { estimateArrival } from '../dispatch/eta';
import { changeOrderAs, isRepeat, notify, type OrderCommand } from '../orders/transaction';
import { openProblem } from '../problems/open';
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
    if (order.status === 'delivered') {
      return;
    }
    requireTransition(order, 'driver', 'deliver');
    const isCash = order.paymentMethod === 'cash';
    const fault = isCash && cashFaultOf(order.totalCents, handoff);
    if (fault) {
      throw new DomainError(fault.code, fault.details);
    }
    const keptCents = isCash ? handoff.cashCollectedCents : undefined;
    await applyTransition(orderTx, 'driver', 'deliver', { cash_collected_cents: keptCents });
    await notify(orderTx, 'order_delivered', ['customer', 'store']);
    const shortCents = order.totalCents - (keptCents ?? order.totalCents);
    if (shortCents > 0) {
      await openProblem(ctx, tx, {
        kind: 'cash_short',
        orderId: order.id,
        reporterId: command.userId,
        note: handoff.shortfallReason,
        amountCents: shortCents,
      });
    }
  });
