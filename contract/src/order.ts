import { z } from 'zod';
import { cents, id, role, timestamp } from './fields';
import { point } from './geo';
import { orderItem } from './orderItem';
import { fulfillments, orderStatuses } from './orderStates';
import { orderCorrection, orderProblem } from './problems';
import { openEnum } from './unknownValues';

export const vehicles = ['bike', 'motorbike', 'car'] as const;
export type Vehicle = (typeof vehicles)[number];

/** Of the online drivers in reach of a store: one is free or nearly so, all are busy, or none. */
export const driverAvailability = z.enum(['available', 'busy', 'none']);
export type DriverAvailability = z.infer<typeof driverAvailability>;

export const paymentMethod = z.enum(['cash', 'card']);
export type PaymentMethod = z.infer<typeof paymentMethod>;

const paymentStatus = openEnum([
  'pending',
  'authorized',
  'captured',
  'refunded',
  'failed',
  'voided',
  'cash_due',
  'cash_collected',
]);
export type PaymentStatus = z.infer<typeof paymentStatus>;

const cancelCause = z.enum([
  'customer',
  'timeout',
  'operator',
  'delivery_reversed',
  // The standing rules, by timer.
  'preparing_too_long',
  'no_driver',
  'nobody_at_door',
  // The standing rules, on request. Both `gave_up` causes are for lack of a driver.
  'cannot_prepare',
  'customer_gave_up',
  'store_gave_up',
  'customer_withdrew',
  'refused_to_pay',
  'not_collected',
]);
export type CancelCause = z.infer<typeof cancelCause>;

/** The name and address are those at placing. The point follows the store while the order is open. */
const orderStore = z.object({
  id,
  name: z.string(),
  category: z.enum(['restaurant', 'grocery', 'pharmacy', 'other']),
  logoUrl: z.string().nullable(),
  addressText: z.string().nullable(),
  ...point.shape,
});

const addressSnapshot = z.object({
  label: z.string(),
  text: z.string(),
  reference: z.string().nullable(),
  ...point.shape,
  /** The pin at placing. Present once the customer has corrected the address. */
  originalPin: point.optional(),
});
export type AddressSnapshot = z.infer<typeof addressSnapshot>;

const orderReturn = z.object({
  /** `reported_delivered`: the driver says that the customer has the goods. */
  status: z.enum([
    'returning',
    'handed_back',
    'disputed',
    'reported_delivered',
    'received',
    'lost',
  ]),
  /** What the platform owes the driver once `status` is `received`. */
  feeCents: cents,
});
export type OrderReturn = z.infer<typeof orderReturn>;

const releaseCause = z.enum(['driver', 'silent_driver', 'operator']);
export type ReleaseCause = z.infer<typeof releaseCause>;

const maybeTime = timestamp.nullable();

export const order = z
  .object({
    id,
    code: z.string().length(6),
    /** Rises with every change, so that a late event cannot undo a newer one. */
    version: z.int(),
    status: openEnum(orderStatuses),
    fulfillment: openEnum(fulfillments).default('delivery'),
    /** The store's current setting, which lets the customer switch to pickup. */
    storeAllowsPickup: z.boolean(),
    /** What the reader is to this order. An owner who orders from their own store is two things. */
    roles: z.array(role),

    customerId: id,
    storeId: id,
    driverId: id.nullable(),
    /** A name is null once its account is deleted. */
    customer: z.object({ name: z.string().nullable() }),
    /** At placing, the customer had never had an order delivered. */
    isNewCustomer: z.boolean(),
    store: orderStore,
    driver: z
      .object({
        name: z.string().nullable(),
        vehicle: openEnum(vehicles),
        /** Only for the customer, while the order is open. */
        plate: z.string().nullable(),
      })
      .nullable(),
    /** Why the order last lost its driver before pickup. */
    releaseCause: releaseCause.nullable(),
    /** For the driver: where they collect the bag from the driver whom they replace. */
    transfer: point.extend({ driverName: z.string().nullable() }).nullable(),
    /** For the customer, and for the driver while the order is open. */
    addressSnapshot: addressSnapshot.nullable(),
    /** The neighbourhood, which everyone on the order sees. */
    area: z.string().nullable(),
    distanceMeters: z.int(),
    /** Includes the lines that the store removed, with `qty` 0. */
    items: z.array(orderItem),
    /** A line has a pending proposal, so Ready and pickup must wait. */
    awaitsReplacement: z.boolean(),
    /** Until then the customer may withdraw, as amendments removed over half of the subtotal. */
    withdrawalDeadlineAt: maybeTime,

    paymentMethod,
    paymentStatus,
    subtotalCents: cents,
    deliveryFeeCents: cents,
    tipCents: cents,
    totalCents: cents,
    driverPayoutCents: cents,
    commissionBasisPoints: z.int(),
    commissionCents: cents,
    storeNetCents: cents,
    cashPayWithCents: cents.nullable(),
    changeCents: cents.nullable(),
    cashCollectedCents: cents.nullable(),
    /**
     * `applied`: the driver has paid the store the subtotal, and keeps all that the customer pays.
     * `lapsed`: a driver had paid, and then the order was cancelled or left them.
     */
    pickupPayment: z.enum(['applied', 'lapsed']).nullable(),
    /** What the customer has got back. */
    refundedCents: cents,
    /** Refunds that the card gateway has yet to pay. */
    refundPendingCents: cents.default(0),
    /** Refunds that the operator has yet to pay by hand. */
    refundOwedCents: cents.default(0),
    /** The part of a cash shortfall that the operator made up. */
    shortfallAllowedCents: cents.default(0),
    corrections: z.array(orderCorrection),

    prepMinutes: z.int().nullable(),
    /** The store's deadline for accepting. */
    answerBy: timestamp,
    /** When the store said that it would be ready. */
    promisedAt: maybeTime,
    etaAt: maybeTime,
    /** No driver is in reach, so `etaAt` is only a lower bound. */
    isEtaEarliest: z.boolean(),
    /** The arrival time that was promised at accept. Past it, the order is late. */
    etaAtAccept: maybeTime,
    /** These two sort the stops of one driver's orders; see `listStops`. */
    pickupRank: z.number().default(0),
    dropoffRank: z.number().default(1),
    /** Set once a pickup order is ready. Past it, the store may cancel it as not collected. */
    collectBy: maybeTime,
    /** Set while the driver waits at an unanswered door. Once it passes, they may give up. */
    doorDeadlineAt: maybeTime,
    /** How often the driver has reported nobody at the door. An answer stops only the first timer. */
    doorReportCount: z.int().default(0),
    /** The customer has answered the report whose timer is running. */
    isDoorAnswered: z.boolean().default(false),

    createdAt: timestamp,
    placedAt: timestamp,
    acceptedAt: maybeTime,
    preparingAt: maybeTime,
    readyAt: maybeTime,
    claimedAt: maybeTime,
    pickedUpAt: maybeTime,
    deliveredAt: maybeTime,
    rejectedAt: maybeTime,
    cancelledAt: maybeTime,

    /** The store's own words, also when it could not prepare an accepted order. */
    rejectReason: z.string().nullable(),
    cancelCause: cancelCause.nullable(),
    /** The operator's own words. */
    cancelReason: z.string().nullable(),
    /** Present on an order that was cancelled after pickup. */
    return: orderReturn.nullable(),
    /** Who bears the food of a cancelled order, and what the store is paid for it. */
    foodDecision: z
      .object({ bearer: z.enum(['platform', 'store', 'driver']), paidCents: cents })
      .nullable(),
    /** Delivered arrived after the cancellation, and the operator has yet to rule on it. */
    isDeliveryUnderReview: z.boolean(),
    rating: z.object({ stars: z.int(), comment: z.string().nullable() }).nullable(),
    hasOpenProblem: z.boolean(),
    /** The reader's own reports, and the problems that concern their goods or money. */
    problems: z.array(orderProblem),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof order>;
