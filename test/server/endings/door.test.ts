import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { openProblemsWith } from '../../support/money';
import { act, beside, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const advanceMinutes = minutes => server.advance(minutes * 60);
const getOrder = ({ customer, order }) => act(customer, 'getOrder', order);

async function actAtDoor({ customer, driver, order }, route, distanceMeters = 145) {
  await driver.moveTo(beside(customer.address, distanceMeters));
  return act(driver, route, order);
}

async function createUnansweredDoor() {
  const fixture = await orderAt(server, 'picked_up');
  await actAtDoor(fixture, 'reportNobodyAtDoor');
  return fixture;
}

test('nobody at the door cannot be reported from beyond 150 m', async () => {
  const fixture = await orderAt(server, 'picked_up');
  expect((await refusalOf(actAtDoor(fixture, 'reportNobodyAtDoor', 155))).code).toBe('not_at_door');
});

test('a report alerts the customer, and its repeat keeps the deadline', async () => {
  const fixture = await orderAt(server, 'picked_up');
  const app = await fixture.customer.connect();
  const { doorDeadlineAt } = await actAtDoor(fixture, 'reportNobodyAtDoor');

  expect(await actAtDoor(fixture, 'reportNobodyAtDoor')).toMatchObject({
    doorDeadlineAt,
    doorReportCount: 1,
  });
  await app.waitFor('notice', ({ kind }) => kind === 'nobody_at_door');
});

test.each([
  ['answerDoor', undefined],
  ['sendMessage', { body: 'Ya bajo' }],
])('%s from the customer stops the first timer', async (route, body) => {
  const fixture = await createUnansweredDoor();
  await act(fixture.customer, route, fixture.order, body);
  await advanceMinutes(61);

  expect(await getOrder(fixture)).toMatchObject({ status: 'picked_up', doorDeadlineAt: null });
  expect((await refusalOf(actAtDoor(fixture, 'giveUpAtDoor'))).code).toBe('no_door_timer');
});

test('a report that is repeated after the answer starts no second timer', async () => {
  const { customer, driver, order } = await createUnansweredDoor();
  await act(customer, 'answerDoor', order);

  expect(await act(driver, 'reportNobodyAtDoor', order, { fromReportCount: 0 })).toMatchObject({
    doorDeadlineAt: null,
    doorReportCount: 1,
  });
});

test('an answer does not stop the second timer', async () => {
  const fixture = await createUnansweredDoor();
  await act(fixture.customer, 'answerDoor', fixture.order);
  const { doorDeadlineAt } = await actAtDoor(fixture, 'reportNobodyAtDoor');

  const answered = await act(fixture.customer, 'answerDoor', fixture.order);

  expect(answered.doorDeadlineAt).toBe(doorDeadlineAt);
  expect((await act(fixture.customer, 'answerDoor', fixture.order)).version).toBe(answered.version);
});

test('a second report is unanswered until the customer answers it', async () => {
  const fixture = await createUnansweredDoor();
  await act(fixture.customer, 'answerDoor', fixture.order);

  expect((await actAtDoor(fixture, 'reportNobodyAtDoor')).isDoorAnswered).toBe(false);
  expect((await act(fixture.customer, 'answerDoor', fixture.order)).isDoorAnswered).toBe(true);
});

test('a customer who appears 10 minutes and 10 seconds after the report gets the order', async () => {
  const { driver, order } = await createUnansweredDoor();
  await server.advance(610);

  expect(
    await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents }),
  ).toMatchObject({
    status: 'delivered',
    paymentStatus: 'cash_collected',
  });
  expect((await driver.call('getEarnings', { query: {} })).cashHeldCents).toBe(order.subtotalCents);
});

test('the driver cannot give up within 10 minutes', async () => {
  const fixture = await createUnansweredDoor();
  await advanceMinutes(8);
  expect(await refusalOf(actAtDoor(fixture, 'giveUpAtDoor'))).toMatchObject({
    code: 'too_early_to_give_up',
    details: { minutes: 2 },
  });
});

test('an outage does not count towards the wait at the door', async () => {
  const fixture = await createUnansweredDoor();
  await server.advance(11 * 60, { asOutage: true });
  expect((await refusalOf(actAtDoor(fixture, 'giveUpAtDoor'))).code).toBe('too_early_to_give_up');
});

test('after 10 minutes the driver gives up, from within 150 m only', async () => {
  const fixture = await createUnansweredDoor();
  await advanceMinutes(10);

  expect((await refusalOf(actAtDoor(fixture, 'giveUpAtDoor', 155))).code).toBe('not_at_door');
  expect(await actAtDoor(fixture, 'giveUpAtDoor')).toMatchObject({
    cancelCause: 'nobody_at_door',
    return: { status: 'returning' },
  });
});

test('an hour at an unanswered door cancels the order, whatever the driver writes', async () => {
  const fixture = await createUnansweredDoor();
  await act(fixture.driver, 'sendMessage', fixture.order, { body: 'Estoy afuera' });
  await advanceMinutes(59);
  expect((await getOrder(fixture)).status).toBe('picked_up');

  await advanceMinutes(1);

  expect((await getOrder(fixture)).cancelCause).toBe('nobody_at_door');
  expect(await openProblemsWith(server, fixture.order)).toEqual([
    'nobody_at_door',
    'food_undecided',
  ]);
});
