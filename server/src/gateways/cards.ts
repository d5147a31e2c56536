import type { Language } from '@huacal/contract';

export type DeclineReason =
  | 'no_funds'
  | 'expired'
  /** The processor can no longer charge this saved card. */
  | 'save_again'
  /** The bank requires 3-D Secure, which was not attempted or did not pass. */
  | 'not_verified'
  | 'bank_down'
  | 'declined';

/** What the gateway knows of one payment. `raw` is its response, less anything personal. */
export type GatewayPayment = { raw: unknown } & (
  | { state: 'authorized' | 'captured' | 'voided' | 'expired' }
  | { state: 'declined'; reason: DeclineReason }
  /** The gateway has not heard of it, though a request may still be on its way there. */
  | { state: 'absent' }
  /** The bank has not answered. It can be neither captured nor voided yet. */
  | { state: 'undecided' }
  /** It waits for the cardholder at `url`. */
  | { state: 'challenged'; url: string }
  /** The gateway stopped short of a full authorization. It can only be voided. */
  | { state: 'incomplete' }
  /**
   * The processor rejected the gateway's last request without asking the bank. The gateway will
   * not ask again, so only the processor knows where the money is.
   */
  | { state: 'errored' }
  /** Only a person can move it on. */
  | { state: 'stuck' }
);

export interface GatewayCard {
  token: string;
  brand: string | null;
  lastFour: string;
}

export type CardSetup =
  | { state: 'waiting' | 'declined' }
  | { state: 'errored'; raw: unknown }
  | { state: 'saved'; card: GatewayCard };

export interface HostedPageRequest {
  reference: string;
  customerId: string;
  /** Where the gateway sends the browser afterwards. */
  returnUrl: string;
  language: Language;
  validSeconds: number;
}

export interface AuthorizationRequest extends HostedPageRequest {
  amountCents: number;
  /** The saved card to charge. With null, the customer pays on the gateway's page. */
  cardToken: string | null;
}

/**
 * A reference is ours: exactly 30 letters, digits and underscores, stored before the call. Every
 * call is safe to repeat with the same one. A call that rejects may still have taken effect, and
 * its cause is never the customer's bank.
 */
export interface CardGateway {
  /** Returns the URL of the gateway's own page, where the customer types the card. */
  openCardPage(request: HostedPageRequest): Promise<string>;
  readCardPage(reference: string): Promise<CardSetup>;
  deleteCard(token: string): Promise<void>;
  deleteCustomer(customerId: string): Promise<void>;

  authorizePayment(request: AuthorizationRequest): Promise<GatewayPayment>;
  getPayment(reference: string): Promise<GatewayPayment>;
  /** `amountCents` is from 1 to the authorized amount. The rest is released. */
  capturePayment(reference: string, amountCents: number): Promise<GatewayPayment>;
  /**
   * A void cannot close the bank's 3-D Secure page, and the gateway ignores an approval that follows
   * it. With `waitsForBank`, a payment that has reached that page is returned unchanged.
   */
  voidPayment(reference: string, options?: { waitsForBank: boolean }): Promise<GatewayPayment>;
  refundPayment(request: {
    reference: string;
    paymentReference: string;
    amountCents: number;
  }): Promise<'paid' | 'pending' | 'refused'>;
}
