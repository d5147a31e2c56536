import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { formatClabe, type DaySpan } from '@huacal/contract';
import Papa from 'papaparse';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import {
  buildPesosSql,
  buildPlainTextSql,
  buildSelectList,
  DAY_START,
  IS_CLOSED_IN_SPAN,
} from './exportSql';
import { PARTY_SHEET } from './partyExport';

const townTime = (moment: string) => `to_char(${moment} at time zone $3, 'YYYY-MM-DD HH24:MI:SS')`;

const PARTIES = {
  store_id: 'x.store_id',
  store: buildPlainTextSql('(select name from stores where id = x.store_id)'),
  driver_id: 'x.driver_id',
  driver: buildPlainTextSql('(select name from users where id = x.driver_id)'),
};

const ORDER = {
  code: 'code',
  status: 'status',
  business_day: `((closed_at at time zone $3) - ${DAY_START})::date`,
  placed_at: townTime('created_at'),
  closed_at: townTime('closed_at'),
  ...PARTIES,
  payment_method: 'payment_method',
  payment_status: 'payment_status',
  subtotal: buildPesosSql('subtotal_cents'),
  delivery_fee: buildPesosSql('delivery_fee_cents'),
  tip: buildPesosSql('tip_cents'),
  total: buildPesosSql('total_cents'),
  commission: buildPesosSql(`case status when 'delivered' then commission_cents else 0 end`),
  cash_collected: buildPesosSql('cash_collected_cents'),
  refunded: buildPesosSql(
    `(select coalesce(sum(amount_cents), 0) from refunds where order_id = x.id and state = 'paid')`,
  ),
  delivered_meters_from_pin: 'delivered_meters_from_pin',
};

const ENTRY = {
  entry: 'x.id',
  business_day: 'day',
  at: townTime('at'),
  kind: 'kind',
  order_code: '(select code from orders where id = order_id)',
  payment_method: 'method',
  ...PARTIES,
  note: buildPlainTextSql('note'),
};

// Enums and numbers, which need no CSV quoting.
const LINE = { party: 'party', account: 'account', amount: buildPesosSql('cents') };

/** Cells in column order. A ledger entry also has its `lines`, each already joined with commas. */
type ExportRow = Record<string, unknown> & { lines?: string[]; clabe?: string | null };

export const formatCsv = (rows: unknown[][]) => `${Papa.unparse(rows)}\r\n`;

/** One CSV row for each of `lines`. The cells of `entry` are serialized once and repeated. */
function formatLedgerEntry({ lines = [], ...entry }: ExportRow): string {
  const entryCells = Papa.unparse([Object.values(entry)]);
  return lines.map(lineCells => `${entryCells},${lineCells}\r\n`).join('');
}

const toPartyCells = (row: ExportRow) =>
  Object.values({ ...row, clabe: row.clabe && formatClabe(row.clabe) });

/** Each query takes the first day, the last day and the time zone. */
const SHEETS = {
  orders: {
    header: Object.keys(ORDER),
    query: `${buildSelectList(ORDER)} from orders x
      where ${IS_CLOSED_IN_SPAN}
      order by coalesce(closed_at, 'infinity')`,
    formatBatch: (rows: ExportRow[]) => formatCsv(rows.map(Object.values)),
  },
  ledger: {
    header: Object.keys({ ...ENTRY, ...LINE }),
    query: `${buildSelectList(ENTRY)},
        to_json(array(
          select concat_ws(',', ${Object.values(LINE)}) from ledger_lines
          where entry_id = x.id order by party, account)) as lines
      from ledger_entries x where day between $1 and $2 order by day, id`,
    formatBatch: (rows: ExportRow[]) => rows.map(formatLedgerEntry).join(''),
  },
  parties: {
    ...PARTY_SHEET,
    formatBatch: (rows: ExportRow[]) => formatCsv(rows.map(toPartyCells)),
  },
};

export type Sheet = keyof typeof SHEETS;
export const sheets = Object.keys(SHEETS) as Sheet[];

// Excel reads accents wrongly without it.
export const BYTE_ORDER_MARK = '\ufeff';

/** Writes one consistent snapshot, a batch at a time, so that memory stays flat. */
export async function exportSheet(
  ctx: OperatorContext,
  tx: Transaction,
  sheet: Sheet,
  span: Partial<DaySpan>,
  out: Writable,
) {
  const { header, query, formatBatch } = SHEETS[sheet];
  await tx.run(`declare ${sheet}_sheet no scroll cursor for ${query}`, [
    span.from ?? '-infinity',
    span.to ?? 'infinity',
    ctx.town.timeZone,
  ]);
  const fetchBatch = () => tx.rows<ExportRow>(`fetch 500 from ${sheet}_sheet`);
  async function* readBatches() {
    for (let batch = await fetchBatch(); batch.length > 0; batch = await fetchBatch()) {
      yield batch;
    }
  }
  async function* formatBatches(batches: AsyncIterable<ExportRow[]>) {
    yield BYTE_ORDER_MARK + formatCsv([header]);
    for await (const batch of batches) {
      yield formatBatch(batch);
    }
  }
  // The stream reads ahead, so PostgreSQL produces one batch while Node formats the previous one.
  const source = Readable.from(readBatches(), { highWaterMark: 2 });
  await pipeline(source, formatBatches, out, { end: false });
}
