import { historyOf } from '@huacal/server/fulfillment/operator';
import { act, beside, onlineDriver, orderAt } from '../support/orders';
import { NO_NEW_ACCOUNT_LIMITS } from '../support/server';
import { LOCATED, openDelivery, readSavedRoutes } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

const heading = (phone, name) => phone.getByRole('heading', { name });

async function restingDriver(server) {
  const driver = await onlineDriver(server);
  await driver.call('updateDriver', { body: { online: false } });
  return driver;
}

test('going online explains location before the system asks, then shows offers', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await restingDriver(server));
  await phone.getByRole('switch', { name: 'You are offline' }).click();
  await expect(phone.getByText('even with the app closed')).toBeVisible();
  expect((await phone.read()).asked).not.toContain('location');

  await button(phone, 'Continue').click();
  await expect(heading(phone, 'No orders right now')).toBeVisible();
  await orderAt(server, 'preparing');
  await expect(heading(phone, '1 order nearby')).toBeVisible();
  await expect(phone.getByText('Ready in 20 min')).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);
});

test('a driver who refuses background location stays offline and is led to Settings', async ({
  server,
  openPhone,
}) => {
  const driver = await restingDriver(server);
  const phone = await openPhone(driver, { answers: { backgroundLocation: 'blocked' } });
  await button(phone, 'Go online').click();
  await button(phone, 'Continue').click();
  await button(phone, 'Open settings').click();

  expect((await phone.read()).settingsOpened).toBe(1);
  expect((await driver.call('getDriver')).online).toBe(false);
});

test('a driver who is online and signs in on a new phone is asked for location there', async ({
  server,
  openPhone,
}) => {
  const driver = await onlineDriver(server);
  const phone = await openPhone(driver);
  await button(phone, 'Continue').click();

  await expect(phone.getByText('Location permission is missing')).toBeHidden();
  await expect.poll(() => driver.call('getDriver')).toMatchObject(server.ctx.town.center);
});

test('acceptance 7: of two drivers who tap Accept, one delivers and the other is told', async ({
  server,
  openPhone,
}) => {
  const { customer, order } = await orderAt(server, 'preparing');
  const drivers = [await onlineDriver(server), await onlineDriver(server)];
  const phones = await Promise.all(drivers.map(driver => openPhone(driver, LOCATED)));

  // Neither request leaves until both have tapped.
  const claims = [];
  for (const phone of phones) {
    await phone.route('**/claim', claim => claims.push(claim));
    await button(phone, 'Accept').click();
  }
  await expect.poll(() => claims.length).toBe(2);
  await Promise.all(claims.map(claim => claim.continue()));
  await Promise.all(claims.map(claim => claim.request().response()));

  const { driverId } = await act(customer, 'getOrder', order);
  const [winner, loser] = driverId === drivers[0].id ? phones : phones.reverse();
  await expect(loser.getByRole('status').getByText('Taken by another driver')).toBeVisible();
  await expect(heading(loser, 'No orders right now')).toBeVisible();
  await expect(heading(winner, 'Active delivery')).toBeVisible();
  await expect(button(winner, 'Picked up')).toBeDisabled();
});

test('the driver sees cash, 430 and change 70, also after a restart with no signal', async ({
  server,
  openPhone,
}) => {
  await orderAt(server, 'ready', { subtotalCents: 40_000, cashPayWithCents: 50_000 });
  const phone = await openPhone(await onlineDriver(server), LOCATED);
  await expect(phone.getByText('Collect $430.00 cash · change $70')).toBeVisible();
  await button(phone, 'Accept').click();
  await expect(button(phone, 'Picked up')).toBeEnabled();
  expect(await phone.accessFaults()).toEqual([]);

  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('Hidalgo 214');
  await phone.set({ airplane: true });
  await phone.reload();
  await button(phone, 'See delivery').click();
  await expect(phone.getByRole('group', { name: 'Cash payment' })).toContainText(
    /Collect\$430\.00.*Change\$70\.00/,
  );
  await expect(phone.getByRole('group', { name: 'Deliver to' })).toContainText(
    /Hidalgo 214.*Portón verde/,
  );
  await expect(button(phone, 'Picked up')).toBeDisabled();
});

test('Active delivery draws the route line after a restart while offline', async ({
  server,
  openPhone,
}) => {
  const { driver, order } = await orderAt(server, 'picked_up');
  const phone = await openDelivery(openPhone, driver);
  await expect.poll(() => readSavedRoutes(phone)).toContain(order.id);
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('Hidalgo 214');

  await phone.set({ airplane: true });
  await phone.reload();
  await button(phone, 'See delivery').click();

  await expect(phone.getByTestId('map-line-route')).toBeVisible();
});

test("the saved route is deleted from the driver's phone when the order closes", async ({
  server,
  openPhone,
}) => {
  const { driver, order } = await orderAt(server, 'picked_up');
  const phone = await openDelivery(openPhone, driver);
  await expect.poll(() => readSavedRoutes(phone)).toContain(order.id);

  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });

  await expect.poll(() => readSavedRoutes(phone)).not.toContain(order.id);
});

for (const lost of ['request', 'answer']) {
  test(`Delivered as the link drops, losing the ${lost}, is delivered once`, async ({
    server,
    openPhone,
  }) => {
    const { driver, order } = await orderAt(server, 'picked_up');
    const phone = await openDelivery(openPhone, driver);
    async function dropLink(call) {
      await phone.set({ airplane: true });
      await (lost === 'answer' ? call.continue() : call.fulfill({ status: 502 }));
    }
    await phone.route('**/deliver', dropLink, { times: 1 });
    await button(phone, 'Delivered').click();
    await button(phone, 'Confirm delivery').click();
    await expect(phone.getByText('Delivery saved on your phone')).toBeVisible();

    await phone.reload();
    await server.advance(300);
    await phone.set({ airplane: false });
    await expect(phone.getByRole('group', { name: 'Today: $30' })).toBeVisible();
    await phone.getByRole('tab', { name: 'Delivery' }).click();
    await expect(heading(phone, `Order #${order.code} delivered!`)).toBeVisible();

    const history = await historyOf(server.ctx.db, order.id);
    expect(history.filter(({ move }) => move === 'deliver')).toHaveLength(1);
    expect(await driver.call('getEarnings')).toMatchObject({ cashHeldCents: 10_000 });
  });
}

test('cash that falls short needs a reason', async ({ server, openPhone }) => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  const phone = await openDelivery(openPhone, driver);
  await button(phone, 'Delivered').click();
  const collected = phone.getByRole('textbox', { name: 'Cash collected' });
  await collected.fill('200');
  await button(phone, 'Confirm delivery').click();
  await expect(phone.getByText('at most $130.00')).toBeVisible();

  await collected.fill('$ 80');
  await expect(phone.getByText('$50.00 is missing')).toBeVisible();
  await phone.getByRole('textbox', { name: '$50.00 short' }).fill('Billete falso');
  await button(phone, 'Confirm delivery').click();
  await expect(heading(phone, 'delivered!')).toBeVisible();
  expect((await act(customer, 'getOrder', order)).cashCollectedCents).toBe(8_000);
});

test('a released order returns to the offers', async ({ server, openPhone }) => {
  const { driver } = await orderAt(server, 'claimed');
  const phone = await openDelivery(openPhone, driver);
  await button(phone, 'Release order').click();
  await button(phone.getByRole('dialog'), 'Release order').click();
  await expect(heading(phone, '1 order nearby')).toBeVisible();

  await button(phone, 'Accept').click();
  await expect(button(phone, 'Picked up')).toBeEnabled();
});

test('nobody at the door starts only at the door, and ends with what to do next', async ({
  server,
  openPhone,
}) => {
  const { customer, driver } = await orderAt(server, 'picked_up');
  const phone = await openDelivery(openPhone, driver);
  await button(phone, 'Nobody at the door').click();
  await button(phone, 'Alert the customer').click();
  await expect(phone.getByText('within 150 m of the address')).toBeVisible();

  const position = beside(customer.address, 20);
  await phone.set({ position });
  await expect.poll(async () => (await driver.call('getDriver')).lat).toBeCloseTo(position.lat, 4);
  await button(phone, 'Alert the customer').click();
  await expect(phone.getByText('We alerted the customer')).toBeInViewport();

  await server.advance(3600);
  await expect(phone.getByText('Take it back to Taquería Doña Lupe')).toBeVisible();
});

test('a driver at the cash limit is told why an order is held back', async ({
  server,
  openPhone,
}) => {
  Object.assign(server.ctx.rules, NO_NEW_ACCOUNT_LIMITS);
  const { driver } = await orderAt(server, 'delivered', { subtotalCents: 295_000 });
  await orderAt(server, 'ready');
  const phone = await openPhone(driver, LOCATED);
  await expect(
    phone.getByText('You hold $2,950 for stores, and the limit is $3,000.'),
  ).toBeVisible();
  await expect(button(phone, 'Accept')).toHaveCount(0);
});
