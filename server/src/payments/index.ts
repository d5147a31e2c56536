import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { cardRemovalsJob } from './cardRemovals';
import { oldCardPagesJob, openCardPage, readWallet, removeCard } from './cards';
import { paymentsJob } from './payments';
import { refundsJob } from './refunds';
import { oldVerificationsJob } from './verifications';

export const payments = {
  handlers: {
    getCard: (ctx, { caller }) => readWallet(ctx, caller),
    openCardPage: async (ctx, { caller, language }) => ({
      url: await openCardPage(ctx, caller, language),
    }),
    removeCard: inTransaction((ctx, tx, { caller }) => removeCard(ctx, tx, caller.userId)),
  },
  jobs: [paymentsJob, refundsJob, oldCardPagesJob, oldVerificationsJob, cardRemovalsJob],
} satisfies Module;
