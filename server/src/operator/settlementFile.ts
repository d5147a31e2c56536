import { formatClabe, getBankName, parsePesos } from '@huacal/contract';
import Papa from 'papaparse';
import { readWorkbook } from '../catalog/spreadsheet/workbook';
import { BYTE_ORDER_MARK, formatCsv } from '../settlement/exports';
import { FORMULA_START } from '../settlement/exportSql';
import type { PreparedRow } from '../settlement/prepare';
import type { FilePayment, RowMessage } from '../settlement/record';
import { OperatorError } from './errors';

const DELIMITERS = [',', ';', '\t'];

const toPlainText = (text: string | null) => text?.replace(FORMULA_START, "$1'");

const COLUMNS: Record<string, (row: PreparedRow) => unknown> = {
  reference: row => row.reference,
  action: row => (row.amountCents > 0 ? 'pay' : 'collect'),
  party: row => row.party,
  name: row => toPlainText(row.name),
  legal_name: row => toPlainText(row.legalName),
  rfc: row => row.rfc,
  bank: row => row.clabe && getBankName(row.clabe),
  clabe: row => row.clabe && formatClabe(row.clabe),
  warning: row => row.warning,
  due: row => row.dueOn,
  amount: row => (row.amountCents / 100).toFixed(2),
  paid: () => '',
  withheld: () => '',
};

export const formatSettlementFile = (rows: PreparedRow[]): string =>
  BYTE_ORDER_MARK +
  formatCsv([
    Object.keys(COLUMNS),
    ...rows.map(row => Object.values(COLUMNS).map(getCell => getCell(row))),
  ]);

const toHeadings = (cells: string[]) => cells.map(cell => cell.trim().toLowerCase());

const isHeader = (cells: string[]) =>
  ['reference', 'paid'].every(heading => toHeadings(cells).includes(heading));

/** A workbook stores the unrounded result of a formula. */
const formatWorkbookCell = (cell: unknown) =>
  typeof cell === 'number' ? cell.toFixed(2) : String(cell ?? '');

/** Returns the rows of the sheet, or of the reading by a delimiter, that has the header. */
async function readRows(file: Buffer, isWorkbook: boolean): Promise<string[][] | undefined> {
  if (isWorkbook) {
    return (await readWorkbook(file))
      .map(sheet => sheet.rows.map(cells => cells.map(formatWorkbookCell)))
      .find(rows => rows.some(isHeader));
  }
  // The columns that are read hold only ASCII, so a file saved as Windows-1252 needs no conversion.
  const result = DELIMITERS.map(delimiter =>
    Papa.parse<string[]>(file.toString(), { delimiter }),
  ).find(({ data }) => data.some(isHeader));
  const [error] = result?.errors ?? [];
  if (error) {
    throw new OperatorError(`Row ${(error.row ?? 0) + 1} has an unpaired quotation mark.`);
  }
  return result?.data;
}

/** Returns signed centavos. The accounting format shows zero as `$ -` and a negative in brackets. */
function parseAmount(heading: string, cell: string): number {
  const unsigned = cell.replace(/^(\$?\s*)(?:[-−]|\((.*)\)$)/, '$1$2');
  const reading = parsePesos(unsigned);
  if ('cents' in reading) {
    return unsigned === cell ? reading.cents : -reading.cents;
  }
  if (reading.fault === 'empty') {
    return 0;
  }
  throw new OperatorError(
    reading.fault === 'ambiguous'
      ? `\`${heading}\` is "${cell}", which could be read two ways: write it with two decimals`
      : `\`${heading}\` is "${cell}": write the amount in pesos, or leave it empty`,
  );
}

/** A spreadsheet may have formatted the reference as a number, such as `1,000,001.00`. */
function parseReference(cell: string): number {
  const digits = cell.replace(/[.,]00?$/, '').replace(/[\s.,']/g, '');
  if (!/^\d{7}$/.test(digits)) {
    throw new OperatorError(`\`reference\` is "${cell}", not the 7 digits that were written`);
  }
  return Number(digits);
}

/** Returns null for a row that records nothing: an unpaid, empty or totals row. */
function parseRow(headings: string[], cells: string[]): Omit<FilePayment, 'rowNumber'> | null {
  const getCell = (heading: string) => cells[headings.indexOf(heading)]?.trim() ?? '';
  const isTotalsRow = !/\d/.test(getCell('reference')) && !/store|driver/.test(getCell('party'));
  if (isTotalsRow) {
    return null;
  }
  // An unquoted comma splits an amount over two cells.
  const mayBeSplit = (heading: string) =>
    /\d$/.test(getCell(heading)) && /^\d/.test(cells[headings.indexOf(heading) + 1] ?? '');
  if (cells.length > headings.length && ['paid', 'withheld'].some(mayBeSplit)) {
    throw new OperatorError(
      'it has more cells than the header: give each column a heading, and write amounts with no commas',
    );
  }
  const paidCents = parseAmount('paid', getCell('paid'));
  const withheldCents = Math.abs(parseAmount('withheld', getCell('withheld')));
  if (!/\d/.test(getCell('paid')) || (paidCents === 0 && withheldCents === 0)) {
    return null;
  }
  return { reference: parseReference(getCell('reference')), paidCents, withheldCents };
}

/** Reads the rows of a settlement file whose `paid` is filled. */
export async function parseSettlementFile(file: Buffer, fileName: string) {
  const rows = await readRows(file, /\.xlsx$/i.test(fileName));
  if (!rows) {
    throw new OperatorError(
      'No row has the headings `reference` and `paid`. Keep the header, and save as CSV or XLSX.',
    );
  }
  const headerIndex = rows.findIndex(isHeader);
  const headings = toHeadings(rows[headerIndex] ?? []);
  const payments: FilePayment[] = [];
  const errors: RowMessage[] = [];
  for (const [index, cells] of [...rows.entries()].slice(headerIndex + 1)) {
    const rowNumber = index + 1;
    try {
      const payment = parseRow(headings, cells);
      const duplicate = payments.find(({ reference }) => reference === payment?.reference);
      if (duplicate) {
        errors.push({ rowNumber, message: `row ${duplicate.rowNumber} has the same reference` });
      } else if (payment) {
        payments.push({ rowNumber, ...payment });
      }
    } catch (error) {
      if (!(error instanceof OperatorError)) {
        throw error;
      }
      errors.push({ rowNumber, message: error.message });
    }
  }
  return { payments, errors };
}
