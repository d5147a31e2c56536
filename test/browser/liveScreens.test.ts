import { ALL_DAY } from '@huacal/contract';
import { signIn } from '../support/client';
import { customerWithAddress } from '../support/orders';
import { everyDay, menuRows, openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { field, openMenuTab, openTool } from './support/menuEditor';
import { button, storeCard } from './support/shopping';

const MORNING = [{ open: '08:00', close: '12:00' }];
const getText = (phone, text) => phone.getByText(text).filter({ visible: true });
const updateStore = ({ owner, params }, body) => owner.call('updateStore', { params, body });
const updateFirstProduct = ({ owner, params, products }, body) =>
  owner.call('updateProduct', { params: { ...params, pid: products[0].id }, body });
const returnToApp = phone =>
  phone.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));

async function openSettings(openPhone, owner) {
  const phone = await openPhone(owner);
  await openMenuTab(phone);
  await openTool(phone, 'Store settings');
  return phone;
}

test('Home, Store, Cart and Checkout follow a store as it changes', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const phone = await openPhone(await customerWithAddress(server));
  await expect(storeCard(phone)).toContainText('$30');

  await test.step('Home, with no request', async () => {
    await updateStore(shop, { paused: true });
    await expect(storeCard(phone)).toContainText('Opens');
    await phone.route(/api\/stores(\?|$)/, () => {});
    await updateStore(shop, { paused: false, deliveryFeeCents: 3500 });
    await expect(storeCard(phone)).toContainText('$35');
    await expect(storeCard(phone)).not.toContainText('Opens');
  });

  await test.step('Store', async () => {
    await storeCard(phone).click();
    await button(phone, 'Add Agua de jamaica').click();
    await updateFirstProduct(shop, { priceCents: 9000 });
    await expect(button(phone, 'Tacos al pastor, $90')).toBeVisible();
  });

  await test.step('Cart', async () => {
    await button(phone, 'View cart').click();
    await updateStore(shop, { deliveryFeeCents: 4500 });
    await expect(getText(phone, 'The delivery fee changed from $35.00 to $45.00.')).toBeVisible();
    await button(phone, 'Accept the changes').click();
  });

  await test.step('Checkout', async () => {
    await button(phone, 'Continue').click();
    await updateStore(shop, { paused: true });
    await expect(button(phone, 'Place order')).toBeDisabled();
    await updateStore(shop, { paused: false });
    await expect(button(phone, 'Place order')).toBeEnabled();
  });
});

test('Home looks for the position again after Settings, and after a trip', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  const phone = await openPhone(await signIn(server), { answers: { location: 'blocked' } });
  await expect(button(phone, 'Enter my address')).toBeVisible();

  await phone.set({ answers: {} });
  await returnToApp(phone);
  await expect(storeCard(phone)).toBeVisible();

  await phone.set({ position: { lat: 32.5, lng: -117 } });
  await returnToApp(phone);
  await expect(phone.getByText('No stores deliver to this address yet')).toBeVisible();
});

test('saving an e-mail keeps a name that another phone saved', async ({ server, openPhone }) => {
  const person = await customerWithAddress(server);
  const phone = await openPhone(person);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await button(phone, 'Name and e-mail').click();
  await phone.getByRole('textbox', { name: 'E-mail' }).fill('ana@example.com');

  await person.call('updateMe', { body: { name: 'Ana María' } });
  await expect(field(phone, 'Name')).toHaveValue('Ana María');
  await button(phone, 'Save').click();

  await expect
    .poll(() => person.call('getMe'))
    .toMatchObject({ name: 'Ana María', email: 'ana@example.com' });
});

test("Settings follows another phone's hours, and says saved only once the server has it", async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const phone = await openSettings(openPhone, shop.owner);
  await phone.getByRole('switch', { name: 'Sunday' }).click();
  await updateStore(shop, { dayHours: { tue: MORNING } });
  await expect(button(phone, 'Tuesday: Opens 08:00')).toBeVisible();
  let heldRoute;
  await phone.route(`**/api/stores/${shop.store.id}`, route => (heldRoute = route));

  await button(phone, 'Save').click();

  await expect.poll(() => heldRoute !== undefined).toBe(true);
  expect(await phone.getByText('Changes saved').count()).toBe(0);
  await heldRoute.continue();
  await expect(phone.getByText('Changes saved')).toBeVisible();
  const { hours } = await shop.owner.call('getOwnStore');
  expect(hours).toEqual({ ...everyDay(ALL_DAY), tue: MORNING, sun: [] });
  await expect(button(phone, 'Save')).toBeHidden();
});

test('a day that is switched off is not reopened by copying, and gets its own hours back', async ({
  server,
  openPhone,
}) => {
  const hours = { ...everyDay(ALL_DAY), tue: MORNING, sun: MORNING };
  const phone = await openSettings(openPhone, (await openStore(server, { hours })).owner);
  const sunday = phone.getByRole('switch', { name: 'Sunday' });
  await sunday.click();

  await button(phone, 'Copy to all days').click();

  await expect(button(phone, 'Tuesday: Opens 00:00')).toBeVisible();
  await expect(sunday).not.toBeChecked();
  await sunday.click();
  await expect(button(phone, 'Sunday: Opens 08:00')).toBeVisible();
});

test('an older offline price replaces a newer one only if the owner says so', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const getPrice = async () => (await menuRows(shop))[0][3];
  const phone = await openPhone(shop.owner);
  await openMenuTab(phone);
  await button(phone, /^Tacos al pastor/).click();
  await phone.set({ airplane: true });
  await field(phone, 'Price').fill('60');
  await button(phone, 'Save').click();
  await updateFirstProduct(shop, { priceCents: 7000 });

  await phone.set({ airplane: false });

  await expect(button(phone, 'Use mine')).toBeVisible();
  expect(await getPrice()).toBe(7000);
  await button(phone, 'Use mine').click();
  await expect.poll(getPrice).toBe(6000);
});
