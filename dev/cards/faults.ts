import { z } from 'zod';

const operation = z.enum(['link', 'hold', 'find', 'capture', 'void', 'refund', 'forget']);
export type Operation = z.infer<typeof operation>;

const fault = z.enum([
  /** The bank refuses. */
  'decline',
  /** The bank requires 3-D Secure, so Stripe fails the off-session payment. */
  'challenge',
  /** The bank requires 3-D Secure, and the processor keeps the payment open for it. */
  'redirect',
  /** The switch answers `processing`, and a sync finds the work done a few seconds later. */
  'answer_late',
  /** The processor does the work but times out. Only its webhook ends `processing`. */
  'processor_timeout',
  /** The processor does the work, and the switch fails before recording it: 500. */
  'unrecorded',
  /** The processor's response has another amount than the request: `conflicted`. */
  'integrity_failure',
  /** The card is on the merchant's blocklist: an error body with 200. */
  'blocked',
  /** No processor account of the switch takes cards: 400. */
  'no_connector',
  /** The processor rejects the switch's API key. */
  'processor_key_invalid',
  /** The work is done and the connection is cut. */
  'lose_answer',
  /** The work is done and no answer ever comes. */
  'hang',
  /** The payment is older than the switch's refund limit: 422. */
  'refund_too_old',
  /** Another request holds the payment's lock: 422. */
  'locked',
  /** The switch has no account with the payment's processor: 404. */
  'processor_missing',
  /** Nothing is done: 500. */
  'unavailable',
]);
export type Fault = z.infer<typeof fault>;

export const plannedFault = z.object({
  /** Any operation, when left out. */
  operation: operation.optional(),
  fault: fault.optional(),
  delayMs: z.int().min(0).max(120_000).optional(),
  /** Only this customer's calls, so that tests can share one stand-in. */
  customerId: z.string().optional(),
  times: z.int().min(1).default(1),
});
export type PlannedFault = z.input<typeof plannedFault> & { before?: () => Promise<unknown> };

/** What the next calls will meet, in the order planned. */
export function createFaultPlan() {
  let planned: (PlannedFault & { times: number })[] = [];
  return {
    add(next: PlannedFault): void {
      planned.push({ ...next, times: next.times ?? 1 });
    },
    clear(): void {
      planned = [];
    },
    take(called: Operation, customerId: string | undefined): PlannedFault | undefined {
      const next = planned.find(
        each =>
          (each.operation ?? called) === called && (each.customerId ?? customerId) === customerId,
      );
      if (next && --next.times === 0) {
        planned = planned.filter(each => each !== next);
      }
      return next;
    },
  };
}
export type FaultPlan = ReturnType<typeof createFaultPlan>;
