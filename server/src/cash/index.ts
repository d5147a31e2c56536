import type { Module } from '../core/module';
import { answerHandover, recordHandover, unansweredHandoversJob } from './handovers';

export const cash = {
  handlers: {
    recordHandover: (ctx, { caller, params, body }) =>
      recordHandover(ctx, { ...body, id: params.id, driverId: caller.userId }),
    confirmHandover: (ctx, { caller, params }) =>
      answerHandover(ctx, caller, params.id, { status: 'confirmed' }),
    disputeHandover: (ctx, { caller, params, body }) =>
      answerHandover(ctx, caller, params.id, { status: 'disputed', note: body.note ?? null }),
  },
  jobs: [unansweredHandoversJob],
} satisfies Module;
