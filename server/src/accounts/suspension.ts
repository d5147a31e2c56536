import type { OperatorContext } from '../core/context';
import { readUser } from '../users/profile';
import { endAllSignIns } from '../users/sessions';
import { decideOnDriver } from './driverApproval';
import { decideOnStore } from './storeApproval';

/** Shuts a person out of every role. Their store or driving needs approving again afterwards. */
export const suspendAccount = (
  ctx: OperatorContext,
  userId: string,
  reason: string,
): Promise<void> =>
  ctx.db.transaction(async tx => {
    const { store, driver } = await readUser(tx, userId);
    await tx.run('update users set suspended_at = $2 where id = $1', [userId, ctx.clock.now()]);
    if (store) {
      await decideOnStore(ctx, store.id, { approval: 'suspended', reason });
    }
    if (driver) {
      await decideOnDriver(ctx, tx, userId, 'suspended', reason);
    }
    await endAllSignIns(ctx, tx, userId);
  });

export async function restoreAccount(ctx: OperatorContext, userId: string): Promise<void> {
  await ctx.db.run('update users set suspended_at = null where id = $1', [userId]);
}
