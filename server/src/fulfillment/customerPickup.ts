import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { minutesAfter } from '../core/time';
import { changeOrderAs, isRepeat, notify, type OrderCommand } from '../orders/transaction';
import { applyTransition, requireTransition } from './transitions';

export const getCollectionDeadline = ({ clock, rules }: Context): Date =>
  minutesAfter(clock.now(), rules.collectMinutes);

/** The order's row lock decides a race with a driver's claim. */
export const switchToPickup = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'customer', command, async orderTx => {
    const { order } = orderTx;
    if (isRepeat(orderTx, order.fulfillment === 'pickup')) {
      return;
    }
    requireTransition(order, 'customer', 'switchToPickup');
    if (!order.storeAllowsPickup) {
      throw new DomainError('pickup_not_offered');
    }
    await applyTransition(orderTx, 'customer', 'switchToPickup', {
      fulfillment: 'pickup',
      collect_by: order.readyAt && getCollectionDeadline(ctx),
      address_snapshot: null,
      area: null,
      distance_meters: 0,
      delivery_fee_cents: 0,
      tip_cents: 0,
      driver_payout_cents: 0,
      total_cents: order.subtotalCents,
      eta_at: order.readyAt ?? order.promisedAt,
      is_eta_earliest: false,
    });
    await notify(orderTx, 'switched_to_pickup', ['store']);
  });

export const markCollected = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  cashCollectedCents?: number,
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { fulfillment, status, paymentMethod, totalCents } = orderTx.order;
    if (fulfillment === 'pickup' && status === 'delivered') {
      return;
    }
    requireTransition(orderTx.order, 'store', 'collect');
    const keptCents = paymentMethod === 'cash' ? (cashCollectedCents ?? totalCents) : null;
    if (keptCents !== null && keptCents > totalCents) {
      throw new DomainError('cash_over_total', { totalCents });
    }
    await applyTransition(orderTx, 'store', 'collect', { cash_collected_cents: keptCents });
    await notify(orderTx, 'order_delivered', ['customer']);
  });
