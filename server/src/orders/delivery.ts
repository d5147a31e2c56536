import { cashFaultOf, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { openProblem } from '../problems/open';
import { estimateArrival } from './eta';
import { applyMove, requireMove } from './moves';
import { actAs, isRepeat, notify, type Act } from './turns';

export const pickUpOrder = (ctx: Context, act: Act) =>
  actAs(ctx, 'driver', act, async turn => {
    if (!isRepeat(turn, turn.order.pickedUpAt)) {
      requireMove(turn.order, 'driver', 'pickup');
      const etaAt = await estimateArrival(turn, { status: 'picked_up' });
      await applyMove(turn, 'driver', 'pickup', { eta_at: etaAt, eta_at_pickup: etaAt });
      await notify(turn, 'order_picked_up', ['customer', 'store']);
    }
  });

type Handoff = ParsedRequestOf<'deliverOrder'>['body'];

export const deliverOrder = (ctx: Context, act: Act, handoff: Handoff) =>
  actAs(ctx, 'driver', act, async turn => {
    const { tx, order } = turn;
    if (order.status === 'delivered') {
      return;
    }
    requireMove(order, 'driver', 'deliver');
    const isCash = order.paymentMethod === 'cash';
    const fault = isCash && cashFaultOf(order.totalCents, handoff);
    if (fault) {
      throw new Refusal(fault.code, fault.details);
    }
    const keptCents = isCash ? handoff.cashCollectedCents : undefined;
    await applyMove(turn, 'driver', 'deliver', { cash_collected_cents: keptCents });
    await notify(turn, 'order_delivered', ['customer', 'store']);
    const shortCents = order.totalCents - (keptCents ?? order.totalCents);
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
