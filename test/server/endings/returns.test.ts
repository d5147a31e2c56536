import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { openProblemsWith } from '../../support/money';
import { earningsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { act } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';
import { createOrder, createReturn, getBalances, getOrder, REASON, ZERO_BALANCES } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const getErrorCode = async request => (await refusalOf(request)).code;
const countOrders = async (user, state) =>
  (await user.call('listOrders', { query: { state } })).items.length;

describe('a return', () => {
  test('is active for store and driver, and open for nobody', async () => {
    const { customer, owner, driver } = await createReturn(server);
    const countForEach = state =>
      Promise.all([customer, owner, driver].map(user => countOrders(user, state)));

    expect(await countForEach('active')).toEqual([0, 1, 1]);
    expect(await countForEach('open')).toEqual([0, 0, 0]);
  });

  test('that is handed back waits for the store, and earns nothing yet', async () => {
    const fixture = await createReturn(server);
    await act(fixture.driver, 'handBackReturn', fixture.order);

    expect(await countOrders(fixture.driver, 'active')).toBe(0);
    expect(await countOrders(fixture.owner, 'active')).toBe(1);
    expect(await getBalances(fixture)).toEqual(ZERO_BALANCES);
  });

  test('earns the delivery fee once, however often the store confirms', async () => {
    const fixture = await createReturn(server);
    await Promise.all([1, 2].map(() => act(fixture.owner, 'confirmReturn', fixture.order)));
    expect(await getBalances(fixture)).toEqual({ ...ZERO_BALANCES, driver: 30, earned: 30 });
  });

  test("counts in the day's earnings, but not as a delivery", async () => {
    const { driver, owner, order } = await createReturn(server);
    await act(owner, 'confirmReturn', order);
    expect(await earningsOf(driver)).toMatchObject({
      todayCents: 3_000,
      todayDeliveries: 0,
      items: [{ code: order.code, isReturn: true, deliveryFeeCents: 3_000, tipCents: 0 }],
    });
  });

  test('earns at most $50', async () => {
    const fixture = await createReturn(server, {
      shop: await openStore(server, { deliveryFeeCents: 8_000 }),
    });
    await act(fixture.owner, 'confirmReturn', fixture.order);
    expect((await getBalances(fixture)).driver).toBe(50);
  });

  test('lets driver and store call', async () => {
    const { owner, driver, order } = await createReturn(server);
    const call = await act(driver, 'startCall', order, { to: 'store' });
    await server.advance(2);
    await act(owner, 'answerCall', call);
    expect((await driver.call('listCalls')).items).toMatchObject([{ status: 'answered' }]);
  });

  test('closes the chat and calls to the customer', async () => {
    const { driver, order } = await createReturn(server);
    expect(await getErrorCode(act(driver, 'startCall', order, { to: 'customer' }))).toBe(
      'call_not_possible',
    );
    expect((await refusalOf(act(driver, 'sendMessage', order, { body: 'Hola' }))).status).toBe(409);
  });

  test('that is disputed opens a problem, which a later confirmation closes', async () => {
    const { owner, order } = await createReturn(server);
    await act(owner, 'disputeReturn', order, { note: 'Falta el refresco' });
    expect(await openProblemsWith(server, order)).toEqual(['food_undecided', 'return_disputed']);

    await act(owner, 'confirmReturn', order);
    expect(await openProblemsWith(server, order)).toEqual(['food_undecided']);
  });

  test('opens a problem after an hour of uptime with no answer', async () => {
    const { order } = await createReturn(server);
    await server.advance(3600, { asOutage: true });
    await server.advance(59 * 60);
    expect(await openProblemsWith(server, order)).toEqual(['food_undecided']);

    await server.advance(60);
    expect(await openProblemsWith(server, order)).toEqual(['food_undecided', 'return_unanswered']);
  });

  test.each([
    ['received', 30],
    ['lost', 0],
  ])('that the operator settles as %s earns $%i', async (outcome, expectedFee) => {
    const fixture = await createReturn(server);
    await operator(server, 'settle-return', fixture.order.code, '--outcome', outcome, ...REASON);

    expect((await getOrder(fixture)).return.status).toBe(outcome);
    expect((await getBalances(fixture)).driver).toBe(expectedFee);
    expect((await operator(server, 'returns')).map(row => row.code)).not.toContain(
      fixture.order.code,
    );
  });
});

describe('the decision on the food', () => {
  const settleFood = ({ order }, ...args) =>
    operator(server, 'settle-food', order.code, ...args, ...REASON);

  test.each([
    [['--bearer', 'platform'], { store: 180 }],
    [['--bearer', 'store'], { store: 0 }],
    [['120', '--bearer', 'driver'], { store: 120, driver: -120 }],
  ])('%j leaves the balances %j', async (args, expected) => {
    const fixture = await createReturn(server);
    await settleFood(fixture, ...args);

    expect(await getBalances(fixture)).toEqual({ ...ZERO_BALANCES, ...expected });
    expect(await getOrder(fixture)).toMatchObject({
      foodDecision: { bearer: args.at(-1), paidCents: expected.store * 100 },
      hasOpenProblem: false,
    });
  });

  test('is made once', async () => {
    const fixture = await createReturn(server);
    await settleFood(fixture, '--bearer', 'platform');
    await expect(settleFood(fixture, '--bearer', 'platform')).rejects.toThrow('settled once');
  });

  test('pays at most the subtotal', async () => {
    await expect(
      settleFood(await createReturn(server), '201', '--bearer', 'platform'),
    ).rejects.toThrow('$200.00');
  });

  test('needs a cancelled order', async () => {
    const fixture = await createOrder(server, 'preparing');
    await expect(settleFood(fixture, '--bearer', 'platform')).rejects.toThrow('then cancelled');
  });

  test('cannot be skipped by closing its problem', async () => {
    const { order } = await createReturn(server);
    const { id } = (await operator(server, 'problems')).find(row => row.about === order.code);
    await expect(operator(server, 'settle-problem', String(id), '--note', 'Listo')).rejects.toThrow(
      'settle-food',
    );
  });
});
