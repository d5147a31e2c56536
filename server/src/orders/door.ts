import { straightMeters } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { found, Refusal } from '../core/refusal';
import { minutesAfter } from '../core/time';
import { freshPositionOf, readDriver } from '../drivers/record';
import { applyMove, requireMove, type Turn } from './moves';
import { actAs, changeOrderWhere, notify, type Act } from './turns';

export const reportNobodyAtDoor = (ctx: Context, act: Act) =>
  actAs(ctx, 'driver', act, async turn => {
    const { tx, order } = turn;
    if (order.doorDeadlineAt) {
      return;
    }
    requireMove(order, 'driver', 'reportNobody');
    const { doorMeters, doorWaitMinutes } = ctx.rules;
    const position = freshPositionOf(ctx, await readDriver(tx, act.userId));
    if (!position || straightMeters(position, found(order.addressSnapshot)) > doorMeters) {
      throw new Refusal('not_at_door', { meters: doorMeters });
    }
    await applyMove(turn, 'driver', 'reportNobody', {
      door_deadline_at: minutesAfter(ctx.clock.now(), doorWaitMinutes),
    });
    await notify(turn, 'nobody_at_door', ['customer'], doorWaitMinutes);
  });

async function clearDoorDeadline(turn: Turn) {
  if (turn.order.doorDeadlineAt) {
    await applyMove(turn, 'customer', 'answerDoor', { door_deadline_at: null });
    await notify(turn, 'customer_answered', ['driver']);
  }
}

export const answerDoor = (ctx: Context, act: Act) =>
  actAs(ctx, 'customer', act, turn => {
    requireMove(turn.order, 'customer', 'answerDoor');
    return clearDoorDeadline(turn);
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
