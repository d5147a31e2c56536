export const PAYMENTS_JOB = 'card payments';
export const REFUNDS_JOB = 'refunds';
export const CARD_REMOVALS_JOB = 'card removals';

/** A hold that no order has taken by then is voided. Longer than the gateway's slowest answer. */
export const CHECKOUT_SECONDS = 50;

/** Card work that has not settled by then is put before the operator, and still retried. */
export const LATE_MINUTES = 10;
