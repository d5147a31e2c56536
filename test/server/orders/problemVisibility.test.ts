import { afterAll, expect, test } from 'vitest';
import { earningsOf, paymentBecomes } from '../../support/money';
import { kindsMissedBy, missedBy } from '../../support/notices';
import { operator } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { addStaff } from '../../support/staff';

const server = await startTestServer();
afterAll(() => server.close());

const getProblems = async (person, order) => (await act(person, 'getOrder', order)).problems;

async function reportAndSettle(person, order, report) {
  const { problems } = await act(person, 'reportProblem', order, report);
  await operator(server, 'settle-problem', String(problems[0].id), '--note', 'Te lo reponemos');
}

const refundOrder = (order, pesos) =>
  operator(server, 'refund', order.code, pesos, '--bearer', 'store', '--reason', 'Faltó un taco');

async function deliverShort() {
  const fixture = await orderAt(server, 'picked_up', { subtotalCents: 20_000, tipCents: 1000 });
  const cash = { cashCollectedCents: 15_000, shortfallReason: 'No completó' };
  await act(fixture.driver, 'deliverOrder', fixture.order, cash);
  return fixture;
}

test('reporter and store read a complaint about the goods, and the driver only its kind and answer', async () => {
  const { customer, owner, driver, order } = await orderAt(server, 'delivered');

  await reportAndSettle(customer, order, { reason: 'damaged', note: 'Llegó aplastado' });

  const ruling = { reason: 'damaged', resolution: 'Te lo reponemos' };
  const note = 'Llegó aplastado';
  expect(await getProblems(customer, order)).toMatchObject([{ ...ruling, note, isOwn: true }]);
  expect(await getProblems(owner, order)).toMatchObject([{ ...ruling, note, isOwn: false }]);
  expect(await getProblems(driver, order)).toMatchObject([{ ...ruling, note: null }]);
});

test('a report that concerns neither their goods nor their money is hidden from the others', async () => {
  const { customer, owner, driver, order } = await orderAt(server, 'delivered');

  await reportAndSettle(customer, order, { reason: 'other', note: 'Fue grosero' });

  for (const person of [owner, driver]) {
    expect(await getProblems(person, order)).toEqual([]);
    expect((await kindsMissedBy(person)).join()).not.toContain('problem');
  }
});

test('the answer reaches a driver who gave the order back, and not the next driver', async () => {
  const { driver, order } = await orderAt(server, 'claimed');
  const { problems } = await act(driver, 'reportProblem', order, { reason: 'breakdown' });
  await act(driver, 'releaseOrder', order);
  const nextDriver = await onlineDriver(server);
  await act(nextDriver, 'claimOrder', order);

  await operator(server, 'settle-problem', String(problems[0].id), '--note', 'Te pagamos el viaje');

  expect(await kindsMissedBy(driver)).toContain('problem_resolved');
  expect((await act(driver, 'listOwnReports', order)).items).toMatchObject([
    { resolution: 'Te pagamos el viaje' },
  ]);
  expect(await kindsMissedBy(nextDriver)).not.toContain('problem_resolved');
  expect((await act(nextDriver, 'listOwnReports', order)).items).toEqual([]);
});

test('all three see a shortfall and its ruling', async () => {
  const { customer, owner, driver, order } = await deliverShort();

  await operator(server, 'allow-shortfall', order.code, '60', '--reason', 'Cubrimos una parte');

  for (const person of [customer, owner, driver]) {
    expect(await act(person, 'getOrder', order)).toMatchObject({
      shortfallAllowedCents: 6000,
      problems: [{ kind: 'cash_short', amountCents: 9000, resolution: 'Cubrimos una parte' }],
    });
    expect(await kindsMissedBy(person)).toContain('problem_resolved');
  }
});

test('earnings show the part of a shortfall that is not made up', async () => {
  const { driver, order } = await deliverShort();
  expect((await earningsOf(driver)).items).toMatchObject([{ shortfallCents: 9000 }]);

  await operator(server, 'allow-shortfall', order.code, '60', '--reason', 'Cubrimos una parte');

  expect((await earningsOf(driver)).items).toMatchObject([{ shortfallCents: 3000 }]);
});

test('a cash refund is owed until the operator records it as paid', async () => {
  const { customer, order } = await orderAt(server, 'delivered');

  await refundOrder(order, '68');
  const owed = { refundOwedCents: 6800, refundedCents: 0 };
  expect(await act(customer, 'getOrder', order)).toMatchObject(owed);
  expect((await missedBy(customer)).map(({ body }) => body)).toContain('We owe you $68.00.');
  expect(await operator(server, 'refunds-owed')).toContainEqual(
    expect.objectContaining({ code: order.code, owedCents: 6800 }),
  );

  await operator(server, 'record-refund', order.code);
  const paid = { refundOwedCents: 0, refundedCents: 6800 };
  expect(await act(customer, 'getOrder', order)).toMatchObject(paid);
  await expect(operator(server, 'record-refund', order.code)).rejects.toThrow('No refund is owed');
});

test('a refund that is still owed falls away when the delivery is reversed', async () => {
  const { customer, order } = await orderAt(server, 'delivered');
  const { refundsOwedCents } = await operator(server, 'balances');
  await refundOrder(order, '68');

  await operator(server, 'cancel', order.code, '--reason', 'Nunca se entregó');

  const expected = { refundOwedCents: 0, refundedCents: 0 };
  expect(await act(customer, 'getOrder', order)).toMatchObject(expected);
  expect(await operator(server, 'balances')).toMatchObject({ refundsOwedCents });
});

test('a reversed order no longer lists the refund that its store bore', async () => {
  const { owner, order } = await orderAt(server, 'delivered');
  await refundOrder(order, '50');

  await operator(server, 'cancel', order.code, '--reason', 'Nunca se entregó');

  expect((await act(owner, 'getOrder', order)).corrections).toEqual([]);
});

test('only its bearer sees what a refund cost', async () => {
  const { customer, shop, owner, driver, order } = await orderAt(server, 'delivered');
  const staffMember = await addStaff(server, shop);

  await refundOrder(order, '50');

  expect((await act(owner, 'getOrder', order)).corrections).toEqual([
    { kind: 'refund', amountCents: -4500, note: 'Faltó un taco' },
  ]);
  expect((await act(customer, 'getOrder', order)).corrections).toEqual([]);
  expect((await act(driver, 'getOrder', order)).corrections).toEqual([]);
  expect((await act(staffMember, 'getOrder', order)).corrections).toEqual([]);
});

test('only the customer hears that a void was refused, without the gateway reference', async () => {
  const fixture = await orderAt(server, 'placed', { paymentMethod: 'card' });
  const { customer, owner, order } = fixture;
  server.cards.planFault({ operation: 'void', fault: 'decline', customerId: customer.id });

  await act(customer, 'cancelOrder', order);
  await paymentBecomes(fixture, 'failed');

  expect(await kindsMissedBy(customer)).toContain('void_failed');
  expect(await getProblems(customer, order)).toMatchObject([{ kind: 'void_failed', note: null }]);
  expect(await getProblems(owner, order)).toEqual([]);
});
