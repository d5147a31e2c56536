import { limits } from '@huacal/contract';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { minutesAfter } from '../core/time';
import { estimateArrival, outlookOf } from './eta';
import { applyMove, requireMove, type Turn } from './moves';
import { actAs, isRepeat, notify, type Act } from './turns';

// Without an end to the extra time, a store could keep an order open for ever.
const LONGEST_PREP_MINUTES = 2 * limits.prepMinutes.max;

const endRunOfTimeouts = ({ tx, order }: Turn) =>
  tx.run(
    'update stores set timeouts_in_a_row = 0 where id = $1 and timeouts_in_a_row > 0 and is_open',
    [order.storeId],
  );

export const acceptOrder = (ctx: Context, act: Act, prepMinutes: number) =>
  actAs(ctx, 'store', act, async turn => {
    const { order } = turn;
    if (isRepeat(turn, order.acceptedAt)) {
      return;
    }
    requireMove(order, 'store', 'accept');
    const now = ctx.clock.now();
    // After an outage the owner's tap could otherwise beat the sweep, long after the customer left.
    if (order.answerBy <= now) {
      throw new Refusal('order_cancelled');
    }
    const promisedAt = minutesAfter(now, prepMinutes);
    const { leg, etaAt } = outlookOf(ctx, { ...order, status: 'preparing', promisedAt }, null);
    await applyMove(turn, 'store', 'accept', {
      prep_minutes: prepMinutes,
      promised_at: promisedAt,
      ride_seconds: leg.seconds,
      eta_at: etaAt,
    });
    await endRunOfTimeouts(turn);
    await notify(turn, 'order_accepted', ['customer'], prepMinutes);
  });

export const rejectOrder = (ctx: Context, act: Act, reason: string) =>
  actAs(ctx, 'store', act, async turn => {
    if (turn.order.status !== 'rejected') {
      await applyMove(turn, 'store', 'reject', { reject_reason: reason });
      await endRunOfTimeouts(turn);
      await notify(turn, 'order_rejected', ['customer']);
    }
  });

export const extendOrder = (ctx: Context, act: Act, fromPrepMinutes?: number) =>
  actAs(ctx, 'store', act, async turn => {
    const prepMinutes = turn.order.prepMinutes ?? 0;
    if (isRepeat(turn, prepMinutes > (fromPrepMinutes ?? prepMinutes))) {
      return;
    }
    requireMove(turn.order, 'store', 'extend');
    const { extraPrepMinutes } = ctx.rules;
    if (prepMinutes + extraPrepMinutes > LONGEST_PREP_MINUTES) {
      throw new Refusal('prep_too_long');
    }
    // A kitchen that is already late means ten minutes from now.
    const from = Math.max(ctx.clock.now().getTime(), turn.order.promisedAt?.getTime() ?? 0);
    const promisedAt = minutesAfter(new Date(from), extraPrepMinutes);
    await applyMove(turn, 'store', 'extend', {
      prep_minutes: prepMinutes + extraPrepMinutes,
      promised_at: promisedAt,
      eta_at: await estimateArrival(turn, { promisedAt }),
    });
    await notify(turn, 'order_delayed', ['customer', 'driver'], extraPrepMinutes);
  });

export const readyOrder = (ctx: Context, act: Act) =>
  actAs(ctx, 'store', act, async turn => {
    if (!isRepeat(turn, turn.order.readyAt)) {
      requireMove(turn.order, 'store', 'ready');
      await applyMove(turn, 'store', 'ready', {
        eta_at: await estimateArrival(turn, { status: 'ready' }),
      });
      await notify(turn, 'order_ready', ['customer', 'driver']);
    }
  });
