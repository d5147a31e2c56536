import type { Sql } from '../core/database';
import { OperatorError } from './errors';

export async function findOrderId(sql: Sql, code: string): Promise<string> {
  const order = await sql.row<{ id: string }>('select id from orders where code = $1', [code]);
  if (!order) {
    throw new OperatorError(`No order has the code ${code}.`);
  }
  return order.id;
}

export type Kind = 'store' | 'driver' | 'person' | 'handover';

/** Returns the record with `id`. Throws, naming its actual kind, unless that is in `expectedKinds`. */
export async function requireId(sql: Sql, id: string, ...expectedKinds: Kind[]) {
  const records = await sql.rows<{ kind: Kind; label: string; isDeleted: boolean }>(
    `select kind, concat_ws(', ', 'a ' || kind, coalesce(store, name)) as label,
       deletion_requested_at is not null as is_deleted
     from (
       select 'store' as kind, name as store, owner_id as user_id from stores where id = $1
       union all select 'driver', null, user_id from drivers where user_id = $1
       union all select 'person', null, id from users where id = $1
       union all select 'handover', null, null from handovers where id = $1
     ) matches left join users on id = user_id order by kind`,
    [id],
  );
  const record = records.find(({ kind }) => expectedKinds.includes(kind));
  if (!record) {
    const hint = records[0] ? ` It belongs to ${records[0].label}.` : '';
    throw new OperatorError(`No ${expectedKinds.join(' or ')} has the id ${id}.${hint}`);
  }
  return record;
}

/** Throws if the account is deleted. Only the money commands accept a deleted account. */
export async function requireUndeleted(sql: Sql, id: string, kind: Kind): Promise<void> {
  if ((await requireId(sql, id, kind)).isDeleted) {
    throw new OperatorError(`That ${kind}'s account has been deleted.`);
  }
}
