import { limits, lineOfText, parsePesos, productForm } from '@huacal/contract';
import { DomainError } from '../../core/errors';
import { BadCell, hasDecimalComma, isBlank, readAvailable, readPrice, readText } from './cells';
import { causes, type Fault, type RowLocation } from './faults';
import { columnOf, columns, headerIndexOf, isHeader, type Cell, type Column } from './header';
import { tooManyRows, type Sheet } from './sheets';

/** A value that is undefined was not given, and stays as it is on the menu. */
export interface ListedProduct {
  location: RowLocation;
  section?: string;
  /** The section for a new product whose `section` is undefined. Matching ignores it. */
  defaultSection?: string;
  name: string;
  description?: string | null;
  priceCents: number;
  available?: boolean;
}

export interface Listing {
  products: ListedProduct[];
  faults: Fault[];
  ignored: Set<string>;
}

interface Header {
  width: number;
  indexOf: Map<Column, number>;
}

interface SheetFormat {
  isCommaDelimited: boolean;
  usesDecimalComma: boolean;
}

const sectionName = lineOfText(limits.sectionName, 0);
const TOTAL = /^\s*(sub|gran |grand )?total(es| general)?:?\s*$/i;

const isFilled = (cells: Cell[]) => !cells.every(isBlank);

function readHeader(titles: Cell[], row: number, ignored: Set<string>): Header {
  const indexOf = new Map<Column, number>();
  titles.forEach((title, index) => {
    const column = columnOf(title);
    const earlier = column && indexOf.get(column);
    if (earlier !== undefined) {
      throw new DomainError('import_repeated_column', {
        row,
        first: titles[earlier],
        second: title,
      });
    }
    if (column) {
      indexOf.set(column, index);
    } else if (!isBlank(title)) {
      ignored.add(String(title).trim());
    }
  });
  return { width: titles.length, indexOf };
}

/** An unquoted `1,250.50` in a file of commas would otherwise be read as one peso. */
function hasSpilled(cells: Cell[], { width, indexOf }: Header): boolean {
  const afterPrice = String(cells[(indexOf.get('price') ?? 0) + 1]);
  return cells.length > width && (isFilled(cells.slice(width)) || /^[\d.]+$/.test(afterPrice));
}

/** Rejects an unquoted `1,250.50` whose second half landed in an omitted description cell. */
function checkPriceNotSplit(cells: Cell[], { indexOf }: Header): void {
  const priceIndex = indexOf.get('price') ?? 0;
  if (indexOf.get('description') !== priceIndex + 1) {
    return;
  }
  const joined = cells.slice(priceIndex, priceIndex + 2).join(',');
  if (!isBlank(cells[priceIndex + 1]) && 'cents' in parsePesos(joined)) {
    throw new BadCell(causes.splitPrice(joined));
  }
}

type RowReading = { product: Omit<ListedProduct, 'location'> } | { heading: string } | undefined;

function readRow(cells: Cell[], header: Header, format: SheetFormat): RowReading {
  const cell = (column: Column) => cells[header.indexOf.get(column) ?? -1] ?? null;
  if (hasSpilled(cells, header)) {
    throw new BadCell(causes.extraCells);
  }
  if (format.isCommaDelimited) {
    checkPriceNotSplit(cells, header);
  }
  const labels = columns
    .filter(column => column !== 'price')
    .map(cell)
    .filter(each => !isBlank(each));
  if (labels.length <= 1 && TOTAL.test(String(labels[0] ?? cells[0]))) {
    return undefined;
  }
  const section = readText('section', cell('section'), sectionName) || undefined;
  if (isBlank(cell('name'))) {
    // A row of units under the header has "$" for its price.
    if (/\d/.test(String(cell('price'))) || !isBlank(cell('description'))) {
      throw new BadCell(causes.noName);
    }
    return section ? { heading: section } : undefined;
  }
  const name = readText('name', cell('name'), productForm.shape.name);
  if (isBlank(cell('price'))) {
    throw new BadCell(causes.noPrice(name));
  }
  const description = header.indexOf.has('description')
    ? readText('description', cell('description'), productForm.shape.description)
    : undefined;
  const priceCents = readPrice(cell('price'), format.usesDecimalComma);
  const available = readAvailable(cell('available'));
  return { product: { section, name, description, priceCents, available } };
}

function getSheetFormat({ rows, delimiter }: Sheet): SheetFormat {
  const titles = rows[headerIndexOf(rows)] ?? [];
  const priceIndex = titles.findIndex(title => columnOf(title) === 'price');
  return {
    isCommaDelimited: delimiter === ',',
    usesDecimalComma: rows.some(cells => hasDecimalComma(cells[priceIndex] ?? null)),
  };
}

/**
 * A merged section cell has its value on its first row only. If two adjacent rows repeat a section,
 * the cells are not merged, and a blank one means no section.
 */
function fillMergedSections(products: ListedProduct[]): ListedProduct[] {
  const repeatsSection = products.some(
    ({ section }, index) => section && section === products[index - 1]?.section,
  );
  if (repeatsSection) {
    return products;
  }
  let defaultSection: string | undefined;
  return products.map(product => {
    defaultSection = product.section ?? defaultSection;
    return { ...product, defaultSection };
  });
}

function readSheet(sheet: Sheet, sheetName: string | undefined, listing: Listing): void {
  const format = getSheetFormat(sheet);
  const products: ListedProduct[] = [];
  let header: Header | undefined;
  let heading: string | undefined;

  for (const [index, cells] of sheet.rows.entries()) {
    const location = { row: index + 1, sheet: sheetName };
    try {
      if (index === sheet.brokenRow) {
        throw new BadCell(causes.brokenQuotes);
      }
      // A list that was printed, or pasted together, repeats its header.
      if (isHeader(cells)) {
        header = readHeader(cells, location.row, listing.ignored);
        continue;
      }
      const read = header && isFilled(cells) ? readRow(cells, header, format) : undefined;
      if (read && 'heading' in read) {
        heading = read.heading;
      } else if (read) {
        heading = read.product.section ? undefined : heading;
        products.push({ ...read.product, section: read.product.section ?? heading, location });
      }
    } catch (error) {
      if (!(error instanceof BadCell)) {
        throw error;
      }
      listing.faults.push({ ...location, cause: error.reason });
    }
  }
  listing.products.push(...fillMergedSections(products));
}

/** Reads every sheet that has a header. */
export function readListing(sheets: Sheet[]): Listing {
  const filled = sheets.filter(({ rows }) => rows.some(isFilled));
  const headed = filled.filter(({ rows }) => headerIndexOf(rows) >= 0);
  if (filled.length > 0 && headed.length === 0) {
    throw new DomainError('import_no_header');
  }
  const belowHeaders = headed.flatMap(({ rows }) =>
    rows.slice(headerIndexOf(rows) + 1).filter(isFilled),
  );
  if (belowHeaders.length > limits.menuFile.rows) {
    throw tooManyRows();
  }

  const unread = filled.filter(sheet => !headed.includes(sheet)).map(({ name }) => name);
  const listing: Listing = { products: [], faults: [], ignored: new Set(unread) };
  headed.forEach(sheet => readSheet(sheet, headed.length > 1 ? sheet.name : undefined, listing));
  if (listing.products.length + listing.faults.length === 0) {
    throw new DomainError('import_empty');
  }
  return listing;
}
