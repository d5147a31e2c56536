import { setTimeout as sleep } from 'node:timers/promises';

const cut =
  link =>
  async ({ server, lastsMs }) => {
    server.links[link].cut();
    await sleep(lastsMs);
    server.links[link].mend();
  };

const atGateway =
  fault =>
  async ({ rig }) =>
    rig.cards.planFault({ ...fault, times: 4 });

/** The gateway then does the work, and whichever server asked for it never hears. */
const killDuring =
  operation =>
  async ({ rig }) => {
    let killing;
    rig.cards.clearFaults();
    rig.cards.planFault({
      operation,
      before: () => (killing = Promise.all(rig.servers.map(server => server.kill()))),
    });
    for (let waitedMs = 0; !killing && waitedMs < 3000; waitedMs += 50) {
      await sleep(50);
    }
    rig.cards.clearFaults();
    if (killing) {
      await killing;
      await Promise.all(rig.servers.map(server => server.start()));
    }
  };

export const faults = {
  'drop answers': async ({ phones }) => phones.forEach(phone => phone.dropNextAnswer()),
  'cut sockets': cut('phones'),
  'cut the database': cut('database'),
  'cut Redis': cut('redis'),
  'stall the gateway': atGateway({ delayMs: 4000 }),
  'hang the gateway': atGateway({ fault: 'hang' }),
  "lose the gateway's answers": atGateway({ fault: 'lose_answer' }),
  async 'kill a server'({ server }) {
    await server.kill();
    await server.start();
  },
  'kill during a hold': killDuring('hold'),
  'kill during a capture': killDuring('capture'),
};

/** Inflicts the script's faults until `isOver`, and counts them by name. */
export async function inflict(script, world, isOver) {
  const counts = {};
  for (const { name, server, afterMs, lastsMs } of script) {
    await sleep(afterMs);
    if (isOver()) {
      break;
    }
    await faults[name]({ ...world, server: world.rig.servers[server], lastsMs });
    counts[name] = (counts[name] ?? 0) + 1;
  }
  world.rig.cards.clearFaults();
  return counts;
}
