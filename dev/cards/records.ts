import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Language } from '@huacal/contract';

export interface PaymentRecord {
  id: string;
  customerId: string;
  /** Zero for the payment by which a card is saved. */
  amount: number;
  status:
    | 'requires_payment_method'
    | 'requires_customer_action'
    | 'processing'
    | 'requires_capture'
    | 'succeeded'
    | 'partially_captured'
    | 'cancelled'
    | 'expired'
    | 'failed';
  capturedAmount: number;
  cardId?: string;
  cardNumber?: string;
  declineCode?: string;
  /** When a `processing` payment becomes a hold, in epoch milliseconds. */
  approvesAt?: number;
  page?: { returnUrl: string; language: Language };
}

export interface RefundRecord {
  id: string;
  paymentId: string;
  amount: number;
  status: 'succeeded' | 'pending' | 'failed';
}

export interface Records {
  customers: Record<string, { createdAt: string }>;
  cards: Record<string, { customerId: string; number: string }>;
  payments: Record<string, PaymentRecord>;
  refunds: Record<string, RefundRecord>;
}

export const loadRecords = (file?: string): Records =>
  file && existsSync(file)
    ? (JSON.parse(readFileSync(file, 'utf8')) as Records)
    : { customers: {}, cards: {}, payments: {}, refunds: {} };

export function saveRecords(file: string, records: Records): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(records));
}

/** Brings a payment up to the present: a late bank has answered by now. */
export function caughtUp(payment: PaymentRecord): PaymentRecord {
  if (payment.status === 'processing' && (payment.approvesAt ?? 0) <= Date.now()) {
    payment.status = 'requires_capture';
  }
  return payment;
}
