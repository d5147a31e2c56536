import type { Context } from '../core/context';
import { lapsedCalls } from './queries';
import { finishCall } from './switchboard';

/** Ends the calls that rang out, whose delivery is over, or whose party signed out. */
export async function endLapsedCalls(ctx: Context): Promise<void> {
  for (const call of await lapsedCalls(ctx.db, ctx.clock.now())) {
    await ctx.db.transaction(tx => finishCall(ctx, tx, call, call.ending));
  }
}
