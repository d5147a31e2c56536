import { randomUUID } from 'node:crypto';
import { limits } from '@huacal/contract';
import { cashHeldBy } from '@huacal/server/ledger/balances';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { earningsOf, handOver, openProblemsWith, payoutsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { act, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.close());

const holding200 = () => orderAt(server, 'delivered', { subtotalCents: 20_000 });

/** What the driver holds, after checking that the store and the cash limit see the same. */
async function held({ driver, shop }) {
  const [earnings, payouts] = await Promise.all([earningsOf(driver), payoutsOf(shop)]);
  expect(payouts.holdings).toEqual(earnings.holdings);
  expect(payouts.handovers).toEqual(earnings.handovers);
  expect((await cashHeldBy(server.ctx.db, [driver.id])).get(driver.id) ?? 0).toBe(
    earnings.cashHeldCents,
  );
  return earnings.cashHeldCents;
}

test('cash is handed over in parts, and each side hears of the other’s step', async () => {
  const scene = await holding200();
  const { driver, shop, owner } = scene;
  const owners = await owner.connect();
  const first = await handOver(driver, shop, 15_000);
  await owners.waitFor('money:changed');
  expect(await held(scene)).toBe(5000);

  const drivers = await driver.connect();
  onTestFinished(() => [owners, drivers].forEach(live => live.socket.close()));
  await act(owner, 'confirmHandover', first);
  await drivers.waitFor('money:changed');
  expect(await held(scene)).toBe(5000);

  await act(owner, 'confirmHandover', await handOver(driver, shop, 5000));
  expect(await payoutsOf(shop)).toMatchObject({ holdings: [], handovers: [], balanceCents: -2000 });
});

test('recording and confirming are safe to repeat, even at once', async () => {
  const scene = await holding200();
  const { driver, shop, owner } = scene;
  const id = randomUUID();
  const fiveTimes = step => Promise.all(Array.from({ length: 5 }, step));

  await fiveTimes(() => handOver(driver, shop, 6000, id));
  await fiveTimes(() => act(owner, 'confirmHandover', { id }));

  expect((await handOver(driver, shop, 6000, id)).status).toBe('confirmed');
  expect((await refusalOf(handOver(driver, shop, 7000, id))).message).toContain('$60.00');
  expect((await refusalOf(act(owner, 'disputeHandover', { id }, {}))).code).toBe(
    'handover_answered',
  );
  expect(await held(scene)).toBe(14_000);
});

test('the same cash cannot be handed over twice', async () => {
  const scene = await holding200();
  const tries = await Promise.allSettled(
    Array.from({ length: 6 }, () => handOver(scene.driver, scene.shop, 15_000)),
  );

  expect(tries.flatMap(each => each.reason?.message ?? [])).toEqual(
    Array(5).fill('You only hold $50.00 for this store.'),
  );
  expect(await held(scene)).toBe(5000);
});

test('only the store answers a handover, and only a holder of its cash records one', async () => {
  const [{ driver, shop, customer }, other] = await Promise.all([holding200(), holding200()]);
  const handover = await handOver(driver, shop, 10_000);

  for (const outsider of [driver, customer, other.owner]) {
    expect((await refusalOf(act(outsider, 'confirmHandover', handover))).status).toBe(404);
  }
  expect((await refusalOf(handOver(other.driver, shop, 100))).code).toBe('handover_too_large');
  expect((await refusalOf(handOver(other.driver, shop, 10_000, handover.id))).status).toBe(404);
  expect((await refusalOf(handOver(driver, shop, 0))).status).toBe(400);
});

test('disputed cash counts as held again, until the operator says how much arrived', async () => {
  const scene = await holding200();
  const handover = await handOver(scene.driver, scene.shop, 20_000);
  await act(scene.owner, 'disputeHandover', handover, { note: 'Solo me dio $150' });

  expect(await held(scene)).toBe(20_000);
  expect(await openProblemsWith(server, handover)).toEqual(['handover_disputed']);
  expect(await operator(server, 'handovers')).toContainEqual(
    expect.objectContaining({ id: handover.id, note: 'Solo me dio $150' }),
  );

  const settle = pesos => operator(server, 'settle-handover', handover.id, '--received', pesos);
  await expect(settle('250')).rejects.toThrow('$200.00');
  await settle('150');
  await expect(settle('150')).rejects.toThrow('already been answered');
  expect(await held(scene)).toBe(5000);
  expect(await openProblemsWith(server, handover)).toEqual([]);
});

test('a store may take back a dispute, unless the cash was recorded again meanwhile', async () => {
  const scene = await holding200();
  const { driver, shop, owner } = scene;
  const disputed = async cents =>
    act(owner, 'disputeHandover', await handOver(driver, shop, cents), {});

  const miscounted = await disputed(5000);
  await act(owner, 'confirmHandover', miscounted);
  expect(await openProblemsWith(server, miscounted)).toEqual([]);

  const mistyped = await disputed(15_000);
  await handOver(driver, shop, 14_000);
  expect((await refusalOf(act(owner, 'confirmHandover', mistyped))).code).toBe(
    'handover_recorded_again',
  );
  await operator(server, 'settle-handover', mistyped.id, '--received', '0');
  expect(await held(scene)).toBe(1000);
});

test('a day with no answer opens one problem, which a late confirmation closes', async () => {
  const { driver, shop, owner } = await holding200();
  const handover = await handOver(driver, shop, 20_000);

  await server.advance(23 * 3600);
  expect(await openProblemsWith(server, handover)).toEqual([]);
  await server.advance(3600);
  await server.advance(3600);
  expect(await openProblemsWith(server, handover)).toEqual(['handover_unanswered']);

  await act(owner, 'confirmHandover', handover);
  expect(await openProblemsWith(server, handover)).toEqual([]);
});

const listHistory = async (person, query) => person.call('listHandovers', { query });

const recordAsStore = ({ owner, driver, shop }, amountCents, hid = randomUUID()) =>
  owner.call('recordCashReceived', {
    params: { id: shop.store.id, hid },
    body: { driverId: driver.id, amountCents },
  });

/** $200 is disputed, recorded again and confirmed. The driver then collects $300 more. */
async function createSupersededHandover() {
  const fixture = await holding200();
  const { driver, shop, owner } = fixture;
  const disputed = await act(owner, 'disputeHandover', await handOver(driver, shop, 20_000), {});
  await act(owner, 'confirmHandover', await handOver(driver, shop, 20_000));
  await orderAt(server, 'delivered', { driver, shop, subtotalCents: 30_000 });
  return { ...fixture, disputed };
}

test('a store cannot confirm the same cash twice once the driver holds more', async () => {
  const fixture = await createSupersededHandover();

  const error = await refusalOf(act(fixture.owner, 'confirmHandover', fixture.disputed));

  expect(error.code).toBe('handover_recorded_again');
  expect(await held(fixture)).toBe(30_000);
  expect((await payoutsOf(fixture.shop)).handovers).toMatchObject([{ isSuperseded: true }]);
});

test('two of a store’s phones cannot both record the same cash', async () => {
  const fixture = await holding200();
  const { owner, driver, shop } = fixture;
  const recordCash = () =>
    owner.call('recordCashReceived', {
      params: { id: shop.store.id, hid: randomUUID() },
      body: { driverId: driver.id, amountCents: 5_000, expectedHeldCents: 20_000 },
    });
  await recordCash();

  expect((await refusalOf(recordCash())).code).toBe('held_cash_changed');
  expect(await held(fixture)).toBe(15_000);
});

test('the operator cannot book cash that a later handover holds', async () => {
  const fixture = await createSupersededHandover();

  const settling = operator(server, 'settle-handover', fixture.disputed.id, '--received', '200');

  await expect(settling).rejects.toThrow('can have held $0.00 at most');
  expect(await held(fixture)).toBe(30_000);
});

test('the operator books a disputed handover that a later one left room for', async () => {
  const fixture = await holding200();
  const { driver, shop, owner } = fixture;
  const disputed = await act(owner, 'disputeHandover', await handOver(driver, shop, 5_000), {});
  await act(owner, 'confirmHandover', await handOver(driver, shop, 15_000));

  await operator(server, 'settle-handover', disputed.id, '--received', '50');

  expect(await held(fixture)).toBe(0);
});

test('a withdrawn handover does not supersede a disputed one', async () => {
  const fixture = await holding200();
  const { driver, shop, owner } = fixture;
  const disputed = await act(owner, 'disputeHandover', await handOver(driver, shop, 20_000), {});
  await act(driver, 'withdrawHandover', await handOver(driver, shop, 20_000));

  await act(owner, 'confirmHandover', disputed);

  expect(await held(fixture)).toBe(0);
});

test('a withdrawn handover counts as held, and the store can no longer confirm it', async () => {
  const fixture = await holding200();
  const { driver, shop, owner } = fixture;
  const mistyped = await handOver(driver, shop, 2_000);

  await act(driver, 'withdrawHandover', mistyped);

  expect((await act(driver, 'withdrawHandover', mistyped)).status).toBe('withdrawn');
  expect((await refusalOf(act(owner, 'confirmHandover', mistyped))).code).toBe(
    'handover_withdrawn',
  );
  expect(await held(fixture)).toBe(20_000);
});

test('withdrawing a disputed handover closes its problem', async () => {
  const { driver, shop, owner } = await holding200();
  const disputed = await act(owner, 'disputeHandover', await handOver(driver, shop, 2_000), {});

  await act(driver, 'withdrawHandover', disputed);

  expect(await openProblemsWith(server, disputed)).toEqual([]);
});

test('of a concurrent withdrawal and confirmation, exactly one succeeds', async () => {
  const fixture = await holding200();
  const handover = await handOver(fixture.driver, fixture.shop, 20_000);

  const [withdrawal, confirmation] = await Promise.allSettled([
    act(fixture.driver, 'withdrawHandover', handover),
    act(fixture.owner, 'confirmHandover', handover),
  ]);

  expect([withdrawal.status, confirmation.status].sort()).toEqual(['fulfilled', 'rejected']);
  expect(await held(fixture)).toBe(withdrawal.status === 'fulfilled' ? 20_000 : 0);
});

test('a store records cash from a suspended driver, once for each id', async () => {
  const fixture = await holding200();
  await operator(server, 'suspend', fixture.driver.id, '--reason', 'Fraude');
  const id = randomUUID();

  await Promise.all([recordAsStore(fixture, 5_000, id), recordAsStore(fixture, 5_000, id)]);

  expect((await payoutsOf(fixture.shop)).cashHeldCents).toBe(15_000);
  expect((await refusalOf(recordAsStore(fixture, 15_001))).code).toBe('more_than_owed');
});

test('a store must answer a pending handover before it records cash itself', async () => {
  const fixture = await holding200();
  await handOver(fixture.driver, fixture.shop, 5_000);

  expect((await refusalOf(recordAsStore(fixture, 5_000))).code).toBe('handover_pending');
});

test.each([
  ['store', -2_000],
  ['platform', 18_000],
])(
  'the operator records a deleted driver’s cash that the %s received',
  async (party, balanceCents) => {
    const { driver, shop } = await holding200();
    await driver.call('deleteMe', { body: { acceptOpenBalance: true } });

    const parties = ['--driver', driver.id, '--store', shop.store.id, '--received-by', party];
    await operator(server, 'record-cash', '200', ...parties, '--reason', 'Lo trajo su hermana');

    expect(await payoutsOf(shop)).toMatchObject({ cashHeldCents: 0, balanceCents });
  },
);

test('both sides read the same dated history, with the operator’s ruling', async () => {
  const { driver, shop, owner, customer } = await holding200();
  await act(driver, 'withdrawHandover', await handOver(driver, shop, 100));
  await act(owner, 'confirmHandover', await handOver(driver, shop, 2_000));
  const disputed = await act(owner, 'disputeHandover', await handOver(driver, shop, 18_000), {});
  await operator(server, 'settle-handover', disputed.id, '--received', '150', '--reason', 'Video');

  const history = await listHistory(driver);

  const answeredAt = expect.any(String);
  expect(history.items).toMatchObject([
    { status: 'settled', amountCents: 18_000, receivedCents: 15_000, ruling: 'Video', answeredAt },
    { status: 'confirmed', receivedCents: 2_000, answeredAt },
    { status: 'withdrawn', receivedCents: null, answeredAt },
  ]);
  expect(await listHistory(owner)).toEqual(history);
  expect((await listHistory(customer)).items).toEqual([]);
});

test('the history continues on a second page', async () => {
  const { driver, shop } = await holding200();
  for (let cents = 1; cents <= limits.pageSize + 1; cents++) {
    await handOver(driver, shop, cents);
  }

  const { nextCursor } = await listHistory(driver);

  expect(await listHistory(driver, { cursor: nextCursor })).toEqual({
    items: [expect.objectContaining({ amountCents: 1 })],
  });
});
