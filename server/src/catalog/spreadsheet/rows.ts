import {
  limits,
  lineOfText,
  parsePesos,
  productForm,
  type ImportColumns,
  type SoldBy,
} from '@huacal/contract';
import { findVariantAttributes } from './attributeColumns';
import {
  getCellText,
  isBlank,
  normalizeText,
  readAvailable,
  readCode,
  readIsInStock,
  readSoldBy,
  readText,
  toText,
} from './cells';
import { headingPatterns, type Cell } from './headings';
import type { TableGroup } from './layout';
import { stripMarkup } from './markup';
import { detectPriceFormat, isNoSale, readPrice } from './prices';
import { causes, RowError } from './rowNotes';
import type { Table } from './tables';

/** Below this share of the price, a "sale price" is more likely a percentage, a discount or a flag. */
const MIN_SALE_PRICE_RATIO = 0.3;

/** A value that is undefined was not given, and stays as it is on the menu. */
export interface RowValues {
  description?: string | null;
  priceCents: number;
  /** Lower than `priceCents`. Null ends a sale. */
  salePriceCents?: number | null;
  available?: boolean;
  code?: string;
  soldBy?: SoldBy;
}

export interface VariantName {
  groupName: string;
  name: string;
}

const sectionName = lineOfText(limits.sectionName, 0);
const optionName = lineOfText(limits.optionName);
const NO_SECTION =
  /^[-\s(]*(sin (departamento|categoria|seccion|definir)|uncategorized|n\/a)?[-\s)]*$/;
const NO_DESCRIPTION = /^(NaN|NULL|null|N\/A)$/;
const NO_VARIANT = /^(default title|unic[oa]|n\/a|-*)$/;

export const getCell = (cells: Cell[], index?: number | null): Cell => cells[index ?? -1] ?? null;

/** An unquoted `1,250.50` in a file of commas would otherwise be read as one peso. */
export function checkCellAlignment(cells: Cell[], table: Table, columns: ImportColumns): void {
  const width = table.header.length || Infinity;
  const afterPrice = toText(cells[columns.price + 1]);
  if (cells.length > width && (!cells.slice(width).every(isBlank) || /^[\d.]+$/.test(afterPrice))) {
    throw new RowError(causes.extraCells);
  }
  // The second half of the price can also land in an omitted description cell.
  const joined = `${toText(cells[columns.price])},${afterPrice}`;
  const canSplit = table.sheet.delimiter === ',' && columns.description === columns.price + 1;
  if (canSplit && afterPrice && 'cents' in parsePesos(joined)) {
    throw new RowError(causes.splitPrice(joined));
  }
}

/** Functions that read the fields of a row of `group`. Each throws `RowError` on a bad cell. */
export function createRowReader(group: TableGroup, columns: ImportColumns, followStock: boolean) {
  const findIndex = (pattern: RegExp) =>
    group.columns.find(({ heading }) => pattern.test(heading))?.index;
  const getColumn = (index?: number | null) => group.columns.find(each => each.index === index);
  const hasHeading = (index: number | null | undefined, pattern: RegExp) =>
    pattern.test(getColumn(index)?.heading ?? '');
  const getPlainCell = (cells: Cell[], index?: number | null) =>
    group.isOwnExport ? getCell(cells, index) : stripMarkup(getCell(cells, index));

  const priceFormat = detectPriceFormat(
    [columns.price, columns.salePrice].flatMap(index => getColumn(index)?.values ?? []),
  );
  const isAvailableNegated = hasHeading(columns.available, headingPatterns.inactive);
  const isPricePerKilo = hasHeading(columns.price, headingPatterns.pricePerKilo);
  const unitIndex = findIndex(headingPatterns.unit);
  const handleIndex = findIndex(headingPatterns.handle);
  const attributes = findVariantAttributes(group.columns, columns);

  function readSalePrice(cells: Cell[], name: string, priceCents: number) {
    if (!getColumn(columns.salePrice)) {
      return undefined;
    }
    const cell = getCell(cells, columns.salePrice);
    const salePriceCents = isNoSale(cell) ? 0 : readPrice(cell, priceFormat, name);
    if (salePriceCents > priceCents) {
      throw new RowError(causes.salePriceHigher(name));
    }
    if (salePriceCents > 0 && salePriceCents < priceCents * MIN_SALE_PRICE_RATIO) {
      throw new RowError(causes.salePriceTooLow(toText(cell), name));
    }
    return salePriceCents > 0 && salePriceCents < priceCents ? salePriceCents : null;
  }

  return {
    columns,

    /** Web stores give the rows of one product the same handle. */
    readHandle: (cells: Cell[]): string => toText(getCell(cells, handleIndex)),

    readSection(cell: Cell): string | undefined {
      const section = readText('section', cell, sectionName);
      const isPlaceholder = !group.isOwnExport && NO_SECTION.test(normalizeText(section));
      return section && !isPlaceholder ? section : undefined;
    },

    readName: (cells: Cell[]): string =>
      readText('name', getPlainCell(cells, columns.name), productForm.shape.name),

    readDescription(cells: Cell[], name: string): RowValues['description'] {
      if (!getColumn(columns.description)) {
        return undefined;
      }
      const cell = getPlainCell(cells, columns.description);
      if (!group.isOwnExport && NO_DESCRIPTION.test(toText(cell))) {
        return null;
      }
      if (!group.isOwnExport && toText(cell).normalize().length > limits.productDescription) {
        throw new RowError(causes.longDescription(name));
      }
      return readText('description', cell, productForm.shape.description);
    },

    /** Several attributes make one name, such as "Chico / Fresa" in the group "Tamaño / Sabor". */
    readVariantName(cells: Cell[], productCells: Cell[]): VariantName | undefined {
      const given = attributes
        .map(({ nameColumn, valueColumn }) => ({
          title: toText(getCell(productCells, nameColumn?.index)) || valueColumn.title,
          value: getCellText('variant', getCell(cells, valueColumn.index)),
        }))
        .filter(({ value }) => !NO_VARIANT.test(normalizeText(value)));
      if (given.length === 0) {
        return undefined;
      }
      return {
        groupName: readText('variant', given.map(({ title }) => title).join(' / '), optionName),
        name: readText('variant', given.map(({ value }) => value).join(' / '), optionName),
      };
    },

    readValues(cells: Cell[], name: string): RowValues {
      const priceCents = readPrice(getCell(cells, columns.price), priceFormat, name);
      const isActive = readAvailable(getCell(cells, columns.available), isAvailableNegated);
      const isInStock = followStock ? readIsInStock(getCell(cells, columns.stock)) : undefined;
      const soldBy = readSoldBy(getCell(cells, columns.soldBy), getCell(cells, unitIndex));
      return {
        priceCents,
        salePriceCents: readSalePrice(cells, name, priceCents),
        available: isActive === false ? false : (isInStock ?? isActive),
        code: readCode(getCell(cells, columns.code)),
        soldBy: soldBy ?? (isPricePerKilo ? 'weight' : undefined),
      };
    },
  };
}

export type RowReader = ReturnType<typeof createRowReader>;
