import { roles } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { queueNotification } from '../notifications/outbox';
import { isProblemVisible } from '../orders/problemVisibility';
import { getUserIdsInRole, readOrder } from '../orders/read';

/** Notifies everyone who can see the problem. Its reporter hears only of the resolution. */
export async function notifyOfProblem(
  ctx: OperatorContext,
  tx: Transaction,
  kind: 'problem_reported' | 'problem_resolved',
  { id, orderId }: { id: number; orderId: string },
): Promise<void> {
  const order = await readOrder(tx, orderId);
  const problem = requireFound(order.problems?.find(each => each.id === id));
  const { reporterId, reporterRole } = problem;

  const recipients = roles
    .flatMap(role => getUserIdsInRole(order, role).map(userId => ({ userId, role })))
    .filter(({ userId }) => userId !== reporterId)
    .filter(({ userId, role }) => isProblemVisible(problem, { userId, roles: [role] }));
  // The reporter may be a driver who is no longer on the order.
  if (kind === 'problem_resolved' && reporterId && reporterRole) {
    recipients.push({ userId: reporterId, role: reporterRole });
  }
  const notifications = recipients.map(recipient => ({
    ...recipient,
    kind,
    order: { id: orderId, code: order.code },
  }));
  await queueNotification(ctx, tx, ...notifications);
}
