import {
  refusalMessage,
  type Bilingual,
  type CardVerification,
  type Language,
} from '@huacal/contract';
import type { Context } from '../core/context';
import { DomainError, requireFound } from '../core/errors';
import type { GatewayPayment } from '../gateways/cards';
import { readOrder, toOrderResponse } from '../orders/read';
import { abandonAuthorization, requireAuthorized } from '../payments/authorizations';
import { cardGatewayOf } from '../payments/cards';
import {
  findVerification,
  recordVerificationError,
  type Verification,
} from '../payments/verifications';
import { placeOrder } from './place';

const NO_CHARGE: Bilingual = {
  es: 'No se te cobrará este pago.',
  en: "You won't be charged for this payment.",
};

export async function getOwnVerification(ctx: Context, customerId: string, id: string) {
  const verification = await findVerification(ctx.db, id);
  return requireFound(verification?.customerId === customerId ? verification : undefined);
}

async function failVerification(ctx: Context, verification: Verification, error: DomainError) {
  await recordVerificationError(ctx.db, verification.id, error);
  await abandonAuthorization(ctx, verification.id);
}

/** The bank's page outlives the checkout: the customer may since have ordered again, or been suspended. */
async function requireStillWanted(ctx: Context, { id, orderRequest }: Verification): Promise<void> {
  const isWanted = await ctx.db.run(
    `select from payment_records p join users u on u.id = p.customer_id
     where p.id = $1 and u.suspended_at is null and not exists (
       select from orders o
       where o.customer_id = p.customer_id and o.store_id = $2 and o.created_at > p.created_at
         and o.id is distinct from p.order_id)`,
    [id, orderRequest.storeId],
  );
  if (!isWanted) {
    throw new DomainError('card_verification_ended');
  }
}

async function completeVerification(
  ctx: Context,
  verification: Verification,
  payment: GatewayPayment,
): Promise<void> {
  const { customerId, language, idempotencyKey: key, orderRequest: cart } = verification;
  try {
    const authorization = await requireAuthorized(ctx, verification, payment);
    await requireStillWanted(ctx, verification);
    await placeOrder(ctx, {
      customerId,
      language,
      key,
      cart,
      authorize: async () => authorization,
    });
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    await failVerification(ctx, verification, error);
  }
}

/** Reads how the verification `id` ended. */
async function readResult(ctx: Context, id: string, language: Language): Promise<CardVerification> {
  const { customerId, orderId, error } = requireFound(await findVerification(ctx.db, id));
  if (orderId) {
    return {
      status: 'placed',
      order: toOrderResponse(await readOrder(ctx.db, orderId), customerId),
    };
  }
  const code = error?.code ?? 'card_verification_ended';
  const cause = refusalMessage(code, language, error?.details);
  // Any other error follows the bank's approval, and says nothing about the money.
  const message = code.startsWith('card_') ? cause : `${cause} ${NO_CHARGE[language]}`;
  return { status: 'failed', code, message };
}

/** Asks the gateway about a pending `verification`, and places its order if the bank has approved. */
export async function syncVerification(
  ctx: Context,
  verification: Verification,
  language: Language,
): Promise<CardVerification> {
  if (verification.isPending) {
    const payment = await cardGatewayOf(ctx)
      .getPayment(verification.reference)
      .catch(err => ctx.log.warn({ err }, 'the card gateway did not report a verification'));
    if (!payment || payment.state === 'undecided') {
      return { status: 'processing' };
    }
    if (payment.state === 'challenged') {
      return { status: 'pending', url: payment.url };
    }
    await completeVerification(ctx, verification, payment);
  }
  return readResult(ctx, verification.id, language);
}

/** Voids `verification`. An order that it has already placed stands, and is returned. */
export async function cancelVerification(
  ctx: Context,
  verification: Verification,
  language: Language,
): Promise<CardVerification> {
  await failVerification(ctx, verification, new DomainError('card_verification_ended'));
  return readResult(ctx, verification.id, language);
}
