import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import type { Caller } from '../core/module';
import { minutesAfter, secondsAfter } from '../core/time';
import type { GatewayPayment } from '../gateways/cards';
import { cardGatewayOf } from './cards';
import { newReference } from './reference';
import { CHECKOUT_SECONDS, LATE_MINUTES, PAYMENTS_JOB } from './timing';

export interface Hold {
  id: string;
  raw: unknown;
}

interface Purchase {
  idempotencyKey: string;
  amountCents: number;
}

// More would let someone try out stolen cards at our processor's expense.
const DECLINES_PER_HOUR = 10;
const POLL_MS = 500;

/** Requests with one key share one attempt, and so one reference at the gateway. */
async function recordAttempt(ctx: Context, caller: Caller, purchase: Purchase) {
  const now = ctx.clock.now();
  const fresh = newReference('pay');
  const attempt = await ctx.db.row<{
    cardToken: string;
    id: string | null;
    reference: string;
    orderId: string | null;
  }>(
    `with card as (select token from cards where user_id = $1 and device_hash = $2),
     attempt as (
       insert into payment_records as p
         (customer_id, idempotency_key, amount_cents, provider_ref, created_at, due_at, late_at)
       select $1, $3, $4, $5, $6, $7, $8 from card
       where $9 > (
         select count(*) from payment_records
         where customer_id = $1 and order_id is null and state = 'declined'
           and created_at > $6::timestamptz - interval '1 hour')
       on conflict (customer_id, idempotency_key, amount_cents)
         where state = 'authorizing' or order_id is not null
       do update set due_at = case when p.order_id is null then excluded.due_at else p.due_at end
       returning id, provider_ref as reference, order_id)
     select token as card_token, attempt.* from card left join attempt on true`,
    [
      caller.userId,
      caller.deviceHash,
      purchase.idempotencyKey,
      purchase.amountCents,
      fresh,
      now,
      secondsAfter(now, CHECKOUT_SECONDS),
      minutesAfter(now, LATE_MINUTES),
      DECLINES_PER_HOUR,
    ],
  );
  if (!attempt?.id) {
    throw new DomainError(attempt ? 'card_tried_too_often' : 'card_missing');
  }
  return { ...attempt, id: attempt.id, isRepeat: attempt.reference !== fresh };
}

/** Holds the amount on the caller's card. Unless an order takes the hold soon, it is voided. */
export async function holdOnCard(ctx: Context, caller: Caller, purchase: Purchase): Promise<Hold> {
  const gateway = cardGatewayOf(ctx);
  const { amountCents } = purchase;
  if (amountCents === 0) {
    throw new DomainError('card_nothing_to_pay');
  }
  const { id, reference, cardToken, orderId, isRepeat } = await recordAttempt(
    ctx,
    caller,
    purchase,
  );
  if (orderId) {
    return { id, raw: null };
  }

  const ask = (): Promise<GatewayPayment> =>
    gateway.hold({ reference, customerId: caller.userId, cardToken, amountCents }).catch(err => {
      ctx.log.warn({ err, reference }, 'the card gateway did not answer a hold');
      return { state: 'undecided', raw: null };
    });
  let payment = await ask();

  // The first request may still be waiting for the bank, and a repeat must not void its hold.
  const waitUntil = performance.now() + (isRepeat ? CHECKOUT_SECONDS * 1000 : 0);
  while (payment.state === 'undecided' && performance.now() < waitUntil) {
    await sleep(POLL_MS);
    const first = await ctx.db.one<{ state: string; orderId: string | null }>(
      'select state, order_id from payment_records where id = $1',
      [id],
    );
    if (first.orderId) {
      return { id, raw: null };
    }
    payment = await ask();
    if (first.state !== 'authorizing') {
      break;
    }
  }

  const hold = { id, raw: payment.raw };
  if (payment.state === 'held') {
    return hold;
  }
  if (payment.state === 'declined') {
    await ctx.db.run(
      `update payment_records set state = 'declined', raw = $2, due_at = null
       where id = $1 and state = 'authorizing'`,
      [id, payment.raw],
    );
    throw new DomainError(`card_${payment.reason}`);
  }
  await abandonHold(ctx, hold);
  throw new DomainError(payment.state === 'challenged' ? 'card_save_again' : 'card_bank_down');
}

/** Gives the hold to the order that `tx` is placing. Refuses one that is already being voided. */
export async function attachHold(
  _ctx: Context,
  tx: Transaction,
  hold: Hold,
  orderId: string,
): Promise<void> {
  const isAttached = await tx.run(
    `update payment_records set state = 'authorized', order_id = $2, raw = $3, due_at = null
     where id = $1 and state = 'authorizing'`,
    [hold.id, orderId, hold.raw],
  );
  if (!isAttached) {
    throw new DomainError('card_bank_down');
  }
}

/** Voids a hold at once, unless an order took it. Safe to call after any failure. */
export async function abandonHold(ctx: Context, hold: Hold): Promise<void> {
  await ctx.db.run(
    `update payment_records set state = 'voiding', due_at = $2
     where id = $1 and state = 'authorizing'`,
    [hold.id, ctx.clock.now()],
  );
  ctx.wake(PAYMENTS_JOB);
}
