import { id, readPhone } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql } from '../core/database';
import { buildCarryOverWarningSql } from '../users/carryOver';
import { readIdentity } from '../users/identity';

const WARNING = `${buildCarryOverWarningSql('u.id')} as warning`;

const PEOPLE = `
  select u.id as user_id, u.name, u.phone, s.id as store_id, s.name as store, d.vehicle,
    (select w.name from store_staff m join stores w on w.id = m.store_id where m.user_id = u.id)
      as works_at,
    coalesce(s.approval, d.approval) as approval, u.suspended_at as account_suspended_at,
    (select string_agg(code, ' ' order by created_at) from orders
     where closed_at is null and (u.id in (customer_id, driver_id) or store_id = s.id))
      as orders_under_way,
    ${WARNING}
  from users u
  left join stores s on s.owner_id = u.id
  left join drivers d on d.user_id = u.id
  where u.deletion_requested_at is null`;

export const personWithId = (sql: Sql, userId: string) =>
  sql.one<{ accountSuspendedAt: Date | null }>(`${PEOPLE} and u.id = $1`, [userId]);

export const findPeople = (sql: Sql, typed: string) =>
  sql.rows<object>(
    `${PEOPLE} and (u.phone = $1 or $2 in (u.id, s.id) or strpos(searchable(concat_ws(' ', u.name, s.name)), searchable($3)) > 0)
     order by u.name limit 50`,
    [readPhone(typed)?.e164, id.safeParse(typed.trim()).data, typed.trim()],
  );

export const listApplications = async (sql: Sql) => ({
  stores: await sql.rows<object>(
    `select s.id as store_id, s.name as store, s.category, s.address_text as address,
       u.name as owner, legal_name, clabe, u.phone, s.created_at as applied_at, ${WARNING}
     from stores s join users u on u.id = s.owner_id left join identities on user_id = u.id
     where s.approval = 'pending' order by s.created_at`,
  ),
  drivers: await sql.rows<object>(
    `select d.user_id, u.name, legal_name, clabe, u.phone, d.vehicle, plate,
       d.created_at as applied_at, ${WARNING}
     from drivers d join users u on u.id = d.user_id left join identities using (user_id)
     where d.approval = 'pending' order by d.created_at`,
  ),
});

export const describeIdentity = async (sql: Sql, userId: string) => ({
  ...(await sql.one<object>(
    'select id as user_id, name, phone, terms_accepted_at from users where id = $1',
    [userId],
  )),
  ...(await readIdentity(sql, userId)),
});

export const listDeletions = ({ db, rules }: OperatorContext) =>
  db.rows<object>(
    `select user_id, requested_at, kept_name, kept_phone,
       case when kept_phone is not null then requested_at + $1 * interval '24 hours' end as kept_until
     from deletions order by kept_phone is null, requested_at desc`,
    [rules.deletionDays],
  );
