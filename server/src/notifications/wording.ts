import {
  formatPesos,
  type Bilingual,
  type Language,
  type Notice,
  type NoticeKind,
} from '@huacal/contract';
import { addCause, type CauseData } from './causeWording';

export interface StoredNotice extends Omit<Notice, 'title' | 'body'> {
  /** A notice shows on a locked phone, so it holds no name, address or typed text. */
  facts: { code?: string; minutes?: number; amountCents?: number } & CauseData;
  language: Language;
}

type Words = Bilingual<[title: string, body: string]>;

/** A role that is not named gets the kind's own words. */
const WORDING: Record<NoticeKind, Words & Partial<Record<Notice['role'], Words>>> = {
  order_placed: {
    es: ['Pedido nuevo', 'Ábrelo para aceptarlo o rechazarlo.'],
    en: ['New order', 'Open it to accept or reject it.'],
  },
  order_accepted: {
    es: ['Pedido aceptado', 'Ya lo están preparando. Estará listo en {minutes} min.'],
    en: ['Order accepted', 'It is being prepared and will be ready in {minutes} min.'],
  },
  order_delayed: {
    es: ['Pedido con retraso', 'La tienda necesita {minutes} min más.'],
    en: ['Order running late', 'The store needs {minutes} more min.'],
  },
  order_amended: {
    es: ['Pedido modificado', 'El nuevo total es {amount}.'],
    en: ['Order changed', 'The new total is {amount}.'],
  },
  order_mostly_removed: {
    es: ['Falta más de la mitad', 'Nuevo total: {amount}. Tienes {minutes} min para cancelar.'],
    en: ['Over half is missing', 'New total: {amount}. You have {minutes} min to cancel.'],
  },
  replacement_proposed: {
    es: ['Se acabó un producto', 'La tienda propone otro. Responde en {minutes} min.'],
    en: ['An item ran out', 'The store offers another. Answer in {minutes} min.'],
  },
  replacement_accepted: {
    es: ['Cambio aceptado', 'Prepara el producto que propusiste.'],
    en: ['Replacement accepted', 'Prepare the item that you offered.'],
  },
  replacement_declined: {
    es: ['Cambio no aceptado', 'El pedido sigue sin ese producto.'],
    en: ['Replacement not accepted', 'The order goes on without that item.'],
  },
  order_ready: {
    es: ['Pedido listo', 'Solo falta que lo recoja un repartidor.'],
    en: ['Order ready', 'It is waiting for a driver to pick it up.'],
    driver: {
      es: ['Pedido listo', 'Ya puedes recogerlo en la tienda.'],
      en: ['Order ready', 'You can pick it up at the store.'],
    },
  },
  ready_to_collect: {
    es: ['Pedido listo', 'Ya puedes recogerlo en la tienda.'],
    en: ['Order ready', 'You can collect it at the store.'],
  },
  switched_to_pickup: {
    es: ['El cliente lo recoge', 'Pasará a tu tienda. Ya no irá un repartidor.'],
    en: ['The customer will collect it', 'They are coming to your store. No driver will come.'],
  },
  order_picked_up: {
    es: ['Pedido en camino', 'El repartidor ya lo recogió.'],
    en: ['Order on its way', 'The driver has picked it up.'],
  },
  order_delivered: {
    es: ['Pedido entregado', 'El cliente ya lo recibió.'],
    en: ['Order delivered', 'The customer has received it.'],
    customer: {
      es: ['Pedido entregado', '¡Gracias! Cuéntanos cómo estuvo.'],
      en: ['Order delivered', 'Thank you! Tell us how it was.'],
    },
  },
  order_rejected: {
    es: ['Pedido rechazado', 'No se te cobrará nada.'],
    en: ['Order rejected', 'You will not be charged.'],
  },
  order_cancelled: {
    es: ['Pedido cancelado', 'Ábrelo para ver el motivo.'],
    en: ['Order cancelled', 'Open it to see why.'],
    store: {
      es: ['Pedido cancelado', 'Ya no lo prepares ni lo entregues.'],
      en: ['Order cancelled', 'Do not prepare it or hand it over.'],
    },
    driver: {
      es: ['Pedido cancelado', 'Ya no hay que entregarlo.'],
      en: ['Order cancelled', 'It no longer needs delivering.'],
    },
  },
  order_timed_out: {
    es: ['Pedido cancelado', 'La tienda no respondió. Sin cargo.'],
    en: ['Order cancelled', 'The store did not answer. No charge.'],
    store: {
      es: ['Pedido cancelado', 'Se acabó el tiempo para responder.'],
      en: ['Order cancelled', 'The time to answer ran out.'],
    },
  },
  driver_assigned: {
    es: ['Repartidor asignado', 'Ya va hacia la tienda.'],
    en: ['Driver assigned', 'They are heading to the store.'],
    driver: {
      es: ['Tienes una entrega', 'Huacal te asignó este pedido.'],
      en: ['You have a delivery', 'Huacal assigned you this order.'],
    },
  },
  driver_released: {
    es: ['Buscando repartidor', 'El anterior ya no puede llevar el pedido.'],
    en: ['Looking for a driver', 'The last one can no longer take the order.'],
    driver: {
      es: ['Entrega retirada', 'Este pedido ya no está a tu cargo.'],
      en: ['Delivery withdrawn', 'This order is no longer yours to deliver.'],
    },
  },
  bag_to_hand_over: {
    es: ['Pedido reasignado', 'Espera ahí: otro repartidor va por él.'],
    en: ['Order reassigned', 'Stay put: another driver is coming.'],
  },
  driver_changed: {
    es: ['Cambio de repartidor', 'Otro repartidor va por el pedido y lo entregará.'],
    en: ['New driver', 'Another driver is taking the order over.'],
    driver: {
      es: ['Tienes una entrega', 'Recógela con el repartidor que la lleva.'],
      en: ['You have a delivery', 'Collect it from the driver who has it.'],
    },
  },
  address_corrected: {
    es: ['Dirección corregida', 'El cliente la cambió. Revisa el pin y la referencia.'],
    en: ['Address corrected', 'The customer changed it. Check the pin and the reference.'],
  },
  nobody_at_door: {
    es: ['Tu repartidor llegó', 'Te espera {minutes} min en la puerta.'],
    en: ['Your driver is here', 'They will wait {minutes} min.'],
  },
  customer_answered: {
    es: ['El cliente respondió', 'Sigue con la entrega.'],
    en: ['The customer answered', 'Carry on with the delivery.'],
  },
  return_handed_back: {
    es: ['Pedido devuelto', '¿Ya lo tienes? Confírmalo en Pedidos.'],
    en: ['Order handed back', 'Do you have it? Confirm it in Orders.'],
  },
  return_received: {
    es: ['Devolución confirmada', 'Quedó anotado que el pedido volvió a la tienda.'],
    en: ['Return confirmed', 'The order is on record as back at the store.'],
    driver: {
      es: ['Devolución confirmada', 'Huacal te debe {amount} por el viaje.'],
      en: ['Return confirmed', 'Huacal owes you {amount} for the trip.'],
    },
  },
  return_disputed: {
    es: ['Devolución en revisión', 'La tienda dice que no recibió todo. Huacal lo revisará.'],
    en: ['Return disputed', 'The store says it did not get it all back. Huacal will look into it.'],
  },
  return_lost: {
    es: ['Devolución cerrada', 'Huacal resolvió que el pedido no volvió a la tienda.'],
    en: ['Return closed', 'Huacal ruled that the order did not get back to the store.'],
  },
  food_settled: {
    es: ['Decisión sobre los productos', 'Abre el pedido para ver quién los paga.'],
    en: ['Decision on the goods', 'Open the order to see who pays for them.'],
  },
  delivery_under_review: {
    es: ['Entrega en revisión', 'El repartidor dice que sí lo entregó. Huacal lo revisará.'],
    en: ['Delivery under review', 'The driver says it was delivered. Huacal will look into it.'],
  },
  delivery_booked: {
    es: ['Entrega confirmada', 'Huacal quitó la cancelación: cuenta como entregado.'],
    en: ['Delivery confirmed', 'Huacal lifted the cancellation: it counts as delivered.'],
  },
  offer_nearby: {
    es: ['Pedido cerca de ti', 'Ganas {amount} por entregarlo.'],
    en: ['Order near you', 'Earn {amount} for delivering it.'],
  },
  orders_waiting: {
    es: ['Hay pedidos esperando', 'Faltan repartidores. Ponte en línea si puedes salir.'],
    en: ['Orders are waiting', 'Drivers are short. Go online if you can deliver.'],
  },
  problem_reported: {
    es: ['Problema reportado', 'Huacal ya está avisado.'],
    en: ['Problem reported', 'Huacal has been told.'],
  },
  problem_resolved: {
    es: ['Problema atendido', 'Ábrelo para ver la respuesta.'],
    en: ['Problem handled', 'Open it to read the answer.'],
  },
  payment_failed: {
    es: ['No pudimos cobrar', 'Revisa tu tarjeta en Perfil.'],
    en: ['Payment failed', 'Check your card in Profile.'],
  },
  void_failed: {
    es: ['Dinero aún retenido', 'Tu banco no ha liberado {amount}. Huacal ya está avisado.'],
    en: [
      'A hold remains on your card',
      'Your bank has not released {amount}. Huacal has been told.',
    ],
  },
  refund_owed: {
    es: ['Reembolso aprobado', 'Te debemos {amount}.'],
    en: ['Refund approved', 'We owe you {amount}.'],
  },
  refund_issued: {
    es: ['Reembolso', 'Te devolvimos {amount}.'],
    en: ['Refund', 'We refunded you {amount}.'],
  },
  refund_charged: {
    es: ['Reembolso a tu cargo', 'Descontamos {amount} de tu saldo por un reembolso al cliente.'],
    en: [
      'Refund charged to you',
      'We took {amount} off your balance for a refund to the customer.',
    ],
  },
  missed_call: {
    es: ['Llamada perdida', 'Te llamaron por este pedido.'],
    en: ['Missed call', 'Someone called you about this order.'],
  },
  chat_message: {
    es: ['Mensaje nuevo', 'Abre el chat para leerlo.'],
    en: ['New message', 'Open the chat to read it.'],
  },
  store_approved: {
    es: ['Tienda aprobada', 'Ya puedes abrir y recibir pedidos.'],
    en: ['Store approved', 'You can open and take orders.'],
  },
  store_refused: {
    es: ['Solicitud de tienda rechazada', 'Ve el motivo en Perfil.'],
    en: ['Store application refused', 'See why in Profile.'],
  },
  store_suspended: {
    es: ['Tienda suspendida', 'Ve el motivo en Perfil.'],
    en: ['Store suspended', 'See why in Profile.'],
  },
  store_closed: {
    es: ['Cerramos tu tienda', 'Hubo pedidos sin respuesta. Ábrela cuando puedas atender.'],
    en: ['We closed your store', 'Orders went unanswered. Open it when you are ready.'],
  },
  staff_removed: {
    es: ['Ya no estás en el personal', 'Los pedidos de la tienda ya no llegarán a este teléfono.'],
    en: ['You are no longer on the staff', "The store's orders will no longer reach this phone."],
  },
  driver_approved: {
    es: ['Ya puedes repartir', 'Ponte en línea para ver pedidos.'],
    en: ['You can start delivering', 'Go online to see orders.'],
  },
  driver_refused: {
    es: ['Solicitud de repartidor rechazada', 'Ve el motivo en Perfil.'],
    en: ['Driver application refused', 'See why in Profile.'],
  },
  driver_suspended: {
    es: ['Repartos suspendidos', 'Ve el motivo en Perfil.'],
    en: ['Deliveries suspended', 'See why in Profile.'],
  },
  handover_recorded: {
    es: ['Entrega de efectivo', '¿Recibiste {amount}? Confírmalo en Cobros.'],
    en: ['Cash handover', 'Did you receive {amount}? Confirm it in Payouts.'],
  },
  handover_confirmed: {
    es: ['Efectivo confirmado', 'Quedaron liquidados {amount}.'],
    en: ['Cash confirmed', '{amount} is settled.'],
  },
  handover_disputed: {
    es: ['El efectivo no coincide', 'Huacal revisará la entrega de {amount}.'],
    en: ['The cash does not match', 'Huacal will look into the handover of {amount}.'],
  },
  handover_withdrawn: {
    es: ['Entrega de efectivo retirada', 'El repartidor retiró la de {amount}.'],
    en: ['Cash handover withdrawn', 'The driver withdrew the one of {amount}.'],
  },
  handover_settled: {
    es: ['Entrega de efectivo resuelta', 'Huacal anotó {amount} como entregados.'],
    en: ['Cash handover settled', 'Huacal recorded {amount} as handed over.'],
  },
  pickup_paid: {
    es: [
      'Pedido ya pagado',
      'Cuentan los {amount} que te pagó el repartidor. No se los devuelvas.',
    ],
    en: ['Order already paid', "The driver's {amount} counts again. Do not pay it back."],
    driver: {
      es: ['Pago confirmado', 'Pagaste {amount} a la tienda. Lo que cobres al cliente es tuyo.'],
      en: ['Payment confirmed', 'You paid the store {amount}. What the customer pays is yours.'],
    },
  },
  pickup_debt: {
    es: ['Devuelve el efectivo', 'Le debes al repartidor los {amount} que te pagó.'],
    en: ['Pay the cash back', 'You owe the driver the {amount} that they paid you.'],
    driver: {
      es: ['La tienda te debe', 'Pídele los {amount} que pagaste y confírmalo en Ganancias.'],
      en: ['The store owes you', 'Ask for the {amount} that you paid, and confirm it in Earnings.'],
    },
  },
  cash_reminder: {
    es: [
      'Efectivo por entregar',
      'Aún traes {amount} de pedidos anteriores. Llévalos a las tiendas.',
    ],
    en: [
      'Cash to hand over',
      'You still hold {amount} from earlier orders. Take it to the stores.',
    ],
  },
  cash_limit_changed: {
    es: ['Límite de efectivo', 'Ahora puedes traer hasta {amount}.'],
    en: ['Cash limit', 'You can now carry up to {amount}.'],
  },
  cash_turned_off: {
    es: ['Efectivo desactivado', 'Hubo pedidos que no recibiste. Comunícate con Huacal.'],
    en: ['Cash turned off', 'There were orders that you did not receive. Contact Huacal.'],
  },
  cash_restored: {
    es: ['Efectivo activado', 'Ya puedes volver a pagar en efectivo.'],
    en: ['Cash turned on', 'You can pay in cash again.'],
  },
  payout_recorded: {
    es: ['Pago registrado', 'Huacal registró un pago de {amount}.'],
    en: ['Payment recorded', 'Huacal recorded a payment of {amount}.'],
  },
  payment_requested: {
    es: ['Tienes un pago pendiente', 'Debes {amount} a Huacal. Ábrelo para ver cómo pagar.'],
    en: ['You have a payment to make', 'You owe Huacal {amount}. Open this to see how to pay.'],
  },
  payment_reminder: {
    es: ['Recordatorio de pago', 'Huacal aún no registra tu pago de {amount}.'],
    en: ['Payment reminder', 'Huacal has not yet recorded your payment of {amount}.'],
  },
  clabe_changed: {
    es: ['Tienes una CLABE nueva', 'Si no la pusiste tú, corrígela en Perfil y avísanos.'],
    en: ['You have a new CLABE', 'If you did not enter it, correct it in Profile and tell us.'],
  },
  balance_adjusted: {
    es: ['Ajuste de saldo', 'Huacal ajustó tu saldo en {amount}.'],
    en: ['Balance adjusted', 'Huacal adjusted your balance by {amount}.'],
  },
};

export function wordNotice({ id, kind, role, orderId, facts, language }: StoredNotice): Notice {
  const [title, body] = (WORDING[kind][role] ?? WORDING[kind])[language];
  return {
    id,
    kind,
    role,
    orderId,
    title: facts.code ? `${title} #${facts.code}` : title,
    body: addCause(body, { role, language, ...facts })
      .replace('{minutes}', String(facts.minutes))
      .replace('{amount}', () => formatPesos(facts.amountCents ?? 0)),
  };
}

export function formatSmsBody(notification: StoredNotice): string {
  const { title, body } = wordNotice(notification);
  return `Huacal: ${title}. ${body}`;
}
