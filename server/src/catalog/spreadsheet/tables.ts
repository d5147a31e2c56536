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
  /** Given if the table is one of several side by side that each have a title. */
  title?: Cell;
  /** Empty if the sheet has no header. */
  header: Cell[];
  rows: TableRow[];
}

export const MAX_ROWS_ABOVE_HEADER = 100;
export const MAX_FILLED_COLUMNS = 300;
const MAX_SIDE_BY_SIDE_LISTS = 20;

const isSectionName = (cell?: Cell) =>
  typeof cell === 'string' && cell.length <= limits.sectionName;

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

/** Empty if every cell is blank. */
function toTableRows(cells: Cell[], number: number): TableRow[] {
  const filledCells = cells.filter(cell => !isBlank(cell));
  return filledCells.length > 0 ? [{ number, cells, filledCells }] : [];
}

/** The column ranges of lists that stand side by side under `header`, or none if it heads only one. */
function findListRanges(header: Cell[]): { start: number; end: number }[] {
  const headings = header.map(normalizeHeading);
  const firstHeading = headings.find(Boolean);
  const starts = headings.flatMap((heading, index) => (heading === firstHeading ? index : []));
  const ranges = starts.map((start, index) => ({
    start: index === 0 ? 0 : start,
    end: starts[index + 1] ?? header.length,
  }));
  const isSideBySide =
    ranges.length > 1 &&
    ranges.length <= MAX_SIDE_BY_SIDE_LISTS &&
    ranges.every(({ start, end }) => isHeader(header.slice(start, end)));
  return isSideBySide ? ranges : [];
}

/** Starts a new table at each header among `rows`, unless it heads only one of several lists. */
function splitAtHeaders({ rows, ...first }: Table): Table[] {
  let table: Table = { ...first, rows: [] };
  let isSideBySide = findListRanges(table.header).length > 0;
  const tables = [table];
  for (const row of rows) {
    if (isHeader(row.filledCells) && (!isSideBySide || findListRanges(row.cells).length > 0)) {
      table = { sheet: table.sheet, titleRows: [], header: row.cells, rows: [] };
      isSideBySide = findListRanges(table.header).length > 0;
      tables.push(table);
    } else {
      table.rows.push(row);
    }
  }
  return tables;
}

function splitSideBySideLists(table: Table): Table[] {
  const { sheet, header } = table;
  const lists = findListRanges(header).map(({ start, end }): Table => {
    // Every list keeps a cell past the header, since it shows that a comma has shifted the row.
    const sliceRow = ({ cells, number }: TableRow) =>
      toTableRows(
        [...cells.slice(start, end), ...cells.slice(header.length, header.length + 1)],
        number,
      );
    return {
      sheet,
      titleRows: table.titleRows.flatMap(sliceRow),
      header: header.slice(start, end),
      rows: table.rows.flatMap(sliceRow),
    };
  });
  if (lists.length === 0) {
    return [table];
  }
  const getTitleCells = ({ titleRows }: Table) => titleRows.at(-1)?.filledCells ?? [];
  const hasTitles = lists
    .map(getTitleCells)
    .every(([title, ...others]) => others.length === 0 && isSectionName(title));
  return lists.flatMap(list =>
    splitAtHeaders({ ...list, title: hasTitles ? getTitleCells(list)[0] : undefined }),
  );
}

export function splitIntoTables(sheet: Sheet): Table[] {
  const rows = sheet.rows.flatMap((cells, index) => toTableRows(cells, index + 1));
  if (rows.length === 0) {
    return [];
  }
  const headerIndex = findHeaderIndex(rows);
  return splitAtHeaders({
    sheet,
    titleRows: rows.slice(0, Math.max(headerIndex, 0)),
    header: rows[headerIndex]?.cells ?? [],
    rows: rows.slice(headerIndex + 1),
  }).flatMap(splitSideBySideLists);
}
