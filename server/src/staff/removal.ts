import { leaveStoreCalls } from '../calls/switchboard';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { queueNotification } from '../notifications/outbox';

interface DeletedRow {
  /** Null for an invitation. */
  userId: string | null;
  /** The account that has the row's number, if any. */
  accountIds: string[];
  ownerId: string;
}

/**
 * Deletes the `store_staff` rows that match `condition`. Requests and events read the membership
 * each time, so only queued notifications and live calls need ending.
 */
async function deleteStaffWhere(
  ctx: OperatorContext,
  tx: Transaction,
  condition: string,
  values: string[],
): Promise<DeletedRow[]> {
  const rows = await tx.rows<DeletedRow>(
    `delete from store_staff m using stores s where s.id = m.store_id and ${condition}
     returning m.user_id, s.owner_id, array(select id from users where phone = m.phone) as account_ids`,
    values,
  );
  for (const { userId, accountIds, ownerId } of rows) {
    if (userId) {
      await tx.run(`update users set roles = '{customer}' where id = $1`, [userId]);
      await tx.run(`delete from notices where user_id = $1 and role = 'store'`, [userId]);
      await leaveStoreCalls(ctx, tx, userId);
    }
    tx.afterCommit(() => {
      ctx.events.publish(accountIds, 'account:changed', {});
      ctx.events.publish([ownerId], 'staff:changed', {});
    });
  }
  return rows;
}

function notifyRemoved(ctx: OperatorContext, tx: Transaction, rows: DeletedRow[]) {
  const notification = { role: 'customer', kind: 'staff_removed' } as const;
  const notifications = rows.flatMap(({ userId }) => (userId ? { ...notification, userId } : []));
  return queueNotification(ctx, tx, ...notifications);
}

export async function removeStaff(
  ctx: OperatorContext,
  tx: Transaction,
  storeId: string,
  staffId: string,
) {
  const rows = await deleteStaffWhere(ctx, tx, 's.id = $1 and m.id = $2', [storeId, staffId]);
  await notifyRemoved(ctx, tx, rows);
}

export async function leaveWorkplace(ctx: OperatorContext, tx: Transaction, userId: string) {
  await deleteStaffWhere(ctx, tx, 'm.user_id = $1', [userId]);
}

/** For a deletion: the person's membership and invitations, and the staff of a store that they own. */
export async function deleteStaffRecords(
  ctx: OperatorContext,
  tx: Transaction,
  user: { id: string; phone: string },
) {
  await deleteStaffWhere(ctx, tx, 'm.phone = $1', [user.phone]);
  await notifyRemoved(ctx, tx, await deleteStaffWhere(ctx, tx, 's.owner_id = $1', [user.id]));
}
