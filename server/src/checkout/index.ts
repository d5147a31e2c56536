import type { Module } from '../core/module';
import { placeOrder } from './place';
import { quoteOrder } from './quote';

export const checkout = {
  handlers: {
    quoteOrder: (ctx, { caller, body }) => quoteOrder(ctx, caller.userId, body),
    placeOrder: (ctx, { caller, language, headers, body }) =>
      placeOrder(ctx, { caller, language, key: headers['idempotency-key'], cart: body }),
  },
} satisfies Module;
