import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { authorizeCard } from '../payments/authorizations';
import { placeOrder } from './place';
import { quoteOrder } from './quote';
import { deleteOldRevocations, resolveOrderKey } from './resolveKey';
import { cancelVerification, getOwnVerification, syncVerification } from './verification';

export const checkout = {
  handlers: {
    quoteOrder: (ctx, { caller, body }) => quoteOrder(ctx, caller.userId, body),
    placeOrder(ctx, { caller, language, headers, body: cart }) {
      const key = headers['idempotency-key'];
      const authorize = () =>
        authorizeCard(ctx, caller, { idempotencyKey: key, orderRequest: cart, language });
      return placeOrder(ctx, { customerId: caller.userId, language, key, cart, authorize });
    },
    getCardVerification: async (ctx, { caller, language, params }) =>
      syncVerification(ctx, await getOwnVerification(ctx, caller.userId, params.id), language),
    cancelCardVerification: async (ctx, { caller, language, params }) =>
      cancelVerification(ctx, await getOwnVerification(ctx, caller.userId, params.id), language),
    resolveOrderKey: inTransaction((ctx, tx, { caller, headers }) =>
      resolveOrderKey(ctx, tx, caller.userId, headers['idempotency-key']),
    ),
  },
  jobs: [{ name: 'deleteOldRevocations', everySeconds: 3600, run: deleteOldRevocations }],
} satisfies Module;
