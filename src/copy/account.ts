import { bilingual } from './bilingual';

export const account = bilingual(
  {
    tab: {
      NearbyStores: 'Inicio',
      OrderHistory: 'Pedidos',
      Kitchen: 'Pedidos',
      MenuEditor: 'Menú',
      Payouts: 'Cobros',
      Offers: 'Disponibles',
      ActiveDelivery: 'Entrega',
      Earnings: 'Ganancias',
      Account: 'Perfil',
    },
    failure: {
      storeUnlisted: 'Esta tienda no está en Huacal por ahora.',
      unreachable: 'No hay conexión con Huacal. Revisa tu señal.',
      unexpected: 'Algo salió mal. Intenta de nuevo.',
    },
    role: { label: 'Usar Huacal como', customer: 'Cliente', store: 'Tienda', driver: 'Repartidor' },
    heading: { work: 'Trabaja con Huacal', privacy: 'Privacidad' },
    details: {
      title: 'Nombre y correo',
      noEmail: 'Sin correo',
      saved: 'Guardamos tus datos',
      phone: 'Entras con el {{phone}}. Nadie en tus pedidos ve tu número.',
    },
    addresses: 'Direcciones',
    card: 'Tarjeta',
    language: 'Idioma',
    privacy: 'Aviso de privacidad',
    apply: {
      store: { invite: 'Registrar mi tienda', pitch: 'Vende a todo el pueblo', mine: 'Mi tienda' },
      driver: {
        invite: 'Quiero repartir',
        pitch: 'Envío y propina son tuyos',
        mine: 'Repartidor',
      },
    },
    approval: {
      pending: 'En revisión',
      approved: 'Aprobada',
      refused: 'Rechazada',
      suspended: 'Suspendida',
    },
    approvalNote: {
      pending: 'Estamos revisando tu solicitud. Aquí verás la respuesta.',
      refused: 'Corrige tu solicitud y envíala otra vez.',
      suspended: 'Para aclararlo, escribe a {{contact}}.',
    },
    reason: 'Motivo: {{reason}}',
    notices: {
      title: 'Notificaciones',
      orderUpdates: { label: 'Avance de mis pedidos', detail: 'Aceptado, en camino y entregado' },
      chat: { label: 'Mensajes', detail: 'Lo que te escriben en un pedido' },
      offers: { label: 'Pedidos disponibles', detail: 'Mientras estás en línea' },
      always: 'Siempre te avisamos si el repartidor está en tu puerta.',
      alwaysForStore:
        'Siempre te avisamos de un pedido nuevo en tu tienda, y si el repartidor está en tu puerta.',
      system: 'Sonido y permisos',
      systemDetail: 'En los ajustes del teléfono',
    },
    signOut: {
      action: 'Cerrar sesión',
      title: '¿Cerrar sesión?',
      message: 'Tu cuenta sale de este teléfono. Para volver, te enviaremos un código.',
      store:
        'Este teléfono ya no sonará con los pedidos. Si nadie más atiende, cierra tu tienda antes.',
      driver: 'Dejarás de recibir pedidos y de compartir tu ubicación.',
      unsent_one: 'Tu tienda tiene 1 cambio sin enviar. Se perderá.',
      unsent_other: 'Tu tienda tiene {{count}} cambios sin enviar. Se perderán.',
      confirm: 'Salir',
    },
    deletion: {
      action: 'Eliminar mis datos',
      title: {
        plain: '¿Eliminar tus datos?',
        blocked: 'Tienes un pedido en curso',
        moneyOwed: 'Aún hay dinero pendiente',
      },
      message:
        'Borraremos tu nombre, número, correo, direcciones, mensajes y tarjeta. No se puede deshacer.',
      store: 'Tu tienda dejará de aparecer.',
      confirm: 'Eliminar',
      blocked: 'Podrás eliminar tus datos en cuanto termine.',
      moneyOwed:
        'Solo el operador conservará tu nombre y número hasta saldarlo, {{days}} días como máximo.',
      confirmAnyway: 'Eliminar igual',
      done: 'Eliminamos tus datos',
    },
  },
  {
    tab: {
      NearbyStores: 'Home',
      OrderHistory: 'Orders',
      Kitchen: 'Orders',
      MenuEditor: 'Menu',
      Payouts: 'Payouts',
      Offers: 'Available',
      ActiveDelivery: 'Delivery',
      Earnings: 'Earnings',
      Account: 'Profile',
    },
    failure: {
      storeUnlisted: 'This store is not on Huacal at the moment.',
      unreachable: 'Cannot reach Huacal. Check your signal.',
      unexpected: 'Something went wrong. Try again.',
    },
    role: { label: 'Use Huacal as', customer: 'Customer', store: 'Store', driver: 'Driver' },
    heading: { work: 'Work with Huacal', privacy: 'Privacy' },
    details: {
      title: 'Name and e-mail',
      noEmail: 'No e-mail',
      saved: 'Your details are saved',
      phone: 'You sign in with {{phone}}. Nobody on your orders sees your number.',
    },
    addresses: 'Addresses',
    card: 'Card',
    language: 'Language',
    privacy: 'Privacy notice',
    apply: {
      store: { invite: 'Register my store', pitch: 'Sell to the whole town', mine: 'My store' },
      driver: { invite: 'Become a driver', pitch: 'The fee and the tip are yours', mine: 'Driver' },
    },
    approval: {
      pending: 'In review',
      approved: 'Approved',
      refused: 'Refused',
      suspended: 'Suspended',
    },
    approvalNote: {
      pending: 'We are reviewing your application. The answer will show here.',
      refused: 'Correct your application and send it again.',
      suspended: 'To clear it up, contact {{contact}}.',
    },
    reason: 'Reason: {{reason}}',
    notices: {
      title: 'Notifications',
      orderUpdates: { label: 'My orders’ progress', detail: 'Accepted, on the way, delivered' },
      chat: { label: 'Messages', detail: 'What people write on an order' },
      offers: { label: 'Available orders', detail: 'While you are online' },
      always: 'We always tell you when the driver is at your door.',
      alwaysForStore:
        'We always tell you of a new order at your store, and when the driver is at your door.',
      system: 'Sound and permissions',
      systemDetail: 'In the phone’s settings',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message: 'Your account leaves this phone. To come back, we will text you a code.',
      store:
        'This phone will stop ringing for orders. If nobody else answers them, close your store first.',
      driver: 'You will stop getting orders and sharing your location.',
      unsent_one: 'Your store has 1 unsent change. It will be lost.',
      unsent_other: 'Your store has {{count}} unsent changes. They will be lost.',
      confirm: 'Sign out',
    },
    deletion: {
      action: 'Request data deletion',
      title: {
        plain: 'Delete your data?',
        blocked: 'You have an active order',
        moneyOwed: 'Money is still owed',
      },
      message:
        'We will erase your name, number, e-mail, addresses, messages and card. This cannot be undone.',
      store: 'Your store will no longer be listed.',
      confirm: 'Delete',
      blocked: 'You can delete your data as soon as it ends.',
      moneyOwed:
        'Only the operator keeps your name and number until it is settled, {{days}} days at most.',
      confirmAnyway: 'Delete anyway',
      done: 'Your data was deleted',
    },
  },
);
