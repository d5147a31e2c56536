import type { Approval } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { readDispatchDriver } from '../dispatch/records';
import { lockDriver } from '../drivers/record';
import { unassignDriver } from '../fulfillment/claims';
import { queueNotification } from '../notifications/outbox';
import { IS_BEFORE_PICKUP } from '../orders/read';
import { changeOrderWhere } from '../orders/transaction';

/** A driver who loses approval goes offline and gives up each order that is still at the store. */
export async function decideOnDriver(
  ctx: OperatorContext,
  tx: Transaction,
  userId: string,
  approval: Exclude<Approval, 'pending'>,
  reason: string | null = null,
): Promise<void> {
  await lockDriver(tx, userId);
  const { approved } = requireFound(
    await tx.row<{ approved: boolean }>(
      `update drivers set approval = $2::approval, approval_reason = $3,
         online = online and $2::approval = 'approved'
       where user_id = $1 returning approved`,
      [userId, approval, reason],
    ),
  );
  if (!approved) {
    const condition = `o.id = $2 and o.driver_id = $1 and ${IS_BEFORE_PICKUP}`;
    for (const { id } of (await readDispatchDriver(tx, userId)).orders) {
      await changeOrderWhere(ctx, tx, { condition, values: [userId, id] }, orderTx =>
        unassignDriver(orderTx, 'admin', `driver_${approval}`),
      );
    }
  }
  await queueNotification(ctx, tx, { userId, role: 'driver', kind: `driver_${approval}` });
  tx.afterCommit(() => ctx.events.publish([userId], 'account:changed', {}));
}
