import { refusalMessage, type RefusalCode } from '@huacal/contract';
import type { DomainError } from '../core/errors';

/** A command that cannot be carried out. Its message is complete, and needs no stack trace. */
export class OperatorError extends Error {}

/** Overrides the messages that are addressed to a customer or a driver. */
const OPERATOR_MESSAGES: Partial<
  Record<RefusalCode, (details?: Record<string, unknown>) => string>
> = {
  driver_busy: () => 'That driver has no room for another order.',
  order_moved_on(details) {
    switch (details?.status) {
      case 'placed':
        return 'The store has not accepted that order yet.';
      case 'picked_up':
        return 'That order has been picked up, so name the driver who takes it over.';
      case 'delivered':
        return 'That order was delivered. Put it right with `refund` or `adjust`.';
      default:
        return `That order is ${details?.status}.`;
    }
  },
};

export const formatDomainError = ({ code, details }: DomainError): string =>
  OPERATOR_MESSAGES[code]?.(details) ?? refusalMessage(code, 'en', details);
