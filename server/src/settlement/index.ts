import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { ownStoreId } from '../stores/read';
import { earningsOf } from './earnings';
import { sendPaymentReminders } from './paymentRequests';
import { payoutsOf } from './payouts';

export const settlement = {
  handlers: {
    getEarnings: (ctx, { caller, query }) => earningsOf(ctx, caller.userId, query.weeksAgo),
    getPayouts: (ctx, call) => payoutsOf(ctx, ownStoreId(call), call.query),
  },
  jobs: [
    { name: 'sendPaymentReminders', everySeconds: 60, run: inTransaction(sendPaymentReminders) },
  ],
} satisfies Module;
