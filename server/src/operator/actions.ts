import type { Command } from 'commander';
import type { Environment, OperatorContext } from '../core/context';
import { databaseLimits, openDatabase, type Database, type Transaction } from '../core/database';
import { createEventPublisher, type EventCommand } from '../core/events';
import { createLog } from '../core/log';
import { relayToServers } from '../core/operatorEvents';
import { runWithAudit } from './audit';
import { askToConfirm, confirmAmount, type Streams } from './confirmation';
import { resolveReferences } from './references';
import { readServerSettings } from './serverSettings';
import { asTable, type Outcome } from './table';

export type LoadEnvironment = () => Promise<Pick<Environment, 'databaseUrl' | 'clock'>>;

type Work<Args extends unknown[], Result> = (
  ctx: OperatorContext,
  ...args: Args
) => Promise<Result>;

/** Makes commander actions. Each gets the context, then commander's arguments and options. */
export function createCommandActions(loadEnvironment: LoadEnvironment, streams: Streams) {
  const out = streams.stdout;

  async function withContext(work: (ctx: OperatorContext) => Promise<void>) {
    const { databaseUrl, clock } = await loadEnvironment();
    const log = createLog('warn', process.stderr);
    const forOpenApps: EventCommand[] = [];
    const ctx: OperatorContext = {
      ...(await readServerSettings(databaseUrl)),
      clock,
      log,
      db: openDatabase(databaseUrl, log, databaseLimits.operator),
      events: createEventPublisher(command => forOpenApps.push(command)),
      // The servers' own sweeps find new work within a second.
      wake: () => undefined,
    };
    try {
      await work(ctx);
      for (const command of forOpenApps) {
        await relayToServers(ctx, command);
      }
    } finally {
      await ctx.db.close();
    }
  }

  function print(ctx: OperatorContext, command: Command, outcome: Outcome) {
    const text = command.optsWithGlobals().json
      ? JSON.stringify(outcome, null, 2)
      : asTable(outcome, ctx.town.timeZone);
    out.write(`${text}\n`);
  }

  return {
    out,
    confirm: (question: string) => askToConfirm(streams, question),
    /** Reads, and prints what it returns. */
    report: <Args extends unknown[]>(work: Work<Args, Outcome>) =>
      function (this: Command, ...args: Args) {
        return withContext(async ctx => {
          const resolvedArgs = await resolveReferences(ctx, this, args);
          print(ctx, this, await work(ctx, ...resolvedArgs));
        });
      },
    /** Runs `work` in an audited transaction, and prints what it returns. */
    change: <Args extends unknown[]>(work: Work<[Transaction, ...Args], Outcome>) =>
      function (this: Command, ...args: Args) {
        return withContext(async ctx => {
          const resolvedArgs = await resolveReferences(ctx, this, args);
          await confirmAmount(this, streams);
          print(ctx, this, await runWithAudit(ctx, this, tx => work(ctx, tx, ...resolvedArgs)));
        });
      },
    /** `work` writes its own output. It opens that before its transaction, which may be run again. */
    stream:
      <Args extends unknown[]>(work: Work<[Database['transaction'], ...Args], void>) =>
      (...args: Args) =>
        withContext(ctx => work(ctx, ctx.db.transaction, ...args)),
  };
}

export type CommandActions = ReturnType<typeof createCommandActions>;
