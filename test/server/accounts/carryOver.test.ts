import { afterAll, beforeAll, expect, test } from 'vitest';
import { deleteAccount } from '@huacal/server/accounts/deletion';
import { refusalOf, signIn } from '../../support/client';
import { operator } from '../../support/operator';
import { customerWithAddress, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const SECONDS_PER_DAY = 86_400;

let server, shop;
beforeAll(async () => {
  server = await startTestServer();
  shop = await openStore(server);
});
afterAll(() => server.close());

/** Deletes as the web page does, since a suspended person has no session. */
async function deleteAndSignUpAgain({ id, phone }) {
  await server.ctx.db.transaction(tx =>
    deleteAccount(server.ctx, tx, id, { acceptOpenBalance: true }),
  );
  return customerWithAddress(server, { phone });
}

async function signUpAfterSuspension() {
  const person = await signIn(server);
  await operator(server, 'suspend', person.id, '--reason', 'Pedidos falsos');
  return deleteAndSignUpAgain(person);
}

async function getApplicationWarning(person) {
  await person.call('applyAsDriver', { body: { vehicle: 'bike' } });
  const { drivers } = await operator(server, 'applications');
  return drivers.find(({ userId }) => userId === person.id).warning;
}

test('an application is flagged after a suspension', async () => {
  expect(await getApplicationWarning(await signUpAfterSuspension())).toContain('was suspended');
});

test('an application is flagged with the debt of the deleted account', async () => {
  const { driver } = await orderAt(server, 'delivered', { shop, subtotalCents: 54_000 });
  const warning = await getApplicationWarning(await deleteAndSignUpAgain(driver));
  expect(warning).toBe(`Deleted account ${driver.id} owed $540.00`);
});

test('a deletion in good standing carries nothing over', async () => {
  const person = await deleteAndSignUpAgain(await signIn(server));
  expect((await placeOrder(person, shop)).status).toBe('placed');
  expect(await getApplicationWarning(person)).toBeNull();
});

test('after a suspension, cash is off and a card works', async () => {
  const customer = await signUpAfterSuspension();
  expect((await refusalOf(placeOrder(customer, shop))).code).toBe('cash_off');
  const { order } = await orderAt(server, 'placed', { shop, customer, paymentMethod: 'card' });
  expect(order.status).toBe('placed');
});

test('a second deletion does not turn cash on', async () => {
  const customer = await deleteAndSignUpAgain(await signUpAfterSuspension());
  expect((await refusalOf(placeOrder(customer, shop))).code).toBe('cash_off');
});

test('the operator can turn cash on again', async () => {
  const customer = await signUpAfterSuspension();
  await operator(server, 'restore', customer.id);
  expect((await placeOrder(customer, shop)).status).toBe('placed');
});

test('nothing carries over past 30 days', async () => {
  const customer = await signUpAfterSuspension();
  await server.advance(30 * SECONDS_PER_DAY);
  expect((await orderAt(server, 'placed', { customer })).order.status).toBe('placed');
  expect(await getApplicationWarning(customer)).toBeNull();
  expect(await server.ctx.db.run('select from deletions where phone_hash is not null')).toBe(0);
});
