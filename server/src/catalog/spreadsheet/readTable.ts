import type { Bilingual } from '@huacal/contract';
import { isBlank, toText } from './cells';
import type { Cell } from './headings';
import { causes, omissions, RowError, type RowLocation, type RowNotes } from './rowNotes';
import {
  checkCellAlignment,
  getCell,
  type RowReader,
  type RowValues,
  type VariantName,
} from './rows';
import { findSectionRows, getSheetSection, hasMergedSections } from './sectionHints';
import type { Table, TableRow } from './tables';

export interface ProductRow extends RowValues {
  location: RowLocation;
  name: string;
  section?: string;
  /** The section came from a merged cell or the sheet's name, so the row may match in any other. */
  isSectionInferred: boolean;
  handle: string;
  variant?: VariantName;
}

const TOTAL = /^(sub|gran |grand )?total(es| general)?:?$/i;

function isTotalRow(cells: Cell[], { columns }: RowReader): boolean {
  const labels = [columns.section, columns.name, columns.description, columns.available]
    .map(index => toText(getCell(cells, index)))
    .filter(Boolean);
  return labels.length <= 1 && TOTAL.test(labels[0] ?? toText(cells[0]));
}

/**
 * Returns the rows of `table` that give a product, and adds every other row to `notes`.
 * `sheetName` is given if several sheets are read.
 */
export function readTable(
  table: Table,
  reader: RowReader,
  sheetName: string | undefined,
  notes: RowNotes,
): ProductRow[] {
  const { columns } = reader;
  const sectionRows = findSectionRows(table, columns);
  const isMerged = hasMergedSections(table, columns);
  let headingSection: string | undefined;
  let inferredSectionCell: Cell = table.title ?? getSheetSection(sheetName);
  let lastNamedCells: Cell[] | undefined;

  /** Only the first row of a product with variants has its name, section and description. */
  function findProductCells(cells: Cell[]): Cell[] | undefined {
    if (!isBlank(cells[columns.name])) {
      return cells;
    }
    const isFurtherVariant =
      lastNamedCells &&
      reader.readHandle(cells) === reader.readHandle(lastNamedCells) &&
      reader.readVariantName(cells, lastNamedCells);
    return isFurtherVariant ? lastNamedCells : undefined;
  }

  function readNamelessRow(cells: Cell[]): Bilingual {
    // A row of units under the header has "$" for its price.
    if (/\d/.test(toText(cells[columns.price])) || !isBlank(getCell(cells, columns.description))) {
      throw new RowError(causes.noName);
    }
    return startSection(getCell(cells, columns.section));
  }

  function startSection(cell: Cell): Bilingual {
    const section = reader.readSection(cell);
    headingSection = section ?? headingSection;
    return section ? omissions.sectionHeading(section) : omissions.noProduct;
  }

  /** Returns the row's product, or the reason why it has none. */
  function readRow(row: TableRow, location: RowLocation): ProductRow | Bilingual {
    const { cells } = row;
    if (table.sheet.brokenRowIndexes?.has(row.number - 1)) {
      lastNamedCells = undefined;
      throw new RowError(causes.brokenQuotes);
    }
    // Updated before any check, so that the rows below a faulty one keep their product and section.
    lastNamedCells = isBlank(cells[columns.name]) ? lastNamedCells : cells;
    if (isMerged && !isBlank(getCell(cells, columns.section))) {
      inferredSectionCell = getCell(cells, columns.section);
    }

    checkCellAlignment(cells, table, columns);
    if (isTotalRow(cells, reader)) {
      return omissions.total;
    }
    if (sectionRows.has(row)) {
      return startSection(getCell(row.filledCells, 0));
    }
    const productCells = findProductCells(cells);
    if (!productCells) {
      return readNamelessRow(cells);
    }
    const ownSection = reader.readSection(getCell(productCells, columns.section));
    headingSection = ownSection ? undefined : headingSection;
    const givenSection = ownSection ?? headingSection;
    const name = reader.readName(productCells);
    if (isBlank(cells[columns.price])) {
      throw new RowError(causes.noPrice(name));
    }
    const handle = reader.readHandle(cells);
    return {
      ...reader.readValues(cells, name),
      location,
      name,
      description: reader.readDescription(productCells, name),
      // A web store's export, which has handles, never merges cells.
      section: givenSection ?? (handle ? undefined : reader.readSection(inferredSectionCell)),
      isSectionInferred: !givenSection,
      handle,
      variant: reader.readVariantName(cells, productCells),
    };
  }

  for (const { number, filledCells } of table.titleRows) {
    const cause = omissions.aboveHeader(toText(filledCells[0]));
    notes.omitted.push({ row: number, sheet: sheetName, cause });
  }
  return table.rows.flatMap(row => {
    const location = { row: row.number, sheet: sheetName };
    try {
      const result = readRow(row, location);
      if ('location' in result) {
        return result;
      }
      notes.omitted.push({ ...location, cause: result });
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      notes.faults.push({ ...location, cause: error.reason });
    }
    return [];
  });
}
