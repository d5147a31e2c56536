import type { Handover } from '@huacal/contract';
import type { Command } from 'commander';
import { setDriverCashLimit } from '../cash/driverLimit';
import { recordCashAsOperator, settleHandover } from '../cash/handovers';
import { listLostOrders, restoreCash, settleLostOrder } from '../cash/lostOrders';
import { listOpenHandovers } from '../cash/read';
import type { CommandActions } from './actions';
import { createChoiceOption, orderCodeArgument, reasonArgument } from './arguments';
import { OperatorError } from './errors';
import { findOrderId, requireId, requireUndeleted } from './lookups';
import { AGAIN, PESOS_HELP, pesosArgument, pesosOrZeroArgument } from './moneyArguments';
import { createReferenceParser, REFERENCE_HELP } from './references';

interface SettleOptions {
  received: number;
  reason?: string;
}

interface RecordOptions extends Pick<Handover, 'receivedBy'> {
  driver: string;
  store: string;
  reason: string;
}

function addHandoverCommands(program: Command, actions: CommandActions): void {
  const REASON = [
    '--reason <text>',
    'why; the store and the driver read it',
    reasonArgument,
  ] as const;

  program
    .command('handovers')
    .description('list cash handovers that are disputed or await the store')
    .action(actions.report(ctx => listOpenHandovers(ctx.db)));

  program
    .command('settle-handover')
    .description('rule on a handover; the driver still owes whatever did not arrive')
    .argument(
      '<handover>',
      'its id in `handovers`, or its driver or store',
      createReferenceParser('handover'),
    )
    .requiredOption(
      '--received <pesos>',
      'how much reached the store, with no $',
      pesosOrZeroArgument,
    )
    .option(...REASON)
    .action(
      actions.change(async (ctx, tx, id: string, { received, reason }: SettleOptions) => {
        await requireId(tx, id, 'handover');
        return settleHandover(ctx, tx, id, { receivedCents: received, reason });
      }),
    );

  program
    .command('record-cash')
    .description("record a store's cash that a suspended or absent driver gave back")
    .argument('<pesos>', PESOS_HELP, pesosArgument)
    .requiredOption('--driver <driver>', REFERENCE_HELP, createReferenceParser('driver'))
    .requiredOption('--store <store>', REFERENCE_HELP, createReferenceParser('store'))
    .addOption(createChoiceOption('--received-by <party>', 'who has it now', ['store', 'platform']))
    .requiredOption(...REASON)
    .option(...AGAIN)
    .action(
      actions.change(async (ctx, tx, amountCents: number, options: RecordOptions) => {
        const { driver: driverId, store: storeId, receivedBy, reason } = options;
        await requireId(tx, driverId, 'driver');
        await requireId(tx, storeId, 'store');
        return recordCashAsOperator(
          ctx,
          tx,
          { driverId, storeId, amountCents, receivedBy },
          reason,
        );
      }),
    );
}

function addLimitCommands(program: Command, actions: CommandActions): void {
  program
    .command('set-cash-limit')
    .description('set how much cash a driver may hold and have yet to collect')
    .argument('<driver>', REFERENCE_HELP, createReferenceParser('driver'))
    .argument('<pesos>', `${PESOS_HELP}; or \`default\``, typed =>
      typed.trim().toLowerCase() === 'default' ? 'default' : pesosOrZeroArgument(typed),
    )
    .action(
      actions.change(async (ctx, tx, driverId: string, limit: number | 'default') => {
        await requireUndeleted(tx, driverId, 'driver');
        return setDriverCashLimit(ctx, tx, driverId, limit === 'default' ? null : limit);
      }),
    );

  program
    .command('lost-orders')
    .description('list cash orders lost at the door or not collected, and their customers')
    .action(actions.report(listLostOrders));

  program
    .command('settle-lost-order')
    .description('rule on whether the customer is to blame for a lost cash order')
    .argument('<order-code>', 'as in `lost-orders`', orderCodeArgument)
    .addOption(
      createChoiceOption('--outcome <outcome>', '`upheld` counts against them', [
        'upheld',
        'excused',
      ]),
    )
    .requiredOption('--reason <text>', 'why; the people on the order read it', reasonArgument)
    .action(
      actions.change(
        async (ctx, tx, code: string, { outcome, reason }: { outcome: string; reason: string }) => {
          const orderId = await findOrderId(tx, code);
          const ruling = { isUpheld: outcome === 'upheld', reason };
          return { code, outcome, ...(await settleLostOrder(ctx, tx, orderId, ruling)) };
        },
      ),
    );

  program
    .command('restore-cash')
    .description('let a customer pay in cash again')
    .argument('<person>', REFERENCE_HELP, createReferenceParser('person'))
    .action(
      actions.change(async (ctx, tx, customerId: string) => {
        await requireUndeleted(tx, customerId, 'person');
        if (!(await restoreCash(ctx, tx, customerId))) {
          throw new OperatorError('Cash is not off for that person. See `lost-orders`.');
        }
        return { customerId, isCashOff: false };
      }),
    );
}

export function addCashCommands(program: Command, actions: CommandActions): void {
  addHandoverCommands(program, actions);
  addLimitCommands(program, actions);
}
