import { operator } from '../support/operator';
import { act, beside, orderAt } from '../support/orders';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { openTracking } from './support/tracking';

test('the driver gets the corrected address, opens Maps, and is asked when far from the pin', async ({
  server,
  openPhone,
}) => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  const { lat, lng } = customer.address;
  const driverPhone = await openPhone(driver, {
    ...LOCATED,
    position: beside(customer.address, 400),
  });
  await button(driverPhone, 'See delivery').click();
  const customerPhone = await openTracking(openPhone, customer);

  await button(customerPhone, 'Correct the address').click();
  await customerPhone.getByRole('dialog').locator('textarea').fill('Portón azul');
  await button(customerPhone, 'Save correction').click();
  await expect(driverPhone.getByText('Portón azul')).toBeVisible();
  await expect(driverPhone.getByText('Corrected address')).toBeVisible();

  await button(driverPhone, 'Open in Maps').click();
  await expect
    .poll(async () => (await driverPhone.read()).openedUrls)
    .toEqual([`geo:${lat},${lng}`]);

  await button(driverPhone, 'Delivered').click();
  await expect(driverPhone.getByText('You are 400 m from the pin')).toBeVisible();
  await button(driverPhone, 'Confirm delivery').click();
  await expect(button(customerPhone, 'Correct the address')).toBeHidden();
  expect(await operator(server, 'order', order.code)).toMatchObject({
    deliveredMetersFromPin: 400,
  });
});

test('a correction whose response is lost closes as saved', async ({ server, openPhone }) => {
  const { customer, order } = await orderAt(server, 'picked_up');
  const phone = await openTracking(openPhone, customer);
  await phone.route(`**/orders/${order.id}/address`, async route => {
    await route.fetch();
    await route.fulfill({ status: 502 });
  });

  await button(phone, 'Correct the address').click();
  await phone.getByRole('dialog').locator('textarea').fill('Portón azul');
  await button(phone, 'Save correction').click();

  await expect(phone.getByRole('dialog')).toBeHidden();
  expect((await act(customer, 'getOrder', order)).addressSnapshot.reference).toBe('Portón azul');
});
