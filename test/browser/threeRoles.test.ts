import { act, beside, customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { button, LOCATED, openDelivery } from './support/delivery';
import { expect, test } from './support/fixtures';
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
  await expect(home.getByRole('group', { name: 'Arrival time' })).toContainText(/2[1-6] min/);
});

test("acceptance 8: after Picked up, the customer's marker and line follow the driver's phone", async ({
  server,
  openPhone,
}) => {
  const { customer, driver, shop } = await orderAt(server, 'claimed');
  const [home, road] = await Promise.all([
    openTracking(openPhone, customer),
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
