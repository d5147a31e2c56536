import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import type { Caller } from '../core/module';
import type { GatewayPayment } from '../gateways/cards';
import { moveToHostedPage, recordAttempt, type PaymentAttempt } from './attempts';
import { cardGatewayOf, logProcessorError, removeUnusableCard } from './cards';
import { CHECKOUT_SECONDS, PAYMENT_PAGE_MINUTES, PAYMENTS_JOB } from './timing';
import { startVerification, type PendingOrder } from './verifications';

export interface Authorization {
  id: string;
  raw: unknown;
}

const POLL_INTERVAL_MS = 500;

/** Returns null if the gateway failed, in which case the payment may or may not be authorized. */
function requestAuthorization(ctx: Context, attempt: PaymentAttempt, order: PendingOrder) {
  const { id, reference, customerId, cardToken } = attempt;
  return cardGatewayOf(ctx)
    .authorizePayment({
      reference,
      customerId,
      cardToken,
      amountCents: order.orderRequest.totalCents,
      returnUrl: `${ctx.publicUrl}/cards/verified/${id}`,
      language: order.language,
      validSeconds: PAYMENT_PAGE_MINUTES * 60,
    })
    .catch(err => {
      ctx.log.error({ err, reference }, 'the card gateway failed an authorization');
      return null;
    });
}

/** Voids an attempt at once, unless an order took it. Safe to call after any failure. */
export async function abandonAuthorization(ctx: Context, paymentId: string): Promise<void> {
  await ctx.db.run(
    `update payment_records set state = 'voiding', due_at = $2
     where id = $1 and state = 'authorizing'`,
    [paymentId, ctx.clock.now()],
  );
  ctx.wake(PAYMENTS_JOB);
}

/** Unless `payment` is authorized, ends `attempt` and throws the error that its customer reads. */
export async function requireAuthorized(
  ctx: Context,
  attempt: PaymentAttempt,
  payment: GatewayPayment | null,
): Promise<Authorization> {
  const { id, reference, customerId, cardToken } = attempt;
  if (payment?.state === 'authorized') {
    return { id, raw: payment.raw };
  }
  if (payment?.state === 'declined') {
    await ctx.db.run(
      `update payment_records set state = 'declined', raw = $2, due_at = null
       where id = $1 and state = 'authorizing'`,
      [id, payment.raw],
    );
    if (payment.reason === 'save_again' && cardToken) {
      await removeUnusableCard(ctx, customerId, cardToken);
    }
    throw new DomainError(`card_${payment.reason}`);
  }
  await abandonAuthorization(ctx, id);
  if (payment?.state === 'undecided') {
    throw new DomainError('card_bank_down');
  }
  if (payment) {
    logProcessorError(ctx, reference, payment.raw);
  }
  throw new DomainError('card_unavailable');
}

/**
 * Authorizes the total of `order` on the caller's card. Unless an order takes the authorization
 * soon, it is voided. Throws `card_verification_required` when the bank asks for 3-D Secure.
 */
export async function authorizeCard(
  ctx: Context,
  caller: Caller,
  order: PendingOrder,
): Promise<Authorization> {
  const { idempotencyKey, orderRequest } = order;
  const amountCents = orderRequest.totalCents;
  if (!ctx.gateways.cards) {
    throw new DomainError('cash_only_town');
  }
  if (amountCents === 0) {
    throw new DomainError('card_nothing_to_pay');
  }
  const recorded = await recordAttempt(ctx, caller, { idempotencyKey, amountCents });
  const { id } = recorded;
  if (recorded.orderId) {
    return { id, raw: null };
  }
  let attempt: PaymentAttempt = recorded;
  let payment = await requestAuthorization(ctx, attempt, order);

  // The first request may still be waiting for the bank, and a repeat must not void its payment.
  const deadline = performance.now() + (recorded.isRepeat ? CHECKOUT_SECONDS * 1000 : 0);
  while ((!payment || payment.state === 'undecided') && performance.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    const first = await ctx.db.one<{ state: string; orderId: string | null }>(
      'select state, order_id from payment_records where id = $1',
      [id],
    );
    if (first.orderId) {
      return { id, raw: null };
    }
    payment = await requestAuthorization(ctx, attempt, order);
    if (first.state !== 'authorizing') {
      break;
    }
  }

  if (payment?.state === 'declined' && payment.reason === 'not_verified' && attempt.cardToken) {
    attempt = await moveToHostedPage(ctx, attempt);
    payment = await requestAuthorization(ctx, attempt, order);
  }
  if (payment?.state === 'challenged') {
    await startVerification(ctx, id, order);
    throw new DomainError('card_verification_required', { verificationId: id, url: payment.url });
  }
  return requireAuthorized(ctx, attempt, payment);
}

/** Gives `authorization` to the order that `tx` is placing. Throws if it is already being voided. */
export async function attachAuthorization(
  tx: Transaction,
  authorization: Authorization,
  orderId: string,
): Promise<void> {
  const isAttached = await tx.run(
    `update payment_records set state = 'authorized', order_id = $2, raw = $3, due_at = null
     where id = $1 and state = 'authorizing'`,
    [authorization.id, orderId, authorization.raw],
  );
  if (!isAttached) {
    throw new DomainError('card_bank_down');
  }
}
