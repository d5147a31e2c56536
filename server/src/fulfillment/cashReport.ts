import { cashFaultOf, type ParsedRequestOf } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import { DomainError } from '../core/errors';
import type { LockedOrder } from '../orders/lock';
import type { OrderTransaction } from '../orders/transaction';
import { openProblem } from '../problems/open';

/** A driver's account of the cash at the door. */
export interface CashReport {
  /** After change. Null for a card order. */
  keptCents: number | null;
  shortfallReason: string | null;
}

export function parseCashReport(
  order: LockedOrder,
  body: ParsedRequestOf<'deliverOrder'>['body'],
): CashReport {
  if (order.paymentMethod !== 'cash') {
    return { keptCents: null, shortfallReason: null };
  }
  const error = cashFaultOf(order.totalCents, body);
  if (error) {
    throw new DomainError(error.code, error.details);
  }
  return {
    keptCents: body.cashCollectedCents ?? null,
    shortfallReason: body.shortfallReason ?? null,
  };
}

/** Opens a problem if the driver kept less than the order's total. */
export async function openShortfall(
  { ctx, tx, order }: OrderTransaction<OperatorContext>,
  { keptCents, shortfallReason }: CashReport,
): Promise<void> {
  const shortCents = order.totalCents - (keptCents ?? order.totalCents);
  if (shortCents > 0) {
    await openProblem(ctx, tx, {
      kind: 'cash_short',
      orderId: order.id,
      reporterId: order.driverId ?? undefined,
      note: shortfallReason,
      amountCents: shortCents,
    });
  }
}
