import type { Module } from '../core/module';
import { listOrders } from './list';
import { readOrder, toOrderResponse } from './read';

export const orders = {
  handlers: {
    listOrders: (ctx, { caller, query }) => listOrders(ctx.db, caller, query),
    getOrder: async (ctx, { caller, params }) =>
      toOrderResponse(await readOrder(ctx.db, params.id), caller.userId),
  },
} satisfies Module;
