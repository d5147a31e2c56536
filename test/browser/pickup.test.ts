import { operator } from '../support/operator';
import { act, customerWithAddress, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { field, openMenuTab, openTool } from './support/menuEditor';
import { button, checkOut, ordersOf, storeCard } from './support/shopping';
import { openTracking, step } from './support/tracking';

const getText = (phone, text) => phone.getByText(text).filter({ visible: true });

async function openReadyOrders(openPhone, owner) {
  const phone = await openPhone(owner);
  await phone.getByRole('tab', { name: /^Ready/ }).click();
  return phone;
}

test('a customer with no driver switches to pickup and collects', async ({ server, openPhone }) => {
  const shop = await openStore(server, { allowsPickup: true });
  const { customer, order } = await orderAt(server, 'ready', { shop, tipCents: 1_000 });
  const [phone, storePhone] = await Promise.all([
    openTracking(openPhone, customer),
    openReadyOrders(openPhone, shop.owner),
  ]);
  await expect(getText(phone, 'Finding a driver')).toBeVisible();

  await button(phone, 'Collect it myself').click();
  await expect(getText(phone, 'You pay $100.00 at the store')).toBeVisible();
  await button(phone, 'Yes, I’ll collect it').click();
  await expect(getText(phone, `Give the code ${order.code} at the store`)).toBeVisible();
  await expect(getText(phone, 'Delivery fee')).toHaveCount(0);
  await expect(step(phone, 'On its way')).toHaveCount(0);

  await button(storePhone, 'Hand to customer').click();
  await button(storePhone, 'I collected $100.00').click();
  await expect(getText(phone, 'You paid $100.00.')).toBeVisible();
  expect(await act(customer, 'getOrder', order)).toMatchObject({
    status: 'delivered',
    cashCollectedCents: 10_000,
  });
});

test('Checkout offers pickup only once the owner turns it on', async ({ server, openPhone }) => {
  const [shop, customer] = await Promise.all([openStore(server), customerWithAddress(server)]);
  const [phone, storePhone] = await Promise.all([openPhone(customer), openPhone(shop.owner)]);
  await checkOut(phone);
  await expect(button(phone, 'Place order')).toContainText('$80.00');
  await expect(phone.getByText(/pickup|collect/i)).toHaveCount(0);

  await openMenuTab(storePhone);
  await openTool(storePhone, 'Store settings');
  await field(storePhone, 'Extra per kilometre').fill('5');
  await storePhone.getByRole('switch', { name: 'Pickup orders' }).click();
  await button(storePhone, 'Save').click();

  await phone.getByRole('tab', { name: 'Pickup' }).click();
  await expect(button(phone, 'Place order')).toContainText('$50.00');
  await button(phone, 'Place order').click();
  await expect(getText(phone, 'Waiting for the store')).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([{ fulfillment: 'pickup', totalCents: 5_000 }]);
});

test('Home and Checkout follow the fee by distance and the surcharge', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  // The address is between 1 and 2 km from the store by road.
  const phone = await openPhone(await customerWithAddress(server));
  await expect(storeCard(phone)).toContainText('$30');

  await shop.owner.call('updateStore', {
    params: shop.params,
    body: { feePerKmCents: 500, allowsPickup: true },
  });
  await expect(storeCard(phone)).toContainText('$40');
  await operator(server, 'set-surcharge', '15', '--hours', '2');
  await expect(storeCard(phone)).toContainText('$55');
  await checkOut(phone);
  await expect(button(phone, 'Place order')).toContainText('$105.00');

  await operator(server, 'end-surcharge');
  await expect(getText(phone, 'The delivery fee changed from $55.00 to $40.00.')).toBeVisible();
});
