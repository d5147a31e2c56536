import { foldText, type Bilingual } from '@huacal/contract';

export type Cell = string | number | boolean | Date | null;

export const columns = ['section', 'name', 'description', 'price', 'available'] as const;
export type Column = (typeof columns)[number];

export const columnTitles: Record<Column, Bilingual> = {
  section: { es: 'Sección', en: 'Section' },
  name: { es: 'Nombre', en: 'Name' },
  description: { es: 'Descripción', en: 'Description' },
  price: { es: 'Precio', en: 'Price' },
  available: { es: 'Disponible', en: 'Available' },
};

const PRODUCT = '(producto|articulo|platillo|product|item|dish)s?';

// "Costo" and "Precio de compra" are left out on purpose: they are what the store paid.
const MEANINGS: Record<Column, RegExp> = {
  section: /^(seccion(es)?|sections?|categorias?|category|departamento|department)$/,
  name: new RegExp(`^(nombres?( del? ${PRODUCT}| ${PRODUCT})?|(${PRODUCT} ?)?name|${PRODUCT})$`),
  description: new RegExp(`^(descripcion( del? ${PRODUCT})?|(${PRODUCT} )?description|detalles?)$`),
  price:
    /^(precios?( (de )?venta| (al )?publico| unitario)?|p (venta|publico|unitario)|((unit|sale|selling) )?prices?)$/,
  available: /^(disponibles?|disponibilidad|available|availability|in stock)$/,
};

const LONGEST_TITLE = 60;
export const ROWS_ABOVE_HEADER = 100;

export function columnOf(title: Cell | undefined): Column | undefined {
  if (typeof title !== 'string' || title.length > LONGEST_TITLE) {
    return undefined;
  }
  const words = foldText(title)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/ (mxn|(en )?pesos|si no|yes no|opcional|optional)$/, '');
  return columns.find(column => MEANINGS[column].test(words));
}

export const isHeader = (cells: Cell[]): boolean =>
  cells.some(cell => columnOf(cell) === 'price') && cells.some(cell => columnOf(cell) === 'name');

/** Titles and empty rows may come first. -1 when there is no header. */
export const headerIndexOf = (rows: Cell[][]): number =>
  rows.slice(0, ROWS_ABOVE_HEADER).findIndex(isHeader);
