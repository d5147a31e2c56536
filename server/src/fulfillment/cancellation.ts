import { roles, type CancelCause } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import { notifyRoles, type OrderTransaction } from '../orders/transaction';
import { openProblem, type ProblemKind } from '../problems/open';
import { startReturn } from '../returns/returns';
import { abandonTransfer } from './releases';
import { applyTransition } from './transitions';

/** A standing rule's cause is also the kind of the problem that it leaves open. */
type AdminCancelCause = 'operator' | (CancelCause & ProblemKind);

const CUSTOMER_REQUESTS: readonly CancelCause[] = ['customer_gave_up', 'customer_withdrew'];

/**
 * Cancels an open order in the admin's name, tells its parties the cause, and starts the return of
 * goods that were picked up. Does nothing if the order is cancelled already. `reason` is typed text:
 * the operator's for the cause `operator`, and otherwise the store's.
 */
export async function cancelWithCause(
  orderTx: OrderTransaction<OperatorContext>,
  cause: AdminCancelCause,
  reason?: string,
): Promise<void> {
  const { ctx, tx, order } = orderTx;
  if (order.status === 'cancelled') {
    return;
  }
  const isStandingRule = cause !== 'operator';
  const cancelled = await applyTransition(orderTx, 'admin', 'abort', {
    ...(await abandonTransfer(orderTx)),
    cancel_cause: cause,
    ...(isStandingRule ? { note: cause, reject_reason: reason } : { cancel_reason: reason }),
  });

  const isReturn = order.pickedUpAt !== null;
  // A store or driver who asked is notified too: their other phones must stop work.
  const recipients = roles.filter(
    role => role !== 'customer' || !CUSTOMER_REQUESTS.includes(cause),
  );
  await notifyRoles({ ctx, tx, order: cancelled }, recipients, {
    kind: 'order_cancelled',
    cause,
    isReturn,
  });
  if (isStandingRule) {
    await openProblem(ctx, tx, { kind: cause, orderId: order.id });
  }
  if (isReturn) {
    await startReturn(orderTx);
    await openProblem(ctx, tx, { kind: 'food_undecided', orderId: order.id });
  }
}
