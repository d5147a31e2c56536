import { roles } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { getUserIdsInRole, readOrder, toOrderResponse, type WholeOrder } from './read';

export function publishOrder(ctx: OperatorContext, order: WholeOrder): void {
  for (const userId of new Set(roles.flatMap(role => getUserIdsInRole(order, role)))) {
    ctx.events.publish([userId], 'order:changed', toOrderResponse(order, userId));
  }
}

/** Call it after the commit of a change that raised the order's version. */
export async function readAndPublishOrder(ctx: OperatorContext, orderId: string): Promise<void> {
  publishOrder(ctx, await readOrder(ctx.db, orderId));
}

/** For a change made outside the order's transitions: apps ignore it unless the version rises. */
export async function markOrderChanged(
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
): Promise<void> {
  await tx.run('update orders set version = version + 1 where id = $1', [orderId]);
  tx.afterCommit(() => readAndPublishOrder(ctx, orderId));
}
