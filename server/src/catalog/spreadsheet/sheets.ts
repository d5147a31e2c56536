import { DomainError } from '../../core/errors';
import { readCsv } from './csv';
import type { Sheet } from './tables';
import { readWorkbook } from './workbook';

const ZIP_START = '504b0304';
const OLD_OR_LOCKED_WORKBOOK_START = 'd0cf11e0';

export async function readSheets(file: Buffer): Promise<Sheet[]> {
  const start = file.toString('hex', 0, 4);
  if (start === OLD_OR_LOCKED_WORKBOOK_START) {
    throw new DomainError('import_unreadable');
  }
  return start === ZIP_START ? readWorkbook(file) : [readCsv(file)];
}
