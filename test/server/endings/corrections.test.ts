import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import {
  handOver,
  holdsOf,
  openProblemsWith,
  paymentBecomes,
  payoutsOf,
} from '../../support/money';
import { kindsMissedBy } from '../../support/notices';
import { operator } from '../../support/operator';
import { act } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { createOrder, createReturn, getBalances, getOrder, REASON, ZERO_BALANCES } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const runOn = ({ order }, command, ...args) =>
  operator(server, command, order.code, ...args, ...REASON);
const deliver = ({ driver, order }, body = { cashCollectedCents: 24_000 }) =>
  act(driver, 'deliverOrder', order, body);

describe('a Delivered that arrives after the cancellation', () => {
  const CASH_DELIVERY_BALANCES = { store: -20, driver: 0, earned: 40, held: 200 };

  test('is kept once, with its cash, and opens a problem', async () => {
    const fixture = await createReturn(server);
    const [first, second] = await Promise.all([deliver(fixture), deliver(fixture)]);

    expect(second).toEqual(first);
    expect(first).toMatchObject({
      status: 'cancelled',
      cashCollectedCents: 24_000,
      isDeliveryUnderReview: true,
      return: { status: 'reported_delivered' },
    });
    expect(await openProblemsWith(server, fixture.order)).toEqual([
      'food_undecided',
      'late_delivery',
    ]);
  });

  test('is refused for an order that was never picked up', async () => {
    const fixture = await createOrder(server, 'claimed');
    await runOn(fixture, 'cancel');
    expect((await refusalOf(deliver(fixture))).code).toBe('order_cancelled');
  });

  test('once booked, makes the order delivered and closes its problems', async () => {
    const fixture = await createReturn(server);
    await deliver(fixture);
    await runOn(fixture, 'book-delivery');

    expect(await getOrder(fixture)).toMatchObject({
      status: 'delivered',
      paymentStatus: 'cash_collected',
      cancelCause: null,
      cancelledAt: null,
      return: null,
      hasOpenProblem: false,
    });
    expect(await getBalances(fixture)).toEqual(CASH_DELIVERY_BALANCES);
  });

  test('once booked, takes back the return fee and the payment for the food', async () => {
    const fixture = await createReturn(server);
    await act(fixture.owner, 'confirmReturn', fixture.order);
    await runOn(fixture, 'settle-food', '--bearer', 'platform');
    await deliver(fixture);
    await runOn(fixture, 'book-delivery');

    expect(await getBalances(fixture)).toEqual(CASH_DELIVERY_BALANCES);
  });

  test('once booked, opens the problem of its shortfall', async () => {
    const fixture = await createReturn(server);
    await deliver(fixture, { cashCollectedCents: 15_000, shortfallReason: 'No completó' });
    await runOn(fixture, 'book-delivery');

    expect(await openProblemsWith(server, fixture.order)).toEqual(['cash_short']);
  });

  test('once booked, counts a voided card as uncollected', async () => {
    const fixture = await createReturn(server, { paymentMethod: 'card' });
    await paymentBecomes(fixture, 'voided');
    await deliver(fixture, {});
    const { uncollectedCents } = await operator(server, 'balances');

    await runOn(fixture, 'book-delivery');

    expect(await getOrder(fixture)).toMatchObject({ status: 'delivered', paymentStatus: 'failed' });
    expect(await getBalances(fixture)).toEqual({ store: 180, driver: 40, earned: 40, held: 0 });
    expect((await operator(server, 'balances')).uncollectedCents).toBe(uncollectedCents + 24_000);
  });

  test('once declined, notifies the customer, who was told of the review', async () => {
    const fixture = await createReturn(server);
    await deliver(fixture);
    await runOn(fixture, 'settle-return', '--outcome', 'lost');

    expect(await kindsMissedBy(fixture.customer)).toContain('problem_resolved');
  });

  test('cannot be booked unless the driver reported it', async () => {
    await expect(runOn(await createReturn(server), 'book-delivery')).rejects.toThrow(
      'was not marked delivered',
    );
  });
});

describe('cancelling a false Delivered', () => {
  test('leaves the driver holding and earning nothing, and the store owing no commission', async () => {
    const fixture = await createOrder(server, 'delivered');
    await runOn(fixture, 'cancel');

    expect(await getOrder(fixture)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'delivery_reversed',
      paymentStatus: 'voided',
      deliveredAt: null,
    });
    expect(await getBalances(fixture)).toEqual(ZERO_BALANCES);
    expect((await payoutsOf(fixture.shop)).total).toMatchObject({
      orders: 1,
      reversedOrders: 1,
      netCents: 0,
    });
  });

  test("counts on its own day, and leaves the delivery's day as it was", async () => {
    const fixture = await createOrder(server, 'delivered');
    await server.advance(24 * 3600);
    await runOn(fixture, 'cancel');

    const getDayTotal = async ago => (await payoutsOf(fixture.shop, { period: 'day', ago })).total;
    expect(await getDayTotal(0)).toMatchObject({ orders: 0, reversedOrders: 1, netCents: -18_000 });
    expect(await getDayTotal(1)).toMatchObject({ orders: 1, reversedOrders: 0, netCents: 18_000 });
  });

  test('makes the store owe back the cash that it was handed', async () => {
    const fixture = await createOrder(server, 'delivered');
    await act(
      fixture.owner,
      'confirmHandover',
      await handOver(fixture.driver, fixture.shop, 15_000),
    );
    await runOn(fixture, 'cancel');

    expect(await getBalances(fixture)).toEqual({ ...ZERO_BALANCES, store: -150, driver: 150 });
  });

  test('reverses earlier refunds, and gives the card back what is left', async () => {
    const fixture = await createOrder(server, 'delivered', { paymentMethod: 'card' });
    await paymentBecomes(fixture, 'captured');
    await runOn(fixture, 'refund', '80', '--bearer', 'store');
    await server.advance(1);

    await runOn(fixture, 'cancel');
    await paymentBecomes(fixture, 'refunded');

    const [hold] = holdsOf(server, fixture.customer);
    const refunds = server.cards.refunds().filter(refund => refund.paymentId === hold.id);
    expect(refunds.map(refund => refund.amount)).toEqual([8_000, 16_000]);
    expect(await getBalances(fixture)).toEqual(ZERO_BALANCES);
  });

  test('is not undone by a repeat of the Delivered or of the command', async () => {
    const fixture = await createOrder(server, 'delivered');
    await runOn(fixture, 'cancel');
    await runOn(fixture, 'cancel');

    expect(await deliver(fixture)).toMatchObject({
      status: 'cancelled',
      isDeliveryUnderReview: false,
    });
    expect(await getBalances(fixture)).toEqual(ZERO_BALANCES);
  });
});
