import { Argument, type Command } from 'commander';
import { listUnresolved, resolvePayment, resolveRefund } from '../payments/unresolved';
import type { CommandActions } from './actions';
import { createChoiceParser } from './arguments';

const REFERENCE_ARGUMENT = [
  '<reference>',
  'as in `unresolved-payments`',
  (typed: string) => typed.trim().toLowerCase(),
] as const;

const createOutcomeArgument = (choices: string[]) =>
  new Argument('<outcome>', 'what the processor’s dashboard shows')
    .choices(choices)
    .argParser(createChoiceParser(choices));

export function addCardCommands(program: Command, actions: CommandActions): void {
  program
    .command('unresolved-payments')
    .description('list card captures, voids and refunds that the gateway has not finished')
    .action(actions.report(ctx => listUnresolved(ctx.db)));

  program
    .command('close-payment')
    .description('record how an unresolved capture or void ended; it moves no money')
    .argument(...REFERENCE_ARGUMENT)
    .addArgument(createOutcomeArgument(['captured', 'voided']))
    .action(
      actions.change(async (ctx, tx, reference: string, outcome: 'captured' | 'voided') => {
        const { amountCents } = await resolvePayment(ctx, tx, reference, outcome);
        return { reference, amountCents, outcome };
      }),
    );

  program
    .command('close-refund')
    .description('record how an unresolved refund ended; it moves no money')
    .argument(...REFERENCE_ARGUMENT)
    .addArgument(createOutcomeArgument(['paid', 'refused']))
    .action(
      actions.change(async (ctx, tx, reference: string, outcome: 'paid' | 'refused') => {
        const { amountCents } = await resolveRefund(ctx, tx, reference, outcome);
        return { reference, amountCents, outcome };
      }),
    );
}
