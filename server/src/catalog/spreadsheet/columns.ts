import type { FileColumn } from '@huacal/contract';
import { DomainError } from '../../core/errors';
import { isBlank, toText } from './cells';
import { normalizeHeading, type Cell } from './headings';
import { stripMarkup } from './markup';
import { truncateText } from './rowNotes';
import { MAX_FILLED_COLUMNS, type TableRow } from './tables';

/** A column that has a heading or a value. */
export interface Column {
  index: number;
  /** The heading as the file writes it, with the column's letter if it is blank or repeated. */
  title: string;
  /** The normalized heading. */
  heading: string;
  /** The cells that are not blank. */
  values: Cell[];
}

const SAMPLE_COUNT = 3;
const ALPHABET_LENGTH = 26;

/** 0 gives A, and 26 gives AA. */
export const getColumnLetter = (index: number): string =>
  (index < ALPHABET_LENGTH ? '' : getColumnLetter(Math.floor(index / ALPHABET_LENGTH) - 1)) +
  String.fromCharCode('A'.charCodeAt(0) + (index % ALPHABET_LENGTH));

export function collectColumns(header: Cell[], rows: TableRow[]): Column[] {
  const columns = new Map<number, Column>();
  function getOrCreateColumn(index: number): Column {
    const column = columns.get(index) ?? {
      index,
      title: truncateText(toText(header[index])) || getColumnLetter(index),
      heading: normalizeHeading(header[index]),
      values: [],
    };
    if (columns.set(index, column).size > MAX_FILLED_COLUMNS) {
      throw new DomainError('import_too_large');
    }
    return column;
  }
  header.forEach((cell, index) => isBlank(cell) || getOrCreateColumn(index));
  for (const { cells } of rows) {
    cells.forEach((cell, index) => isBlank(cell) || getOrCreateColumn(index).values.push(cell));
  }
  const sorted = [...columns.values()].sort((one, other) => one.index - other.index);
  return sorted.map(column =>
    sorted.some(other => other !== column && other.title === column.title)
      ? { ...column, title: `${column.title} (${getColumnLetter(column.index)})` }
      : column,
  );
}

function formatSample(cell: Cell): string {
  if (cell instanceof Date) {
    return cell.toJSON()?.split('T')[0] ?? '';
  }
  const value = typeof cell === 'number' ? Number(cell.toFixed(3)) : stripMarkup(cell);
  return truncateText(toText(value).replace(/\s+/g, ' '));
}

export const toFileColumn = ({ index, title, values }: Column): FileColumn => ({
  index,
  heading: title,
  samples: [...new Set(values)].slice(0, SAMPLE_COUNT).map(formatSample),
});
