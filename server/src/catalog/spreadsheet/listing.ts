import { limits, type ImportLayout, type ImportOptions, type Language } from '@huacal/contract';
import { DomainError } from '../../core/errors';
import {
  groupTables,
  resolveLayout,
  toSavedLayout,
  transferColumns,
  type SavedLayout,
  type TableGroup,
} from './layout';
import { readTable } from './readTable';
import { causes, type RowNotes } from './rowNotes';
import { createRowReader, type RowReader } from './rows';
import { createRowLimitError, isHeader, splitIntoTables, type Sheet, type Table } from './tables';
import { joinVariantRows, type ListedProduct } from './variants';

export interface ListingRequest {
  options: ImportOptions;
  savedLayouts: SavedLayout[];
  language: Language;
}

/** What a file says, before it is compared with a menu. */
export interface Listing {
  layout: ImportLayout;
  /** Given if the request made choices that the next file with these headings should reuse. */
  layoutToSave?: SavedLayout;
  rowCount: number;
  products: ListedProduct[];
  notes: RowNotes;
  ignoredSheets: string[];
}

/** The owner's choices apply to the largest group that looks like a price list. */
function selectMainGroup(groups: TableGroup[]): TableGroup {
  const bySize = groups
    .filter(({ rowCount }) => rowCount > 0)
    .sort((one, other) => other.rowCount - one.rowCount);
  const mainGroup =
    bySize.find(({ tables }) => tables.some(({ header }) => isHeader(header))) ??
    bySize.find(({ guesses }) => guesses.name.candidates[0] && guesses.price.candidates[0]) ??
    bySize[0];
  if (!mainGroup) {
    throw new DomainError('import_empty');
  }
  return mainGroup;
}

/** Reads the main group of tables, and every other to which its columns carry over. */
export function readListing(sheets: Sheet[], request: ListingRequest): Listing {
  const { options, savedLayouts, language } = request;
  const allTables = sheets.flatMap(splitIntoTables);
  const groups = groupTables(allTables);
  const mainGroup = selectMainGroup(groups);
  const layout = resolveLayout(mainGroup, options, savedLayouts, language);

  const readers = new Map<Table, RowReader>();
  for (const group of groups) {
    const columns =
      group === mainGroup ? layout.columns : transferColumns(mainGroup, layout.columns, group);
    if (columns) {
      const reader = createRowReader(group, columns, layout.followStock);
      group.tables.forEach(table => readers.set(table, reader));
    }
  }
  const usedSheets = new Set([...readers.keys()].map(({ sheet }) => sheet));
  const tables = allTables.filter(({ sheet }) => usedSheets.has(sheet));
  if (tables.flatMap(({ rows }) => rows).length > limits.menuFile.rows) {
    throw createRowLimitError();
  }

  const notes: RowNotes = { faults: [], omitted: [] };
  const getAllRows = (table: Table) => [...table.titleRows, ...table.rows];
  const productRows = tables.flatMap(table => {
    const sheetName = usedSheets.size > 1 ? table.sheet.name : undefined;
    const reader = readers.get(table);
    if (reader) {
      return readTable(table, reader, sheetName, notes);
    }
    for (const { number } of getAllRows(table)) {
      notes.faults.push({ row: number, sheet: sheetName, cause: causes.unclearHeader });
    }
    return [];
  });
  if (productRows.length + notes.faults.length === 0) {
    throw new DomainError('import_empty');
  }

  const unusedTables = allTables.filter(({ sheet }) => !usedSheets.has(sheet));
  const hasChoices = options.columns !== undefined || options.followStock !== undefined;
  return {
    layout,
    layoutToSave: hasChoices ? toSavedLayout(mainGroup, layout) : undefined,
    rowCount: tables.flatMap(getAllRows).length,
    products: joinVariantRows(productRows, notes),
    notes,
    ignoredSheets: [...new Set(unusedTables.map(({ sheet }) => sheet.name))],
  };
}
