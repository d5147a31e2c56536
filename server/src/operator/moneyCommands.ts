import type { DaySpan } from '@huacal/contract';
import { Argument, type Command } from 'commander';
import type { DeskContext } from '../core/context';
import { listBalances } from '../money/balances';
import { accountHolder, adjustBalance, allowShortfall, recordTransfer } from '../money/corrections';
import { exportSheet, sheets, type Sheet } from '../money/exports';
import { listOpenHandovers, settleHandover } from '../money/handovers';
import type { Party } from '../money/ledger';
import { refundOrder } from '../money/refunds';
import { orderIdOf } from '../orders/admin';
import { readOrder } from '../orders/read';
import { idArgument, orderCodeArgument, reasonArgument } from './arguments';
import type { Desk } from './desk';
import { dayArgument, partyOption, pesosArgument, pesosOrZeroArgument } from './moneyArguments';

async function balanceOf(ctx: DeskContext, holderId: string) {
  const { party, id, name, balanceCents } = await accountHolder(ctx.db, holderId);
  return { party, id, name, balanceCents };
}

interface Blame {
  bearer: Party;
  reason: string;
}

async function adjust(
  ctx: DeskContext,
  amountCents: number,
  options: Blame & { to: Party; order?: string; store?: string; driver?: string },
  command: Command,
) {
  if (options.to === options.bearer) {
    command.error('error: --to and --bearer must differ.');
  }
  const order = options.order
    ? await readOrder(ctx.db, await orderIdOf(ctx.db, options.order))
    : undefined;
  async function holderFor(party: Party) {
    if (party === 'platform') {
      return null;
    }
    const id = options[party] ?? order?.[`${party}Id`];
    const holder = id ? await accountHolder(ctx.db, id) : undefined;
    return holder?.party === party
      ? holder
      : command.error(`error: name the ${party} with --${party}, or an --order that has one.`);
  }
  const recipient = await holderFor(options.to);
  const bearer = await holderFor(options.bearer);
  await adjustBalance(ctx, { recipient, bearer, amountCents, order, reason: options.reason });
  const balances = [];
  for (const holder of [recipient, bearer].filter(each => each !== null)) {
    balances.push(await balanceOf(ctx, holder.id));
  }
  return balances;
}

function addCorrections(program: Command, desk: Desk): void {
  const REASON = ['--reason <text>', 'why; the store or driver reads it', reasonArgument] as const;

  program
    .command('refund')
    .description('refund a customer: to their card, or as cash that you hand back yourself')
    .argument('<order-code>', 'a delivered order', orderCodeArgument)
    .argument('<pesos>', 'how much', pesosArgument)
    .addOption(partyOption('--bearer <party>', 'who bears it'))
    .requiredOption(...REASON)
    .action(
      desk.change(async (ctx, code: string, amountCents: number, { bearer, reason }: Blame) => {
        const orderId = await orderIdOf(ctx.db, code);
        const state = await refundOrder(ctx, { orderId, amountCents, bearer, reason });
        return { code, amountCents, bearer, state };
      }),
    );

  program
    .command('adjust')
    .description('move money between balances, as when paying for a cancelled order’s food or trip')
    .argument('<pesos>', 'how much', pesosArgument)
    .addOption(partyOption('--to <party>', 'who gains it'))
    .addOption(partyOption('--bearer <party>', 'who bears it'))
    .option('--order <code>', 'the order, which names its store and driver', orderCodeArgument)
    .option('--store <id>', 'the store', idArgument)
    .option('--driver <id>', 'the driver', idArgument)
    .requiredOption(...REASON)
    .action(desk.change(adjust));

  program
    .command('allow-shortfall')
    .description('make up, at the platform’s cost, cash that a driver came short of')
    .argument('<order-code>', 'a cash order', orderCodeArgument)
    .argument('[pesos]', 'how much; all of it unless given', pesosArgument)
    .requiredOption(...REASON)
    .action(
      desk.change(
        async (ctx, code: string, amountCents: number | undefined, options: { reason: string }) => {
          const orderId = await orderIdOf(ctx.db, code);
          const allowed = await allowShortfall(ctx, { orderId, amountCents, ...options });
          return {
            allowedCents: allowed.allowedCents,
            ...(await balanceOf(ctx, allowed.driverId)),
          };
        },
      ),
    );
}

function addSettling(program: Command, desk: Desk): void {
  program
    .command('balances')
    .description('list what the platform owes each store and driver; below zero, they owe it')
    .action(desk.report(ctx => listBalances(ctx.db)));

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
      .argument('<id>', 'the store or driver, as in `balances`', idArgument)
      .argument('<pesos>', 'how much', pesosArgument)
      .option('--note <text>', 'such as the transfer’s number; they read it', reasonArgument)
      .action(
        desk.change(
          async (ctx, holderId: string, amountCents: number, { note }: { note?: string }) => {
            await recordTransfer(ctx, kind, { holderId, amountCents, note });
            return balanceOf(ctx, holderId);
          },
        ),
      );
  }

  program
    .command('handovers')
    .description('list cash handovers that are disputed or await the store')
    .action(desk.report(ctx => listOpenHandovers(ctx.db)));

  program
    .command('settle-handover')
    .description('rule on a handover; the driver still owes whatever did not arrive')
    .argument('<id>', 'as in `handovers`', idArgument)
    .requiredOption('--received <pesos>', 'how much reached the store', pesosOrZeroArgument)
    .action(
      desk.change(async (ctx, id: string, { received }: { received: number }) => ({
        ...(await settleHandover(ctx, id, received)),
        receivedCents: received,
      })),
    );

  program
    .command('export')
    .description('write CSV to standard output, in pesos and town time')
    .addArgument(new Argument('<sheet>', 'what to export').choices(sheets))
    .option('--from <day>', 'the first business day', dayArgument)
    .option('--to <day>', 'the last; with none, open orders are listed too', dayArgument)
    .action(
      desk.stream((ctx, sheet: Sheet, span: Partial<DaySpan>, command: Command) => {
        if (span.from && span.to && span.from > span.to) {
          command.error('error: --from is after --to.');
        }
        return exportSheet(ctx, sheet, span, desk.out);
      }),
    );
}

export function addMoneyCommands(program: Command, desk: Desk): void {
  addCorrections(program, desk);
  addSettling(program, desk);
}
