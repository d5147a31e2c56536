import type { CallEnding, Role } from '@huacal/contract';
import type { Sql } from '../core/database';

export interface CallRow {
  id: string;
  orderId: string;
  fromId: string;
  fromRole: Role;
  fromSignInId: string;
  toId: string;
  toRole: Role;
  toSignInId: string | null;
}

export interface OrderParties {
  code: string;
  isOpen: boolean;
  ids: Record<Role, string | null>;
  names: Record<Role, string | null>;
}

export const partiesOf = (sql: Sql, orderId: string) =>
  sql.row<OrderParties>(
    `select o.code, o.closed_at is null as is_open,
       json_build_object('customer', o.customer_id, 'store', s.owner_id, 'driver', o.driver_id) as ids,
       json_build_object('customer', customer.name, 'store', s.name, 'driver', driver.name) as names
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
  sql.rows<CallRow>('select * from calls where from_id = any ($1) or to_id = any ($1)', [userIds]);

export const insertCall = (sql: Sql, call: Omit<CallRow, 'id' | 'toSignInId'>, ringsUntil: Date) =>
  sql.one<CallRow>(
    `insert into calls (order_id, from_id, from_role, from_sign_in_id, to_id, to_role, rings_until)
     values ($1, $2, $3, $4, $5, $6, $7) returning *`,
    [
      call.orderId,
      call.fromId,
      call.fromRole,
      call.fromSignInId,
      call.toId,
      call.toRole,
      ringsUntil,
    ],
  );

/** The first phone to answer wins, and may say so again. */
export const markAnswered = (sql: Sql, id: string, userId: string, signInId: string, now: Date) =>
  sql.row<CallRow>(
    `update calls c set to_sign_in_id = $3
     from orders o
     where c.id = $1 and c.to_id = $2
       and (c.to_sign_in_id = $3 or (c.to_sign_in_id is null and c.rings_until > $4))
       and o.id = c.order_id and o.closed_at is null and o.driver_id in (c.from_id, c.to_id)
     returning c.*`,
    [id, userId, signInId, now],
  );

/** Does nothing if the call was answered or ended since `call` was read. */
export const deleteUnchanged = async (sql: Sql, call: CallRow): Promise<boolean> =>
  (await sql.run('delete from calls where id = $1 and to_sign_in_id is not distinct from $2', [
    call.id,
    call.toSignInId,
  ])) > 0;

export const lockCall = (sql: Sql, id: string) =>
  sql.row<CallRow>('select * from calls where id = $1 for update', [id]);

/** The phone at the far end of an answered call whose delivery is still under way. */
export const farPhone = (sql: Sql, id: string, signInId: string) =>
  sql.row<{ signInId: string }>(
    `select case when c.from_sign_in_id = $2 then c.to_sign_in_id else c.from_sign_in_id end as sign_in_id
     from calls c join orders o on o.id = c.order_id
     where c.id = $1 and c.to_sign_in_id is not null and $2 in (c.from_sign_in_id, c.to_sign_in_id)
       and o.closed_at is null and o.driver_id in (c.from_id, c.to_id)`,
    [id, signInId],
  );

export const lapsedCalls = (sql: Sql, now: Date) =>
  sql.rows<CallRow & { ending: CallEnding }>(
    `select * from (
       select c.*, case
         when not exists (
           select from orders o
           where o.id = c.order_id and o.closed_at is null and o.driver_id in (c.from_id, c.to_id)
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

export const otherSignIns = (sql: Sql, userId: string, signInId: string) =>
  sql.rows<{ id: string }>('select id from sign_ins where user_id = $1 and id <> $2', [
    userId,
    signInId,
  ]);
