import { earningsOf } from '../support/money';
import { operator } from '../support/operator';
import { act, onlineDriver, orderAt } from '../support/orders';
import { LOCATED, openDelivery } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { openTracking } from './support/tracking';

const getVisibleText = (phone, text) => phone.getByText(text).filter({ visible: true });

async function openAtDoor(server, openPhone) {
  const fixture = await orderAt(server, 'picked_up', { subtotalCents: 20_000, tipCents: 1_000 });
  const { lat, lng } = fixture.customer.address;
  await fixture.driver.moveTo({ lat, lng });
  const phone = await openPhone(fixture.driver, { ...LOCATED, position: { lat, lng } });
  await phone.getByRole('tab', { name: 'Delivery' }).click();
  return { ...fixture, phone };
}

test('a store cancels an accepted order that it cannot prepare', async ({ server, openPhone }) => {
  const { owner } = await orderAt(server, 'preparing');
  const phone = await openPhone(owner);

  await button(phone, 'Change or cancel').click();
  await button(phone, 'I cannot prepare it').click();
  await phone.getByText('An item ran out').click();
  await button(phone, 'Cancel order').click();

  await expect(phone.getByRole('alert')).toContainText('could not prepare it. “An item ran out”');
});

test('a customer stops waiting for a driver who does not come', async ({ server, openPhone }) => {
  const { customer } = await orderAt(server, 'ready');
  await server.advance(35 * 60);
  const phone = await openTracking(openPhone, customer);

  await button(phone, 'Stop waiting').click();
  await button(phone, 'Yes, cancel').click();

  await expect(phone.getByText('You cancelled it because there was no driver.')).toBeVisible();
});

test('a report that they will not pay leads to a return, and to its fee', async ({
  server,
  openPhone,
}) => {
  const { owner, phone } = await openAtDoor(server, openPhone);
  const storePhone = await openPhone(owner);

  await button(phone, 'Report a problem').click();
  await phone.getByRole('dialog').getByText('They will not pay').click();
  await button(phone, 'Cancel and take it back').click();
  await button(phone, 'Handed back').click();
  await button(phone, 'Yes, it does').click();
  await expect(storePhone.getByText('The driver says it is back with you.')).toBeVisible();
  await button(storePhone, 'I have it back').click();
  await button(storePhone, 'Yes, I do').click();

  await expect(storePhone.getByText(/^#\w+ is back at your store$/)).toBeVisible();
  await expect(
    getVisibleText(phone, 'We added $30.00 to your balance for the trip.').last(),
  ).toBeVisible();
});

test('cash confirmed as the signal drops is booked though the door timer cancelled the order', async ({
  server,
  openPhone,
}) => {
  const { driver, order, phone } = await openAtDoor(server, openPhone);
  await act(driver, 'reportNobodyAtDoor', order);
  await expect(phone.getByText('We alerted the customer')).toBeVisible();
  await button(phone, 'Delivered').click();
  await phone.set({ airplane: true });
  await button(phone, 'Confirm delivery').click();
  await expect(phone.getByText('Delivery saved on your phone')).toBeVisible();
  await server.advance(61 * 60);

  await phone.set({ airplane: false });
  await expect(getVisibleText(phone, 'Keep the $240.00 you collected safe.').last()).toBeVisible();
  await operator(server, 'book-delivery', order.code, '--reason', 'The customer confirmed it');

  await expect(phone.getByRole('heading', { name: 'delivered!' })).toBeVisible();
  expect(await earningsOf(driver)).toMatchObject({ weekCents: 4_000, cashHeldCents: 20_000 });
});

test('both drivers are told how the bag changes hands', async ({ server, openPhone }) => {
  const { order, phone } = await openAtDoor(server, openPhone);
  const newDriver = await onlineDriver(server, { name: 'Rosa Cruz' });
  await operator(server, 'reassign', order.code, newDriver.id);
  const banner = phone.getByRole('status').filter({ hasText: order.code });
  await expect(banner).toContainText('give it to Rosa Cruz');

  const newPhone = await openDelivery(openPhone, newDriver);
  await expect(newPhone.getByRole('group', { name: 'Collect from Beto Ramírez' })).toBeVisible();
  await button(newPhone, 'Picked up').click();

  await expect(button(newPhone, 'Delivered')).toBeVisible();
  await expect(banner).toContainText('The other driver has it now.');
});

test('phones that start after an automatic release read its cause', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, driver } = await orderAt(server, 'claimed');
  await server.advance(601);

  const [driverPhone, ...otherPhones] = await Promise.all([
    openPhone(driver, LOCATED),
    openPhone(owner),
    openTracking(openPhone, customer),
  ]);

  await expect(driverPhone.getByText('Your phone stopped sending your location')).toBeVisible();
  for (const phone of otherPhones) {
    await expect(phone.getByText('We lost the driver’s signal.')).toBeVisible();
  }
});
