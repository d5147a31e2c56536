import { customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { LOCATED, openDelivery } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { openTracking, step } from './support/tracking';

test('acceptance 6: accepting with 20 min shows Accepted, Preparing and an ETA to the customer', async ({
  server,
  openPhone,
}) => {
  const { customer, owner } = await orderAt(server, 'placed');
  const [home, kitchen] = await Promise.all([openTracking(openPhone, customer), openPhone(owner)]);
  await expect(step(home, 'Accepted, pending')).toBeVisible();

  await button(kitchen, 'Accept · 20 min').click();

  await expect(step(home, /^Accepted, \d/)).toBeVisible();
  await expect(step(home, /^Preparing, \d/)).toBeVisible();
  await expect(home.getByRole('group', { name: 'Arrival time' })).toContainText(/2[1-6]\+ min/);
});

test("acceptance 8: after Picked up, the customer's marker and line follow the driver's phone", async ({
  server,
  openPhone,
}) => {
  const { customer, driver, shop } = await orderAt(server, 'claimed');
  const [home, road] = await Promise.all([
    openTracking(openPhone, customer, { reducedMotion: 'no-preference' }),
    openDelivery(openPhone, driver),
  ]);
  await button(road, 'Picked up').click();
  await expect(home.getByText(/from you/)).toBeVisible();

  // Both are measured against the fixed pins, so that a camera move alone cannot pass.
  const centreOf = async name => {
    const { x, y, width, height } = await home.getByRole('img', { name }).boundingBox();
    return [x + width / 2, y + height / 2];
  };
  async function fromDoor(name) {
    const [[x, y], [doorX, doorY]] = await Promise.all(
      [name, 'Delivery address on the map'].map(centreOf),
    );
    return Math.hypot(x - doorX, y - doorY);
  }
  const marker = async () =>
    (await fromDoor('Driver on the map')) / (await fromDoor('Store on the map'));
  const line = async () =>
    (await home.getByTestId('map-line-route').evaluate(path => path.getTotalLength())) /
    (await fromDoor('Store on the map'));
  await expect.poll(marker).toBeGreaterThan(0.9);
  await expect.poll(line).toBeGreaterThan(0.9);

  const way = server.ctx.town.quickestTrip(shop.store, customer.address).line;
  await road.set({ position: way.at(-3) });
  await expect.poll(marker).toBeLessThan(0.5);
  await expect.poll(line).toBeLessThan(0.5);
});

test('one cash order goes from the menu to its rating, on three phones', async ({
  server,
  openPhone,
}) => {
  const [shop, customer] = [await openStore(server), await customerWithAddress(server)];
  const [home, kitchen, road] = await Promise.all([
    openPhone(customer),
    openPhone(shop.owner),
    openPhone(await onlineDriver(server), LOCATED),
  ]);

  await home.getByRole('button', { name: shop.store.name }).click();
  await home.getByRole('button', { name: /^Add.*Tacos al pastor/ }).click();
  await home.getByRole('button', { name: 'View cart' }).click();
  await home.getByRole('button', { name: 'Continue' }).click();
  await home.getByRole('radio', { name: '$10', exact: true }).click();
  await home.getByRole('textbox', { name: 'Pay with' }).fill('200');
  await home.getByRole('button', { name: /Place order/ }).click();
  await expect(step(home, 'Accepted, pending')).toBeVisible();

  await button(kitchen, 'Accept · 20 min').click();
  await button(road, 'Accept').click();
  await expect(home.getByText('Beto Ramírez')).toBeVisible();
  await button(kitchen, 'Mark ready').click();
  await button(road, 'Picked up').click();
  await expect(step(home, /^On its way, \d/)).toBeVisible();

  await button(road, 'Delivered').click();
  await expect(road.getByRole('dialog')).toContainText(/Collect\$90\.00.*Change\$110\.00/);
  await button(road, 'Confirm delivery').click();
  await expect(road.getByText('You earned $40.00. $50.00 of the cash belongs to')).toBeVisible();
  await button(road, 'See orders').click();
  await expect(road.getByRole('group', { name: 'Cash held: $50' })).toBeVisible();
  await expect(kitchen.getByText('No new orders')).toBeVisible();

  await home.getByRole('radio', { name: '5 stars' }).click();
  await button(home, 'Send rating').click();
  await expect
    .poll(async () => (await customer.call('listOrders')).items)
    .toMatchObject([{ paymentStatus: 'cash_collected', totalCents: 9_000, rating: { stars: 5 } }]);
});
