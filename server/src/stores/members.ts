import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';

/** An SQL expression over `stores s`: the users who act for the store and hear about it. */
export const STORE_MEMBER_IDS = 'array(select user_id from store_members where store_id = s.id)';

export async function listStoreMemberIds(sql: Sql, storeId: string): Promise<string[]> {
  const members = await sql.rows<{ userId: string }>(
    'select user_id from store_members where store_id = $1',
    [storeId],
  );
  return members.map(({ userId }) => userId);
}

/** Publishes `eventName` to the members of `storeId` once `tx` commits. */
export async function publishToStore(
  ctx: OperatorContext,
  tx: Transaction,
  storeId: string,
  eventName: 'account:changed' | 'store:changed' | 'menu:changed',
): Promise<void> {
  const memberIds = await listStoreMemberIds(tx, storeId);
  tx.afterCommit(() => ctx.events.publish(memberIds, eventName, {}));
}
