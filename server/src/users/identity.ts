import { identityFields, type Identity, type IdentityChanges } from '@huacal/contract';
import type { Sql, Transaction } from '../core/database';

/** In the order of `identityFields`. */
const IDENTITY_COLUMNS =
  'legal_name, clabe, rfc, curp, fiscal_address, plate, emergency_name, emergency_phone';

export const readIdentity = (sql: Sql, userId: string) =>
  sql.one<Identity>(
    `select ${IDENTITY_COLUMNS} from users left join identities on user_id = id where id = $1`,
    [userId],
  );

/** Saves the fields that `changes` defines. The caller must have locked the user. */
export async function saveIdentity(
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
    // An applicant's CLABE is not flagged, since the operator reads it in `applications`.
    await tx.run(
      `update identities set clabe_version = clabe_version + 1
       where user_id = $1 and (
         select approval from stores where owner_id = $1
         union all select approval from drivers where user_id = $1
       ) in ('approved', 'suspended')`,
      [userId],
    );
  }
}

export const deleteIdentity = (tx: Transaction, userId: string) =>
  tx.run('delete from identities where user_id = $1', [userId]);
