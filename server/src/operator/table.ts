import { formatPesos, formatTownTime, timestamp } from '@huacal/contract';
import Table from 'cli-table3';

/** A list of rows, or one record whose lists of rows print as tables of their own. */
export type Outcome = object | object[];

const PLAIN = { head: [], border: [], compact: true };

const heading = (key: string) =>
  key.replace(/Cents$/, '').replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);

const isRows = (value: unknown): value is object[] =>
  Array.isArray(value) && value.every(row => typeof row === 'object');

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
    return typeof value === 'object' && value ? JSON.stringify(value) : String(value ?? '');
  }

  if (isRows(outcome)) {
    const table = new Table({ head: Object.keys(outcome[0] ?? {}).map(heading), style: PLAIN });
    table.push(...outcome.map(row => Object.entries(row).map(cell)));
    return outcome.length > 0 ? table.toString() : 'None.';
  }
  const fields = Object.entries(outcome);
  const table = new Table({ style: PLAIN });
  table.push(
    ...fields.filter(([, value]) => !isRows(value)).map(field => [heading(field[0]), cell(field)]),
  );
  const lists = fields
    .filter(([, value]) => isRows(value))
    .map(([key, rows]) => `${heading(key)}:\n${asTable(rows, timeZone)}`);
  return [table.toString(), ...lists].filter(Boolean).join('\n\n');
}
