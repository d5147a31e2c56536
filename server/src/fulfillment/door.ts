import { straightMeters } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { minutesAfter } from '../core/time';
import { freshPositionOf, readDriver } from '../drivers/record';
import { IS_DOOR_ANSWERED } from '../orders/read';
import {
  changeOrderAs,
  changeOrderWhere,
  isRepeat,
  notify,
  type OrderCommand,
  type OrderTransaction,
} from '../orders/transaction';
import { applyTransition, requireTransition } from './transitions';

/** Throws unless the order's driver has a fresh position within `doorMeters` of its pin. */
export async function requireDriverAtDoor({ ctx, tx, order }: OrderTransaction): Promise<void> {
  const { doorMeters } = ctx.rules;
  const position = freshPositionOf(ctx, await readDriver(tx, requireFound(order.driverId)));
  if (!position || straightMeters(position, requireFound(order.addressSnapshot)) > doorMeters) {
    throw new DomainError('not_at_door', { meters: doorMeters });
  }
}

export const reportNobodyAtDoor = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  fromReportCount = Infinity,
) =>
  changeOrderAs(ctx, tx, 'driver', command, async orderTx => {
    const { order } = orderTx;
    if (order.doorDeadlineAt || isRepeat(orderTx, order.doorReportCount > fromReportCount)) {
      return;
    }
    requireTransition(order, 'driver', 'reportNobody');
    await requireDriverAtDoor(orderTx);
    const { doorWaitMinutes } = ctx.rules;
    await applyTransition(orderTx, 'driver', 'reportNobody', {
      door_deadline_at: minutesAfter(ctx.clock.now(), doorWaitMinutes),
      door_report_count: order.doorReportCount + 1,
    });
    await notify(orderTx, 'nobody_at_door', ['customer'], doorWaitMinutes);
  });

async function isLastReportAnswered({ tx, order }: OrderTransaction): Promise<boolean> {
  const { isAnswered } = await tx.one<{ isAnswered: boolean }>(
    `select ${IS_DOOR_ANSWERED} as is_answered from orders o where o.id = $1`,
    [order.id],
  );
  return isAnswered;
}

/** Only the first timer stops, or a customer who never comes out could hold the driver for ever. */
async function recordDoorAnswer(orderTx: OrderTransaction) {
  const { doorDeadlineAt, doorReportCount } = orderTx.order;
  if (doorDeadlineAt && !(await isLastReportAnswered(orderTx))) {
    await applyTransition(orderTx, 'customer', 'answerDoor', {
      door_deadline_at: doorReportCount > 1 ? doorDeadlineAt : null,
    });
    await notify(orderTx, 'customer_answered', ['driver']);
  }
}

export const answerDoor = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'customer', command, orderTx => {
    requireTransition(orderTx.order, 'customer', 'answerDoor');
    return recordDoorAnswer(orderTx);
  });

/** Any sign of the customer, such as a message or a call, counts as their answer. */
export async function stopDoorTimer(
  ctx: Context,
  tx: Transaction,
  orderId: string,
  userId: string,
): Promise<void> {
  const condition = 'o.id = $1 and o.customer_id = $2 and o.door_deadline_at is not null';
  await changeOrderWhere(ctx, tx, { condition, values: [orderId, userId] }, recordDoorAnswer);
}
