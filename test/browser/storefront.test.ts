import { eventually, newPhone } from '../support/client';
import { PRODUCT_ON_SALE, TACO_WITH_MEATS } from '../support/menuFixtures';
import { listProducts } from '../support/menuImport';
import { customerWithAddress } from '../support/orders';
import { addStaff } from '../support/staff';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { field, openMenuTab, productRow, saveSheet } from './support/menuEditor';
import { storeCard } from './support/shopping';

test('an option that a cook switches off is disabled for customers', async ({
  server,
  openPhone,
}) => {
  const store = await openStore(server, { products: [TACO_WITH_MEATS, PRODUCT_ON_SALE] });
  const cookPhone = await openPhone(await addStaff(server, store));
  await openMenuTab(cookPhone);
  await button(cookPhone, 'Switch off an option').click();
  await cookPhone.getByRole('switch', { name: /Suadero/ }).click();

  const phone = await openPhone(await customerWithAddress(server));
  await storeCard(phone).click();
  await productRow(phone, 'Taco').click();
  await expect(phone.getByRole('radio', { name: 'Suadero, Sold out' })).toBeDisabled();
});

test('an owner puts a product on sale, at a lower price only', async ({ server, openPhone }) => {
  const store = await openStore(server, { products: [{ name: 'Tlayuda', priceCents: 9000 }] });
  const phone = await openPhone(store.owner);
  await openMenuTab(phone);
  await productRow(phone, 'Tlayuda').click();
  await phone.getByRole('switch', { name: 'On sale' }).click();
  await field(phone, 'Sale price').fill('95');
  await button(phone, 'Save').click();
  await expect(phone.getByText('The sale price must be lower')).toBeVisible();
  await field(phone, 'Sale price').fill('70');
  await saveSheet(phone);
  await expect.poll(() => listProducts(store)).toMatchObject([PRODUCT_ON_SALE]);
});

test('an offline search reads the cached menus, and says so', async ({ server, openPhone }) => {
  await openStore(server, { products: [TACO_WITH_MEATS] });
  const phone = await openPhone(await customerWithAddress(server));
  await storeCard(phone).click();
  await expect(productRow(phone, 'Taco')).toBeVisible();
  await button(phone, 'Back').click();
  await phone.set({ airplane: true });
  await phone.getByRole('searchbox').or(phone.getByRole('textbox')).fill('suadeor');
  await expect(phone.getByText('we searched only the stores and menus saved')).toBeVisible();
  await expect(productRow(phone, 'Taco')).toBeVisible();
});

test("a store's link opens it after sign-in", async ({ server, openPhone }) => {
  const { store } = await openStore(server);
  const number = newPhone();
  const phone = await openPhone(null);
  await field(phone, 'Phone number').fill(number.slice(3));
  await phone.set({ incomingLink: `huacal://tienda/${store.slug}` });
  await button(phone, 'Continue').click();
  const code = await eventually(() => server.sms.read(number)[0]?.text.slice(0, 6));
  await phone.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await field(phone, 'Name').fill('Ana');
  await button(phone, 'Continue').click();
  await expect(productRow(phone, 'Tacos al pastor')).toBeVisible();
});

test('the link that an owner shares opens the store in the customer role', async ({
  server,
  openPhone,
}) => {
  const { owner, store } = await openStore(server);
  const phone = await openPhone(owner);
  await phone
    .getByRole('button', { name: /settings/i })
    .first()
    .click();
  await phone.getByRole('button', { name: /^Share my store/ }).click();
  await expect
    .poll(async () => (await phone.read()).shared[0]?.text)
    .toContain(`/tienda/${store.slug}`);
  await phone.set({ incomingLink: `https://huacal.example/tienda/${store.slug}` });
  await expect(button(phone, 'Share this store')).toBeVisible();
});

test('an owner with no products reads that the store is not listed', async ({
  server,
  openPhone,
}) => {
  const { owner } = await openStore(server, { products: [] });
  const phone = await openPhone(owner);
  await expect(phone.getByText('Your store is not listed yet')).toBeVisible();
});
