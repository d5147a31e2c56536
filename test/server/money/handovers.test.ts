import { randomUUID } from 'node:crypto';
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
