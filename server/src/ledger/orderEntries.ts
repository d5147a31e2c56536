import type { Sql, Transaction } from '../core/database';
import type { Entry, Line } from './entries';

/** The lines of the order's entries of these `kinds`. */
export async function listOrderLines(
  sql: Sql,
  orderId: string,
  kinds: Entry['kind'][],
): Promise<Line[]> {
  const rows = await sql.rows<{ line: Line }>(
    // Two halves, because deliveries and the other entries have an index each.
    `select json_build_array(party, account, cents) as line from (
       select id, kind from ledger_entries
       where order_id = $1 and kind in ('delivery', 'capture_failed')
       union all
       select id, kind from ledger_entries
       where order_id = $1 and kind not in ('delivery', 'capture_failed', 'handover')
     ) entry join ledger_lines on entry_id = id where kind = any ($2)`,
    [orderId, kinds],
  );
  return rows.map(row => row.line);
}

/**
 * Takes the first locks of a posting, in its order. A transaction calls it before it posts several
 * entries or locks a cash holding, either of which could otherwise deadlock with another posting.
 */
export const lockBalances = (
  tx: Transaction,
  { driverId, storeId }: Pick<Entry, 'driverId' | 'storeId'>,
) =>
  tx.run('select from balances where party_id in ($1, $2) order by party_id for no key update', [
    driverId,
    storeId,
  ]);
