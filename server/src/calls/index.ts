import type { Module } from '../core/module';
import { answer, callsOn, dial, endLapsedCalls, hangUp, passSignal } from './switchboard';

export const calls = {
  handlers: {
    startCall: (ctx, { caller, params, body }) => dial(ctx, caller, params.id, body.to),
    listCalls: async (ctx, { caller }) => ({ items: await callsOn(ctx, caller) }),
    answerCall: (ctx, { caller, params }) => answer(ctx, caller, params.id),
    endCall: (ctx, { caller, params, body }) => hangUp(ctx, caller, params.id, body.dropped),
  },
  listeners: {
    'call:signal': (ctx, caller, { callId, signal }) => passSignal(ctx, caller, callId, signal),
  },
  jobs: [{ name: 'endLapsedCalls', run: endLapsedCalls }],
} satisfies Module;
