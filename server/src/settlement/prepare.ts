import { businessDayOf, getBankName, type BusinessDay } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { publishMoneyChange } from '../ledger/entries';
import { queueNotification } from '../notifications/outbox';
import type { Holder } from './corrections';
import {
  getOutstandingCents,
  PARTIES_WITH_IDENTITY,
  SELECT_ROWS,
  type SettlementRow,
} from './rows';

/** The town time of the first reminder, on the due date. */
const REMINDER_TIME = '10:00';

interface OpenBalance {
  party: Holder;
  partyId: string;
  userId: string;
  name: string | null;
  phone: string | null;
  legalName: string | null;
  rfc: string | null;
  clabe: string | null;
  clabeVersion: number;
  isClabeChanged: boolean;
  isDeleted: boolean;
  /** Negative when the party owes the platform. */
  amountCents: number;
  lastEntryId: number;
}

type WrittenRow = Pick<SettlementRow, 'reference' | 'dueOn'>;

export type PreparedRow = OpenBalance & WrittenRow & { warning: string };

/** Serializes writing and recording, so that neither acts on a balance that the other is changing. */
export const lockSettlements = (tx: Transaction) =>
  tx.run(`select pg_advisory_xact_lock(hashtext('settlement_rows'))`);

function getAccountWarning({ isDeleted, phone, amountCents, clabe, isClabeChanged }: OpenBalance) {
  if (isDeleted) {
    return amountCents > 0 && phone
      ? 'account deleted: call to ask for a CLABE'
      : 'account deleted';
  }
  if (!clabe) {
    return amountCents > 0 ? 'no CLABE' : null;
  }
  if (isClabeChanged) {
    return 'CLABE changed: confirm it before paying';
  }
  return getBankName(clabe) ? null : 'unknown bank';
}

/** The party's rows, oldest first, from the last one that was recorded or had the opposite sign. */
const listRecentRows = (tx: Transaction, { partyId, amountCents }: OpenBalance) =>
  tx.rows<SettlementRow>(
    `${SELECT_ROWS} where r.party_id = $1 and reference >= (
       select coalesce(max(reference), 0) from settlement_rows
       where party_id = $1 and (paid_cents is not null or (amount_cents > 0) <> $2))
     order by reference`,
    [partyId, amountCents > 0],
  );

function getEarlierRowWarning(previous: SettlementRow, today: BusinessDay) {
  if (getOutstandingCents(previous) === 0) {
    return null;
  }
  if (previous.dueOn) {
    return previous.dueOn < today ? `unpaid since ${previous.dueOn}` : null;
  }
  // If that payout was made, the balance still includes it and it would be paid twice.
  const isUnrecorded = previous.paidCents === null && previous.writtenOn < today;
  return isUnrecorded ? `includes the unrecorded payout of ${previous.writtenOn}` : null;
}

/** An unchanged balance keeps its reference, so writing the file again notifies nobody twice. */
const isReusable = (row: SettlementRow, balance: OpenBalance) =>
  row.paidCents === null &&
  row.amountCents === balance.amountCents &&
  row.unpaidCents === Math.abs(row.amountCents) &&
  row.clabeVersion === balance.clabeVersion &&
  (row.amountCents > 0 || row.remindAt !== null);

async function insertRow(
  ctx: OperatorContext,
  tx: Transaction,
  { party, partyId, userId, amountCents, lastEntryId, clabeVersion }: OpenBalance,
  today: BusinessDay,
): Promise<WrittenRow> {
  const isDebt = amountCents < 0;
  await tx.run(
    'update settlement_rows set remind_at = null where party_id = $1 and remind_at is not null',
    [partyId],
  );
  const row = await tx.one<WrittenRow>(
    `insert into settlement_rows
       (party_id, amount_cents, last_entry_id, clabe_version, written_on, due_on, remind_at)
     values ($1, $2, $3, $4, $5, $5::date + $6::int, ($5::date + $6::int + $7::time) at time zone $8)
     returning reference, due_on`,
    [
      partyId,
      amountCents,
      lastEntryId,
      clabeVersion,
      today,
      isDebt ? ctx.rules.settlementDueDays : null,
      REMINDER_TIME,
      ctx.town.timeZone,
    ],
  );
  if (isDebt) {
    await queueNotification(ctx, tx, {
      userId,
      role: party,
      kind: 'payment_requested',
      amountCents: -amountCents,
    });
    publishMoneyChange(ctx, tx, [userId]);
  }
  return row;
}

/** Gives each open balance a reference, and asks each party that owes to pay. */
export async function prepareSettlement(
  ctx: OperatorContext,
  tx: Transaction,
): Promise<PreparedRow[]> {
  await lockSettlements(tx);
  const today = businessDayOf(ctx.clock.now(), ctx.town.timeZone);
  const balances = await tx.rows<OpenBalance>(
    `select p.*, cents as amount_cents, (select max(id) from ledger_entries) as last_entry_id
     from (${PARTIES_WITH_IDENTITY}) p join balances using (party_id)
     where cents <> 0 order by cents < 0, p.party desc, searchable(name), party_id`,
  );
  const rows = [];
  for (const balance of balances) {
    const recentRows = await listRecentRows(tx, balance);
    const previous = recentRows.at(-1);
    const { reference, dueOn } =
      previous && isReusable(previous, balance)
        ? previous
        : await insertRow(ctx, tx, balance, today);
    const warnings = [
      getAccountWarning(balance),
      recentRows.map(row => getEarlierRowWarning(row, today)).find(Boolean),
    ];
    rows.push({ ...balance, reference, dueOn, warning: warnings.filter(Boolean).join('. ') });
  }
  return rows;
}
