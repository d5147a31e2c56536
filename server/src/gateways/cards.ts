import type { Language } from '@huacal/contract';

export type DeclineReason = 'no_funds' | 'expired' | 'save_again' | 'bank_down' | 'declined';

/** What the gateway knows of one payment. `raw` is its answer, less anything personal. */
export type GatewayPayment = { raw: unknown } & (
  | { state: 'held' | 'captured' | 'voided' | 'expired' }
  | { state: 'declined'; reason: DeclineReason }
  /** The gateway has not heard of it, though a request may still be on its way there. */
  | { state: 'absent' }
  /** The bank has not answered. It can be neither captured nor voided yet. */
  | { state: 'undecided' }
  /** The bank wants the cardholder present. It can only be voided. */
  | { state: 'challenged' }
  /** Only a person can move it on. */
  | { state: 'stuck' }
);

export interface GatewayCard {
  token: string;
  brand: string | null;
  lastFour: string;
}

type CardSaving =
  | { state: 'waiting' }
  | { state: 'declined'; reason: DeclineReason }
  | { state: 'saved'; card: GatewayCard };

/**
 * A reference is ours: exactly 30 letters, digits and underscores, stored before the call. Every
 * call is safe to repeat with the same one. A call that rejects may still have taken effect.
 */
export interface CardGateway {
  /** Answers the address of the gateway's own page, where the customer types the card. */
  openCardPage(request: {
    reference: string;
    customerId: string;
    returnUrl: string;
    language: Language;
    validSeconds: number;
  }): Promise<string>;
  readCardPage(reference: string, customerId: string): Promise<CardSaving>;
  forgetCard(token: string): Promise<void>;
  forgetCustomer(customerId: string): Promise<void>;

  hold(request: {
    reference: string;
    customerId: string;
    cardToken: string;
    amountCents: number;
  }): Promise<GatewayPayment>;
  capture(reference: string, amountCents: number): Promise<GatewayPayment>;
  release(reference: string): Promise<GatewayPayment>;
  refund(request: {
    reference: string;
    paymentReference: string;
    amountCents: number;
  }): Promise<'paid' | 'pending' | 'refused'>;
}
