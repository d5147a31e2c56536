import { roles, type NoticeKind, type Order, type Role } from '@huacal/contract';
import { holdAccount } from '../accounts/holdAccount';
import type { Context, DeskContext } from '../core/context';
import type { Transaction } from '../core/database';
import { Refusal } from '../core/refusal';
import { queueNotice } from '../notices/outbox';
import { sendOrder } from './announce';
import { lockOrder, lockOrderWhere, type OrderFilter, type Turn } from './moves';
import { personIn, readOrder, rolesOf, seenBy, type WholeOrder } from './read';

/** Who is acting, and on which order. */
export interface Act {
  userId: string;
  orderId: string;
}

export const actOf = (call: { caller: { userId: string }; params: { id: string } }): Act => ({
  userId: call.caller.userId,
  orderId: call.params.id,
});

type Work<Ctx extends DeskContext = Context> = (turn: Turn<Ctx>) => Promise<unknown>;

/**
 * Runs `work` and sends the resulting order to its parties after the commit. It sends even when
 * `work` changes nothing: a retry may follow a crash between the first commit and its event.
 */
async function runAndAnnounce<Ctx extends DeskContext>(
  turn: Turn<Ctx>,
  work: Work<Ctx>,
): Promise<WholeOrder> {
  await work(turn);
  const order = await readOrder(turn.tx, turn.order.id);
  turn.tx.afterCommit(() => sendOrder(turn.ctx, order));
  return order;
}

export const changeOrder = async <Ctx extends DeskContext>(
  ctx: Ctx,
  tx: Transaction,
  orderId: string,
  work: Work<Ctx>,
) => runAndAnnounce({ ctx, tx, order: await lockOrder(tx, orderId) }, work);

/** Does nothing when no order matches `filter`. */
export async function changeOrderWhere<Ctx extends DeskContext>(
  ctx: Ctx,
  tx: Transaction,
  filter: OrderFilter,
  work: Work<Ctx>,
): Promise<void> {
  const order = await lockOrderWhere(tx, filter);
  if (order) {
    await runAndAnnounce({ ctx, tx, order }, work);
  }
}

export const changeOrderFor = (ctx: Context, { userId, orderId }: Act, work: Work) =>
  ctx.db.transaction(async tx => {
    await holdAccount(tx, userId);
    return changeOrder(ctx, tx, orderId, work);
  });

/** A stranger is told that there is no such order. */
export async function actAs(
  ctx: Context,
  role: Role | 'anyone',
  act: Act,
  work: Work,
): Promise<Order> {
  const order = await changeOrderFor(ctx, act, turn => {
    const held = rolesOf(turn.order, act.userId);
    if (held.length === 0) {
      throw new Refusal('not_found');
    }
    if (role !== 'anyone' && !held.includes(role)) {
      throw new Refusal('forbidden');
    }
    return work(turn);
  });
  return seenBy(order, act.userId);
}

/** A call whose answer was lost comes again, and must find its work done, unless it was undone. */
export const isRepeat = ({ order }: Turn, wasDone: unknown): boolean =>
  Boolean(wasDone) && order.status !== 'cancelled';

export function notify(
  { ctx, tx, order }: Turn<DeskContext>,
  kind: NoticeKind,
  to: readonly Role[] = roles,
  minutes?: number,
) {
  const notices = to.flatMap(role => {
    const userId = personIn(order, role);
    return userId
      ? [{ userId, role, kind, order: { id: order.id, code: order.code }, minutes }]
      : [];
  });
  return queueNotice(ctx, tx, ...notices);
}
