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
    },
  },
);
