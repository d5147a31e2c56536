import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { markOrderChanged } from '../orders/publish';

/** A problem's note on a hold or refund. The operator looks `reference` up at the gateway. */
export const gatewayNote = (reference: string, answer: string): string =>
  `${reference} at the gateway: ${answer}`;

const ABOUT = {
  handover: 'handover_id = $1',
  overdueCash: `driver_id = $1 and kind = 'cash_overdue'`,
  shortfall: `order_id = $1 and kind = 'cash_short'`,
  capture: `order_id = $1 and kind = 'capture_failed'`,
  payment: 'payment_id = $1',
  refund: 'refund_id = $1',
  door: `order_id = $1 and kind in ('nobody_at_door', 'refused_to_pay')`,
  return: `order_id = $1 and kind in ('return_disputed', 'return_unanswered')`,
  food: `order_id = $1 and kind = 'food_undecided'`,
  lateDelivery: `order_id = $1 and kind = 'late_delivery'`,
};

/**
 * Takes what has been put right off the operator's list, lest it be put right twice. With
 * `isPublic`, `resolution` is the operator's own answer, and the people concerned read it.
 * Returns the id of a problem that it closed.
 */
export async function closeProblems(
  ctx: OperatorContext,
  tx: Transaction,
  about: keyof typeof ABOUT,
  id: string,
  resolution: string,
  { isPublic = false } = {},
): Promise<number | undefined> {
  const closed = await tx.row<{ id: number; orderId: string | null }>(
    `update problems set settled_at = $2, resolution = $3, is_resolution_public = $4
     where settled_at is null and ${ABOUT[about]} returning id, order_id`,
    [id, ctx.clock.now(), resolution, isPublic],
  );
  if (closed?.orderId) {
    await markOrderChanged(ctx, tx, closed.orderId);
  }
  return closed?.id;
}
