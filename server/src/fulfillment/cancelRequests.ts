import { canReportCannotPrepare, canReportRefusal, getGiveUpTime } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { getUptimeCutoff } from '../core/uptime';
import { changeOrderAs, type OrderCommand } from '../orders/transaction';
import { cancelWithCause } from './cancellation';
import { requireDriverAtDoor } from './door';
import { requireTransition } from './transitions';

// After accept only the admin cancels, so standing rules grant these requests in the admin's name.
// Each is safe to repeat: on a cancelled order it answers with that order.

function requireElapsed(dueTime: number, now: Date): void {
  const minutes = Math.ceil((dueTime - now.getTime()) / 60_000);
  if (minutes > 0) {
    throw new DomainError('too_early_to_give_up', { minutes });
  }
}

export const reportCannotPrepare = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  reason?: string | null,
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { status } = orderTx.order;
    if (status !== 'cancelled' && !canReportCannotPrepare(orderTx.order)) {
      throw new DomainError('order_moved_on', { status });
    }
    await cancelWithCause(orderTx, 'cannot_prepare', reason ?? undefined);
  });

export const stopWaitingForDriver = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'anyone', command, async orderTx => {
    const { order } = orderTx;
    if (order.driverId === command.userId) {
      throw new DomainError('forbidden');
    }
    if (order.status === 'cancelled') {
      return;
    }
    const giveUpTime = getGiveUpTime(order, ctx.rules.noDriverGiveUpMinutes);
    if (giveUpTime === null) {
      throw new DomainError(order.driverId ? 'driver_found' : 'order_moved_on', {
        status: order.status,
      });
    }
    // By the clock, not by uptime: the food cools during an outage too, and nobody is blamed.
    requireElapsed(giveUpTime, ctx.clock.now());
    const isCustomer = order.customerId === command.userId;
    await cancelWithCause(orderTx, isCustomer ? 'customer_gave_up' : 'store_gave_up');
  });

export const reportNotCollected = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { order } = orderTx;
    if (order.status === 'cancelled') {
      return;
    }
    requireTransition(order, 'store', 'collect');
    requireElapsed(requireFound(order.collectBy).getTime(), await getUptimeCutoff(ctx, tx, 0));
    await cancelWithCause(orderTx, 'not_collected');
  });

export const reportRefusalToPay = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    const { order } = orderTx;
    if (order.status === 'cancelled') {
      return;
    }
    requireTransition(order, 'driver', 'deliver');
    if (!canReportRefusal(order)) {
      throw new DomainError('nothing_to_collect');
    }
    await requireDriverAtDoor(orderTx);
    await cancelWithCause(orderTx, 'refused_to_pay');
  });

export const giveUpAtDoor = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    const { order } = orderTx;
    if (order.status === 'cancelled') {
      return;
    }
    requireTransition(order, 'driver', 'deliver');
    if (!order.doorDeadlineAt) {
      throw new DomainError('no_door_timer');
    }
    requireElapsed(order.doorDeadlineAt.getTime(), await getUptimeCutoff(ctx, tx, 0));
    await requireDriverAtDoor(orderTx);
    await cancelWithCause(orderTx, 'nobody_at_door');
  });
