import sharp from 'sharp';
import { act, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { callFromDelivery, callScreen, pressCallKey } from './support/call';
import { LOCATED } from './support/delivery';
import { expect, sizes, test } from './support/fixtures';
import { button } from './support/locators';
import { openMenuTab, productRow } from './support/menuEditor';

test('quick changes of search and filter do not crash the menu editor', async ({
  server,
  openPhone,
}) => {
  const products = Array.from({ length: 30 }, (_, index) => ({
    name: `Platillo ${index}`,
    priceCents: 5000,
    available: index > 0,
  }));
  const { owner } = await openStore(server, { products });
  const phone = await openPhone(owner);
  await openMenuTab(phone);
  await expect(productRow(phone, 'Platillo 1')).toBeVisible();
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  for (const search of ['Platillo 29', 'nada']) {
    await phone.getByRole('searchbox').fill(search);
    await phone.getByRole('searchbox').fill('');
    await phone.getByRole('radio', { name: 'Sold out' }).dispatchEvent('click');
    await phone.getByRole('radio', { name: 'All' }).dispatchEvent('click');
  }

  await expect(productRow(phone, 'Platillo 1')).toBeVisible();
});

test('past orders that fail to load offer a retry', async ({ server, openPhone }) => {
  const { customer, shop, order } = await orderAt(server, 'placed');
  await orderAt(server, 'placed', { customer, shop });
  await act(customer, 'cancelOrder', order);
  const phone = await openPhone(customer);
  const pastOrders = /\/orders\?.*state=past/;
  const json = { error: { code: 'not_found', message: 'The history is unavailable.' } };
  await phone.route(pastOrders, route => route.fulfill({ status: 404, json }));
  await phone.getByRole('tab', { name: /^Orders/ }).click();
  await expect(phone.getByText(json.error.message)).toBeVisible();

  await phone.unroute(pastOrders);
  await button(phone, 'Try again').click();

  await expect(phone.getByText(order.code)).toBeVisible();
});

test('a minimized call leaves the map usable, and can be restored', async ({
  server,
  openPhone,
}) => {
  const { driver } = await orderAt(server, 'picked_up');
  const phone = await openPhone(driver, { ...LOCATED, size: sizes.small });
  await callFromDelivery(phone, 'customer');
  await expect(callScreen(phone)).toContainText('Calling…');

  await pressCallKey(phone, 'Minimize the call');
  await expect(callScreen(phone)).toBeHidden();
  const bar = await button(phone, 'Return to the call').boundingBox();
  const title = await phone.getByRole('heading', { name: 'Active delivery' }).boundingBox();
  expect(title.y).toBeGreaterThanOrEqual(bar.y + bar.height);

  await button(phone, 'Return to the call').click();
  await expect(callScreen(phone)).toContainText('Calling…');
});

test("the Rate sheet gives way to another order's driver at the door", async ({
  server,
  openPhone,
}) => {
  const { customer, driver, shop, order } = await orderAt(server, 'picked_up');
  const phone = await openPhone(customer, { answers: { notifications: 'blocked' } });
  await phone.getByRole('tab', { name: /^Orders/ }).click();
  await phone.getByRole('button', { name: /^Track/ }).click();
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  const sheet = phone.getByRole('dialog');
  await expect(sheet).toBeVisible();

  const [other] = await Promise.all([
    orderAt(server, 'picked_up', { customer, driver, shop }),
    expect(sheet.getByRole('status')).toBeVisible(),
  ]);

  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', other.order);
  await expect(sheet).toBeHidden();
});

test('a transparent logo gets a white background', async ({ server, openPhone }) => {
  const { owner } = await openStore(server);
  const create = { width: 200, height: 200, channels: 4, background: '#0000' };
  const buffer = await sharp({ create }).png().toBuffer();
  const phone = await openPhone(owner);
  await button(phone, 'Store settings').click();
  await button(phone, 'Change logo').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Gallery').click();

  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });

  const getLogoUrl = async () => (await owner.call('getOwnStore')).logoUrl;
  await expect.poll(getLogoUrl).not.toBeNull();
  const response = await fetch(server.url + (await getLogoUrl()));
  const pixels = await sharp(await response.arrayBuffer())
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});
