import { z } from 'zod';
import { cents, id, timestamp } from '../fields';
import { order } from '../order';
import { handover, handoverForm } from './money';
import { listOf, route, type RefusalTable } from './route';

const pickupDebt = handover
  .pick({
    id: true,
    driverId: true,
    driverName: true,
    storeId: true,
    storeName: true,
    amountCents: true,
  })
  .extend({ orderId: id, orderCode: z.string(), paidAt: timestamp })
  .meta({
    id: 'PickupDebt',
    description: 'Cash that a driver paid a store for an order that they did not deliver',
  });
export type PickupDebt = z.infer<typeof pickupDebt>;

export const cashRoutes = {
  listHandovers: route({
    method: 'get',
    path: '/handovers',
    summary: "List the handovers of the caller, or of the caller's store, newest first",
    query: z.object({ cursor: id.optional() }),
    reply: listOf(handover),
  }),
  withdrawHandover: route({
    method: 'post',
    path: '/handovers/:id/withdraw',
    summary: 'Withdraw, as the driver, a handover that is pending or disputed',
    reply: handover,
  }),
  recordCashReceived: route({
    method: 'put',
    path: '/stores/:id/handovers/:hid',
    summary: 'Record, as the store, cash that a driver handed over without recording it',
    body: handoverForm.extend({
      driverId: id,
      /** What the store saw the driver holding. If that has changed, nothing is recorded. */
      expectedHeldCents: z.int().optional(),
    }),
    reply: handover,
  }),

  confirmPickupPayment: route({
    method: 'post',
    path: '/orders/:id/pickup-payment',
    summary: "Confirm, as the store, that the order's driver paid its subtotal. This ends amending",
    body: z.object({ driverId: id, amountCents: cents }),
    reply: order,
  }),
  listPickupDebts: route({
    method: 'get',
    path: '/pickup-debts',
    summary: "List the payments at pickup that are owed to the caller, or by the caller's store",
    reply: listOf(pickupDebt),
  }),
  confirmPickupRepayment: route({
    method: 'post',
    path: '/pickup-debts/:id/repaid',
    summary: 'Confirm, as the driver, that the store gave the cash back',
  }),
};

export const cashErrors = {
  handover_withdrawn: {
    status: 409,
    es: 'El repartidor retiró esta entrega de efectivo.',
    en: 'The driver withdrew this handover.',
  },
  handover_superseded: {
    status: 409,
    es: 'Ese efectivo ya está en una entrega posterior. En esta pudo haber {limitCents} como máximo.',
    en: 'That cash is in a later handover already. This one can have held {limitCents} at most.',
  },
  handover_pending: {
    status: 409,
    es: 'El repartidor ya registró una entrega de {amountCents}. Respóndela primero.',
    en: 'The driver has recorded a handover of {amountCents}. Answer it first.',
  },
  held_cash_changed: {
    status: 409,
    es: 'Ahora trae {heldCents}. Cierra y revisa el historial: puede que ya esté anotado.',
    en: 'They now hold {heldCents}. Close this and check the history: it may be recorded already.',
  },
  pickup_payment_differs: {
    status: 409,
    es: 'Cambió el repartidor o el importe de este pedido. Revísalo antes de confirmar.',
    en: "This order's driver or amount has changed. Check it before you confirm.",
  },
  paid_at_pickup: {
    status: 409,
    es: 'Un repartidor ya pagó este pedido, así que no se puede modificar.',
    en: 'A driver has paid for this order, so it can no longer be changed.',
  },
  pickup_debt_closed: {
    status: 409,
    es: 'La tienda ya no te debe esto en efectivo. Revisa tu saldo en Ganancias.',
    en: 'The store no longer owes you this in cash. Check your balance in Earnings.',
  },
  not_a_lost_order: {
    status: 409,
    es: 'No es un pedido en efectivo que se perdió en la puerta o que nadie recogió.',
    en: 'That is not a cash order that was lost at the door or never collected.',
  },
  too_many_cancellations: {
    status: 429,
    es: 'Cancelaste varios pedidos seguidos. Podrás pedir de nuevo en {minutes} min.',
    en: 'You have cancelled several orders in a row. You can order again in {minutes} min.',
  },
  too_many_reports_today: {
    status: 429,
    es: 'Ya tenemos {limit} reportes tuyos del último día. Para algo más, escribe a {contact}.',
    en: 'We have {limit} reports of yours from the last day. For anything more, contact {contact}.',
  },
} satisfies RefusalTable;
