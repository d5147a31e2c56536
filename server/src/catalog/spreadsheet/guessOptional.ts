import type { ImportField } from '@huacal/contract';
import { findNumberedAttributes } from './attributeColumns';
import {
  isAvailability,
  isCode,
  isUnavailableLabel,
  isWeightUnit,
  readAvailable,
  toText,
} from './cells';
import type { Column } from './columns';
import {
  countDistinct,
  filterByHeading,
  holdsCategories,
  holdsMostly,
  isWords,
} from './guessRequired';
import { headingPatterns as patterns, type Cell } from './headings';
import { isAmount, isNoSale } from './prices';

export type OptionalField = Exclude<ImportField, 'name' | 'price'>;

type Guesser = (unusedColumns: Column[], nameColumn: Column) => Column | undefined;

const RETAIL_BARCODE = /^\d{12,13}$/;

const holdsQuantities = ({ values }: Column) =>
  values.some(cell => isAmount(cell) && !isAvailability(cell));

/** "Oferta" can also head flags, percentages, or labels such as "2x1". */
const guessSalePrice: Guesser = columns =>
  filterByHeading(columns, patterns.salePrice).find(({ title, values }) => {
    const sales = values.filter(cell => !isNoSale(cell));
    const isPrice = (cell: Cell) => isAmount(cell) && !(Number(cell) <= 1);
    return !title.includes('%') && (sales.length === 0 || sales.some(isPrice));
  });

const guessSection: Guesser = (columns, nameColumn) =>
  filterByHeading(columns, patterns.section).find(({ values }) => values.length > 0) ??
  filterByHeading(columns, ...patterns.sectionSynonyms).find(
    // Shopify's "Product Category" is a path in its taxonomy, such as "Food > Sweeteners > Honey".
    column => holdsMostly(column, cell => !isAmount(cell) && !String(cell).includes(' > ')),
  ) ??
  (nameColumn.heading ? undefined : columns.find(holdsCategories));

const guessDescription: Guesser = (columns, nameColumn) => {
  const names = new Set(nameColumn.values);
  const headed = filterByHeading(columns, patterns.description, patterns.longDescription);
  return (
    headed.find(column => holdsMostly(column, cell => !names.has(cell))) ??
    filterByHeading(columns, patterns.description).find(({ values }) => values.length === 0)
  );
};

const guessAvailable: Guesser = columns => {
  const candidates = [
    ...filterByHeading(columns, patterns.available),
    ...filterByHeading(columns, patterns.active, patterns.inactive).filter(column =>
      holdsMostly(column, isAvailability),
    ),
    ...columns.filter(column => holdsMostly(column, isUnavailableLabel)),
  ].filter(column => !holdsQuantities(column));
  const hasUnavailable = ({ heading, values }: Column) =>
    values
      .filter(isAvailability)
      .some(cell => !readAvailable(cell, patterns.inactive.test(heading)));
  return candidates.find(hasUnavailable) ?? candidates[0];
};

/** Row numbers shift between exports, so they identify no product. */
const holdsRowNumbers = ({ values }: Column) =>
  values.every((cell, index) => Number(cell) === Number(values[0]) + index);

const guessCode: Guesser = columns => {
  const countCodes = ({ values }: Column) => new Set(values.filter(isCode)).size;
  return [
    ...filterByHeading(columns, patterns.code),
    ...filterByHeading(columns, patterns.product).filter(column => !holdsMostly(column, isWords)),
    ...columns.filter(column => holdsMostly(column, cell => RETAIL_BARCODE.test(toText(cell)))),
    ...filterByHeading(columns, patterns.id).filter(column => !holdsRowNumbers(column)),
  ]
    .filter(column => countCodes(column) > 0)
    .sort((one, other) => countCodes(other) - countCodes(one))[0];
};

const guessSoldBy: Guesser = columns =>
  filterByHeading(columns, patterns.byWeight, patterns.saleType).find(
    ({ values }) => values.length > 0,
  ) ?? filterByHeading(columns, patterns.unit).find(({ values }) => values.some(isWeightUnit));

const guessVariant: Guesser = (columns, nameColumn) => {
  const repeatsNames = countDistinct(nameColumn) <= 0.75 * nameColumn.values.length;
  const [numbered] = findNumberedAttributes(columns);
  return [
    ...(numbered ? [numbered.valueColumn] : []),
    ...filterByHeading(columns, patterns.variant, ...(repeatsNames ? [patterns.attribute] : [])),
  ].find(({ values }) => values.length > 0);
};

const guessStock: Guesser = columns =>
  filterByHeading(columns, patterns.stock).find(({ values }) => values.length > 0);

export const optionalGuessers: [OptionalField, Guesser][] = [
  ['salePrice', guessSalePrice],
  ['section', guessSection],
  ['description', guessDescription],
  ['available', guessAvailable],
  ['code', guessCode],
  ['soldBy', guessSoldBy],
  ['variant', guessVariant],
  ['stock', guessStock],
];
