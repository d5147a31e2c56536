import type { Sql } from '../core/database';
import { buildMentionPatterns, type Identity } from './mentionPatterns';

/** The records in which one person took part, in any role. */
interface RelatedRecords {
  userId: string;
  storeId: string | null;
  orderIds: string[];
  handoverIds: string[];
  problemIds: string[];
}

const OPERATOR_TEXT_COLUMNS = [
  ['ledger_entries', 'note'],
  ['refunds', 'reason'],
  ['orders', 'cancel_reason'],
  ['problems', 'resolution'],
  ['stores', 'approval_reason'],
  ['drivers', 'approval_reason'],
] as const;

/** The keys of `operator_actions.arguments` that hold free text. */
const AUDIT_TEXT_KEYS = ['reason', 'note'];

export const findRelatedRecords = (sql: Sql, userId: string) =>
  sql.one<RelatedRecords>(
    // `order_history` also names a driver who released the order. Only drivers pay for its scan.
    `with own_store as (select id from stores where owner_id = $1),
     related_orders as (
       select id from orders where customer_id = $1 or store_id = (table own_store)
       union
       select order_id from order_history
       where driver_id = $1 and exists (select from drivers where user_id = $1)
     ),
     related_handovers as (
       select id from handovers where driver_id = $1 or store_id = (table own_store)
     )
     select $1 as user_id, (table own_store) as store_id,
       array(table related_orders) as order_ids, array(table related_handovers) as handover_ids,
       array(
         select id::text from problems
         where order_id = any (array(table related_orders))
           or handover_id = any (array(table related_handovers))
       ) as problem_ids`,
    [userId],
  );

/** Replaces mentions of `identity` with an ellipsis in text that other people wrote. */
export async function redactMentions(sql: Sql, related: RelatedRecords, identity: Identity) {
  const { broad, narrow } = buildMentionPatterns(identity);
  const buildStatement = (table: string, column: string) =>
    `update ${table} set ${column} = regexp_replace(${column}, $1, '…', 'gi') where ${column} ~* $1`;

  for (const [table, column, key, ids] of [
    ['messages', 'body', 'order_id', related.orderIds],
    ['order_items', 'note', 'order_id', related.orderIds],
    ['ratings', 'comment', 'order_id', related.orderIds],
    ['handovers', 'note', 'id', related.handoverIds],
    ['problems', 'note', 'id', related.problemIds],
  ] as const) {
    await sql.run(`${buildStatement(table, column)} and ${key} = any ($2)`, [broad, ids]);
  }

  // The operator may name the person anywhere, as in the reason for suspending someone else.
  for (const [table, column] of OPERATOR_TEXT_COLUMNS) {
    await sql.run(buildStatement(table, column), [narrow]);
  }
  for (const key of AUDIT_TEXT_KEYS) {
    await sql.run(
      `update operator_actions set arguments = arguments
         || jsonb_build_object($2::text, regexp_replace(arguments ->> $2, $1, '…', 'gi'))
       where arguments ->> $2 ~* $1`,
      [narrow, key],
    );
  }
}

/**
 * Erases the operator's reasons and notes on `related`. Redaction alone would leave a nickname, an
 * address or a bank account. Commands, amounts and times are unchanged.
 */
export async function eraseOperatorText(sql: Sql, related: RelatedRecords): Promise<void> {
  const { userId, storeId, orderIds, handoverIds, problemIds } = related;
  await sql.run(
    `with ledger_notes as (
       update ledger_entries set note = null
       where note is not null and (driver_id = $1 or store_id = $2 or order_id = any ($3))
     ), refund_reasons as (
       update refunds set reason = null where order_id = any ($3)
     ), cancel_reasons as (
       update orders set cancel_reason = null, version = version + 1
       where id = any ($3) and cancel_reason is not null
     )
     update problems set resolution = null where id = any ($4)`,
    [userId, storeId, orderIds, problemIds],
  );
  await sql.run(
    `update operator_actions set arguments = arguments - $1::text[]
     where id in (
       select id from operator_actions, jsonb_path_query(arguments, 'strict $.**') as argument
       where argument #>> '{}' in (
         select unnest($2::text[]) union all select code from orders where id = any ($3)
       )
     )`,
    [AUDIT_TEXT_KEYS, [userId, storeId, ...handoverIds, ...problemIds], orderIds],
  );
}
