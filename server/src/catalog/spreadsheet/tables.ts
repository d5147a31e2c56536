import { limits } from '@huacal/contract';
import { DomainError } from '../../core/errors';
import { isBlank } from './cells';
import { isNameHeading, isPriceHeading, normalizeHeading, type Cell } from './headings';
import { isAmount } from './prices';

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** Undefined for an XLSX sheet. */
  delimiter?: string;
  /** The indexes of CSV rows whose quotation marks do not pair up. */
  brokenRowIndexes?: Set<number>;
}

/** A row that is not empty. */
export interface TableRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
  filledCells: Cell[];
}

/** The rows under one header. A list that was printed or pasted together has several in a sheet. */
export interface Table {
  sheet: Sheet;
  titleRows: TableRow[];
  /** Empty if the sheet has no header. */
  header: Cell[];
  rows: TableRow[];
}

export const MAX_ROWS_ABOVE_HEADER = 100;
export const MAX_FILLED_COLUMNS = 300;

export const createRowLimitError = () =>
  new DomainError('import_too_many_rows', { limit: limits.menuFile.rows.toLocaleString('en') });

export function isHeader(cells: Cell[]): boolean {
  const filledCells = cells.filter(cell => !isBlank(cell));
  if (filledCells.length < 2 || filledCells.some(isAmount)) {
    return false;
  }
  const headings = filledCells.map(normalizeHeading);
  return headings.some(isNameHeading) && headings.some(isPriceHeading);
}

/** With unknown headings, the header is the last row of labels above the first amount, or -1. */
function findHeaderIndex(rows: TableRow[]): number {
  const topRows = rows.slice(0, MAX_ROWS_ABOVE_HEADER).map(row => row.filledCells);
  const knownIndex = topRows.findIndex(isHeader);
  if (knownIndex >= 0) {
    return knownIndex;
  }
  const namedIndex = topRows.findIndex(
    cells => cells.length > 1 && cells.map(normalizeHeading).some(isNameHeading),
  );
  if (namedIndex >= 0) {
    return namedIndex;
  }
  const dataIndex = topRows.findIndex(cells => cells.length > 1 && cells.some(isAmount));
  return topRows.slice(0, Math.max(dataIndex, 0)).findLastIndex(cells => cells.length > 1);
}

export function splitIntoTables(sheet: Sheet): Table[] {
  const rows = sheet.rows.flatMap((cells, index) => {
    const filledCells = cells.filter(cell => !isBlank(cell));
    return filledCells.length > 0 ? { number: index + 1, cells, filledCells } : [];
  });
  if (rows.length === 0) {
    return [];
  }
  const headerIndex = findHeaderIndex(rows);
  const titleRows = rows.slice(0, Math.max(headerIndex, 0));
  let table: Table = { sheet, titleRows, header: rows[headerIndex]?.cells ?? [], rows: [] };
  const tables = [table];
  for (const row of rows.slice(headerIndex + 1)) {
    if (isHeader(row.filledCells)) {
      table = { sheet, titleRows: [], header: row.cells, rows: [] };
      tables.push(table);
    } else {
      table.rows.push(row);
    }
  }
  return tables;
}
