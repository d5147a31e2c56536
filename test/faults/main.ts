import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { check } from './checks';
import { faults, inflict } from './faults';
import { playCustomer, playDriver, playOwner, populate } from './people';
import { phoneOf } from './phone';
import { startRig } from './rig';
import { scriptFrom } from './script';

// What the servers promise: nothing stays unsettled for more than a minute after they are back.
const SETTLING_MS = 60_000;

const { values } = parseArgs({ options: { seed: { type: 'string' }, orders: { type: 'string' } } });
const seed = Number(values.seed ?? randomInt(1_000_000));
const orderCount = Number(values.orders ?? 1000);
if (!Number.isInteger(seed) || !Number.isInteger(orderCount) || orderCount < 1) {
  console.error('--seed and --orders take whole numbers.');
  process.exit(2);
}

async function run(rig, report) {
  const script = scriptFrom(seed, orderCount, Object.keys(faults));
  const { shops, ...people } = await populate(rig);
  const [owners, customers, drivers] = [
    shops.map(shop => shop.owner),
    people.customers,
    people.drivers,
  ].map(group => group.map(person => phoneOf(person, rig.servers, report)));
  let isOrdering = true;
  let isOver = false;
  const world = {
    rig,
    shops,
    phones: [...owners, ...customers, ...drivers],
    queue: script.orders,
    attempts: [],
    handovers: [],
    released: new Set(),
    ownerOf: storeId => owners[shops.findIndex(shop => shop.store.id === storeId)],
    isOver: () => isOver,
  };

  const staff = [
    ...owners.map(phone => playOwner(phone, world)),
    ...drivers.map(phone => playDriver(phone, world)),
  ];
  staff.forEach(working => working.catch(error => report(error.stack)));
  const inflicting = inflict(script.faults, world, () => !isOrdering);
  await Promise.all(customers.map(phone => playCustomer(phone, world)));
  isOrdering = false;
  console.table(await inflicting);

  const settledBy = Date.now() + SETTLING_MS;
  let results;
  do {
    await sleep(2000);
    results = await check(world);
  } while (Date.now() < settledBy && results.some(({ breaches }) => breaches.length > 0));
  isOver = true;
  console.table(
    await rig.db.rows(
      'select status, payment_status, count(*) from orders group by 1, 2 order by 1, 2',
    ),
  );
  return results;
}

console.log(`Fault run: --seed ${seed} --orders ${orderCount}`);
const surprises = [];
let abort;
const aborted = new Promise((_, reject) => (abort = reason => reject(new Error(reason))));
setTimeout(abort, 300_000 + orderCount * 1500, 'The run took too long.');
process.once('SIGINT', () => abort('Interrupted.'));

const rig = await startRig(code => abort(`A server ended by itself, with code ${code}.`));
const results = await Promise.race([
  run(rig, surprise => surprises.push(surprise)),
  aborted,
]).finally(rig.close);
results.push({ promise: 'Nothing answered 500', breaches: surprises });

for (const { promise, breaches } of results) {
  console.log(
    [`${breaches.length > 0 ? 'FAILED' : 'ok'}: ${promise}`, ...breaches.slice(0, 5)].join(
      '\n    ',
    ),
  );
}
const failed = results.filter(({ breaches }) => breaches.length > 0).length;
console.log(`faults: ${results.length - failed} passed, ${failed} failed`);
process.exit(failed > 0 ? 1 : 0);
