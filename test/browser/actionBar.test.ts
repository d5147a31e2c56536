import { textsTo } from '../support/notices';
import { operator } from '../support/operator';
import { act, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { openDelivery } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button, tab } from './support/locators';

const NOTIFICATIONS_REFUSED = { answers: { notifications: 'blocked' } };

/** Resolves once the app has handled the notification of `kind`, and returns its id. */
async function waitUntilShown(phone, user, kind) {
  const { id } = (await user.call('listMissedNotices')).items.find(item => item.kind === kind);
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain(id);
  return id;
}

test('the door alert outlasts a restart, and is acknowledged only once it is answered', async ({
  server,
  openPhone,
}) => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  const phone = await openPhone(customer, NOTIFICATIONS_REFUSED);
  const acknowledgedIds = [];
  phone.on('request', request => {
    if (request.url().endsWith('/notices/acknowledge')) {
      acknowledgedIds.push(...request.postDataJSON().ids);
    }
  });
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);
  const id = await waitUntilShown(phone, customer, 'nobody_at_door');

  await phone.reload();
  await button(phone, 'Your driver is waiting outside').click();
  await expect(button(phone, 'I’m coming')).toBeVisible();
  expect(acknowledgedIds).not.toContain(id);

  await button(phone, 'I’m coming').click();
  await expect.poll(() => acknowledgedIds).toContain(id);
});

test('an owner in the customer role gets a bar for a new order, and still the SMS', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const phone = await openPhone(shop.owner, NOTIFICATIONS_REFUSED);
  await tab(phone, 'Profile').click();
  await tab(phone, 'Customer').click();
  const { order } = await orderAt(server, 'placed', { shop });
  await waitUntilShown(phone, shop.owner, 'order_placed');
  await expect(button(phone, 'Your store has a new order')).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);

  await server.advance(61);
  expect(JSON.stringify(textsTo(server, shop.owner.phone))).toContain(order.code);

  await button(phone, 'Your store has a new order').click();
  await phone.getByRole('button', { name: /^Accept/ }).click();
  await tab(phone, 'Profile').click();
  await expect(button(phone, 'Your store has a new order')).toBeHidden();
});

test('with notifications refused, a rejection stays until its order is opened', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const phone = await openPhone(customer, NOTIFICATIONS_REFUSED);
  await act(owner, 'rejectOrder', order, { reason: 'Out of gas' });
  const bar = phone.getByRole('button', { name: order.code });

  await bar.click();
  await expect(phone.getByText('Out of gas')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(tab(phone, 'Home')).toBeVisible();
  await expect(bar).toBeHidden();
});

test('with notifications refused, a reassignment stays until the driver opens it', async ({
  server,
  openPhone,
}) => {
  const { driver, order } = await orderAt(server, 'picked_up');
  const nextDriver = await onlineDriver(server);
  const phone = await openPhone(driver, NOTIFICATIONS_REFUSED);
  await tab(phone, 'Profile').click();
  await operator(server, 'reassign', order.code, nextDriver.id);
  const bar = phone.getByRole('button', { name: 'Order reassigned' });

  await bar.click();

  await expect(phone.getByRole('tab', { name: 'Delivery', selected: true })).toBeVisible();
  await expect(bar).toBeHidden();
});

test('a newly approved owner is not interrupted, and next opens on the dashboard', async ({
  server,
  openPhone,
}) => {
  const { owner, store } = await openStore(server, { approved: false });
  const phone = await openPhone(owner);
  await expect(tab(phone, 'Home')).toBeVisible();

  await operator(server, 'approve-store', store.id);
  await expect(button(phone, 'Your store is ready for you')).toBeVisible();
  await phone.reload();
  await expect(phone.getByRole('tab', { name: /^New/ })).toBeVisible();
});

test('Orders marks an order that has unread messages', async ({ server, openPhone }) => {
  const { customer, owner, order } = await orderAt(server, 'preparing');
  const phone = await openPhone(customer);
  await phone.getByRole('tab', { name: /^Orders/ }).click();

  await act(owner, 'sendMessage', order, { body: 'Green or red salsa?' });
  await button(phone, 'Chat, 1 unread').click();
  await expect(phone.getByText('Green or red salsa?')).toBeVisible();
});

test('Active delivery warns while GPS is lost', async ({ server, openPhone }) => {
  const { driver } = await orderAt(server, 'picked_up');
  const phone = await openDelivery(openPhone, driver);
  const warning = phone.getByRole('status').filter({ hasText: 'No GPS signal' });

  await phone.set({ position: null });
  await expect(warning).toBeVisible();
  await phone.set({ position: server.ctx.town.center });
  await expect(warning).toBeHidden();
});
