import { formatPesos, formatTownTime, timestamp } from '@huacal/contract';
import Table from 'cli-table3';

/** A list of rows, or one record whose lists of rows print as tables of their own. */
export type Outcome = object | object[];

// Breaks only at a space: the table's own wrapping would cut off a long word, such as a link.
const LONG_LINE = /(?=.{49})(.{1,48}) /g;

const heading = (key: string) =>
  key.replace(/Cents$/, '').replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);

const isRows = (value: unknown): value is object[] =>
  Array.isArray(value) && value.every(row => typeof row === 'object');

function formatTable(rows: string[][], options: Table.TableConstructorOptions = {}): string {
  const table = new Table({ ...options, style: { head: [], border: [], compact: true } });
  table.push(...rows.map(row => row.map(text => text.replace(LONG_LINE, '$1\n'))));
  return table.toString();
}

/** Fields and columns that hold nothing are left out. */
export function asTable(outcome: Outcome, timeZone: string): string {
  function cell([key, value]: [string, unknown]): string {
    if (
      value instanceof Date ||
      (typeof value === 'string' && timestamp.safeParse(value).success)
    ) {
      return formatTownTime(value, timeZone, 'en', 'full');
    }
    if (typeof value === 'number' && key.endsWith('Cents')) {
      return formatPesos(value);
    }
    return String(value ?? '');
  }

  if (isRows(outcome)) {
    const rows = outcome.map(
      row => new Map(Object.entries(row).map(field => [field[0], cell(field)])),
    );
    const keys = Object.keys(outcome[0] ?? {}).filter(key => rows.some(row => row.get(key)));
    const table = formatTable(
      rows.map(row => keys.map(key => row.get(key) ?? '')),
      {
        head: keys.map(heading),
        colAligns: keys.map(key => (key.endsWith('Cents') ? 'right' : 'left')),
      },
    );
    return outcome.length > 0 ? table : 'None.';
  }
  const fields = Object.entries(outcome);
  const table = formatTable(
    fields
      .filter(field => !isRows(field[1]) && cell(field))
      .map(field => [heading(field[0]), cell(field)]),
  );
  const lists = fields
    .filter(([, value]) => isRows(value))
    .map(([key, rows]) => `${heading(key)}:\n${asTable(rows, timeZone)}`);
  return [table, ...lists].filter(Boolean).join('\n\n');
}
