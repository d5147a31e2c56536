import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { requireMemberStoreId } from '../stores/read';
import { answerHandover, recordHandover } from './handovers';
import { readOpenHandovers } from './read';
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
  },
  jobs: [unansweredHandoversJob],
} satisfies Module;
