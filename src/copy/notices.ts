import { bilingual } from './bilingual';

export const notices = bilingual(
  {
    alarm: {
      title_one: 'Un pedido espera tu respuesta',
      title_other: '{{count}} pedidos esperan tu respuesta',
      body: 'Responde antes de las {{time}}.',
    },
    background: {
      call: { title: 'Llamada en curso', body: 'Toca para volver a la llamada.' },
      delivering: { title: 'Entrega en curso', body: 'Compartes tu ubicación con el cliente.' },
      online: { title: 'Estás en línea', body: 'Usamos tu ubicación para ofrecerte pedidos.' },
      store: { title: 'Atentos a tu tienda', body: 'El teléfono sonará con cada pedido nuevo.' },
      order: { title: 'Pedido en curso', body: 'Te avisaremos de cada paso.' },
      testOrder: { title: 'Prueba en curso', body: 'El teléfono sonará en unos segundos.' },
    },
    resume: { title: 'Huacal se detuvo', body: 'Ábrelo para seguir recibiendo pedidos.' },
    pending: {
      door: 'Tu repartidor te espera afuera',
      newOrder_one: 'Tu tienda tiene un pedido nuevo',
      newOrder_other: 'Tu tienda tiene {{count}} pedidos nuevos',
      replacement: 'La tienda te propone un cambio',
      withdrawal: 'Tu pedido cambió mucho. Revísalo',
      collect: 'Tu pedido te espera en la tienda',
      return_one: 'Tienes una devolución por confirmar',
      return_other: 'Tienes {{count}} devoluciones por confirmar',
      delivery: 'Tienes una entrega pendiente',
      approved: { store: 'Ya puedes entrar a tu tienda', driver: 'Ya puedes repartir' },
    },
    refused: {
      title: 'Notificaciones apagadas',
      message: 'No te avisaremos de tus pedidos con el teléfono bloqueado.',
    },
  },
  {
    alarm: {
      title_one: 'An order awaits your answer',
      title_other: '{{count}} orders await your answer',
      body: 'Answer before {{time}}.',
    },
    background: {
      call: { title: 'Call in progress', body: 'Tap to return to the call.' },
      delivering: { title: 'Active delivery', body: 'The customer can see your location.' },
      online: { title: 'You are online', body: 'We use your location to offer you orders.' },
      store: { title: 'Watching your store', body: 'The phone will ring with each new order.' },
      order: { title: 'Order under way', body: 'We will tell you at each step.' },
      testOrder: { title: 'Test under way', body: 'The phone will ring in a few seconds.' },
    },
    resume: { title: 'Huacal has stopped', body: 'Open it to keep receiving orders.' },
    pending: {
      door: 'Your driver is waiting outside',
      newOrder_one: 'Your store has a new order',
      newOrder_other: 'Your store has {{count}} new orders',
      replacement: 'The store suggests a replacement',
      withdrawal: 'Your order changed a lot. Review it',
      collect: 'Your order is waiting at the store',
      return_one: 'You have a return to confirm',
      return_other: 'You have {{count}} returns to confirm',
      delivery: 'You have a delivery to finish',
      approved: { store: 'Your store is ready for you', driver: 'You can now deliver' },
    },
    refused: {
      title: 'Notifications are off',
      message: 'We cannot tell you about your orders while the phone is locked.',
    },
  },
);
