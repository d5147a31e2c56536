import type { OperatorContext } from '../core/context';
import { minutesAfter } from '../core/time';
import { CASH_LIMIT_FIELDS, getDriverCashLimit, type CashLimitData } from '../drivers/cashLimit';

/** Every approved driver, and any other who still carries an order or holds cash. Online ones first. */
export async function listDrivers({ db, clock, rules }: OperatorContext) {
  const drivers = await db.rows<{ limitData: CashLimitData }>(
    `select d.user_id, coalesce(name, kept_name) as name, coalesce(phone, kept_phone) as phone,
       vehicle, plate,
       case when deletion_requested_at is not null then 'deleted'
         when not approved then approval::text
         when not online then 'offline'
         when last_seen_at > $1 then 'online' else 'no signal' end as status,
       carrying, cash_held_cents, nullif(unconfirmed_cents, 0) as awaiting_store_cents,
       json_build_object(${CASH_LIMIT_FIELDS}) as limit_data
     from drivers d
     join users on id = d.user_id
     left join deletions using (user_id)
     left join identities using (user_id),
     lateral (
       select string_agg(code || ' ' || case status when 'cancelled' then 'returning' else status end,
         ', ' order by dropoff_rank) as carrying
       from orders_in_hand h join orders o on o.id = h.order_id where h.driver_id = d.user_id
     ) in_hand,
     lateral (
       select coalesce(sum(held_cents), 0) as cash_held_cents from cash_held where driver_id = d.user_id
     ) held,
     lateral (
       select coalesce(sum(amount_cents), 0) as unconfirmed_cents from handovers
       where driver_id = d.user_id and status = 'pending'
     ) pending
     where approved or carrying is not null or cash_held_cents + unconfirmed_cents > 0
     order by (online and last_seen_at > $1) is true desc, online desc, name`,
    [minutesAfter(clock.now(), -rules.stalePositionMinutes)],
  );
  return drivers.map(({ limitData, ...driver }) => ({
    ...driver,
    cashLimitCents: getDriverCashLimit(rules, limitData),
  }));
}
