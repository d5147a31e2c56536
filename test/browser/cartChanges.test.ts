import { customerWithAddress, saveCard } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button, checkOut, goToCheckout, ordersOf, storeCard } from './support/shopping';

const getText = (phone, text) => phone.getByText(text).filter({ visible: true });
const waitForTracking = phone => expect(button(phone, 'Cancel order')).toBeVisible();
const updateFirstProduct = ({ owner, params, products }, body) =>
  owner.call('updateProduct', { params: { ...params, pid: products[0].id }, body });

test('adding one more does not hide a new price, name or fee', async ({ server, openPhone }) => {
  const shop = await openStore(server);
  const phone = await openPhone(await customerWithAddress(server));
  await checkOut(phone);
  await updateFirstProduct(shop, { name: 'Tacos de tripa', priceCents: 9000 });
  await shop.owner.call('updateStore', { params: shop.params, body: { deliveryFeeCents: 4500 } });
  await phone.reload();
  await storeCard(phone).click();

  await button(phone, 'More: Tacos de tripa').click();
  await goToCheckout(phone);

  await expect(phone.getByRole('listitem')).toHaveText([
    'Tacos de tripa changed from $50.00 to $90.00.',
    '“Tacos al pastor” is now “Tacos de tripa”.',
    'The delivery fee changed from $30.00 to $45.00.',
  ]);
  await expect(button(phone, 'Place order')).toBeDisabled();
  await button(phone, 'Accept the changes').click();
  await button(phone, 'Place order, $225.00').click();
  await waitForTracking(phone);
});

test('an address edited on another phone is shown before the order goes to it', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  await checkOut(phone);
  await customer.call('addAddress', { body: { ...customer.address, text: 'Morelos 5' } });

  await button(phone, 'Place order').click();

  await expect(getText(phone, 'edited on another phone: Morelos 5')).toBeVisible();
  await expect(button(phone, /^Deliver to/)).toContainText('Morelos 5');
  expect(await ordersOf(customer)).toEqual([]);
});

test('card and tip survive going back to the Cart', async ({ server, openPhone }) => {
  await openStore(server);
  const customer = await customerWithAddress(server);
  await saveCard(customer);
  const phone = await openPhone(customer);
  const card = phone.getByRole('radio', { name: 'Card' });
  const tip = phone.getByRole('radio', { name: '$15', exact: true });
  await checkOut(phone);
  await card.click();
  await tip.click();

  await button(phone, 'Back').click();
  await button(phone, 'Continue').click();

  await expect(card).toBeChecked();
  await expect(tip).toBeChecked();
});

test('a newly required option is chosen on the line, which keeps its quantity and note', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  await storeCard(phone).click();
  await button(phone, 'Add Tacos al pastor').click();
  await button(phone, 'View cart').click();
  await button(phone, 'Tacos al pastor, $50.00, Edit').click();
  await phone.getByRole('textbox', { name: 'Note for the store' }).fill('Sin piña');
  await button(phone, 'More: Quantity').click();
  await button(phone, 'Save').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  const options = [{ name: 'Verde', priceCents: 0 }];
  await updateFirstProduct(shop, { optionGroups: [{ name: 'Salsa', min: 1, max: 1, options }] });
  await phone.reload();
  await goToCheckout(phone);

  await button(phone, 'Choose options').click();
  await phone.getByRole('radio', { name: 'Verde' }).click();
  await button(phone, 'Save').click();
  await button(phone, 'Place order').click();

  await waitForTracking(phone);
  expect(await ordersOf(customer)).toMatchObject([
    { items: [{ qty: 2, note: 'Sin piña', options: [{ name: 'Verde' }] }] },
  ]);
});
