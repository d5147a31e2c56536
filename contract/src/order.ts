import { z } from 'zod';
import { cents, id, role, timestamp, type Role } from './fields';
import { point } from './geo';
import { chosenOption } from './linePrice';
import { orderStatuses } from './orderStates';
import { openEnum } from './unknownValues';

export const vehicles = ['bike', 'motorbike', 'car'] as const;
export type Vehicle = (typeof vehicles)[number];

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

/** The last three are the standing rules. */
const cancelCause = z.enum([
  'customer',
  'timeout',
  'operator',
  'preparing_too_long',
  'no_driver',
  'nobody_at_door',
]);
export type CancelCause = z.infer<typeof cancelCause>;

export const problemReasons = {
  customer: ['late', 'wrong_items', 'damaged', 'not_delivered', 'wrong_charge', 'other'],
  store: ['out_of_stock', 'cannot_prepare', 'driver_missing', 'other'],
  driver: ['store_closed', 'long_wait', 'wrong_address', 'refuses_to_pay', 'breakdown', 'other'],
} as const satisfies Record<Role, readonly string[]>;
export type ProblemReason = (typeof problemReasons)[Role][number];

const orderItem = z.object({
  id,
  orderId: id,
  productId: id,
  nameSnapshot: z.string(),
  sectionName: z.string().default(''),
  /** Includes the options. With `grams`, it is the price of that weight. */
  unitPriceCents: cents,
  qty: z.int(),
  /** Both are null unless the product is sold by weight. */
  grams: z.int().nullable(),
  kiloPriceCents: cents.nullable(),
  note: z.string().nullable(),
  options: z.array(chosenOption),
});
export type OrderItem = z.infer<typeof orderItem>;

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
});
export type AddressSnapshot = z.infer<typeof addressSnapshot>;

const maybeTime = timestamp.nullable();

export const order = z
  .object({
    id,
    code: z.string().length(6),
    /** Rises with every change, so that a late event cannot undo a newer one. */
    version: z.int(),
    status: openEnum(orderStatuses),
    /** What the reader is to this order. An owner who orders from their own store is two things. */
    roles: z.array(role),

    customerId: id,
    storeId: id,
    driverId: id.nullable(),
    /** A name is null once its account is deleted. */
    customer: z.object({ name: z.string().nullable() }),
    store: orderStore,
    driver: z.object({ name: z.string().nullable(), vehicle: openEnum(vehicles) }).nullable(),
    /** For the customer, and for the driver while the order is open. */
    addressSnapshot: addressSnapshot.nullable(),
    /** The neighbourhood, which everyone on the order sees. */
    area: z.string().nullable(),
    distanceMeters: z.int(),
    items: z.array(orderItem),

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
    refundedCents: cents,

    prepMinutes: z.int().nullable(),
    /** The store's deadline for accepting. */
    answerBy: timestamp,
    /** When the store said that it would be ready. */
    promisedAt: maybeTime,
    etaAt: maybeTime,
    /** Set while the driver waits at an unanswered door; the order is cancelled when it passes. */
    doorDeadlineAt: maybeTime,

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

    rejectReason: z.string().nullable(),
    cancelCause: cancelCause.nullable(),
    /** The operator's own words. */
    cancelReason: z.string().nullable(),
    rating: z.object({ stars: z.int(), comment: z.string().nullable() }).nullable(),
    hasOpenProblem: z.boolean(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof order>;
