import { isWithdrawable } from '@huacal/contract';
import { unlistOwnedStore } from '../catalog/archive';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { deleteIdentity } from '../users/identity';
import { lockUser } from '../users/lockUser';
import { readUser } from '../users/profile';

/** The operator can post an adjustment to an applicant, and the ledger then references its row. */
async function hasLedgerEntries(tx: Transaction, userId: string, storeId?: string) {
  const rowCount = await tx.run(
    'select from ledger_entries where driver_id = $1 or store_id = $2 limit 1',
    [userId, storeId],
  );
  return rowCount > 0;
}

async function deleteStore(ctx: Context, tx: Transaction, ownerId: string, storeId: string) {
  // Locks the store against concurrent menu edits, and removes its photo files.
  await unlistOwnedStore(ctx, tx, ownerId);
  await tx.run('delete from products where store_id = $1', [storeId]);
  await tx.run('delete from menu_sections where store_id = $1', [storeId]);
  await tx.run('delete from stores where id = $1', [storeId]);
}

/**
 * Deletes the pending or refused store or driver application of `userId`, who may then apply for
 * either role. Does nothing if there is no application, so the request is safe to repeat.
 */
export async function withdrawApplication(
  ctx: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  // The operator's decisions lock the same row, so none can commit after the check below.
  await lockUser(tx, userId);
  const { store, driver } = await readUser(tx, userId);
  const application = store ?? driver;
  if (!application) {
    return;
  }
  if (!isWithdrawable(application.approval) || (await hasLedgerEntries(tx, userId, store?.id))) {
    throw new DomainError('application_not_withdrawable');
  }

  if (store) {
    await deleteStore(ctx, tx, userId, store.id);
  } else {
    await tx.run('delete from drivers where user_id = $1', [userId]);
  }
  await deleteIdentity(tx, userId);
  await tx.run(`update users set roles = '{customer}' where id = $1`, [userId]);
  tx.afterCommit(() => ctx.events.publish([userId], 'account:changed', {}));
}
