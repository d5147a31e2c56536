import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import type { Caller } from '../core/module';
import { minutesAfter, secondsAfter } from '../core/time';
import { newReference } from './reference';
import { CHECKOUT_SECONDS, LATE_MINUTES } from './timing';

// More would let someone try out stolen cards at our processor's expense.
const FAILED_ATTEMPTS_PER_HOUR = 10;

/** A row of `payment_records`, committed before the gateway is called. */
export interface PaymentAttempt {
  id: string;
  customerId: string;
  reference: string;
  /** Null once the attempt has moved to the gateway's own page. */
  cardToken: string | null;
}

/** Requests with one key and amount share one attempt, and so one reference at the gateway. */
export async function recordAttempt(
  ctx: Context,
  caller: Caller,
  purchase: { idempotencyKey: string; amountCents: number },
): Promise<PaymentAttempt & { orderId: string | null; isRepeat: boolean }> {
  const now = ctx.clock.now();
  const reference = newReference('pay');
  const attempt = await ctx.db.row<(PaymentAttempt & { orderId: string | null }) | { id: null }>(
    `with card as (select token from cards where user_id = $1 and device_hash = $2),
     attempt as (
       insert into payment_records as p
         (customer_id, idempotency_key, amount_cents, provider_ref, created_at, due_at, late_at)
       select $1, $3, $4, $5, $6, $7, $8 from card
       where $9 > (
         select count(*) from payment_records
         where customer_id = $1 and order_id is null and (state = 'declined' or uses_hosted_page)
           and created_at > $6::timestamptz - interval '1 hour')
       on conflict (customer_id, idempotency_key, amount_cents)
         where state = 'authorizing' or order_id is not null
       do update set due_at =
         case when p.order_id is null then greatest(p.due_at, excluded.due_at) else p.due_at end
       returning p.*)
     select id, customer_id, provider_ref as reference, order_id,
       case when not uses_hosted_page then token end as card_token
     from card left join attempt on true`,
    [
      caller.userId,
      caller.deviceHash,
      purchase.idempotencyKey,
      purchase.amountCents,
      reference,
      now,
      secondsAfter(now, CHECKOUT_SECONDS),
      minutesAfter(now, LATE_MINUTES),
      FAILED_ATTEMPTS_PER_HOUR,
    ],
  );
  if (!attempt?.id) {
    throw new DomainError(attempt ? 'card_tried_too_often' : 'card_missing');
  }
  return { ...attempt, isRepeat: attempt.reference !== reference };
}

/** Gives `attempt` a new reference, since the gateway cannot reopen the payment that failed. */
export async function moveToHostedPage(
  ctx: Context,
  attempt: PaymentAttempt,
): Promise<PaymentAttempt> {
  const moved = await ctx.db.row<{ reference: string }>(
    `update payment_records set uses_hosted_page = true,
       provider_ref = case when uses_hosted_page then provider_ref else $2 end
     where id = $1 and state = 'authorizing' returning provider_ref as reference`,
    [attempt.id, newReference('pay')],
  );
  if (!moved) {
    throw new DomainError('card_not_verified');
  }
  return { ...attempt, reference: moved.reference, cardToken: null };
}
