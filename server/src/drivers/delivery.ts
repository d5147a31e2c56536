import type { ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { applyMove, requireMove, type LockedOrder } from '../orders/moves';
import { actAs, isRepeat, notify, type Act } from '../orders/turns';
import { openProblem } from '../problems/open';
import { etaAfter } from './rider';

export const pickUpOrder = (ctx: Context, act: Act) =>
  actAs(ctx, 'driver', act, async turn => {
    if (!isRepeat(turn, turn.order.pickedUpAt)) {
      requireMove(turn.order, 'driver', 'pickup');
      const etaAt = await etaAfter(turn, { status: 'picked_up' });
      await applyMove(turn, 'driver', 'pickup', { eta_at: etaAt, eta_at_pickup: etaAt });
      await notify(turn, 'order_picked_up', ['customer', 'store']);
    }
  });

type Handoff = ParsedRequestOf<'deliverOrder'>['body'];

function shortfallOf({ totalCents }: LockedOrder, handoff: Handoff): number {
  if (handoff.cashCollectedCents === undefined) {
    throw new Refusal('confirm_cash');
  }
  const shortCents = totalCents - handoff.cashCollectedCents;
  if (shortCents < 0) {
    throw new Refusal('cash_over_total', { totalCents });
  }
  if (shortCents > 0 && !handoff.shortfallReason) {
    throw new Refusal('shortfall_needs_reason', { shortCents });
  }
  return shortCents;
}

export const deliverOrder = (ctx: Context, act: Act, handoff: Handoff) =>
  actAs(ctx, 'driver', act, async turn => {
    const { tx, order } = turn;
    if (order.status === 'delivered') {
      return;
    }
    requireMove(order, 'driver', 'deliver');
    const isCash = order.paymentMethod === 'cash';
    const shortCents = isCash ? shortfallOf(order, handoff) : 0;
    await applyMove(turn, 'driver', 'deliver', {
      cash_collected_cents: isCash ? handoff.cashCollectedCents : undefined,
    });
    await notify(turn, 'order_delivered', ['customer', 'store']);
    if (shortCents > 0) {
      await openProblem(ctx, tx, {
        kind: 'cash_short',
        orderId: order.id,
        reporterId: act.userId,
        note: handoff.shortfallReason,
        amountCents: shortCents,
      });
    }
  });
