import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { spanOf, type DaySpan } from '@huacal/contract';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import { exportSheet, sheets, type Sheet } from '../settlement/exports';
import type { CommandActions } from './actions';
import { createChoiceParser, parseWholeNumber } from './arguments';
import { listAudit } from './audit';
import { OperatorError } from './errors';
import { createFile, resolvePath } from './files';
import { dayArgument } from './moneyArguments';

type SpanOptions = Partial<DaySpan> & { month?: DaySpan };

function parseMonth(typed: string): DaySpan {
  if (!/^2\d{3}-(0[1-9]|1[0-2])$/.test(typed.trim())) {
    throw new InvalidArgumentError('Write the month as 2027-01.');
  }
  return spanOf('month', 0, `${typed.trim()}-01`);
}

/** Stops without an error when the reader closes `stdout` early, as `export ledger | head` does. */
async function exportToStdout(writeSheet: (out: Writable) => Promise<void>, stdout: Writable) {
  let isPipeClosed = false;
  stdout.on('error', (error: NodeJS.ErrnoException) => {
    isPipeClosed = error.code === 'EPIPE';
  });
  await writeSheet(stdout).catch(error => {
    if (!isPipeClosed) {
      throw error;
    }
  });
}

export function addRecordCommands(program: Command, actions: CommandActions): void {
  program
    .command('export')
    .description(
      'write the orders, the ledger or each party’s months as CSV, in pesos and town time',
    )
    .addArgument(
      new Argument('<sheet>', 'what to export')
        .choices(sheets)
        .argParser(createChoiceParser(sheets)),
    )
    .argument('[file]', 'a new file; with none, standard output, for which use `npm run -s`')
    .option('--from <day>', 'the first business day, such as 2027-01-31', dayArgument)
    .option('--to <day>', 'the last; with none, open orders are listed too', dayArgument)
    .addOption(
      new Option('--month <month>', 'one whole month, such as 2027-01')
        .argParser(parseMonth)
        .conflicts(['from', 'to']),
    )
    .action(
      actions.stream(
        async (
          ctx,
          runInTransaction,
          sheet: Sheet,
          file: string | undefined,
          options: SpanOptions,
        ) => {
          const span = options.month ?? options;
          if (span.from && span.to && span.from > span.to) {
            throw new OperatorError('--from is after --to.');
          }
          const writeSheet = (out: Writable) =>
            runInTransaction(tx => exportSheet(ctx, tx, sheet, span, out));
          if (!file) {
            return exportToStdout(writeSheet, actions.out);
          }
          const path = resolvePath(file);
          const out = (await createFile(path)).createWriteStream();
          await writeSheet(out).finally(() => finished(out.end()));
          actions.out.write(`Wrote ${path}\n`);
        },
      ),
    );

  program
    .command('audit')
    .description('list the latest changes made with these commands')
    .option('--last <number>', 'how many', parseWholeNumber, 30)
    .action(actions.report((ctx, { last }: { last: number }) => listAudit(ctx.db, last)));
}
