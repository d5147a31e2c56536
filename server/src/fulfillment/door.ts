import { straightMeters } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { minutesAfter } from '../core/time';
import { freshPositionOf, readDriver } from '../drivers/record';
import {
  changeOrderAs,
  changeOrderWhere,
  notify,
  type OrderCommand,
  type OrderTransaction,
} from '../orders/transaction';
import { applyTransition, requireTransition } from './transitions';

export const reportNobodyAtDoor = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    const { order } = orderTx;
    if (order.doorDeadlineAt) {
      return;
    }
    requireTransition(order, 'driver', 'reportNobody');
    const { doorMeters, doorWaitMinutes } = ctx.rules;
    const position = freshPositionOf(ctx, await readDriver(tx, command.userId));
    if (!position || straightMeters(position, requireFound(order.addressSnapshot)) > doorMeters) {
      throw new DomainError('not_at_door', { meters: doorMeters });
    }
    await applyTransition(orderTx, 'driver', 'reportNobody', {
      door_deadline_at: minutesAfter(ctx.clock.now(), doorWaitMinutes),
    });
    await notify(orderTx, 'nobody_at_door', ['customer'], doorWaitMinutes);
  });

async function clearDoorDeadline(orderTx: OrderTransaction) {
  if (orderTx.order.doorDeadlineAt) {
    await applyTransition(orderTx, 'customer', 'answerDoor', { door_deadline_at: null });
    await notify(orderTx, 'customer_answered', ['driver']);
  }
}

export const answerDoor = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'customer', command, orderTx => {
    requireTransition(orderTx.order, 'customer', 'answerDoor');
    return clearDoorDeadline(orderTx);
  });

/** Any sign of the customer, such as a message or a call, counts as their answer. */
export async function stopDoorTimer(
  ctx: Context,
  tx: Transaction,
  orderId: string,
  userId: string,
): Promise<void> {
  const condition = 'o.id = $1 and o.customer_id = $2 and o.door_deadline_at is not null';
  await changeOrderWhere(ctx, tx, { condition, values: [orderId, userId] }, clearDoorDeadline);
}
