import { limits } from '@huacal/contract';
import Papa from 'papaparse';
import { DomainError } from '../../core/errors';
import { headerIndexOf, ROWS_ABOVE_HEADER, type Cell } from './header';
import { readWorkbook } from './workbook';

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** Undefined for an XLSX sheet. */
  delimiter?: string;
  /** The index of a CSV row whose quotation marks do not pair up. */
  brokenRow?: number;
}

const ZIP_START = '504b0304';
const OLD_OR_LOCKED_WORKBOOK_START = 'd0cf11e0';
const DELIMITERS = [',', ';', '\t', '|'];
const EMPTY_ROW_MARKS = `${DELIMITERS.join('')} \n`;
/** Empty ones included. */
const MAX_LINES = 10 * limits.menuFile.rows;

function decode(file: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new DomainError('import_not_utf8');
  }
}

/** Excel saves every row that was ever formatted, up to a million of them. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && EMPTY_ROW_MARKS.includes(text.charAt(end - 1))) {
    end--;
  }
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

export const tooManyRows = () =>
  new DomainError('import_too_many_rows', { limit: limits.menuFile.rows.toLocaleString('en') });

function readCsv(file: Buffer): Sheet {
  const text = withoutEmptyTail(decode(file).replace(/\r\n?/g, '\n'));
  const parse = (delimiter: string, preview: number) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  // A title row or decimal commas mislead a guess by counting. The header does not.
  const delimiter = DELIMITERS.find(
    each => headerIndexOf(parse(each, ROWS_ABOVE_HEADER).data) >= 0,
  );
  if (!delimiter) {
    throw new DomainError(text.trim() ? 'import_no_header' : 'import_empty');
  }
  const { data, errors } = parse(delimiter, MAX_LINES);
  if (data.length === MAX_LINES) {
    throw tooManyRows();
  }
  return { name: '', rows: data, delimiter, brokenRow: errors[0]?.row };
}

export async function readSheets(file: Buffer): Promise<Sheet[]> {
  const start = file.toString('hex', 0, 4);
  if (start === OLD_OR_LOCKED_WORKBOOK_START) {
    throw new DomainError('import_unreadable');
  }
  return start === ZIP_START ? readWorkbook(file) : [readCsv(file)];
}
