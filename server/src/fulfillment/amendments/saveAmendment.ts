import {
  billOf,
  commissionOf,
  formatLine,
  type OrderActor,
  type OrderItem,
  type Role,
} from '@huacal/contract';
import { minutesAfter } from '../../core/time';
import { updateOrderItems } from '../../orders/items';
import { lockOrderMoney } from '../../orders/money';
import { notifyRoles, type OrderTransaction } from '../../orders/transaction';
import { cancelWithCause } from '../cancellation';
import { applyTransition } from '../transitions';

const hasPendingProposal = (item: OrderItem) => item.proposal?.status === 'pending';

export const isEveryLineRemoved = (items: OrderItem[]) =>
  items.every(item => item.qty === 0 && !hasPendingProposal(item));

/** For the order's history, which the operator reads. */
function describeLine(item: OrderItem): string {
  const { proposal } = item;
  const state = item.qty === 0 ? `${item.nameSnapshot} removed` : formatLine(item);
  return proposal ? `${state} (${proposal.status}: ${formatLine(proposal)})` : state;
}

/**
 * Replaces the order's `previousItems` with `items`, where an unchanged line keeps its identity, and
 * recomputes the bill. If no line remains, it cancels the order as it stood and returns false.
 */
export async function saveAmendment(
  orderTx: OrderTransaction,
  actor: Extract<OrderActor, 'store' | 'customer' | 'admin'>,
  previousItems: OrderItem[],
  items: OrderItem[],
): Promise<boolean> {
  const { ctx, tx, order } = orderTx;
  if (isEveryLineRemoved(items)) {
    await cancelWithCause(orderTx, 'cannot_prepare');
    return false;
  }
  const { deliveryFeeCents, tipCents, commissionBasisPoints } = await lockOrderMoney(tx, order.id);
  const { subtotalCents, totalCents } = billOf(items, deliveryFeeCents, tipCents);
  const originalLines = items.map(item => item.original ?? item);
  const isMostlyRemoved = subtotalCents * 2 < billOf(originalLines, 0, 0).subtotalCents;
  const startsWithdrawal = isMostlyRemoved && subtotalCents < order.subtotalCents;
  const { withdrawalMinutes } = ctx.rules;
  const changedItems = items.filter(item => !previousItems.includes(item));

  await updateOrderItems(tx, order.id, changedItems);
  await applyTransition(orderTx, actor, actor === 'store' ? 'amend' : 'answerReplacement', {
    subtotal_cents: subtotalCents,
    total_cents: totalCents,
    commission_cents: commissionOf(subtotalCents, commissionBasisPoints),
    awaits_replacement: items.some(hasPendingProposal),
    ...(!isMostlyRemoved && { withdrawal_deadline_at: null }),
    ...(startsWithdrawal && {
      withdrawal_deadline_at: minutesAfter(ctx.clock.now(), withdrawalMinutes),
    }),
    note: changedItems.map(describeLine).join('; '),
  });

  if (!changedItems.every(hasPendingProposal)) {
    const content = { amountCents: totalCents, minutes: withdrawalMinutes };
    const customer: Role[] = actor === 'customer' ? [] : ['customer'];
    const kind = startsWithdrawal ? 'order_mostly_removed' : 'order_amended';
    await notifyRoles(orderTx, customer, { ...content, kind });
    await notifyRoles(orderTx, ['driver'], { ...content, kind: 'order_amended' });
  }
  return true;
}
