import type { Subject } from '../core/subject';
import { cancelOrder, rateOrder } from './customer';
import { deadlineDuties } from './deadlines';
import { answerDoor, reportNobodyAtDoor } from './door';
import { acceptOrder, extendOrder, readyOrder, rejectOrder } from './kitchen';
import { placeOrder } from './place';
import { quoteOrder } from './quote';
import { listOrders, readOrder, seenBy } from './read';
import { actOf } from './turns';

export const orders = {
  handlers: {
    quoteOrder: (ctx, { caller, body }) => quoteOrder(ctx, caller.userId, body),
    placeOrder: (ctx, { caller, language, headers, body }) =>
      placeOrder(ctx, { caller, language, key: headers['idempotency-key'], cart: body }),
    listOrders: (ctx, { caller, query }) => listOrders(ctx.db, caller, query),
    getOrder: async (ctx, { caller, params }) =>
      seenBy(await readOrder(ctx.db, params.id), caller.userId),

    acceptOrder: (ctx, call) => acceptOrder(ctx, actOf(call), call.body.prepMinutes),
    rejectOrder: (ctx, call) => rejectOrder(ctx, actOf(call), call.body.reason),
    extendOrder: (ctx, call) => extendOrder(ctx, actOf(call), call.body.fromPrepMinutes),
    readyOrder: (ctx, call) => readyOrder(ctx, actOf(call)),

    reportNobodyAtDoor: (ctx, call) => reportNobodyAtDoor(ctx, actOf(call)),
    answerDoor: (ctx, call) => answerDoor(ctx, actOf(call)),
    cancelOrder: (ctx, call) => cancelOrder(ctx, actOf(call)),
    rateOrder: (ctx, call) => rateOrder(ctx, actOf(call), call.body),
  },
  duties: deadlineDuties,
} satisfies Subject;
