import { hash } from 'node:crypto';
import {
  importFields,
  languages,
  type ImportColumns,
  type ImportLayout,
  type ImportOptions,
  type Language,
  type UnsureImportLayout,
} from '@huacal/contract';
import { DomainError } from '../../core/errors';
import { collectColumns, getColumnLetter, toFileColumn, type Column } from './columns';
import { groupBy } from './groupBy';
import { optionalGuessers, type OptionalField } from './guessOptional';
import { guessName, guessPrice, type Guess } from './guessRequired';
import { exportedFields, fieldTitles, normalizeHeading, type Cell } from './headings';
import type { Table } from './tables';

/** The tables of a file that have the same headings, and so are read alike. */
export interface TableGroup {
  headingsHash: string;
  tables: Table[];
  rowCount: number;
  columns: Column[];
  guesses: { name: Guess; price: Guess };
  /** Whether these are the headings of our own export, whose cells are read literally. */
  isOwnExport: boolean;
}

/** The owner's choices for files with certain headings. */
export interface SavedLayout extends Pick<ImportLayout, 'columns' | 'followStock'> {
  headingsHash: string;
}

/** Ignoring these would misread prices, so a request must turn them off explicitly, with null. */
const GUESSED_IF_OMITTED: OptionalField[] = ['salePrice', 'soldBy', 'variant', 'stock'];

const hashHeadings = (header: Cell[]) =>
  hash('sha1', header.map(normalizeHeading).join('\n').trimEnd());

const EXPORT_HASHES = languages.map(language =>
  hashHeadings(exportedFields.map(field => fieldTitles[field][language])),
);
const EXPORT_COLUMNS = Object.fromEntries(
  exportedFields.map((field, index) => [field, index]),
) as Record<(typeof exportedFields)[number], number>;

export const groupTables = (allTables: Table[]): TableGroup[] =>
  [...groupBy(allTables, table => hashHeadings(table.header))].map(([headingsHash, tables]) => {
    const rows = tables.flatMap(table => table.rows);
    const columns = collectColumns(tables[0].header, rows);
    const price = guessPrice(columns);
    const name = guessName(columns.filter(column => column !== price.candidates[0]));
    const isOwnExport = EXPORT_HASHES.includes(headingsHash);
    // With a name heading given twice, the likeliest price may belong to the other list.
    const nameHeading = name.candidates[0]?.heading;
    const repeatsName =
      columns.filter(({ heading }) => heading && heading === nameHeading).length > 1;
    const isPriceSure = price.isSure && !(repeatsName && price.candidates.length > 1);
    const guesses = { name, price: { ...price, isSure: isPriceSure } };
    return { headingsHash, tables, rowCount: rows.length, columns, guesses, isOwnExport };
  });

const isGuessSure = ({ guesses, isOwnExport }: TableGroup): boolean =>
  isOwnExport || (guesses.name.isSure && guesses.price.isSure);

function requireColumn({ columns }: TableGroup, index: number): Column {
  const column = columns.find(each => each.index === index);
  if (!column) {
    throw new DomainError('import_no_such_column', { column: getColumnLetter(index) });
  }
  return column;
}

/** Validates `chosen`, and guesses the fields that it omits, or only those in `guessedFields`. */
function completeColumns(
  group: TableGroup,
  chosen: ImportColumns,
  guessedFields?: OptionalField[],
): ImportColumns {
  const unusedColumns = new Set(group.columns);
  for (const index of Object.values(chosen).filter(value => typeof value === 'number')) {
    const column = requireColumn(group, index);
    if (!unusedColumns.delete(column)) {
      throw new DomainError('import_repeated_column', { column: column.title });
    }
  }
  const columns = { ...chosen };
  for (const [field, guessColumn] of optionalGuessers) {
    const isGuessed = chosen[field] === undefined && (guessedFields?.includes(field) ?? true);
    const column = isGuessed && guessColumn([...unusedColumns], requireColumn(group, chosen.name));
    if (column) {
      unusedColumns.delete(column);
    }
    columns[field] = column ? column.index : (chosen[field] ?? null);
  }
  return columns;
}

/** The likeliest columns, whether or not the guess is sure. */
function guessColumns(group: TableGroup): ImportColumns {
  if (group.isOwnExport) {
    return completeColumns(group, EXPORT_COLUMNS);
  }
  const [name] = group.guesses.name.candidates;
  const [price] = group.guesses.price.candidates;
  if (!name || !price) {
    throw new DomainError('import_no_header');
  }
  return completeColumns(group, { name: name.index, price: price.index });
}

/**
 * Carries `mainColumns` over to a group with other headings, by heading. Undefined if the group
 * lacks the price's heading, since the owner sees only the main group's columns and could not check
 * it. In the main group's first sheet, a sure guess of the price also suffices.
 */
export function transferColumns(
  mainGroup: TableGroup,
  mainColumns: ImportColumns,
  group: TableGroup,
): ImportColumns | undefined {
  const chosen: Partial<ImportColumns> = {};
  const columns: Column[] = [];
  for (const column of group.columns) {
    const twin = mainGroup.columns.find(({ heading }) => heading && heading === column.heading);
    const field = twin && importFields.find(each => mainColumns[each] === twin.index);
    if (field) {
      chosen[field] ??= column.index;
    }
    if (field || !twin) {
      columns.push(column);
    }
  }
  const getUnusedIndex = ({ isSure, candidates: [best] }: Guess) =>
    isSure && best && columns.includes(best) && !Object.values(chosen).includes(best.index)
      ? best.index
      : undefined;
  const sharesSheet = group.tables.every(({ sheet }) => sheet === mainGroup.tables[0]?.sheet);
  const {
    name = getUnusedIndex(guessName(columns)),
    price = sharesSheet ? getUnusedIndex(group.guesses.price) : undefined,
  } = chosen;
  if (name === undefined || price === undefined || name === price) {
    return undefined;
  }
  return completeColumns({ ...group, columns }, { ...chosen, name, price });
}

function createUnsureError({ guesses }: TableGroup, layout: ImportLayout, language: Language) {
  const details: UnsureImportLayout = { ...layout, candidates: {} };
  const alternatives = new Intl.ListFormat(language, { type: 'disjunction' });
  const questions: string[] = [];
  for (const field of ['name', 'price'] as const) {
    const { isSure, candidates } = guesses[field];
    if (!isSure) {
      const titles = alternatives.format(candidates.map(({ title }) => `"${title}"`));
      questions.push(`${fieldTitles[field][language]}: ${language === 'es' ? '¿' : ''}${titles}?`);
      details.candidates[field] = candidates.map(({ index }) => index);
    }
  }
  return new DomainError('import_unsure_columns', { ...details, question: questions.join(' ') });
}

/** Takes the request's choices, or else the saved ones, or else a sure guess. */
export function resolveLayout(
  group: TableGroup,
  options: ImportOptions,
  savedLayouts: SavedLayout[],
  language: Language,
): ImportLayout {
  const saved = savedLayouts.find(({ headingsHash }) => headingsHash === group.headingsHash);
  const layout = {
    fileColumns: group.columns.map(toFileColumn),
    isRemembered: !options.columns && saved !== undefined,
    followStock: options.followStock ?? saved?.followStock ?? false,
  };
  if (options.columns) {
    return { ...layout, columns: completeColumns(group, options.columns, GUESSED_IF_OMITTED) };
  }
  if (saved) {
    return { ...layout, columns: completeColumns(group, saved.columns) };
  }
  const guessedLayout = { ...layout, columns: guessColumns(group) };
  if (!isGuessSure(group)) {
    throw createUnsureError(group, guessedLayout, language);
  }
  return guessedLayout;
}

/** Undefined if a chosen column has no heading, since nothing would identify it in the next file. */
export function toSavedLayout(group: TableGroup, layout: ImportLayout): SavedLayout | undefined {
  const indexes = Object.values(layout.columns).filter(index => typeof index === 'number');
  if (indexes.some(index => !requireColumn(group, index).heading)) {
    return undefined;
  }
  // A field stays off only if the owner turned it off. A column that is empty today is guessed anew.
  const { name, price } = layout.columns;
  const guessed = completeColumns(group, { name, price });
  const columns = { ...layout.columns };
  for (const [field] of optionalGuessers) {
    if (columns[field] === null && guessed[field] === null) {
      columns[field] = undefined;
    }
  }
  return { headingsHash: group.headingsHash, columns, followStock: layout.followStock };
}
