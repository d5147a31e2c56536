import { limits } from '@huacal/contract';
import Papa from 'papaparse';
import { DomainError } from '../../core/errors';
import { createRowLimitError, isHeader, MAX_ROWS_ABOVE_HEADER, type Sheet } from './tables';

const DELIMITERS = [';', '\t', '|', ','];
const EMPTY_ROW_MARKS = `${DELIMITERS.join('')} \n`;
/** Empty ones included. */
const MAX_LINES = 10 * limits.menuFile.rows;
const MAX_BROKEN_ROWS = 100;

function decode(file: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new DomainError('import_not_utf8');
  }
}

/** Excel saves every row that was ever formatted, up to a million of them. */
function trimEmptyRows(text: string): string {
  let end = text.length;
  while (end > 0 && EMPTY_ROW_MARKS.includes(text.charAt(end - 1))) {
    end--;
  }
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** A title row or decimal commas mislead a guess by counting, so a known header decides first. */
function detectDelimiter(text: string): string {
  const trials = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_ROWS_ABOVE_HEADER,
      skipEmptyLines: true,
    }).data,
  }));
  const trial =
    trials.find(({ rows }) => rows.some(isHeader)) ??
    trials.find(({ rows }) => rows.filter(cells => cells.length > 1).length > rows.length / 2);
  return trial?.delimiter ?? ',';
}

export function readCsv(file: Buffer): Sheet {
  let remainingText = trimEmptyRows(decode(file).replace(/\r\n?/g, '\n'));
  const delimiter = detectDelimiter(remainingText);
  const rows: string[][] = [];
  const brokenRowIndexes = new Set<number>();

  // An unpaired quotation mark swallows the rows after it, so parsing restarts on the next line.
  while (remainingText) {
    const text = remainingText;
    let rowStart = 0;
    remainingText = '';
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }, parser) {
        if (rows.length >= MAX_LINES) {
          throw createRowLimitError();
        }
        if (errors.length === 0) {
          rows.push(data);
          rowStart = meta.cursor;
          return;
        }
        const [line = ''] = text.slice(rowStart).split('\n', 1);
        brokenRowIndexes.add(rows.length);
        rows.push([line]);
        remainingText = text.slice(rowStart + line.length + 1);
        parser.abort();
      },
    });
    if (brokenRowIndexes.size > MAX_BROKEN_ROWS) {
      throw new DomainError('import_unreadable');
    }
  }
  return { name: '', rows, delimiter, brokenRowIndexes };
}
