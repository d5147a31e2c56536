import { DomainError } from '../core/errors';
import type { Module } from '../core/module';
import { earningsOf } from './earnings';
import { payoutsOf } from './payouts';

export const settlement = {
  handlers: {
    getEarnings: (ctx, { caller, query }) => earningsOf(ctx, caller.userId, query.weeksAgo),
    async getPayouts(ctx, { caller, params, query }) {
      if (params.id !== caller.storeId) {
        throw new DomainError('forbidden');
      }
      return payoutsOf(ctx, params.id, query);
    },
  },
} satisfies Module;
