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
    },
    refused: {
      title: 'Notifications are off',
      message: 'We cannot tell you about your orders while the phone is locked.',
    },
  },
);
