import { limits } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { minutesAfter } from '../core/time';
import { estimateArrival, estimateAtAccept } from '../dispatch/eta';
import {
  changeOrderAs,
  isRepeat,
  notify,
  type OrderCommand,
  type OrderTransaction,
} from '../orders/transaction';
import { getCollectionDeadline } from './customerPickup';
import { applyTransition, requireTransition } from './transitions';

// Without an end to the extra time, a store could keep an order open for ever.
const LONGEST_PREP_MINUTES = 2 * limits.prepMinutes.max;

const endRunOfTimeouts = ({ tx, order }: OrderTransaction) =>
  tx.run(
    'update stores set timeouts_in_a_row = 0 where id = $1 and timeouts_in_a_row > 0 and is_open',
    [order.storeId],
  );

export const acceptOrder = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  prepMinutes: number,
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { order } = orderTx;
    if (isRepeat(orderTx, order.acceptedAt)) {
      return;
    }
    requireTransition(order, 'store', 'accept');
    const now = ctx.clock.now();
    // After an outage the owner's tap could otherwise beat the sweep, long after the customer left.
    if (order.answerBy <= now) {
      throw new DomainError('order_cancelled');
    }
    const promisedAt = minutesAfter(now, prepMinutes);
    await applyTransition(orderTx, 'store', 'accept', {
      prep_minutes: prepMinutes,
      promised_at: promisedAt,
      ...(await estimateAtAccept(orderTx, promisedAt)),
    });
    await endRunOfTimeouts(orderTx);
    await notify(orderTx, 'order_accepted', ['customer'], prepMinutes);
  });

export const rejectOrder = (ctx: Context, tx: Transaction, command: OrderCommand, reason: string) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    if (orderTx.order.status !== 'rejected') {
      await applyTransition(orderTx, 'store', 'reject', { reject_reason: reason });
      await endRunOfTimeouts(orderTx);
      await notify(orderTx, 'order_rejected', ['customer']);
    }
  });

export const extendOrder = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  fromPrepMinutes?: number,
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const prepMinutes = orderTx.order.prepMinutes ?? 0;
    if (isRepeat(orderTx, prepMinutes > (fromPrepMinutes ?? prepMinutes))) {
      return;
    }
    requireTransition(orderTx.order, 'store', 'extend');
    const { extraPrepMinutes } = ctx.rules;
    if (prepMinutes + extraPrepMinutes > LONGEST_PREP_MINUTES) {
      throw new DomainError('prep_too_long');
    }
    // A kitchen that is already late means ten minutes from now.
    const from = Math.max(ctx.clock.now().getTime(), orderTx.order.promisedAt?.getTime() ?? 0);
    const promisedAt = minutesAfter(new Date(from), extraPrepMinutes);
    await applyTransition(orderTx, 'store', 'extend', {
      prep_minutes: prepMinutes + extraPrepMinutes,
      promised_at: promisedAt,
      eta_at: await estimateArrival(orderTx, { promisedAt }),
    });
    await notify(orderTx, 'order_delayed', ['customer', 'driver'], extraPrepMinutes);
  });

export const readyOrder = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    if (!isRepeat(orderTx, orderTx.order.readyAt)) {
      requireTransition(orderTx.order, 'store', 'ready');
      const isPickup = orderTx.order.fulfillment === 'pickup';
      await applyTransition(orderTx, 'store', 'ready', {
        ...(isPickup && { collect_by: getCollectionDeadline(ctx) }),
        eta_at: await estimateArrival(orderTx, { status: 'ready', readyAt: ctx.clock.now() }),
      });
      await notify(orderTx, isPickup ? 'ready_to_collect' : 'order_ready', ['customer', 'driver']);
    }
  });
