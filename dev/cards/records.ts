import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Language } from '@huacal/contract';
import type { PaymentError } from './errors';

export type PaymentStatus =
  | 'requires_payment_method'
  | 'requires_customer_action'
  | 'processing'
  | 'requires_capture'
  | 'succeeded'
  | 'partially_captured'
  | 'cancelled'
  | 'conflicted'
  | 'failed';

export interface PaymentResult {
  status: PaymentStatus;
  capturedAmount?: number;
  error?: PaymentError;
}

export interface PaymentRecord extends PaymentResult {
  id: string;
  customerId: string;
  /** Zero for the payment by which a card is saved. */
  amount: number;
  capturedAmount: number;
  cardId?: string;
  cardNumber?: string;
  returnUrl?: string;
  language: Language;
  /** Set for a payment link, in epoch milliseconds. */
  linkExpiresAt?: number;
  /** A change at the processor that the switch has not recorded. */
  unsynced?: {
    result: PaymentResult;
    /** When `force_sync` finds it, in epoch milliseconds. Null if only a webhook delivers it. */
    readableAt: number | null;
  };
}

export interface RefundRecord {
  id: string;
  paymentId: string;
  amount: number;
  status: 'succeeded' | 'pending' | 'failed';
  /** The processor timed out, so the switch has no id by which to ask about it. */
  lacksProcessorId?: boolean;
}

export interface CardRecord {
  customerId: string;
  number: string;
  isMandateRevoked?: boolean;
}

export interface Records {
  customers: Record<string, { createdAt: string; isRedacted?: boolean }>;
  cards: Record<string, CardRecord>;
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
