import { inTown, openingOf } from '@huacal/contract';
import type { DevServer } from '../server';
import { chance } from '../town/sketch';
import { pick, playOrder } from './pastOrder';
import type { Townsfolk } from './townsfolk';

const HOUR_MS = 3_600_000;
const WEEK_HOURS = 7 * 24;
// The last hours always have orders, so that "today" has figures whenever the demo is started.
const RECENT_HOURS = 3;
const REJECTED_ORDER = 20;

export const getWeekStart = (now: Date) => new Date(now.getTime() - (WEEK_HOURS + 1) * HOUR_MS);

/** A week of trade, made by the server's own rules, so that earnings and payouts are true. */
export async function playPastWeek(
  server: DevServer,
  { owners, drivers, customers }: Townsfolk,
  now: Date,
) {
  const { timeZone } = server.ctx.town;
  let seed = 0;

  for (let hoursAgo = WEEK_HOURS; hoursAgo > 0; hoursAgo--) {
    const moment = new Date(now.getTime() - (hoursAgo - chance(hoursAgo) / 4) * HOUR_MS);
    const isRecent = hoursAgo <= RECENT_HOURS;
    if (!isRecent && (inTown(moment, timeZone).getHours() < 9 || chance(hoursAgo, 0) > 0.36)) {
      continue;
    }
    seed++;
    const open = owners.filter(({ store }) => openingOf(store, moment, timeZone).openNow);
    const usualEnding = isRecent ? 'cashHeld' : 'settled';
    server.clock.set(moment);
    await playOrder(server, {
      seed,
      customer: customers[seed % customers.length]!,
      owner: isRecent || chance(seed, 3) < 0.4 ? owners[0]! : pick(open, seed, 4),
      driver: drivers[isRecent || seed % 3 > 0 ? 0 : 1]!,
      ending: seed === REJECTED_ORDER ? 'rejected' : usualEnding,
    });
  }

  for (const driver of drivers) {
    await driver.call('updateDriver', { body: { online: false } });
  }
  // No phone was on to see the week's notices, and they must not greet the first one that is.
  await server.ctx.db.run('delete from notices');
  server.clock.set(now);
  await server.runJobs();
}
