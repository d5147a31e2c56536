import { bilingual } from './bilingual';

export const staff = bilingual(
  {
    title: 'Personal',
    pitch: 'Quién atiende contigo',
    scope:
      'Tu personal atiende pedidos, chat y llamadas, marca agotados y confirma efectivo. Precios, ajustes y cobros son solo tuyos.',
    empty: 'Aún no tienes personal',
    invited: 'Sin aceptar',
    invite: {
      action: 'Invitar a alguien',
      phone: 'Su celular',
      hint: 'No le enviamos SMS. Dile que entre a Huacal con ese número y acepte en Perfil.',
      send: 'Invitar',
    },
    remove: {
      action: 'Quitar a {{name}}',
      title: '¿Quitar a {{name}}?',
      member: 'Desde ahora no verá tus pedidos y su teléfono dejará de sonar.',
      invitation: 'Ya no podrá aceptar tu invitación.',
      confirm: 'Quitar',
    },
    invitation: {
      title: '{{store}} te invita a su personal',
      message:
        'Tu teléfono sonará con sus pedidos. La tienda, sus clientes y los repartidores verán tu nombre.',
      accept: 'Aceptar',
      decline: 'No, gracias',
    },
    leave: {
      action: 'Salir del personal',
      title: '¿Salir de {{store}}?',
      message: 'Dejarás de recibir sus pedidos. Para volver, necesitas otra invitación.',
      confirm: 'Salir',
    },
    menu: {
      subtitle: 'Apaga lo que se agote',
      empty: 'Aún no hay productos',
      emptyHint: 'Los agrega quien lleva la tienda.',
    },
    cash: {
      title: 'Efectivo',
      empty: 'Nada por confirmar',
      emptyHint: 'Cuando un repartidor entregue efectivo, cuéntalo y confírmalo aquí.',
      answeredBy: 'Respondió {{name}}',
    },
    closedByTimeouts: 'Hubo pedidos sin respuesta. Pide a quien lleva la tienda que la abra.',
    signOut: 'Este teléfono ya no sonará con los pedidos de la tienda.',
  },
  {
    title: 'Staff',
    pitch: 'Who works with you',
    scope:
      'Staff handle orders, chat and calls, mark what is sold out and confirm cash. Prices, settings and payouts are yours alone.',
    empty: 'No staff yet',
    invited: 'Not accepted yet',
    invite: {
      action: 'Invite someone',
      phone: 'Their mobile number',
      hint: 'We send no text. Tell them to open Huacal with that number and accept in Profile.',
      send: 'Invite',
    },
    remove: {
      action: 'Remove {{name}}',
      title: 'Remove {{name}}?',
      member: 'From now on they will not see your orders, and their phone will stop ringing.',
      invitation: 'They will no longer be able to accept your invitation.',
      confirm: 'Remove',
    },
    invitation: {
      title: '{{store}} invites you to its staff',
      message:
        'Your phone will ring for its orders. The store, its customers and drivers will see your name.',
      accept: 'Accept',
      decline: 'No, thanks',
    },
    leave: {
      action: 'Leave the staff',
      title: 'Leave {{store}}?',
      message: 'You will stop getting its orders. To come back, you need a new invitation.',
      confirm: 'Leave',
    },
    menu: {
      subtitle: 'Switch off what sells out',
      empty: 'No products yet',
      emptyHint: 'The owner adds them.',
    },
    cash: {
      title: 'Cash',
      empty: 'Nothing to confirm',
      emptyHint: 'When a driver hands over cash, count it and confirm it here.',
      answeredBy: 'Answered by {{name}}',
    },
    closedByTimeouts: 'Orders went unanswered. Ask the owner to open it.',
    signOut: "This phone will stop ringing for the store's orders.",
  },
);
