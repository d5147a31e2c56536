import { limits, type Bilingual, type ImportRowNote, type Language } from '@huacal/contract';

export interface RowLocation {
  /** As the spreadsheet numbers it. */
  row: number;
  /** Given when several sheets were read. */
  sheet?: string;
}

export interface RowNote extends RowLocation {
  cause: Bilingual;
}

/** The rows that give no product. Each row of a file is a product, a variant or one of these. */
export interface RowNotes {
  faults: RowNote[];
  omitted: RowNote[];
}

export class RowError extends Error {
  constructor(readonly reason: Bilingual) {
    super(reason.en);
  }
}

const MAX_QUOTED_LENGTH = 40;

export function truncateText(text: string): string {
  const letters = [...text.slice(0, 2 * MAX_QUOTED_LENGTH + 1)];
  return letters.length > MAX_QUOTED_LENGTH
    ? `${letters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : text;
}

const quote = (text: string) => `"${truncateText(text)}"`;

const formatRowLocation = ({ row, sheet }: RowLocation) => (sheet ? `${row} (${sheet})` : row);

export const causes = {
  brokenQuotes: {
    es: 'tiene comillas (") sin pareja.',
    en: 'it has an unpaired quotation mark (").',
  },
  extraCells: {
    es: 'tiene más celdas que el encabezado. Pon entre comillas los textos y precios que llevan coma.',
    en: 'it has more cells than the header. Put quotation marks around text and prices that hold a comma.',
  },
  noName: { es: 'falta el nombre.', en: 'the name is missing.' },
  noPrice: (name: string) => ({
    es: `falta el precio de ${quote(name)}.`,
    en: `${quote(name)} has no price.`,
  }),
  ambiguousPrice: (cellText: string) => ({
    es: `no queda claro si el precio ${quote(cellText)} lleva miles o centavos. Escríbelo como 1250 o 1250.50.`,
    en: `it is unclear whether the price ${quote(cellText)} has thousands or cents. Write it like 1250 or 1250.50.`,
  }),
  splitPrice: (cellText: string) => ({
    es: `la coma de ${quote(cellText)} parte el precio en dos celdas. Escríbelo sin coma, o agrega una palabra a la descripción.`,
    en: `the comma in ${quote(cellText)} splits the price into two cells. Write it with no comma, or add a word to the description.`,
  }),
  formulaError: (title: Bilingual, cellText: string) => ({
    es: `la celda de ${title.es} tiene el error de fórmula ${cellText}`,
    en: `the ${title.en} cell holds the formula error ${cellText}`,
  }),
  notAPrice: (cellText: string, name: string) => ({
    es: `${quote(cellText)} no es un precio en pesos, así que ${quote(name)} no tiene precio.`,
    en: `${quote(cellText)} is not a price in pesos, so ${quote(name)} has no price.`,
  }),
  priceTooHigh: (limit: string, name: string) => ({
    es: `el precio de ${quote(name)} pasa de ${limit}.`,
    en: `the price of ${quote(name)} is over ${limit}.`,
  }),
  zeroPrice: (name: string) => ({
    es: `${quote(name)} quedaría en $0. Si de verdad es gratis, ponle ese precio desde el menú.`,
    en: `${quote(name)} would cost $0. If it really is free, set that price in the menu editor.`,
  }),
  salePriceHigher: (name: string) => ({
    es: `el precio de oferta de ${quote(name)} es mayor que su precio.`,
    en: `the sale price of ${quote(name)} is higher than its price.`,
  }),
  salePriceTooLow: (cellText: string, name: string) => ({
    es: `la oferta de ${quote(name)} dice ${quote(cellText)}, que parece un descuento y no un precio. Importa sin esa columna y pon la oferta desde el menú.`,
    en: `the sale of ${quote(name)} says ${quote(cellText)}, which looks like a discount, not a price. Import without that column, and set the sale in the menu editor.`,
  }),
  notYesOrNo: (cellText: string) => ({
    es: `en Disponible dice ${quote(cellText)}. Escribe "sí" o "no".`,
    en: `Available says ${quote(cellText)}. Write "yes" or "no".`,
  }),
  becameDate: (title: Bilingual) => ({
    es: `Excel convirtió la celda de ${title.es} en una fecha. Cámbiale el formato y escríbela de nuevo.`,
    en: `Excel turned the ${title.en} cell into a date. Change its format and type it again.`,
  }),
  garbled: (cellText: string) => ({
    es: `${quote(cellText)} tiene acentos dañados. Escríbelo de nuevo.`,
    en: `${quote(cellText)} has damaged accents. Type it again.`,
  }),
  badText: (title: Bilingual, problem: Bilingual) => ({
    es: `${title.es}: ${problem.es.toLowerCase()}.`,
    en: `${title.en}: ${problem.en.toLowerCase()}.`,
  }),
  contradicts: (name: string, other: RowLocation) => ({
    es: `${quote(name)} también está en la fila ${formatRowLocation(other)}, con otros datos.`,
    en: `${quote(name)} is also on row ${formatRowLocation(other)}, with other values.`,
  }),
  severalProducts: (name: string) => ({
    es: `tu menú tiene varios productos llamados ${quote(name)}. Indica la sección, o cámbiale el nombre a uno.`,
    en: `your menu has several products named ${quote(name)}. Give the section, or rename one.`,
  }),
  codeTaken: (name: string, otherName: string) => ({
    es: `en tu menú, el código de ${quote(name)} es de ${quote(otherName)}. Si los códigos cambiaron, importa sin la columna Código.`,
    en: `on your menu, the code of ${quote(name)} belongs to ${quote(otherName)}. If the codes changed, import without the Code column.`,
  }),
  tooManyOptions: (name: string) => ({
    es: `${quote(name)} pasaría de ${limits.optionsPerGroup} variantes o de ${limits.optionGroups} grupos de opciones.`,
    en: `${quote(name)} would have over ${limits.optionsPerGroup} variants or over ${limits.optionGroups} option groups.`,
  }),
  longDescription: (name: string) => ({
    es: `la descripción de ${quote(name)} pasa de ${limits.productDescription} caracteres. Acórtala, o importa sin la columna Descripción.`,
    en: `the description of ${quote(name)} is over ${limits.productDescription} characters. Shorten it, or import without the Description column.`,
  }),
  weighedVariants: (name: string) => ({
    es: `${quote(name)} se vende por kilo con varios precios. Pon cada variante como un producto aparte.`,
    en: `${quote(name)} is sold by the kilo at several prices. List each variant as its own product.`,
  }),
  unclearHeader: {
    es: 'está bajo otros encabezados, que no dejan claro el nombre y el precio.',
    en: 'it is under other headings, which leave the name or the price unclear.',
  },
};

/** Why a row that has no error gives no product. */
export const omissions = {
  aboveHeader: (text: string) => ({
    es: `${quote(text)} está arriba de los encabezados.`,
    en: `${quote(text)} is above the headings.`,
  }),
  sectionHeading: (section: string) => ({
    es: `${quote(section)} es el título de una sección.`,
    en: `${quote(section)} is the title of a section.`,
  }),
  total: { es: 'es un total.', en: 'it is a total.' },
  noProduct: { es: 'no tiene nombre ni precio.', en: 'it has no name and no price.' },
  repeats: (name: string, other: RowLocation) => ({
    es: `${quote(name)} repite la fila ${formatRowLocation(other)}.`,
    en: `${quote(name)} repeats row ${formatRowLocation(other)}.`,
  }),
};

export const formatRowNotes = (notes: RowNote[], language: Language): ImportRowNote[] =>
  notes
    .toSorted(
      (one, other) => (one.sheet ?? '').localeCompare(other.sheet ?? '') || one.row - other.row,
    )
    .map(note => ({
      row: note.row,
      message: `${language === 'es' ? 'Fila' : 'Row'} ${formatRowLocation(note)}: ${note.cause[language]}`,
    }));
