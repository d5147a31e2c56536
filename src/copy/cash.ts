import { bilingual } from './bilingual';

export const cash = bilingual(
  {
    newCustomer: 'Cliente nuevo',
    limitRises_one: 'Sube a {{limit}} con {{count}} entrega más.',
    limitRises_other: 'Sube a {{limit}} con {{count}} entregas más.',
    pickup: {
      offer:
        'Si quieres, paga {{amount}} a la tienda ahora y no tendrás que volver. La tienda lo confirma.',
      paidByYou: 'Pagaste {{amount}} a la tienda. Lo que cobres es tuyo.',
      paidToYou: 'El repartidor ya te pagó {{amount}}.',
      action: 'Ya me pagó {{amount}}',
      ask: '¿{{driver}} te pagó {{amount}}?',
      detail:
        'Ya no podrás modificar el pedido. Si no lo entrega, tendrás que devolverle el dinero.',
      confirm: 'Sí, tengo el efectivo',
    },
    debt: {
      driver: '{{name}} te debe {{amount}}',
      store: 'Le debes {{amount}} a {{name}}',
      detail: {
        driver:
          'Lo pagaste por el pedido #{{code}}. Si no te lo devuelve, te lo paga Huacal: ya cuenta en tu saldo.',
        store:
          'Te lo pagó por el pedido #{{code}}. Se descuenta del saldo de la tienda hasta que confirme que se lo devolviste.',
      },
      action: 'Ya me lo devolvió',
      ask: '¿{{name}} te devolvió {{amount}} en efectivo?',
      askDetail: 'Dejará de contar en tu saldo con Huacal.',
      done: 'Devolución anotada',
    },
    withdraw: {
      action: 'Me equivoqué',
      spoken: 'Me equivoqué: retirar la entrega de {{amount}} a {{store}}',
      ask: '¿Retirar la entrega de {{amount}}?',
      detail:
        'Ese efectivo cuenta como por liquidar. Después puedes registrar la cantidad correcta.',
      confirm: 'Retirar',
      done: 'Entrega retirada',
    },
    superseded: 'Hay una entrega más reciente. Huacal cerrará esta.',
    receipt: {
      action: 'Anotar',
      spoken: 'Anotar efectivo de {{driver}}',
      title: 'Anotar efectivo recibido',
      holding: 'Trae {{amount}} de tu tienda',
      amount: '¿Cuánto te dio?',
      hint: 'Para cuando el repartidor no puede registrarlo. No se puede deshacer.',
      record: 'Tengo el efectivo',
      recorded: 'Efectivo anotado',
    },
    history: {
      title: 'Historial de efectivo',
      none: 'Aún no hay entregas de efectivo',
      noneYet: 'Aquí quedará cada una, con su fecha y cómo terminó.',
      status: {
        pending: 'Por confirmar',
        confirmed: 'Confirmada',
        disputed: 'No coincide',
        settled: 'Resuelta',
        withdrawn: 'Retirada',
      },
      recordedBy: {
        driver: 'La anotó el repartidor · {{time}}',
        store: 'La anotó la tienda · {{time}}',
        platform: 'La anotó Huacal · {{time}}',
      },
      ruling: {
        store: 'Huacal resolvió que llegaron {{amount}} a la tienda.',
        platform: 'Huacal recibió {{amount}} y los sumó al saldo de la tienda.',
      },
    },
  },
  {
    newCustomer: 'New customer',
    limitRises_one: 'It rises to {{limit}} after {{count}} more delivery.',
    limitRises_other: 'It rises to {{limit}} after {{count}} more deliveries.',
    pickup: {
      offer:
        'If you like, pay the store {{amount}} now and save the trip back. The store confirms it.',
      paidByYou: 'You paid the store {{amount}}. What you collect is yours.',
      paidToYou: 'The driver has paid you {{amount}}.',
      action: 'They paid me {{amount}}',
      ask: 'Did {{driver}} pay you {{amount}}?',
      detail:
        "You won't be able to change the order. If they don't deliver it, you must pay them back.",
      confirm: 'Yes, I have the cash',
    },
    debt: {
      driver: '{{name}} owes you {{amount}}',
      store: 'You owe {{name}} {{amount}}',
      detail: {
        driver:
          "You paid it for order #{{code}}. If they don't pay it back, Huacal does: it already counts in your balance.",
        store:
          "They paid it for order #{{code}}. It comes off the store's balance until they confirm that you paid it back.",
      },
      action: 'They paid me back',
      ask: 'Did {{name}} pay you back {{amount}} in cash?',
      askDetail: 'It will no longer count in your balance with Huacal.',
      done: 'Repayment recorded',
    },
    withdraw: {
      action: 'I made a mistake',
      spoken: 'I made a mistake: withdraw the handover of {{amount}} to {{store}}',
      ask: 'Withdraw the handover of {{amount}}?',
      detail: 'That cash counts as held. You can then record the right amount.',
      confirm: 'Withdraw',
      done: 'Handover withdrawn',
    },
    superseded: 'There is a later handover. Huacal will close this one.',
    receipt: {
      action: 'Record',
      spoken: 'Record cash from {{driver}}',
      title: 'Record cash received',
      holding: "Holds {{amount}} of your store's cash",
      amount: 'How much did they give you?',
      hint: 'For when the driver cannot record it. It cannot be undone.',
      record: 'I have the cash',
      recorded: 'Cash recorded',
    },
    history: {
      title: 'Cash history',
      none: 'No cash handovers yet',
      noneYet: 'Each one will stay here, with its date and how it ended.',
      status: {
        pending: 'Awaiting store',
        confirmed: 'Confirmed',
        disputed: 'Disputed',
        settled: 'Settled',
        withdrawn: 'Withdrawn',
      },
      recordedBy: {
        driver: 'Recorded by the driver · {{time}}',
        store: 'Recorded by the store · {{time}}',
        platform: 'Recorded by Huacal · {{time}}',
      },
      ruling: {
        store: 'Huacal ruled that {{amount}} reached the store.',
        platform: "Huacal took {{amount}} and added it to the store's balance.",
      },
    },
  },
);
