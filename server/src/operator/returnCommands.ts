import { Option, type Command } from 'commander';
import { bookLateDelivery } from '../fulfillment/lateDelivery';
import type { Party } from '../ledger/entries';
import { settleFood } from '../returns/food';
import { listOpenReturns, settleReturn } from '../returns/returns';
import type { CommandActions } from './actions';
import { createChoiceParser, orderCodeArgument, reasonArgument } from './arguments';
import { OperatorError } from './errors';
import { findOrderId } from './lookups';
import { partyOption, PESOS_HELP, pesosArgument } from './moneyArguments';

const OUTCOMES = ['received', 'lost'] as const;

export function addReturnCommands(program: Command, actions: CommandActions): void {
  const addRuling = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument('<order-code>', 'a cancelled order', orderCodeArgument)
      .requiredOption('--reason <text>', 'why; the people concerned read it', reasonArgument);

  program
    .command('returns')
    .description('list the orders cancelled after pickup whose goods the store has not confirmed')
    .action(actions.report(ctx => listOpenReturns(ctx.db)));

  addRuling(
    'settle-return',
    'rule on a return; only one that was received earns the driver its fee',
  )
    .addOption(
      new Option('--outcome <outcome>', 'whether the goods got back to the store')
        .choices(OUTCOMES)
        .argParser(createChoiceParser(OUTCOMES))
        .makeOptionMandatory(),
    )
    .action(
      actions.change(
        async (
          ctx,
          tx,
          code: string,
          ruling: { outcome: (typeof OUTCOMES)[number]; reason: string },
        ) => {
          const order = await settleReturn(ctx, tx, await findOrderId(tx, code), ruling);
          const { outcome } = ruling;
          return { code, outcome, feeCents: outcome === 'received' ? order.return?.feeCents : 0 };
        },
      ),
    );

  addRuling('settle-food', 'decide who bears the food of a cancelled order')
    .argument('[pesos]', `${PESOS_HELP}; the subtotal less commission unless given`, pesosArgument)
    .addOption(partyOption('--bearer <party>', 'who pays the store, or `store` for nobody'))
    .action(
      actions.change(
        async (
          ctx,
          tx,
          code: string,
          amountCents: number | undefined,
          ruling: { bearer: Party; reason: string },
        ) => {
          if (ruling.bearer === 'store' && amountCents) {
            throw new OperatorError(
              'The amount is what the store is paid, so name who pays it as --bearer.',
            );
          }
          const order = await settleFood(ctx, tx, await findOrderId(tx, code), {
            ...ruling,
            amountCents,
          });
          return { code, ...order.foodDecision };
        },
      ),
    );

  addRuling('book-delivery', 'accept a Delivered that arrived after the cancellation').action(
    actions.change(async (ctx, tx, code: string, { reason }: { reason: string }) => {
      const order = await bookLateDelivery(ctx, tx, await findOrderId(tx, code), reason);
      const { status, paymentStatus: payment, totalCents, cashCollectedCents } = order;
      return { code, status, payment, totalCents, cashCollectedCents };
    }),
  );
}
