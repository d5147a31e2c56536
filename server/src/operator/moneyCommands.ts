import type { Command } from 'commander';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { listBalances } from '../ledger/balances';
import type { Party } from '../ledger/entries';
import { readOrder } from '../orders/read';
import { listOwedRefunds, recordRefundPaid } from '../payments/manualRefunds';
import { refundOrder } from '../payments/refunds';
import {
  accountHolder,
  adjustBalance,
  allowShortfall,
  recordCollection,
  recordTransfer,
} from '../settlement/corrections';
import type { CommandActions } from './actions';
import { orderCodeArgument, reasonArgument } from './arguments';
import { OperatorError } from './errors';
import { findOrderId, requireId } from './lookups';
import { AGAIN, partyOption, PESOS_HELP, pesosArgument } from './moneyArguments';
import { createReferenceParser, REFERENCE_HELP } from './references';

async function readBalance(sql: Sql, holderId: string) {
  const { party, id, name, balanceCents } = await accountHolder(sql, holderId);
  return { party, id, name, balanceCents };
}

interface Blame {
  bearer: Party;
  reason: string;
}

async function runAdjustment(
  ctx: OperatorContext,
  tx: Transaction,
  amountCents: number,
  options: Blame & { to: Party; order?: string; store?: string; driver?: string },
) {
  if (options.to === options.bearer) {
    throw new OperatorError('--to and --bearer must differ.');
  }
  for (const party of ['store', 'driver'] as const) {
    if (options[party] && party !== options.to && party !== options.bearer) {
      throw new OperatorError(`--${party} is given, but neither --to nor --bearer is ${party}.`);
    }
  }
  const order = options.order
    ? await readOrder(tx, await findOrderId(tx, options.order))
    : undefined;
  // --driver may differ from the order's, to pay a driver who was taken off it.
  if (order && options.store && options.store !== order.storeId) {
    throw new OperatorError(`Order ${order.code} belongs to another store, ${order.store.name}.`);
  }
  async function findHolder(party: Party) {
    if (party === 'platform') {
      return null;
    }
    const id = options[party] ?? order?.[`${party}Id`];
    if (!id) {
      throw new OperatorError(`Name the ${party} with --${party}, or an --order that has one.`);
    }
    await requireId(tx, id, party);
    return accountHolder(tx, id);
  }
  const recipient = await findHolder(options.to);
  const bearer = await findHolder(options.bearer);
  await adjustBalance(ctx, tx, { recipient, bearer, amountCents, order, reason: options.reason });
  const balances = [];
  for (const holder of [recipient, bearer].filter(each => each !== null)) {
    balances.push(await readBalance(tx, holder.id));
  }
  return { amountCents, to: options.to, bearer: options.bearer, balances };
}

async function runRefund(
  ctx: OperatorContext,
  tx: Transaction,
  code: string,
  amountCents: number,
  { bearer, reason }: Blame,
) {
  const orderId = await findOrderId(tx, code);
  const state = await refundOrder(ctx, tx, { orderId, amountCents, bearer, reason });
  const next =
    state === 'owed'
      ? `Hand it back to the customer yourself, then run: record-refund ${code}`
      : 'The server sends it to their card.';
  return { code, amountCents, bearer, state, next };
}

function addCorrections(program: Command, actions: CommandActions): void {
  const REASON = ['--reason <text>', 'why; the store or driver reads it', reasonArgument] as const;

  program
    .command('refund')
    .description('refund a customer: to their card, or as cash that you hand back yourself')
    .argument('<order-code>', 'a delivered order', orderCodeArgument)
    .argument('<pesos>', PESOS_HELP, pesosArgument)
    .addOption(partyOption('--bearer <party>', 'who bears it'))
    .requiredOption(...REASON)
    .option(...AGAIN)
    .action(actions.change(runRefund));

  program
    .command('refunds-owed')
    .description('list the refunds that you have yet to hand back')
    .action(actions.report(ctx => listOwedRefunds(ctx.db)));

  program
    .command('record-refund')
    .description('record that you handed a refund back')
    .argument('<order-code>', 'as in `refunds-owed`', orderCodeArgument)
    .action(
      actions.change(async (ctx, tx, code: string) => {
        const amountCents = await recordRefundPaid(ctx, tx, await findOrderId(tx, code));
        if (amountCents === 0) {
          throw new OperatorError(`No refund is owed on order ${code}.`);
        }
        return { code, amountCents };
      }),
    );

  program
    .command('adjust')
    .description('move money between balances, as when paying for a cancelled order’s food or trip')
    .argument('<pesos>', PESOS_HELP, pesosArgument)
    .addOption(partyOption('--to <party>', 'who gains it'))
    .addOption(partyOption('--bearer <party>', 'who bears it'))
    .option('--order <code>', 'the order, which names its store and driver', orderCodeArgument)
    .option('--store <store>', REFERENCE_HELP, createReferenceParser('store'))
    .option('--driver <driver>', REFERENCE_HELP, createReferenceParser('driver'))
    .requiredOption(...REASON)
    .option(...AGAIN)
    .action(actions.change(runAdjustment));

  program
    .command('allow-shortfall')
    .description('make up, at the platform’s cost, cash that a driver came short of')
    .argument('<order-code>', 'a cash order', orderCodeArgument)
    .argument('[pesos]', 'how much; all of it unless given', pesosArgument)
    .requiredOption(...REASON)
    .option(...AGAIN)
    .action(
      actions.change(
        async (
          ctx,
          tx,
          code: string,
          amountCents: number | undefined,
          options: { reason: string },
        ) => {
          const orderId = await findOrderId(tx, code);
          const allowed = await allowShortfall(ctx, tx, { orderId, amountCents, ...options });
          return {
            allowedCents: allowed.allowedCents,
            ...(await readBalance(tx, allowed.driverId)),
          };
        },
      ),
    );
}

function addSettling(program: Command, actions: CommandActions): void {
  program
    .command('balances')
    .description('list what the platform owes each store and driver; below zero, they owe it')
    .action(actions.report(ctx => listBalances(ctx.db)));

  for (const [name, kind, description] of [
    ['record-payout', 'payout', 'record money that you paid to a store or driver'],
    [
      'record-payment',
      'payment_received',
      'record commission, or another debt, that you were paid',
    ],
  ] as const) {
    program
      .command(name)
      .description(description)
      .argument('<store-or-driver>', REFERENCE_HELP, createReferenceParser('store', 'driver'))
      .argument('<pesos>', PESOS_HELP, pesosArgument)
      .option('--note <text>', 'such as the transfer’s number; they read it', reasonArgument)
      .option(...AGAIN)
      .action(
        actions.change(
          async (ctx, tx, holderId: string, amountCents: number, { note }: { note?: string }) => {
            await requireId(tx, holderId, 'store', 'driver');
            await recordTransfer(ctx, tx, kind, { holderId, amountCents, note });
            return { amountCents, ...(await readBalance(tx, holderId)) };
          },
        ),
      );
  }

  program
    .command('record-collection')
    .description('record that a customer whose card failed has paid you')
    .argument('<order-code>', 'a delivered order whose payment failed', orderCodeArgument)
    .option('--note <text>', 'such as the transfer’s number', reasonArgument)
    .action(
      actions.change(async (ctx, tx, code: string, { note }: { note?: string }) => ({
        code,
        amountCents: await recordCollection(ctx, tx, await findOrderId(tx, code), note),
      })),
    );
}

export function addMoneyCommands(program: Command, actions: CommandActions): void {
  addSettling(program, actions);
  addCorrections(program, actions);
}
