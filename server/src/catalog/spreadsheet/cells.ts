import {
  foldText,
  issuesIn,
  limits,
  lineOfText,
  type SoldBy,
  type ImportField,
  type Language,
} from '@huacal/contract';
import type { z } from 'zod';
import { fieldTitles, type Cell } from './headings';
import { causes, RowError } from './rowNotes';

/** The export puts an apostrophe before such text, so that no spreadsheet runs it. */
export const FORMULA_START = /^'*[=+\-@]/;

/** What is left of an accent once a file was opened in the wrong encoding and saved again. */
const GARBLED = /\ufffd|[ÃÂ][\u0080-\u00bf‘“‰š]/;

/** Excel's error values, in its English and Spanish editions. */
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?(REF|VALUE|VALOR|NAME|NOMBRE|DIV\/0|NUM|NULL|NULO)[!?])$/;

const TRUE = /^(si|s|yes|y|true|verdadero|1|1\.0|x|✓|✔)$/;
const FALSE = /^(no|n|false|falso|0|0\.0)$/;
const AVAILABLE = /^(disponible|available|activ[oae]|hay|(in|en|con) stock|publicado)$/;
const UNAVAILABLE =
  /^((agotad|inactiv|bloquead|descontinuad|pausad)[oa]|no (disponible|hay)|sin (stock|existencias?|precio)|baja|borrador|sold out|unavailable|out of stock|inactive|draft|archived)$/;

const BY_WEIGHT = /^((a )?granel|(por )?(peso|kgs?|kilos?|kilogramos?)|kgm|weight)$/;
const OTHER_MEASURE = /^(m|mts?|metros?|l|lts?|litros?|g|grs?|gramos?|lbs?|libras?)$/;

/** A placeholder, or a barcode that Excel has rounded to `7.50106E+12`. */
const NOT_A_CODE = /^([-0]*|s\/[cn]|n\/a|sin codigo|null|\d([.,]\d+)?e\+\d+)$/;
const codeSchema = lineOfText(limits.productCode);

/** Names and answers are compared without case, accents or a closing full stop. */
export const normalizeText = (text: string): string => foldText(text).replace(/ ?[.:]$/, '');

export const toText = (cell: Cell | undefined): string => String(cell ?? '').trim();

export const isBlank = (cell: Cell | undefined): boolean => toText(cell) === '';

const toWord = (cell: Cell) => normalizeText(toText(cell));

export function getCellText(field: ImportField, cell: Cell): string {
  if (cell instanceof Date) {
    throw new RowError(causes.becameDate(fieldTitles[field]));
  }
  const text = toText(cell);
  if (FORMULA_ERROR.test(text)) {
    throw new RowError(causes.formulaError(fieldTitles[field], text));
  }
  return text;
}

export function readText<Text>(field: ImportField, cell: Cell, schema: z.ZodType<Text>): Text {
  const cellText = getCellText(field, cell);
  if (GARBLED.test(cellText)) {
    throw new RowError(causes.garbled(cellText));
  }
  const text = FORMULA_START.test(cellText) ? cellText.replace(/^'/, '') : cellText;
  const result = schema.safeParse(text);
  if (result.success) {
    return result.data;
  }
  const getProblem = (language: Language) =>
    schema.safeParse(text, issuesIn(language)).error?.issues[0]?.message ?? '';
  throw new RowError(
    causes.badText(fieldTitles[field], { es: getProblem('es'), en: getProblem('en') }),
  );
}

export const isCode = (cell: Cell): boolean => !NOT_A_CODE.test(toWord(cell));

export const readCode = (cell: Cell): string | undefined =>
  isCode(cell) ? readText('code', cell, codeSchema) : undefined;

export const isUnavailableLabel = (cell: Cell): boolean => UNAVAILABLE.test(toWord(cell));

export const isAvailability = (cell: Cell): boolean =>
  [TRUE, FALSE, AVAILABLE, UNAVAILABLE].some(pattern => pattern.test(toWord(cell)));

/** `isNegated` is for a column such as "Inactivo", in which yes means unavailable. */
export function readAvailable(cell: Cell, isNegated: boolean): boolean | undefined {
  const cellText = getCellText('available', cell);
  const word = normalizeText(cellText);
  if (TRUE.test(word) || FALSE.test(word)) {
    return TRUE.test(word) !== isNegated;
  }
  if (word && !isAvailability(cell)) {
    throw new RowError(causes.notYesOrNo(cellText));
  }
  return word ? AVAILABLE.test(word) : undefined;
}

export function readIsInStock(cell: Cell): boolean | undefined {
  const cellText = getCellText('stock', cell);
  const quantity = /^-?[\d.,]*\d/.exec(cellText)?.[0];
  if (quantity) {
    return !quantity.startsWith('-') && /[1-9]/.test(quantity);
  }
  // Tills write "N/A" or "-" for a product whose stock they do not track.
  return isAvailability(cell) ? readAvailable(cell, false) : undefined;
}

export const isWeightUnit = (cell: Cell): boolean => BY_WEIGHT.test(toWord(cell));

/** Tills also mark rope and bleach as "granel". `unitCell` tells those from goods sold by the kilo. */
export function readSoldBy(cell: Cell, unitCell: Cell): SoldBy | undefined {
  if (isBlank(cell)) {
    return undefined;
  }
  const isBulk = isWeightUnit(cell) || TRUE.test(toWord(cell));
  return isBulk && !OTHER_MEASURE.test(toWord(unitCell)) ? 'weight' : 'unit';
}
