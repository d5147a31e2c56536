import { operator } from '../support/operator';
import { act, onlineDriver, orderAt } from '../support/orders';
import { openDelivery } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

/** A driver's phone that holds an unsent Delivered. */
async function deliverOffline(server, openPhone) {
  const { driver, order } = await orderAt(server, 'picked_up');
  const phone = await openDelivery(openPhone, driver);
  await button(phone, 'Delivered').click();
  await phone.set({ airplane: true });
  await button(phone, 'Confirm delivery').click();
  await expect(phone.getByText('Delivery saved on your phone')).toBeVisible();
  return { phone, order };
}

test('a Delivered that the server rejects stays on screen with its cash', async ({
  server,
  openPhone,
}) => {
  const { phone, order } = await deliverOffline(server, openPhone);
  const otherDriver = await onlineDriver(server);
  await operator(server, 'reassign', order.code, otherDriver.id);
  await act(otherDriver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });

  await phone.set({ airplane: false });

  const banner = phone.getByRole('alert').filter({ hasText: 'The $130.00 you collected' });
  await expect(banner).toContainText(`Delivery #${order.code} was not recorded`);
});

test('signing out offline warns of an unsent Delivered, then says what is pending', async ({
  server,
  openPhone,
}) => {
  const { phone, order } = await deliverOffline(server, openPhone);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await button(phone, 'Sign out').click();
  const dialog = phone.getByRole('dialog');
  await expect(dialog).toContainText(`Delivery #${order.code} has not been recorded`);

  await button(dialog, 'Sign out').click();

  const pending = phone.getByText('finish signing out');
  await expect(pending).toBeVisible();
  await phone.set({ airplane: false });
  await expect(pending).toBeHidden();
});

test('an unsent Delivered stays in view when the next stop takes its place', async ({
  server,
  openPhone,
}) => {
  const { shop, customer, driver, order: first } = await orderAt(server, 'claimed');
  await orderAt(server, 'picked_up', { shop, customer, driver });
  await act(driver, 'pickUpOrder', first);
  const phone = await openDelivery(openPhone, driver);
  await button(phone, 'Delivered').click();
  await phone.set({ airplane: true });

  await button(phone, 'Confirm delivery').click();

  await expect(phone.getByText(/^#\w+ · Delivery saved on your phone/)).toBeInViewport();
});
