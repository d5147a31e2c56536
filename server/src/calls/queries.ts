import type { CallEnding, Role } from '@huacal/contract';
import type { Sql } from '../core/database';
import { STORE_MEMBER_IDS } from '../stores/members';

export interface CallRow {
  id: string;
  orderId: string;
  fromId: string;
  fromRole: Role;
  fromSignInId: string;
  /** Everyone whose phones ring or, once it is answered, the one who answered. */
  calleeIds: string[];
  toRole: Role;
  toSignInId: string | null;
}

export interface OrderParties {
  code: string;
  isOpen: boolean;
  hasOpenReturn: boolean;
  ids: Record<Role, string[]>;
  names: Record<Role, string | null>;
  /** By user id. */
  staffNames: Record<string, string | null> | null;
  /** The former driver who still has the bag. */
  transferDriver: { id: string; name: string | null } | null;
}

const HAS_OPEN_RETURN =
  'exists (select from order_returns r where r.order_id = o.id and r.is_open)';

/** An SQL condition over `calls c` and `orders o`: the two parties still have a reason to talk. */
const IS_CALL_ALLOWED = `o.driver_id = any (c.callee_ids || c.from_id)
  and (c.from_role <> c.to_role or o.transfer_driver_id = any (c.callee_ids || c.from_id))
  and (o.closed_at is null or ('store' in (c.from_role, c.to_role) and ${HAS_OPEN_RETURN}))`;

export const partiesOf = (sql: Sql, orderId: string) =>
  sql.row<OrderParties>(
    `select o.code, o.closed_at is null as is_open, ${HAS_OPEN_RETURN} as has_open_return,
       json_build_object('customer', array[o.customer_id], 'store', ${STORE_MEMBER_IDS},
         'driver', array_remove(array[o.driver_id], null)) as ids,
       json_build_object('customer', customer.name, 'store', s.name, 'driver', driver.name) as names,
       (select json_object_agg(u.id, u.name) from store_staff m join users u on u.id = m.user_id
        where m.store_id = s.id) as staff_names,
       (select json_build_object('id', id, 'name', name) from users where id = o.transfer_driver_id)
         as transfer_driver
     from orders o
     join stores s on s.id = o.store_id
     join users customer on customer.id = o.customer_id
     left join users driver on driver.id = o.driver_id
     where o.id = $1`,
    [orderId],
  );

/** Until the transaction ends. Two people who dial each other at once thus get one call. */
export const takeDialingTurn = (sql: Sql) =>
  sql.run(`select pg_advisory_xact_lock(hashtext('dialing'))`);

export const callsOf = (sql: Sql, userIds: string[]) =>
  sql.rows<CallRow>('select * from calls where from_id = any ($1) or callee_ids && $1', [userIds]);

export const insertCall = (sql: Sql, call: Omit<CallRow, 'id' | 'toSignInId'>, ringsUntil: Date) =>
  sql.one<CallRow>(
    `insert into calls (order_id, from_id, from_role, from_sign_in_id, callee_ids, to_role, rings_until)
     values ($1, $2, $3, $4, $5, $6, $7) returning *`,
    [
      call.orderId,
      call.fromId,
      call.fromRole,
      call.fromSignInId,
      call.calleeIds,
      call.toRole,
      ringsUntil,
    ],
  );

/** The first phone to answer wins, and may say so again. */
export const markAnswered = (sql: Sql, id: string, userId: string, signInId: string, now: Date) =>
  sql.row<CallRow>(
    `update calls c set to_sign_in_id = $3, callee_ids = array[$2::uuid]
     from orders o
     where c.id = $1 and $2 = any (c.callee_ids)
       and (c.to_sign_in_id = $3 or (c.to_sign_in_id is null and c.rings_until > $4))
       and o.id = c.order_id and ${IS_CALL_ALLOWED}
     returning c.*`,
    [id, userId, signInId, now],
  );

/** Does nothing if the call was answered or ended since `call` was read. */
export const deleteUnchanged = async (sql: Sql, call: CallRow): Promise<boolean> =>
  (await sql.run('delete from calls where id = $1 and to_sign_in_id is not distinct from $2', [
    call.id,
    call.toSignInId,
  ])) > 0;

export const removeCallee = (sql: Sql, id: string, userId: string) =>
  sql.run('update calls set callee_ids = array_remove(callee_ids, $2) where id = $1', [id, userId]);

export const lockCall = (sql: Sql, id: string) =>
  sql.row<CallRow>('select * from calls where id = $1 for update', [id]);

/** The phone at the far end of an answered call whose delivery is still under way. */
export const farPhone = (sql: Sql, id: string, signInId: string) =>
  sql.row<{ signInId: string }>(
    `select case when c.from_sign_in_id = $2 then c.to_sign_in_id else c.from_sign_in_id end as sign_in_id
     from calls c join orders o on o.id = c.order_id
     where c.id = $1 and c.to_sign_in_id is not null and $2 in (c.from_sign_in_id, c.to_sign_in_id)
       and ${IS_CALL_ALLOWED}`,
    [id, signInId],
  );

export const lapsedCalls = (sql: Sql, now: Date) =>
  sql.rows<CallRow & { ending: CallEnding }>(
    `select * from (
       select c.*, case
         when not exists (
           select from orders o
           where o.id = c.order_id and ${IS_CALL_ALLOWED}
         ) then 'delivery_over'
         when num_nonnulls(c.from_sign_in_id, c.to_sign_in_id) > (
           select count(*) from sign_ins s join users u on u.id = s.user_id
           where s.id in (c.from_sign_in_id, c.to_sign_in_id) and u.suspended_at is null
         ) then 'hung_up'
         when c.to_sign_in_id is null and c.rings_until <= $1 then 'no_answer'
       end as ending
       from calls c
     ) judged where ending is not null`,
    [now],
  );

export const otherSignIns = (sql: Sql, userIds: string[], signInId: string) =>
  sql.rows<{ id: string }>('select id from sign_ins where user_id = any ($1) and id <> $2', [
    userIds,
    signInId,
  ]);
