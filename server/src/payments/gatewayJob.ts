import type { Context } from '../core/context';
import { requireFound } from '../core/errors';
import {
  createLeasedJob,
  type AttemptResult,
  type LeasedRow,
  type LeasePolicy,
} from '../core/leasedJob';
import type { Job } from '../core/module';
import type { CardGateway } from '../gateways/cards';

const policy: LeasePolicy = {
  concurrency: 20,
  leaseSeconds: 20,
  minBackoffSeconds: 2,
  maxBackoffSeconds: 20,
  // About a day, by when the operator has been told. Money is never abandoned.
  maxAttempts: 4_500,
};

interface GatewayQueue<Row> {
  name: string;
  /** Takes the current time, the lease's expiry and a row limit. */
  claimQuery: string;
  /** Takes the row's id and its next due time. */
  rescheduleQuery: string;
  processRow(ctx: Context, gateway: CardGateway, row: Row): Promise<AttemptResult>;
  policyOverrides?: Partial<LeasePolicy>;
}

/** Creates a job that sends due rows to the card gateway. In a cash-only town it claims none. */
export const createGatewayJob = <Row extends LeasedRow>(queue: GatewayQueue<Row>): Job =>
  createLeasedJob<Row>({
    name: queue.name,
    policy: { ...policy, ...queue.policyOverrides },
    claimRows: async ({ db, gateways }, values) =>
      gateways.cards ? db.rows<Row>(queue.claimQuery, values) : [],
    processRow: (ctx, row) => queue.processRow(ctx, requireFound(ctx.gateways.cards), row),
    rescheduleRow: ({ db }, row, dueAt) => db.run(queue.rescheduleQuery, [row.id, dueAt]),
  });
