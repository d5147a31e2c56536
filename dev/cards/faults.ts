import { z } from 'zod';

const operation = z.enum(['hold', 'find', 'capture', 'void', 'refund', 'forget']);
export type Operation = z.infer<typeof operation>;

const fault = z.enum([
  /** The bank refuses. */
  'decline',
  /** The bank wants the cardholder present. */
  'challenge',
  /** The switch answers `processing`, and the bank approves a few seconds later. */
  'answer_late',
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
