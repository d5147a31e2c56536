import { formatPesos } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { post } from '../ledger/entries';
import { accountHolder, bookTransfer, getHolderIds, type AccountHolder } from './corrections';
import { lockSettlements } from './prepare';
import { SELECT_ROWS, type SettlementRow } from './rows';

/** A row of a settlement file in which the operator has filled `paid`. */
export interface FilePayment {
  rowNumber: number;
  reference: number;
  /** May be negative where the row's amount is. */
  paidCents: number;
  withheldCents: number;
}

export interface RowMessage {
  rowNumber: number;
  name?: string | null;
  message: string;
}

interface Booking {
  row: SettlementRow;
  holder: AccountHolder;
  paidCents: number;
  withheldCents: number;
}

/** Covers an amount that was rounded up or transferred twice, but not an extra digit. */
const MAX_OVERPAYMENT_FACTOR = 2;

/** The most that is owed on the unrecorded `row`. Anything above it is an overpayment. */
async function getPaymentLimit(tx: Transaction, row: SettlementRow): Promise<number> {
  if (row.transferredCents <= 0) {
    // The bank has moved the row's amount even if later orders have reduced the balance.
    return Math.max(row.unpaidCents, row.currentCents);
  }
  // Another transfer may be this same payment, so later orders must not make room for it again.
  const next = await tx.row<SettlementRow>(
    `${SELECT_ROWS} where r.party_id = $1 and reference > $2 order by reference limit 1`,
    [row.partyId, row.reference],
  );
  if (!next || Math.sign(next.amountCents) !== Math.sign(row.amountCents)) {
    return row.unpaidCents;
  }
  const carriedCents = Math.abs(row.amountCents) - row.transferredCents + next.transferredCents;
  return Math.max(row.unpaidCents, Math.min(carriedCents, next.unpaidCents));
}

/** Returns why `payment` cannot be booked against the unrecorded `row`, or null if it can. */
function findPaymentError(
  { paidCents, withheldCents }: FilePayment,
  row: SettlementRow,
  limitCents: number,
  earlier: Booking[],
) {
  // A later settlement includes what an earlier one left unpaid.
  if (earlier.some(booking => booking.row.partyId === row.partyId)) {
    return 'an earlier row is for the same party, so record that one first';
  }
  if (paidCents < 0 && row.amountCents > 0) {
    return '`paid` is negative, but you pay this row';
  }
  const totalCents = Math.abs(paidCents) + withheldCents;
  if (totalCents <= limitCents) {
    return null;
  }
  const summary = `\`paid\` plus \`withheld\` is ${formatPesos(totalCents)}, but only ${formatPesos(limitCents)} is owed`;
  if (row.transferredCents > 0) {
    return `${summary}, since another payment was recorded after this file was written. If it was this one, empty \`paid\``;
  }
  const amountCents = Math.abs(row.amountCents);
  if (totalCents > amountCents * MAX_OVERPAYMENT_FACTOR) {
    return `${summary}. That is over ${MAX_OVERPAYMENT_FACTOR} times the row's amount, so it looks like a typing error`;
  }
  if (withheldCents > 0 && Math.max(Math.abs(paidCents), withheldCents) >= amountCents) {
    return `${summary}. Write what moved in \`paid\`, and only the part that was kept back in \`withheld\``;
  }
  return null;
}

/** Locks the balances of `payments`, and sorts them into new, repeated and invalid ones. */
export async function checkPayments(tx: Transaction, payments: FilePayment[]) {
  await lockSettlements(tx);
  const references = payments.map(payment => payment.reference);
  // In the order in which a posting locks them, so that the two cannot deadlock.
  await tx.run(
    `select from balances
     where party_id in (select party_id from settlement_rows where reference = any ($1))
     order by party_id for no key update`,
    [references],
  );
  const rows = await tx.rows<SettlementRow>(`${SELECT_ROWS} where reference = any ($1)`, [
    references,
  ]);

  const bookings: Booking[] = [];
  const errors: RowMessage[] = [];
  const warnings: RowMessage[] = [];
  for (const payment of payments) {
    const { rowNumber, reference, withheldCents } = payment;
    const row = rows.find(each => each.reference === reference);
    if (!row) {
      errors.push({ rowNumber, message: `no settlement has the reference ${reference}` });
      continue;
    }
    const holder = await accountHolder(tx, row.partyId);
    const paidCents = Math.abs(payment.paidCents);
    if (row.paidCents === null) {
      const limitCents = await getPaymentLimit(tx, row);
      const error = findPaymentError(payment, row, limitCents, bookings);
      if (error) {
        errors.push({ rowNumber, name: holder.name, message: error });
        continue;
      }
      bookings.push({ row, holder, paidCents, withheldCents });
      const excessCents = paidCents + withheldCents - limitCents;
      if (excessCents > 0) {
        const message = `Overpaid by ${formatPesos(excessCents)}, which stays in the balance.`;
        warnings.push({ rowNumber, name: holder.name, message });
      }
    } else if (row.paidCents !== paidCents || row.withheldCents !== withheldCents) {
      const message = `Not changed: it was recorded with ${formatPesos(row.paidCents)} paid and ${formatPesos(row.withheldCents ?? 0)} withheld. Book a difference with record-payment, record-payout or adjust.`;
      warnings.push({ rowNumber, name: holder.name, message });
    }
  }
  return { bookings, errors, warnings };
}

export async function bookPayment(
  ctx: OperatorContext,
  tx: Transaction,
  { row, holder, paidCents, withheldCents }: Booking,
): Promise<void> {
  const direction = Math.sign(row.amountCents);
  const note = `Ref. ${row.reference}`;
  await tx.run('update settlement_rows set paid_cents = $2, withheld_cents = $3 where id = $1', [
    row.id,
    paidCents,
    withheldCents,
  ]);
  if (paidCents > 0) {
    await bookTransfer(ctx, tx, direction > 0 ? 'payout' : 'payment_received', {
      holder,
      amountCents: paidCents,
      note,
      sourceId: row.id,
    });
  }
  if (withheldCents > 0) {
    await post(ctx, tx, {
      kind: 'withholding',
      ...getHolderIds(holder),
      note,
      lines: [
        [holder.party, 'withheld', -withheldCents * direction],
        ['platform', 'withheld', withheldCents * direction],
      ],
    });
  }
  if (direction > 0 && paidCents > 0) {
    await tx.run(
      'update identities set paid_clabe_version = greatest(paid_clabe_version, $2) where user_id = $1',
      [holder.userId, row.clabeVersion],
    );
  }
}
