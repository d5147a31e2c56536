import type { PaymentRequest } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { daysAfter } from '../core/time';
import { queueNotification } from '../notifications/outbox';
import type { Holder } from './corrections';
import {
  getOutstandingCents,
  PARTIES_WITH_IDENTITY,
  SELECT_ROWS,
  type SettlementRow,
} from './rows';

type RequestRow = SettlementRow & { dueOn: string; remindAt: Date };

const SELECT_REQUESTS = `${SELECT_ROWS} where remind_at is not null`;

/** What the latest settlement asked `partyId` to pay, while any of it is outstanding. */
export async function readPaymentRequest(
  { db, operator }: Context,
  partyId: string,
): Promise<PaymentRequest | null> {
  const row = await db.row<RequestRow>(`${SELECT_REQUESTS} and r.party_id = $1`, [partyId]);
  if (!row || getOutstandingCents(row) === 0) {
    return null;
  }
  return {
    amountCents: getOutstandingCents(row),
    reference: String(row.reference),
    dueOn: row.dueOn,
    payee: operator.name,
    clabe: operator.clabe ?? null,
  };
}

const listRequests = (sql: Sql) =>
  sql.rows<RequestRow & { party: Holder; userId: string; name: string; phone: string }>(
    `select request.*, party, user_id, name, phone
     from (${SELECT_REQUESTS}) request join (${PARTIES_WITH_IDENTITY}) p using (party_id)
     order by reference`,
  );

export const listUnpaidRequests = async (sql: Sql) =>
  (await listRequests(sql))
    .map(row => {
      const { name, phone, reference, dueOn } = row;
      return { name, phone, amountCents: getOutstandingCents(row), reference, dueOn };
    })
    .filter(request => request.amountCents > 0);

/** The first multiple of `settlementReminderDays` after now, so that the time of day is kept. */
function getNextReminder({ clock, rules }: Context, remindAt: Date): Date {
  let next = remindAt;
  while (next <= clock.now()) {
    next = daysAfter(next, rules.settlementReminderDays);
  }
  return next;
}

/** Reminds each party whose reminder is due, and closes the requests that are paid. */
export async function sendPaymentReminders(ctx: Context, tx: Transaction): Promise<void> {
  const due = await tx.rows<{ id: string }>(
    'select id from settlement_rows where remind_at <= $1 for update skip locked',
    [ctx.clock.now()],
  );
  const requests = due.length > 0 ? await listRequests(tx) : [];
  for (const request of requests.filter(({ id }) => due.some(row => row.id === id))) {
    const { id, userId, party, remindAt } = request;
    const amountCents = getOutstandingCents(request);
    await tx.run('update settlement_rows set remind_at = $2 where id = $1', [
      id,
      amountCents > 0 ? getNextReminder(ctx, remindAt) : null,
    ]);
    if (amountCents > 0) {
      await queueNotification(ctx, tx, {
        userId,
        role: party,
        kind: 'payment_reminder',
        amountCents,
      });
    }
  }
}
