import { roles, type NoticeKind, type Order, type Role } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { queueNotification, type NewNotification } from '../notifications/outbox';
import { lockUser } from '../users/lockUser';
import { lockOrder, lockOrderWhere, type LockedOrder, type OrderFilter } from './lock';
import { publishOrder } from './publish';
import { getUserIdsInRole, readOrder, rolesOf, toOrderResponse, type WholeOrder } from './read';

/** One order, locked in one transaction. */
export interface OrderTransaction<Ctx extends OperatorContext = Context> {
  ctx: Ctx;
  tx: Transaction;
  order: LockedOrder;
  /** The caller. Undefined for a job or the operator. */
  userId?: string;
}

/** Who is acting, and on which order. */
export interface OrderCommand {
  userId: string;
  orderId: string;
}

export const toOrderCommand = (call: {
  caller: { userId: string };
  params: { id: string };
}): OrderCommand => ({
  userId: call.caller.userId,
  orderId: call.params.id,
});

type Work<Ctx extends OperatorContext = Context> = (
  orderTx: OrderTransaction<Ctx>,
) => Promise<unknown>;

/**
 * Runs `work` and sends the resulting order to its parties after the commit. It sends even when
 * `work` changes nothing: a retry may follow a crash between the first commit and its event.
 */
async function runAndPublish<Ctx extends OperatorContext>(
  orderTx: OrderTransaction<Ctx>,
  work: Work<Ctx>,
): Promise<WholeOrder> {
  await work(orderTx);
  const order = await readOrder(orderTx.tx, orderTx.order.id);
  orderTx.tx.afterCommit(() => publishOrder(orderTx.ctx, order));
  return order;
}

export const changeOrder = async <Ctx extends OperatorContext>(
  ctx: Ctx,
  tx: Transaction,
  orderId: string,
  work: Work<Ctx>,
) => runAndPublish({ ctx, tx, order: await lockOrder(tx, orderId) }, work);

/** Does nothing when no order matches `filter`. */
export async function changeOrderWhere<Ctx extends OperatorContext>(
  ctx: Ctx,
  tx: Transaction,
  filter: OrderFilter,
  work: Work<Ctx>,
): Promise<void> {
  const order = await lockOrderWhere(tx, filter);
  if (order) {
    await runAndPublish({ ctx, tx, order }, work);
  }
}

export async function changeOrderFor(
  ctx: Context,
  tx: Transaction,
  { userId, orderId }: OrderCommand,
  work: Work,
) {
  const [, order] = await Promise.all([lockUser(tx, userId), lockOrder(tx, orderId)]);
  return runAndPublish({ ctx, tx, order, userId }, work);
}

/** A stranger is told that there is no such order. */
export function requireRole(order: LockedOrder, userId: string, role: Role | 'anyone'): void {
  const held = rolesOf(order, userId);
  if (held.length === 0) {
    throw new DomainError('not_found');
  }
  if (role !== 'anyone' && !held.includes(role)) {
    throw new DomainError('forbidden');
  }
}

export async function changeOrderAs(
  ctx: Context,
  tx: Transaction,
  role: Role | 'anyone',
  command: OrderCommand,
  work: Work,
): Promise<Order> {
  const order = await changeOrderFor(ctx, tx, command, orderTx => {
    requireRole(orderTx.order, command.userId, role);
    return work(orderTx);
  });
  return toOrderResponse(order, command.userId);
}

/** A call whose answer was lost comes again, and must find its work done, unless it was undone. */
export const isRepeat = ({ order }: OrderTransaction, wasDone: unknown): boolean =>
  Boolean(wasDone) && order.status !== 'cancelled';

type NotifyTarget = { ctx: OperatorContext; tx: Transaction; order: LockedOrder | WholeOrder };

export function notifyRoles(
  { ctx, tx, order }: NotifyTarget,
  to: readonly Role[],
  content: Omit<NewNotification, 'userId' | 'role' | 'order'>,
) {
  const notifications = to.flatMap(role =>
    getUserIdsInRole(order, role).map(userId => ({
      ...content,
      userId,
      role,
      order: { id: order.id, code: order.code },
    })),
  );
  return queueNotification(ctx, tx, ...notifications);
}

export const notify = (
  target: NotifyTarget,
  kind: NoticeKind,
  to: readonly Role[] = roles,
  minutes?: number,
) => notifyRoles(target, to, { kind, minutes });
