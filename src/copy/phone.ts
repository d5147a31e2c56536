import { bilingual } from './bilingual';

export const phone = bilingual(
  {
    title: '¿Teléfono listo?',
    summary: 'Revisa que suenen los pedidos',
    warning: 'Podrías perder pedidos',
    review: 'Revisar teléfono',
    passing: 'Bien',
    checks: {
      notifications: {
        label: 'Avisos',
        problem: 'Huacal no puede avisarte.',
        advice: 'Activa sus notificaciones.',
        action: 'Ajustar avisos',
      },
      alarmChannel: {
        label: 'Alarma de pedidos',
        problem: 'La alarma de pedidos está apagada.',
        advice: 'Actívala en los ajustes de notificaciones.',
        action: 'Ajustar alarma',
      },
      alarmVolume: {
        label: 'Volumen de alarma',
        problem: 'El volumen de alarma está muy bajo.',
        advice: 'Súbelo. Suena aunque el teléfono esté en silencio.',
        action: 'Ajustar volumen',
      },
      battery: {
        label: 'Batería',
        problem: 'El ahorro de batería puede cerrar Huacal.',
        advice: 'Busca Huacal en la lista de todas las apps y quítale la restricción.',
        action: 'Ajustar batería',
      },
      location: { label: 'Ubicación' },
    },
    test: {
      title: 'Pedido de prueba',
      body: 'Así suena un pedido nuevo.',
      instructions: 'Toca el botón y bloquea el teléfono. Debe sonar en {{seconds}} segundos.',
      iphone: {
        store:
          'Un iPhone solo suena con Huacal en pantalla y sin el modo silencio. Bloqueado, recibe un SMS. Toca el botón: debe sonar en {{seconds}} segundos.',
        driver:
          'Ponte en línea, quita el modo silencio, toca el botón y bloquea el teléfono. Debe sonar en {{seconds}} segundos.',
      },
      start: 'Hacer la prueba',
      stop: 'Detener la prueba',
      waiting: 'El pedido de prueba viene en camino.',
      ringing: 'Debe estar sonando ahora.',
      finished: '¿Sonó a tiempo? Si no, revisa los ajustes de arriba y apaga “No molestar”.',
      failed: 'El pedido de prueba no llegó. Revisa tu conexión y los ajustes de arriba.',
    },
  },
  {
    title: 'Is this phone ready?',
    summary: 'Check that orders will ring',
    warning: 'You could miss orders',
    review: 'Check this phone',
    passing: 'OK',
    checks: {
      notifications: {
        label: 'Alerts',
        problem: 'Huacal cannot alert you.',
        advice: 'Turn on its notifications.',
        action: 'Alert settings',
      },
      alarmChannel: {
        label: 'Order alarm',
        problem: 'The order alarm is turned off.',
        advice: 'Turn it on in the notification settings.',
        action: 'Alarm settings',
      },
      alarmVolume: {
        label: 'Alarm volume',
        problem: 'The alarm volume is too low.',
        advice: 'Turn it up. It sounds even with the phone on silent.',
        action: 'Volume settings',
      },
      battery: {
        label: 'Battery',
        problem: 'The battery saver can close Huacal.',
        advice: 'Find Huacal in the list of all apps and remove its restriction.',
        action: 'Battery settings',
      },
      location: { label: 'Location' },
    },
    test: {
      title: 'Test order',
      body: 'This is how a new order sounds.',
      instructions: 'Tap the button and lock the phone. It should ring in {{seconds}} seconds.',
      iphone: {
        store:
          'An iPhone rings only with Huacal on screen and silent mode off. Locked, it gets an SMS. Tap the button: it should ring in {{seconds}} seconds.',
        driver:
          'Go online, turn off silent mode, tap the button and lock the phone. It should ring in {{seconds}} seconds.',
      },
      start: 'Start the test',
      stop: 'Stop the test',
      waiting: 'The test order is on its way.',
      ringing: 'It should be ringing now.',
      finished:
        'Did it ring on time? If not, check the settings above and turn off Do Not Disturb.',
      failed: 'The test order did not arrive. Check your connection and the settings above.',
    },
  },
);
