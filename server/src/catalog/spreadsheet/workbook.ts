import { text } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { DomainError } from '../../core/errors';
import type { Cell } from './headings';

const MAX_PARTS = 1_000;
const MAX_UNPACKED_BYTES = 30 * 2 ** 20;
const MAX_CELLS = 3_000_000;

const REFERENCES = /\sr\s*=\s*["']([^"'<>]*)([^<>]*)/g;
const ADDRESS = /^([A-Z]{0,3})(\d{1,7})$/;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the whole rectangle up to a sheet's farthest value, however empty it is. */
function cellsSpannedBy(sheetXml: string): number {
  let [lastRow, lastFilledRow, lastFilledColumn] = [0, 0, 0];
  for (const [, address = '', restOfTag = ''] of sheetXml.matchAll(REFERENCES)) {
    const [, letters, row = Infinity] = ADDRESS.exec(address) ?? [];
    lastRow = Math.max(lastRow, Number(row));
    if (letters && !restOfTag.endsWith('/')) {
      lastFilledRow = lastRow;
      lastFilledColumn = Math.max(lastFilledColumn, columnNumber(letters));
    }
  }
  const unnumberedRows = sheetXml.match(/[<:]row(?=[\s/>])(?![^<>]{0,300}\sr\s*=)/g)?.length ?? 0;
  return Math.max(lastRow, (lastFilledRow + unnumberedRows) * lastFilledColumn);
}

/** A small file can unpack to gigabytes. yauzl stops at a part that outgrows its stated size. */
async function checkSize(file: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(file);
  let [bytes, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (zip.entryCount > MAX_PARTS || bytes > MAX_UNPACKED_BYTES) {
      throw new DomainError('import_too_large');
    }
    const part = await text(await zip.openReadStreamPromise(entry));
    cells += /<(\w+:)?sheetData\b/.test(part) ? cellsSpannedBy(part) : 0;
    if (cells > MAX_CELLS) {
      throw new DomainError('import_too_large');
    }
  }
}

export async function readWorkbook(file: Buffer): Promise<{ name: string; rows: Cell[][] }[]> {
  try {
    await checkSize(file);
    const sheets = await readXlsxFile(new Blob([file]));
    // Despite the library's types, a cell can be a Date, and a sheet with no grid has no `data`.
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: (data ?? []) as Cell[][] }));
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('import_unreadable');
  }
}
