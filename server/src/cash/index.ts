import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { requireMemberStoreId } from '../stores/read';
import { answerHandover, recordCashAsStore, recordHandover, withdrawHandover } from './handovers';
import { oldCashJob } from './oldCashJob';
import { confirmPickupRepayment, listPickupDebts } from './pickupPayments';
import { listHandovers, readOpenHandovers } from './read';
import { unansweredHandoversJob } from './unansweredHandoversJob';

export const cash = {
  handlers: {
    recordHandover: inTransaction((ctx, tx, { caller, params, body }) =>
      recordHandover(ctx, tx, { ...body, id: params.id, driverId: caller.userId }),
    ),
    listStoreHandovers: async ({ db }, call) => ({
      items: await readOpenHandovers(db, 'store', requireMemberStoreId(call)),
    }),
    confirmHandover: inTransaction((ctx, tx, { caller, params }) =>
      answerHandover(ctx, tx, caller, params.id, { status: 'confirmed' }),
    ),
    disputeHandover: inTransaction((ctx, tx, { caller, params, body }) =>
      answerHandover(ctx, tx, caller, params.id, { status: 'disputed', note: body.note ?? null }),
    ),
    withdrawHandover: inTransaction((ctx, tx, { caller, params }) =>
      withdrawHandover(ctx, tx, caller.userId, params.id),
    ),
    recordCashReceived: inTransaction((ctx, tx, call) =>
      recordCashAsStore(ctx, tx, call.caller.userId, {
        ...call.body,
        id: call.params.hid,
        storeId: requireMemberStoreId(call),
      }),
    ),
    listHandovers: ({ db }, { caller, query }) => listHandovers(db, caller, query.cursor),

    listPickupDebts: ({ db }, { caller }) => listPickupDebts(db, caller),
    confirmPickupRepayment: inTransaction((ctx, tx, { caller, params }) =>
      confirmPickupRepayment(ctx, tx, caller.userId, params.id),
    ),
  },
  jobs: [unansweredHandoversJob, oldCashJob],
} satisfies Module;
