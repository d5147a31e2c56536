import { z } from 'zod';
import { id, role } from '../fields';
import { openEnum } from '../unknownValues';
import { listOf, route, type EventTable, type RefusalTable } from './route';

const relayAccess = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type RelayAccess = z.infer<typeof relayAccess>;

/** A live call, as one of its two parties sees it. */
const voiceCall = z
  .object({
    id,
    orderId: id,
    orderCode: z.string(),
    direction: z.enum(['outgoing', 'incoming']),
    status: z.enum(['ringing', 'answered']),
    ownRole: role,
    other: z.object({ role, name: z.string() }),
    relay: relayAccess,
  })
  .meta({ id: 'VoiceCall' });
export type VoiceCall = z.infer<typeof voiceCall>;

const callEnding = openEnum([
  'hung_up',
  'declined',
  'no_answer',
  'answered_elsewhere',
  'delivery_over',
  'dropped',
]);
export type CallEnding = z.infer<typeof callEnding>;

/** Counts the caller's offers. An answer or a candidate names the offer that it belongs to. */
const round = z.int().min(1).max(10_000);

const callSignal = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), round, sdp: z.string().max(12_000) }),
  z.object({ type: z.literal('candidate'), round, candidate: z.string().max(500) }),
]);
export type CallSignal = z.infer<typeof callSignal>;

const signalOfCall = z.object({ callId: id, signal: callSignal });

export const callRoutes = {
  startCall: route({
    method: 'post',
    path: '/orders/:id/calls',
    summary: "Call an open order's driver or, as its driver, its customer or store",
    body: z.object({ to: role }),
    reply: voiceCall,
    status: 201,
  }),
  listCalls: route({
    method: 'get',
    path: '/calls',
    summary: 'Read the call that this phone is on or is being rung for, if any',
    reply: listOf(voiceCall),
  }),
  answerCall: route({
    method: 'post',
    path: '/calls/:id/answer',
    summary: "Take a call on this phone; the account's other phones stop ringing",
  }),
  endCall: route({
    method: 'post',
    path: '/calls/:id/end',
    summary: 'Decline a call or hang up',
    body: z.object({ dropped: z.boolean().default(false) }),
  }),
};

export const callRefusals = {
  call_not_possible: {
    status: 409,
    es: 'Solo hay llamadas con el repartidor de un pedido en curso.',
    en: 'Calls are only with the driver of an order under way.',
  },
  line_busy: { status: 409, es: 'Está en otra llamada.', en: 'They are on another call.' },
  already_on_call: {
    status: 409,
    es: 'Tu cuenta ya está en otra llamada.',
    en: 'Your account is already on another call.',
  },
} satisfies RefusalTable;

export const callServerEvents = {
  'call:changed': voiceCall.describe('A call rings for this account, or its own was answered'),
  'call:ended': z.object({ callId: id, ending: callEnding }).describe('A call is over'),
  'call:signal': signalOfCall.describe("The other phone's WebRTC signal, relay addresses only"),
} satisfies EventTable;

export const callClientEvents = {
  'call:signal': signalOfCall.describe('A WebRTC signal for the other phone of an answered call'),
} satisfies EventTable;
