import { identityFields, type Identity, type IdentityChanges } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { queueNotification } from '../notifications/outbox';

/** Within the life of a `clabe_changed` notification. Each change costs an SMS outside the budget. */
const MAX_RECENT_CLABE_CHANGES = 5;

/** In the order of `identityFields`. */
const IDENTITY_COLUMNS =
  'legal_name, clabe, rfc, curp, fiscal_address, plate, emergency_name, emergency_phone';

export const readIdentity = (sql: Sql, userId: string) =>
  sql.one<Identity>(
    `select ${IDENTITY_COLUMNS} from users left join identities on user_id = id where id = $1`,
    [userId],
  );

/** Flags the new CLABE for the next settlement, and tells the account's number and phones. */
async function reportClabeChange(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  // An applicant's CLABE is not reported, since the operator reads it in `applications`.
  const flagged = await tx.row<{ role: 'store' | 'driver'; recentCount: number }>(
    `update identities set clabe_version = clabe_version + 1
     from (
       select 'store' as role, approval from stores where owner_id = $1
       union all select 'driver', approval from drivers where user_id = $1
     ) party
     where user_id = $1 and approval in ('approved', 'suspended')
     returning role,
       (select count(*) from notices where user_id = $1 and kind = 'clabe_changed') as recent_count`,
    [userId],
  );
  if (!flagged) {
    return;
  }
  if (flagged.recentCount >= MAX_RECENT_CLABE_CHANGES) {
    throw new DomainError('too_many_clabe_changes', { contact: ctx.operator.contact });
  }
  await queueNotification(ctx, tx, { userId, role: flagged.role, kind: 'clabe_changed' });
}

/** Saves the fields that `changes` defines. The caller must have locked the user. */
export async function saveIdentity(
  ctx: Context,
  tx: Transaction,
  userId: string,
  changes: IdentityChanges,
): Promise<void> {
  if (identityFields.every(field => changes[field] === undefined)) {
    return;
  }
  const previous = await readIdentity(tx, userId);
  const values = identityFields.map(field =>
    changes[field] === undefined ? previous[field] : changes[field],
  );
  await tx.run(
    `insert into identities (user_id, ${IDENTITY_COLUMNS}) values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     on conflict (user_id) do update set (${IDENTITY_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9)`,
    [userId, ...values],
  );
  if (changes.clabe && changes.clabe !== previous.clabe) {
    await reportClabeChange(ctx, tx, userId);
  }
}

export const deleteIdentity = (tx: Transaction, userId: string) =>
  tx.run('delete from identities where user_id = $1', [userId]);
