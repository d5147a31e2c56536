import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { queueNotification } from '../notifications/outbox';
import { publishApplication } from '../stores/application';
import { publishUnlisting } from '../stores/storefrontEvents';

export type StoreVerdict =
  | { approval: 'approved'; reason?: undefined }
  | { approval: 'refused' | 'suspended'; reason: string };

/** The operator's decision. Giving the same one again tells nobody twice. */
export async function decideOnStore(
  ctx: OperatorContext,
  tx: Transaction,
  storeId: string,
  { approval, reason }: StoreVerdict,
): Promise<{ name: string; ownerId: string }> {
  const store = requireFound(
    await tx.row<{ name: string; ownerId: string }>(
      `select s.name, s.owner_id from stores s join users u on u.id = s.owner_id
       where s.id = $1 and u.deletion_requested_at is null for share of u`,
      [storeId],
    ),
  );
  const isNews = await tx.run(
    `update stores set approval = $2, approval_reason = $3
     where id = $1 and (approval <> $2 or approval_reason is distinct from $3)`,
    [storeId, approval, reason],
  );
  if (isNews) {
    await queueNotification(ctx, tx, {
      userId: store.ownerId,
      role: 'store',
      kind: `store_${approval}`,
    });
    await publishApplication(ctx, tx, storeId);
    if (approval !== 'approved') {
      publishUnlisting(ctx, tx, storeId);
    }
  }
  return store;
}
