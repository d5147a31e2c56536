import type { Database } from '@huacal/server/core/database';
import type { MovableClock } from './clock';

/** Moves `clock`, and leaves the heartbeat as it would be if no server had run meanwhile. */
export const simulateOutage = (db: Database, clock: MovableClock, seconds: number) =>
  db.transaction(async tx => {
    // The table lock blocks readers too, so no job sees the new time with a fresh heartbeat.
    await tx.run('lock table heartbeat');
    await tx.run(`update heartbeat set received_at = '-infinity', sent_at = $1`, [clock.now()]);
    clock.advance(seconds);
  });
