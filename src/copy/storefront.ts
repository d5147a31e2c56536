import { bilingual } from './bilingual';

export const storefront = bilingual(
  {
    sale: {
      toggle: 'En oferta',
      hint: 'Tus clientes ven tachado el precio normal.',
      price: 'Precio de oferta',
      was: 'antes {{price}}',
    },
    options: {
      open: 'Agotar una opción',
      soldOut_one: '{{count}} opción agotada',
      soldOut_other: '{{count}} opciones agotadas',
      hint: 'Apaga lo que se acabó. Nadie podrá pedirlo hasta que lo enciendas.',
    },
    offlineSearch:
      'Sin conexión: buscamos solo en las tiendas y los menús guardados en tu teléfono.',
    unlisted: {
      title: 'Tu tienda aún no aparece',
      message: 'Los clientes la verán cuando tenga al menos un producto.',
      action: 'Agregar productos',
    },
    link: {
      share: 'Compartir esta tienda',
      shareOwn: 'Compartir mi tienda',
      shareOwnHint: 'Manda tu menú por WhatsApp',
      message: 'Mira el menú de {{name}} y pide por Huacal: {{url}}',
      poster: 'Cartel con código QR',
      posterHint: 'Imprímelo para tu mostrador',
    },
  },
  {
    sale: {
      toggle: 'On sale',
      hint: 'Customers see the regular one struck through.',
      price: 'Sale price',
      was: 'was {{price}}',
    },
    options: {
      open: 'Switch off an option',
      soldOut_one: '{{count}} option sold out',
      soldOut_other: '{{count}} options sold out',
      hint: 'Switch off what has run out. Nobody can order it until you switch it on.',
    },
    offlineSearch: 'No connection: we searched only the stores and menus saved on your phone.',
    unlisted: {
      title: 'Your store is not listed yet',
      message: 'Customers will see it once it has at least one product.',
      action: 'Add products',
    },
    link: {
      share: 'Share this store',
      shareOwn: 'Share my store',
      shareOwnHint: 'Send your menu on WhatsApp',
      message: 'See the menu of {{name}} and order on Huacal: {{url}}',
      poster: 'QR code poster',
      posterHint: 'Print it for your counter',
    },
  },
);
