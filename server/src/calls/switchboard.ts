import {
  roles,
  type CallEnding,
  type CallSignal,
  type Role,
  type VoiceCall,
} from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import type { Caller } from '../core/module';
import { minutesAfter, secondsAfter } from '../core/time';
import { stopDoorTimer } from '../fulfillment/door';
import { queueNotification } from '../notifications/outbox';
import { masked } from './masking';
import {
  callsOf,
  deleteUnchanged,
  farPhone,
  insertCall,
  lockCall,
  markAnswered,
  otherSignIns,
  partiesOf,
  removeCallee,
  takeDialingTurn,
  type CallRow,
  type OrderParties,
} from './queries';

// A call that changes network signs in to the relay again, so access outlasts the ringing.
const RELAY_ACCESS_MINUTES = 60;

type Phone = Pick<Caller, 'userId' | 'signInId'>;

const holds = (phone: Phone, call: CallRow) =>
  phone.signInId === call.fromSignInId || phone.signInId === call.toSignInId;

const isRungBy = (phone: Phone, call: CallRow) =>
  call.calleeIds.includes(phone.userId) && !call.toSignInId;

/** A member of staff who holds the call is named beside the store. */
function getPartyName(call: CallRow, order: OrderParties, role: Role): string {
  const name = order.names[role] ?? '';
  const userId = role === call.fromRole ? call.fromId : call.toSignInId && call.calleeIds[0];
  const staffName = role === 'store' && userId && order.staffNames?.[userId];
  return staffName ? `${staffName} · ${name}` : name;
}

function toCallResponse(
  ctx: Context,
  userId: string,
  call: CallRow,
  order: OrderParties,
): VoiceCall {
  const isOutgoing = userId === call.fromId;
  const otherRole = isOutgoing ? call.toRole : call.fromRole;
  const isToTransferDriver = otherRole === 'driver' && order.ids.driver.includes(userId);
  const otherName = isToTransferDriver
    ? (order.transferDriver?.name ?? '')
    : getPartyName(call, order, otherRole);
  return {
    id: call.id,
    orderId: call.orderId,
    orderCode: order.code,
    direction: isOutgoing ? 'outgoing' : 'incoming',
    status: call.toSignInId ? 'answered' : 'ringing',
    ownRole: isOutgoing ? call.fromRole : call.toRole,
    other: { role: otherRole, name: otherName },
    relay: ctx.gateways.relay.accessUntil(minutesAfter(ctx.clock.now(), RELAY_ACCESS_MINUTES)),
  };
}

export async function finishCall(
  ctx: OperatorContext,
  tx: Transaction,
  call: CallRow,
  ending: CallEnding,
) {
  if (!(await deleteUnchanged(tx, call))) {
    return;
  }
  tx.afterCommit(() =>
    ctx.events.publish([call.fromId, ...call.calleeIds], 'call:ended', { callId: call.id, ending }),
  );
  if (!call.toSignInId && (ending === 'no_answer' || ending === 'hung_up')) {
    const { code } = requireFound(await partiesOf(tx, call.orderId));
    const order = { id: call.orderId, code };
    const notification = { role: call.toRole, kind: 'missed_call', order } as const;
    await queueNotification(
      ctx,
      tx,
      ...call.calleeIds.map(userId => ({ ...notification, userId })),
    );
  }
}

/** Ends `call` for `userId`. It goes on ringing for the store's other members. */
async function leaveCall(
  ctx: OperatorContext,
  tx: Transaction,
  call: CallRow,
  userId: string,
  ending: CallEnding,
) {
  if (userId === call.fromId || call.calleeIds.length === 1) {
    return finishCall(ctx, tx, call, ending);
  }
  await removeCallee(tx, call.id, userId);
  tx.afterCommit(() => ctx.events.publish([userId], 'call:ended', { callId: call.id, ending }));
}

/** For someone who has left a store's staff. */
export async function leaveStoreCalls(ctx: OperatorContext, tx: Transaction, userId: string) {
  for (const { id } of await callsOf(tx, [userId])) {
    const call = await lockCall(tx, id);
    const calleeRole = call?.calleeIds.includes(userId) && call.toRole;
    if (call && (call.fromId === userId ? call.fromRole : calleeRole) === 'store') {
      await leaveCall(ctx, tx, call, userId, 'dropped');
    }
  }
}

/** The role of the caller `userId`, and whom they reach as `toRole`. One party must be the driver. */
function getCallParties({ ids, transferDriver }: OrderParties, userId: string, toRole: Role) {
  const isTransferDriver = userId === transferDriver?.id;
  const fromRole = isTransferDriver
    ? 'driver'
    : requireFound(roles.find(role => ids[role].includes(userId)));
  if (fromRole !== 'driver' || isTransferDriver) {
    return { fromRole, toIds: toRole === 'driver' ? ids.driver : [] };
  }
  const otherDriverIds = transferDriver ? [transferDriver.id] : [];
  return { fromRole, toIds: toRole === 'driver' ? otherDriverIds : ids[toRole] };
}

export async function dial(
  ctx: Context,
  tx: Transaction,
  phone: Phone,
  orderId: string,
  toRole: Role,
) {
  const order = requireFound(await partiesOf(tx, orderId));
  const { fromRole, toIds } = getCallParties(order, phone.userId, toRole);
  const isUnderWay = order.isOpen || (order.hasOpenReturn && [fromRole, toRole].includes('store'));
  if (!isUnderWay || toIds.length === 0) {
    throw new DomainError('call_not_possible');
  }

  await stopDoorTimer(ctx, tx, orderId, phone.userId);
  await takeDialingTurn(tx);
  const busyIds: string[] = [];
  for (const earlier of await callsOf(tx, [phone.userId, ...toIds])) {
    if (holds(phone, earlier)) {
      // A phone that dials has left its last call, though its hang-up never arrived.
      await finishCall(ctx, tx, earlier, 'dropped');
    } else {
      busyIds.push(earlier.fromId, ...earlier.calleeIds);
    }
  }
  if (busyIds.includes(phone.userId)) {
    throw new DomainError('already_on_call');
  }
  const calleeIds = toIds.filter(id => !busyIds.includes(id));
  if (calleeIds.length === 0) {
    throw new DomainError('line_busy');
  }

  const call = await insertCall(
    tx,
    { orderId, fromId: phone.userId, fromRole, fromSignInId: phone.signInId, calleeIds, toRole },
    secondsAfter(ctx.clock.now(), ctx.rules.ringSeconds),
  );
  tx.afterCommit(() =>
    calleeIds.forEach(id =>
      ctx.events.publish([id], 'call:changed', toCallResponse(ctx, id, call, order)),
    ),
  );
  return toCallResponse(ctx, phone.userId, call, order);
}

export async function callsOn(ctx: Context, phone: Phone): Promise<VoiceCall[]> {
  const calls = await callsOf(ctx.db, [phone.userId]);
  const call = calls.find(each => holds(phone, each) || isRungBy(phone, each));
  return call
    ? [toCallResponse(ctx, phone.userId, call, requireFound(await partiesOf(ctx.db, call.orderId)))]
    : [];
}

export async function answer(ctx: Context, tx: Transaction, phone: Phone, callId: string) {
  const { userId, signInId } = phone;
  const { calleeIds } = requireFound(await lockCall(tx, callId));
  const call = requireFound(await markAnswered(tx, callId, userId, signInId, ctx.clock.now()));
  const order = requireFound(await partiesOf(tx, call.orderId));
  const otherSessions = await otherSignIns(tx, calleeIds, signInId);
  tx.afterCommit(() => {
    const response = toCallResponse(ctx, call.fromId, call, order);
    ctx.events.publishToSession(call.fromSignInId, 'call:changed', response);
    for (const { id } of otherSessions) {
      ctx.events.publishToSession(id, 'call:ended', { callId, ending: 'answered_elsewhere' });
    }
  });
  await stopDoorTimer(ctx, tx, call.orderId, userId);
}

export async function hangUp(
  ctx: Context,
  tx: Transaction,
  phone: Phone,
  callId: string,
  hasDropped: boolean,
) {
  const call = requireFound(await lockCall(tx, callId));
  if (!holds(phone, call) && !isRungBy(phone, call)) {
    throw new DomainError('not_found');
  }
  const chosenEnding = holds(phone, call) ? 'hung_up' : 'declined';
  await leaveCall(ctx, tx, call, phone.userId, hasDropped ? 'dropped' : chosenEnding);
}

export async function passSignal(ctx: Context, phone: Phone, callId: string, sent: CallSignal) {
  const signal = masked(sent);
  const far = signal && (await farPhone(ctx.db, callId, phone.signInId));
  if (signal && far) {
    ctx.events.publishToSession(far.signInId, 'call:signal', { callId, signal });
  }
}
