import type { AuthorizationRequest, CardGateway, GatewayPayment, HostedPageRequest } from './cards';
import {
  createHyperswitchClient,
  errorCodes,
  hasErrorCode,
  isMissing,
  isRejection,
  type HyperswitchSettings,
} from './hyperswitchClient';
import { isAtBank, toCardSetup, toGatewayPayment, toRefundState } from './hyperswitchResponses';

/** Covers a whole capture, void or refund, including its reads. A job retries them. */
const SHORT_TIMEOUT_MS = 8_000;

const VOIDABLE_STATES: GatewayPayment['state'][] = ['authorized', 'challenged', 'incomplete'];

const isCapturable = ({ state }: GatewayPayment) => state === 'authorized';

const isVoidable = (payment: GatewayPayment, waitsForBank = false) =>
  VOIDABLE_STATES.includes(payment.state) && !(waitsForBank && isAtBank(payment));

const ignoreErrorCodes =
  (...codes: string[]) =>
  (error: unknown): void => {
    if (!hasErrorCode(error, ...codes)) {
      throw error;
    }
  };

const toPaymentFields = (request: HostedPageRequest, amount: number) => ({
  payment_id: request.reference,
  amount,
  currency: 'MXN',
  customer: { id: request.customerId },
  return_url: request.returnUrl,
});

const toHostedPageFields = ({ validSeconds }: HostedPageRequest) => ({
  confirm: false,
  payment_link: true,
  authentication_type: 'three_ds',
  // Otherwise the page also offers wallets and bank transfers, which cannot be charged later.
  allowed_payment_method_types: ['credit', 'debit'],
  session_expiry: validSeconds,
});

const toSavedCardFields = (cardToken: string) => ({
  confirm: true,
  off_session: true,
  authentication_type: 'no_three_ds',
  recurring_details: { type: 'payment_method_id', data: cardToken },
});

const toAuthorizationBody = (request: AuthorizationRequest) => ({
  ...toPaymentFields(request, request.amountCents),
  ...(request.cardToken ? toSavedCardFields(request.cardToken) : toHostedPageFields(request)),
  capture_method: 'manual',
});

export function createHyperswitch(settings: HyperswitchSettings): CardGateway {
  const { timeoutMs = 35_000 } = settings;
  const sendRequest = createHyperswitchClient(settings);
  const createShortTimeout = () => AbortSignal.timeout(Math.min(timeoutMs, SHORT_TIMEOUT_MS));

  const syncPayment = (reference: string, signal = createShortTimeout()) =>
    sendRequest('GET', `/payments/${reference}?force_sync=true`, { signal });

  const getPayment = (reference: string, signal?: AbortSignal): Promise<GatewayPayment> =>
    syncPayment(reference, signal).then(toGatewayPayment, error =>
      isMissing(error, 'Payment') ? { state: 'absent', raw: null } : Promise.reject(error),
    );

  /**
   * Posts `action` only if `isApplicable` is true of the synced payment. Acting on a stale record
   * is final: the switch fails a payment that the processor has already captured or cancelled, and
   * marks a conflicted or partly captured one as cancelled without telling the processor.
   */
  async function updatePayment(
    reference: string,
    isApplicable: (payment: GatewayPayment) => boolean,
    action: 'capture' | 'cancel',
    body: object,
  ): Promise<GatewayPayment> {
    const signal = createShortTimeout();
    const payment = await getPayment(reference, signal);
    if (!isApplicable(payment)) {
      return payment;
    }
    try {
      const path = `/payments/${reference}/${action}`;
      return toGatewayPayment(await sendRequest('POST', path, { body, signal }));
    } catch (error) {
      // A concurrent request came first: `IR_14` for a capture and `IR_16` for a void.
      const current = isRejection(error) ? await getPayment(reference, signal) : payment;
      return current.state === payment.state ? Promise.reject(error) : current;
    }
  }

  async function authorizePayment(request: AuthorizationRequest): Promise<GatewayPayment> {
    const signal = AbortSignal.timeout(timeoutMs);
    const body = toAuthorizationBody(request);
    const headers = { 'Accept-Language': request.language };

    async function createPayment({ canRetry }: { canRetry: boolean }): Promise<GatewayPayment> {
      try {
        return toGatewayPayment(await sendRequest('POST', '/payments', { body, headers, signal }));
      } catch (error) {
        // The switch answers a repeated request with an error, and not with its first response.
        const payment = await getPayment(request.reference);
        if (payment.state !== 'absent' && payment.state !== 'incomplete') {
          return payment;
        }
        if (isMissing(error, 'Payment method')) {
          return { state: 'declined', reason: 'save_again', raw: null };
        }
        if (!canRetry || isRejection(error) || signal.aborted) {
          throw error;
        }
        return createPayment({ canRetry: false });
      }
    }
    return createPayment({ canRetry: true });
  }

  return {
    async openCardPage(request) {
      await sendRequest('POST', '/customers', {
        body: { customer_id: request.customerId },
        signal: createShortTimeout(),
      }).catch(ignoreErrorCodes(errorCodes.customerExists));
      const response = await sendRequest('POST', '/payments', {
        body: {
          ...toPaymentFields(request, 0),
          ...toHostedPageFields(request),
          setup_future_usage: 'off_session',
          payment_type: 'setup_mandate',
        },
        headers: { 'Accept-Language': request.language },
        signal: createShortTimeout(),
      });
      const payment = toGatewayPayment(response);
      if (payment.state !== 'challenged') {
        throw new Error(`Hyperswitch returned no payment link for ${request.reference}.`);
      }
      return payment.url;
    },

    readCardPage: reference =>
      syncPayment(reference).then(toCardSetup, error =>
        isMissing(error, 'Payment') ? { state: 'declined' } : Promise.reject(error),
      ),

    async deleteCard(token) {
      await sendRequest('DELETE', `/payment_methods/${encodeURIComponent(token)}`, {
        signal: createShortTimeout(),
      }).catch(ignoreErrorCodes(errorCodes.notFound));
    },

    async deleteCustomer(customerId) {
      await sendRequest('DELETE', `/customers/${customerId}`, {
        signal: createShortTimeout(),
      }).catch(ignoreErrorCodes(errorCodes.notFound, errorCodes.customerDeleted));
    },

    authorizePayment,
    getPayment,
    capturePayment: (reference, amountCents) =>
      updatePayment(reference, isCapturable, 'capture', { amount_to_capture: amountCents }),
    // No reason is sent: it is passed on, and some processors take only fixed words.
    voidPayment: (reference, options) =>
      updatePayment(reference, payment => isVoidable(payment, options?.waitsForBank), 'cancel', {}),

    async refundPayment({ reference, paymentReference, amountCents }) {
      const body = { payment_id: paymentReference, refund_id: reference, amount: amountCents };
      const signal = createShortTimeout();
      // Without `force_sync`, the switch does not ask the processor about a pending refund.
      const getRefundState = () =>
        sendRequest('GET', `/refunds/${reference}?force_sync=true`, { signal }).then(
          toRefundState,
          error => (isMissing(error, 'Refund') ? 'refused' : Promise.reject(error)),
        );
      // The switch validates age (422), amount and count (400) before `refund_id`, so a retry of a
      // paid refund can be rejected for any of them. Only reading the refund tells the two apart.
      return sendRequest('POST', '/refunds', { body, signal }).then(toRefundState, error =>
        isRejection(error) ? getRefundState() : Promise.reject(error),
      );
    },
  };
}
