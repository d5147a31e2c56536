import { formatPesos } from '@huacal/contract';
import { InvalidArgumentError, type Command } from 'commander';
import { minutesAfter } from '../core/time';
import { endSurcharge, readSurcharge, setSurcharge } from '../stores/surcharge';
import type { CommandActions } from './actions';
import { PESOS_HELP, pesosArgument } from './moneyArguments';

const MAX_HOURS = 24;
const MAX_SURCHARGE_CENTS = 20_000;
const NO_SURCHARGE = { amountCents: 0, expiresAt: null };

function parseHours(text: string): number {
  const hours = Number(text.replace(',', '.'));
  if (!(hours > 0 && hours <= MAX_HOURS)) {
    throw new InvalidArgumentError(`It takes hours, such as 3 or 1.5, up to ${MAX_HOURS}.`);
  }
  return hours;
}

function parseSurcharge(text: string): number {
  const amountCents = pesosArgument(text);
  if (amountCents > MAX_SURCHARGE_CENTS) {
    throw new InvalidArgumentError(`It can be up to ${formatPesos(MAX_SURCHARGE_CENTS)}.`);
  }
  return amountCents;
}

export function addSurchargeCommands(program: Command, actions: CommandActions): void {
  program
    .command('surcharge')
    .description('show the surcharge on delivery fees, and when it expires')
    .action(
      actions.report(async ctx => (await readSurcharge(ctx.db, ctx.clock.now())) ?? NO_SURCHARGE),
    );

  program
    .command('set-surcharge')
    .description('add to every delivery fee for a few hours, as in rain; drivers get all of it')
    .argument('<pesos>', PESOS_HELP, parseSurcharge)
    .requiredOption('--hours <hours>', `how long it lasts, up to ${MAX_HOURS}`, parseHours)
    .action(
      actions.change(async (ctx, tx, amountCents: number, { hours }: { hours: number }) => {
        const surcharge = { amountCents, expiresAt: minutesAfter(ctx.clock.now(), hours * 60) };
        await setSurcharge(ctx, tx, surcharge);
        return surcharge;
      }),
    );

  program
    .command('end-surcharge')
    .description('end the surcharge before it expires')
    .action(
      actions.change(async (ctx, tx) => {
        await endSurcharge(ctx, tx);
        return NO_SURCHARGE;
      }),
    );
}
