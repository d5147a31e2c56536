import { bilingual } from './bilingual';

export const cancellation = bilingual(
  {
    cannotPrepare: {
      action: 'No puedo prepararlo',
      title: 'Cancelar #{{code}}',
      message: 'Avisaremos al cliente y al repartidor. No hay venta ni comisión.',
      confirm: 'Cancelar pedido',
    },
    noDriver: {
      banner: 'Ningún repartidor ha tomado el pedido. Seguimos buscando.',
      action: 'Dejar de esperar',
      title: '¿Cancelar el pedido?',
      customer: 'No se entregará, y no pagas nada.',
      store: 'Avisaremos al cliente. Te quedas con los productos, sin venta ni comisión.',
      confirm: 'Sí, cancelar',
      keep: 'Seguir esperando',
    },
    refusal: {
      action: 'No quieren pagar',
      title: '¿No quieren pagar?',
    },
    giveUp: {
      action: 'Dejar de esperar',
      title: '¿Irte sin entregar?',
    },
    startReturn: {
      message:
        'El pedido se cancela y lo devuelves a {{store}}. Cuando lo confirmen, ganas {{amount}}.',
      confirm: 'Cancelar y devolverlo',
      keep: 'Seguir con la entrega',
    },
    release: {
      title: 'El #{{code}} ya no está a tu cargo',
      cause: {
        silent_driver: 'Tu teléfono dejó de enviar tu ubicación, así que lo ofrecimos a otros.',
        operator: 'Huacal lo pasó a otro repartidor.',
        order_ended: 'Terminó antes de que lo recibieras.',
      },
      bag: {
        never_held: 'Ya no hay que recogerlo.',
        to_hand_over: 'Espera donde estás y dáselo a {{name}}, que va hacia ti.',
        handed_over: 'El otro repartidor ya lo tiene.',
      },
      money: 'El envío y la propina son de quien lo entrega.',
    },
    lostDriver: {
      driver: 'El repartidor soltó el pedido. Buscamos otro.',
      silent_driver: 'Perdimos la señal del repartidor. Buscamos otro.',
      operator: 'Huacal retiró al repartidor. Buscamos otro.',
    },
    handBack: {
      action: 'Ya lo devolví',
      title: '¿La tienda ya tiene el pedido?',
      message: 'Pediremos a {{store}} que confirme el #{{code}}.',
      confirm: 'Sí, ya lo tiene',
    },
    return: {
      tag: 'Devolución',
      confirm: 'Ya lo tengo',
      confirmTitle: '¿Tienes todo el #{{code}}?',
      confirmMessage: 'Esto cierra la devolución y no se puede deshacer.',
      confirmSend: 'Sí, lo tengo',
      dispute: 'No volvió completo',
      disputeTitle: '¿Qué falta del #{{code}}?',
      disputeMessage: 'Avisaremos al repartidor, y Huacal lo revisará.',
      disputeNote: 'Detalles (opcional)',
      disputeSend: 'Reportar',
      outcome: {
        received: 'El #{{code}} volvió a tu tienda',
        lost: 'Huacal resolvió que el #{{code}} no volvió',
        reported_delivered: 'El repartidor dice que sí entregó el #{{code}}',
        delivered: 'El #{{code}} cuenta como entregado',
      },
    },
  },
  {
    cannotPrepare: {
      action: 'I cannot prepare it',
      title: 'Cancel #{{code}}',
      message: 'We will tell the customer and the driver. There is no sale and no commission.',
      confirm: 'Cancel order',
    },
    noDriver: {
      banner: 'No driver has taken the order. We are still looking.',
      action: 'Stop waiting',
      title: 'Cancel the order?',
      customer: 'It will not be delivered, and you pay nothing.',
      store: 'We will tell the customer. You keep the goods, with no sale and no commission.',
      confirm: 'Yes, cancel',
      keep: 'Keep waiting',
    },
    refusal: {
      action: 'They will not pay',
      title: 'Will they not pay?',
    },
    giveUp: {
      action: 'Stop waiting',
      title: 'Leave without delivering?',
    },
    startReturn: {
      message:
        'The order is cancelled and you take it back to {{store}}. Once they confirm it, you earn {{amount}}.',
      confirm: 'Cancel and take it back',
      keep: 'Keep the delivery',
    },
    release: {
      title: '#{{code}} is no longer yours to deliver',
      cause: {
        silent_driver: 'Your phone stopped sending your location, so we offered it to others.',
        operator: 'Huacal passed it on to another driver.',
        order_ended: 'It ended before you collected it.',
      },
      bag: {
        never_held: 'It no longer needs picking up.',
        to_hand_over: 'Wait where you are and give it to {{name}}, who is on the way.',
        handed_over: 'The other driver has it now.',
      },
      money: 'The fee and the tip go to whoever delivers it.',
    },
    lostDriver: {
      driver: 'The driver gave the order up. We are finding another.',
      silent_driver: 'We lost the driver’s signal. We are finding another.',
      operator: 'Huacal took the driver off the order. We are finding another.',
    },
    handBack: {
      action: 'Handed back',
      title: 'Does the store have the order?',
      message: 'We will ask {{store}} to confirm #{{code}}.',
      confirm: 'Yes, it does',
    },
    return: {
      tag: 'Return',
      confirm: 'I have it back',
      confirmTitle: 'Do you have all of #{{code}}?',
      confirmMessage: 'This closes the return, and cannot be undone.',
      confirmSend: 'Yes, I do',
      dispute: 'Not all came back',
      disputeTitle: 'What is missing from #{{code}}?',
      disputeMessage: 'We will tell the driver, and Huacal will look into it.',
      disputeNote: 'Details (optional)',
      disputeSend: 'Report it',
      outcome: {
        received: '#{{code}} is back at your store',
        lost: 'Huacal ruled that #{{code}} did not come back',
        reported_delivered: 'The driver says #{{code}} was delivered',
        delivered: '#{{code}} counts as delivered',
      },
    },
  },
);
