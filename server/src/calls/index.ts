import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { endLapsedCalls } from './lapsedCallsJob';
import { answer, callsOn, dial, hangUp, passSignal } from './switchboard';

export const calls = {
  handlers: {
    startCall: inTransaction((ctx, tx, { caller, params, body }) =>
      dial(ctx, tx, caller, params.id, body.to),
    ),
    listCalls: async (ctx, { caller }) => ({ items: await callsOn(ctx, caller) }),
    answerCall: inTransaction((ctx, tx, { caller, params }) => answer(ctx, tx, caller, params.id)),
    endCall: inTransaction((ctx, tx, { caller, params, body }) =>
      hangUp(ctx, tx, caller, params.id, body.dropped),
    ),
  },
  listeners: {
    'call:signal': (ctx, caller, { callId, signal }) => passSignal(ctx, caller, callId, signal),
  },
  jobs: [{ name: 'endLapsedCalls', run: endLapsedCalls }],
} satisfies Module;
