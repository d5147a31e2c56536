import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import type { MentionPattern } from './mentionPattern';
import { AUDIT_TEXT_KEYS, PERSONAL_COLUMNS, type PersonalColumn } from './personalColumns';

/** The records in which one person took part. */
interface DeletionScope {
  userId: string;
  storeId: string | null;
  placedOrderIds: string[];
  closedOrderIds: string[];
  openOrderIds: string[];
}

export const findDeletionScope = (tx: Transaction, userId: string) =>
  tx.one<DeletionScope>(
    // `order_history` also names a driver who released the order.
    `with own_store as (select id from stores where owner_id = $1),
     related as (
       select id, customer_id, closed_at from orders where id = any (array(
         select id from orders where customer_id = $1
         union all select id from orders where store_id = (table own_store)
         union all select order_id from order_history where driver_id = $1
         union all select order_id from messages where sender_id = $1
         union all select order_id from problems where reporter_id = $1
       ))
     )
     select $1 as user_id, (table own_store) as store_id,
       array(select id from related where customer_id = $1 and closed_at is not null)
         as placed_order_ids,
       array(select id from related where closed_at is not null) as closed_order_ids,
       array(select id from related where closed_at is null) as open_order_ids`,
    [userId],
  );

function buildUpdate({ table, column, orderColumn }: PersonalColumn, value: string, where: string) {
  const orderId = orderColumn ? `${table}.${orderColumn}` : 'null::uuid';
  return `update ${table} set ${column} = ${value}
    from (
      select $1::uuid as deleted_user_id, $2::uuid as deleted_store_id,
        $3::uuid[] as placed_order_ids, $4::uuid[] as related_order_ids,
        $5::text as mention_regex, $6::text[] as mention_filters
    ) as scope
    where ${column} is not null and (${where})
      and (select o.closed_at is null from orders o where o.id = ${orderId}) is not true
    returning ${orderId} as order_id`;
}

const ERASE_STATEMENTS = PERSONAL_COLUMNS.flatMap(entry =>
  entry.eraseWhere ? buildUpdate(entry, 'null', entry.eraseWhere) : [],
);

const REDACT_STATEMENTS = PERSONAL_COLUMNS.flatMap(entry =>
  entry.redactWhere
    ? buildUpdate(
        entry,
        `regexp_replace(${entry.column}, mention_regex, '…', 'gi')`,
        `(${entry.redactWhere}) and ${entry.column} ~* mention_regex`,
      )
    : [],
);

async function redactAuditLog(tx: Transaction, { regex, filters }: MentionPattern) {
  for (const key of AUDIT_TEXT_KEYS) {
    await tx.run(
      `update operator_actions set arguments = arguments
         || jsonb_build_object($1::text, regexp_replace(arguments ->> $1, $2, '…', 'gi'))
       where compact_text(arguments::text) like any ($3) and arguments ->> $1 ~* $2`,
      [key, regex, filters],
    );
  }
}

/** Open apps hold copies of these orders, with the name on them, until told to read them again. */
async function publishScrubbedOrders(
  ctx: Context,
  tx: Transaction,
  userId: string,
  changedOrderIds: (string | null)[],
) {
  const { partyIds } = await tx.one<{ partyIds: string[] }>(
    `with changed as (
       update orders set version = version + 1
       where closed_at is not null and (customer_id = $1 or driver_id = $1 or id = any ($2))
       returning customer_id, driver_id, store_id
     )
     select array(
       select customer_id from changed
       union select driver_id from changed where driver_id is not null
       union select user_id from store_members where store_id in (select store_id from changed)
     ) as party_ids`,
    [userId, changedOrderIds],
  );
  tx.afterCommit(() => ctx.events.publish(partyIds, 'resync', {}));
}

/** Scrubs `PERSONAL_COLUMNS`, except on open orders. With no `pattern`, it only erases. */
export async function scrubPersonalData(
  ctx: Context,
  tx: Transaction,
  { userId, storeId, placedOrderIds, closedOrderIds }: DeletionScope,
  pattern: MentionPattern | null,
): Promise<void> {
  await tx.run(
    `update orders
     set address_snapshot = null, area = null, request_hash = null, idempotency_key = id::text
     where id = any ($1) and idempotency_key <> id::text`,
    [placedOrderIds],
  );
  const values = [
    userId,
    storeId,
    placedOrderIds,
    closedOrderIds,
    pattern?.regex,
    pattern?.filters,
  ];
  const changedOrderIds = new Set<string | null>();
  for (const statement of [...ERASE_STATEMENTS, ...(pattern ? REDACT_STATEMENTS : [])]) {
    const rows = await tx.rows<{ orderId: string | null }>(statement, values);
    rows.forEach(({ orderId }) => changedOrderIds.add(orderId));
  }
  if (pattern) {
    await redactAuditLog(tx, pattern);
    await tx.run('delete from relayed_events where event::text ~* $1', [pattern.regex]);
  }
  await publishScrubbedOrders(ctx, tx, userId, [...changedOrderIds]);
}

/** What others wrote can still hold a first name or describe a door. */
export const eraseChats = (tx: Transaction, { closedOrderIds }: DeletionScope) =>
  tx.run('update messages set body = null where order_id = any ($1) and body is not null', [
    closedOrderIds,
  ]);
