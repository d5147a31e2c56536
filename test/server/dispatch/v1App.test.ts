import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { operator } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.close());

/** The request that each release makes at launch. Release 1.0.0 sends no `appBuild`. */
const launchApp = (driver, appBuild) =>
  driver.call('setPushToken', { body: { token: null, appBuild } });

async function createV1Delivery(stage) {
  const driver = await onlineDriver(server);
  await launchApp(driver);
  return orderAt(server, stage, { driver });
}

const claimAnother = ({ shop, customer, driver }) =>
  orderAt(server, 'claimed', { shop, customer, driver });

test('a driver with the 1.0.0 app cannot claim a second order', async () => {
  const fixture = await createV1Delivery('claimed');

  expect((await refusalOf(claimAnother(fixture))).code).toBe('driver_busy');
});

test('a driver who has updated the app can claim a second order', async () => {
  const fixture = await createV1Delivery('claimed');
  await launchApp(fixture.driver, 2);

  expect((await claimAnother(fixture)).order.driverId).toBe(fixture.driver.id);
});

test('a return, which the 1.0.0 app cannot hand back, does not block the next claim', async () => {
  const fixture = await createV1Delivery('picked_up');
  await operator(server, 'cancel', fixture.order.code, '--reason', 'Revisado');

  expect((await claimAnother(fixture)).order.driverId).toBe(fixture.driver.id);
});

test('an unanswered door cancels at the time that the 1.0.0 app shows', async () => {
  const { customer, driver, order } = await createV1Delivery('picked_up');
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);

  await server.advance(10 * 60 + 1);

  expect((await act(customer, 'getOrder', order)).cancelCause).toBe('nobody_at_door');
});
