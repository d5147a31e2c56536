import { toText } from './cells';
import type { Column } from './columns';
import { headingPatterns, isNameHeading, isPriceHeading, type Cell } from './headings';
import { isAmount } from './prices';

export interface Guess {
  /** Likeliest first. */
  candidates: Column[];
  isSure: boolean;
}

const BARCODE = /^\d{7,}$/;
const FLAG = /^[01]([.,]0+)?$/;
/** A word, or letters around a mark as in `M&M's`. A token with a digit, such as `AB12`, is a code. */
const WORDS = /^\D*\p{L}\D*$|\p{L}.*\s|\s.*\p{L}/u;
const INSPECTED_LENGTH = 60;
const MAX_CATEGORY_LENGTH = 30;
/** With fewer values than this, a column's values cannot overrule its heading on their own. */
const MIN_EVIDENCE_COUNT = 2;

export const isWords = (cell: Cell): boolean =>
  typeof cell === 'string' && WORDS.test(cell.trim().slice(0, INSPECTED_LENGTH)) && !isAmount(cell);

/** False for an empty column. */
export const holdsMostly = ({ values }: Column, predicate: (cell: Cell) => boolean): boolean =>
  values.length > 0 && values.filter(predicate).length >= values.length / 2;

export const countDistinct = ({ values }: Column): number => new Set(values.map(toText)).size;

export const filterByHeading = (columns: Column[], ...patterns: RegExp[]): Column[] =>
  patterns.flatMap(pattern => columns.filter(({ heading }) => pattern.test(heading)));

const hasSameValues = (one: Column, other: Column) =>
  one.values.length === other.values.length &&
  one.values.every((value, index) => value === other.values[index]);

const holdsBarcodes = (column: Column) => holdsMostly(column, cell => BARCODE.test(toText(cell)));

/** A few short labels, each on many rows. */
export const holdsCategories = (column: Column): boolean =>
  countDistinct(column) <= column.values.length / 4 &&
  holdsMostly(column, cell => isWords(cell) && toText(cell).length <= MAX_CATEGORY_LENGTH);

const holdsFlags = ({ values }: Column) => values.every(cell => FLAG.test(toText(cell)));

/** Tills head their flags with abbreviations such as `P_VENTA`, never with the bare word. */
const holdsOnePesoPrices = ({ heading, values }: Column) =>
  /^(precio|price)$/.test(heading) && values.every(cell => Number(cell) === 1);

export function guessName(columns: Column[]): Guess {
  const { name, product, description } = headingPatterns;
  const textColumns = columns.filter(column => holdsMostly(column, isWords));
  const headed = filterByHeading(textColumns, name, product, description);
  const [best, ...others] = headed;
  if (best) {
    // "Producto" can also head a kind of product, or a till's keys, beside the full "Descripción".
    const isKindOrKey = (other: Column) =>
      product.test(best.heading) &&
      (countDistinct(other) >= 2 * countDistinct(best) ||
        (other.values.length >= best.values.length &&
          best.values.every(cell => /^[A-Z\d_.-]+$/.test(toText(cell)))));
    const isRival = (other: Column) =>
      description.test(other.heading) === description.test(best.heading) || isKindOrKey(other);
    const isSure = others.every(other => hasSameValues(best, other) || !isRival(other));
    return { candidates: headed, isSure };
  }

  // Names such as "7UP" look like codes.
  const codeLike = filterByHeading(columns, name, product);
  const candidates = [
    ...textColumns.sort((one, other) => countDistinct(other) - countDistinct(one)),
    ...codeLike,
  ];
  const named = filterByHeading(codeLike, name).filter(column => !holdsBarcodes(column));
  if (named.length === 1) {
    return { candidates: named, isSure: true };
  }
  // Names are nearly all distinct, while sections and brands repeat.
  const [first, second] = textColumns;
  const isSure =
    first !== undefined &&
    codeLike.length === 0 &&
    !holdsCategories(first) &&
    (!second || holdsCategories(second));
  return { candidates, isSure };
}

export function guessPrice(allColumns: Column[]): Guess {
  const { retailPrice, sellingPrice, code, stock } = headingPatterns;
  const columns = allColumns.filter(({ heading }) => !isNameHeading(heading));
  const amountColumns = columns.filter(
    column => holdsMostly(column, isAmount) && !holdsFlags(column) && !holdsBarcodes(column),
  );
  const priceColumns = amountColumns.filter(({ heading }) => isPriceHeading(heading));
  const [best] = filterByHeading(priceColumns, retailPrice, sellingPrice);
  if (best) {
    const others = priceColumns.filter(column => column !== best);
    const isRival = (other: Column) =>
      retailPrice.test(other.heading) || other.values.length > 2 * best.values.length;
    const isSure = others.every(other => hasSameValues(best, other) || !isRival(other));
    return { candidates: [best, ...others], isSure };
  }

  // The only price heading stands even over bad values, so that each row is told its own error.
  const headed = filterByHeading(columns, retailPrice, sellingPrice);
  const isFlag = (column: Column) =>
    column.values.length >= MIN_EVIDENCE_COUNT &&
    holdsFlags(column) &&
    !(amountColumns.length === 0 && holdsOnePesoPrices(column));
  if (priceColumns.length === 0 && headed.length === 1 && !headed.some(isFlag)) {
    return { candidates: headed, isSure: true };
  }
  const unexplained = amountColumns.filter(
    ({ heading }) => !code.test(heading) && !stock.test(heading),
  );
  const candidates = [...(priceColumns.length > 0 ? priceColumns : unexplained), ...headed];
  return { candidates, isSure: false };
}
