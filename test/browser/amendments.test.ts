import { addProduct, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { openTracking } from './support/tracking';

/** Tacos 2 × $50 and 500 g of cheese at $120 a kilo, on the store's and the customer's phones. */
async function openOrder(server, openPhone) {
  const shop = await openStore(server);
  const cheese = await addProduct(shop, { name: 'Quesillo', priceCents: 12_000, soldBy: 'weight' });
  await addProduct(shop, { name: 'Tacos de suadero', priceCents: 6_000 });
  const lines = [
    { product: shop.products[0], qty: 2 },
    { product: cheese, grams: 500 },
  ];
  const { customer } = await orderAt(server, 'preparing', { shop, lines });
  const storePhone = await openPhone(shop.owner);
  await storePhone.getByRole('tab', { name: /^Preparing/ }).click();
  async function editLine(name) {
    await button(storePhone, 'Change or cancel').click();
    await storePhone.getByRole('button', { name: `Change ${name}` }).click();
  }
  return { shop, storePhone, editLine, customerPhone: await openTracking(openPhone, customer) };
}

test('a replacement holds Ready until the customer accepts, and marks the product sold out', async ({
  server,
  openPhone,
}) => {
  const { shop, storePhone, editLine, customerPhone } = await openOrder(server, openPhone);

  await editLine('Tacos al pastor');
  await storePhone.getByRole('tab', { name: 'Replace' }).click();
  await storePhone.getByRole('button', { name: 'Tacos de suadero' }).click();
  await storePhone.getByRole('switch', { name: 'Mark as sold out' }).click();
  await button(storePhone, 'Offer to the customer').click();
  await expect(button(storePhone, 'Mark ready')).toBeDisabled();
  await expect(
    customerPhone.getByText(/offers 2×\sTacos de suadero .* for \$100\.00/),
  ).toBeVisible();
  await button(customerPhone, 'Accept').click();

  await expect(button(storePhone, 'Mark ready')).toBeEnabled();
  await expect(storePhone.getByText(/Ordered: 2×\sTacos al pastor/)).toBeVisible();
  const readMenu = () => shop.owner.call('getMenu', { params: shop.params });
  await expect.poll(async () => (await readMenu()).sections[0].products[0].available).toBe(false);
});

test('the customer sees each new total, and can withdraw once over half is gone', async ({
  server,
  openPhone,
}) => {
  const { storePhone, editLine, customerPhone } = await openOrder(server, openPhone);

  await storePhone.getByRole('button', { name: 'Weigh Quesillo' }).click();
  await storePhone.getByLabel('Real weight in grams').fill('0.43');
  await button(storePhone, 'Save change').click();
  await expect(customerPhone.getByText('The total is now $181.60, not $190.00.')).toBeVisible();
  await editLine('Tacos al pastor');
  await storePhone.getByRole('tab', { name: 'Remove' }).click();
  await button(storePhone, 'Remove from order').click();
  await expect(customerPhone.getByText('No longer included: Tacos al pastor.')).toBeVisible();
  await button(customerPhone, 'Cancel order').click();
  await button(customerPhone, 'Yes, cancel').click();

  await expect(storePhone.getByText(/Order cancelled/).first()).toBeVisible();
});

/** Saves a weight and closes its sheet while the request hangs. Returns that request's route. */
async function leaveWeightInFlight(storePhone) {
  const routes = [];
  await storePhone.route('**/amend', route => routes.push(route), { times: 1 });
  await storePhone.getByRole('button', { name: 'Weigh Quesillo' }).click();
  await storePhone.getByLabel('Real weight in grams').fill('430');
  await button(storePhone, 'Save change').click();
  await expect.poll(() => routes.length).toBe(1);
  await button(storePhone.getByRole('dialog'), 'Close').last().click();
  return routes[0];
}

test('an amendment that fails after its sheet was closed says so', async ({
  server,
  openPhone,
}) => {
  const { storePhone } = await openOrder(server, openPhone);
  const route = await leaveWeightInFlight(storePhone);

  const error = { code: 'unavailable', message: 'Try again in a moment.' };
  await route.fulfill({ status: 503, json: { error } });

  await expect(storePhone.getByText(error.message)).toBeVisible();
});

test('the late response to an amendment leaves the next sheet open', async ({
  server,
  openPhone,
}) => {
  const { storePhone, editLine } = await openOrder(server, openPhone);
  const route = await leaveWeightInFlight(storePhone);
  await editLine('Tacos al pastor');

  await route.continue();

  await expect(storePhone.getByText('Order updated')).toBeVisible();
  await storePhone.getByRole('tab', { name: 'Remove' }).click();
  await button(storePhone, 'Remove from order').click();
});
