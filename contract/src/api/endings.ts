import { z } from 'zod';
import { id, optionalText, timestamp } from '../fields';
import { limits } from '../limits';
import { order } from '../order';
import { disputeForm } from './money';
import { listOf, route, type RefusalTable } from './route';

const release = z
  .object({
    orderId: id,
    code: z.string(),
    /** `order_ended`: it ended before the driver had collected it from another. */
    cause: z.enum(['silent_driver', 'operator', 'order_ended']),
    bag: z.enum(['never_held', 'to_hand_over', 'handed_over']),
    /** Present while `bag` is `to_hand_over`. */
    newDriverName: z.string().nullable(),
    releasedAt: timestamp,
  })
  .meta({ id: 'Release' });
export type Release = z.infer<typeof release>;

export const endingRoutes = {
  reportCannotPrepare: route({
    method: 'post',
    path: '/orders/:id/cannot-prepare',
    summary: 'As the store, have an accepted order cancelled before pickup',
    body: z.object({ reason: optionalText(limits.reason) }),
    reply: order,
  }),
  stopWaitingForDriver: route({
    method: 'post',
    path: '/orders/:id/stop-waiting',
    summary: 'As the customer or the store, have an overdue order with no driver cancelled',
    reply: order,
  }),
  reportRefusalToPay: route({
    method: 'post',
    path: '/orders/:id/refused-to-pay',
    summary: 'At the door of a cash order, have it cancelled and start its return',
    reply: order,
  }),
  giveUpAtDoor: route({
    method: 'post',
    path: '/orders/:id/give-up',
    summary: 'Once the door timer has run out, have the order cancelled and start its return',
    reply: order,
  }),

  listReleases: route({
    method: 'get',
    path: '/drivers/me/releases',
    summary: 'List the orders that were taken from the caller in the last 12 hours, newest first',
    reply: listOf(release),
  }),

  handBackReturn: route({
    method: 'post',
    path: '/orders/:id/return/hand-back',
    summary: 'As the driver, record that the goods are back at the store',
    reply: order,
  }),
  confirmReturn: route({
    method: 'post',
    path: '/orders/:id/return/confirm',
    summary: 'As the store, confirm having the goods, which earns the driver the return fee',
    reply: order,
  }),
  disputeReturn: route({
    method: 'post',
    path: '/orders/:id/return/dispute',
    summary: 'As the store, put before the operator that the goods are missing or incomplete',
    body: disputeForm,
    reply: order,
  }),
};

export const endingErrors = {
  too_early_to_give_up: {
    status: 409,
    es: 'Aún no se puede cancelar. Espera {minutes} min más.',
    en: 'It cannot be cancelled yet. Wait {minutes} more min.',
  },
  driver_found: {
    status: 409,
    es: 'Un repartidor ya tomó el pedido, así que sigue en pie.',
    en: 'A driver has taken the order, so it goes ahead.',
  },
  no_door_timer: {
    status: 409,
    es: 'No hay una espera en curso. Si nadie abre, avisa primero al cliente.',
    en: 'No wait is running. If nobody opens, alert the customer first.',
  },
  nothing_to_collect: {
    status: 409,
    es: 'Este pedido se paga con tarjeta. No hay nada que cobrar.',
    en: 'This order is paid by card. There is nothing to collect.',
  },
  no_open_return: {
    status: 409,
    es: 'Este pedido no tiene una devolución pendiente.',
    en: 'This order has no open return.',
  },
  no_food_to_settle: {
    status: 409,
    es: 'Solo se decide sobre la comida de un pedido aceptado y luego cancelado, y una sola vez.',
    en: 'Food is settled once, and only for an order that was accepted and then cancelled.',
  },
  driver_never_had_food: {
    status: 409,
    es: 'Ningún repartidor recogió ese pedido.',
    en: 'No driver picked that order up.',
  },
  no_late_delivery: {
    status: 409,
    es: 'Ese pedido no se marcó como entregado después de cancelarse.',
    en: 'That order was not marked delivered after its cancellation.',
  },
  card_still_settling: {
    status: 409,
    es: 'El banco aún no termina con la tarjeta de ese pedido. Intenta de nuevo en un momento.',
    en: "The bank has not finished with that order's card yet. Try again in a moment.",
  },
} satisfies RefusalTable;
