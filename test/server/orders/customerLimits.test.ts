import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { operator } from '../../support/operator';
import { act, cartOf, customerWithAddress, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
const shop = await openStore(server, { allowsPickup: true });
afterAll(() => server.close());

const placeCashOrder = (customer, subtotalCents) =>
  orderAt(server, 'placed', { customer, shop, subtotalCents });

const getChanges = async placing => (await refusalOf(placing)).details.changes;

async function createReturningCustomer() {
  return (await orderAt(server, 'delivered', { shop })).customer;
}

async function loseOrder(customer) {
  const { driver, order } = await orderAt(server, 'picked_up', { customer });
  await driver.moveTo(customer.address);
  return act(driver, 'reportRefusalToPay', order);
}

const settleLostOrder = (order, outcome) =>
  operator(server, 'settle-lost-order', order.code, '--outcome', outcome, '--reason', 'Revisado');

async function createCustomerWithCashOff() {
  const customer = await customerWithAddress(server);
  await settleLostOrder(await loseOrder(customer), 'upheld');
  await settleLostOrder(await loseOrder(customer), 'upheld');
  return customer;
}

async function recreateAccount(customer) {
  await customer.call('deleteMe');
  return customerWithAddress(server, { phone: customer.phone });
}

test('a new account cannot place a cash order of $2,932', async () => {
  const customer = await customerWithAddress(server);

  expect(await getChanges(placeCashOrder(customer, 290_200))).toEqual([
    { kind: 'cash_limit', limitCents: 100_000, reason: 'new_customer' },
  ]);
});

test('a new customer’s concurrent cash orders total $1,000 at most', async () => {
  const customer = await customerWithAddress(server);

  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => placeOrder(customer, shop, { tipCents: 37_000 })),
  );

  expect(results.flatMap(({ value }) => value?.totalCents ?? [])).toEqual([50_000, 50_000]);
});

test('after a first delivery, open cash orders total $3,000 at most', async () => {
  const customer = await createReturningCustomer();
  for (let count = 0; count < 3; count++) {
    await placeCashOrder(customer, 92_000);
  }

  expect(await getChanges(placeCashOrder(customer, 12_001))).toEqual([
    { kind: 'cash_limit', limitCents: 15_000, reason: 'open_orders' },
  ]);
  expect((await placeCashOrder(customer, 12_000)).order.status).toBe('placed');
});

test('above $1,000, cash needs an approved driver who could carry it', async () => {
  const { customer, driver } = await orderAt(server, 'delivered', { shop });
  const noDriver = [{ kind: 'cash_limit', limitCents: 103_000, reason: 'no_driver' }];
  expect(await getChanges(placeCashOrder(customer, 100_001))).toEqual(noDriver);

  await operator(server, 'set-cash-limit', driver.id, '1,500');
  await placeCashOrder(customer, 150_000);

  await operator(server, 'suspend-driver', driver.id, '--reason', 'Fraude');
  expect(await getChanges(placeCashOrder(customer, 100_001))).toEqual(noDriver);
});

test('a pickup order needs no driver who could carry it', async () => {
  const customer = await createReturningCustomer();
  const cart = { customer, shop, fulfillment: 'pickup', subtotalCents: 200_000 };

  expect((await orderAt(server, 'placed', cart)).order.status).toBe('placed');
});

test('an order says whether its customer was new', async () => {
  const { customer, order: firstOrder } = await orderAt(server, 'delivered', { shop });
  const secondOrder = await placeOrder(customer, shop);

  expect((await act(shop.owner, 'getOrder', firstOrder)).isNewCustomer).toBe(true);
  expect((await act(shop.owner, 'getOrder', secondOrder)).isNewCustomer).toBe(false);
});

test('a lost order allows one open cash order until the operator rules', async () => {
  const customer = await customerWithAddress(server);
  const lostOrder = await loseOrder(customer);
  await placeOrder(customer, shop);

  expect(await getChanges(placeOrder(customer, shop))).toMatchObject([{ reason: 'lost_order' }]);
  expect(await operator(server, 'lost-orders')).toContainEqual(
    expect.objectContaining({ code: lostOrder.code, ruling: 'pending', customerId: customer.id }),
  );

  await settleLostOrder(lostOrder, 'upheld');
  expect((await placeOrder(customer, shop)).status).toBe('placed');
});

test('an excused loss does not count towards turning cash off', async () => {
  const customer = await customerWithAddress(server);
  await settleLostOrder(await loseOrder(customer), 'excused');

  expect((await settleLostOrder(await loseOrder(customer), 'upheld')).isCashOff).toBe(false);
});

test('two upheld losses turn cash off until the operator restores it', async () => {
  const customer = await createCustomerWithCashOff();

  const quote = await customer.call('quoteOrder', { body: cartOf(customer, shop) });
  expect(quote.cashTerms).toMatchObject({ limitCents: 0, reason: 'cash_off' });
  expect((await refusalOf(placeOrder(customer, shop))).code).toBe('cash_off');

  await operator(server, 'restore-cash', customer.id);
  expect((await placeOrder(customer, shop)).status).toBe('placed');
});

test('a card is not bound by the cash limits', async () => {
  const customer = await createCustomerWithCashOff();
  const cart = { customer, shop, paymentMethod: 'card', subtotalCents: 400_000 };

  expect((await orderAt(server, 'placed', cart)).order.paymentStatus).toBe('authorized');
});

test('cash stays off after a deletion, until the operator restores it', async () => {
  const customer = await recreateAccount(await createCustomerWithCashOff());
  expect((await refusalOf(placeOrder(customer, shop))).code).toBe('cash_off');

  await operator(server, 'restore-cash', customer.id);
  expect((await placeOrder(customer, shop)).status).toBe('placed');
});

test('a loss that awaits its ruling carries over a deletion', async () => {
  const deletedCustomer = await customerWithAddress(server);
  await loseOrder(deletedCustomer);
  const customer = await recreateAccount(deletedCustomer);
  await placeOrder(customer, shop);

  expect(await getChanges(placeOrder(customer, shop))).toMatchObject([{ reason: 'lost_order' }]);
});

test('losses before and after a deletion add up', async () => {
  const deletedCustomer = await customerWithAddress(server);
  const firstLoss = await loseOrder(deletedCustomer);
  const customer = await recreateAccount(deletedCustomer);
  await settleLostOrder(await loseOrder(customer), 'upheld');

  expect(await settleLostOrder(firstLoss, 'upheld')).toMatchObject({
    customerId: customer.id,
    isCashOff: true,
  });
});

test('only a lost order can be ruled on', async () => {
  const { order } = await orderAt(server, 'delivered', { shop });

  await expect(settleLostOrder(order, 'upheld')).rejects.toThrow('not a cash order that was lost');
});

// The tests below move the clock, which times out the orders of `shop` and closes it.

test('an order that was not collected is a lost order', async () => {
  const { order } = await orderAt(server, 'ready', { shop, fulfillment: 'pickup' });

  await server.advance(25 * 3600);

  expect(await operator(server, 'lost-orders')).toContainEqual(
    expect.objectContaining({ code: order.code, cause: 'not_collected', ruling: 'pending' }),
  );
});

test('an unanswered door is a lost order', async () => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);

  await server.advance(3601);

  await orderAt(server, 'placed', { customer });
  const changes = await getChanges(orderAt(server, 'placed', { customer }));
  expect(changes).toMatchObject([{ reason: 'lost_order' }]);
});

test('an upheld loss stops counting after 90 days', async () => {
  const customer = await customerWithAddress(server);
  await settleLostOrder(await loseOrder(customer), 'upheld');

  await server.advance(91 * 24 * 3600);

  expect((await settleLostOrder(await loseOrder(customer), 'upheld')).isCashOff).toBe(false);
});

test('an upheld loss is listed for 90 days, or while it keeps cash off', async () => {
  const [customer, blockedCustomer] = [
    await customerWithAddress(server),
    await createCustomerWithCashOff(),
  ];
  await settleLostOrder(await loseOrder(customer), 'upheld');
  async function countListed() {
    const rows = await operator(server, 'lost-orders');
    return [customer, blockedCustomer].map(
      ({ id }) => rows.filter(row => row.customerId === id).length,
    );
  }
  expect(await countListed()).toEqual([1, 2]);

  await server.advance(91 * 24 * 3600);

  expect(await countListed()).toEqual([0, 2]);
});
