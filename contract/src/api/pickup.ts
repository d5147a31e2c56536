import { z } from 'zod';
import { cents } from '../fields';
import { order } from '../order';
import { route, type RefusalTable } from './route';

export const pickupRoutes = {
  switchToPickup: route({
    method: 'post',
    path: '/orders/:id/switch-to-pickup',
    summary: 'As the customer, collect an order that has no driver; it loses its fee and tip',
    reply: order,
  }),
  markCollected: route({
    method: 'post',
    path: '/orders/:id/collected',
    summary: 'As the store, close a ready pickup order as delivered',
    body: z.object({
      /** Kept after giving change; the total if absent. The store bears any shortfall. */
      cashCollectedCents: cents.optional(),
    }),
    reply: order,
  }),
  reportNotCollected: route({
    method: 'post',
    path: '/orders/:id/not-collected',
    summary: 'As the store, have a pickup order cancelled once its `collectBy` has passed',
    reply: order,
  }),
};

export const pickupErrors = {
  pickup_not_offered: {
    status: 409,
    es: 'Esta tienda solo entrega a domicilio.',
    en: 'This store only delivers.',
  },
  order_is_pickup: {
    status: 409,
    es: 'El cliente recoge este pedido en la tienda.',
    en: 'The customer is collecting this order at the store.',
  },
  order_is_delivery: {
    status: 409,
    es: 'Este pedido es a domicilio: lo entrega un repartidor.',
    en: 'This order is for delivery: a driver hands it over.',
  },
} satisfies RefusalTable;
