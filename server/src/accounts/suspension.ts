import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { readDispatchDriver } from '../dispatch/records';
import { unassignDriver } from '../fulfillment/claims';
import { IS_BEFORE_PICKUP } from '../orders/read';
import { changeOrderWhere } from '../orders/transaction';
import { leaveWorkplace } from '../staff/removal';
import { readUser } from '../users/profile';
import { endAllSignIns } from '../users/sessions';
import { decideOnDriver } from './driverApproval';
import { decideOnStore } from './storeApproval';

async function releaseOrdersBeforePickup(ctx: OperatorContext, tx: Transaction, driverId: string) {
  const condition = `o.id = $2 and o.driver_id = $1 and ${IS_BEFORE_PICKUP}`;
  for (const { id } of (await readDispatchDriver(tx, driverId)).orders) {
    await changeOrderWhere(ctx, tx, { condition, values: [driverId, id] }, orderTx =>
      unassignDriver(orderTx, 'admin', 'driver_suspended'),
    );
  }
}

/** Shuts a person out of every role. Their store or driving needs approving again afterwards. */
export async function suspendAccount(
  ctx: OperatorContext,
  tx: Transaction,
  userId: string,
  reason: string,
): Promise<void> {
  const { store, driver } = await readUser(tx, userId);
  await tx.run(
    `update users set suspended_at = $2,
       suspended_sign_in_ids = suspended_sign_in_ids || array(select id from sign_ins where user_id = $1)
     where id = $1`,
    [userId, ctx.clock.now()],
  );
  if (store) {
    await decideOnStore(ctx, tx, store.id, { approval: 'suspended', reason });
  }
  if (driver) {
    await decideOnDriver(ctx, tx, userId, 'suspended', reason);
    await releaseOrdersBeforePickup(ctx, tx, userId);
  }
  await leaveWorkplace(ctx, tx, userId);
  await endAllSignIns(ctx, tx, userId);
}

export async function restoreAccount(tx: Transaction, userId: string): Promise<void> {
  await tx.run('update users set suspended_at = null, suspended_sign_in_ids = null where id = $1', [
    userId,
  ]);
  await tx.run('update deletions set blocks_cash = false where successor_id = $1', [userId]);
}
