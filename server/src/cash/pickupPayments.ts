import type { PickupDebt } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import type { Caller } from '../core/module';
import { serializeDates } from '../core/serializeDates';
import { post, publishMoneyChange, type Entry } from '../ledger/entries';
import { lockBalances } from '../ledger/orderEntries';
import { pickupPaymentLines } from '../ledger/postings';
import { lockOrder } from '../orders/lock';
import { notifyRoles, type OrderTransaction } from '../orders/transaction';
import { PARTY_NAME_COLUMNS } from './read';

type OrderTx = OrderTransaction<OperatorContext>;
type Payment = Pick<PickupDebt, 'driverId' | 'amountCents'>;

async function postPaymentEntry(
  { ctx, tx, order }: OrderTx,
  entry: Pick<Entry, 'kind' | 'driverId' | 'lines'>,
): Promise<void> {
  await post(ctx, tx, { ...entry, order, storeId: order.storeId });
  // `post` publishes to the owner alone, and staff see the debts too.
  publishMoneyChange(ctx, tx, order.storeMemberIds);
}

/** Books the cash that the order's driver paid its store. */
export async function bookPickupPayment(orderTx: OrderTx, payment: Payment): Promise<void> {
  const { ctx, tx, order } = orderTx;
  const { driverId, amountCents } = payment;
  await tx.run(
    `insert into pickup_payments (order_id, driver_id, store_id, amount_cents, paid_at)
     values ($1, $2, $3, $4, $5)`,
    [order.id, driverId, order.storeId, amountCents, ctx.clock.now()],
  );
  const lines = pickupPaymentLines('unpaid', 'applied', amountCents);
  await postPaymentEntry(orderTx, { kind: 'handover', driverId, lines });
}

/** Returns false if `driverId` has no payment for the order in the status `from`. */
async function movePayment(
  orderTx: OrderTx,
  driverId: string,
  from: 'applied' | 'owed',
  to: 'applied' | 'owed',
): Promise<boolean> {
  const { tx, order } = orderTx;
  await lockBalances(tx, { driverId, storeId: order.storeId });
  const payment = await tx.row<{ amountCents: number }>(
    `update pickup_payments set status = $4
     where order_id = $1 and driver_id = $2 and status = $3 and status in ('applied', 'owed')
     returning amount_cents`,
    [order.id, driverId, from, to],
  );
  if (!payment) {
    return false;
  }
  const { amountCents } = payment;
  await notifyRoles({ ...orderTx, order: { ...order, driverId } }, ['store', 'driver'], {
    kind: to === 'owed' ? 'pickup_debt' : 'pickup_paid',
    amountCents,
  });
  await postPaymentEntry(orderTx, {
    kind: to === 'owed' ? 'pickup_debt' : 'pickup_repaid',
    driverId,
    lines: pickupPaymentLines(from, to, amountCents),
  });
  return true;
}

/**
 * Follows a transition of an order that was paid at pickup. `payerId` is the driver who now has the
 * order or has delivered it. Only their payment applies to it: the store owes any other back.
 */
export async function syncPickupPayments(orderTx: OrderTx, payerId: string | null): Promise<void> {
  const { tx, order } = orderTx;
  const previousPayerId = order.pickupPayment === 'applied' ? order.driverId : null;
  if (payerId === previousPayerId) {
    return;
  }
  if (previousPayerId) {
    await movePayment(orderTx, previousPayerId, 'applied', 'owed');
  }
  const isApplied = payerId !== null && (await movePayment(orderTx, payerId, 'owed', 'applied'));
  await tx.run('update orders set pickup_payment = $2 where id = $1', [
    order.id,
    isApplied ? 'applied' : 'lapsed',
  ]);
}

export async function confirmPickupRepayment(
  ctx: OperatorContext,
  tx: Transaction,
  driverId: string,
  debtId: string,
): Promise<void> {
  const readPayment = async () =>
    requireFound(
      await tx.row<{ orderId: string; amountCents: number; status: string }>(
        'select order_id, amount_cents, status from pickup_payments where id = $1 and driver_id = $2',
        [debtId, driverId],
      ),
    );
  const order = await lockOrder(tx, (await readPayment()).orderId);
  // A settlement holds one of these locks while it takes the debt over.
  await lockBalances(tx, { driverId, storeId: order.storeId });
  const { status, amountCents } = await readPayment();
  if (status === 'repaid') {
    return;
  }
  if (status !== 'owed') {
    throw new DomainError('pickup_debt_closed');
  }
  await tx.run(`update pickup_payments set status = 'repaid' where id = $1`, [debtId]);
  const lines = pickupPaymentLines('owed', 'unpaid', amountCents);
  await postPaymentEntry({ ctx, tx, order }, { kind: 'pickup_repaid', driverId, lines });
}

export async function listPickupDebts(sql: Sql, { userId, storeId }: Caller) {
  const rows = await sql.rows<PickupDebt>(
    `select id, ${PARTY_NAME_COLUMNS}, amount_cents, order_id, paid_at,
       (select code from orders where id = order_id) as order_code
     from pickup_payments h
     where status = 'owed' and (driver_id = $1 or store_id = $2) order by paid_at`,
    [userId, storeId],
  );
  return { items: rows.map(row => serializeDates(row)) };
}
