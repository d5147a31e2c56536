import { roles } from '@huacal/contract';
import type { DeskContext } from '../core/context';
import type { Transaction } from '../core/database';
import { personIn, readOrder, seenBy, type WholeOrder } from './read';

export function sendOrder(ctx: DeskContext, order: WholeOrder): void {
  for (const userId of new Set(roles.map(role => personIn(order, role)))) {
    if (userId) {
      ctx.live.send([userId], 'order:changed', seenBy(order, userId));
    }
  }
}

/** Call it after the commit of a change that raised the order's version. */
export async function announceOrder(ctx: DeskContext, orderId: string): Promise<void> {
  sendOrder(ctx, await readOrder(ctx.db, orderId));
}

/** For a change made outside the order's moves: apps ignore it unless the version rises. */
export async function markOrderChanged(
  ctx: DeskContext,
  tx: Transaction,
  orderId: string,
): Promise<void> {
  await tx.run('update orders set version = version + 1 where id = $1', [orderId]);
  tx.afterCommit(() => announceOrder(ctx, orderId));
}
