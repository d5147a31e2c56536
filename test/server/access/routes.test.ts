import { routes } from '@huacal/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn } from '../../support/client';
import { act } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { addStaff } from '../../support/staff';
import { addStaffCallers, outsiders, PRIVATE_WORDS, sceneAt, SIGNED_OUT, STAGES } from './cast';
import { access } from './table';

let server, others;
beforeAll(async () => {
  // A prepared call must go on ringing until every route has been tried.
  server = await startTestServer({
    rules: { ringSeconds: 600, requestsPerNetworkPerMinute: 100_000 },
  });
  others = await outsiders(server);
});
afterAll(() => server.close());

const guarded = Object.entries(access).filter(([, row]) => row.who !== 'everyone');
const outcomeOf = call =>
  call.then(
    reply => ({ status: 200, reply }),
    ({ status, details }) => ({ status, details }),
  );

function callersIn({ people: { driver, ...people }, hasDriver }) {
  return { ...others, ...people, [hasDriver ? 'driver' : 'freeDriver']: driver };
}

test('every route has a row, and only the rows for everyone are public', () => {
  expect(Object.keys(access).sort()).toEqual(Object.keys(routes).sort());
  expect(guarded.map(([name]) => name).sort()).toEqual(
    Object.keys(routes)
      .filter(name => !routes[name].isPublic)
      .sort(),
  );
});

// Without this, a row whose request is simply wrong would pass as "refused" below.
test.each(guarded)('%s works for someone who may call it', async (name, row) => {
  const scene = { ...(await sceneAt(server, row.stage)), server };
  await row.prepare?.(scene);
  const caller = row.who === 'signedIn' ? await signIn(server) : callersIn(scene)[row.who[0]];
  expect(await outcomeOf(caller.call(name, row.request(scene)))).toMatchObject({ status: 200 });
});

test.each(guarded.filter(([, row]) => row.who.includes('staff')))(
  '%s works for staff',
  async (name, row) => {
    const scene = { ...(await sceneAt(server, row.stage)), server };
    await row.prepare?.(scene);
    const staff = await addStaff(server, scene.shop);
    expect(await outcomeOf(staff.call(name, row.request(scene)))).toMatchObject({ status: 200 });
  },
);

test.each(STAGES)('with an order %s, nobody else reads or changes anything', async stage => {
  const scene = { ...(await sceneAt(server, stage)), server };
  const { customer, owner, driver } = scene.people;
  await addStaffCallers(scene);
  const callers = callersIn(scene);
  const rows = guarded.filter(([, row]) => !row.prepare || row.stage === stage);
  for (const [, row] of rows) {
    await row.prepare?.(scene);
  }
  const state = () =>
    Promise.all([
      act(customer, 'getOrder', scene.order),
      act(customer, 'listMessages', scene.order),
      customer.call('listAddresses'),
      customer.call('listCalls').then(({ items }) => items.map(call => call.status)),
      owner.call('getOwnStore'),
      owner.call('getMenu', { params: scene.shop.params }),
      driver.call('getEarnings'),
    ]);
  const before = await state();

  const faults = [];
  for (const [name, row] of rows) {
    const walk = Object.entries(callers).map(async ([kind, caller]) => {
      const isSignedOut = SIGNED_OUT.includes(kind);
      const may = !isSignedOut && (row.who === 'signedIn' || row.who.includes(kind));
      if (may && routes[name].method !== 'get') {
        return;
      }
      const outcome = await outcomeOf(caller.call(name, row.request(scene)));
      if (
        !may &&
        !(isSignedOut ? [401] : (row.refusedWith ?? [403, 404])).includes(outcome.status)
      ) {
        faults.push(`${name} answered ${kind} with ${outcome.status}`);
      }
      const hidden = [
        ...Object.entries(callers)
          .filter(([otherKind]) => !(may && row.showsPhonesOf?.includes(otherKind)))
          .flatMap(([, other]) => (other !== caller && other.phone?.slice(3)) || []),
        ...({
          customer: [],
          driver: [],
          owner: [PRIVATE_WORDS.address],
          staff: [PRIVATE_WORDS.address],
        }[kind] ?? Object.values(PRIVATE_WORDS)),
      ];
      const shown = hidden.filter(words => JSON.stringify(outcome).includes(words));
      faults.push(...shown.map(words => `${name} showed "${words}" to ${kind}`));
    });
    await Promise.all(walk);
  }
  expect(faults).toEqual([]);
  expect(await state()).toEqual(before);
});
