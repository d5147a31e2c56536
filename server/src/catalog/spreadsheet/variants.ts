import { randomUUID } from 'node:crypto';
import {
  limits,
  type Bilingual,
  type ImportedValues,
  type OptionGroup,
  type Product,
} from '@huacal/contract';
import { normalizeText } from './cells';
import { groupBy } from './groupBy';
import type { ProductRow } from './readTable';
import { causes, omissions, RowError, type RowNote, type RowNotes } from './rowNotes';
import type { VariantName } from './rows';

type VariantRow = ProductRow & { variant: VariantName };
type PricedOptions = Pick<Product, 'priceCents' | 'optionGroups'>;

export interface ListedProduct extends ProductRow {
  /** Empty, or every row of the product, the first included. */
  variantRows: VariantRow[];
}

const isVariantRow = (row: ProductRow): row is VariantRow => row.variant !== undefined;

export function noteEveryRow(notes: RowNote[], listed: ListedProduct, cause: Bilingual): void {
  const rows = listed.variant ? listed.variantRows : [listed];
  notes.push(...rows.map(({ location }) => ({ ...location, cause })));
}

const isRepeat = (row: VariantRow, earlier: VariantRow) =>
  (['priceCents', 'available', 'code'] as const).every(field => row[field] === earlier[field]);

/** An option has a single price, so a variant that is on sale is listed at its sale price. */
const applySalePrice = (row: VariantRow): VariantRow =>
  row.salePriceCents ? { ...row, priceCents: row.salePriceCents, salePriceCents: null } : row;

function selectValidVariants(rows: VariantRow[], notes: RowNotes): VariantRow[] {
  const rowsByName = new Map<string, VariantRow>();
  for (const row of rows) {
    const label = `${row.name} (${row.variant.name})`;
    const earlier = rowsByName.get(normalizeText(row.variant.name));
    if (row.priceCents === 0) {
      notes.faults.push({ ...row.location, cause: causes.zeroPrice(label) });
    } else if (earlier && isRepeat(row, earlier)) {
      notes.omitted.push({ ...row.location, cause: omissions.repeats(label, earlier.location) });
    } else if (earlier) {
      notes.faults.push({ ...row.location, cause: causes.contradicts(label, earlier.location) });
    } else if (rowsByName.size === limits.optionsPerGroup) {
      notes.faults.push({ ...row.location, cause: causes.tooManyOptions(row.name) });
    } else {
      rowsByName.set(normalizeText(row.variant.name), row);
    }
  }
  return [...rowsByName.values()];
}

/** Joins the rows that are variants of one product. */
export function joinVariantRows(rows: ProductRow[], notes: RowNotes): ListedProduct[] {
  // A row's number does not identify it, since lists that stand side by side share row numbers.
  const rowIndexes = new Map(rows.map((row, index) => [row, index]));
  function getProductKey(row: ProductRow): string {
    const { variant, handle, section = '', name } = row;
    return JSON.stringify(
      variant ? [handle, normalizeText(section), normalizeText(name)] : rowIndexes.get(row),
    );
  }

  return [...groupBy(rows, getProductKey).values()].flatMap(productRows => {
    if (!productRows[0].variant) {
      return { ...productRows[0], variantRows: [] };
    }
    const variantRows = selectValidVariants(
      productRows.filter(isVariantRow).map(applySalePrice),
      notes,
    );
    const [first] = variantRows;
    if (!first) {
      return [];
    }
    const { available } = variantRows.find(row => row.available !== false) ?? first;
    // Each code names one variant, so none identifies the product.
    return { ...first, available, code: undefined, variantRows };
  });
}

/** The single required choice that has the group name or one of the options of `rows`. */
function findVariantGroup(groups: OptionGroup[], rows: VariantRow[]): OptionGroup | undefined {
  const choices = groups.filter(({ min, max }) => min === 1 && max === 1);
  const isListed = (key: keyof VariantName, name: string) =>
    rows.some(({ variant }) => normalizeText(variant[key]) === normalizeText(name));
  return (
    choices.find(({ name }) => isListed('groupName', name)) ??
    choices.find(({ options }) => options.some(({ name }) => isListed('name', name)))
  );
}

/** The options of `product` that correspond to `rows`, with full prices. */
export const listVariants = (
  product: PricedOptions,
  rows: VariantRow[],
): ImportedValues['variants'] =>
  (findVariantGroup(product.optionGroups, rows)?.options ?? []).map(option => ({
    name: option.name,
    priceCents: product.priceCents + option.priceCents,
    available: option.available !== false,
  }));

/**
 * Writes the variants of `listed` into an option group, and prices the product at the cheapest.
 * Existing options keep their ids, which carts hold, and unlisted ones keep their full price.
 */
export function applyVariants(product: PricedOptions, listed: ListedProduct): PricedOptions {
  if (!listed.variant) {
    return { priceCents: listed.priceCents, optionGroups: product.optionGroups };
  }
  const existingGroup = findVariantGroup(product.optionGroups, listed.variantRows);
  const options = (existingGroup?.options ?? []).map(option => ({
    ...option,
    priceCents: product.priceCents + option.priceCents,
  }));
  const rows = listed.variantRows.toSorted((one, other) => one.priceCents - other.priceCents);
  for (const { variant, priceCents, available } of rows) {
    const option = options.find(({ name }) => normalizeText(name) === normalizeText(variant.name));
    if (option) {
      option.priceCents = priceCents;
      option.available = available ?? option.available;
    } else {
      options.push({
        id: randomUUID(),
        name: variant.name,
        priceCents,
        available: available ?? true,
      });
    }
  }

  const priceCents = Math.min(...options.map(option => option.priceCents));
  const group = {
    ...(existingGroup ?? { id: randomUUID(), name: listed.variant.groupName, min: 1, max: 1 }),
    options: options.map(option => ({ ...option, priceCents: option.priceCents - priceCents })),
  };
  const optionGroups = existingGroup
    ? product.optionGroups.map(each => (each === existingGroup ? group : each))
    : [group, ...product.optionGroups];
  if (options.length > limits.optionsPerGroup || optionGroups.length > limits.optionGroups) {
    throw new RowError(causes.tooManyOptions(listed.name));
  }
  return { priceCents, optionGroups };
}
