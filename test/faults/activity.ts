/** Counts what a run exercised, which its seed alone does not fix. */
export async function countActivity(db) {
  const rows = await db.rows(
    `select 'transition: ' || move as name, count(*) from order_history
       where move in ('amend', 'answerReplacement', 'switchToPickup', 'collect', 'release', 'reassign',
         'receiveTransfer', 'bookDelivery')
       group by 1
     union all select 'silent drivers released', count(*) from order_history where note = 'silent_driver'
     union all select 'lines sold by weight', count(grams) from order_items
     union all select 'returns disputed', count(*) from problems where kind = 'return_disputed'
     union all select 'cancelled: ' || cancel_cause, count(*) from orders
       where cancel_cause is not null group by 1
     union all select 'return: ' || status, count(*) from order_returns group by 1
     union all select 'handover: ' || status, count(*) from handovers group by 1
     union all select 'payment at pickup: ' || status, count(*) from pickup_payments group by 1
     union all select 'settlement rows booked', count(paid_cents) from settlement_rows
     union all select '3-D Secure attempts', count(*) from payment_records where uses_hosted_page
     union all select 'deletions', count(*) from deletions
     union all select 'claims with another order in hand', count(*) from orders o where exists (
       select from orders other where other.driver_id = o.driver_id
         and other.claimed_at < o.claimed_at and coalesce(other.delivered_at, other.closed_at) > o.claimed_at)
     order by 1`,
  );
  return Object.fromEntries(rows.map(({ name, count }) => [name, count]));
}
