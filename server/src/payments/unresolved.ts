import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { lockOrderMoney } from '../orders/money';
import { closeProblems } from '../problems/close';
import { finishPayment, type UnfinishedPayment } from './payments';
import { bookPaid, closeRefund, type Refund } from './refunds';

const describeResolution = (outcome: string) => `The operator closed it as ${outcome}.`;

/** The captures, voids and refunds that the gateway has not finished, oldest first. */
export const listUnresolved = (sql: Sql) =>
  sql.rows<{
    reference: string;
    kind: 'capture' | 'void' | 'refund';
    orderCode: string | null;
    amountCents: number;
    createdAt: Date;
  }>(
    `select provider_ref as reference, kind,
       (select code from orders where id = order_id) as order_code, amount_cents, created_at
     from (
       select provider_ref, case state when 'capturing' then 'capture' else 'void' end as kind,
         order_id, amount_cents, created_at
       from payment_records where due_at is not null and state <> 'authorizing'
       union all
       select provider_ref, 'refund', order_id, amount_cents, created_at
       from refunds where due_at is not null
     ) unresolved order by created_at`,
  );

/** Ends a capture or void with the `outcome` that the processor's dashboard shows. */
export async function resolvePayment(
  ctx: OperatorContext,
  tx: Transaction,
  reference: string,
  outcome: 'captured' | 'voided',
): Promise<UnfinishedPayment> {
  const payment = await tx.row<UnfinishedPayment>(
    `select * from payment_records
     where provider_ref = $1 and due_at is not null and state <> 'authorizing'`,
    [reference],
  );
  if (!payment) {
    throw new DomainError('no_unresolved_payment', { reference });
  }
  if (payment.orderId) {
    await lockOrderMoney(tx, payment.orderId);
  } else if (outcome === 'captured') {
    throw new DomainError('payment_has_no_order');
  }
  await closeProblems(ctx, tx, 'payment', payment.id, describeResolution(outcome));
  const ending = payment.state === 'capturing' && outcome === 'voided' ? 'failed' : outcome;
  if (!(await finishPayment(ctx, tx, payment, ending, { state: outcome, raw: null }))) {
    throw new DomainError('no_unresolved_payment', { reference });
  }
  return payment;
}

/** Ends a pending refund with the `outcome` that the processor's dashboard shows. */
export async function resolveRefund(
  ctx: OperatorContext,
  tx: Transaction,
  reference: string,
  outcome: 'paid' | 'refused',
): Promise<Refund> {
  const findRefund = () =>
    tx.row<Refund>('select * from refunds where provider_ref = $1 and due_at is not null', [
      reference,
    ]);
  const refund = await findRefund();
  const order = refund && (await lockOrderMoney(tx, refund.orderId));
  // A server may have finished it before the lock was granted.
  if (!order || !(await findRefund())) {
    throw new DomainError('no_unresolved_refund', { reference });
  }
  await closeProblems(ctx, tx, 'refund', refund.id, describeResolution(outcome));
  await (outcome === 'paid' ? bookPaid(ctx, tx, order, refund) : closeRefund(tx, refund, outcome));
  return refund;
}
