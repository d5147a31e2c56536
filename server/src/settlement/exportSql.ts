import { BUSINESS_DAY_STARTS_AT_HOUR } from '@huacal/contract';

// The queries that use these fragments take the first day as $1, the last as $2 and the time zone as $3.

export const DAY_START = `interval '${BUSINESS_DAY_STARTS_AT_HOUR} hours'`;

/** A condition over `orders` that the index `orders_by_closing` serves. Open orders come last. */
export const IS_CLOSED_IN_SPAN = `coalesce(closed_at, 'infinity')
  between (($1::date + ${DAY_START}) at time zone $3)
  and (($2::date + 1 + ${DAY_START} - interval '1 microsecond') at time zone $3)`;

/**
 * Matches where a spreadsheet would start a formula: at the start, and after a semicolon, tab or
 * line break, where one that is set to another separator would begin a cell.
 */
export const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[-=+@])/g;

export const buildPesosSql = (cents: string) => `(${cents} / 100.0)::numeric(14, 2)::text`;

/** Puts an apostrophe at each `FORMULA_START`. */
export const buildPlainTextSql = (text: string) =>
  String.raw`regexp_replace(${text}, '${FORMULA_START.source}', '\1''', 'g')`;

export const buildSelectList = (columns: Record<string, string>) =>
  `select ${Object.entries(columns).map(([name, value]) => `${value} as "${name}"`)}`;
