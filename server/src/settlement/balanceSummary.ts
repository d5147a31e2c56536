import type { BusinessDay, DaySpan, Holding, Movement, Standing } from '@huacal/contract';
import { PARTY_NAME_COLUMNS, readOpenHandovers } from '../cash/read';
import type { Context } from '../core/context';
import type { Holder } from './corrections';
import { readPaymentRequest } from './paymentRequests';

/** The part of Earnings and Payouts that is the same for a driver and a store. */
export async function readBalanceSummary(
  ctx: Context,
  holder: Holder,
  id: string,
  today: BusinessDay,
  span: DaySpan,
): Promise<Standing> {
  const sql = ctx.db;
  const [balance, holdings, handovers, movements] = await Promise.all([
    sql.row<{ cents: number }>('select cents from balances where party_id = $1', [id]),
    sql.rows<Holding>(
      `select ${PARTY_NAME_COLUMNS}, held_cents from cash_held h
       where h.${holder}_id = $1 and held_cents > 0 order by held_cents desc, 1, 3`,
      [id],
    ),
    readOpenHandovers(sql, holder, id),
    sql.rows<Omit<Movement, 'at'> & { at: Date }>(
      `select e.id::text, kind, note, at,
         (select coalesce(sum(cents), 0) from ledger_lines
          where entry_id = e.id and party = '${holder}') as amount_cents,
         (select code from orders where id = e.order_id) as order_code
       from ledger_entries e
       where ${holder}_id = $1 and day between $2 and $3
         and kind not in ('delivery', 'capture_failed', 'handover')
         ${holder === 'driver' ? `and kind <> 'cash_received'` : ''}
       order by e.id desc`,
      [id, span.from, span.to],
    ),
  ]);
  return {
    today,
    ...span,
    balanceCents: balance?.cents ?? 0,
    paymentRequest: balance && balance.cents < 0 ? await readPaymentRequest(ctx, id) : null,
    cashHeldCents: holdings.reduce((sum, holding) => sum + holding.heldCents, 0),
    holdings,
    handovers,
    movements: movements.map(movement => ({ ...movement, at: movement.at.toISOString() })),
  };
}
