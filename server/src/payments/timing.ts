export const PAYMENTS_JOB = 'card payments';
export const REFUNDS_JOB = 'refunds';
export const CARD_REMOVALS_JOB = 'card removals';

/** A hold that no order has taken by then is voided. Longer than the gateway's slowest answer. */
export const CHECKOUT_SECONDS = 50;

/** How long the gateway's page takes a card for an order. */
export const PAYMENT_PAGE_MINUTES = 10;

/** Replaces `CHECKOUT_SECONDS` during 3-D Secure. It leaves time for the bank's step after that page. */
export const VERIFICATION_MINUTES = 15;

/** How long an abandoned attempt is watched for an approval on the bank's page. */
export const BANK_PAGE_HOURS = 24;

/** Card work that has not settled by then is put before the operator, and still retried. */
export const LATE_MINUTES = 10;
