import type { Approval } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { lockDriver } from '../drivers/record';
import { queueNotification } from '../notifications/outbox';

/** A driver who loses approval goes offline, and can still finish the orders in hand. */
export async function decideOnDriver(
  ctx: OperatorContext,
  tx: Transaction,
  userId: string,
  approval: Exclude<Approval, 'pending'>,
  reason: string | null = null,
): Promise<void> {
  await lockDriver(tx, userId);
  requireFound(
    await tx.row(
      `update drivers set approval = $2::approval, approval_reason = $3,
         online = online and $2::approval = 'approved'
       where user_id = $1 returning approved`,
      [userId, approval, reason],
    ),
  );
  await queueNotification(ctx, tx, { userId, role: 'driver', kind: `driver_${approval}` });
  tx.afterCommit(() => ctx.events.publish([userId], 'account:changed', {}));
}
