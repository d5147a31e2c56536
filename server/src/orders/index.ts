import type { Subject } from '../core/subject';
import { claimOrder, releaseOrder } from './claims';
import { cancelOrder, rateOrder } from './customer';
import { deadlineDuties } from './deadlines';
import { deliverOrder, pickUpOrder } from './delivery';
import { answerDoor, reportNobodyAtDoor } from './door';
import { acceptOrder, extendOrder, readyOrder, rejectOrder } from './kitchen';
import { listOrders } from './list';
import { readLiveRoute } from './liveRoute';
import { listOffers } from './offers';
import { placeOrder } from './place';
import { quoteOrder } from './quote';
import { readOrder, seenBy } from './read';
import { actOf } from './turns';

export const orders = {
  handlers: {
    quoteOrder: (ctx, { caller, body }) => quoteOrder(ctx, caller.userId, body),
    placeOrder: (ctx, { caller, language, headers, body }) =>
      placeOrder(ctx, { caller, language, key: headers['idempotency-key'], cart: body }),
    listOrders: (ctx, { caller, query }) => listOrders(ctx.db, caller, query),
    getOrder: async (ctx, { caller, params }) =>
      seenBy(await readOrder(ctx.db, params.id), caller.userId),
    getOrderRoute: (ctx, { caller, params }) => readLiveRoute(ctx, caller.userId, params.id),

    acceptOrder: (ctx, call) => acceptOrder(ctx, actOf(call), call.body.prepMinutes),
    rejectOrder: (ctx, call) => rejectOrder(ctx, actOf(call), call.body.reason),
    extendOrder: (ctx, call) => extendOrder(ctx, actOf(call), call.body.fromPrepMinutes),
    readyOrder: (ctx, call) => readyOrder(ctx, actOf(call)),

    listOffers: (ctx, { caller }) => listOffers(ctx, caller.userId),
    claimOrder: (ctx, call) => claimOrder(ctx, actOf(call)),
    releaseOrder: (ctx, call) => releaseOrder(ctx, actOf(call)),
    pickUpOrder: (ctx, call) => pickUpOrder(ctx, actOf(call)),
    deliverOrder: (ctx, call) => deliverOrder(ctx, actOf(call), call.body),
    reportNobodyAtDoor: (ctx, call) => reportNobodyAtDoor(ctx, actOf(call)),

    answerDoor: (ctx, call) => answerDoor(ctx, actOf(call)),
    cancelOrder: (ctx, call) => cancelOrder(ctx, actOf(call)),
    rateOrder: (ctx, call) => rateOrder(ctx, actOf(call), call.body),
  },
  duties: deadlineDuties,
} satisfies Subject;
