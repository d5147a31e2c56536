import { Refusal } from '../core/refusal';
import type { Subject } from '../core/subject';
import { oldCardPagesDuty, openCardPage, readWallet, removeCard } from './cards';
import { earningsOf } from './earnings';
import { cardRemovalsDuty } from './forget';
import { answerHandover, recordHandover, unansweredHandoversDuty } from './handovers';
import { paymentsDuty } from './payments';
import { payoutsOf } from './payouts';
import { refundsDuty } from './refunds';
import { returnPage } from './returnPage';

export const money = {
  handlers: {
    getCard: (ctx, { caller }) => readWallet(ctx, caller),
    openCardPage: async (ctx, { caller, language }) => ({
      url: await openCardPage(ctx, caller, language),
    }),
    removeCard: (ctx, { caller }) => removeCard(ctx, caller.userId),

    getEarnings: (ctx, { caller, query }) => earningsOf(ctx, caller.userId, query.weeksAgo),
    async getPayouts(ctx, { caller, params, query }) {
      if (params.id !== caller.storeId) {
        throw new Refusal('forbidden');
      }
      return payoutsOf(ctx, params.id, query);
    },

    recordHandover: (ctx, { caller, params, body }) =>
      recordHandover(ctx, { ...body, id: params.id, driverId: caller.userId }),
    confirmHandover: (ctx, { caller, params }) =>
      answerHandover(ctx, caller, params.id, { status: 'confirmed' }),
    disputeHandover: (ctx, { caller, params, body }) =>
      answerHandover(ctx, caller, params.id, { status: 'disputed', note: body.note ?? null }),
  },
  duties: [paymentsDuty, refundsDuty, unansweredHandoversDuty, oldCardPagesDuty, cardRemovalsDuty],
  pages: returnPage,
} satisfies Subject;
