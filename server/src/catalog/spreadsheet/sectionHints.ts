import type { ImportColumns } from '@huacal/contract';
import { isBlank, toText } from './cells';
import { isWords } from './guessRequired';
import type { Table, TableRow } from './tables';

const DEFAULT_SHEET_NAME =
  /^(hoja|sheet|tabla|table|p[aá]gina|page|lista|datos|productos|precios)\s*\d*$/i;
const COPY_MARKS = /^(copia de |copy of )+| \(\d+\)$/gi;

const isUpperCase = (text: string) => text === text.toUpperCase();

/** A copied sheet gives its original's section, so that its rows count as repeats. */
export function getSheetSection(sheetName = ''): string {
  const name = sheetName.trim().replace(COPY_MARKS, '');
  return DEFAULT_SHEET_NAME.test(name) ? '' : name;
}

/**
 * In a table with no section column, finds the rows whose only cell titles the products below.
 * Such a row could be a product with no price, so the table must start with one, have another, and
 * set each apart by an empty row, by capitals, or by a missing name or code.
 */
export function findSectionRows({ rows }: Table, columns: ImportColumns): Set<TableRow> {
  if (typeof columns.section === 'number') {
    return new Set();
  }
  const sectionRows = rows.filter((row, index) => {
    const [previous, next] = [rows[index - 1], rows[index + 1]];
    const [title = null, ...otherCells] = row.filledCells;
    if (otherCells.length > 0 || !isWords(title) || !next || next.filledCells.length < 2) {
      return false;
    }
    const isMissing = (column?: number | null) =>
      isBlank(row.cells[column ?? -1]) && !isBlank(next.cells[column ?? -1]);
    const followsGap = !previous || previous.number < row.number - 1;
    const isCapitalized =
      isUpperCase(toText(title)) && !isUpperCase(toText(next.cells[columns.name]));
    return followsGap || isCapitalized || isMissing(columns.name) || isMissing(columns.code);
  });
  return new Set(sectionRows.length > 1 && rows[0]?.filledCells.length === 1 ? sectionRows : []);
}

/**
 * A merged section cell has its value on its first row only. If two adjacent rows repeat a section,
 * the cells are not merged, and a blank one means no section.
 */
export function hasMergedSections({ rows }: Table, columns: ImportColumns): boolean {
  const sections = rows.map(({ cells }) => toText(cells[columns.section ?? -1]));
  return !sections.some((section, index) => section && section === sections[index - 1]);
}
