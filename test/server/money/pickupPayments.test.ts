import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { earningsOf, listPickupDebts, payAtPickup, payoutsOf } from '../../support/money';
import { kindsMissedBy } from '../../support/notices';
import { operator } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { recordSettlement, writeSettlement } from '../../support/settlement';

const server = await startTestServer();
afterAll(() => server.close());

const REASON = ['--reason', 'Prueba'];
const NOTHING_OWED = { driver: 0, store: 0, held: 0, debts: [] };
const ONLY_COMMISSION_OWED = { ...NOTHING_OWED, store: -2_000 };
const PAYMENT_OWED_BACK = { driver: 20_000, store: -20_000, held: 0, debts: [20_000] };

const createOrder = stage => orderAt(server, stage, { subtotalCents: 20_000 });

async function createPaidOrder(stage) {
  const fixture = await createOrder(stage);
  await payAtPickup(fixture);
  return fixture;
}

const deliverOrder = ({ driver, order }) =>
  act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });

const cancelOrder = ({ order }) => operator(server, 'cancel', order.code, ...REASON);

/** Both balances, the cash that the driver holds, and the debts that both of them see. */
async function readMoney({ driver, shop, owner }) {
  const [earnings, payouts] = await Promise.all([earningsOf(driver), payoutsOf(shop)]);
  const debts = await listPickupDebts(driver);
  expect(await listPickupDebts(owner)).toEqual(debts);
  return {
    driver: earnings.balanceCents,
    store: payouts.balanceCents,
    held: earnings.cashHeldCents,
    debts: debts.map(debt => debt.amountCents),
  };
}

test('a driver who paid at pickup holds nothing after the delivery', async () => {
  const fixture = await createPaidOrder('claimed');
  expect(await readMoney(fixture)).toEqual(NOTHING_OWED);

  await act(fixture.driver, 'pickUpOrder', fixture.order);
  await deliverOrder(fixture);

  expect(await readMoney(fixture)).toEqual(ONLY_COMMISSION_OWED);
});

test('concurrent confirmations book one payment', async () => {
  const fixture = await createOrder('claimed');

  await Promise.all([payAtPickup(fixture), payAtPickup(fixture)]);
  await cancelOrder(fixture);

  expect(await readMoney(fixture)).toEqual(PAYMENT_OWED_BACK);
});

test('the confirmation ends amending', async () => {
  const { owner, order } = await createPaidOrder('claimed');

  const amending = act(owner, 'amendOrder', order, { items: [{ id: order.items[0].id, qty: 0 }] });

  expect((await refusalOf(amending)).code).toBe('paid_at_pickup');
});

test('the confirmation waits for the answer to a replacement', async () => {
  const fixture = await createOrder('claimed');
  const { owner, order, shop } = fixture;
  const proposal = { id: randomUUID(), itemId: order.items[0].id, productId: shop.products[0].id };
  await act(owner, 'proposeReplacement', order, proposal);

  expect((await refusalOf(payAtPickup(fixture))).code).toBe('replacement_pending');
});

test('a confirmation of another amount or driver is refused', async () => {
  const { owner, driver, order } = await createOrder('claimed');

  for (const body of [
    { driverId: driver.id, amountCents: 25_000 },
    { driverId: randomUUID(), amountCents: 20_000 },
  ]) {
    const error = await refusalOf(act(owner, 'confirmPickupPayment', order, body));
    expect(error.code).toBe('pickup_payment_differs');
  }
});

test('a card order cannot be paid at pickup', async () => {
  const fixture = await orderAt(server, 'claimed', { paymentMethod: 'card' });

  expect((await refusalOf(payAtPickup(fixture))).code).toBe('nothing_to_collect');
});

const OTHER_ENDINGS = {
  'a release': ({ driver, order }) => act(driver, 'releaseOrder', order),
  'a store that cannot prepare it': ({ owner, order }) =>
    act(owner, 'reportCannotPrepare', order, {}),
  async 'a return'({ driver, owner, customer, order }) {
    await act(driver, 'pickUpOrder', order);
    await driver.moveTo(customer.address);
    await act(driver, 'reportRefusalToPay', order);
    await act(owner, 'disputeReturn', order, {});
  },
  async 'a reversal'(fixture) {
    await act(fixture.driver, 'pickUpOrder', fixture.order);
    await deliverOrder(fixture);
    await cancelOrder(fixture);
  },
};

test.each(Object.keys(OTHER_ENDINGS))('after %s the store owes the payment back', async ending => {
  const fixture = await createPaidOrder('claimed');

  await OTHER_ENDINGS[ending](fixture);

  expect(await readMoney(fixture)).toEqual(PAYMENT_OWED_BACK);
  expect(await kindsMissedBy(fixture.driver)).toContain('pickup_debt');
  expect(await kindsMissedBy(fixture.owner)).toContain('pickup_debt');
});

test('the debt stands when the customer collects a released order', async () => {
  const fixture = await createPaidOrder('claimed');
  const { driver, customer, owner, order, shop } = fixture;
  await owner.call('updateStore', { params: shop.params, body: { allowsPickup: true } });
  await act(driver, 'releaseOrder', order);
  await act(customer, 'switchToPickup', order);

  await act(owner, 'markCollected', order, {});

  expect(await readMoney(fixture)).toEqual({ ...PAYMENT_OWED_BACK, store: -22_000 });
});

test('a reversal leaves the driver’s other cash for that store alone', async () => {
  const fixture = await createPaidOrder('picked_up');
  await deliverOrder(fixture);
  await orderAt(server, 'delivered', { driver: fixture.driver, shop: fixture.shop });

  await cancelOrder(fixture);

  expect(await readMoney(fixture)).toMatchObject({ driver: 20_000, held: 10_000 });
});

test('another driver’s delivery does not clear the debt', async () => {
  const fixture = await createPaidOrder('picked_up');
  const { order } = fixture;
  const driver = await onlineDriver(server);
  await operator(server, 'reassign', order.code, driver.id);
  await act(driver, 'pickUpOrder', order);

  await deliverOrder({ driver, order });

  expect(await readMoney(fixture)).toEqual({ ...PAYMENT_OWED_BACK, store: -22_000 });
  expect((await earningsOf(driver)).cashHeldCents).toBe(20_000);
});

test('the payer’s delivery clears the debt after a reassignment', async () => {
  const fixture = await createPaidOrder('picked_up');
  await operator(server, 'reassign', fixture.order.code, (await onlineDriver(server)).id);

  await deliverOrder(fixture);

  expect(await readMoney(fixture)).toEqual(ONLY_COMMISSION_OWED);
});

test('booking a late delivery clears the debt', async () => {
  const fixture = await createPaidOrder('picked_up');
  await cancelOrder(fixture);
  await deliverOrder(fixture);

  await operator(server, 'book-delivery', fixture.order.code, ...REASON);

  expect(await readMoney(fixture)).toEqual(ONLY_COMMISSION_OWED);
});

test('a driver who was repaid owes the cash of a late delivery', async () => {
  const fixture = await createPaidOrder('picked_up');
  await cancelOrder(fixture);
  await deliverOrder(fixture);
  await act(fixture.driver, 'confirmPickupRepayment', (await listPickupDebts(fixture.driver))[0]);

  await operator(server, 'book-delivery', fixture.order.code, ...REASON);

  expect(await readMoney(fixture)).toEqual({ ...ONLY_COMMISSION_OWED, held: 20_000 });
});

test('concurrent confirmations of a repayment clear the debt once', async () => {
  const fixture = await createPaidOrder('claimed');
  await cancelOrder(fixture);
  const [debt] = await listPickupDebts(fixture.driver);
  const confirmRepayment = () => act(fixture.driver, 'confirmPickupRepayment', debt);

  await Promise.all([confirmRepayment(), confirmRepayment()]);

  expect(await readMoney(fixture)).toEqual(NOTHING_OWED);
});

test('a debt that went into a settlement cannot be repaid in cash too', async () => {
  const fixture = await createPaidOrder('claimed');
  await cancelOrder(fixture);
  const [debt] = await listPickupDebts(fixture.driver);

  await operator(server, 'record-payout', fixture.driver.id, '200');

  const error = await refusalOf(act(fixture.driver, 'confirmPickupRepayment', debt));
  expect(error.code).toBe('pickup_debt_closed');
  expect(await readMoney(fixture)).toEqual({ ...NOTHING_OWED, store: -20_000 });
});

test('a debt that is newer than the recorded settlement file can still be repaid', async () => {
  const { shop, owner } = await createOrder('delivered');
  await owner.call('updateIdentity', { body: { legalName: shop.store.id } });
  const row = (await writeSettlement(server)).rows.find(each => each.legal_name === shop.store.id);
  const fixture = await orderAt(server, 'claimed', { shop, subtotalCents: 20_000 });
  await payAtPickup(fixture);
  await cancelOrder(fixture);

  await recordSettlement(server, [{ ...row, paid: '20' }]);

  expect(await readMoney(fixture)).toEqual(PAYMENT_OWED_BACK);
});
