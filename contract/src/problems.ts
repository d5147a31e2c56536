import { z } from 'zod';
import { cents, role, timestamp, type Role } from './fields';
import type { Fulfillment } from './orderStates';
import { openEnum } from './unknownValues';

export const problemReasons = {
  customer: ['late', 'wrong_items', 'damaged', 'not_delivered', 'wrong_charge', 'other'],
  store: ['out_of_stock', 'cannot_prepare', 'driver_missing', 'other'],
  driver: ['store_closed', 'long_wait', 'wrong_address', 'refuses_to_pay', 'breakdown', 'other'],
} as const satisfies Record<Role, readonly string[]>;
export type ProblemReason = (typeof problemReasons)[Role][number];

const DRIVER_REASONS: readonly ProblemReason[] = ['driver_missing'];

export const listProblemReasons = (reporter: Role, fulfillment: Fulfillment): ProblemReason[] =>
  problemReasons[reporter].filter(
    reason => fulfillment !== 'pickup' || !DRIVER_REASONS.includes(reason),
  );

export const orderProblem = z
  .object({
    id: z.int(),
    /** `reported` for a person's report. Any other kind names the rule that opened the problem. */
    kind: z.string(),
    reason: z.enum(Object.values(problemReasons).flat()).nullable(),
    reporterRole: role.nullable(),
    isOwn: z.boolean(),
    /** For the reporter, and for the store when the report is about its goods. */
    note: z.string().nullable(),
    amountCents: cents.nullable(),
    openedAt: timestamp,
    settledAt: timestamp.nullable(),
    /** The operator's answer. Null while the problem is open, or when the answer is private. */
    resolution: z.string().nullable(),
  })
  .meta({ id: 'Problem' });
export type OrderProblem = z.infer<typeof orderProblem>;

/** A change that the operator made to the reader's balance because of the order. */
export const orderCorrection = z.object({
  kind: openEnum(['refund', 'adjustment', 'shortfall_allowed']),
  amountCents: z.int(),
  note: z.string().nullable(),
});
export type OrderCorrection = z.infer<typeof orderCorrection>;
