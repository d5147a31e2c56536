import type { Command } from 'commander';
import type { DeskContext, Environment } from '../core/context';
import { openDatabase } from '../core/database';
import { liveThrough, type LiveCommand } from '../core/live';
import { createLog } from '../core/log';
import { relayToServers } from '../core/operatorEvents';
import { runWithAudit } from './audit';
import { confirmAmount, type Streams } from './confirmation';
import { readServerSettings } from './serverSettings';
import { asTable, type Outcome } from './table';

export type LoadEnvironment = () => Promise<Pick<Environment, 'databaseUrl' | 'clock'>>;

type Work<Args extends unknown[], Result> = (ctx: DeskContext, ...args: Args) => Promise<Result>;

/** Makes commander actions. Each gets the context, then commander's arguments and options. */
export function createDesk(loadEnvironment: LoadEnvironment, streams: Streams) {
  const out = streams.stdout;

  async function withContext(work: (ctx: DeskContext) => Promise<void>) {
    const { databaseUrl, clock } = await loadEnvironment();
    const log = createLog('warn', process.stderr);
    const forOpenApps: LiveCommand[] = [];
    const ctx: DeskContext = {
      ...(await readServerSettings(databaseUrl)),
      clock,
      log,
      db: openDatabase(databaseUrl, log),
      live: liveThrough(command => forOpenApps.push(command)),
      // The servers' own sweeps find new work within a second.
      wake: () => undefined,
    };
    try {
      await work(ctx);
      for (const command of forOpenApps) {
        await relayToServers(ctx, command);
      }
    } finally {
      await ctx.db.pool.end();
    }
  }

  function print(ctx: DeskContext, command: Command, outcome: Outcome) {
    const text = command.optsWithGlobals().json
      ? JSON.stringify(outcome, null, 2)
      : asTable(outcome, ctx.town.timeZone);
    out.write(`${text}\n`);
  }

  return {
    out,
    /** Reads, and prints what it returns. */
    report: <Args extends unknown[]>(work: Work<Args, Outcome>) =>
      function (this: Command, ...args: Args) {
        return withContext(async ctx => print(ctx, this, await work(ctx, ...args)));
      },
    /** Changes something, is runWithAudit, and prints what it returns. */
    change: <Args extends unknown[]>(work: Work<Args, Outcome>) =>
      async function (this: Command, ...args: Args) {
        await confirmAmount(this, streams);
        return withContext(async ctx =>
          print(ctx, this, await runWithAudit(ctx, this, () => work(ctx, ...args))),
        );
      },
    /** Writes its own output. */
    stream:
      <Args extends unknown[]>(work: Work<Args, void>) =>
      (...args: Args) =>
        withContext(ctx => work(ctx, ...args)),
  };
}

export type Desk = ReturnType<typeof createDesk>;
