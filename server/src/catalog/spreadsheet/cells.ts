import {
  foldText,
  formatPesosShort,
  issuesIn,
  limits,
  parsePesos,
  type Bilingual,
  type Language,
} from '@huacal/contract';
import type { z } from 'zod';
import { causes } from './faults';
import { columnTitles, type Cell, type Column } from './header';

export class BadCell extends Error {
  constructor(readonly reason: Bilingual) {
    super(reason.en);
  }
}

/** The export puts an apostrophe before such text, so that no spreadsheet runs it. */
export const FORMULA_START = /^'*[=+\-@]/;

/** What is left of an accent once a file was opened in the wrong encoding and saved again. */
const GARBLED = /\ufffd|[ÃÂ][\u0080-\u00bf‘“‰š]/;

/** Excel's error values, in its English and Spanish editions. */
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?(REF|VALUE|VALOR|NAME|NOMBRE|DIV\/0|NUM|NULL|NULO)[!?])$/;

const YES = /^(si|s|yes|y|true|verdadero|1|x|✓|✔|disponible|available|activo|hay|in stock)$/;
const NO =
  /^(no|n|false|falso|0|agotad[oa]|no disponible|no hay|inactivo|sold out|unavailable|out of stock)$/;

/** Names and answers are compared without case, accents or a closing full stop. */
export const plainForm = (text: string): string => foldText(text).replace(/ ?[.:]$/, '');

export const isBlank = (cell: Cell | undefined): boolean => String(cell ?? '').trim() === '';

function getCellText(column: Column, cell: Cell): string {
  if (cell instanceof Date) {
    throw new BadCell(causes.becameDate(columnTitles[column]));
  }
  const text = String(cell ?? '').trim();
  if (FORMULA_ERROR.test(text)) {
    throw new BadCell(causes.formulaError(columnTitles[column], text));
  }
  return text;
}

export function readText<Text>(column: Column, cell: Cell, schema: z.ZodType<Text>): Text {
  const cellText = getCellText(column, cell);
  if (GARBLED.test(cellText)) {
    throw new BadCell(causes.garbled(cellText));
  }
  const text = FORMULA_START.test(cellText) ? cellText.replace(/^'/, '') : cellText;
  const read = schema.safeParse(text);
  if (read.success) {
    return read.data;
  }
  const problemIn = (language: Language) =>
    schema.safeParse(text, issuesIn(language)).error?.issues[0]?.message ?? '';
  throw new BadCell(
    causes.badText(columnTitles[column], { es: problemIn('es'), en: problemIn('en') }),
  );
}

/** A formula or a till gives 14.4999999 or 12.5000, which the spreadsheet shows rounded. */
const UNROUNDED = /^\d+[.,]\d{4,}$/;
const roundedCents = (pesos: number) => Math.round(Number((pesos * 100).toPrecision(12)));

const DECIMAL_COMMA = /\d,\d{1,2}\D*$/;
const SINGLE_THOUSANDS_COMMA = /^\D*\d{1,3},\d{3}\D*$/;

export const hasDecimalComma = (cell: Cell): boolean => DECIMAL_COMMA.test(String(cell));

/** `12,500` is 12500, unless `usesDecimalComma` says that other rows write prices like `12,50`. */
export function readPrice(cell: Cell, usesDecimalComma: boolean): number {
  const cellText = getCellText('price', cell);
  if (usesDecimalComma && SINGLE_THOUSANDS_COMMA.test(cellText)) {
    throw new BadCell(causes.ambiguousPrice(cellText));
  }
  const isNumber = (typeof cell === 'number' && cell >= 0) || UNROUNDED.test(cellText);
  const price = isNumber
    ? { cents: roundedCents(Number(cellText.replace(',', '.'))) }
    : parsePesos(cellText);
  if ('fault' in price) {
    const cause = price.fault === 'ambiguous' ? causes.ambiguousPrice : causes.notAPrice;
    throw new BadCell(cause(cellText));
  }
  if (price.cents > limits.amountCents) {
    throw new BadCell(causes.priceTooHigh(formatPesosShort(limits.amountCents)));
  }
  return price.cents;
}

export function readAvailable(cell: Cell): boolean | undefined {
  const cellText = getCellText('available', cell);
  const word = plainForm(cellText);
  if (word && !YES.test(word) && !NO.test(word)) {
    throw new BadCell(causes.notYesOrNo(cellText));
  }
  return word ? YES.test(word) : undefined;
}
