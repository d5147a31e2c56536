import { request } from 'undici';
import type { CardGateway, GatewayPayment } from './cards';
import {
  cardListAnswer,
  cardPageAnswer,
  cardSavingAnswer,
  declineReasonOf,
  errorAnswer,
  paymentOf,
  refundAnswer,
} from './hyperswitchAnswers';

export interface HyperswitchSettings {
  url: string;
  apiKey: string;
  /** The longest wait for a hold. The switch itself gives the processor 30 s. */
  timeoutMs?: number;
}

/** Covers a whole capture, void or refund, including its follow-up read. A sweep retries them. */
const SHORT_TIMEOUT_MS = 8_000;

const RESOURCE_BUSY = 'HE_00';
const DUPLICATE = 'HE_01';
const NOT_FOUND = 'HE_02';
const CUSTOMER_DELETED = 'IR_11';
const CUSTOMER_EXISTS = 'IR_12';
const WRONG_STATE = 'IR_14';

class SwitchError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | undefined,
    readonly detail = '',
  ) {
    super(`Hyperswitch answered ${status} ${code ?? 'with no code'}`);
  }
}

const hasCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof SwitchError && codes.includes(error.code ?? '');

/** True when the switch rejected the request itself, so that a retry would get the same error. */
const isRejection = (error: unknown): boolean =>
  error instanceof SwitchError &&
  [400, 404, 422].includes(error.status) &&
  error.code !== RESOURCE_BUSY;

/** `HE_02` also reports a missing processor account or profile; only the message says which. */
const isMissing = (error: unknown, resource: 'Payment' | 'Refund'): boolean =>
  error instanceof SwitchError &&
  error.code === NOT_FOUND &&
  error.detail.startsWith(`${resource} does not exist`);

/** A `catch` handler for the codes that a call expects; any other failure is thrown on. */
const on =
  <Result>(codes: string[], instead: () => Result) =>
  (error: unknown): Result => {
    if (!hasCode(error, ...codes)) {
      throw error;
    }
    return instead();
  };

export function createHyperswitch(settings: HyperswitchSettings): CardGateway {
  const { apiKey, timeoutMs = 35_000 } = settings;
  const base = settings.url.replace(/\/+$/, '');
  const createShortTimeout = () => AbortSignal.timeout(Math.min(timeoutMs, SHORT_TIMEOUT_MS));

  async function call(
    method: 'GET' | 'POST' | 'DELETE',
    path: string,
    body?: object,
    options: { signal?: AbortSignal; headers?: Record<string, string> } = {},
  ): Promise<unknown> {
    const response = await request(base + path, {
      method,
      headers: { 'api-key': apiKey, 'Content-Type': 'application/json', ...options.headers },
      body: body && JSON.stringify(body),
      signal: options.signal ?? createShortTimeout(),
    });
    if (response.statusCode < 300) {
      return response.body.json();
    }
    const { data } = errorAnswer.safeParse(await response.body.json().catch(() => undefined));
    throw new SwitchError(response.statusCode, data?.error.code, data?.error.message);
  }

  const findPayment = (reference: string, signal?: AbortSignal): Promise<GatewayPayment> =>
    call('GET', `/payments/${reference}?force_sync=true`, undefined, { signal }).then(
      paymentOf,
      error =>
        isMissing(error, 'Payment') ? { state: 'absent', raw: null } : Promise.reject(error),
    );

  /** The switch rejects a repeated `action` without replaying its response, so the payment is read. */
  function updatePayment(reference: string, action: 'capture' | 'cancel', body: object) {
    const signal = createShortTimeout();
    return call('POST', `/payments/${reference}/${action}`, body, { signal }).then(
      paymentOf,
      on([WRONG_STATE, NOT_FOUND], () => findPayment(reference, signal)),
    );
  }

  return {
    async openCardPage({ reference, customerId, returnUrl, language, validSeconds }) {
      await call('POST', '/customers', { customer_id: customerId }).catch(
        on([CUSTOMER_EXISTS], () => {}),
      );
      const setup = {
        payment_id: reference,
        amount: 0,
        currency: 'MXN',
        customer: { id: customerId },
        confirm: false,
        payment_link: true,
        setup_future_usage: 'off_session',
        payment_type: 'setup_mandate',
        authentication_type: 'three_ds',
        return_url: returnUrl,
        session_expiry: validSeconds,
      };
      const headers = { 'Accept-Language': language };
      const answer = await call('POST', '/payments', setup, { headers });
      return cardPageAnswer.parse(answer).payment_link.link;
    },

    async readCardPage(reference, customerId) {
      const setup = cardSavingAnswer.parse(
        await call('GET', `/payments/${reference}?force_sync=true`).catch(
          on([NOT_FOUND], () => ({ status: 'expired' })),
        ),
      );
      if (['failed', 'cancelled', 'expired'].includes(setup.status)) {
        return { state: 'declined', reason: declineReasonOf(setup) };
      }
      const token = setup.payment_method_id;
      if (setup.status !== 'succeeded' || !token) {
        return { state: 'waiting' };
      }
      const method = cardListAnswer
        .parse(await call('GET', `/customers/${customerId}/payment_methods`))
        .customer_payment_methods.find(each => each.payment_method_id === token);
      // Without `recurring_enabled` the card cannot be charged while its holder is away.
      if (!method?.recurring_enabled || !method.card?.last4_digits) {
        return { state: 'declined', reason: 'declined' };
      }
      const brand = method.card.card_network ?? method.card.scheme ?? null;
      return { state: 'saved', card: { token, brand, lastFour: method.card.last4_digits } };
    },

    async forgetCard(token) {
      await call('DELETE', `/payment_methods/${encodeURIComponent(token)}`).catch(
        on([NOT_FOUND], () => {}),
      );
    },

    async forgetCustomer(customerId) {
      await call('DELETE', `/customers/${customerId}`).catch(
        on([NOT_FOUND, CUSTOMER_DELETED], () => {}),
      );
    },

    async hold({ reference, customerId, cardToken, amountCents }) {
      const payment = {
        payment_id: reference,
        amount: amountCents,
        currency: 'MXN',
        customer: { id: customerId },
        confirm: true,
        off_session: true,
        capture_method: 'manual',
        authentication_type: 'no_three_ds',
        recurring_details: { type: 'payment_method_id', data: cardToken },
      };
      const signal = AbortSignal.timeout(timeoutMs);
      const send = () => call('POST', '/payments', payment, { signal }).then(paymentOf);
      try {
        return await send();
      } catch (error) {
        const requireFound = await findPayment(reference);
        if (requireFound.state !== 'absent' || signal.aborted) {
          return requireFound;
        }
        if (hasCode(error, NOT_FOUND)) {
          return { state: 'declined', reason: 'save_again', raw: null };
        }
        return send().catch(on([DUPLICATE], () => findPayment(reference)));
      }
    },

    capture: (reference, cents) =>
      updatePayment(reference, 'capture', { amount_to_capture: cents }),
    // No reason is sent: it is passed on, and some processors take only fixed words.
    release: reference => updatePayment(reference, 'cancel', {}),

    async refund({ reference, paymentReference, amountCents }) {
      const refund = { payment_id: paymentReference, refund_id: reference, amount: amountCents };
      const signal = createShortTimeout();
      // Without `force_sync`, the switch does not ask the processor about a pending refund.
      const findRefund = () =>
        call('GET', `/refunds/${reference}?force_sync=true`, undefined, { signal }).catch(error =>
          isMissing(error, 'Refund') ? { status: 'failed' } : Promise.reject(error),
        );
      // The switch validates age (422), amount and count (400) before `refund_id`, so a retry of a
      // paid refund can be rejected for any of them. Only reading the refund tells the two apart.
      const response = await call('POST', '/refunds', refund, { signal }).catch(error =>
        isRejection(error) ? findRefund() : Promise.reject(error),
      );
      const { status } = refundAnswer.parse(response);
      if (status === 'succeeded') {
        return 'paid';
      }
      return status === 'failed' ? 'refused' : 'pending';
    },
  };
}
