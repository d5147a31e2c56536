import type { BusinessDay, DaySpan, Handover, Holding, Movement, Standing } from '@huacal/contract';
import type { Sql } from '../core/database';

export type Holder = 'driver' | 'store';

const NAMES = `h.driver_id, (select name from users where id = h.driver_id) as driver_name,
  h.store_id, (select name from stores where id = h.store_id) as store_name`;

/** For a query that calls the table `h`. */
export const HANDOVER_COLUMNS = `h.id, ${NAMES}, h.amount_cents, h.status, h.note, h.created_at`;

export type HandoverRow = Omit<Handover, 'createdAt'> & { createdAt: Date };

export const asHandover = (row: HandoverRow): Handover => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

/** The part of Earnings and Payouts that is the same for a driver and a store. */
export async function standingOf(
  sql: Sql,
  holder: Holder,
  id: string,
  today: BusinessDay,
  span: DaySpan,
): Promise<Standing> {
  const [balance, holdings, handovers, movements] = await Promise.all([
    sql.row<{ cents: number }>('select cents from balances where party_id = $1', [id]),
    sql.rows<Holding>(
      `select ${NAMES}, held_cents from cash_held h
       where h.${holder}_id = $1 and held_cents > 0 order by held_cents desc, 1, 3`,
      [id],
    ),
    sql.rows<HandoverRow>(
      `select ${HANDOVER_COLUMNS} from handovers h
       where h.${holder}_id = $1 and status in ('pending', 'disputed')
       order by status = 'disputed', created_at`,
      [id],
    ),
    sql.rows<Omit<Movement, 'at'> & { at: Date }>(
      `select e.id::text, kind, note, at,
         (select sum(cents) from ledger_lines where entry_id = e.id and party = '${holder}')
           as amount_cents,
         (select code from orders where id = e.order_id) as order_code
       from ledger_entries e
       where ${holder}_id = $1 and day between $2 and $3
         and kind not in ('delivery', 'capture_failed', 'handover')
       order by e.id desc`,
      [id, span.from, span.to],
    ),
  ]);
  return {
    today,
    ...span,
    balanceCents: balance?.cents ?? 0,
    cashHeldCents: holdings.reduce((sum, holding) => sum + holding.heldCents, 0),
    holdings,
    handovers: handovers.map(asHandover),
    movements: movements.map(movement => ({ ...movement, at: movement.at.toISOString() })),
  };
}
