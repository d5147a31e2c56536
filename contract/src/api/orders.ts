import { z } from 'zod';
import { cartChange } from '../cartChanges';
import { cashTerms } from '../checkoutRules';
import { cents, explained, freeText, id, optionalText, role, timestamp } from '../fields';
import { point } from '../geo';
import { limits } from '../limits';
import { driverAvailability, order, paymentMethod } from '../order';
import { fulfillments } from '../orderStates';
import { orderProblem, problemReasons } from '../problems';
import { encodedLine } from '../routeLine';
import { lineGrams } from '../weight';
import { addressForm } from './accounts';
import { listOf, route, type EventTable, type RefusalTable } from './route';

const idempotencyKey = z.string().regex(/^[ -~]{1,100}$/);

const cartLine = z.object({
  productId: id,
  qty: z.int().min(limits.quantity.min).max(limits.quantity.max),
  /** Required for a product sold by weight, whose `qty` is 1. */
  grams: lineGrams.nullish(),
  /** As the customer saw it, options included. */
  unitPriceCents: cents,
  note: optionalText(limits.lineNote),
  optionIds: z
    .array(z.string().max(64))
    .max(limits.optionGroups * limits.optionsPerGroup)
    .optional(),
  /** The product's name as the customer saw it. With none, a renaming is not reported. */
  name: z.string().max(limits.productName).optional(),
  /** The names of `optionIds`, in the same order, as the customer saw them. */
  optionNames: z
    .array(z.string().max(limits.optionName))
    .max(limits.optionGroups * limits.optionsPerGroup)
    .optional(),
});

const cart = z.object({
  storeId: id,
  /** `delivery` if absent. */
  fulfillment: z.enum(fulfillments).optional(),
  /** Required for delivery, and ignored for pickup. */
  addressId: id.nullish(),
  /** As the customer saw it. With none, an edit of the saved address is not reported. */
  address: point
    .extend({
      text: z.string().max(limits.addressText),
      reference: z.string().max(limits.addressReference).nullish(),
    })
    .optional(),
  items: z.array(cartLine).min(1).max(limits.linesPerOrder),
  tipCents: cents.max(limits.tipCents).default(0),
  /** As the customer saw it. */
  totalCents: cents,
  paymentMethod,
  /** With none, the customer pays the exact amount. */
  cashPayWithCents: cents.nullish(),
});
export type OrderRequest = z.input<typeof cart>;

type FulfillmentFields = Pick<z.output<typeof cart>, 'fulfillment' | 'addressId' | 'tipCents'>;

const withFulfillmentRules = <Schema extends z.ZodType<FulfillmentFields>>(schema: Schema) =>
  schema
    .refine(({ fulfillment, addressId }) => fulfillment === 'pickup' || Boolean(addressId), {
      path: ['addressId'],
      ...explained({ es: 'Elige una dirección', en: 'Choose an address' }),
    })
    .refine(({ fulfillment, tipCents }) => fulfillment !== 'pickup' || tipCents === 0, {
      path: ['tipCents'],
      ...explained({
        es: 'Un pedido para recoger no lleva propina',
        en: 'A pickup order has no tip',
      }),
    });

const quote = z
  .object({
    fulfillment: z.enum(fulfillments),
    allowsPickup: z.boolean(),
    /** At today's prices, without the lines that are unavailable. */
    subtotalCents: z.int(),
    deliveryFeeCents: cents,
    tipCents: cents,
    totalCents: z.int(),
    driverPayoutCents: z.int(),
    minOrderCents: cents,
    /** Both the store and the town take cards. */
    acceptsCard: z.boolean(),
    /** Null when the request's method is `card`. */
    cashTerms: cashTerms.nullable(),
    distanceMeters: z.int().nullable(),
    /** It never prevents the order. */
    driverAvailability: driverAvailability.nullable(),
    /** Empty when the order can be placed as it is. */
    changes: z.array(cartChange),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quote>;

const liveRoute = z.object({
  orderId: id,
  /** Null until a driver has the order and has reported a position, and near another customer. */
  driver: point.nullable(),
  seenAt: timestamp.nullable(),
  /** Where the line ends. With no driver, it runs from the store to the customer. */
  nextStop: z.enum(['store', 'customer']),
  /** Empty, with zero `meters` and `seconds`, while it could locate another customer. */
  line: encodedLine,
  meters: z.int(),
  seconds: z.int(),
  /** At the customer's door. Null while the driver's position is stale or the driver is stopped. */
  etaAt: timestamp.nullable(),
  /** For the customer: how many stops for others come before their door, if any. */
  stopsBefore: z.int().optional(),
  /** Present once the driver has stood still for several minutes. */
  stoppedSince: timestamp.optional(),
});
export type LiveRoute = z.infer<typeof liveRoute>;

export const rejectionForm = z.object({ reason: freeText(limits.reason) });

export const ratingForm = z.object({
  stars: z.int().min(1).max(5),
  comment: optionalText(limits.comment),
});

export const problemForm = z
  .object({
    reason: z.enum(Object.values(problemReasons).flat()),
    note: optionalText(limits.comment),
  })
  .refine(({ reason, note }) => reason !== 'other' || Boolean(note), {
    path: ['note'],
    ...explained({ es: 'Cuéntanos qué pasó', en: 'Tell us what happened' }),
  });

const action = <const Name extends string>(name: Name, summary: string) =>
  ({ method: 'post', path: `/orders/:id/${name}`, summary, reply: order }) as const;

export const orderRoutes = {
  quoteOrder: route({
    method: 'post',
    path: '/orders/quote',
    summary: 'Check a cart against the store as it is now',
    body: withFulfillmentRules(cart.partial({ totalCents: true, paymentMethod: true })),
    reply: quote,
  }),
  placeOrder: route({
    method: 'post',
    path: '/orders',
    summary: 'Place an order; repeating a key answers with the order that it placed',
    headers: z.object({ 'idempotency-key': idempotencyKey }),
    body: withFulfillmentRules(cart),
    reply: order,
    status: 201,
  }),
  resolveOrderKey: route({
    method: 'post',
    path: '/orders/resolve',
    summary: 'After a lost response: get the order that a key placed, or else revoke the key',
    headers: z.object({ 'idempotency-key': idempotencyKey }),
    reply: z.discriminatedUnion('status', [
      z.object({ status: z.literal('placed'), order }),
      z.object({ status: z.literal('revoked') }),
    ]),
  }),
  listOrders: route({
    method: 'get',
    path: '/orders',
    summary: "List the caller's orders, newest first; open ones come up to 500 a page",
    query: z.object({
      /** With none, the orders of every role that the caller holds. */
      role: role.optional(),
      /** `active` adds to `open` the cancelled orders whose return waits for the caller. */
      state: z.enum(['open', 'active', 'past']).optional(),
      cursor: id.optional(),
      /** Only the order that this key placed, if it did: for a phone that lost the answer. */
      idempotencyKey: idempotencyKey.optional(),
    }),
    reply: listOf(order),
  }),
  getOrder: route({ method: 'get', path: '/orders/:id', summary: 'Read an order', reply: order }),
  getOrderRoute: route({
    method: 'get',
    path: '/orders/:id/route',
    summary: "Read an open order's route line and driver position, as its customer or driver",
    reply: liveRoute.extend({ storeToCustomer: encodedLine }),
  }),

  acceptOrder: route({
    ...action('accept', 'Accept an order and start preparing it'),
    body: z.object({
      prepMinutes: z.int().min(limits.prepMinutes.min).max(limits.prepMinutes.max),
    }),
  }),
  rejectOrder: route({ ...action('reject', 'Reject an order'), body: rejectionForm }),
  extendOrder: route({
    ...action('extend', 'Promise the order 10 minutes later'),
    body: z.object({
      /** As the store saw them, which makes the call safe to repeat. */
      fromPrepMinutes: z.int().min(0).max(10_000).optional(),
    }),
  }),
  readyOrder: action('ready', 'Mark an order ready for pickup'),

  claimOrder: action('claim', 'Take an order as its driver; the first to ask wins'),
  releaseOrder: route({
    method: 'post',
    path: '/orders/:id/release',
    summary: 'Give an order back before pickup',
  }),
  pickUpOrder: action('pickup', 'Mark an order picked up'),
  reportNobodyAtDoor: route({
    ...action('nobody-at-door', 'Alert the customer and start the door timer'),
    body: z.object({
      /** `doorReportCount` as the driver saw it, so that a repeat after an answer is no new report. */
      fromReportCount: z.int().min(0).optional(),
    }),
  }),
  deliverOrder: route({
    ...action('deliver', 'Mark an order delivered'),
    body: z.object({
      /** Kept after giving change. A cash order requires it. */
      cashCollectedCents: cents.optional(),
      shortfallReason: optionalText(limits.reason),
      /** The phone's fix at the tap, or null with none. If absent, the driver's last fresh position. */
      position: point.nullish(),
    }),
  }),

  cancelOrder: action('cancel', 'Cancel an order that the store has not answered'),
  correctAddress: route({
    ...action('address', "Correct the order's address text or pin, until a door report"),
    body: addressForm.omit({ label: true }).partial(),
  }),
  answerDoor: action('answer-door', 'Tell the waiting driver that someone is coming'),
  rateOrder: route({ ...action('rating', 'Rate a delivered order, once'), body: ratingForm }),
  reportProblem: route({
    ...action('problems', 'Put a problem with the order before the operator'),
    body: problemForm,
  }),
  listOwnReports: route({
    method: 'get',
    path: '/orders/:id/problems',
    summary: "List the caller's own reports on an order, also after they have left it",
    reply: listOf(orderProblem),
  }),
};

export const orderRefusals = {
  cart_changed: { status: 409, es: '{summary}', en: '{summary}' },
  address_gone: {
    status: 404,
    es: 'Esa dirección ya no existe. Elige otra.',
    en: 'That address no longer exists. Choose another.',
  },
  address_changed: {
    status: 409,
    es: 'Tu dirección se editó en otro teléfono: {text}. Revísala antes de pedir.',
    en: 'Your address was edited on another phone: {text}. Check it before ordering.',
  },
  pay_with_too_high: {
    status: 400,
    es: 'Puedes pagar con hasta {maxCents}: no llevamos más cambio.',
    en: 'You can pay with up to {maxCents}: we carry no more change.',
  },
  pay_with_too_low: {
    status: 400,
    es: 'Debes pagar con al menos {totalCents}.',
    en: 'You must pay with at least {totalCents}.',
  },
  too_many_open_orders: {
    status: 409,
    es: 'Ya tienes {limit} pedidos en curso. Espera a que termine alguno.',
    en: 'You already have {limit} active orders. Wait for one to finish.',
  },
  key_reused: {
    status: 409,
    es: 'Tu pedido anterior sí se envió. Revísalo en Pedidos antes de hacer otro.',
    en: 'Your earlier order did go through. Check it in Orders before placing another.',
  },
  key_revoked: {
    status: 409,
    es: 'Ese intento de pedido ya se descartó. Haz tu pedido otra vez.',
    en: 'That attempt to order was discarded. Place your order again.',
  },
  order_moved_on: {
    status: 409,
    es: 'El pedido cambió y eso ya no se puede hacer.',
    en: 'The order has changed, so that can no longer be done.',
  },
  order_cancelled: { status: 409, es: 'El pedido se canceló.', en: 'The order was cancelled.' },
  too_late_to_cancel: {
    status: 409,
    es: 'La tienda ya aceptó tu pedido y no se puede cancelar.',
    en: 'The store has accepted your order, so it cannot be cancelled.',
  },
  not_ready_yet: {
    status: 409,
    es: 'La tienda aún no marca el pedido como listo.',
    en: 'The store has not marked the order ready yet.',
  },
  prep_too_long: {
    status: 409,
    es: 'Ya no se puede agregar más tiempo. Reporta un problema si no podrás terminarlo.',
    en: "No more time can be added. Report a problem if you can't finish it.",
  },
  confirm_cash: {
    status: 400,
    es: 'Confirma cuánto efectivo cobraste.',
    en: 'Confirm how much cash you collected.',
  },
  cash_over_total: {
    status: 400,
    es: 'Anota lo que te quedó después de dar el cambio: hasta {totalCents}.',
    en: 'Enter what you kept after giving change: at most {totalCents}.',
  },
  shortfall_needs_reason: {
    status: 400,
    es: 'Faltan {shortCents}. Explica qué pasó.',
    en: '{shortCents} is missing. Say what happened.',
  },
  pin_too_far: {
    status: 400,
    es: 'El pin debe quedar a {meters} m o menos de donde pediste, dentro de la zona de entrega.',
    en: 'The pin must stay within {meters} m of where you ordered, inside the delivery area.',
  },
  driver_at_door: {
    status: 409,
    es: 'Tu repartidor ya llegó a la dirección. Escríbele o llámale.',
    en: 'Your driver has already reached the address. Message or call them.',
  },
  not_at_door: {
    status: 409,
    es: 'Debes estar a menos de {meters} m del domicilio, con tu ubicación activa.',
    en: 'You must be within {meters} m of the address, with your location on.',
  },
  already_rated: {
    status: 409,
    es: 'Ya calificaste este pedido.',
    en: 'You have already rated this order.',
  },
  too_many_reports: {
    status: 429,
    es: 'Ya tenemos tus reportes de este pedido. Te contactaremos.',
    en: "We already have your reports on this order. We'll be in touch.",
  },
} satisfies RefusalTable;

export const orderServerEvents = {
  'order:changed': order,
  'order:gone': z
    .object({ orderId: id, version: z.int() })
    .describe('The driver no longer has this order'),
  'order:position': liveRoute.describe("The driver moved; sent to the order's customer and driver"),
} satisfies EventTable;
