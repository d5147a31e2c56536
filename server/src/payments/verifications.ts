import type { Language, ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import { DomainError } from '../core/errors';
import type { Job } from '../core/module';
import { daysAfter } from '../core/time';
import type { PaymentAttempt } from './attempts';
import { LATE_MINUTES, VERIFICATION_MINUTES } from './timing';

/** What is needed to place the order once the bank approves. */
export interface PendingOrder {
  idempotencyKey: string;
  orderRequest: ParsedRequestOf<'placeOrder'>['body'];
  language: Language;
}

/** A payment attempt for which the bank asked for 3-D Secure. */
export interface Verification extends PaymentAttempt, PendingOrder {
  isPending: boolean;
  orderId: string | null;
  error: Pick<DomainError, 'code' | 'details'> | null;
}

/** Postpones the void of the attempt `paymentId`. A repeated request replaces `order` and no more. */
export async function startVerification(ctx: Context, paymentId: string, order: PendingOrder) {
  const isStarted = await ctx.db.run(
    // The lock on the user keeps a deletion from missing the stored request.
    `with payment as (
       update payment_records set due_at = created_at + make_interval(mins => $4),
         late_at = created_at + make_interval(mins => $4 + $5)
       where id = $1 and state = 'authorizing' and exists (
         select from users where id = customer_id and deletion_requested_at is null for share)
       returning id, created_at)
     insert into card_verifications (payment_id, order_request, language, created_at)
     select id, $2, $3, created_at from payment
     on conflict (payment_id) do update set order_request = excluded.order_request`,
    [paymentId, order.orderRequest, order.language, VERIFICATION_MINUTES, LATE_MINUTES],
  );
  if (!isStarted) {
    throw new DomainError('card_verification_ended');
  }
}

export const findVerification = (sql: Sql, paymentId: string) =>
  sql.row<Verification>(
    `select id, customer_id, provider_ref as reference, null as card_token, idempotency_key,
       order_request, language, state = 'authorizing' as is_pending, order_id, error
     from card_verifications join payment_records on id = payment_id where id = $1`,
    [paymentId],
  );

/** The first error is the cause, so a later one is dropped. */
export const recordVerificationError = (sql: Sql, paymentId: string, error: DomainError) =>
  sql.run('update card_verifications set error = $2 where payment_id = $1 and error is null', [
    paymentId,
    { code: error.code, details: error.details },
  ]);

export const deleteVerifications = (sql: Sql, customerId: string) =>
  sql.run(
    'delete from card_verifications using payment_records where id = payment_id and customer_id = $1',
    [customerId],
  );

export const oldVerificationsJob: Job = {
  name: 'old card verifications',
  everySeconds: 3600,
  run: ctx =>
    ctx.db.run('delete from card_verifications where created_at < $1', [
      daysAfter(ctx.clock.now(), -1),
    ]),
};
