import Papa from 'papaparse';
import { Refusal } from '../../core/refusal';
import { headerIndexOf, ROWS_ABOVE_HEADER, type Cell } from './header';
import { readWorkbook } from './workbook';

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** The index of a CSV row whose quotation marks do not pair up. */
  brokenRow?: number;
}

const ZIP_START = '504b0304';
const OLD_OR_LOCKED_WORKBOOK_START = 'd0cf11e0';
const DELIMITERS = [',', ';', '\t', '|'];

function decode(file: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new Refusal('import_not_utf8');
  }
}

function readCsv(file: Buffer): Sheet {
  const text = decode(file).replace(/\r\n?/g, '\n');
  const parse = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  // A title row or decimal commas mislead a guess by counting. The header does not.
  const delimiter = DELIMITERS.find(
    each => headerIndexOf(parse(each, ROWS_ABOVE_HEADER).data) >= 0,
  );
  if (!delimiter) {
    throw new Refusal(text.trim() ? 'import_no_header' : 'import_empty');
  }
  const { data, errors } = parse(delimiter);
  return { name: '', rows: data, brokenRow: errors[0]?.row };
}

export async function readSheets(file: Buffer): Promise<Sheet[]> {
  const start = file.toString('hex', 0, 4);
  if (start === OLD_OR_LOCKED_WORKBOOK_START) {
    throw new Refusal('import_unreadable');
  }
  return start === ZIP_START ? readWorkbook(file) : [readCsv(file)];
}
