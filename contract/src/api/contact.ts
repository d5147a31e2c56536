import { z } from 'zod';
import { freeText, id, role, timestamp } from '../fields';
import { limits } from '../limits';
import { openEnum } from '../unknownValues';
import { listOf, route, type EventTable, type RefusalTable } from './route';

export const noticeKinds = [
  'order_placed',
  'order_accepted',
  'order_delayed',
  'order_amended',
  'order_mostly_removed',
  'replacement_proposed',
  'replacement_accepted',
  'replacement_declined',
  'order_ready',
  'ready_to_collect',
  'switched_to_pickup',
  'order_picked_up',
  'order_delivered',
  'order_rejected',
  'order_cancelled',
  'order_timed_out',
  'driver_assigned',
  'driver_released',
  'bag_to_hand_over',
  'driver_changed',
  'address_corrected',
  'nobody_at_door',
  'customer_answered',
  'return_handed_back',
  'return_received',
  'return_disputed',
  'return_lost',
  'food_settled',
  'delivery_under_review',
  'delivery_booked',
  'offer_nearby',
  'orders_waiting',
  'problem_reported',
  'problem_resolved',
  'payment_failed',
  'void_failed',
  'refund_owed',
  'refund_issued',
  'refund_charged',
  'missed_call',
  'chat_message',
  'store_approved',
  'store_refused',
  'store_suspended',
  'store_closed',
  'staff_removed',
  'driver_approved',
  'driver_refused',
  'driver_suspended',
  'handover_recorded',
  'handover_confirmed',
  'handover_disputed',
  'handover_withdrawn',
  'handover_settled',
  'pickup_paid',
  'pickup_debt',
  'cash_reminder',
  'cash_limit_changed',
  'cash_turned_off',
  'cash_restored',
  'payout_recorded',
  'payment_requested',
  'payment_reminder',
  'balance_adjusted',
  'clabe_changed',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

export const notice = z
  .object({
    /** The same by socket, by push and in the list of missed notices. */
    id,
    kind: openEnum(noticeKinds),
    /** The role in which the person is told. */
    role,
    orderId: id.nullable(),
    title: z.string(),
    body: z.string(),
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof notice>;

/** The most notices that one request lists or acknowledges. */
export const NOTICE_BATCH = 100;

const message = z
  .object({
    id,
    orderId: id,
    /** Its place in the thread, from 1. */
    position: z.int(),
    senderId: id,
    senderRole: role,
    /** Null, as the body is, once the sender's data has been deleted. */
    senderName: z.string().nullable(),
    body: z.string().nullable(),
    sentAt: timestamp,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof message>;

export const contactRoutes = {
  setPushToken: route({
    method: 'put',
    path: '/me/push-token',
    summary: "Set or clear this sign-in's push token",
    body: z.object({
      token: z
        .string()
        .regex(/^[\w-]{16,64}$/)
        .nullable(),
      /** Every app but release 1.0.0 sends it. Without it, a driver gets one order at a time. */
      appBuild: z.int().optional(),
    }),
  }),
  listMissedNotices: route({
    method: 'get',
    path: '/notices',
    summary: 'List the notices that this sign-in has yet to acknowledge, oldest first',
    reply: listOf(notice),
  }),
  acknowledgeNotices: route({
    method: 'post',
    path: '/notices/acknowledge',
    summary: 'Say that notices were shown, so that none is repeated or sent as an SMS',
    body: z.object({ ids: z.array(id).min(1).max(NOTICE_BATCH) }),
  }),
  listMessages: route({
    method: 'get',
    path: '/orders/:id/messages',
    summary: "Read an order's chat, oldest first",
    reply: listOf(message),
  }),
  sendMessage: route({
    method: 'post',
    path: '/orders/:id/messages',
    summary: "Write in an open order's chat; with an id it is safe to repeat",
    body: z.object({ id: id.optional(), body: freeText(limits.message) }),
    reply: message,
    status: 201,
  }),
  markMessagesRead: route({
    method: 'post',
    path: '/orders/:id/messages/read',
    summary: 'Mark the chat as read up to a position',
    body: z.object({ position: z.int32().min(1) }),
  }),
  listUnreadCounts: route({
    method: 'get',
    path: '/messages/unread',
    summary: 'Count the unread messages of each open order',
    reply: listOf(z.object({ orderId: id, count: z.int() })),
  }),
};

export const contactRefusals = {
  chat_closed: {
    status: 409,
    es: 'El pedido ya terminó y el chat está cerrado.',
    en: 'The order has ended and its chat is closed.',
  },
  too_many_messages: {
    status: 409,
    es: 'Puedes enviar hasta {limit} mensajes por pedido.',
    en: 'You can send up to {limit} messages per order.',
  },
  message_id_taken: {
    status: 409,
    es: 'Ese id ya es de otro mensaje.',
    en: 'That id belongs to another message.',
  },
} satisfies RefusalTable;

export const contactServerEvents = {
  notice: notice.describe('Something to show once, then acknowledge'),
  'chat:message': message.describe('Someone on the order wrote, the person themselves included'),
} satisfies EventTable;
