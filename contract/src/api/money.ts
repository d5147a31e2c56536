import { z } from 'zod';
import { periods } from '../businessDays';
import { cents, id, optionalText, timestamp } from '../fields';
import { limits } from '../limits';
import { openEnum } from '../unknownValues';
import { listOf, route, type EventTable, type RefusalTable } from './route';

const day = z.iso.date();
const periodsAgo = z.coerce.number<number | string>().int().min(0).max(600).default(0);

const savedCard = z.object({ brand: z.string().nullable(), lastFour: z.string() });
export type SavedCard = z.infer<typeof savedCard>;

const wallet = z
  .object({
    /** Null on any phone but the one that saved it. */
    card: savedCard.nullable(),
    /** The latest visit to the gateway's page, unless it saved a card or ran out of time. */
    saving: z.enum(['waiting', 'declined']).nullable(),
  })
  .meta({ id: 'Wallet' });
export type Wallet = z.infer<typeof wallet>;

export const handoverForm = z.object({ amountCents: cents.min(1) });
export const disputeForm = z.object({ note: optionalText(limits.reason) });

export const handover = z
  .object({
    id,
    driverId: id,
    driverName: z.string().nullable(),
    storeId: id,
    storeName: z.string(),
    amountCents: cents,
    /** `settled` is the operator's word on one that was disputed or never answered. */
    status: z.enum(['pending', 'confirmed', 'disputed', 'settled', 'withdrawn']),
    /** What was booked. Null unless `status` is `confirmed` or `settled`. */
    receivedCents: cents.nullable(),
    recordedBy: z.enum(['driver', 'store', 'platform']).default('driver'),
    /** `platform`: the operator took the cash, and owes it to the store. */
    receivedBy: z.enum(['store', 'platform']).default('store'),
    /** It is disputed, and a later handover may hold the same cash, so the store cannot confirm it. */
    isSuperseded: z.boolean(),
    /** The operator's reason. */
    ruling: z.string().nullable(),
    note: z.string().nullable(),
    /** The member of staff who confirmed or disputed it. Null if the owner did. */
    staffName: z.string().nullable(),
    createdAt: timestamp,
    /** When `status` last changed. */
    answeredAt: timestamp.nullable(),
  })
  .meta({ id: 'Handover' });
export type Handover = z.infer<typeof handover>;

const holding = handover
  .pick({ driverId: true, driverName: true, storeId: true, storeName: true })
  .extend({ heldCents: z.int() })
  .meta({ id: 'Holding', description: "A store's cash that a driver has yet to hand over" });
export type Holding = z.infer<typeof holding>;

const movement = z
  .object({
    id: z.string(),
    kind: openEnum([
      'refund',
      'adjustment',
      'shortfall_allowed',
      'payout',
      'payment_received',
      'withholding',
      'return_fee',
      'food_paid',
      'reversal',
      'pickup_debt',
      'pickup_repaid',
      'cash_received',
    ]),
    /** Its effect on the balance. */
    amountCents: z.int(),
    orderCode: z.string().nullable(),
    note: z.string().nullable(),
    at: timestamp,
  })
  .meta({ id: 'Movement' });
export type Movement = z.infer<typeof movement>;

const paymentRequest = z
  .object({
    amountCents: z.int(),
    reference: z.string(),
    dueOn: day,
    payee: z.string(),
    /** Null if the operator has set no account. */
    clabe: z.string().nullable(),
  })
  .meta({ id: 'PaymentRequest' });
export type PaymentRequest = z.infer<typeof paymentRequest>;

/** What both a driver and a store see of their account. */
const standing = z.object({
  today: day,
  from: day,
  to: day,
  /** What the platform owes them; below zero, what they owe it. */
  balanceCents: z.int(),
  /** What is left to pay of the latest settlement, and how. */
  paymentRequest: paymentRequest.nullable(),
  /** Cash whose handover awaits the store's answer does not count. */
  cashHeldCents: z.int(),
  holdings: z.array(holding),
  /** Pending ones, then disputed ones, oldest first. */
  handovers: z.array(handover),
  /** What the operator recorded in the period, newest first. */
  movements: z.array(movement),
});
export type Standing = z.infer<typeof standing>;

const earning = z.object({
  orderId: id,
  code: z.string(),
  storeName: z.string(),
  paymentMethod: z.enum(['card', 'cash']),
  day,
  deliveredAt: timestamp,
  /** From taking the order to delivering it, less the time shared with an earlier delivery. */
  workedSeconds: z.int(),
  deliveryFeeCents: cents,
  tipCents: cents,
  driverPayoutCents: cents,
  /** Cash that the customer did not pay and the operator has not made up. */
  shortfallCents: cents.default(0),
  /** The fee for taking a cancelled order back. `deliveredAt` is when that was confirmed. */
  isReturn: z.boolean(),
});
export type Earning = z.infer<typeof earning>;

const earnings = standing
  .extend({
    todayCents: z.int(),
    todayDeliveries: z.int(),
    weekCents: z.int(),
    /** The most that this driver may hold and have yet to collect. */
    cashLimitCents: cents.default(300_000),
    /** Deliveries until a new driver's limit rises, or else 0. */
    deliveriesToFullLimit: z.int().default(0),
    /** The week's deliveries and paid returns, newest first. */
    items: z.array(earning),
  })
  .meta({ id: 'Earnings' });
export type Earnings = z.infer<typeof earnings>;

const takings = z
  .object({
    orders: z.int(),
    /** Deliveries, of any day, that were reversed in this period. The amounts are net of them. */
    reversedOrders: z.int().default(0),
    salesCents: z.int(),
    /** Refunds that the store bore, before the commission on them was returned. */
    refundsCents: z.int(),
    commissionCents: z.int(),
    netCents: z.int(),
  })
  .meta({ id: 'Takings' });
export type Takings = z.infer<typeof takings>;

const takingsByMethod = z.object({ card: takings, cash: takings, total: takings });
export type TakingsByMethod = z.infer<typeof takingsByMethod>;

const payouts = standing
  .extend({
    ...takingsByMethod.shape,
    /** The days on which money moved, newest first. */
    days: z.array(takingsByMethod.extend({ day })),
  })
  .meta({ id: 'Payouts' });
export type Payouts = z.infer<typeof payouts>;

export const moneyRoutes = {
  getCard: route({
    method: 'get',
    path: '/me/card',
    summary: "Read this phone's saved card",
    reply: wallet,
  }),
  openCardPage: route({
    method: 'post',
    path: '/me/card',
    summary: "Get the address of the gateway's page, where a card is saved or replaced",
    reply: z.object({ url: z.url() }),
  }),
  removeCard: route({ method: 'delete', path: '/me/card', summary: 'Remove the saved card' }),
  getEarnings: route({
    method: 'get',
    path: '/drivers/me/earnings',
    summary: "Read a week of the driver's earnings, and the cash held",
    query: z.object({ weeksAgo: periodsAgo }),
    reply: earnings,
  }),
  getPayouts: route({
    method: 'get',
    path: '/stores/:id/payouts',
    summary: "Read a store's takings by day and method, and its balance",
    query: z.object({ period: z.enum(periods).default('week'), ago: periodsAgo }),
    reply: payouts,
  }),
  recordHandover: route({
    method: 'put',
    path: '/handovers/:id',
    summary: 'Record cash handed to a store. The phone makes the id, so it is safe to repeat',
    body: handoverForm.extend({ storeId: id }),
    reply: handover,
  }),
  listStoreHandovers: route({
    method: 'get',
    path: '/stores/:id/open-handovers',
    summary: "List a store's pending and disputed handovers, for its owner or staff",
    reply: listOf(handover),
  }),
  confirmHandover: route({
    method: 'post',
    path: '/handovers/:id/confirm',
    summary: 'Confirm, as the store, that the cash arrived',
    reply: handover,
  }),
  disputeHandover: route({
    method: 'post',
    path: '/handovers/:id/dispute',
    summary: 'Say, as the store, that the amount does not match',
    body: disputeForm,
    reply: handover,
  }),
};

export const moneyRefusals = {
  cash_only_town: {
    status: 409,
    es: 'Por ahora solo se puede pagar en efectivo.',
    en: 'Only cash is accepted for now.',
  },
  card_missing: {
    status: 402,
    es: 'No tienes una tarjeta guardada en este teléfono. Agrega una o paga en efectivo.',
    en: 'You have no card saved on this phone. Add one, or pay in cash.',
  },
  card_nothing_to_pay: {
    status: 409,
    es: 'No hay nada que cobrar a tu tarjeta. Elige efectivo.',
    en: 'There is nothing to charge to your card. Choose cash.',
  },
  card_no_funds: {
    status: 402,
    es: 'Tu tarjeta no tiene fondos suficientes. Usa otra o paga en efectivo.',
    en: 'Your card has insufficient funds. Use another, or pay in cash.',
  },
  card_expired: {
    status: 402,
    es: 'Tu tarjeta está vencida. Usa otra o paga en efectivo.',
    en: 'Your card has expired. Use another, or pay in cash.',
  },
  card_save_again: {
    status: 402,
    es: 'Ya no podemos usar tu tarjeta guardada. Agrégala de nuevo o paga en efectivo.',
    en: 'We can no longer use your saved card. Add it again, or pay in cash.',
  },
  card_verification_required: {
    status: 402,
    es: 'Tu banco pide confirmar este pago. Si no ves cómo, actualiza la app o paga en efectivo.',
    en: "Your bank wants you to confirm this payment. If you can't see how, update the app or pay in cash.",
  },
  card_not_verified: {
    status: 402,
    es: 'Tu banco no confirmó el pago y no se te cobrará. Intenta de nuevo o paga en efectivo.',
    en: "Your bank didn't confirm the payment, and you won't be charged. Try again, or pay in cash.",
  },
  card_verification_ended: {
    status: 402,
    es: 'Este pago venció o se canceló, y no se te cobrará.',
    en: "This payment expired or was cancelled, and you won't be charged.",
  },
  card_unavailable: {
    status: 402,
    es: 'Nuestro cobro con tarjeta falló y no se te cobrará. Paga en efectivo o intenta más tarde.',
    en: "Our card service failed, and you won't be charged. Pay in cash, or try again later.",
  },
  card_bank_down: {
    status: 402,
    es: 'El banco no contestó y no se te cobrará. Intenta de nuevo o paga en efectivo.',
    en: "The bank didn't answer, and you won't be charged. Try again, or pay in cash.",
  },
  card_declined: {
    status: 402,
    es: 'Tu banco rechazó la tarjeta. Usa otra o paga en efectivo.',
    en: 'Your bank declined the card. Use another, or pay in cash.',
  },
  card_tried_too_often: {
    status: 429,
    es: 'Hiciste demasiados intentos con tarjeta. Espera una hora o paga en efectivo.',
    en: 'Too many card attempts. Wait an hour, or pay in cash.',
  },
  card_page_unavailable: {
    status: 424,
    es: 'No pudimos abrir la página de pago. Intenta de nuevo en un momento.',
    en: "We couldn't open the payment page. Try again in a moment.",
  },
  handover_too_large: {
    status: 409,
    es: 'Solo tienes {heldCents} por liquidar con esta tienda.',
    en: 'You only hold {heldCents} for this store.',
  },
  handover_differs: {
    status: 409,
    es: 'Esta entrega ya quedó registrada por {amountCents}.',
    en: 'This handover was already recorded, for {amountCents}.',
  },
  handover_answered: {
    status: 409,
    es: 'Esta entrega de efectivo ya tiene respuesta.',
    en: 'This handover has already been answered.',
  },
  handover_recorded_again: {
    status: 409,
    es: 'Ese efectivo puede estar en una entrega más reciente. Huacal cerrará esta.',
    en: 'That cash may be in a later handover. Huacal will close this one.',
  },
  nothing_collected: {
    status: 409,
    es: 'No se ha cobrado nada de este pedido: su pago está en «{paymentStatus}».',
    en: 'Nothing has been collected for this order: its payment is "{paymentStatus}".',
  },
  refund_too_large: {
    status: 409,
    es: 'A cargo de esa parte solo quedan {limitCents} por reembolsar.',
    en: 'Only {limitCents} is left to refund at that party’s cost.',
  },
  no_unresolved_payment: {
    status: 409,
    es: 'Ningún pago sin resolver tiene la referencia {reference}.',
    en: 'No unresolved payment has the reference {reference}.',
  },
  no_unresolved_refund: {
    status: 409,
    es: 'Ningún reembolso sin resolver tiene la referencia {reference}.',
    en: 'No unresolved refund has the reference {reference}.',
  },
  payment_has_no_order: {
    status: 409,
    es: 'Ese pago no tiene pedido. Reembólsalo en el panel del procesador y ciérralo como «voided».',
    en: 'That payment has no order. Refund it in the processor’s dashboard, and close it as voided.',
  },
  no_shortfall: {
    status: 409,
    es: 'Este pedido no tiene un faltante por cubrir.',
    en: 'This order has no shortfall left to allow.',
  },
  more_than_owed: {
    status: 409,
    es: 'Es más de lo que se debe: {limitCents}.',
    en: 'That is more than is owed: {limitCents}.',
  },
  more_than_they_owe: {
    status: 409,
    es: 'Es más de lo que le debe a la plataforma: {limitCents}.',
    en: 'That is more than they owe the platform: {limitCents}.',
  },
  nothing_uncollected: {
    status: 409,
    es: 'No hay nada por cobrar: el pedido está en «{status}» y su pago en «{paymentStatus}».',
    en: 'Nothing is left to collect: the order is "{status}" and its payment "{paymentStatus}".',
  },
  too_many_clabe_changes: {
    status: 429,
    es: 'Tu CLABE cambió muchas veces en estos días. Escribe a {contact}.',
    en: 'Your CLABE has changed many times in the last few days. Contact {contact}.',
  },
} satisfies RefusalTable;

export const moneyServerEvents = {
  'money:changed': z
    .object({})
    .describe('Earnings, payouts or a handover changed: read them again'),
  'card:changed': z.object({}).describe('The saved card changed: read it again'),
} satisfies EventTable;
