import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { businessDayOf, weekOf, type DaySpan } from '@huacal/contract';
import type { Command } from 'commander';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { listUnpaidRequests } from '../settlement/paymentRequests';
import { prepareSettlement } from '../settlement/prepare';
import { bookPayment, checkPayments, type RowMessage } from '../settlement/record';
import { buildReport } from '../settlement/report';
import type { CommandActions } from './actions';
import { OperatorError } from './errors';
import { createFile, resolvePath, rethrowFileError } from './files';
import { dayArgument } from './moneyArguments';
import { formatSettlementFile, parseSettlementFile } from './settlementFile';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

async function writeSettlement(ctx: OperatorContext, tx: Transaction, path: string) {
  if (existsSync(path)) {
    throw new OperatorError(`${path} exists. Add --record to book it, or name a new file.`);
  }
  if (/\.xlsx?$/i.test(path)) {
    throw new OperatorError('The file is written as CSV, so end its name in .csv.');
  }
  const rows = await prepareSettlement(ctx, tx);
  // After the last statement, so that the transaction cannot be run again once the file exists.
  const file = await createFile(path);
  await file.writeFile(formatSettlementFile(rows)).finally(() => file.close());

  const amounts = rows.map(row => row.amountCents);
  return {
    file: path,
    rows: rows.length,
    toPayCents: sum(amounts.filter(cents => cents > 0)),
    toCollectCents: Math.abs(sum(amounts.filter(cents => cents < 0))),
    next:
      rows.length > 0
        ? 'After the bank, fill in `paid` and run this again with --record.'
        : 'Nothing to settle: every balance is zero.',
    warnings: rows
      .filter(row => row.warning)
      .map(({ name, phone, amountCents, warning }) => ({ name, phone, amountCents, warning })),
  };
}

function formatRowErrors(errors: RowMessage[]): string {
  const lines = [...errors]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map(
      ({ rowNumber, name, message }) => `Row ${rowNumber}${name ? ` (${name})` : ''}: ${message}.`,
    );
  return ['Nothing was recorded. Correct the file, and record it again.', ...lines].join('\n- ');
}

async function recordSettlement(ctx: OperatorContext, tx: Transaction, path: string) {
  const file = await parseSettlementFile(await readFile(path).catch(rethrowFileError), path);
  const { bookings, errors, warnings } = await checkPayments(tx, file.payments);
  if (file.errors.length + errors.length > 0) {
    throw new OperatorError(formatRowErrors([...file.errors, ...errors]));
  }
  for (const booking of bookings) {
    await bookPayment(ctx, tx, booking);
  }
  const payouts = bookings.filter(({ row }) => row.amountCents > 0);
  const receipts = bookings.filter(({ row }) => row.amountCents < 0);
  return {
    recorded: bookings.length,
    alreadyRecorded: file.payments.length - bookings.length,
    paidOutCents: sum(payouts.map(booking => booking.paidCents)),
    receivedCents: sum(receipts.map(booking => booking.paidCents)),
    withheldCents: sum(bookings.map(booking => booking.withheldCents)),
    stillOwing: await listUnpaidRequests(tx),
    warnings,
  };
}

/** Defaults to last week. `from` alone runs until today, and `to` alone starts on its Monday. */
function getReportSpan(ctx: OperatorContext, { from, to }: Partial<DaySpan>): DaySpan {
  const today = businessDayOf(ctx.clock.now(), ctx.town.timeZone);
  if (!from) {
    return to ? { from: weekOf(to).from, to } : weekOf(today, 1);
  }
  if (from > (to ?? today)) {
    throw new OperatorError(`--from is after ${to ? '--to' : 'today'}.`);
  }
  return { from, to: to ?? today };
}

export function addSettlementCommands(program: Command, actions: CommandActions): void {
  program
    .command('settlement')
    .description('write who is to be paid and who owes; with --record, book what really moved')
    .argument('<file>', 'a new CSV file; with --record, that file with `paid` filled in')
    .option('--record', 'book each row whose `paid` is filled, once for each reference')
    .action(
      actions.change((ctx, tx, file: string, { record }: { record?: boolean }) =>
        (record ? recordSettlement : writeSettlement)(ctx, tx, resolvePath(file)),
      ),
    );

  program
    .command('report')
    .description('summarize orders, sales, customers, cancellations and the share on time')
    .option('--from <day>', 'the first business day; with neither, last week', dayArgument)
    .option('--to <day>', 'the last, such as 2027-01-31', dayArgument)
    .action(
      actions.report((ctx, span: Partial<DaySpan>) => buildReport(ctx, getReportSpan(ctx, span))),
    );
}
