import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { answerHandover, recordHandover } from './handovers';
import { unansweredHandoversJob } from './unansweredHandoversJob';

export const cash = {
  handlers: {
    recordHandover: inTransaction((ctx, tx, { caller, params, body }) =>
      recordHandover(ctx, tx, { ...body, id: params.id, driverId: caller.userId }),
    ),
    confirmHandover: inTransaction((ctx, tx, { caller, params }) =>
      answerHandover(ctx, tx, caller, params.id, { status: 'confirmed' }),
    ),
    disputeHandover: inTransaction((ctx, tx, { caller, params, body }) =>
      answerHandover(ctx, tx, caller, params.id, { status: 'disputed', note: body.note ?? null }),
    ),
  },
  jobs: [unansweredHandoversJob],
} satisfies Module;
