import type { Sql } from '../core/database';
import { DeskError } from './errors';

export async function orderIdOf(sql: Sql, code: string): Promise<string> {
  const order = await sql.row<{ id: string }>('select id from orders where code = $1', [code]);
  if (!order) {
    throw new DeskError(`No order has the code ${code}.`);
  }
  return order.id;
}

type Kind = 'store' | 'driver' | 'person' | 'handover';

/** Names what an id is not and, since ids all look alike, what it is instead. */
export async function requireId(sql: Sql, id: string, ...wanted: Kind[]) {
  const things = await sql.rows<{ kind: Kind; label: string; isDeleted: boolean }>(
    `select kind, concat_ws(', ', 'a ' || kind, coalesce(store, name)) as label,
       deletion_requested_at is not null as is_deleted
     from (
       select 'store' as kind, name as store, owner_id as user_id from stores where id = $1
       union all select 'driver', null, user_id from drivers where user_id = $1
       union all select 'person', null, id from users where id = $1
       union all select 'handover', null, null from handovers where id = $1
     ) thing left join users on id = user_id order by kind`,
    [id],
  );
  const thing = things.find(({ kind }) => wanted.includes(kind));
  if (!thing) {
    const instead = things[0] ? ` It belongs to ${things[0].label}.` : '';
    throw new DeskError(`No ${wanted.join(' or ')} has the id ${id}.${instead}`);
  }
  return thing;
}

/** Money can still be settled with a deleted account, and nothing else can be done to it. */
export async function requireUndeleted(sql: Sql, id: string, kind: Kind): Promise<void> {
  if ((await requireId(sql, id, kind)).isDeleted) {
    throw new DeskError(`That ${kind}'s account has been deleted.`);
  }
}
