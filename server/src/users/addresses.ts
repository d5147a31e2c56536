import { limits, type Address, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { lockUser } from './lockUser';

const COLUMNS = 'id, user_id, label, text, reference, lat, lng';

export const listAddresses = (sql: Sql, userId: string) =>
  sql.rows<Address>(
    `select ${COLUMNS} from addresses where user_id = $1 order by created_at desc, id`,
    [userId],
  );

export async function addAddress(
  ctx: Context,
  tx: Transaction,
  userId: string,
  address: ParsedRequestOf<'addAddress'>['body'],
) {
  await lockUser(tx, userId);
  const others = (await listAddresses(tx, userId)).filter(saved => saved.id !== address.id);
  if (others.length >= limits.addressesPerPerson) {
    throw new DomainError('too_many_addresses', { limit: limits.addressesPerPerson });
  }
  return requireFound(
    await tx.row<Address>(
      `insert into addresses (${COLUMNS}, created_at)
       values (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8)
       on conflict (id) do update set (label, text, reference, lat, lng) = ($3, $4, $5, $6, $7)
         where addresses.user_id = $2
       returning ${COLUMNS}`,
      [
        address.id,
        userId,
        address.label,
        address.text,
        address.reference,
        address.lat,
        address.lng,
        ctx.clock.now(),
      ],
    ),
  );
}

export async function deleteAddress(sql: Sql, userId: string, addressId: string): Promise<void> {
  await sql.run('delete from addresses where id = $1 and user_id = $2', [addressId, userId]);
}
