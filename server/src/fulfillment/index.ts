import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { toOrderCommand } from '../orders/transaction';
import {
  giveUpAtDoor,
  reportCannotPrepare,
  reportNotCollected,
  reportRefusalToPay,
  stopWaitingForDriver,
} from './cancelRequests';
import { correctAddress } from './addressCorrection';
import { amendOrder, withdrawOrder } from './amendments/amend';
import { answerReplacement, proposeReplacement } from './amendments/replacements';
import { claimOrder, releaseOrder } from './claims';
import { cancelOrder, rateOrder } from './customer';
import { markCollected, switchToPickup } from './customerPickup';
import { deadlineJobs } from './deadlines';
import { deliverOrder, pickUpOrder } from './delivery';
import { answerDoor, reportNobodyAtDoor } from './door';
import { confirmPickupPayment } from './pickupPayment';
import { postponeDeadlines } from './postponeDeadlines';
import { listReleases } from './releases';
import { acceptOrder, extendOrder, readyOrder, rejectOrder } from './store';

export const fulfillment = {
  handlers: {
    acceptOrder: inTransaction((ctx, tx, call) =>
      acceptOrder(ctx, tx, toOrderCommand(call), call.body.prepMinutes),
    ),
    rejectOrder: inTransaction((ctx, tx, call) =>
      rejectOrder(ctx, tx, toOrderCommand(call), call.body.reason),
    ),
    extendOrder: inTransaction((ctx, tx, call) =>
      extendOrder(ctx, tx, toOrderCommand(call), call.body.fromPrepMinutes),
    ),
    readyOrder: inTransaction((ctx, tx, call) => readyOrder(ctx, tx, toOrderCommand(call))),

    amendOrder: inTransaction((ctx, tx, call) =>
      amendOrder(ctx, tx, toOrderCommand(call), call.body.items),
    ),
    proposeReplacement: inTransaction((ctx, tx, call) =>
      proposeReplacement(ctx, tx, toOrderCommand(call), { ...call.body, language: call.language }),
    ),
    answerReplacement: inTransaction((ctx, tx, call) =>
      answerReplacement(ctx, tx, toOrderCommand(call), call.body),
    ),
    withdrawOrder: inTransaction((ctx, tx, call) => withdrawOrder(ctx, tx, toOrderCommand(call))),

    claimOrder: inTransaction((ctx, tx, call) => claimOrder(ctx, tx, toOrderCommand(call))),
    releaseOrder: inTransaction((ctx, tx, call) => releaseOrder(ctx, tx, toOrderCommand(call))),
    listReleases: (ctx, { caller }) => listReleases(ctx, caller.userId),
    confirmPickupPayment: inTransaction((ctx, tx, call) =>
      confirmPickupPayment(ctx, tx, toOrderCommand(call), call.body),
    ),
    pickUpOrder: inTransaction((ctx, tx, call) => pickUpOrder(ctx, tx, toOrderCommand(call))),
    deliverOrder: inTransaction((ctx, tx, call) =>
      deliverOrder(ctx, tx, toOrderCommand(call), call.body),
    ),
    reportNobodyAtDoor: inTransaction((ctx, tx, call) =>
      reportNobodyAtDoor(ctx, tx, toOrderCommand(call), call.body.fromReportCount),
    ),

    switchToPickup: inTransaction((ctx, tx, call) => switchToPickup(ctx, tx, toOrderCommand(call))),
    markCollected: inTransaction((ctx, tx, call) =>
      markCollected(ctx, tx, toOrderCommand(call), call.body.cashCollectedCents),
    ),
    reportNotCollected: inTransaction((ctx, tx, call) =>
      reportNotCollected(ctx, tx, toOrderCommand(call)),
    ),

    reportCannotPrepare: inTransaction((ctx, tx, call) =>
      reportCannotPrepare(ctx, tx, toOrderCommand(call), call.body.reason),
    ),
    stopWaitingForDriver: inTransaction((ctx, tx, call) =>
      stopWaitingForDriver(ctx, tx, toOrderCommand(call)),
    ),
    reportRefusalToPay: inTransaction((ctx, tx, call) =>
      reportRefusalToPay(ctx, tx, toOrderCommand(call)),
    ),
    giveUpAtDoor: inTransaction((ctx, tx, call) => giveUpAtDoor(ctx, tx, toOrderCommand(call))),

    correctAddress: inTransaction((ctx, tx, call) =>
      correctAddress(ctx, tx, toOrderCommand(call), call.body),
    ),
    answerDoor: inTransaction((ctx, tx, call) => answerDoor(ctx, tx, toOrderCommand(call))),
    cancelOrder: inTransaction((ctx, tx, call) => cancelOrder(ctx, tx, toOrderCommand(call))),
    rateOrder: inTransaction((ctx, tx, call) =>
      rateOrder(ctx, tx, toOrderCommand(call), call.body),
    ),
  },
  jobs: deadlineJobs,
  onOutage: postponeDeadlines,
} satisfies Module;
