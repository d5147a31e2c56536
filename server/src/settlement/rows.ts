import type { BusinessDay } from '@huacal/contract';

/** A row of a settlement file, as it was written. */
export interface SettlementRow {
  id: string;
  reference: number;
  partyId: string;
  /** Negative when the party owes the platform. */
  amountCents: number;
  clabeVersion: number;
  writtenOn: BusinessDay;
  dueOn: BusinessDay | null;
  remindAt: Date | null;
  /** Null until the row is recorded. */
  paidCents: number | null;
  withheldCents: number | null;
  /** Paid or withheld since the row was written, under any reference, in the row's direction. */
  transferredCents: number;
  /** The row's amount less `transferredCents`. Never negative. */
  unpaidCents: number;
  /** The party's current balance in the row's direction. Never negative. */
  currentCents: number;
}

/** Selects `SettlementRow`s from `settlement_rows r`. */
export const SELECT_ROWS = `
  select r.id, r.reference, r.party_id, r.amount_cents, r.clabe_version, r.due_on, r.remind_at,
    r.written_on, r.paid_cents, r.withheld_cents, transferred_cents,
    greatest(0, sign(r.amount_cents::numeric) * b.cents) as current_cents,
    greatest(0, abs(r.amount_cents) - transferred_cents) as unpaid_cents
  from settlement_rows r join balances b using (party_id), lateral (
    select -sign(r.amount_cents::numeric) * coalesce(sum(l.cents), 0) as transferred_cents
    from ledger_entries e join ledger_lines l on l.entry_id = e.id
    where (e.store_id = r.party_id or e.driver_id = r.party_id) and e.day >= r.written_on
      and e.kind not in ('delivery', 'capture_failed', 'handover') and e.id > r.last_entry_id
      and l.party = b.party and l.account in ('transfers', 'withheld')
  ) transfers`;

/** What is left of `row` after both transfers and later sales or commission. */
export const getOutstandingCents = (row: SettlementRow): number =>
  Math.min(row.unpaidCents, row.currentCents);

/** Every store and driver, with their identity. A deleted one has a name only while money is owed. */
export const PARTIES_WITH_IDENTITY = `
  select party, h.id as party_id, h.user_id, coalesce(store_name, u.name, kept_name) as name,
    coalesce(phone, kept_phone) as phone, deletion_requested_at is not null as is_deleted,
    legal_name, clabe, rfc, curp, fiscal_address, coalesce(clabe_version, 0) as clabe_version,
    coalesce(clabe_version <> paid_clabe_version, false) as is_clabe_changed
  from (
    select 'store' as party, id, name as store_name, owner_id as user_id from stores
    union all select 'driver', user_id, null, user_id from drivers
  ) h
  join users u on u.id = h.user_id
  left join deletions d on d.user_id = h.user_id
  left join identities i on i.user_id = h.user_id`;
