import type { NoticeKind } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { post, type Entry } from '../ledger/entries';
import { queueNotification } from '../notifications/outbox';
import { lockOrderMoney, setPaymentStatus } from '../orders/money';
import { markOrderChanged } from '../orders/publish';
import { closeProblems } from '../problems/close';
import { notifyOfProblem } from '../problems/notify';

export type Holder = 'driver' | 'store';

/** A store or a driver. */
export interface AccountHolder {
  party: Holder;
  id: string;
  name: string | null;
  userId: string;
  balanceCents: number;
}

export const accountHolder = async (sql: Sql, id: string | null): Promise<AccountHolder> =>
  requireFound(
    await sql.row<AccountHolder>(
      `select *, coalesce((select cents from balances where party_id = $1), 0) as balance_cents
       from (
         select 'store' as party, id, name, owner_id as user_id from stores where id = $1
         union all
         select 'driver', id, name, id from drivers join users on id = user_id where id = $1
       ) holder`,
      [id],
    ),
  );

export const getHolderIds = (
  ...holders: (AccountHolder | null)[]
): Pick<Entry, 'driverId' | 'storeId'> => ({
  driverId: holders.find(holder => holder?.party === 'driver')?.id,
  storeId: holders.find(holder => holder?.party === 'store')?.id,
});

async function notify(
  ctx: OperatorContext,
  tx: Transaction,
  holder: AccountHolder | null,
  kind: NoticeKind,
  amountCents: number,
): Promise<void> {
  if (holder) {
    await queueNotification(ctx, tx, {
      userId: holder.userId,
      role: holder.party,
      kind,
      amountCents,
    });
  }
}

/** Moves an amount from the bearer's balance to the recipient's. Null is the platform. */
export async function adjustBalance(
  ctx: OperatorContext,
  tx: Transaction,
  adjustment: {
    recipient: AccountHolder | null;
    bearer: AccountHolder | null;
    amountCents: number;
    order?: Entry['order'];
    reason: string;
  },
) {
  const { recipient, bearer, amountCents, order, reason } = adjustment;
  if (order) {
    await markOrderChanged(ctx, tx, order.id);
  }
  await notify(ctx, tx, recipient, 'balance_adjusted', amountCents);
  await notify(ctx, tx, bearer, 'balance_adjusted', -amountCents);
  await post(ctx, tx, {
    kind: 'adjustment',
    order,
    ...getHolderIds(recipient, bearer),
    note: reason,
    lines: [
      [recipient?.party ?? 'platform', 'adjustments', amountCents],
      [bearer?.party ?? 'platform', 'adjustments', -amountCents],
    ],
  });
}

/** The platform makes up cash that a driver came short of: all that is left, unless told less. */
export async function allowShortfall(
  ctx: OperatorContext,
  tx: Transaction,
  { orderId, amountCents, reason }: { orderId: string; amountCents?: number; reason: string },
) {
  const order = await lockOrderMoney(tx, orderId);
  const allowed = await tx.one<{ cents: number }>(
    `select coalesce(sum(cents), 0) as cents
     from ledger_entries join ledger_lines on entry_id = id
     where order_id = $1 and kind = 'shortfall_allowed' and party = 'driver'`,
    [orderId],
  );
  const limitCents = order.totalCents - order.paidCents - allowed.cents;
  const cents = amountCents ?? limitCents;
  if (order.fulfillment === 'pickup') {
    throw new DomainError('order_is_pickup');
  }
  if (limitCents <= 0) {
    throw new DomainError('no_shortfall');
  }
  if (cents > limitCents) {
    throw new DomainError('more_than_owed', { limitCents });
  }
  const driver = await accountHolder(tx, order.driverId);
  const problemId = await closeProblems(ctx, tx, 'shortfall', orderId, reason, { isPublic: true });
  if (problemId) {
    await notifyOfProblem(ctx, tx, 'problem_resolved', { id: problemId, orderId });
  }
  await markOrderChanged(ctx, tx, orderId);
  await notify(ctx, tx, driver, 'balance_adjusted', cents);
  await post(ctx, tx, {
    kind: 'shortfall_allowed',
    order,
    driverId: driver.id,
    note: reason,
    lines: [
      ['driver', 'shortfalls', cents],
      ['platform', 'shortfalls', -cents],
    ],
  });
  return { driverId: driver.id, allowedCents: cents };
}

/** Posts money that changed hands outside Huacal, and notifies `holder`. */
export async function bookTransfer(
  ctx: OperatorContext,
  tx: Transaction,
  kind: 'payout' | 'payment_received',
  transfer: { holder: AccountHolder; amountCents: number } & Pick<Entry, 'note' | 'sourceId'>,
) {
  const { holder, amountCents, ...details } = transfer;
  const paidOutCents = kind === 'payout' ? amountCents : -amountCents;
  await notify(ctx, tx, holder, 'payout_recorded', amountCents);
  await post(ctx, tx, {
    kind,
    ...getHolderIds(holder),
    ...details,
    lines: [
      [holder.party, 'transfers', -paidOutCents],
      ['platform', 'transfers', paidOutCents],
    ],
  });
}

/** Books a transfer outside a settlement. It cannot take a balance past zero. */
export async function recordTransfer(
  ctx: OperatorContext,
  tx: Transaction,
  kind: 'payout' | 'payment_received',
  { holderId, amountCents, note }: { holderId: string; amountCents: number; note?: string },
) {
  await tx.run('select from balances where party_id = $1 for no key update', [holderId]);
  const holder = await accountHolder(tx, holderId);
  const towardHolder = kind === 'payout' ? 1 : -1;
  const limitCents = Math.max(0, holder.balanceCents * towardHolder);
  if (amountCents > limitCents) {
    throw new DomainError(kind === 'payout' ? 'more_than_owed' : 'more_than_they_owe', {
      limitCents,
    });
  }
  await bookTransfer(ctx, tx, kind, { holder, amountCents, note });
}

/** The customer paid, by hand, the whole of a capture that had failed. Returns that amount. */
export async function recordCollection(
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  note?: string,
) {
  const order = await lockOrderMoney(tx, orderId);
  const { status, paymentStatus, totalCents } = order;
  if (status !== 'delivered' || paymentStatus !== 'failed') {
    throw new DomainError('nothing_uncollected', { status, paymentStatus });
  }
  await setPaymentStatus(ctx, tx, orderId, 'cash_collected');
  await closeProblems(ctx, tx, 'capture', orderId, 'The customer paid it.');
  await post(ctx, tx, {
    kind: 'payment_received',
    order,
    note,
    lines: [
      ['platform', 'uncollected', totalCents],
      ['platform', 'transfers', -totalCents],
    ],
  });
  return totalCents;
}
