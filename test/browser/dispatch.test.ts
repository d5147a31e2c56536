import { cancelAsOperator } from '@huacal/server/fulfillment/operator';
import { act, beside, customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { LOCATED, openDelivery, readSavedRoutes } from './support/delivery';
import { expect, sizes, test } from './support/fixtures';
import { button } from './support/locators';
import { checkOut, storeCard } from './support/shopping';
import { openTracking } from './support/tracking';

/** Three orders at `stage` from two stores. Their doors lie along one road, nearest first. */
async function createOrders(server, stage, driver) {
  const { center } = server.ctx.town;
  const taqueria = await openStore(server);
  const bakery = await openStore(server, { name: 'Panadería La Espiga', ...beside(center, 200) });
  const carts = [
    ['Ana Cruz', 700, { shop: taqueria, subtotalCents: 20_000, cashPayWithCents: 50_000 }],
    [
      'Luis Mora',
      1_100,
      { shop: taqueria, subtotalCents: 15_000, paymentMethod: 'card', tipCents: 1_500 },
    ],
    [
      'Eva Soto',
      1_500,
      { shop: bakery, subtotalCents: 8_500, cashPayWithCents: 20_000, tipCents: 500 },
    ],
  ];
  const fixtures = [];
  for (const [name, northMeters, cart] of carts) {
    const customer = await customerWithAddress(server, { name, at: beside(center, northMeters) });
    fixtures.push(await orderAt(server, stage, { customer, driver, ...cart }));
  }
  return fixtures;
}

const getOffer = (phone, { order }) => phone.getByRole('group', { name: `Order ${order.code}` });
const getDoor = (phone, { customer }) =>
  phone.getByRole('group', { name: `Deliver to ${customer.name}` });

async function expectFigures(phone, [ana, luis, eva]) {
  await expect(getDoor(phone, ana)).toContainText(ana.order.code);
  await expect(getDoor(phone, ana)).toContainText('Collect$230.00Pays with$500.00Change$270.00');
  await expect(getDoor(phone, luis)).toContainText(luis.order.code);
  await expect(getDoor(phone, luis)).toContainText('Pays by card. Collect nothing.');
  await expect(getDoor(phone, eva)).toContainText(eva.order.code);
  await expect(getDoor(phone, eva)).toContainText('Collect$120.00Pays with$200.00Change$80.00');
}

test('one driver carries three orders from two stores, with every figure right', async ({
  server,
  openPhone,
}) => {
  const driver = await onlineDriver(server);
  const fixtures = await createOrders(server, 'ready');
  const [ana, luis, eva] = fixtures;
  const phone = await openPhone(driver, { ...LOCATED, size: sizes.small });
  await expect(phone.getByText('Recommended for you')).toBeVisible();
  const tabBar = await phone.getByRole('tab', { name: 'Delivery' }).boundingBox();
  for (const fixture of fixtures) {
    const { y, height } = await getOffer(phone, fixture).boundingBox();
    expect(y + height).toBeLessThanOrEqual(tabBar.y);
  }

  for (const fixture of fixtures) {
    await phone.getByRole('tab').first().click();
    await button(getOffer(phone, fixture), 'Accept').click();
    await expect(getDoor(phone, fixture)).toBeVisible();
  }
  await expect(phone.getByText('3 orders · 6 stops')).toBeVisible();
  await expectFigures(phone, fixtures);
  expect(await phone.accessFaults()).toEqual([]);

  const pickups = phone.getByRole('group', { name: 'Pick up at' });
  for (const remainingCount of [2, 1, 0]) {
    const [code] = (await pickups.first().getAttribute('aria-label')).match(/#\w+/);
    await button(phone, 'Picked up').click();
    await expect(phone.getByText(`Do you have order ${code}?`)).toBeVisible();
    await button(phone, 'Yes, I have it').click();
    await expect(phone.getByRole('dialog')).toHaveCount(0);
    await expect(pickups).toHaveCount(remainingCount);
  }
  for (const fixture of fixtures) {
    const { lat, lng } = fixture.customer.address;
    await phone.set({ position: { lat, lng } });
    await driver.moveTo({ lat, lng });
    await button(phone, 'Delivered').click();
    await expect(phone.getByRole('dialog')).toContainText(fixture.order.code);
    await button(phone, 'Confirm delivery').click();
    await expect(getDoor(phone, fixture)).toBeHidden();
  }

  await expect(
    phone.getByText('You earned $30.00. $200.00 of the cash belongs to Taq'),
  ).toBeVisible();
  await expect(phone.getByText('You earned $45.00.', { exact: true })).toBeVisible();
  await expect(
    phone.getByText('You earned $35.00. $85.00 of the cash belongs to Pan'),
  ).toBeVisible();
  await button(phone, 'See orders').click();
  await expect(phone.getByRole('group', { name: 'Today: $110' })).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Cash held: $285' })).toBeVisible();
  const readOrder = ({ customer, order }) => act(customer, 'getOrder', order);
  expect(await readOrder(ana)).toMatchObject({ cashCollectedCents: 23_000 });
  expect(await readOrder(eva)).toMatchObject({ cashCollectedCents: 12_000 });
  await expect
    .poll(() => readOrder(luis))
    .toMatchObject({ paymentStatus: 'captured', totalCents: 19_500 });
});

test('the stops, their figures and their routes survive a restart with no signal', async ({
  server,
  openPhone,
}) => {
  const driver = await onlineDriver(server);
  const fixtures = await createOrders(server, 'claimed', driver);
  const { order } = fixtures[2];
  const phone = await openDelivery(openPhone, driver);
  const readStorage = async () => JSON.stringify(await phone.stored());
  await expect.poll(readStorage).toContain('Eva Soto');
  await expect.poll(() => readSavedRoutes(phone)).toContain(order.id);

  await phone.set({ airplane: true });
  await phone.reload();
  await button(phone, 'See delivery').click();
  await button(phone, `Do this stop now: #${order.code}`).click();

  await expectFigures(phone, fixtures);
  await expect(phone.getByRole('group', { name: 'Pick up at' }).first()).toContainText(order.code);
  await expect(phone.getByTestId('map-line-route')).toBeVisible();
});

test('a cancellation of one of several orders stays above the other stops', async ({
  server,
  openPhone,
}) => {
  const driver = await onlineDriver(server);
  const [{ order }] = await createOrders(server, 'claimed', driver);
  const phone = await openDelivery(openPhone, driver);

  await server.ctx.db.transaction(tx => cancelAsOperator(server.ctx, tx, order.id, 'Sin gas'));

  // The covered Available tab has the same banner, which only a role locator skips.
  const banner = phone.getByRole('alert').getByText(`Order #${order.code} was cancelled`);
  await expect(banner).toBeInViewport();
  await expect(phone.getByText('2 orders · 4 stops')).toBeVisible();
});

test('Home and Checkout say that no driver is online, and ordering stays possible', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  const phone = await openPhone(await customerWithAddress(server));
  const warning = phone.getByText('No driver is online').filter({ visible: true });
  await expect(storeCard(phone)).toContainText('No drivers');
  await expect(storeCard(phone)).not.toContainText(/\d min/);
  await expect(warning).toHaveCount(1);

  await checkOut(phone);

  await expect(phone.getByRole('button', { name: 'Place order' })).toBeEnabled();
  await expect(warning).toHaveCount(1);
});

test('Tracking says that the driver has a stop first, and that a late order is late', async ({
  server,
  openPhone,
}) => {
  const driver = await onlineDriver(server);
  const fixtures = await createOrders(server, 'claimed', driver);
  for (const { order } of fixtures) {
    await act(driver, 'pickUpOrder', order);
  }
  const phone = await openTracking(openPhone, fixtures[1].customer);
  const arrival = phone.getByRole('group', { name: 'Arrival time' });
  await expect(arrival).toContainText('Has a stop first');
  await expect(phone.getByTestId('map-line-route')).toBeHidden();

  await server.advance(60 * 60);
  await driver.moveTo(server.ctx.town.center);

  await expect(arrival).toContainText(/\d minRunning late/);
});
