import type { Bilingual, ImportFault, Language } from '@huacal/contract';

export interface RowLocation {
  /** As the spreadsheet numbers it. */
  row: number;
  /** Given when several sheets were read. */
  sheet?: string;
}

export interface Fault extends RowLocation {
  cause: Bilingual;
}

const QUOTED_LENGTH = 40;
const quoted = (text: string) => {
  const letters = [...text.slice(0, 2 * QUOTED_LENGTH)];
  return `"${letters.slice(0, QUOTED_LENGTH).join('')}${letters.length > QUOTED_LENGTH ? '…' : ''}"`;
};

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
    es: `falta el precio de ${quoted(name)}.`,
    en: `${quoted(name)} has no price.`,
  }),
  ambiguousPrice: (cellText: string) => ({
    es: `no queda claro si el precio ${quoted(cellText)} lleva miles o centavos. Escríbelo como 1250 o 1250.50.`,
    en: `it is unclear whether the price ${quoted(cellText)} has thousands or cents. Write it like 1250 or 1250.50.`,
  }),
  splitPrice: (cellText: string) => ({
    es: `la coma de ${quoted(cellText)} parte el precio en dos celdas. Escríbelo sin coma, o agrega una palabra a la descripción.`,
    en: `the comma in ${quoted(cellText)} splits the price into two cells. Write it with no comma, or add a word to the description.`,
  }),
  formulaError: (title: Bilingual, cellText: string) => ({
    es: `la celda de ${title.es} tiene el error de fórmula ${cellText}`,
    en: `the ${title.en} cell holds the formula error ${cellText}`,
  }),
  notAPrice: (cellText: string) => ({
    es: `${quoted(cellText)} no es un precio en pesos.`,
    en: `${quoted(cellText)} is not a price in pesos.`,
  }),
  priceTooHigh: (limit: string) => ({
    es: `el precio pasa de ${limit}.`,
    en: `the price is over ${limit}.`,
  }),
  zeroPrice: (name: string) => ({
    es: `${quoted(name)} quedaría en $0. Si de verdad es gratis, ponle ese precio desde el menú.`,
    en: `${quoted(name)} would cost $0. If it really is free, set that price in the menu editor.`,
  }),
  notYesOrNo: (cellText: string) => ({
    es: `en Disponible dice ${quoted(cellText)}. Escribe "sí" o "no".`,
    en: `Available says ${quoted(cellText)}. Write "yes" or "no".`,
  }),
  becameDate: (title: Bilingual) => ({
    es: `Excel convirtió la celda de ${title.es} en una fecha. Cámbiale el formato y escríbela de nuevo.`,
    en: `Excel turned the ${title.en} cell into a date. Change its format and type it again.`,
  }),
  garbled: (cellText: string) => ({
    es: `${quoted(cellText)} tiene acentos dañados. Escríbelo de nuevo.`,
    en: `${quoted(cellText)} has damaged accents. Type it again.`,
  }),
  badText: (title: Bilingual, problem: Bilingual) => ({
    es: `${title.es}: ${problem.es.toLowerCase()}.`,
    en: `${title.en}: ${problem.en.toLowerCase()}.`,
  }),
  contradicts: (name: string, other: RowLocation) => ({
    es: `${quoted(name)} también está en la fila ${formatRowLocation(other)}, con otros datos.`,
    en: `${quoted(name)} is also on row ${formatRowLocation(other)}, with other values.`,
  }),
  severalProducts: (name: string) => ({
    es: `tu menú tiene varios productos llamados ${quoted(name)}. Indica la sección, o cámbiale el nombre a uno.`,
    en: `your menu has several products named ${quoted(name)}. Give the section, or rename one.`,
  }),
};

export const wordFault = (fault: Fault, language: Language): ImportFault => ({
  row: fault.row,
  message: `${language === 'es' ? 'Fila' : 'Row'} ${formatRowLocation(fault)}: ${fault.cause[language]}`,
});
