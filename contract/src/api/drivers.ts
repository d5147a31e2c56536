import { z } from 'zod';
import { cents, id, timestamp } from '../fields';
import { point } from '../geo';
import { order, vehicles } from '../order';
import { openEnum } from '../unknownValues';
import { identityForm } from './identity';
import { listOf, route, type EventTable, type RefusalTable } from './route';

const vehicle = openEnum(vehicles);

const driver = z
  .object({
    userId: id,
    approved: z.boolean(),
    online: z.boolean(),
    /** Has an order in hand. */
    isBusy: z.boolean(),
    vehicle,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    lastSeenAt: timestamp.nullable(),
  })
  .meta({ id: 'Driver' });
export type Driver = z.infer<typeof driver>;

/** An order as drivers see it before accepting: no name and no exact address. */
const offer = order
  .pick({
    id: true,
    code: true,
    status: true,
    store: true,
    area: true,
    distanceMeters: true,
    promisedAt: true,
    paymentMethod: true,
    subtotalCents: true,
    totalCents: true,
    cashPayWithCents: true,
    changeCents: true,
    deliveryFeeCents: true,
    tipCents: true,
    driverPayoutCents: true,
  })
  .extend({
    /** From the driver, in a straight line. */
    metersToStore: z.int(),
    itemCount: z.int(),
    /** At most three, and none for a pharmacy. */
    largestLines: z.array(z.object({ name: z.string(), qty: z.int(), grams: z.int().nullable() })),
    /** What it adds to the route of a driver who has orders in hand. */
    addedMinutes: z.int().nullable(),
    /** The planner's cost for this driver. Lower comes first. */
    rank: z.int(),
    /** True for at most one offer, which comes before all others. */
    isRecommended: z.boolean(),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offer>;

const offerList = listOf(offer).extend({
  /** Why there can be no offers at all. `on_delivery`: the driver has no room for another order. */
  paused: z.enum(['not_approved', 'offline', 'no_position', 'on_delivery']).nullable(),
  /** Cash orders that are left out because they would take the driver past the limit. */
  heldBack: z.object({ count: z.int(), cashHeldCents: z.int(), limitCents: cents }).nullable(),
});
export type OfferList = z.infer<typeof offerList>;

export const driverRoutes = {
  applyAsDriver: route({
    method: 'post',
    path: '/drivers',
    summary: 'Apply to be a driver, or apply again after a refusal',
    body: identityForm.extend({ vehicle }),
    reply: driver,
    status: 201,
  }),
  getDriver: route({
    method: 'get',
    path: '/drivers/me',
    summary: "Read the caller's driver record",
    reply: driver,
  }),
  updateDriver: route({
    method: 'patch',
    path: '/drivers/me',
    summary: 'Go online or offline, report a position or change vehicle',
    body: z
      .object({ online: z.boolean(), vehicle, ...point.shape })
      .partial()
      .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), { path: ['lng'] }),
    reply: driver,
  }),
  listOffers: route({
    method: 'get',
    path: '/drivers/me/offers',
    summary: 'List the orders that the driver may take, best first',
    reply: offerList,
  }),
};

export const driverRefusals = {
  order_taken: { status: 409, es: 'Lo tomó otro repartidor', en: 'Taken by another driver' },
  owner_cannot_drive: {
    status: 409,
    es: 'Una cuenta con tienda no puede ser también de repartidor.',
    en: 'An account with a store cannot also be a driver.',
  },
  driver_not_approved: {
    status: 403,
    es: 'Tu cuenta de repartidor no está aprobada.',
    en: 'The driver account is not approved.',
  },
  driver_offline: {
    status: 409,
    es: 'Ponte en línea, con tu ubicación activa, para aceptar pedidos.',
    en: 'Go online, with your location on, to accept orders.',
  },
  driver_busy: {
    status: 409,
    es: 'No caben más pedidos en ese vehículo. Termina una entrega primero.',
    en: 'That vehicle has no room for more orders. Finish a delivery first.',
  },
  order_off_route: {
    status: 409,
    es: 'Ya no te queda de paso: un pedido llegaría más de {minutes} min tarde.',
    en: 'It no longer fits your route: an order would arrive more than {minutes} min late.',
  },
  own_order: {
    status: 403,
    es: 'Nadie puede repartir su propio pedido.',
    en: 'Nobody can deliver their own order.',
  },
  store_out_of_reach: {
    status: 409,
    es: 'La tienda está a más de {km} km de ti.',
    en: 'The store is more than {km} km from you.',
  },
  cash_limit_reached: {
    status: 409,
    es: 'Con este pedido llevarías más de {limitCents} en efectivo. Liquida con las tiendas primero.',
    en: 'This order would take you past {limitCents} in cash. Hand cash over to the stores first.',
  },
} satisfies RefusalTable;

export const driverServerEvents = {
  'offers:changed': z
    .object({ offer: offer.optional(), removedId: id.optional(), isTaken: z.boolean().optional() })
    .describe('An offer came, changed or went. With no field, list the offers again'),
  'offer:recommended': z
    .object({ orderId: id })
    .describe('The planner recommends this offer to the driver'),
} satisfies EventTable;

export const driverClientEvents = {
  'driver:position': point.describe('Every 10 s while online, and every 5 s on a delivery'),
} satisfies EventTable;
