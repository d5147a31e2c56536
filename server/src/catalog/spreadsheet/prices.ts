import { formatPesosShort, limits, parsePesos, type PesoReading } from '@huacal/contract';
import { getCellText, toText } from './cells';
import type { Cell } from './headings';
import { causes, RowError } from './rowNotes';

/** What the other prices of a column say about an ambiguous one. */
export interface PriceFormat {
  /** Some price is written like `12,50`, so `12,500` is ambiguous. */
  hasDecimalComma: boolean;
  /** Some price is written like `1313.025`, so `24.504` has no thousands separator. */
  hasThreeDecimals: boolean;
}

const DECIMAL_COMMA = /\d,\d{1,2}\D*$|\d{4},\d{3}\D*$/;
const THREE_DECIMALS = /\d{4}\.\d{3}\D*$/;
const SINGLE_SEPARATOR = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
/** Captures the text up to the second decimal, the third decimal, and any suffix. */
const EXCESS_DECIMALS = /^(.*\d[.,]\d\d)(\d)\d*(\D*)$/;
const MAX_PRICE_LENGTH = 40;
const NO_SALE = /^([-$\s0.,]*|n\/a|no|null)$/i;

export function detectPriceFormat(cells: Cell[]): PriceFormat {
  const texts = cells.filter(cell => typeof cell === 'string');
  const hasDecimalComma = texts.some(text => DECIMAL_COMMA.test(text));
  return {
    hasDecimalComma,
    hasThreeDecimals: !hasDecimalComma && texts.some(text => THREE_DECIMALS.test(text)),
  };
}

/** Rounds to the centavo: formulas and tills give prices such as 14.4999999 or 1313.025. */
function parsePrice(cell: Cell, format?: PriceFormat): PesoReading {
  if (typeof cell === 'number' && cell >= 0) {
    return { cents: Math.round(Number((cell * 100).toPrecision(12))) };
  }
  const text = toText(cell);
  if (text.length > MAX_PRICE_LENGTH) {
    return { fault: 'not_an_amount' };
  }
  const separator = SINGLE_SEPARATOR.exec(text)?.[1];
  if (separator === ',' ? format?.hasDecimalComma : separator && !format?.hasThreeDecimals) {
    return { fault: 'ambiguous' };
  }
  const price = parsePesos(text);
  const [, truncatedText, thirdDecimal, suffix] = EXCESS_DECIMALS.exec(text) ?? [];
  if ('cents' in price || !truncatedText) {
    return price;
  }
  const truncated = parsePesos(truncatedText + suffix);
  return 'cents' in truncated
    ? { cents: truncated.cents + (Number(thirdDecimal) >= 5 ? 1 : 0) }
    : price;
}

/** Whether `cell` is written as an amount, even an ambiguous one. */
export function isAmount(cell: Cell): boolean {
  const price = parsePrice(cell);
  return 'cents' in price || price.fault === 'ambiguous';
}

export function readPrice(cell: Cell, format: PriceFormat, productName: string): number {
  const cellText = getCellText('price', cell);
  const price = parsePrice(cell, format);
  if ('fault' in price) {
    const cause = price.fault === 'ambiguous' ? causes.ambiguousPrice : causes.notAPrice;
    throw new RowError(cause(cellText, productName));
  }
  if (price.cents > limits.amountCents) {
    throw new RowError(causes.priceTooHigh(formatPesosShort(limits.amountCents), productName));
  }
  return price.cents;
}

/** Whether `cell` of a sale price column is blank, zero or a placeholder. */
export const isNoSale = (cell: Cell): boolean => NO_SALE.test(toText(cell));
