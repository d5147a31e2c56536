import { act, beside, customerWithAddress, orderAt, placeOrder } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { openTracking, step } from './support/tracking';

const arrival = phone => phone.getByRole('group', { name: 'Arrival time' });
const standing = (phone, words) => phone.getByRole('status').filter({ hasText: words });

test('a phone in Tijuana shows town time everywhere', async ({ server, openPhone }) => {
  server.clock.set('2027-03-09T19:38:00Z');
  const { customer, owner, order } = await orderAt(server, 'placed');
  const phone = await openPhone(customer, { timeZone: 'America/Tijuana' });
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await expect(phone.getByRole('group', { name: `Order ${order.code}` })).toContainText(
    'Mar 9, 13:38',
  );

  await button(phone, 'Track').click();
  await expect(step(phone, 'Order placed, 13:38')).toBeVisible();
  await expect(standing(phone, 'no answer by 13:48')).toBeVisible();

  await act(owner, 'rejectOrder', order, { reason: 'Out of gas' });
  await expect(standing(phone, 'The store rejected it')).toContainText('Out of gas');
  await button(phone, 'See receipt').click();
  await button(phone, 'Share receipt').click();
  await expect
    .poll(async () => (await phone.read()).shared[0]?.text)
    .toContain('Mar 9, 2027, 13:38');
});

test('a placed order can be cancelled', async ({ server, openPhone }) => {
  const { customer, order } = await orderAt(server, 'placed');
  const phone = await openTracking(openPhone, customer);
  await button(phone, 'Cancel order').click();
  await button(phone, 'Yes, cancel').click();

  await expect(standing(phone, 'Order cancelled')).toContainText('You cancelled it.');
  expect((await act(customer, 'getOrder', order)).status).toBe('cancelled');
  await button(phone, 'See stores').click();
  await expect(phone.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('accepting takes Cancel away, fills the timeline and gives an ETA that follows the store', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const phone = await openTracking(openPhone, customer);
  await button(phone, 'Cancel order').click();

  await act(owner, 'acceptOrder', order, { prepMinutes: 20 });
  await expect(step(phone, /^Accepted, \d/)).toBeVisible();
  await expect(step(phone, /^Preparing, \d/)).toBeVisible();
  await expect(phone.getByRole('button', { name: /cancel/i })).toHaveCount(0);
  await expect(arrival(phone).getByText(/^2\d\+ min$/)).toBeVisible();
  await expect(arrival(phone)).toContainText(/at the earliest.*Finding a driver/);

  await act(owner, 'extendOrder', order, {});
  await expect(arrival(phone).getByText(/^3\d\+ min$/)).toBeVisible();

  await server.advance(40 * 60);
  await expect(arrival(phone)).toContainText('Running late');
});

test('the distance follows the driver, and a silent driver’s marker shows its age', async ({
  server,
  openPhone,
}) => {
  const { customer, driver } = await orderAt(server, 'picked_up');
  const phone = await openTracking(openPhone, customer);
  await expect(arrival(phone)).toContainText(/\d km from you/);
  expect(await phone.accessFaults()).toEqual([]);

  await server.advance(180);
  await expect(arrival(phone)).toContainText('3 min ago');
  await expect(arrival(phone)).toContainText('No signal from the driverNo estimate');

  const routeLine = phone.getByTestId('map-line-route');
  const drawnBefore = await routeLine.getAttribute('d');
  await driver.moveTo(beside(customer.address, -100));
  await expect(routeLine).not.toHaveAttribute('d', drawnBefore);
  await expect(phone.getByRole('img', { name: 'Driver on the map' })).toBeInViewport();
  await expect(arrival(phone)).toContainText(/Live\d+ m from you/);
});

test('answering a driver at the door stops the cancellation', async ({ server, openPhone }) => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  const phone = await openTracking(openPhone, customer);
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);

  await expect(phone.getByRole('alert')).toContainText('Your driver is at the door');
  await button(phone, 'I’m coming').click();
  await expect(button(phone, 'I’m coming')).toBeHidden();
  await server.advance(660);
  expect((await act(customer, 'getOrder', order)).status).toBe('picked_up');
});

test('delivery leads to the Rate sheet, whose stars are labelled and thumb-sized', async ({
  server,
  openPhone,
}) => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  const phone = await openTracking(openPhone, customer);
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });

  await expect(button(phone, 'Send rating')).toBeDisabled();
  const fourStars = phone.getByRole('radio', { name: '4 stars' });
  await fourStars.click();
  const { width, height } = await fourStars.boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await phone.getByRole('textbox', { name: 'Comment' }).fill('Llegó calientito');
  expect(await phone.accessFaults()).toEqual([]);
  await button(phone, 'Send rating').click();

  await expect(phone.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  expect((await act(customer, 'getOrder', order)).rating).toEqual({
    stars: 4,
    comment: 'Llegó calientito',
  });
});

test('a receipt adds up, is shared without the address, and can be ordered again', async ({
  server,
  openPhone,
}) => {
  const { customer, order } = await orderAt(server, 'delivered', { tipCents: 1_000 });
  const phone = await openPhone(customer);
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await button(phone, 'See receipt').click();
  await expect(phone.getByRole('group', { name: 'Total: $140.00' })).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);

  await button(phone, 'Share receipt').click();
  await expect.poll(async () => (await phone.read()).shared).toHaveLength(1);
  const [{ text }] = (await phone.read()).shared;
  expect(text).toContain(`#${order.code}`);
  expect(text).toContain('2× Tacos al pastor: $100.00');
  expect(text).toContain('Total: $140.00 (Cash)');
  expect(text).not.toContain(customer.address.text);

  await button(phone, 'Order again').click();
  await expect(phone.getByRole('heading', { name: /cart/i })).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Total: $130.00' })).toBeVisible();
});

test('Orders starts empty, and pages back to the oldest order', async ({ server, openPhone }) => {
  const [customer, shop] = await Promise.all([customerWithAddress(server), openStore(server)]);
  const phone = await openPhone(customer);
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await expect(phone.getByRole('heading', { name: 'No orders yet' })).toBeVisible();

  const codes = [];
  while (codes.length < 32) {
    codes.push(
      (
        await act(shop.owner, 'rejectOrder', await placeOrder(customer, shop), {
          reason: 'Sin gas',
        })
      ).code,
    );
  }
  const card = code => phone.getByRole('group', { name: `Order ${code}` });
  await expect(card(codes.at(-1))).toBeInViewport();
  await card(codes.at(-1)).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 4_000);
    await expect(card(codes[0])).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
