import { act, orderAt } from '../support/orders';
import { LOCATED, openDelivery } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { FUTURE_VALUE, simulateNewerServer } from './support/newerServer';

const ANDROID_URL = 'https://huacal.example/app';

test.use({ serverOptions: { appUrls: { android: ANDROID_URL } } });

const getUpdateHeading = phone => phone.getByRole('heading', { name: 'Update Huacal' });

test('a Delivered queued by an outdated app is sent after the update', async ({
  server,
  openPhone,
}) => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  const fetchStatus = async () => (await act(customer, 'getOrder', order)).status;
  const phone = await openDelivery(openPhone, driver);
  await phone.context().route(ANDROID_URL, route => route.fulfill({ body: '' }));
  await phone.route('**/deliver', route => {
    server.ctx.rules.minimumAppBuild = 2;
    return route.continue();
  });

  await button(phone, 'Delivered').click();
  await button(phone, 'Confirm delivery').click();
  await expect(getUpdateHeading(phone)).toBeVisible();
  await phone.reload();
  await button(phone, 'Update').click();
  await expect.poll(async () => (await phone.read()).openedUrls).toEqual([ANDROID_URL]);
  expect(await fetchStatus()).toBe('picked_up');

  await phone.set({ appBuild: 2 });
  await phone.reload();
  await expect.poll(fetchStatus).toBe('delivered');
  await expect(phone.getByRole('tab', { name: 'Earnings' })).toBeVisible();
});

test('the update screen closes when the operator lowers the minimum', async ({
  server,
  openPhone,
}) => {
  const { customer } = await orderAt(server, 'placed');
  server.ctx.rules.minimumAppBuild = 2;
  const phone = await openPhone(customer);
  await expect(getUpdateHeading(phone)).toBeVisible();

  server.ctx.rules.minimumAppBuild = 1;

  await expect(phone.getByRole('tab', { name: /^Orders/ })).toBeVisible();
});

test('every role sees an order whose values come from a newer server', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, driver, order } = await orderAt(server, 'picked_up');
  async function openOutdatedPhone(user, options) {
    const phone = await openPhone(user, options);
    await simulateNewerServer(phone);
    return phone;
  }

  const customerPhone = await openOutdatedPhone(customer);
  await customerPhone.getByRole('tab', { name: /^Orders/ }).click();
  await button(customerPhone, 'Track').click();
  await expect(customerPhone.getByText('Your order changed')).toBeVisible();
  const storePhone = await openOutdatedPhone(owner);
  const driverPhone = await openOutdatedPhone(driver, LOCATED);
  await button(driverPhone, 'See delivery').click();

  for (const phone of [customerPhone, storePhone, driverPhone]) {
    await expect(phone.getByText(order.code).filter({ visible: true }).first()).toBeVisible();
    await expect(phone.locator('body')).not.toContainText(FUTURE_VALUE);
    await phone.unrouteAll({ behavior: 'ignoreErrors' });
  }
});
