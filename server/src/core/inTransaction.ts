import type { Context } from './context';
import type { Transaction } from './database';

/** Wraps `work` as a handler or a job that runs in one transaction. */
export const inTransaction =
  <Args extends unknown[], Result>(
    work: (ctx: Context, tx: Transaction, ...args: Args) => Promise<Result>,
  ) =>
  (ctx: Context, ...args: Args): Promise<Result> =>
    ctx.db.transaction(tx => work(ctx, tx, ...args));
