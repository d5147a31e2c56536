import type { Bilingual } from '@huacal/contract';

const es = {
  category: { restaurant: 'Comida', grocery: 'Abarrotes', pharmacy: 'Farmacia', other: 'Tienda' },
  weekday: {
    mon: 'Lunes',
    tue: 'Martes',
    wed: 'Miércoles',
    thu: 'Jueves',
    fri: 'Viernes',
    sat: 'Sábado',
    sun: 'Domingo',
  },
  open: 'Abierto',
  closed: 'Cerrado',
  allDay: 'Todo el día',
  today: 'Horario de hoy',
  soldOut: 'Agotado',
  openApp: 'Pedir en la app',
  install: 'Instala la app:',
  requestApp: (contact: string) => `¿No tienes la app? Pídela a ${contact}`,
  storeSummary: (town: string) => `Mira el menú y pide a domicilio en ${town}.`,
  listTitle: (town: string) => `Tiendas de ${town}`,
  listSummary: 'Comida, abarrotes y farmacia, hasta tu puerta.',
  noStores: 'Aún no hay tiendas. Vuelve pronto.',
  allStores: 'Ver todas las tiendas',
  notFound: 'No encontramos esta página',
  notFoundHint:
    'Puede que el enlace esté incompleto, o que la tienda no esté disponible por ahora.',
  previous: 'Anterior',
  next: 'Siguiente',
  page: (pageNumber: number, pageCount: number) => `Página ${pageNumber} de ${pageCount}`,
  taxIncluded: 'Precios en pesos mexicanos, con impuestos incluidos.',
  privacy: 'Aviso de privacidad',
  printHint:
    'Para imprimirlo o guardarlo como PDF, abre el menú de tu navegador y elige Compartir, Imprimir.',
};

const en: typeof es = {
  category: { restaurant: 'Restaurant', grocery: 'Grocery', pharmacy: 'Pharmacy', other: 'Store' },
  weekday: {
    mon: 'Monday',
    tue: 'Tuesday',
    wed: 'Wednesday',
    thu: 'Thursday',
    fri: 'Friday',
    sat: 'Saturday',
    sun: 'Sunday',
  },
  open: 'Open',
  closed: 'Closed',
  allDay: 'All day',
  today: 'Today’s hours',
  soldOut: 'Sold out',
  openApp: 'Order in the app',
  install: 'Install the app:',
  requestApp: contact => `Don’t have the app? Ask ${contact} for it`,
  storeSummary: town => `See the menu and order for delivery in ${town}.`,
  listTitle: town => `Stores in ${town}`,
  listSummary: 'Food, groceries and medicine, to your door.',
  noStores: 'There are no stores yet. Come back soon.',
  allStores: 'See all stores',
  notFound: 'We couldn’t find this page',
  notFoundHint: 'The link may be incomplete, or the store may be unavailable for now.',
  previous: 'Previous',
  next: 'Next',
  page: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
  taxIncluded: 'Prices are in Mexican pesos, tax included.',
  privacy: 'Privacy notice',
  printHint: 'To print it or save it as a PDF, open your browser’s menu and choose Share, Print.',
};

export type Copy = typeof es;

export const COPY: Bilingual<Copy> = { es, en };
