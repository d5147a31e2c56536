import type { Module } from '../core/module';
import { toOrderCommand } from '../orders/transaction';
import { claimOrder, releaseOrder } from './claims';
import { cancelOrder, rateOrder } from './customer';
import { deadlineJobs } from './deadlines';
import { deliverOrder, pickUpOrder } from './delivery';
import { answerDoor, reportNobodyAtDoor } from './door';
import { acceptOrder, extendOrder, readyOrder, rejectOrder } from './store';

export const fulfillment = {
  handlers: {
    acceptOrder: (ctx, call) => acceptOrder(ctx, toOrderCommand(call), call.body.prepMinutes),
    rejectOrder: (ctx, call) => rejectOrder(ctx, toOrderCommand(call), call.body.reason),
    extendOrder: (ctx, call) => extendOrder(ctx, toOrderCommand(call), call.body.fromPrepMinutes),
    readyOrder: (ctx, call) => readyOrder(ctx, toOrderCommand(call)),

    claimOrder: (ctx, call) => claimOrder(ctx, toOrderCommand(call)),
    releaseOrder: (ctx, call) => releaseOrder(ctx, toOrderCommand(call)),
    pickUpOrder: (ctx, call) => pickUpOrder(ctx, toOrderCommand(call)),
    deliverOrder: (ctx, call) => deliverOrder(ctx, toOrderCommand(call), call.body),
    reportNobodyAtDoor: (ctx, call) => reportNobodyAtDoor(ctx, toOrderCommand(call)),

    answerDoor: (ctx, call) => answerDoor(ctx, toOrderCommand(call)),
    cancelOrder: (ctx, call) => cancelOrder(ctx, toOrderCommand(call)),
    rateOrder: (ctx, call) => rateOrder(ctx, toOrderCommand(call), call.body),
  },
  jobs: deadlineJobs,
} satisfies Module;
