import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { markOrderChanged } from '../orders/announce';
import type { ProblemKind } from '../problems/open';

export async function closeOrderProblems(
  ctx: Context,
  tx: Transaction,
  orderId: string,
  kind: ProblemKind,
  resolution: string,
): Promise<void> {
  const closed = await tx.run(
    `update problems set settled_at = $3, resolution = $4
     where order_id = $1 and kind = $2 and settled_at is null`,
    [orderId, kind, ctx.clock.now(), resolution],
  );
  if (closed) {
    await markOrderChanged(ctx, tx, orderId);
  }
}

export const closeHandoverProblems = (
  ctx: Context,
  tx: Transaction,
  handoverId: string,
  resolution: string,
) =>
  tx.run(
    'update problems set settled_at = $2, resolution = $3 where handover_id = $1 and settled_at is null',
    [handoverId, ctx.clock.now(), resolution],
  );
